import ConfirmDialog from "../ConfirmDialog";

/** Asks whether to discard typed text. `onDismiss` is called after either answer. */
export default function DiscardDialog({ onDiscard, onDismiss }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
