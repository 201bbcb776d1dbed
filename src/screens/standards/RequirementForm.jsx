import RecordGate from "../../components/RecordGate";
import RequirementEditor from "../../components/standards/RequirementEditor";

/** Edits the requirement `requirementId`, or adds one to the standard `standardId`. */
export default function RequirementForm({ route }) {
  const { standardId, chapterId, requirementId } = route.params;
  const title = requirementId ? "Edit requirement" : "New requirement";
  return (
    <RecordGate
      formPermission="edit_standards"
      title={title}
      collection={requirementId ? "requirements" : "standards"}
      recordId={requirementId ?? standardId}
    >
      {(record, blockedReason) => (
        <RequirementEditor
          title={title}
          blockedReason={blockedReason}
          standardId={standardId}
          chapterId={chapterId}
          requirement={requirementId && record}
        />
      )}
    </RecordGate>
  );
}
