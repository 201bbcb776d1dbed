import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

// Hermes mishandles named time zones, so an organisation's date is derived from its UTC offset.

/** Returns the calendar date (YYYY-MM-DD) at `timestampMs` in a zone with the given offset. */
export function getDateAtOffset(timestampMs, utcOffsetMinutes) {
  return new Date(timestampMs + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 10);
}

export function getMsUntilMidnight(timestampMs, utcOffsetMinutes) {
  const localMs = timestampMs + utcOffsetMinutes * millisecondsInMinute;
  return millisecondsInDay - (localMs % millisecondsInDay);
}

export function addDaysToDate(date, dayCount) {
  return getDateAtOffset(Date.parse(date) + dayCount * millisecondsInDay, 0);
}

/** Returns the signed number of days from one calendar date (YYYY-MM-DD) to another. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}
