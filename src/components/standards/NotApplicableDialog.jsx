import { useState } from "react";
import { notApplicableSchema } from "../../domain/validation";
import { useActions } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** Marks `requirement` as not applicable, or edits the reason of one that already is. */
export default function NotApplicableDialog({ requirement, onDismiss }) {
  const { updateRequirement } = useActions();
  const [original] = useState(requirement);
  const form = useSchemaForm(notApplicableSchema, {
    notApplicableReason: original.notApplicableReason ?? "",
  });
  return (
    <FormDialog
      title={original.applicable ? "Mark as not applicable" : "Edit the reason"}
      form={form}
      submitLabel="Save"
      onSubmit={(values) =>
        updateRequirement(original.id, { ...values, applicable: false }, original)
      }
      onDismiss={onDismiss}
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
