import { formatFieldValue } from "../../lib/fieldValues";
import { FIELD_LABELS } from "../../lib/labels";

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
