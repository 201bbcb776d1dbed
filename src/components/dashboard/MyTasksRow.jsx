import { useNavigation } from "@react-navigation/native";
import { isOverdue, isToDo } from "../../domain/tasks";
import { formatCount, formatDueDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { selectMyTasks } from "../../store/selectors/tasks";
import { colors } from "../../styles/theme";
import Card from "../Card";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Counts the user's own unfinished tasks, if any, and opens their list. */
export default function MyTasksRow() {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const tasks = useSessionState(selectMyTasks).filter(isToDo);
  if (tasks.length === 0) return null;

  const overdueCount = tasks.filter((task) => isOverdue(task, today)).length;
  const subtitle =
    overdueCount > 0
      ? `${formatCount(overdueCount, "is", "are")} overdue`
      : `The next is ${formatDueDate(tasks[0].dueDate, today).replace("Due", "due")}`;
  return (
    <Card onPress={() => navigation.navigate("Tasks", { view: "mine", filter: "todo" })}>
      <RowContent
        leading={<IconTile icon="checkbox-marked-circle-outline" tone="accent" />}
        title={`You have ${formatCount(tasks.length, "task")} to do`}
        subtitle={subtitle}
        subtitleColor={overdueCount > 0 ? colors.dangerText : undefined}
        hasChevron
      />
    </Card>
  );
}
