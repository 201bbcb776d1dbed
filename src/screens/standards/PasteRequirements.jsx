import PasteFlow from "../../components/standards/PasteFlow";
import RecordGate from "../../components/standards/RecordGate";

const TITLE = "Paste requirements";

export default function PasteRequirements({ route }) {
  const { standardId, chapterId } = route.params;
  return (
    <RecordGate title={TITLE} collection="standards" recordId={standardId}>
      {() => <PasteFlow title={TITLE} standardId={standardId} chapterId={chapterId} />}
    </RecordGate>
  );
}
