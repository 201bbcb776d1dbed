import { MAX_TASK_TITLE_LENGTH } from "./limits";
import { isLocked } from "./tasks";

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** The title of a task made from `requirement`: its code and text, on one line and cut to fit. */
export function createTaskTitle({ code, text }) {
  const title = `${code}: ${text}`.replace(/\s+/g, " ");
  if (title.length <= MAX_TASK_TITLE_LENGTH) return title;
  const start = title.slice(0, MAX_TASK_TITLE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, "");
  return `${start.trimEnd()}…`;
}

/** Whether a batch update of `fields`, "assigneeId" or "dueDate", applies to `task`. */
export function isChangeableInBatch(task, fields) {
  return fields.includes("assigneeId") ? !isLocked(task) : task.status !== "accepted";
}
