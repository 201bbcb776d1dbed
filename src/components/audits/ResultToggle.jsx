import { Pressable } from "react-native";
import { CHECKLIST_RESULT_LABELS } from "../../lib/labels";
import { styles } from "../../styles/components/audits/ResultToggle.styles";
import { colors, mixins, tones } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { CHECKLIST_RESULT_APPEARANCE } from "../statusAppearance";

/** The checkbox that gives the requirement with `code` the checklist `result`. */
export default function ResultToggle({ code, result, isChecked, onPress }) {
  const { tone, icon } = CHECKLIST_RESULT_APPEARANCE[result];
  const label = CHECKLIST_RESULT_LABELS[result];
  const color = isChecked ? tones[tone].text : colors.labelText;
  return (
    <Pressable
      role="checkbox"
      aria-label={`${code}: ${label}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.toggle,
        isChecked && { backgroundColor: tones[tone].background, borderColor: color },
        pressed && mixins.pressed,
      ]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}
