import { Pressable } from "react-native";
import { styles } from "../styles/components/IconButton.styles";
import { colors, mixins } from "../styles/theme";
import Icon from "./Icon";

/** An icon-only button. `label` is its accessible name; `isOutlined` matches a secondary Button. */
export default function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  isOutlined = false,
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isOutlined && styles.outlined,
        pressed && mixins.pressed,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}
