import { addDaysToDate } from "./dates";
import { filterRecords } from "./records";
import { createSearchTextGetter, filterByQuery } from "./search";
import { compareByDueDate, isOverdue, isToDo, needsNewAssignee } from "./tasks";

const DAYS_IN_WEEK = 7;

/** Returns an object with the array of `tasks` that pass each list filter, built in one pass. */
export function groupByFilter(tasks, today, membersById) {
  const groups = {
    todo: [],
    overdue: [],
    rejected: [],
    submitted: [],
    accepted: [],
    unassigned: [],
  };
  for (const task of tasks) {
    groups[task.status]?.push(task);
    if (isOverdue(task, today)) groups.overdue.push(task);
    if (!isToDo(task)) continue;
    groups.todo.push(task);
    if (needsNewAssignee(task, membersById)) groups.unassigned.push(task);
  }
  return { ...groups, any: tasks };
}

const textGetterByRequirements = new WeakMap();

/** A task's search text holds the codes of its requirements, so it lasts until those change. */
function getTextGetter(requirementsById) {
  if (!textGetterByRequirements.has(requirementsById)) {
    const getCode = (id) => requirementsById.get(id)?.code;
    const getFields = (task) => [task.title, task.description, ...task.requirementIds.map(getCode)];
    textGetterByRequirements.set(requirementsById, createSearchTextGetter(getFields));
  }
  return textGetterByRequirements.get(requirementsById);
}

/**
 * Returns the `tasks` that meet `criteria`: a `query` for the title, the description and the linked
 * codes, and an optional `assigneeId` and `standardId`.
 */
export function searchTasks(tasks, { query, assigneeId, standardId }, requirementsById) {
  const isInStandard = (id) => requirementsById.get(id)?.standardId === standardId;
  let matches = tasks;
  if (assigneeId) matches = matches.filter((task) => task.assigneeId === assigneeId);
  if (standardId) matches = matches.filter((task) => task.requirementIds.some(isInStandard));
  return filterByQuery(matches, query, getTextGetter(requirementsById));
}

/** Returns an object with the array of each due group, in display order. Accepted is latest first. */
export function groupByDueDate(tasks, today) {
  const nextWeekDate = addDaysToDate(today, DAYS_IN_WEEK);
  const groups = { overdue: [], today: [], week: [], later: [], accepted: [] };
  for (const task of tasks) {
    if (task.status === "accepted") groups.accepted.push(task);
    else if (task.dueDate < today) groups.overdue.push(task);
    else if (task.dueDate === today) groups.today.push(task);
    else groups[task.dueDate < nextWeekDate ? "week" : "later"].push(task);
  }
  groups.accepted.reverse();
  return groups;
}

/**
 * Returns the tasks of `tasksById`, sorted by due date. Only those that changed since `previous`,
 * an earlier `{tasksById, sortedTasks}`, are sorted; they are then merged with the rest.
 */
export function sortTasksIncrementally(tasksById, previous) {
  const changedTasks = filterRecords(tasksById, (task) => previous.tasksById.get(task.id) !== task);
  changedTasks.sort(compareByDueDate);
  const sortedTasks = [];
  let index = 0;
  for (const task of previous.sortedTasks) {
    if (tasksById.get(task.id) !== task) continue;
    while (index < changedTasks.length && compareByDueDate(changedTasks[index], task) < 0) {
      sortedTasks.push(changedTasks[index]);
      index += 1;
    }
    sortedTasks.push(task);
  }
  return sortedTasks.concat(changedTasks.slice(index));
}
