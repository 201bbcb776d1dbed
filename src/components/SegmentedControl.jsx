import { SegmentedButtons } from "react-native-paper";
import { styles } from "../styles/components/SegmentedControl.styles";
import { colors } from "../styles/theme";

// Paper derives a segment's radius as five times `roundness`.
const SEGMENT_THEME = { roundness: 2 };

/** Top tabs for a header's content. `options` is `[{value, label}]`. */
export default function SegmentedControl({ options, value, onChange }) {
  const buttons = options.map((option) => ({
    ...option,
    checkedColor: colors.text,
    uncheckedColor: colors.onNavySecondary,
    style: styles.segment,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: 1.1,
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
