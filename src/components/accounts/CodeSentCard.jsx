import { useAuthActions } from "../../store/hooks";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Card from "../Card";
import { useAsyncAction } from "../hooks/useAsyncAction";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Says that a code went to `email`, with buttons that send another and call `onChangeEmail`. */
export default function CodeSentCard({ email, onChangeEmail }) {
  const { requestCode } = useAuthActions();
  const [resendCode, isResending] = useAsyncAction(() => requestCode(email), {
    successMessage: "We've sent a new code.",
  });
  return (
    <Card>
      <RowContent
        leading={<IconTile icon="email-outline" tone="accent" />}
        title="Check your email"
        subtitle={`We sent a 6-digit code to ${email}.`}
      />
      <ButtonRow>
        <Button variant="secondary" label="Resend code" isBusy={isResending} onPress={resendCode} />
        <Button variant="secondary" label="Change email" onPress={onChangeEmail} />
      </ButtonRow>
    </Card>
  );
}
