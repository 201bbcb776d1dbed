import { getPermissionError } from "../../domain/permissions";
import { formatInstant, formatLongDate } from "../../lib/format";
import {
  CHECKLIST_RESULT_LABELS,
  FIELD_LABELS,
  getRecurrenceLabel,
  PRIORITY_LABELS,
  SECTOR_LABELS,
  SEVERITY_LABELS,
} from "../../lib/labels";

export const getIds = (items) => items.map(({ id }) => id);

export function getNotFoundError(recordsById, ids) {
  return ids.every((id) => recordsById.has(id)) ? null : "not_found";
}

/** Returns a `getError` that requires `action`, and that `payload[idField]` is in `collection`. */
export function createRecordGuard(action, collection, idField = "id") {
  return (records, payload, { actor }) =>
    getNotFoundError(records[collection], [payload[idField]]) ??
    getPermissionError(actor.role, action);
}

/** Returns the `order` that the server gives to the next chapter or requirement of a standard. */
export function getNextOrder(recordsById, standardId) {
  let nextOrder = 0;
  for (const record of recordsById.values()) {
    if (record.standardId === standardId) nextOrder = Math.max(nextOrder, record.order + 1);
  }
  return nextOrder;
}

function formatFieldValue(field, value) {
  if (field.endsWith("Id") || field.endsWith("Ids")) return "changed";
  if (field.endsWith("Date")) return formatLongDate(value);
  if (field === "scheduledAt" && value) return formatInstant(value);
  if (field === "severity") return SEVERITY_LABELS[value];
  if (field === "result" && value) return CHECKLIST_RESULT_LABELS[value];
  if (field === "date") return formatInstant(value);
  if (field === "priority") return PRIORITY_LABELS[value];
  if (field === "recurrence") return getRecurrenceLabel(value);
  if (field === "sector") return SECTOR_LABELS[value];
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number") return String(value);
  return value || "cleared";
}

/** Returns one line per changed field, such as "Title: Fire drill". */
export function describeChanges(changes) {
  return Object.entries(changes).map(
    ([field, value]) => `${FIELD_LABELS[field]}: ${formatFieldValue(field, value)}`,
  );
}
