import { useWindowDimensions } from "react-native";
import { SegmentedButtons } from "react-native-paper";
import { styles } from "../styles/components/SegmentedControl.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, spacing } from "../styles/theme";

// Paper derives a segment's radius as five times `roundness`.
const SEGMENT_THEME = { roundness: 2 };
// The width of the longest label, "To review · 99", at the default font scale.
const MAX_LABEL_WIDTH = 92;

/** Top tabs for a header's content. `options` is `[{value, label}]`. */
export default function SegmentedControl({ options, value, onChange }) {
  const segmentWidth = (useWindowDimensions().width - 2 * spacing.lg) / options.length;
  const maxFontScale = Math.min(
    Math.max(segmentWidth / MAX_LABEL_WIDTH, 1),
    FIXED_AREA_MAX_FONT_SCALE,
  );
  const buttons = options.map((option) => ({
    ...option,
    checkedColor: colors.text,
    uncheckedColor: colors.onNavySecondary,
    style: styles.segment,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: maxFontScale,
  }));
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      theme={SEGMENT_THEME}
      style={styles.track}
    />
  );
}
