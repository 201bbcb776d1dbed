import RecordGate from "../../components/RecordGate";
import StandardCreateForm from "../../components/standards/StandardCreateForm";
import StandardEditForm from "../../components/standards/StandardEditForm";

export default function StandardForm({ route }) {
  const standardId = route.params?.standardId;
  if (!standardId) return <StandardCreateForm />;
  return (
    <RecordGate isForm title="Edit standard" collection="standards" recordId={standardId}>
      {(standard, notice) => <StandardEditForm standard={standard} notice={notice} />}
    </RecordGate>
  );
}
