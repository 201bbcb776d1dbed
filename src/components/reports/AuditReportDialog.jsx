import { isClosed } from "../../domain/audits";
import { useActions, useSessionState } from "../../store/hooks";
import { selectUnsentAuditCount } from "../../store/selectors/reports";
import Callout from "../Callout";
import ReportDialog from "./ReportDialog";

export default function AuditReportDialog({ audit, onDismiss }) {
  const { shareAuditReport } = useActions();
  const unsentCount = useSessionState((state) => selectUnsentAuditCount(state, audit.id));
  return (
    <ReportDialog
      title="Audit report"
      subject={audit.title}
      contents="Scope, conclusion, checklist, findings and meetings, on A4."
      unsentCount={unsentCount}
      onShare={(options) => shareAuditReport(audit.id, options)}
      onDismiss={onDismiss}
    >
      {!isClosed(audit) && (
        <Callout tone="neutral" message="It is marked Draft until the audit is closed." />
      )}
    </ReportDialog>
  );
}
