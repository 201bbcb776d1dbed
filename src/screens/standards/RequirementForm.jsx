import RecordGate from "../../components/RecordGate";
import RequirementEditor from "../../components/standards/RequirementEditor";

export default function RequirementForm({ route }) {
  const { standardId, chapterId, requirementId } = route.params;
  const title = requirementId ? "Edit requirement" : "New requirement";
  return requirementId ? (
    <RecordGate isForm title={title} collection="requirements" recordId={requirementId}>
      {(requirement, notice) => (
        <RequirementEditor
          title={title}
          notice={notice}
          standardId={standardId}
          requirement={requirement}
        />
      )}
    </RecordGate>
  ) : (
    <RecordGate isForm title={title} collection="standards" recordId={standardId}>
      {(standard, notice) => (
        <RequirementEditor
          title={title}
          notice={notice}
          standardId={standard.id}
          chapterId={chapterId}
        />
      )}
    </RecordGate>
  );
}
