import { getPermissionError } from "../../domain/permissions";

export function getNotFoundError(recordsById, ids) {
  return ids.every((id) => recordsById.has(id)) ? null : "not_found";
}

/** Returns a `getError` that requires `action`, and that `payload[idField]` is in `collection`. */
export function createRecordGuard(action, collection, idField = "id") {
  return (records, payload, { actor }) =>
    getNotFoundError(records[collection], [payload[idField]]) ??
    getPermissionError(actor.role, action);
}
