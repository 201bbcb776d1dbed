import { emailSchema } from "../../domain/validation";
import { useAuthActions } from "../../store/hooks";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";

/**
 * Sends a code to the address in `form`, or opens CodeRequest if that is not valid.
 * `onNavigate(routeName, params)` opens the next screen.
 */
export default function CodeSignInButton({ form, onNavigate }) {
  const { requestCode } = useAuthActions();
  const [sendCode, isSending] = useAsyncAction(async () => {
    const { success, data } = emailSchema.safeParse(form.getValues());
    if (!success) return onNavigate("CodeRequest", { nextRouteName: "CodeSignIn" });
    await requestCode(data.email);
    return onNavigate("CodeSignIn", data);
  });
  return (
    <Button
      variant="secondary"
      icon="email-outline"
      label="Email me a code"
      isBusy={isSending}
      onPress={sendCode}
    />
  );
}
