import { isClosed, isCorrectiveTaskLocked } from "../../domain/audits";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectAuditsById, selectFindingsById } from "../../store/selectors/audits";
import { selectEvidenceCount } from "../../store/selectors/evidence";
import { selectRecords } from "../../store/selectors/records";
import AppText from "../AppText";
import Button from "../Button";
import ConfirmDialog from "../ConfirmDialog";
import Dialog from "../Dialog";

function selectFindingWarning(state, task) {
  const finding = selectFindingsById(state).get(task.findingId);
  if (!finding) return null;
  return isClosed(selectAuditsById(state).get(finding.auditId))
    ? "Its finding will stay open for good, because the audit is closed."
    : "Its finding will be open, with no corrective task.";
}

function selectDeletionMessage(state, task) {
  const evidenceCount = selectEvidenceCount(state, task.id);
  const files = evidenceCount > 0 ? ` and ${formatCount(evidenceCount, "evidence file")}` : "";
  return [
    `“${task.title}” will be deleted for everyone, with its history${files}.`,
    task.recurrence && task.status !== "accepted" && "It will stop repeating.",
    selectFindingWarning(state, task),
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Confirms the deletion of `task`, and calls `onDeleted` afterwards. */
export default function DeleteTaskDialog({ task, onDeleted, onDismiss }) {
  const { deleteTask } = useActions();
  const message = useSessionState((state) => selectDeletionMessage(state, task));
  const isLocked = useSessionState((state) => isCorrectiveTaskLocked(selectRecords(state), task));

  async function confirmDeletion() {
    await deleteTask(task.id);
    onDeleted();
  }

  if (isLocked) {
    return (
      <Dialog
        title="This task can't be deleted"
        onDismiss={onDismiss}
        footer={<Button label="OK" onPress={onDismiss} />}
      >
        <AppText>{MESSAGE_BY_ERROR_CODE.corrective_task_locked}</AppText>
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title="Delete this task?"
      message={message}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
