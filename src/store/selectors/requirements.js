import { createSelector } from "reselect";

import { computeProgress } from "../../domain/progress";
import { filterRecords } from "../../domain/records";
import { searchSections } from "../../domain/requirementLists";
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
const selectChapterSections = createSelector(
  [selectStandardChapters, selectRequirementsByChapterId, selectStatusByRequirementId],
  (chapters, requirementsByChapterId, statusByRequirementId) =>
    chapters.map((chapter) => {
      const requirements = requirementsByChapterId.get(chapter.id) ?? EMPTY_ARRAY;
      const progress = computeProgress(requirements, statusByRequirementId);
      return { chapter, requirements, progress };
    }),
);

/** The result of searchSections. `criteria` is `{query, filter}`, and must be a stable object. */
export const selectRequirementSearch = createSelector(
  [
    (state, standardId) => selectChapterSections(state, standardId),
    (state, standardId, criteria) => criteria,
    selectStatusByRequirementId,
    selectTasksByRequirementId,
  ],
  (sections, criteria, statusByRequirementId, tasksByRequirementId) =>
    searchSections(sections, criteria, { statusByRequirementId, tasksByRequirementId }),
);

/** How many of the applicable `requirements` have no task. */
export const selectCountWithoutTask = createSelector(
  [selectTasksByRequirementId, (state, requirements) => requirements],
  (tasksByRequirementId, requirements) =>
    requirements.filter(({ id, applicable }) => applicable && !tasksByRequirementId.has(id)).length,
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
