import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { hasStarted } from "../../domain/training";
import { formatDuration, formatInstant } from "../../lib/format";

/** "8 Jan, 14:00 · 45 min · Trainer: Meera Shah". */
export function formatSessionSubtitle({ date, durationMin, trainerName }, today) {
  return `${formatInstant(date, today)} · ${formatDuration(durationMin)} · Trainer: ${trainerName}`;
}

/** The calendar days from `nowMs` to `session`, in the device's time zone. */
export const countDaysUntil = (session, nowMs) =>
  differenceInCalendarDays(parseISO(session.date), nowMs);

/** "On now", "Today", "Tomorrow" or "In 3 days", for a session that has not ended. */
export function formatSessionCountdown(session, nowMs) {
  if (hasStarted(session, nowMs)) return "On now";
  const dayCount = countDaysUntil(session, nowMs);
  if (dayCount === 0) return "Today";
  return dayCount === 1 ? "Tomorrow" : `In ${dayCount} days`;
}

/** "2 of 3 present", or "3 invited" until someone is marked. */
export function formatAttendance({ totalCount, presentCount, unmarkedCount }) {
  if (totalCount === 0) return "Nobody invited";
  if (unmarkedCount === totalCount) return `${totalCount.toLocaleString("en")} invited`;
  return `${presentCount.toLocaleString("en")} of ${totalCount.toLocaleString("en")} present`;
}

export function getEffectivenessTone(effectiveness) {
  if (effectiveness === 0) return "neutral";
  return effectiveness > 0 ? "success" : "danger";
}
