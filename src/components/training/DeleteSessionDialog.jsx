import { useActions } from "../../store/hooks";
import ConfirmDialog from "../ConfirmDialog";

/** Asks before deleting `session`, and calls `onDeleted` afterwards. */
export default function DeleteSessionDialog({ session, onDeleted, onDismiss }) {
  const { deleteTrainingSession } = useActions();

  async function confirmDeletion() {
    await deleteTrainingSession(session.id);
    onDeleted();
  }

  return (
    <ConfirmDialog
      title="Delete this session?"
      message={`“${session.topic}” will be deleted with its attendance, feedback and test results, and will leave everyone's training history. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
