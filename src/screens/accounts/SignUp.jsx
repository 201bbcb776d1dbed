import NameField from "../../components/accounts/NameField";
import EmailField from "../../components/forms/EmailField";
import FormScreen from "../../components/forms/FormScreen";
import { getNextFieldProps } from "../../components/forms/nextFieldProps";
import PasswordField from "../../components/forms/PasswordField";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { MIN_PASSWORD_LENGTH } from "../../domain/limits";
import { signUpSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

export default function SignUp({ route }) {
  const { signUp } = useAuthActions();
  const form = useSchemaForm(signUpSchema, {
    displayName: "",
    email: route.params.email,
    password: "",
  });

  return (
    <FormScreen
      title="Create an account"
      leading="back"
      form={form}
      submitLabel="Create account"
      onSubmit={signUp}
      fieldByErrorCode={{ email_taken: "email" }}
    >
      <NameField control={form.control} autoFocus {...getNextFieldProps(form, "email")} />
      <EmailField
        control={form.control}
        autoComplete="username"
        hint="If you were invited, use the address that the invite went to."
        {...getNextFieldProps(form, "password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isNew
        returnKeyType="go"
      />
    </FormScreen>
  );
}
