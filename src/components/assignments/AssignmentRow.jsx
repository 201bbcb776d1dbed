import { isOverdue } from "../../domain/tasks";
import { formatDueDate } from "../../lib/format";
import CardRow from "../CardRow";
import TaskAttribute from "../tasks/TaskAttribute";
import TaskRowContent from "../tasks/TaskRowContent";
import WaitingMark from "../WaitingMark";

/** A task or a review of any organisation. The other props are CardRow's. */
export default function AssignmentRow({ assignment, ...rowProps }) {
  const { id, kind, title, status, dueDate, today, priority } = assignment;
  return (
    <CardRow {...rowProps}>
      <TaskRowContent title={title} status={kind === "tasks" ? status : undefined}>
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
      </TaskRowContent>
    </CardRow>
  );
}
