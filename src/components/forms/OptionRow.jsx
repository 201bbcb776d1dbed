import { Pressable } from "react-native";
import { styles } from "../../styles/components/forms/OptionRow.styles";
import { colors } from "../../styles/theme";
import Icon from "../Icon";
import OptionContent from "./OptionContent";

const ICONS = {
  radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
};

/** A selectable picker `option`. `role` is "radio" or "checkbox". */
export default function OptionRow({
  option,
  role = "radio",
  isSelected,
  isDisabled = false,
  onPress,
}) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <OptionContent option={option} />
      <Icon
        name={ICONS[role][isSelected ? "selected" : "unselected"]}
        color={isSelected ? colors.accentText : colors.secondaryText}
      />
    </Pressable>
  );
}
