import RecordGate from "../../components/RecordGate";
import StandardCreateForm from "../../components/standards/StandardCreateForm";
import StandardEditForm from "../../components/standards/StandardEditForm";

export default function StandardForm({ route }) {
  const standardId = route.params?.standardId;
  if (!standardId) return <StandardCreateForm />;
  return (
    <RecordGate
      formPermission="edit_standards"
      title="Edit standard"
      collection="standards"
      recordId={standardId}
    >
      {(standard, blockedReason) => (
        <StandardEditForm standard={standard} blockedReason={blockedReason} />
      )}
    </RecordGate>
  );
}
