import { useWatch } from "react-hook-form";
import { isLocked, needsNewAssignee } from "../../domain/tasks";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { selectAssignableMembers } from "../../store/selectors/organisations";
import { selectMembersById } from "../../store/selectors/records";
import PickerField from "../forms/PickerField";
import { createMemberOption } from "../members/memberOption";

function getHint(task, membersById) {
  if (isLocked(task)) return MESSAGE_BY_ERROR_CODE.assignee_locked;
  if (!needsNewAssignee(task, membersById)) return undefined;
  return `${membersById.get(task.assigneeId).displayName} can no longer do this task.`;
}

/** The picker for the field "assigneeId" of a form's `control`. `task` is the one being edited. */
export default function AssigneeField({ control, task }) {
  const assignableMembers = useSessionState(selectAssignableMembers);
  const membersById = useSessionState(selectMembersById);
  const selectedId = useWatch({ control, name: "assigneeId" });
  const isTaskLocked = Boolean(task) && isLocked(task);
  // If the task is submitted after someone else was picked, the user must be able to undo the pick.
  const isDisabled = isTaskLocked && selectedId === task.assigneeId;
  // A locked task keeps its assignee, who may since have left.
  const members = isTaskLocked ? [membersById.get(task.assigneeId)] : assignableMembers;
  return (
    <PickerField
      control={control}
      name="assigneeId"
      label="Assignee"
      hint={task && getHint(task, membersById)}
      options={members.map(createMemberOption)}
      searchPlaceholder="Find a person"
      isDisabled={isDisabled}
    />
  );
}
