import { isOutstanding, isOverdue, isToDo } from "./tasks";

const COUNT_FIELD_BY_STATUS = {
  compliant: "compliantCount",
  in_progress: "inProgressCount",
  non_compliant: "nonCompliantCount",
  not_started: "notStartedCount",
};

/** True when one of a requirement's `tasks` is accepted and none is outstanding. */
export function isProved(tasks) {
  return tasks.some((task) => task.status === "accepted") && !tasks.some(isOutstanding);
}

/** Computes a requirement's status from its tasks and findings. The first matching rule wins. */
export function getRequirementStatus(tasks, today, hasOpenMajorFinding = false) {
  if (hasOpenMajorFinding) return "non_compliant";
  if (tasks.length === 0) return "not_started";
  if (tasks.some((task) => task.status === "rejected" || isOverdue(task, today))) {
    return "non_compliant";
  }
  return isProved(tasks) ? "compliant" : "in_progress";
}

/** Rounds down, so 100 means complete. Returns null when nothing is applicable. */
export function getPercent(compliantCount, applicableCount) {
  return applicableCount === 0 ? null : Math.floor((compliantCount * 100) / applicableCount);
}

/** Counts the applicable `requirements` by status. */
export function computeProgress(requirements, statusByRequirementId) {
  const progress = {
    percent: null,
    applicableCount: 0,
    compliantCount: 0,
    inProgressCount: 0,
    nonCompliantCount: 0,
    notStartedCount: 0,
  };
  for (const requirement of requirements) {
    if (!requirement.applicable) continue;
    progress.applicableCount += 1;
    progress[COUNT_FIELD_BY_STATUS[statusByRequirementId.get(requirement.id)]] += 1;
  }
  progress.percent = getPercent(progress.compliantCount, progress.applicableCount);
  return progress;
}

export function countTasks(tasks, today) {
  const counts = { openCount: 0, overdueCount: 0, awaitingReviewCount: 0 };
  for (const task of tasks) {
    if (isToDo(task)) counts.openCount += 1;
    if (isOverdue(task, today)) counts.overdueCount += 1;
    if (task.status === "submitted") counts.awaitingReviewCount += 1;
  }
  return counts;
}
