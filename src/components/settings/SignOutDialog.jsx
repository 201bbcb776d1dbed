import { useAuthActions, useSessionState } from "../../store/hooks";
import { selectUnsentCount } from "../../store/selectors/sync";
import ConfirmDialog from "../ConfirmDialog";
import UnsentChangesWarning from "./UnsentChangesWarning";

/** Signs out after asking, with the number of changes that have not reached the server. */
export default function SignOutDialog({ onDismiss }) {
  const { signOut } = useAuthActions();
  const unsentCount = useSessionState(selectUnsentCount);
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Reminders stop on this phone, and you'll need a connection to sign in again."
      confirmLabel="Sign out"
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      onDismiss={onDismiss}
    >
      <UnsentChangesWarning
        message="Unsent work stays on this phone, and nobody else sees it until you sign in here again."
        onDismiss={onDismiss}
      />
    </ConfirmDialog>
  );
}
