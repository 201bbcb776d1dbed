import NameField from "../../components/accounts/NameField";
import StepIntro from "../../components/accounts/StepIntro";
import Button from "../../components/Button";
import FormScreen from "../../components/forms/FormScreen";
import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { profileSchema } from "../../domain/validation";
import { useAuthActions, useAuthState } from "../../store/hooks";

/** Asks for the name of an account that was created by code, before any other screen. */
export default function NameForm() {
  const email = useAuthState((state) => state.user.email);
  const { updateProfile, signOut } = useAuthActions();
  const [runSignOut, isSigningOut] = useAsyncAction(signOut);
  const form = useSchemaForm(profileSchema, { displayName: "" });

  return (
    <FormScreen
      title="Welcome to Tickmark"
      leading="none"
      form={form}
      submitLabel="Continue"
      onSubmit={updateProfile}
    >
      <StepIntro
        icon="account-outline"
        title="What should we call you?"
        message="We've created an account for"
        email={email}
      />
      <NameField control={form.control} autoFocus returnKeyType="go" />
      <Button
        variant="link"
        label="Use another account"
        isBusy={isSigningOut}
        onPress={runSignOut}
      />
    </FormScreen>
  );
}
