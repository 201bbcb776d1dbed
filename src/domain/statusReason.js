import { isOutstanding, isOverdue, isToDo } from "./tasks";

// The first reason that any task has wins, which agrees with the precedence in computeStatuses.
const PREDICATE_BY_REASON = {
  overdue: isOverdue,
  rejected: (task) => task.status === "rejected",
  recurring: (task, _today, hasProof) => hasProof && task.status !== "accepted",
  unfinished: isToDo,
  awaiting_review: (task) => task.status === "submitted",
  accepted: (task) => task.status === "accepted",
};

/**
 * Explains the status that a requirement gets from its linked `tasks`: the `reason`, the `taskCount`
 * of the tasks that it applies to, and their earliest `dueDate`. Open major findings come first,
 * with their `findingCount`.
 */
export function getStatusReason(tasks, today, openMajorFindingCount = 0) {
  if (openMajorFindingCount > 0) {
    return { reason: "major_finding", findingCount: openMajorFindingCount, taskCount: 0 };
  }
  const hasProof = tasks.some((task) => task.status === "accepted") && !tasks.some(isOutstanding);
  for (const [reason, predicate] of Object.entries(PREDICATE_BY_REASON)) {
    const dueDates = tasks
      .filter((task) => predicate(task, today, hasProof))
      .map((task) => task.dueDate);
    if (dueDates.length > 0) {
      return { reason, taskCount: dueDates.length, dueDate: dueDates.sort()[0] };
    }
  }
  return { reason: "no_tasks", taskCount: 0, dueDate: null };
}
