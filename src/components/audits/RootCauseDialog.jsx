import { rootCauseSchema } from "../../domain/auditValidation";
import { useActions } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** Asks for the root cause, and submits the corrective `task` with it. */
export default function RootCauseDialog({ task, blockedReason, onDismiss }) {
  const { submitTask } = useActions();
  const form = useSchemaForm(rootCauseSchema, { rootCause: task.rootCause ?? "" });
  return (
    <FormDialog
      title="Why did this happen?"
      form={form}
      submitLabel="Submit"
      onSubmit={({ rootCause }) => submitTask(task.id, rootCause)}
      onDismiss={onDismiss}
      blockedReason={blockedReason}
    >
      <TextField
        control={form.control}
        name="rootCause"
        label="Root cause"
        hint="Name the cause in the process, so that it doesn't happen again."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
