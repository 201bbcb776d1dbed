import { countDaysBetween } from "../../domain/dates";
import { splitInstant } from "../../domain/instants";
import { formatLongDate } from "../../lib/format";

const RECENT_DAY_TITLES = ["Today", "Yesterday"];

/** Inserts a heading before each day's `entries`. Days are the device's, like the times shown. */
export function createListItems(entries, nowMs) {
  const today = splitInstant(new Date(nowMs).toISOString()).date;
  const dates = entries.map(({ at }) => splitInstant(at).date);
  return entries.flatMap((entry, index) => {
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const item = { type: "entry", id: `entry-${entry.id}`, entry, isFirst, isLast };
    if (!isFirst) return item;
    const title = RECENT_DAY_TITLES[countDaysBetween(date, today)] ?? formatLongDate(date);
    return [{ type: "heading", id: `heading-${entry.id}`, title }, item];
  });
}
