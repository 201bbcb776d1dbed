import { createRejectionSchema } from "../../domain/validation";
import { useActions, useSessionState } from "../../store/hooks";
import { selectDisplayName } from "../../store/selectors/tasks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";

/** `task` is the snapshot that the reviewer saw, so a rejection of a later submission is refused. */
export default function RejectDialog({ task, onReviewed, blockedReason, onDismiss }) {
  const { reviewTask } = useActions();
  const { showSuccess } = useToasts();
  const assigneeName = useSessionState((state) => selectDisplayName(state, task.assigneeId));
  const form = useSchemaForm(createRejectionSchema(assigneeName), { comment: "" });
  const { id, submissionEventId } = task;

  async function rejectTask({ comment }) {
    await reviewTask(id, { toStatus: "rejected", comment, submissionEventId });
    showSuccess("Evidence rejected.");
    onReviewed();
  }

  return (
    <FormDialog
      title="Reject this evidence?"
      form={form}
      submitLabel="Reject"
      isDestructive
      onSubmit={rejectTask}
      onDismiss={onDismiss}
      blockedReason={blockedReason}
    >
      <TextField
        control={form.control}
        name="comment"
        label="What needs to change?"
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
