import { useState } from "react";
import AuditContent from "../../components/audits/AuditContent";
import AuditHeader from "../../components/audits/AuditHeader";
import CloseAuditBar from "../../components/audits/CloseAuditBar";
import CloseAuditDialog from "../../components/audits/CloseAuditDialog";
import StartAuditBar from "../../components/audits/StartAuditBar";
import { useCanRecord } from "../../components/audits/useCanRecord";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import { canCloseAudit } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditsById } from "../../store/selectors/audits";
import { selectActor } from "../../store/selectors/organisations";

export default function AuditDetail({ route }) {
  const { auditId } = route.params;
  const canRecord = useCanRecord(auditId);
  const actor = useSessionState(selectActor);
  const isDeleted = useSessionState((state) => !selectAuditsById(state).has(auditId));
  // Not useAuditBlockedReason, which would also block the dialog while it closes the audit.
  const blockedReason = useBlockedReason("record_audits", isDeleted && "audit");
  const [auditToClose, setAuditToClose] = useState(null);

  function renderFooter(audit) {
    if (!canRecord) return null;
    if (audit.status === "planned") return <StartAuditBar audit={audit} />;
    if (!canCloseAudit(actor, audit)) return null;
    return <CloseAuditBar audit={audit} onRequestClose={() => setAuditToClose(audit)} />;
  }

  function renderAudit(audit) {
    return (
      <Screen header={<AuditHeader audit={audit} />} footer={renderFooter(audit)}>
        <AuditContent audit={audit} />
      </Screen>
    );
  }

  // The dialog is outside the gate, so that its text is kept if another user closes or deletes the
  // audit.
  return (
    <>
      <RecordGate title="Audit" collection="audits" recordId={auditId}>
        {renderAudit}
      </RecordGate>
      {auditToClose && (
        <CloseAuditDialog
          audit={auditToClose}
          blockedReason={blockedReason}
          onDismiss={() => setAuditToClose(null)}
        />
      )}
    </>
  );
}
