import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { colors, tones } from "../../styles/theme";

const HEIGHT = 48;
const DOT_RADIUS = 4;
const BOTTOM_PADDING = 8;
// The minimum span of the vertical axis, so that a change of one point does not look steep.
const MIN_PERCENT_SPAN = 10;

function getCoordinates({ points, dayCount }, width) {
  const percents = points.map(({ percent }) => percent);
  const [minPercent, maxPercent] = [Math.min(...percents), Math.max(...percents)];
  const span = Math.max(maxPercent - minPercent, MIN_PERCENT_SPAN);
  const topPercent = (minPercent + maxPercent + span) / 2;
  return points.map(({ daysAgo, percent }) => [
    1 + (1 - daysAgo / dayCount) * (width - DOT_RADIUS - 1),
    DOT_RADIUS + ((topPercent - percent) / span) * (HEIGHT - DOT_RADIUS - BOTTOM_PADDING),
  ]);
}

/** The line of a `trend` from computeTrend, as wide as its parent. */
export default function TrendLine({ trend }) {
  const [width, setWidth] = useState(0);
  const coordinates = getCoordinates(trend, width);
  const [lastX, lastY] = coordinates.at(-1);
  const area = [...coordinates, [lastX, HEIGHT], [coordinates[0][0], HEIGHT]];
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width="100%" height={HEIGHT}>
          <Polygon points={area.join(" ")} fill={tones.accent.background} />
          <Polyline
            points={coordinates.join(" ")}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
