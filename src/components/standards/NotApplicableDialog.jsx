import { notApplicableSchema } from "../../domain/validation";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

/**
 * Asks for the reason to mark requirements as not applicable, or edits `initialReason`. `onSubmit`
 * gets the values for updateRequirement. Takes FormDialog's props.
 */
export default function NotApplicableDialog({ initialReason, onSubmit, ...dialogProps }) {
  const form = useSchemaForm(notApplicableSchema, { notApplicableReason: initialReason ?? "" });
  return (
    <FormDialog
      title={initialReason ? "Edit the reason" : "Mark as not applicable"}
      form={form}
      submitLabel="Save"
      onSubmit={(values) => onSubmit({ ...values, applicable: false })}
      {...dialogProps}
    >
      <TextField
        control={form.control}
        name="notApplicableReason"
        label="Why doesn't it apply?"
        hint="It's left out of every percentage. Everyone can read your reason."
        multiline
      />
    </FormDialog>
  );
}
