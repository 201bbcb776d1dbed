import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import EmailField from "../forms/EmailField";
import FormScreen from "../forms/FormScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** The first step of a flow by emailed code. It sends the code, then calls `onSent(email)`. */
export default function CodeRequestForm({ title, message, defaultEmail, onSent }) {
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
      onSubmit={sendCode}
      onSaved={onSent}
    >
      <AppText color={colors.labelText}>{message}</AppText>
      <EmailField control={form.control} autoFocus={defaultEmail === ""} />
    </FormScreen>
  );
}
