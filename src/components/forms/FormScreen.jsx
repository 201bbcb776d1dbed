import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useFormState } from "react-hook-form";
import { spacing } from "../../styles/theme";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ErrorText from "../ErrorText";
import Header from "../Header";
import { useFormSubmit } from "../hooks/useFormSubmit";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";
import BlockedFormBar from "./BlockedFormBar";
import DiscardGuard from "./DiscardGuard";
import RestoredDraftNotice from "./RestoredDraftNotice";
import { FormSubmitContext } from "./TextField";

/**
 * A screen for a react-hook-form `form`, whose fields are `children`.
 * - `onSubmit(values)` saves and must not navigate, since the discard guard is still active.
 * - `onSaved(result)` then runs with what `onSubmit` resolved to; by default it goes back.
 * - `draft`: see useDraftForm. It is deleted on a save and on a confirmed discard.
 * - `fieldByErrorCode`: see useFormSubmit.
 * - `blockedReason` replaces the submit button and keeps the input; see useBlockedReason.
 * - `shouldConfirmDiscard`: false lets the user leave without a question.
 * - `leading` and `headerContent`: see Header. `hint`: see BottomBar.
 */
export default function FormScreen({
  title,
  form,
  draft,
  submitLabel,
  onSubmit,
  onSaved,
  fieldByErrorCode,
  blockedReason,
  shouldConfirmDiscard = true,
  leading = "close",
  headerContent,
  hint,
  children,
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const hasUnsavedInput = isDirty || Boolean(draft?.isRestored);
  const [saved, setSaved] = useState(null);
  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    async (values) => {
      const result = await onSubmit(values);
      draft?.close();
      setSaved({ result });
    },
    fieldByErrorCode,
  );

  const leaveScreen = useEffectEvent((result) => (onSaved ? onSaved(result) : navigation.goBack()));
  useEffect(() => {
    if (saved) leaveScreen(saved.result);
  }, [saved]);

  const footer = blockedReason ? (
    <BlockedFormBar reason={blockedReason} />
  ) : (
    <BottomBar hint={hint}>
      <ErrorText message={formError} />
      <Button label={submitLabel} isBusy={isSubmitting || saved !== null} onPress={submitForm} />
    </BottomBar>
  );
  return (
    <Screen
      header={
        <Header title={title} leading={leading}>
          {headerContent}
        </Header>
      }
      footer={footer}
    >
      <ScrollContent gap={spacing.lg}>
        {draft?.isRestored && <RestoredDraftNotice onDiscard={draft.discard} />}
        <FormSubmitContext value={blockedReason || saved ? null : submitForm}>
          {children}
        </FormSubmitContext>
      </ScrollContent>
      <DiscardGuard
        isActive={shouldConfirmDiscard && hasUnsavedInput && !saved}
        onDiscard={draft?.close}
      />
    </Screen>
  );
}
