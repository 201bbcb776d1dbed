import { z } from "zod";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";

// The iOS keyboard replaces straight quotes with typographic ones, and Android's does not.
const normaliseText = (text) =>
  text.normalize().replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim().toLowerCase();

/**
 * Awaits `onDelete` once the user has typed `expectedText`, in any case. Other input shows
 * `mismatchMessage`. `children` say what is deleted.
 */
export default function TypedDeletionDialog({
  title,
  expectedText,
  mismatchMessage,
  onDelete,
  onDismiss,
  children,
}) {
  const isMatch = (text) => normaliseText(text) === normaliseText(expectedText);
  const schema = z.object({ confirmation: z.string().refine(isMatch, mismatchMessage) });
  const form = useSchemaForm(schema, { confirmation: "" });
  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel="Delete"
      isDestructive
      shouldConfirmDiscard={false}
      onSubmit={onDelete}
      onDismiss={onDismiss}
    >
      {children}
      <TextField
        control={form.control}
        name="confirmation"
        label={`Type “${expectedText}” to confirm`}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormDialog>
  );
}
