import { countDaysBetween } from "../../domain/dates";
import { formatCount } from "../../lib/format";

/** "In 9 days", "Tomorrow", "Today" or "Under way", for an audit that has not ended. */
export function formatAuditCountdown({ startDate }, today) {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount < 0) return "Under way";
  return ["Today", "Tomorrow"][dayCount] ?? `In ${formatCount(dayCount, "day")}`;
}

/** "Finding 3", or "New finding" until the server has numbered it. */
export function formatFindingName({ number }) {
  return number === null ? "New finding" : `Finding ${number}`;
}

/** "12 of 40 checked · 3 gaps". */
export function formatChecklistCounts({ checkedCount, requirementCount, gapCount }) {
  if (requirementCount === 0) return "No requirements";
  const checked = [checkedCount, requirementCount].map((count) => count.toLocaleString("en"));
  const gaps = gapCount > 0 ? ` · ${formatCount(gapCount, "gap")}` : "";
  return `${checked.join(" of ")} checked${gaps}`;
}

/** Formats the result of getClosingBlockers. Returns undefined when nothing blocks closing. */
export function formatClosingBlockers({ needsClosingMeeting, missingTaskCount }) {
  const needs = [
    needsClosingMeeting && "the closing meeting",
    missingTaskCount > 0 && formatCount(missingTaskCount, "corrective task"),
  ].filter(Boolean);
  return needs.length > 0 ? `Needs ${needs.join(" and ")}` : undefined;
}
