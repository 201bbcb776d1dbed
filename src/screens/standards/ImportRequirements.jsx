import ImportFlow from "../../components/standards/ImportFlow";
import RecordGate from "../../components/RecordGate";

const TITLE = "Import requirements";

/** With a `chapterId`, it opens on Paste, for that chapter. */
export default function ImportRequirements({ route }) {
  const { standardId, chapterId } = route.params;
  return (
    <RecordGate
      formPermission="edit_standards"
      title={TITLE}
      collection="standards"
      recordId={standardId}
    >
      {(standard, blockedReason) => (
        <ImportFlow
          title={TITLE}
          blockedReason={blockedReason}
          standardId={standard.id}
          chapterId={chapterId}
        />
      )}
    </RecordGate>
  );
}
