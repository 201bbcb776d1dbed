import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { countDaysBetween } from "../domain/dates";

// A `date` is a calendar date (YYYY-MM-DD). parseISO reads it as local midnight, so it never shifts.

export function formatPercent(percent) {
  return percent === null ? "—" : `${percent}%`;
}

/** "1 task", "1,200 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}

/** "8 Jan", with the year when it is not that of `today`. Accepts a date or an ISO instant. */
export function formatDate(date, today) {
  const parsed = parseISO(date);
  const isThisYear = isSameYear(parsed, today ? parseISO(today) : Date.now());
  return format(parsed, isThisYear ? "d MMM" : "d MMM yyyy");
}

/** "7 Jan", "7–11 Jan" or "28 Jan – 2 Feb". */
export function formatDateRange(startDate, endDate, today) {
  const end = formatDate(endDate, today);
  if (startDate === endDate) return end;
  const start = parseISO(startDate);
  return isSameMonth(start, parseISO(endDate))
    ? `${format(start, "d")}–${end}`
    : `${formatDate(startDate, today)} – ${end}`;
}

/** "Thu 14 Jan 2027". */
export function formatLongDate(date) {
  return format(parseISO(date), "EEE d MMM yyyy");
}

/** "7 Jan, 16:10", in the device's time zone. */
export function formatInstant(instant, today) {
  return `${formatDate(instant, today)}, ${format(parseISO(instant), "HH:mm")}`;
}

/** "2 days overdue", "Due tomorrow", "Due Thu 14 Jan" or "Due 28 Jan", for an unfinished task. */
export function formatDueDate(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `${formatCount(-dayCount, "day")} overdue`;
  if (dayCount === 0) return "Due today";
  if (dayCount === 1) return "Due tomorrow";
  if (dayCount < 7) return `Due ${format(parseISO(dueDate), "EEE d MMM")}`;
  return `Due ${formatDate(dueDate, today)}`;
}

/** "Last synced 09:42", with the date when that was not today. */
export function formatLastSynced(instant, now = Date.now()) {
  const parsed = parseISO(instant);
  const time = isSameDay(parsed, now) ? format(parsed, "HH:mm") : formatInstant(instant);
  return `Last synced ${time}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "+35", "0" or "−10". */
export function formatSignedNumber(value) {
  if (value === 0) return "0";
  return `${value > 0 ? "+" : "−"}${Math.abs(value)}`;
}

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1024) return `${kilobytes} KB`;
  const megabytes = Number((kilobytes / 1024).toFixed(1));
  return megabytes < 1024 ? `${megabytes} MB` : `${Number((megabytes / 1024).toFixed(2))} GB`;
}

/** "Los Angeles" for America/Los_Angeles. */
export function formatTimeZone(timeZone) {
  return timeZone.split("/").at(-1).replaceAll("_", " ");
}

/** The first characters of the first and last words. */
export function getInitials(displayName) {
  const words = displayName.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join("");
}

/** "ISO 9001 (2015)". The version tells two editions of one standard apart. */
export const formatStandardName = ({ code, version }) => (version ? `${code} (${version})` : code);
