import { commentSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

export default function CommentDialog({ task, blockedReason, onDismiss }) {
  const { addComment } = useActions();
  const form = useSchemaForm(commentSchema, { comment: "" });
  return (
    <FormDialog
      title="Add a comment"
      form={form}
      submitLabel="Send"
      onSubmit={({ comment }) => addComment(task.id, comment)}
      onDismiss={onDismiss}
      blockedReason={blockedReason}
    >
      <TextField control={form.control} name="comment" label="Comment" multiline autoFocus />
    </FormDialog>
  );
}
