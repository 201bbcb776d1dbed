import { useState } from "react";
import DateTimeField from "../../components/forms/DateTimeField";
import FormScreen from "../../components/forms/FormScreen";
import { getNextFieldProps } from "../../components/forms/nextFieldProps";
import TextField from "../../components/forms/TextField";
import { useReplaceScreen } from "../../components/hooks/useReplaceScreen";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import InviteesField from "../../components/training/InviteesField";
import { useSessionBlockedReason } from "../../components/training/useSessionBlockedReason";
import { trainingSessionSchema } from "../../domain/trainingValidation";
import { useActions, useSessionState } from "../../store/hooks";
import { selectTrainingSessionsById } from "../../store/selectors/training";

const DEFAULT_DURATION_MINUTES = 60;

function getInitialValues(session) {
  return {
    topic: session?.topic ?? "",
    trainerName: session?.trainerName ?? "",
    date: session?.date ?? null,
    durationMin: String(session?.durationMin ?? DEFAULT_DURATION_MINUTES),
    invitedIds: session?.invitedIds ?? [],
  };
}

/** Edits the session `sessionId`, or creates one. */
export default function TrainingForm({ navigation, route }) {
  const { sessionId } = route.params ?? {};
  const { createTrainingSession, updateTrainingSession } = useActions();
  const replaceScreen = useReplaceScreen();
  const session = useSessionState((state) => selectTrainingSessionsById(state).get(sessionId));
  const [original] = useState(session);
  const blockedReason = useSessionBlockedReason(sessionId, "edit_training");
  const form = useSchemaForm(trainingSessionSchema, getInitialValues(original));
  const { control } = form;

  const saveSession = (values) =>
    sessionId ? updateTrainingSession(sessionId, values, original) : createTrainingSession(values);

  function leaveForm(createdId) {
    if (sessionId) navigation.goBack();
    else replaceScreen("TrainingDetail", { sessionId: createdId });
  }

  return (
    <FormScreen
      title={sessionId ? "Edit session" : "New session"}
      form={form}
      blockedReason={blockedReason}
      submitLabel={sessionId ? "Save changes" : "Create session"}
      onSubmit={saveSession}
      onSaved={leaveForm}
    >
      <TextField
        control={control}
        name="topic"
        label="Topic"
        placeholder="What is it about?"
        {...getNextFieldProps(form, "trainerName")}
      />
      <TextField
        control={control}
        name="trainerName"
        label="Trainer"
        placeholder="Who gives it?"
        autoCapitalize="words"
      />
      <DateTimeField control={control} name="date" />
      <TextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        keyboardType="number-pad"
      />
      <InviteesField control={control} />
    </FormScreen>
  );
}
