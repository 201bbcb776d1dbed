import { isClosed } from "../../domain/audits";
import { createRecordGuard } from "./guards";

function findAudit(records, collection, id) {
  const record = records[collection].get(id);
  return collection === "audits" ? record : records.audits.get(record?.auditId);
}

/** Like createRecordGuard, for an audit or a part of one. It also refuses a closed audit. */
export function createAuditGuard(action, collection, idField = "id") {
  const getRecordError = createRecordGuard(action, collection, idField);
  return (records, payload, context) =>
    getRecordError(records, payload, context) ??
    (isClosed(findAudit(records, collection, payload[idField])) ? "audit_closed" : null);
}

/** Whether the audit, or the part of one, exists and the audit is not closed. */
export function isEditable({ records }, collection, id) {
  const audit = findAudit(records, collection, id);
  return audit !== undefined && !isClosed(audit);
}
