import ChapterEditor from "../../components/standards/ChapterEditor";
import RecordGate from "../../components/RecordGate";

export default function ChapterForm({ route }) {
  const { standardId, chapterId } = route.params;
  const title = chapterId ? "Edit chapter" : "New chapter";
  return chapterId ? (
    <RecordGate isForm title={title} collection="chapters" recordId={chapterId}>
      {(chapter, notice) => <ChapterEditor title={title} notice={notice} chapter={chapter} />}
    </RecordGate>
  ) : (
    <RecordGate isForm title={title} collection="standards" recordId={standardId}>
      {(standard, notice) => (
        <ChapterEditor title={title} notice={notice} standardId={standard.id} />
      )}
    </RecordGate>
  );
}
