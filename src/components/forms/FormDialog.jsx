import { useState } from "react";
import { useFormState } from "react-hook-form";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Callout from "../Callout";
import Dialog from "../Dialog";
import ErrorText from "../ErrorText";
import { useFormSubmit } from "../hooks/useFormSubmit";
import BlockedFormNotice from "./BlockedFormNotice";
import DiscardDialog from "./DiscardDialog";
import { FormSubmitContext } from "./TextField";

/**
 * A Dialog for a react-hook-form `form`, whose fields are `children`. Render it only while it is
 * open. It awaits `onSubmit(values)` and then calls `onDismiss`, and asks before discarding input
 * unless `shouldConfirmDiscard` is false, as for a form without text.
 * `fieldByErrorCode`: see useFormSubmit.
 * `warning` is a message that stays visible above the buttons. `blockedReason` replaces the
 * buttons and keeps the input; see useBlockedReason.
 */
export default function FormDialog({
  title,
  form,
  submitLabel,
  isDestructive = false,
  shouldConfirmDiscard = true,
  onSubmit,
  onDismiss,
  fieldByErrorCode,
  warning,
  blockedReason,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    async (values) => {
      await onSubmit(values);
      onDismiss();
    },
    fieldByErrorCode,
  );
  const requestDismiss = () =>
    shouldConfirmDiscard && isDirty ? setIsConfirmingDiscard(true) : onDismiss();

  const footer = blockedReason ? (
    <BlockedFormNotice
      reason={blockedReason}
      hasTextToCopy={shouldConfirmDiscard}
      onClose={onDismiss}
    />
  ) : (
    <>
      {warning ? <Callout icon="alert-outline" message={warning} /> : null}
      <ErrorText message={formError} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={requestDismiss} />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
  return (
    <>
      <Dialog title={title} onDismiss={requestDismiss} footer={footer}>
        <FormSubmitContext value={blockedReason ? null : submitForm}>{children}</FormSubmitContext>
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onDismiss} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
