import { createSelector } from "reselect";
import { isActiveWithPermission } from "../../domain/permissions";
import { isToDo } from "../../domain/tasks";
import { selectMembersById, selectTasksById } from "./records";

/** A Map from user id to the number of that person's open, in-progress and rejected tasks. */
const selectToDoCountByUserId = createSelector([selectTasksById], (tasksById) => {
  const countByUserId = new Map();
  for (const task of tasksById.values()) {
    if (isToDo(task))
      countByUserId.set(task.assigneeId, (countByUserId.get(task.assigneeId) ?? 0) + 1);
  }
  return countByUserId;
});

export const selectToDoCount = (state, userId) => selectToDoCountByUserId(state).get(userId) ?? 0;

/** Removed people and Auditors who still hold tasks that need a new assignee. */
export const selectFormerAssignees = createSelector(
  [selectMembersById, selectToDoCountByUserId],
  (membersById, countByUserId) =>
    [...membersById.values()].filter(
      (member) =>
        countByUserId.has(member.userId) && !isActiveWithPermission(member, "be_assignee"),
    ),
);
