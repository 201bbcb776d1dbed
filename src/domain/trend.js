import { countDaysBetween } from "./dates";
import { getPercent } from "./progress";

const TREND_DAY_COUNT = 30;

/**
 * Returns {points: [{daysAgo, percent}], change, dayCount}, oldest point first, or null with fewer
 * than two points. `livePercent` replaces today's snapshot. `change` is in percentage
 * points, over the `dayCount` days since the first point.
 */
export function computeTrend(snapshots, livePercent, today) {
  const pastPoints = snapshots
    .map(({ date, compliantCount, applicableCount }) => ({
      daysAgo: countDaysBetween(date, today),
      percent: getPercent(compliantCount, applicableCount),
    }))
    .filter(({ daysAgo, percent }) => percent !== null && daysAgo > 0 && daysAgo <= TREND_DAY_COUNT)
    .sort((first, second) => second.daysAgo - first.daysAgo);
  if (livePercent === null || pastPoints.length === 0) return null;
  return {
    points: [...pastPoints, { daysAgo: 0, percent: livePercent }],
    change: livePercent - pastPoints[0].percent,
    dayCount: pastPoints[0].daysAgo,
  };
}
