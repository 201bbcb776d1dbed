import ChapterEditor from "../../components/standards/ChapterEditor";
import RecordGate from "../../components/standards/RecordGate";

export default function ChapterForm({ route }) {
  const { standardId, chapterId } = route.params;
  const title = chapterId ? "Edit chapter" : "New chapter";
  return chapterId ? (
    <RecordGate title={title} collection="chapters" recordId={chapterId}>
      {(chapter) => <ChapterEditor title={title} chapter={chapter} />}
    </RecordGate>
  ) : (
    <RecordGate title={title} collection="standards" recordId={standardId}>
      {() => <ChapterEditor title={title} standardId={standardId} />}
    </RecordGate>
  );
}
