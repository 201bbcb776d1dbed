import { useActions, useSessionState } from "../../store/hooks";
import { selectOrganisation } from "../../store/selectors/organisations";
import { selectIsOnline } from "../../store/selectors/sync";
import Callout from "../Callout";
import ConfirmDialog from "../ConfirmDialog";
import { useToasts } from "../hooks/useToasts";

/** Clears the cache after asking, with a warning while the device is offline. */
export default function ClearCacheDialog({ onDismiss }) {
  const { clearDownloads } = useActions();
  const { showSuccess } = useToasts();
  const isOnline = useSessionState(selectIsOnline);
  const organisationName = useSessionState((state) => selectOrganisation(state)?.name);
  const reloadText = organisationName
    ? `${organisationName} is downloaded again.`
    : "An organisation is downloaded again when you open it.";

  async function clearCache() {
    await clearDownloads();
    showSuccess("The cache was cleared.");
  }

  return (
    <ConfirmDialog
      title="Clear the cache?"
      message={`This removes downloaded records and files from this phone. Unsent work and reminders stay. ${reloadText}`}
      confirmLabel="Clear"
      isDestructive={!isOnline}
      onConfirm={clearCache}
      onDismiss={onDismiss}
    >
      {!isOnline && (
        <Callout
          icon="cloud-off-outline"
          title="You're offline"
          message="If you clear it now, you can't see or change anything in your organisations until you're back online."
        />
      )}
    </ConfirmDialog>
  );
}
