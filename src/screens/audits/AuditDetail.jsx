import AuditContent from "../../components/audits/AuditContent";
import AuditHeader from "../../components/audits/AuditHeader";
import CloseAuditBar from "../../components/audits/CloseAuditBar";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import { canCloseAudit, isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectActor } from "../../store/selectors/organisations";

export default function AuditDetail({ route }) {
  const actor = useSessionState(selectActor);
  return (
    <RecordGate title="Audit" collection="audits" recordId={route.params.auditId}>
      {(audit) => (
        <Screen
          header={<AuditHeader audit={audit} />}
          footer={
            !isClosed(audit) && canCloseAudit(actor, audit) && <CloseAuditBar audit={audit} />
          }
        >
          <AuditContent audit={audit} />
        </Screen>
      )}
    </RecordGate>
  );
}
