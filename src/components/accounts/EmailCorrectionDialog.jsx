import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import EmailField from "../forms/EmailField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";

/** Lets an unconfirmed account replace its `email`, to which the server sends a new code. */
export default function EmailCorrectionDialog({ email, onDismiss }) {
  const { updateProfile } = useAuthActions();
  const form = useSchemaForm(emailSchema, { email });
  return (
    <FormDialog
      title="Correct your email"
      form={form}
      submitLabel="Send code"
      onSubmit={updateProfile}
      onDismiss={onDismiss}
      fieldByErrorCode={{ email_taken: "email" }}
    >
      <EmailField control={form.control} hint="We'll send a new code to this address." autoFocus />
    </FormDialog>
  );
}
