import { createSelector } from "reselect";

import { groupByKeys } from "../../domain/records";
import { DUE_GROUPS, TASK_FILTERS, getDueGroup } from "../../domain/taskLists";
import { selectMembersById, selectToday } from "./records";
import { selectAllTasks, selectMyTasks, selectTasksToReview } from "./tasks";

const SELECTOR_BY_VIEW = { mine: selectMyTasks, review: selectTasksToReview, all: selectAllTasks };

/** An object with the sorted tasks of `view` (mine, review or all) for each key of TASK_FILTERS. */
export const selectTasksByFilter = createSelector(
  [(state, view) => SELECTOR_BY_VIEW[view](state), selectToday, selectMembersById],
  (tasks, today, membersById) => {
    const context = { today, membersById };
    return Object.fromEntries(
      Object.entries(TASK_FILTERS).map(([filter, isMatch]) => [
        filter,
        tasks.filter((task) => isMatch(task, context)),
      ]),
    );
  },
);

/** Flat list items: each due group's `{id, group}` heading, then its `{id, task, isFirst, isLast}`. */
export const selectTaskListItems = createSelector(
  [(state, view, filter) => selectTasksByFilter(state, view)[filter], selectToday],
  (tasks, today) => {
    const tasksByGroup = groupByKeys(tasks, (task) => [getDueGroup(task, today)]);
    return DUE_GROUPS.filter((group) => tasksByGroup.has(group)).flatMap((group) => [
      { id: group, group },
      ...tasksByGroup.get(group).map((task, index, groupTasks) => ({
        id: task.id,
        task,
        isFirst: index === 0,
        isLast: index === groupTasks.length - 1,
      })),
    ]);
  },
);
