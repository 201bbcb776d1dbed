import { createRejectionSchema } from "../../domain/validation";
import { useActions, useSessionState } from "../../store/hooks";
import { selectDisplayName } from "../../store/selectors/tasks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** `task` is the record as the reviewer saw it, so that a later submission is not rejected unseen. */
export default function RejectDialog({ task, onReviewed, onDismiss }) {
  const { reviewTask } = useActions();
  const assigneeName = useSessionState((state) => selectDisplayName(state, task.assigneeId));
  const form = useSchemaForm(createRejectionSchema(assigneeName), { comment: "" });
  const { id, submissionEventId } = task;
  return (
    <FormDialog
      title="Reject this evidence?"
      form={form}
      submitLabel="Reject"
      isDestructive
      onSubmit={({ comment }) =>
        reviewTask(id, { toStatus: "rejected", comment, submissionEventId }).then(onReviewed)
      }
      onDismiss={onDismiss}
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
