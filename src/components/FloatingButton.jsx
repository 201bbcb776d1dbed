import { Pressable } from "react-native";
import { styles } from "../styles/components/FloatingButton.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, mixins, spacing } from "../styles/theme";
import AppText from "./AppText";
import { useBottomInset } from "./hooks/useBottomInset";
import Icon from "./Icon";

/** The screen's main action. Render it after a List or ScrollContent with `hasFloatingButton`. */
export default function FloatingButton({ label, onPress, icon = "plus" }) {
  const bottomInset = useBottomInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { bottom: bottomInset + spacing.lg },
        pressed && mixins.pressed,
      ]}
    >
      <Icon name={icon} color={colors.accent} />
      <AppText
        variant="row"
        color={colors.onNavy}
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
