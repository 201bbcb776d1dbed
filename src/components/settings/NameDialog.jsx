import { profileSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import NameField from "../accounts/NameField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** Edits the user's `displayName`. */
export default function NameDialog({ displayName, onDismiss }) {
  const { updateProfile } = useAuthActions();
  const form = useSchemaForm(profileSchema, { displayName });
  return (
    <FormDialog
      title="Change your name"
      form={form}
      submitLabel="Save"
      onSubmit={updateProfile}
      onDismiss={onDismiss}
    >
      <NameField control={form.control} autoFocus returnKeyType="go" />
    </FormDialog>
  );
}
