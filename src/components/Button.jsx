import { ActivityIndicator, Pressable } from "react-native";
import { styles } from "../styles/components/Button.styles";
import { colors, mixins } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const LABEL_COLORS = {
  primary: colors.onNavy,
  secondary: colors.text,
  danger: colors.onNavy,
  link: colors.accentText,
};

/**
 * `variant` is "primary", "secondary", "danger" or "link". `isBusy` shows a spinner and ignores
 * presses. `accessibilityLabel` replaces `label` for screen readers. `maxFontScale` limits the
 * label in an area that does not scroll.
 */
export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontScale,
  style,
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        pressed && mixins.pressed,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={labelColor} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant="row"
        color={labelColor}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
