import { View } from "react-native";
import { formatFieldValue } from "../../lib/fieldValues";
import { FIELD_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectRequirementsById } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import { colors } from "../../styles/theme";
import AppText from "../AppText";

function selectValueText(state, field, value) {
  return formatFieldValue(field, value, {
    getUserName: (id) => selectDisplayName(state, id),
    getRecordName: (id) => selectRequirementsById(state).get(id)?.code,
  });
}

/** One `{field, oldValue, newValue}` of a history event. In a conflict, `oldValue` was overwritten. */
export default function FieldChange({ change: { field, oldValue, newValue }, isConflict }) {
  const oldText = useSessionState((state) => selectValueText(state, field, oldValue));
  const newText = useSessionState((state) => selectValueText(state, field, newValue));
  // A null recurrence is the value "Never", not a missing value.
  const hasOldValue = field === "recurrence" || (oldValue !== null && oldValue !== "");
  return (
    <View>
      <AppText variant="label">{FIELD_LABELS[field]}</AppText>
      <AppText selectable>{newText}</AppText>
      {(hasOldValue || isConflict) && (
        <AppText selectable variant="secondary" color={isConflict ? colors.accentText : undefined}>
          {`${isConflict ? "Overwritten" : "Was"}: ${oldText}`}
        </AppText>
      )}
    </View>
  );
}
