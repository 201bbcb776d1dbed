import { View } from "react-native";
import { styles } from "../styles/components/BarSegment.styles";
import { tones } from "../styles/theme";
import { useAnimatedNumber } from "./hooks/useAnimatedNumber";

/** One part of a StackedBar, whose width animates to `fraction` (0 to 1) of the track. */
export default function BarSegment({ fraction, tone }) {
  const percent = useAnimatedNumber(fraction * 100);
  if (percent === 0) return null;
  return (
    <View
      style={[styles.segment, { width: `${percent}%`, backgroundColor: tones[tone].graphic }]}
    />
  );
}
