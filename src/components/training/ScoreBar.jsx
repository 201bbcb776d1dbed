import { View, useWindowDimensions } from "react-native";
import { formatPercent } from "../../lib/format";
import { styles } from "../../styles/components/training/ScoreBar.styles";
import AppText from "../AppText";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import StackedBar from "../StackedBar";

const LABEL_WIDTH = 62;
const VALUE_WIDTH = 42;
// On a narrower screen, relative to the font scale, the bar goes under the label and the figure.
const MIN_WIDTH_FOR_INLINE_BAR = 240;

/** A test's `label`, and its `percent`, which may be null, as a bar in `tone` and a figure. */
export default function ScoreBar({ label, percent, tone }) {
  const { fontScale } = useWindowDimensions();
  const isInline = !useIsNarrowWindow(MIN_WIDTH_FOR_INLINE_BAR);
  const bar = <StackedBar segments={[{ tone, count: percent ?? 0 }]} total={100} />;
  return (
    <View
      accessible
      aria-label={`${label}: ${percent === null ? "no score" : formatPercent(percent)}`}
    >
      <View style={styles.row}>
        <AppText variant="label" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          {label}
        </AppText>
        <View style={styles.bar}>{isInline && bar}</View>
        <AppText variant="row" style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}>
          {formatPercent(percent)}
        </AppText>
      </View>
      {!isInline && bar}
    </View>
  );
}
