import { useState } from "react";
import CodeEntryForm from "../../components/accounts/CodeEntryForm";
import EmailCorrectionDialog from "../../components/accounts/EmailCorrectionDialog";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { useToasts } from "../../components/hooks/useToasts";
import { codeSchema } from "../../domain/validation";
import { useAuthActions, useAuthState } from "../../store/hooks";

export default function ConfirmEmail({ navigation }) {
  const email = useAuthState((state) => state.user.email);
  const { confirmEmail } = useAuthActions();
  const { showSuccess } = useToasts();
  const [isCorrectingEmail, setIsCorrectingEmail] = useState(false);
  const form = useSchemaForm(codeSchema, { code: "" });

  function finishConfirmation() {
    showSuccess("Your email is confirmed.");
    navigation.goBack();
  }

  return (
    <>
      <CodeEntryForm
        title="Confirm your email"
        email={email}
        onChangeEmail={() => setIsCorrectingEmail(true)}
        form={form}
        submitLabel="Confirm email"
        onSubmit={({ code }) => confirmEmail(code)}
        onSaved={finishConfirmation}
      />
      {isCorrectingEmail && (
        <EmailCorrectionDialog email={email} onDismiss={() => setIsCorrectingEmail(false)} />
      )}
    </>
  );
}
