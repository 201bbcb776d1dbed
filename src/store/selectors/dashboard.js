import { createSelector } from "reselect";

import { hasPermission } from "../../domain/permissions";
import { filterRecords } from "../../domain/records";
import { needsNewAssignee } from "../../domain/tasks";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { selectActiveMembers, selectRole } from "./organisations";
import { selectMembersById, selectRecords, selectTasksById } from "./records";

/** The first-run `{id, isDone}` steps that the user's role can take; none once all are done. */
export const selectGuideSteps = createSelector(
  [(state) => state.replica.isLoaded, selectRecords, selectActiveMembers, selectRole],
  (isLoaded, { standards, requirements, invites, tasks }, members, role) => {
    // The first step is done only once a standard has requirements.
    const firstStepId = standards.size > 0 && requirements.size === 0 ? "requirements" : "standard";
    const steps = [
      { id: firstStepId, action: "edit_standards", isDone: requirements.size > 0 },
      { id: "invite", action: "manage_members", isDone: members.length > 1 || invites.size > 0 },
      { id: "task", action: "edit_tasks", isDone: tasks.size > 0 },
    ].filter(({ action }) => hasPermission(role, action));
    return isLoaded && steps.some(({ isDone }) => !isDone) ? steps : EMPTY_ARRAY;
  },
);

export const selectUnassignedTaskCount = createSelector(
  [selectTasksById, selectMembersById],
  (tasksById, membersById) =>
    filterRecords(tasksById, (task) => needsNewAssignee(task, membersById)).length,
);
