import { useNavigation } from "@react-navigation/native";
import StatTile from "../StatTile";
import StatTileRow from "../StatTileRow";

/** The organisation's task `counts`. Each tile opens the list that it counts. */
export default function TaskCountTiles({ counts, onShowOverdue }) {
  const navigation = useNavigation();
  const { openCount, overdueCount, awaitingReviewCount } = counts;
  const showTasks = (filter) => navigation.navigate("Tasks", { view: "all", filter });
  return (
    <StatTileRow>
      <StatTile value={openCount} label="Open" onPress={() => showTasks("todo")} />
      <StatTile
        value={overdueCount}
        label="Overdue"
        tone={overdueCount > 0 ? "danger" : undefined}
        onPress={onShowOverdue}
      />
      <StatTile
        value={awaitingReviewCount}
        label="Awaiting review"
        tone={awaitingReviewCount > 0 ? "warning" : undefined}
        onPress={() => showTasks("submitted")}
      />
    </StatTileRow>
  );
}
