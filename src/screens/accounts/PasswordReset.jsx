import CodeEntryForm from "../../components/accounts/CodeEntryForm";
import { CODE_FLOWS } from "../../components/accounts/codeFlows";
import NewPasswordField from "../../components/accounts/NewPasswordField";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { passwordResetSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

export default function PasswordReset({ navigation, route }) {
  const { email } = route.params;
  const { resetPassword } = useAuthActions();
  const form = useSchemaForm(passwordResetSchema, { code: "", password: "" });
  return (
    <CodeEntryForm
      title={CODE_FLOWS.PasswordReset.title}
      email={email}
      onChangeEmail={() => navigation.replace("CodeRequest", { nextRouteName: route.name, email })}
      form={form}
      submitLabel="Set password and sign in"
      onSubmit={(values) => resetPassword({ email, ...values })}
    >
      <NewPasswordField control={form.control} name="password" />
    </CodeEntryForm>
  );
}
