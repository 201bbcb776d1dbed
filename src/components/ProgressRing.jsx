import { Text, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { formatPercent } from "../lib/format";
import { styles } from "../styles/components/ProgressRing.styles";
import { colors, mixins } from "../styles/theme";
import { useAnimatedNumber } from "./hooks/useAnimatedNumber";

/** A ring around `percent` (0 to 100, or null when there is nothing to measure). */
export default function ProgressRing({ percent, size = 56 }) {
  const animatedPercent = useAnimatedNumber(percent ?? 0);
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <View
      accessible
      role="img"
      aria-label={percent === null ? "Nothing to measure yet" : `${percent}% compliant`}
      style={[mixins.centered, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.divider} />
        {animatedPercent > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - animatedPercent / 100)}
          />
        )}
      </Svg>
      <Text allowFontScaling={false} style={[styles.percent, { fontSize: Math.round(size / 4) }]}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
