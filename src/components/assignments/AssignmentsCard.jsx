import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectAssignmentCount } from "../../store/selectors/assignments";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

function describeCounts(taskCount, reviewCount) {
  const parts = [
    taskCount > 0 && formatCount(taskCount, "task"),
    reviewCount > 0 && formatCount(reviewCount, "review"),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(" and ")} waiting for you` : "Nothing is waiting for you";
}

/** Opens the list of the user's tasks and reviews in all of their organisations. */
export default function AssignmentsCard() {
  const navigation = useNavigation();
  const isLoaded = useSessionState((state) => state.assignments.serverTime !== null);
  const taskCount = useSessionState((state) => selectAssignmentCount(state, "tasks"));
  const reviewCount = useSessionState((state) => selectAssignmentCount(state, "reviews"));
  const kind = taskCount === 0 && reviewCount > 0 ? "reviews" : "tasks";
  return (
    <Card onPress={() => navigation.navigate("Assignments", { kind })}>
      <RowContent
        leading={<IconTile icon="format-list-checks" tone="accent" size={56} isRound />}
        title="All my work"
        subtitle={isLoaded ? describeCounts(taskCount, reviewCount) : "Your tasks and reviews"}
        hasChevron
      />
    </Card>
  );
}
