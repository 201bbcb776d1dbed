import { useState } from "react";
import { useBlockedReason } from "../../components/hooks/useBlockedReason";
import RecordGate from "../../components/RecordGate";
import BulkNotApplicableDialog from "../../components/standards/BulkNotApplicableDialog";
import StandardScreen from "../../components/standards/StandardScreen";
import { useSessionState } from "../../store/hooks";
import { selectStandardsById } from "../../store/selectors/records";

export default function StandardDetail({ route }) {
  const { standardId, isAssigning } = route.params;
  const isDeleted = useSessionState((state) => !selectStandardsById(state).has(standardId));
  const blockedReason = useBlockedReason("edit_standards", isDeleted && "standard");
  // The dialog is outside the gate, so that its text is kept after a deletion or a role change.
  const [dialogProps, setDialogProps] = useState(null);

  // The key resets the search and the selection when this route gets another `standardId`.
  return (
    <>
      <RecordGate title="Standard" collection="standards" recordId={standardId}>
        {(standard) => (
          <StandardScreen
            key={standard.id}
            standard={standard}
            isAssigning={isAssigning}
            onMarkNotApplicable={setDialogProps}
          />
        )}
      </RecordGate>
      {dialogProps && (
        <BulkNotApplicableDialog
          {...dialogProps}
          blockedReason={blockedReason}
          onDismiss={() => setDialogProps(null)}
        />
      )}
    </>
  );
}
