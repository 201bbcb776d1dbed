import { useActions } from "../../store/hooks";
import ConfirmDialog from "../ConfirmDialog";

/** Revokes a sent `invite`, after asking. */
export default function RevokeInviteDialog({ invite, onDismiss }) {
  const { revokeInvite } = useActions();
  return (
    <ConfirmDialog
      title="Revoke this invite?"
      message={`${invite.invitedEmail} will no longer be able to join.`}
      confirmLabel="Revoke"
      isDestructive
      onConfirm={() => revokeInvite(invite.id)}
      onDismiss={onDismiss}
    />
  );
}
