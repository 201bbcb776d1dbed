import { computeStatuses } from "../../../src/domain/progress";

const ID = "requirement";

/** The status of a requirement that all of `tasks` link to. */
export function getRequirementStatus(tasks, today, hasOpenMajorFinding = false) {
  const tasksById = new Map(tasks.map((task, id) => [id, { ...task, requirementIds: [ID] }]));
  const findingCounts = new Map(hasOpenMajorFinding ? [[ID, 1]] : []);
  return computeStatuses(new Map([[ID, { id: ID }]]), tasksById, findingCounts, today).get(ID);
}
