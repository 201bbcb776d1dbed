import { createSelector, weakMapMemoize } from "reselect";

import { filterRecords } from "../../domain/records";
import { orderUnfinishedFirst } from "../../domain/requirementLists";
import { groupByDueDate, groupByFilter, searchTasks } from "../../domain/taskLists";
import { formatDate } from "../../lib/format";
import { TASK_STATUS_LABELS } from "../../lib/labels";
import {
  selectMembersById,
  selectRequirementsById,
  selectStandardsById,
  selectTasksById,
  selectToday,
} from "./records";
import { selectAllTasks, selectMyTasks, selectTasksToReview } from "./tasks";

// `view` is mine, review or all. `criteria` are those of searchTasks, and must be a stable object.

const SELECTOR_BY_VIEW = { mine: selectMyTasks, review: selectTasksToReview, all: selectAllTasks };

/** An object with the sorted, matching tasks for each filter of groupByFilter. */
export const selectTasksByFilter = createSelector(
  [
    (state, view) => SELECTOR_BY_VIEW[view](state),
    (state, view, criteria) => criteria,
    selectRequirementsById,
    selectToday,
    selectMembersById,
  ],
  (tasks, criteria, requirementsById, today, membersById) =>
    groupByFilter(searchTasks(tasks, criteria, requirementsById), today, membersById),
);

/** Flat list items for sorted `tasks`: each due group's `{id, group}` heading, then its tasks. */
export const selectTaskListItems = createSelector(
  [(state, tasks) => tasks, selectToday],
  (tasks, today) =>
    Object.entries(groupByDueDate(tasks, today))
      .filter(([, groupTasks]) => groupTasks.length > 0)
      .reduce((items, [group, groupTasks]) => items.concat({ id: group, group }, groupTasks), []),
);

/** Everyone who has a task, former members included, by name. */
export const selectAssignees = createSelector(
  [selectTasksById, selectMembersById],
  (tasksById, membersById) => {
    const userIds = new Set(Array.from(tasksById.values(), (task) => task.assigneeId));
    return filterRecords(membersById, ({ userId }) => userIds.has(userId)).sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    );
  },
);

/** Every task as a picker option, with its status, due date and linked codes. */
export const selectTaskOptions = createSelector(
  [selectAllTasks, selectRequirementsById, selectStandardsById],
  (tasks, requirementsById, standardsById) => {
    const formatDueDate = weakMapMemoize((dueDate) => `Due ${formatDate(dueDate)}`);
    function formatLink(id) {
      const { standardId, code } = requirementsById.get(id);
      return `${standardsById.get(standardId).code} ${code}`;
    }
    return orderUnfinishedFirst(tasks).map(({ id, title, status, dueDate, requirementIds }) => ({
      value: id,
      label: title,
      description: [
        TASK_STATUS_LABELS[status],
        formatDueDate(dueDate),
        ...requirementIds.filter((linkedId) => requirementsById.has(linkedId)).map(formatLink),
      ].join(" · "),
    }));
  },
);
