import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectEvidenceCount } from "../../store/selectors/evidence";
import ConfirmDialog from "../ConfirmDialog";

/** Asks before deleting `task`, and calls `onDeleted` afterwards. */
export default function DeleteTaskDialog({ task, onDeleted, onDismiss }) {
  const { deleteTask } = useActions();
  const evidenceCount = useSessionState((state) => selectEvidenceCount(state, task.id));
  const files = evidenceCount > 0 ? ` and ${formatCount(evidenceCount, "evidence file")}` : "";

  async function confirmDeletion() {
    await deleteTask(task.id);
    onDeleted();
  }

  return (
    <ConfirmDialog
      title="Delete this task?"
      message={`“${task.title}” will be deleted for everyone, with its history${files}. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
