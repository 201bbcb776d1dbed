import { useActions } from "../../store/hooks";
import AppText from "../AppText";
import ConfirmDialog from "../ConfirmDialog";
import BlockedChanges from "./BlockedChanges";

/** Asks before discarding `change`, an item of selectQueueItems. */
export default function DiscardChangeDialog({ change, onDismiss }) {
  const { discardMutation } = useActions();
  const message =
    change.state === "sending"
      ? "It will be deleted from this phone. It's being sent now, so it may still arrive."
      : "It will be deleted from this phone and never sent.";
  return (
    <ConfirmDialog
      title="Discard this change?"
      message={message}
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
