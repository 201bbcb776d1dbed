import { canReviewTask, canWorkOnTask, isToDo, needsNewAssignee } from "../../domain/tasks";
import { useSessionState } from "../../store/hooks";
import { selectEvidenceCount, selectTaskEvidence } from "../../store/selectors/evidence";
import { selectActor, selectCan } from "../../store/selectors/organisations";
import { selectMembersById } from "../../store/selectors/records";
import { selectIsOnline, selectIsWaiting } from "../../store/selectors/sync";
import { selectRefusedChanges } from "../../store/selectors/syncQueue";
import { selectDisplayName } from "../../store/selectors/tasks";

/** Returns what delays a submission of the task, in the user's words, or undefined. */
function selectSubmissionDelay(state, taskId) {
  const uploadStates = selectTaskEvidence(state, taskId).map(({ uploadState }) => uploadState);
  if (uploadStates.includes("failed")) return "once you retry or remove the failed upload";
  if (selectRefusedChanges(state, taskId).length > 0) {
    return "once you retry or discard the refused change";
  }
  const hasUnsentFiles = uploadStates.some((uploadState) => uploadState !== "done");
  if (!selectIsOnline(state)) {
    return hasUnsentFiles ? "after the upload, when you're back online" : "when you're back online";
  }
  return hasUnsentFiles ? "after the upload finishes" : undefined;
}

/** An editor may add evidence to another user's task, but may not submit it. */
function selectEditorHint(state, task) {
  if (!selectCan(state, "edit_tasks") || needsNewAssignee(task, selectMembersById(state))) {
    return undefined;
  }
  return `Only ${selectDisplayName(state, task.assigneeId)} can submit this, unless you reassign it.`;
}

function selectActionHint(state, task) {
  const actor = selectActor(state);
  const delay = selectSubmissionDelay(state, task.id);
  if (task.status === "submitted") {
    if (delay && selectIsWaiting(state, task.submissionEventId)) {
      return `Your submission will be sent ${delay}.`;
    }
    return canReviewTask(actor, task) ? undefined : "Waiting for someone else to review this.";
  }
  if (!isToDo(task)) return undefined;
  if (!canWorkOnTask(actor, task)) return selectEditorHint(state, task);
  if (selectEvidenceCount(state, task.id) === 0) return "Submitting needs at least one file.";
  return delay && `You can submit now. It will be sent ${delay}.`;
}

/** Returns the hint on what blocks or delays the actions of `task`, or undefined. */
export function useActionHint(task) {
  return useSessionState((state) => selectActionHint(state, task));
}
