import { CODE_FLOWS } from "../../components/accounts/codeFlows";
import StepIntro from "../../components/accounts/StepIntro";
import EmailField from "../../components/forms/EmailField";
import FormScreen from "../../components/forms/FormScreen";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";

/** Sends a code to an address, then replaces itself with `nextRouteName`, a key of CODE_FLOWS. */
export default function CodeRequest({ navigation, route }) {
  const { nextRouteName, email: defaultEmail } = route.params;
  const { title, purpose } = CODE_FLOWS[nextRouteName];
  const { requestCode } = useAuthActions();
  const form = useSchemaForm(emailSchema, { email: defaultEmail });

  async function sendCode({ email }) {
    await requestCode(email);
    return email;
  }

  return (
    <FormScreen
      title={title}
      leading="back"
      form={form}
      submitLabel="Send code"
      shouldConfirmDiscard={false}
      onSubmit={sendCode}
      onSaved={(email) => navigation.replace(nextRouteName, { email })}
    >
      <StepIntro icon="email-fast-outline" title="Get a code by email" message={purpose} />
      <EmailField control={form.control} autoFocus={defaultEmail === ""} returnKeyType="go" />
    </FormScreen>
  );
}
