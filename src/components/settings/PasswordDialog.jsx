import { useState } from "react";
import { MIN_PASSWORD_LENGTH } from "../../domain/limits";
import { newPasswordSchema, passwordChangeSchema } from "../../domain/validation";
import { useAuthActions, useAuthState } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import PasswordField from "../forms/PasswordField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";

/** Changes the password, or sets one for an account that has only signed in by code. */
export default function PasswordDialog({ onDismiss }) {
  const { changePassword } = useAuthActions();
  const { showSuccess } = useToasts();
  // Fixed while open, because saving a first password changes it.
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
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
        isNew
        autoFocus={!hasPassword}
      />
    </FormDialog>
  );
}
