import { useState } from "react";
import AuditContent from "../../components/audits/AuditContent";
import AuditHeader from "../../components/audits/AuditHeader";
import CloseAuditBar from "../../components/audits/CloseAuditBar";
import CloseAuditDialog from "../../components/audits/CloseAuditDialog";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import { canCloseAudit, isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";

export default function AuditDetail({ route }) {
  const actor = useSessionState(selectActor);
  const [auditToClose, setAuditToClose] = useState(null);

  function renderAudit(audit) {
    const footer = !isClosed(audit) && canCloseAudit(actor, audit) && (
      <CloseAuditBar audit={audit} onRequestClose={() => setAuditToClose(audit)} />
    );
    return (
      <Screen header={<AuditHeader audit={audit} />} footer={footer}>
        <AuditContent audit={audit} />
      </Screen>
    );
  }

  // The dialog is outside the gate, so that its text is kept if another user closes or deletes the
  // audit.
  return (
    <>
      <RecordGate title="Audit" collection="audits" recordId={route.params.auditId}>
        {renderAudit}
      </RecordGate>
      {auditToClose && (
        <CloseAuditDialog audit={auditToClose} onDismiss={() => setAuditToClose(null)} />
      )}
    </>
  );
}
