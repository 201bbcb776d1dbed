import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { isOverdue, needsNewAssignee } from "../../domain/tasks";
import { formatCount, formatDate, formatDueDate } from "../../lib/format";
import { getRecurrenceLabel } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectEvidenceCount } from "../../store/selectors/evidence";
import {
  selectMembersById,
  selectRequirementsById,
  selectToday,
} from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import SelectableRow from "../SelectableRow";
import WaitingMark from "../WaitingMark";
import TaskAttribute from "./TaskAttribute";
import TaskRowContent from "./TaskRowContent";

/**
 * A task as a CardRow that opens it; `isFirst` and `isLast` are its position in the card. Turn
 * `showsAssignee` or `showsRequirement` off where the list already implies that value.
 * `isSelected` and `onSelect`: see SelectableRow. `reviewScope`: see useReviewQueue.
 */
function TaskRow({
  task,
  isFirst,
  isLast,
  showsAssignee = true,
  showsRequirement = true,
  isSelected,
  onSelect,
  reviewScope,
}) {
  const navigation = useNavigation();
  const today = useSessionState(selectToday);
  const assigneeName = useSessionState((state) => selectDisplayName(state, task.assigneeId));
  const isUnassigned = useSessionState((state) => needsNewAssignee(task, selectMembersById(state)));
  const code = useSessionState(
    (state) => selectRequirementsById(state).get(task.requirementIds[0])?.code,
  );
  const evidenceCount = useSessionState((state) => selectEvidenceCount(state, task.id));
  const isAccepted = task.status === "accepted";
  const otherCodeCount = task.requirementIds.length - 1;
  const isCodeInTitle = otherCodeCount === 0 && task.title.startsWith(`${code}:`);

  return (
    <SelectableRow
      recordId={task.id}
      isSelected={isSelected}
      onSelect={onSelect}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id, reviewScope })}
    >
      <TaskRowContent title={task.title} status={task.status}>
        {showsRequirement && code && !isCodeInTitle ? (
          <TaskAttribute
            tone="neutral"
            text={otherCodeCount ? `${code} +${otherCodeCount}` : code}
          />
        ) : null}
        <TaskAttribute
          tone={isOverdue(task, today) ? "danger" : undefined}
          text={
            isAccepted
              ? `Due ${formatDate(task.dueDate, today)}`
              : formatDueDate(task.dueDate, today)
          }
        />
        {task.priority === "high" && !isAccepted && (
          <TaskAttribute tone="accent" icon="flag" text="High" accessibilityLabel="High priority" />
        )}
        {task.recurrence && (
          <TaskAttribute
            icon="repeat"
            text={getRecurrenceLabel(task.recurrence)}
            accessibilityLabel={`Repeats ${getRecurrenceLabel(task.recurrence).toLowerCase()}`}
          />
        )}
        {evidenceCount > 0 && (
          <TaskAttribute
            icon="paperclip"
            text={evidenceCount}
            accessibilityLabel={formatCount(evidenceCount, "file")}
          />
        )}
        {isUnassigned && (
          <TaskAttribute tone="warning" icon="account-alert-outline" text="Needs a new assignee" />
        )}
        {showsAssignee && !isUnassigned && (
          <TaskAttribute icon="account-outline" text={assigneeName} />
        )}
        <WaitingMark recordId={task.id} />
      </TaskRowContent>
    </SelectableRow>
  );
}

export default memo(TaskRow);
