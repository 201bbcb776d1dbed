import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import EmailField from "../forms/EmailField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { useToasts } from "../hooks/useToasts";

/** Lets an unconfirmed account replace its `email`, to which the server sends a new code. */
export default function EmailCorrectionDialog({ email, onDismiss }) {
  const { requestCode, updateProfile } = useAuthActions();
  const { showSuccess } = useToasts();
  const form = useSchemaForm(emailSchema, { email });

  async function sendCode(values) {
    // PATCH /me sends a code only when the address changes.
    await (values.email === email ? requestCode(email) : updateProfile(values));
    showSuccess("We've sent a new code.");
  }

  return (
    <FormDialog
      title="Correct your email"
      form={form}
      submitLabel="Send code"
      onSubmit={sendCode}
      onDismiss={onDismiss}
      fieldByErrorCode={{ email_taken: "email" }}
    >
      <EmailField
        control={form.control}
        hint="We'll send a new code to this address."
        autoFocus
        returnKeyType="go"
      />
    </FormDialog>
  );
}
