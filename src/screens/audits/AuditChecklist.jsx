import { useState } from "react";
import ChecklistContent from "../../components/audits/ChecklistContent";
import ChecklistForbiddenScreen from "../../components/audits/ChecklistForbiddenScreen";
import ChecklistHeader from "../../components/audits/ChecklistHeader";
import ChecklistNoteDialog from "../../components/audits/ChecklistNoteDialog";
import RecordGate from "../../components/RecordGate";
import Screen from "../../components/Screen";
import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";

const TITLE = "Checklist";

export default function AuditChecklist({ route }) {
  const { auditId } = route.params;
  const canRead = useSessionState((state) => selectCan(state, "read_audit_detail"));
  const [noteItem, setNoteItem] = useState(null);

  function renderChecklist(audit) {
    if (!canRead) return <ChecklistForbiddenScreen title={TITLE} />;
    return (
      <Screen header={<ChecklistHeader title={TITLE} audit={audit} />}>
        {/* The key resets the filter, since a closed audit has no "unchecked" option. */}
        <ChecklistContent key={isClosed(audit)} audit={audit} onEditNote={setNoteItem} />
      </Screen>
    );
  }

  // The dialog is outside the gate, so that its text is kept after a deletion or a role change.
  return (
    <>
      <RecordGate title={TITLE} collection="audits" recordId={auditId}>
        {renderChecklist}
      </RecordGate>
      {noteItem && (
        <ChecklistNoteDialog
          auditId={auditId}
          item={noteItem}
          onDismiss={() => setNoteItem(null)}
        />
      )}
    </>
  );
}
