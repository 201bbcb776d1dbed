import { useAuthActions } from "../../store/hooks";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormScreen from "../forms/FormScreen";
import { useAsyncAction } from "../hooks/useAsyncAction";
import CodeField from "./CodeField";
import StepIntro from "./StepIntro";

/**
 * Takes the code that was sent to `email`, and offers to resend it or to call `onChangeEmail`.
 * `children` are further fields. The other props are FormScreen's.
 */
export default function CodeEntryForm({ email, onChangeEmail, children, ...formScreenProps }) {
  const { requestCode } = useAuthActions();
  const [resendCode, isResending] = useAsyncAction(() => requestCode(email), {
    successMessage: "We've sent a new code.",
  });

  return (
    <FormScreen
      leading="back"
      shouldConfirmDiscard={false}
      fieldByErrorCode={{ invalid_code: "code" }}
      {...formScreenProps}
    >
      <StepIntro
        icon="email-open-outline"
        title="Check your email"
        message="We sent a 6-digit code to"
        email={email}
      />
      <CodeField control={formScreenProps.form.control} submitsWhenComplete={!children} />
      {children}
      <ButtonRow>
        <Button variant="secondary" label="Resend code" isBusy={isResending} onPress={resendCode} />
        <Button variant="secondary" label="Change email" onPress={onChangeEmail} />
      </ButtonRow>
    </FormScreen>
  );
}
