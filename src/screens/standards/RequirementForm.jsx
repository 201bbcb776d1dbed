import RecordGate from "../../components/RecordGate";
import RequirementEditor from "../../components/standards/RequirementEditor";

export default function RequirementForm({ route }) {
  const { standardId, chapterId, requirementId } = route.params;
  const title = requirementId ? "Edit requirement" : "New requirement";
  return requirementId ? (
    <RecordGate
      formPermission="edit_standards"
      title={title}
      collection="requirements"
      recordId={requirementId}
    >
      {(requirement, blockedReason) => (
        <RequirementEditor
          title={title}
          blockedReason={blockedReason}
          standardId={standardId}
          requirement={requirement}
        />
      )}
    </RecordGate>
  ) : (
    <RecordGate
      formPermission="edit_standards"
      title={title}
      collection="standards"
      recordId={standardId}
    >
      {(standard, blockedReason) => (
        <RequirementEditor
          title={title}
          blockedReason={blockedReason}
          standardId={standard.id}
          chapterId={chapterId}
        />
      )}
    </RecordGate>
  );
}
