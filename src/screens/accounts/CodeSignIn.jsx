import CodeEntryForm from "../../components/accounts/CodeEntryForm";
import { CODE_FLOWS } from "../../components/accounts/codeFlows";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { codeSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

export default function CodeSignIn({ navigation, route }) {
  const { email } = route.params;
  const { signInWithCode } = useAuthActions();
  const form = useSchemaForm(codeSchema, { code: "" });
  return (
    <CodeEntryForm
      title={CODE_FLOWS.CodeSignIn.title}
      email={email}
      onChangeEmail={() => navigation.replace("CodeRequest", { nextRouteName: route.name, email })}
      form={form}
      submitLabel="Sign in"
      onSubmit={({ code }) => signInWithCode({ email, code })}
    />
  );
}
