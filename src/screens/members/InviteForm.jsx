import EmailField from "../../components/forms/EmailField";
import FormScreen from "../../components/forms/FormScreen";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { useToasts } from "../../components/hooks/useToasts";
import { inviteListSchema } from "../../components/members/inviteListSchema";
import RoleField from "../../components/members/RoleField";
import UnconfirmedInviterScreen from "../../components/members/UnconfirmedInviterScreen";
import { formatCount } from "../../lib/format";
import { useActions, useAuthState } from "../../store/hooks";

const TITLE = "Invite people";
const FIELD_BY_ERROR_CODE = {
  already_member: "email",
  already_invited: "email",
  validation_failed: "email",
};

export default function InviteForm({ route }) {
  const isEmailVerified = useAuthState((state) => state.user.emailVerified);
  const { inviteMember } = useActions();
  const { showSuccess } = useToasts();
  const blockedReason = useBlockedReason("manage_members");
  const form = useSchemaForm(inviteListSchema, { email: "", role: route.params?.role ?? "member" });

  /** After a failure the field keeps only the addresses that were not invited. */
  async function sendInvites({ email: addresses, role }) {
    const unsentAddresses = new Set(addresses);
    const errors = [];
    for (const email of addresses) {
      try {
        await inviteMember({ email, role });
        unsentAddresses.delete(email);
      } catch (error) {
        errors.push(error);
        if (!(error.code in FIELD_BY_ERROR_CODE)) break;
      }
    }
    const sentCount = addresses.length - unsentAddresses.size;
    if (sentCount > 0) showSuccess(`${formatCount(sentCount, "invite")} sent.`);
    if (errors.length === 0) return;
    form.setValue("email", [...unsentAddresses].join("\n"));
    throw errors.at(-1);
  }

  if (!isEmailVerified) return <UnconfirmedInviterScreen title={TITLE} />;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      blockedReason={blockedReason}
      submitLabel="Send invite"
      onSubmit={sendInvites}
      fieldByErrorCode={FIELD_BY_ERROR_CODE}
    >
      <EmailField
        control={form.control}
        autoComplete="off"
        placeholder="name@example.com"
        hint="One address, or several on separate lines. They have 14 days to sign in and accept."
        multiline
        autoFocus
      />
      <RoleField control={form.control} />
    </FormScreen>
  );
}
