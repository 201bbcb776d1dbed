import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { useBlockedReason } from "../hooks/useBlockedReason";

/**
 * useBlockedReason for a form within the audit `auditId`, which is also blocked once that audit is
 * deleted or closed. Without `auditId` it equals useBlockedReason.
 */
export function useAuditBlockedReason(auditId, permission, deletedRecordName) {
  const audit = useSessionState((state) => selectAuditsById(state).get(auditId));
  const reason = useBlockedReason(permission, auditId && !audit ? "audit" : deletedRecordName);
  return reason ?? (audit && isClosed(audit) ? "This audit has been closed" : null);
}
