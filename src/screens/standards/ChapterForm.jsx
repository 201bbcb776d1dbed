import RecordGate from "../../components/RecordGate";
import ChapterEditor from "../../components/standards/ChapterEditor";

/** Edits the chapter `chapterId`, or adds one to the standard `standardId`. */
export default function ChapterForm({ route }) {
  const { standardId, chapterId } = route.params;
  const title = chapterId ? "Edit chapter" : "New chapter";
  return (
    <RecordGate
      formPermission="edit_standards"
      title={title}
      collection={chapterId ? "chapters" : "standards"}
      recordId={chapterId ?? standardId}
    >
      {(record, blockedReason) => (
        <ChapterEditor
          title={title}
          blockedReason={blockedReason}
          standardId={standardId}
          chapter={chapterId && record}
        />
      )}
    </RecordGate>
  );
}
