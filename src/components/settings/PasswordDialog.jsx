import { useState } from "react";
import { newPasswordSchema, passwordChangeSchema } from "../../domain/validation";
import { useAuthActions, useAuthState } from "../../store/hooks";
import NewPasswordField from "../accounts/NewPasswordField";
import FormDialog from "../forms/FormDialog";
import { getNextFieldProps } from "../forms/nextFieldProps";
import PasswordField from "../forms/PasswordField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";

/** Changes the password, or sets one for an account that has only signed in by code. */
export default function PasswordDialog({ onDismiss }) {
  const { changePassword } = useAuthActions();
  const { showSuccess } = useToasts();
  // Read once, because saving a first password changes it while the dialog is open.
  const [hasPassword] = useState(useAuthState((state) => state.user.hasPassword));
  const form = useSchemaForm(hasPassword ? passwordChangeSchema : newPasswordSchema, {
    currentPassword: "",
    newPassword: "",
  });

  async function savePassword(values) {
    await changePassword(values);
    showSuccess("Your password is saved.");
  }

  return (
    <FormDialog
      title={hasPassword ? "Change your password" : "Set a password"}
      form={form}
      submitLabel="Save"
      fieldByErrorCode={hasPassword ? { wrong_password: "currentPassword" } : {}}
      onSubmit={savePassword}
      onDismiss={onDismiss}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, then reset it with an emailed code."
          autoFocus
          {...getNextFieldProps(form, "newPassword")}
        />
      )}
      <NewPasswordField control={form.control} name="newPassword" autoFocus={!hasPassword} />
    </FormDialog>
  );
}
