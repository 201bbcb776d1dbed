import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import EmailField from "../forms/EmailField";
import FormScreen from "../forms/FormScreen";
import { useSchemaForm } from "../hooks/useSchemaForm";
import StepIntro from "./StepIntro";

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
      <StepIntro icon="email-fast-outline" title="Get a code by email" message={message} />
      <EmailField control={form.control} autoFocus={defaultEmail === ""} />
    </FormScreen>
  );
}
