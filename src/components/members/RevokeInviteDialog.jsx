import { useActions } from "../../store/hooks";
import EmailText from "../accounts/EmailText";
import ConfirmDialog from "../ConfirmDialog";

/** Revokes a sent `invite`, after asking. */
export default function RevokeInviteDialog({ invite, onDismiss }) {
  const { revokeInvite } = useActions();
  return (
    <ConfirmDialog
      title="Revoke this invite?"
      message="This address will no longer be able to join:"
      confirmLabel="Revoke"
      isDestructive
      onConfirm={() => revokeInvite(invite.id)}
      onDismiss={onDismiss}
    >
      <EmailText email={invite.invitedEmail} />
    </ConfirmDialog>
  );
}
