import ImportFlow from "../../components/standards/ImportFlow";
import RecordGate from "../../components/RecordGate";

const TITLE = "Import requirements";

/** With a `chapterId`, it opens on Paste, for that chapter. */
export default function ImportRequirements({ route }) {
  const { standardId, chapterId } = route.params;
  return (
    <RecordGate title={TITLE} collection="standards" recordId={standardId}>
      {() => <ImportFlow title={TITLE} standardId={standardId} chapterId={chapterId} />}
    </RecordGate>
  );
}
