import ChapterEditor from "../../components/standards/ChapterEditor";
import RecordGate from "../../components/RecordGate";

export default function ChapterForm({ route }) {
  const { standardId, chapterId } = route.params;
  const title = chapterId ? "Edit chapter" : "New chapter";
  return chapterId ? (
    <RecordGate
      formPermission="edit_standards"
      title={title}
      collection="chapters"
      recordId={chapterId}
    >
      {(chapter, blockedReason) => (
        <ChapterEditor title={title} blockedReason={blockedReason} chapter={chapter} />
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
        <ChapterEditor title={title} blockedReason={blockedReason} standardId={standard.id} />
      )}
    </RecordGate>
  );
}
