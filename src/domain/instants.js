import { millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const MAX_ONLINE_DELAY_MS = 5 * millisecondsInMinute;

/** Returns the `date` (YYYY-MM-DD) and `time` (HH:mm) of an ISO instant in the device's zone. */
export function splitInstant(instant) {
  const parsed = parseISO(instant);
  return { date: format(parsed, "yyyy-MM-dd"), time: format(parsed, "HH:mm") };
}

/**
 * The inverse of splitInstant. The result is in the server's format, without
 * milliseconds, because conflicts are detected by comparing `baseValues` as text.
 */
export function joinInstant({ date, time }) {
  return parseISO(`${date}T${time}`).toISOString().replace(".000Z", "Z");
}

/** Whether a change reached the server (`at`) over MAX_ONLINE_DELAY_MS after the user made it (`clientTime`). */
export function wasDoneOffline({ at, clientTime }) {
  return Date.parse(at) - Date.parse(clientTime) > MAX_ONLINE_DELAY_MS;
}
