import { View } from "react-native";
import { formatLongDate } from "../../lib/format";
import { FIELD_LABELS, PRIORITY_LABELS, getRecurrenceLabel } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectRequirementsById } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import { colors } from "../../styles/theme";
import AppText from "../AppText";

function selectValueText(state, field, value) {
  if (field === "recurrence") return getRecurrenceLabel(value);
  if (value === null || value.length === 0) return "None";
  if (field === "assigneeId") return selectDisplayName(state, value);
  if (field === "dueDate") return formatLongDate(value);
  if (field === "priority") return PRIORITY_LABELS[value];
  if (field !== "requirementIds") return value;
  const requirementsById = selectRequirementsById(state);
  return value.map((id) => requirementsById.get(id)?.code ?? "a deleted requirement").join(", ");
}

/** One `{field, oldValue, newValue}` of a history event. In a conflict, `oldValue` was overwritten. */
export default function FieldChange({ change: { field, oldValue, newValue }, isConflict }) {
  const oldText = useSessionState((state) => selectValueText(state, field, oldValue));
  const newText = useSessionState((state) => selectValueText(state, field, newValue));
  return (
    <View>
      <AppText variant="label">{FIELD_LABELS[field]}</AppText>
      <AppText selectable>{newText}</AppText>
      <AppText selectable variant="secondary" color={isConflict ? colors.accentText : undefined}>
        {`${isConflict ? "Overwritten" : "Was"}: ${oldText}`}
      </AppText>
    </View>
  );
}
