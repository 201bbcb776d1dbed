import { createSelector } from "reselect";

import { filterRecords } from "../../domain/records";
import { sortTasksIncrementally } from "../../domain/taskLists";
import {
  canReviewTask,
  canWorkOnTask,
  compareByDueDate,
  isOverdue,
  isToDo,
} from "../../domain/tasks";
import { selectActor } from "./organisations";
import { selectMembersById, selectTasksById, selectToday, selectUserId } from "./records";

// Every task list is sorted by due date.

const listTasks = (tasksById, predicate) =>
  filterRecords(tasksById, predicate).sort(compareByDueDate);

let lastSort = { tasksById: new Map(), sortedTasks: [] };

export const selectAllTasks = createSelector([selectTasksById], (tasksById) => {
  lastSort = { tasksById, sortedTasks: sortTasksIncrementally(tasksById, lastSort) };
  return lastSort.sortedTasks;
});

export const selectMyTasks = createSelector([selectTasksById, selectUserId], (tasksById, userId) =>
  listTasks(tasksById, ({ assigneeId }) => assigneeId === userId),
);

export const selectTasksToReview = createSelector(
  [selectTasksById, selectActor],
  (tasksById, actor) =>
    listTasks(tasksById, (task) => task.status === "submitted" && canReviewTask(actor, task)),
);

export const selectOverdueTasks = createSelector(
  [selectTasksById, selectToday],
  (tasksById, today) => listTasks(tasksById, (task) => isOverdue(task, today)),
);

/** What needs the user now: their reviews, and their tasks that are rejected or due by today. */
export const selectTaskBadgeCount = createSelector(
  [selectMyTasks, selectTasksToReview, selectActor, selectToday],
  (myTasks, tasksToReview, actor, today) => {
    const isUrgent = (task) =>
      task.status === "rejected" || (isToDo(task) && task.dueDate <= today);
    const urgentTasks = myTasks.filter((task) => isUrgent(task) && canWorkOnTask(actor, task));
    return tasksToReview.length + urgentTasks.length;
  },
);

/** A removed person keeps their member record, so their name stays in history. */
export const selectDisplayName = (state, userId) =>
  selectMembersById(state).get(userId)?.displayName || "Someone";
