import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../lib/format";
import { useAuthActions, useSessionState } from "../../store/hooks";
import { selectSyncStatus } from "../../store/selectors/sync";
import Callout from "../Callout";
import ConfirmDialog from "../ConfirmDialog";

/** Signs out after asking, with the number of changes that have not reached the server. */
export default function SignOutDialog({ onDismiss }) {
  const { signOut } = useAuthActions();
  const { waitingCount, failedCount } = useSessionState(selectSyncStatus);
  const navigation = useNavigation();
  const unsentCount = waitingCount + failedCount;

  function showUnsentChanges() {
    onDismiss();
    navigation.navigate("WaitingToSync");
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message="You'll need a connection to sign in again."
      confirmLabel="Sign out"
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      onDismiss={onDismiss}
    >
      {unsentCount > 0 && (
        <Callout
          icon="cloud-alert-outline"
          title={`${formatCount(unsentCount, "change")} not sent yet`}
          message="Unsent work stays on this phone, and nobody else sees it until you sign in here again."
          action={{ label: "See unsent changes", onPress: showUnsentChanges }}
        />
      )}
    </ConfirmDialog>
  );
}
