import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../components/EmptyState";
import EmailField from "../../components/forms/EmailField";
import FormScreen from "../../components/forms/FormScreen";
import Header from "../../components/Header";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { useToasts } from "../../components/hooks/useToasts";
import RoleField from "../../components/members/RoleField";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import { inviteSchema } from "../../domain/validation";
import { useActions, useAuthState } from "../../store/hooks";

const TITLE = "Invite someone";

export default function InviteForm({ route }) {
  const { email, emailVerified } = useAuthState((state) => state.user);
  const { inviteMember } = useActions();
  const { showSuccess } = useToasts();
  const navigation = useNavigation();
  const blockedReason = useBlockedReason("manage_members");
  const form = useSchemaForm(inviteSchema, { email: "", role: route.params?.role ?? "member" });

  async function sendInvite(values) {
    await inviteMember(values);
    showSuccess(`Invite sent to ${values.email}.`);
  }

  if (!emailVerified) {
    return (
      <Screen header={<Header title={TITLE} leading="close" />}>
        <ScrollContent>
          <EmptyState
            icon="email-check-outline"
            title="Confirm your email first"
            message={`Invites go out in your name, so enter the code we sent to ${email}.`}
            action={{ label: "Enter code", onPress: () => navigation.navigate("ConfirmEmail") }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      form={form}
      blockedReason={blockedReason}
      submitLabel="Send invite"
      onSubmit={sendInvite}
      fieldByErrorCode={{ already_member: "email", already_invited: "email" }}
    >
      <EmailField
        control={form.control}
        autoComplete="off"
        placeholder="name@example.com"
        hint="They have 14 days to sign in with this address and accept."
        autoFocus
      />
      <RoleField control={form.control} />
    </FormScreen>
  );
}
