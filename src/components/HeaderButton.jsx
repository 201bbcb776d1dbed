import { Pressable } from "react-native";
import { styles } from "../styles/components/HeaderButton.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, mixins } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** A button on the header that shows `text`. `label` is its accessible name. */
export default function HeaderButton({ text, label = text, icon, onPress, style }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && mixins.pressed, style]}
    >
      {icon && <Icon name={icon} size={18} color={colors.onNavy} />}
      <AppText
        variant="row"
        color={colors.onNavy}
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </Pressable>
  );
}
