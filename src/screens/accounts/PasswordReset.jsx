import CodeEntryForm from "../../components/accounts/CodeEntryForm";
import CodeRequestForm from "../../components/accounts/CodeRequestForm";
import PasswordField from "../../components/forms/PasswordField";
import { useCodeRecipient } from "../../components/hooks/useCodeRecipient";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { MIN_PASSWORD_LENGTH } from "../../domain/limits";
import { passwordResetSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

const TITLE = "Reset your password";

export default function PasswordReset({ route }) {
  const { resetPassword } = useAuthActions();
  const { email, isCodeSent, markCodeSent, editEmail } = useCodeRecipient(route.params.email);
  const form = useSchemaForm(passwordResetSchema, { code: "", password: "" });

  if (!isCodeSent) {
    return (
      <CodeRequestForm
        title={TITLE}
        message="It lets you choose a new password."
        defaultEmail={email}
        onSent={markCodeSent}
      />
    );
  }
  return (
    <CodeEntryForm
      title={TITLE}
      email={email}
      onChangeEmail={editEmail}
      form={form}
      submitLabel="Set password and sign in"
      onSubmit={(values) => resetPassword({ email, ...values })}
    >
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
        isNew
      />
    </CodeEntryForm>
  );
}
