import RecordGate from "../../components/standards/RecordGate";
import RequirementEditor from "../../components/standards/RequirementEditor";

export default function RequirementForm({ route }) {
  const { standardId, chapterId, requirementId } = route.params;
  const title = requirementId ? "Edit requirement" : "New requirement";
  return requirementId ? (
    <RecordGate title={title} collection="requirements" recordId={requirementId}>
      {(requirement) => (
        <RequirementEditor title={title} standardId={standardId} requirement={requirement} />
      )}
    </RecordGate>
  ) : (
    <RecordGate title={title} collection="standards" recordId={standardId}>
      {() => <RequirementEditor title={title} standardId={standardId} chapterId={chapterId} />}
    </RecordGate>
  );
}
