import ChecklistContent from "../../components/audits/ChecklistContent";
import ChecklistHeader from "../../components/audits/ChecklistHeader";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";

const TITLE = "Checklist";

export default function AuditChecklist({ route }) {
  return (
    <RecordGate title={TITLE} collection="audits" recordId={route.params.auditId}>
      {(audit) => (
        <Screen header={<ChecklistHeader title={TITLE} audit={audit} />}>
          <ChecklistContent audit={audit} />
        </Screen>
      )}
    </RecordGate>
  );
}
