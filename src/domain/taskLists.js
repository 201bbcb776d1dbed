import { countDaysBetween } from "./dates";
import { isOverdue, isToDo, needsNewAssignee } from "./tasks";

const DAYS_IN_WEEK = 7;

/** The predicate of each list filter. The second parameter is `{today, membersById}`. */
export const TASK_FILTERS = {
  any: () => true,
  todo: isToDo,
  overdue: (task, { today }) => isOverdue(task, today),
  rejected: (task) => task.status === "rejected",
  submitted: (task) => task.status === "submitted",
  accepted: (task) => task.status === "accepted",
  unassigned: (task, { membersById }) => needsNewAssignee(task, membersById),
};

export const DUE_GROUPS = ["overdue", "today", "week", "later", "accepted"];

export function getDueGroup(task, today) {
  if (task.status === "accepted") return "accepted";
  if (isOverdue(task, today)) return "overdue";
  if (task.dueDate === today) return "today";
  return countDaysBetween(today, task.dueDate) < DAYS_IN_WEEK ? "week" : "later";
}
