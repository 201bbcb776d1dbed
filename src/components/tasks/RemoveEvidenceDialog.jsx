import { useActions } from "../../store/hooks";
import ConfirmDialog from "../ConfirmDialog";
import BlockedChanges from "../sync/BlockedChanges";

/** Asks before removing `evidence`, an item of selectTaskEvidence. */
export default function RemoveEvidenceDialog({ evidence, onDismiss }) {
  const { removeEvidence } = useActions();
  const consequence =
    evidence.uploadState === "done"
      ? "will be removed from this task for everyone."
      : "hasn't been uploaded, and Tickmark's copy will be deleted.";
  return (
    <ConfirmDialog
      title="Remove this file?"
      message={`“${evidence.fileName}” ${consequence}`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => removeEvidence(evidence.id)}
      onDismiss={onDismiss}
    >
      <BlockedChanges mutationId={evidence.mutationId} />
    </ConfirmDialog>
  );
}
