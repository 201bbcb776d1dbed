import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectLinkedTaskCount } from "../../store/selectors/requirements";
import ConfirmDialog from "../ConfirmDialog";
import { useToasts } from "../hooks/useToasts";

function formatTaskNote(taskCount) {
  if (taskCount === 0) return null;
  return `${formatCount(taskCount, "linked task")} will be unlinked, and kept with any evidence.`;
}

/**
 * Asks before `onDelete` removes the standard, chapter or requirement called `name`. `subject` names
 * every deleted record; the tasks of `requirements` are counted as unlinked.
 */
export default function DeleteDialog({ name, subject, requirements, onDelete, onDismiss }) {
  const { showSuccess } = useToasts();
  const taskCount = useSessionState((state) => selectLinkedTaskCount(state, requirements));
  const sentences = [
    `This deletes ${subject} for everyone.`,
    formatTaskNote(taskCount),
    "It can't be undone.",
  ];

  async function confirmDeletion() {
    await onDelete();
    showSuccess(`Deleted ${name}.`);
  }

  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message={sentences.filter(Boolean).join(" ")}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
