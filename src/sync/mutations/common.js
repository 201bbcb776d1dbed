import { getPermissionError } from "../../domain/permissions";
import { formatFieldValue } from "../../lib/fieldValues";
import { FIELD_LABELS } from "../../lib/labels";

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

/** A queued change may belong to an organisation that is not open, so its ids cannot be named. */
function formatChange(field, value) {
  return /Ids?$/.test(field) ? "changed" : formatFieldValue(field, value);
}

/** Returns one line per changed field, such as "Title: Fire drill". */
export function describeChanges(changes) {
  return Object.entries(changes).map(
    ([field, value]) => `${FIELD_LABELS[field]}: ${formatChange(field, value)}`,
  );
}
