import { useNavigation } from "@react-navigation/native";
import { formatCount, formatDuration } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectUserId } from "../../store/selectors/records";
import { selectTrainingHistory } from "../../store/selectors/training";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** The signed-in user's totals, which open their training history. */
export default function OwnHistoryCard() {
  const navigation = useNavigation();
  const userId = useSessionState(selectUserId);
  const { attendedCount, attendedMinutes } = useSessionState((state) =>
    selectTrainingHistory(state, userId),
  );
  const totals = `${formatCount(attendedCount, "session")} attended · ${formatDuration(attendedMinutes)}`;
  return (
    <Card onPress={() => navigation.navigate("TrainingHistory", { userId })}>
      <RowContent
        leading={<IconTile icon="certificate-outline" tone="success" size={48} />}
        title="My training history"
        subtitle={attendedCount > 0 ? totals : "No sessions attended yet"}
        hasChevron
      />
    </Card>
  );
}
