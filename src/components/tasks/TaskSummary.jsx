import { View } from "react-native";
import { isOverdue } from "../../domain/tasks";
import { formatDate, formatDueDate } from "../../lib/format";
import { PRIORITY_LABELS, getRecurrenceLabel } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import { styles } from "../../styles/components/tasks/TaskSummary.styles";
import AppText from "../AppText";
import Avatar from "../Avatar";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import TaskStatusChip from "../TaskStatusChip";
import WaitingMark from "../WaitingMark";

const NO_BREAK_SPACE = "\u00a0";

/** A task's status, title, assignee, due date, priority and description. */
export default function TaskSummary({ task }) {
  const today = useSessionState(selectToday);
  const assigneeName = useSessionState((state) => selectDisplayName(state, task.assigneeId));
  const attributes = [
    `Due ${formatDate(task.dueDate, today)}`,
    `${PRIORITY_LABELS[task.priority]} priority`,
  ].map((text) => text.replaceAll(" ", NO_BREAK_SPACE));
  return (
    <View style={styles.summary}>
      <ChipRow>
        <TaskStatusChip status={task.status} />
        {isOverdue(task, today) && (
          <Chip tone="danger" label={formatDueDate(task.dueDate, today)} />
        )}
        {task.recurrence && (
          <Chip
            icon="repeat"
            label={`Repeats ${getRecurrenceLabel(task.recurrence).toLowerCase()}`}
          />
        )}
        <WaitingMark recordId={task.id} />
      </ChipRow>
      <AppText role="heading" variant="title" selectable>
        {task.title}
      </AppText>
      <View style={styles.assignee}>
        <Avatar name={assigneeName} size={26} />
        <AppText variant="secondary" style={styles.attributes}>
          {[assigneeName, ...attributes].join(" · ")}
        </AppText>
      </View>
      {task.description ? <AppText selectable>{task.description}</AppText> : null}
    </View>
  );
}
