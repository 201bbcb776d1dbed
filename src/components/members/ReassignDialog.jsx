import { taskSchema } from "../../domain/validation";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectToDoCount } from "../../store/selectors/members";
import { selectAssignableMembers } from "../../store/selectors/organisations";
import AppText from "../AppText";
import FormDialog from "../forms/FormDialog";
import PickerField from "../forms/PickerField";
import { useBlockedReason } from "../hooks/useBlockedReason";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";
import { createMemberOption } from "./memberOption";

const reassignmentSchema = taskSchema.pick({ assigneeId: true });

/** Reassigns all unfinished tasks of `member` to one other member. */
export default function ReassignDialog({ member, onDismiss }) {
  const { reassignTasks } = useActions();
  const { showSuccess } = useToasts();
  const members = useSessionState(selectAssignableMembers);
  const toDoCount = useSessionState((state) => selectToDoCount(state, member.userId));
  const blockedReason = useBlockedReason("edit_tasks");
  const form = useSchemaForm(reassignmentSchema, { assigneeId: "" });
  const options = members.filter(({ userId }) => userId !== member.userId).map(createMemberOption);

  async function confirmReassignment({ assigneeId }) {
    await reassignTasks(member.userId, assigneeId);
    showSuccess(`${formatCount(toDoCount, "task")} reassigned.`);
  }

  return (
    <FormDialog
      title="Reassign tasks"
      form={form}
      submitLabel="Reassign"
      onSubmit={confirmReassignment}
      onDismiss={onDismiss}
      shouldConfirmDiscard={false}
      blockedReason={blockedReason}
    >
      <AppText>
        {member.displayName} has {formatCount(toDoCount, "unfinished task")}. Submitted and accepted
        tasks stay as they are.
      </AppText>
      <PickerField
        control={form.control}
        name="assigneeId"
        label="New assignee"
        options={options}
        placeholder="Choose a person"
        searchPlaceholder="Find a person"
        emptyMessage="Nobody else can be given tasks. Invite someone first."
      />
    </FormDialog>
  );
}
