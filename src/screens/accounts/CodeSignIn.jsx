import CodeEntryForm from "../../components/accounts/CodeEntryForm";
import CodeRequestForm from "../../components/accounts/CodeRequestForm";
import { useCodeRecipient } from "../../components/hooks/useCodeRecipient";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { codeSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

const TITLE = "Sign in with a code";

export default function CodeSignIn({ route }) {
  const { signInWithCode } = useAuthActions();
  const { email, isCodeSent, markCodeSent, editEmail } = useCodeRecipient(route.params.email);
  const form = useSchemaForm(codeSchema, { code: "" });

  if (!isCodeSent) {
    return (
      <CodeRequestForm
        title={TITLE}
        message="It signs you in without a password."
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
      submitLabel="Sign in"
      onSubmit={({ code }) => signInWithCode({ email, code })}
    />
  );
}
