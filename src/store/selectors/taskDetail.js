import { createSelector } from "reselect";

import { filterRecords } from "../../domain/records";
import { canReviewTask, isToDo } from "../../domain/tasks";
import { formatStandardName } from "../../lib/format";
import { selectActiveMembers } from "./organisations";
import {
  selectRecords,
  selectRequirementsById,
  selectStandardsById,
  selectTasksById,
} from "./records";
import {
  selectChaptersByStandardId,
  selectRequirementsByChapterId,
  selectStandards,
} from "./standards";

/** Newest first: the provisional events, whose `sequence` is null, then the server's. */
export const selectTaskHistory = createSelector(
  [
    (state) => selectRecords(state).provisionalEvents,
    (state) => selectRecords(state).taskEvents,
    (state, taskId) => taskId,
  ],
  (provisionalEvents, serverEvents, taskId) => {
    const listEvents = (eventsById) =>
      filterRecords(eventsById, (event) => event.taskId === taskId);
    return [
      ...listEvents(provisionalEvents).reverse(),
      ...listEvents(serverEvents).sort((first, second) => second.sequence - first.sequence),
    ];
  },
);

/** The existing requirements among `requirementIds`, each with its `standardName`. */
export const selectLinkedRequirements = createSelector(
  [selectRequirementsById, selectStandardsById, (state, requirementIds) => requirementIds],
  (requirementsById, standardsById, requirementIds) =>
    requirementIds
      .map((id) => requirementsById.get(id))
      .filter(Boolean)
      .map((item) => ({
        ...item,
        standardName: formatStandardName(standardsById.get(item.standardId)),
      })),
);

/** Every requirement as a picker option, in display order across the standards. */
export const selectRequirementOptions = createSelector(
  [selectStandards, selectChaptersByStandardId, selectRequirementsByChapterId],
  (standards, chaptersByStandardId, requirementsByChapterId) =>
    standards.flatMap((standard) =>
      (chaptersByStandardId.get(standard.id) ?? [])
        .flatMap((chapter) => requirementsByChapterId.get(chapter.id) ?? [])
        .map(({ id, code, text, applicable }) => ({
          value: id,
          code,
          label: text,
          description: `${formatStandardName(standard)}${applicable ? "" : " · Not applicable"}`,
        })),
    ),
);

export const selectNextOccurrence = createSelector(
  [selectTasksById, (state, taskId) => taskId],
  (tasksById, taskId) => filterRecords(tasksById, (task) => task.previousTaskId === taskId)[0],
);

/** Whether any member may review the task's current submission, or else its next one. */
export function selectHasReviewer(state, task) {
  const submittedTask = isToDo(task) ? { ...task, submittedBy: task.assigneeId } : task;
  return selectActiveMembers(state).some((member) => canReviewTask(member, submittedTask));
}
