import { useState } from "react";
import { getErrorMessage } from "../lib/errorMessages";
import AppText from "./AppText";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Dialog from "./Dialog";
import ErrorText from "./ErrorText";
import { useAsyncAction } from "./hooks/useAsyncAction";

/**
 * Asks before an action. Render it only while it is open. It awaits `onConfirm` and then calls
 * `onDismiss`; if `onConfirm` rejects, it stays open and shows the error. `children` follow `message`.
 */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onDismiss,
  children,
}) {
  const [error, setError] = useState(null);
  const [confirmAction, isBusy] = useAsyncAction(
    async () => {
      setError(null);
      await onConfirm();
      onDismiss();
    },
    { onError: setError },
  );

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel} onPress={onDismiss} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => confirmAction()}
      />
    </ButtonRow>
  );
  return (
    <Dialog title={title} onDismiss={onDismiss} footer={footer}>
      <AppText>{message}</AppText>
      {children}
      <ErrorText message={error && getErrorMessage(error)} />
    </Dialog>
  );
}
