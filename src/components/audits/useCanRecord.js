import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";

/** Whether the user may record meetings, findings and checklist results in the audit `auditId`. */
export function useCanRecord(auditId) {
  return useSessionState((state) => {
    const audit = selectAuditsById(state).get(auditId);
    return audit !== undefined && !isClosed(audit) && selectCan(state, "record_audits");
  });
}
