import { createSelector } from "reselect";

import { computeProgress, computeStatuses, countTasks, getPercent } from "../../domain/progress";
import { groupByKeys } from "../../domain/records";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { selectNextAudit, selectOpenMajorFindingCounts } from "./audits";
import { selectRequirementsById, selectTasksById, selectToday } from "./records";
import { selectStandards } from "./standards";

/** A Map of unsorted arrays. A requirement without tasks has no entry. */
export const selectTasksByRequirementId = createSelector([selectTasksById], (tasksById) =>
  groupByKeys(tasksById.values(), (task) => task.requirementIds),
);

export const selectStatusByRequirementId = createSelector(
  [selectRequirementsById, selectTasksById, selectOpenMajorFindingCounts, selectToday],
  computeStatuses,
);

const selectRequirementsByStandardId = createSelector(
  [selectRequirementsById],
  (requirementsById) => groupByKeys(requirementsById.values(), ({ standardId }) => [standardId]),
);

/** Each standard's {id, code, title}, with the result of computeProgress. */
export const selectStandardProgress = createSelector(
  [selectStandards, selectRequirementsByStandardId, selectStatusByRequirementId],
  (standards, requirementsByStandardId, statusByRequirementId) =>
    standards.map(({ id, code, title }) => ({
      id,
      code,
      title,
      ...computeProgress(requirementsByStandardId.get(id) ?? EMPTY_ARRAY, statusByRequirementId),
    })),
);

const selectLocalDashboard = createSelector(
  [selectStandardProgress, selectTasksById, selectNextAudit, selectToday],
  (standards, tasksById, nextAudit, today) => {
    const sumField = (field) => standards.reduce((sum, standard) => sum + standard[field], 0);
    const compliantCount = sumField("compliantCount");
    const applicableCount = sumField("applicableCount");
    return {
      overallPercent: getPercent(compliantCount, applicableCount),
      compliantCount,
      applicableCount,
      standards,
      ...countTasks(tasksById.values(), today),
      nextAudit,
    };
  },
);

/** The shape of GET /orgs/{id}/dashboard. Until the records load it is that answer, or null. */
export const selectDashboard = (state) =>
  state.replica.isLoaded ? selectLocalDashboard(state) : state.replica.serverDashboard;
