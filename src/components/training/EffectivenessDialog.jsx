import { View } from "react-native";
import { effectivenessSchema } from "../../domain/trainingValidation";
import { useActions } from "../../store/hooks";
import { styles } from "../../styles/components/training/EffectivenessDialog.styles";
import FormDialog from "../forms/FormDialog";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import WrappingColumn from "../WrappingColumn";
import { useSessionBlockedReason } from "./useSessionBlockedReason";

const MIN_SCORE_WIDTH = 90;

const SCORE_FIELDS = [
  { name: "preTestPct", label: "Pre-test %" },
  { name: "postTestPct", label: "Post-test %" },
];

/** Edits the test results of `session`, which is the record as it was when the dialog opened. */
export default function EffectivenessDialog({ session, onDismiss }) {
  const { updateTrainingSession } = useActions();
  const blockedReason = useSessionBlockedReason(session.id, "edit_training");
  const form = useSchemaForm(effectivenessSchema, {
    preTestPct: String(session.preTestPct ?? ""),
    postTestPct: String(session.postTestPct ?? ""),
    effectivenessNote: session.effectivenessNote,
  });
  return (
    <FormDialog
      title="Test results"
      form={form}
      submitLabel="Save"
      blockedReason={blockedReason}
      onSubmit={(values) => updateTrainingSession(session.id, values, session)}
      onDismiss={onDismiss}
    >
      <View style={styles.scores}>
        {SCORE_FIELDS.map((field) => (
          <WrappingColumn key={field.name} minWidth={MIN_SCORE_WIDTH}>
            <TextField
              {...field}
              control={form.control}
              placeholder="0–100"
              keyboardType="number-pad"
            />
          </WrappingColumn>
        ))}
      </View>
      <TextField
        control={form.control}
        name="effectivenessNote"
        label="Note"
        placeholder="What changed in day-to-day work?"
        multiline
      />
    </FormDialog>
  );
}
