import { View } from "react-native";
import { formatCount, formatSignedNumber } from "../../lib/format";
import { styles } from "../../styles/components/dashboard/Trend.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import TrendLine from "./TrendLine";

function describeChange({ change, points }) {
  const [firstPercent, lastPercent] = [points[0].percent, points.at(-1).percent];
  if (change === 0)
    return { text: "No change", tone: "neutral", summary: `unchanged at ${lastPercent}%` };
  return {
    text: `${formatSignedNumber(change)} ${Math.abs(change) === 1 ? "point" : "points"}`,
    tone: change > 0 ? "success" : "danger",
    summary: `${change > 0 ? "up" : "down"} from ${firstPercent}% to ${lastPercent}%`,
  };
}

/** The change in compliance and its line, for a `trend` from computeTrend. */
export default function Trend({ trend }) {
  const { text, tone, summary } = describeChange(trend);
  const period =
    trend.dayCount === 1 ? "since yesterday" : `in ${formatCount(trend.dayCount, "day")}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Compliance trend: ${summary} ${period}`}
      style={styles.trend}
    >
      <AppText variant="secondary">
        <AppText variant="label" color={tones[tone].text}>
          {text}
        </AppText>
        {` ${period}`}
      </AppText>
      <TrendLine trend={trend} />
    </View>
  );
}
