import { Pressable } from "react-native";
import { styles } from "../../styles/components/training/PresenceToggle.styles";
import { colors, mixins } from "../../styles/theme";
import Icon from "../Icon";

/** A round checkbox named `label`, which shows an `icon` and is filled with `color` when checked. */
export default function PresenceToggle({ label, icon, color, isChecked, onPress }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.toggle,
        isChecked && { backgroundColor: color, borderColor: color },
        pressed && mixins.pressed,
      ]}
    >
      <Icon name={icon} color={isChecked ? colors.onNavy : colors.secondaryText} />
    </Pressable>
  );
}
