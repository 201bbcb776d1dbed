import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import ConfirmDialog from "../ConfirmDialog";
import BlockedChanges from "./BlockedChanges";

/** Asks before discarding `change`, an item of selectQueueItems. */
export default function DiscardChangeDialog({ change, onDismiss }) {
  const { discardMutation } = useActions();
  return (
    <ConfirmDialog
      title="Discard this change?"
      message="It will be deleted from this phone and never sent."
      cancelLabel="Keep"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => discardMutation(change.id)}
      onDismiss={onDismiss}
    >
      <AppText variant="row">{change.title}</AppText>
      <BlockedChanges mutationId={change.id} />
    </ConfirmDialog>
  );
}
