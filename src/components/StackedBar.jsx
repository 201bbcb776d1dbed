import { View } from "react-native";
import { styles } from "../styles/components/StackedBar.styles";
import BarSegment from "./BarSegment";

/**
 * A bar of `segments` (`[{tone, count}]`) out of `total`. `isOnHeader` suits the gradient.
 * Decorative: show the figures beside it.
 */
export default function StackedBar({ segments, total, isOnHeader = false }) {
  return (
    <View aria-hidden style={[styles.track, isOnHeader && styles.trackOnHeader]}>
      {segments.map(({ tone, count }) => (
        <BarSegment key={tone} tone={tone} fraction={total > 0 ? count / total : 0} />
      ))}
    </View>
  );
}
