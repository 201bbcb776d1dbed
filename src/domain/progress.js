import { isOutstanding, isOverdue, isToDo } from "./tasks";

const COUNT_FIELD_BY_STATUS = {
  compliant: "compliantCount",
  in_progress: "inProgressCount",
  non_compliant: "nonCompliantCount",
  not_started: "notStartedCount",
};

// Each linked task has one of these effects. The one of highest precedence gives the status.
const EFFECTS = {
  none: { precedence: 0, status: "not_started" },
  unfinishedOccurrence: { precedence: 1, status: "in_progress" },
  accepted: { precedence: 2, status: "compliant" },
  outstanding: { precedence: 3, status: "in_progress" },
  failed: { precedence: 4, status: "non_compliant" },
};

function getEffect(task, today) {
  if (task.status === "accepted") return EFFECTS.accepted;
  if (task.status === "rejected" || isOverdue(task, today)) return EFFECTS.failed;
  return isOutstanding(task) ? EFFECTS.outstanding : EFFECTS.unfinishedOccurrence;
}

/**
 * Returns a Map from each id in `requirementsById` to its status, in one pass over the tasks.
 * `findingCounts` is the result of countOpenMajorFindings.
 */
export function computeStatuses(requirementsById, tasksById, findingCounts, today) {
  const effectById = new Map();
  for (const task of tasksById.values()) {
    const effect = getEffect(task, today);
    for (const id of task.requirementIds) {
      const { precedence } = effectById.get(id) ?? EFFECTS.none;
      if (effect.precedence > precedence) effectById.set(id, effect);
    }
  }
  for (const id of findingCounts.keys()) effectById.set(id, EFFECTS.failed);

  const statusById = new Map();
  for (const id of requirementsById.keys()) {
    statusById.set(id, (effectById.get(id) ?? EFFECTS.none).status);
  }
  return statusById;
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
