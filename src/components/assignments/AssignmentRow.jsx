import { View } from "react-native";
import { isOverdue } from "../../domain/tasks";
import { formatDueDate } from "../../lib/format";
import { styles } from "../../styles/components/tasks/TaskRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import ChipRow from "../ChipRow";
import TaskAttribute from "../tasks/TaskAttribute";
import TaskStatusChip from "../TaskStatusChip";
import WaitingMark from "../WaitingMark";

/** A task or a review of any organisation. The other props are CardRow's. */
export default function AssignmentRow({ assignment, ...rowProps }) {
  const { id, kind, title, status, dueDate, today, priority } = assignment;
  return (
    <CardRow {...rowProps}>
      <View style={styles.heading}>
        <AppText variant="row" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {kind === "tasks" && <TaskStatusChip status={status} />}
      </View>
      <ChipRow style={styles.facts}>
        {kind === "reviews" ? (
          <TaskAttribute icon="account-outline" text={assignment.assigneeName} />
        ) : (
          <TaskAttribute
            tone="neutral"
            icon="office-building-outline"
            text={assignment.organisationName}
          />
        )}
        <TaskAttribute
          tone={isOverdue(assignment, today) ? "danger" : undefined}
          text={formatDueDate(dueDate, today)}
        />
        {priority === "high" && (
          <TaskAttribute tone="accent" icon="flag" text="High" accessibilityLabel="High priority" />
        )}
        <WaitingMark recordId={id} />
      </ChipRow>
    </CardRow>
  );
}
