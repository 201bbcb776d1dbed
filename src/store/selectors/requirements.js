import { createSelector } from "reselect";

import { computeProgress } from "../../domain/progress";
import { filterRecords } from "../../domain/records";
import { getStatusReason } from "../../domain/statusReason";
import { canReadTaskDetail, compareByDueDate } from "../../domain/tasks";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { selectOpenMajorFindingCounts } from "./audits";
import { selectTaskEvidence } from "./evidence";
import { selectActor } from "./organisations";
import { selectStatusByRequirementId, selectTasksByRequirementId } from "./progress";
import { selectRequirementsById, selectToday } from "./records";
import { selectChaptersByStandardId, selectRequirementsByChapterId } from "./standards";

export const selectStandardChapters = (state, standardId) =>
  selectChaptersByStandardId(state).get(standardId) ?? EMPTY_ARRAY;

/** Unsorted. */
export const selectStandardRequirements = createSelector(
  [selectRequirementsById, (state, standardId) => standardId],
  (requirementsById, standardId) =>
    filterRecords(requirementsById, (requirement) => requirement.standardId === standardId),
);

/** A standard's `{chapter, requirements, progress}` sections, in display order. */
export const selectChapterSections = createSelector(
  [selectStandardChapters, selectRequirementsByChapterId, selectStatusByRequirementId],
  (chapters, requirementsByChapterId, statusByRequirementId) =>
    chapters.map((chapter) => {
      const requirements = requirementsByChapterId.get(chapter.id) ?? EMPTY_ARRAY;
      const progress = computeProgress(requirements, statusByRequirementId);
      return { chapter, requirements, progress };
    }),
);

const selectUnsortedTasks = (state, requirementId) =>
  selectTasksByRequirementId(state).get(requirementId) ?? EMPTY_ARRAY;

/** Sorted by due date. */
export const selectRequirementTasks = createSelector([selectUnsortedTasks], (tasks) =>
  [...tasks].sort(compareByDueDate),
);

/**
 * The items of selectTaskEvidence for those of a requirement's tasks that the user may read. The
 * result is a new array: compare it with useShallow.
 */
export function selectRequirementEvidence(state, requirementId) {
  return selectRequirementTasks(state, requirementId)
    .filter((task) => canReadTaskDetail(selectActor(state), task))
    .flatMap((task) => selectTaskEvidence(state, task.id));
}

/**
 * A requirement's `status`, the fields of getStatusReason, and the `fileCount` that the user may
 * read. The result is a new object of primitives: compare it with useShallow.
 */
export function selectRequirementSummary(state, requirement) {
  const tasks = selectUnsortedTasks(state, requirement.id);
  const computedStatus = selectStatusByRequirementId(state).get(requirement.id) ?? "not_started";
  const findingCount = selectOpenMajorFindingCounts(state).get(requirement.id);
  return {
    ...getStatusReason(tasks, selectToday(state), findingCount),
    status: requirement.applicable ? computedStatus : "not_applicable",
    fileCount: selectRequirementEvidence(state, requirement.id).length,
  };
}

/** The number of tasks that deleting `requirements` would unlink. */
export function selectLinkedTaskCount(state, requirements) {
  const tasksByRequirementId = selectTasksByRequirementId(state);
  return new Set(requirements.flatMap(({ id }) => tasksByRequirementId.get(id) ?? EMPTY_ARRAY))
    .size;
}
