import NameField from "../../components/accounts/NameField";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FormScreen from "../../components/forms/FormScreen";
import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import RowContent from "../../components/RowContent";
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
      <AppText role="heading" variant="title">
        What should we call you?
      </AppText>
      <NameField control={form.control} autoFocus />
      <Card>
        <RowContent
          title="New account"
          subtitle={email}
          trailing={
            <Button variant="link" label="Sign out" isBusy={isSigningOut} onPress={runSignOut} />
          }
        />
      </Card>
    </FormScreen>
  );
}
