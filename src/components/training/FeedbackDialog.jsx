import { feedbackSchema } from "../../domain/trainingValidation";
import { useActions } from "../../store/hooks";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import RatingField from "./RatingField";
import { useSessionBlockedReason } from "./useSessionBlockedReason";

export default function FeedbackDialog({ session, onDismiss }) {
  const { addFeedback } = useActions();
  const blockedReason = useSessionBlockedReason(session.id);
  const form = useSchemaForm(feedbackSchema, { rating: null, comment: "" });
  return (
    <FormDialog
      title="Your feedback"
      form={form}
      submitLabel="Send"
      blockedReason={blockedReason}
      onSubmit={(values) => addFeedback(session.id, values)}
      onDismiss={onDismiss}
    >
      <RatingField control={form.control} name="rating" label="How was the session?" />
      <TextField
        control={form.control}
        name="comment"
        label="Comment"
        placeholder="What helped, and what was missing?"
        hint="Owners, Consultants and Auditors see this with your name. It can't be changed later."
        multiline
      />
    </FormDialog>
  );
}
