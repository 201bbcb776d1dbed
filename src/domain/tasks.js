import { getPermissionError, hasPermission, isActiveWithPermission } from "./permissions";
import { filterRecords } from "./records";

// An `actor` is {userId, role}. A get…Error function returns the server's error code, or null.

export const PRIORITIES = ["low", "med", "high"];
export const RECURRENCES = ["weekly", "monthly", "quarterly", "half_yearly", "yearly"];

const FROM_STATUSES_BY_TO_STATUS = {
  in_progress: ["open"],
  submitted: ["in_progress", "rejected"],
  accepted: ["submitted"],
  rejected: ["submitted"],
};

export function isOverdue(task, today) {
  return task.dueDate < today && task.status !== "accepted";
}

/** The evidence and the assignee of a locked task cannot change. */
export function isLocked(task) {
  return task.status === "submitted" || task.status === "accepted";
}

/** True while the next step is the assignee's: open, in progress or rejected. */
export function isToDo(task) {
  return !isLocked(task);
}

/** An unfinished occurrence of a recurring task is not outstanding: the last proof still holds. */
export function isOutstanding(task) {
  return task.status !== "accepted" && !task.previousTaskId;
}

/** The occurrences that follow `task` in its series, in order. Only an accepted task has any. */
function listLaterOccurrences(task, tasksById) {
  if (task.status !== "accepted") return [];
  const [occurrence] = filterRecords(tasksById, ({ previousTaskId }) => previousTaskId === task.id);
  return occurrence ? [occurrence, ...listLaterOccurrences(occurrence, tasksById)] : [];
}

/**
 * Returns `{id, requirementIds}` for each later occurrence, with the links that `requirementIds`
 * adds to `task`. Without them, a requirement would stay compliant after the series lapsed.
 */
export function planOccurrenceLinks(task, requirementIds, tasksById) {
  const addedIds = requirementIds.filter((id) => !task.requirementIds.includes(id));
  if (addedIds.length === 0) return [];
  return listLaterOccurrences(task, tasksById).map((occurrence) => ({
    id: occurrence.id,
    requirementIds: [...new Set([...occurrence.requirementIds, ...addedIds])],
  }));
}

export function needsNewAssignee(task, membersById) {
  return isToDo(task) && !isActiveWithPermission(membersById.get(task.assigneeId), "be_assignee");
}

export function canWorkOnTask(actor, task) {
  return task.assigneeId === actor.userId && hasPermission(actor.role, "be_assignee");
}

function isOwnWork(userId, task) {
  return task.assigneeId === userId || task.submittedBy === userId;
}

export function canReviewTask(actor, task) {
  return hasPermission(actor.role, "review_tasks") && !isOwnWork(actor.userId, task);
}

export function canReadTaskDetail(actor, task) {
  return task.assigneeId === actor.userId || hasPermission(actor.role, "read_any_task_detail");
}

export function canCommentOnTask(actor, task) {
  return task.assigneeId === actor.userId || hasPermission(actor.role, "comment_on_any_task");
}

export function isReviewStatus(status) {
  return status === "accepted" || status === "rejected";
}

export function isTransitionAllowed(fromStatus, toStatus) {
  return FROM_STATUSES_BY_TO_STATUS[toStatus]?.includes(fromStatus) ?? false;
}

export function getTransitionError({
  actor,
  task,
  toStatus,
  evidenceCount,
  comment,
  submissionEventId,
  rootCause,
}) {
  const isReview = isReviewStatus(toStatus);
  const hasRole = isReview ? hasPermission(actor.role, "review_tasks") : canWorkOnTask(actor, task);
  if (!hasRole) return "role_forbidden";
  if (!isTransitionAllowed(task.status, toStatus)) return "invalid_transition";
  if (isReview && isOwnWork(actor.userId, task)) return "self_review";
  if (isReview && submissionEventId !== task.submissionEventId) return "submission_changed";
  if (toStatus === "submitted" && evidenceCount === 0) return "evidence_required";
  if (toStatus === "submitted" && task.findingId && !rootCause && !task.rootCause) {
    return "root_cause_required";
  }
  if (toStatus === "rejected" && !comment?.trim()) return "comment_required";
  return null;
}

export function getEvidenceChangeError(actor, task) {
  const roleError = canWorkOnTask(actor, task)
    ? null
    : getPermissionError(actor.role, "edit_tasks");
  return roleError ?? (isLocked(task) ? "evidence_locked" : null);
}

export function compareByDueDate(first, second) {
  if (first.dueDate !== second.dueDate) return first.dueDate < second.dueDate ? -1 : 1;
  if (first.priority !== second.priority) {
    return PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority);
  }
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
