import { formatCount, formatDate } from "../../lib/format";

// `summary` is the result of selectRequirementSummary.

/** The short form for a list row, such as "1 task overdue". */
export function formatShortReason({ reason, findingCount, taskCount, dueDate }, today) {
  const tasks = formatCount(taskCount, "task");
  switch (reason) {
    case "major_finding":
      return formatCount(findingCount, "open major finding");
    case "no_tasks":
      return "No tasks yet";
    case "recurring":
      return `Accepted, due again ${formatDate(dueDate, today)}`;
    case "unfinished":
      return `${tasks}, ${taskCount > 1 ? "next due" : "due"} ${formatDate(dueDate, today)}`;
    case "awaiting_review":
      return `${tasks} awaiting review`;
    default:
      return `${tasks} ${reason}`;
  }
}

/** The full form, which also says what changes the status. */
export function formatFullReason({ reason, findingCount, taskCount }) {
  const tasksAre = formatCount(taskCount, "task is", "tasks are");
  const nextStep = "This is compliant once the work that is due has been accepted.";
  switch (reason) {
    case "major_finding":
      return `${formatCount(findingCount, "major finding is", "major findings are")} open. A finding is resolved once its corrective task is accepted.`;
    case "no_tasks":
      return "No task is linked to this requirement yet.";
    case "recurring":
      return "The evidence is accepted. This stays compliant unless a repeat is overdue or rejected.";
    case "accepted":
      return taskCount === 1 ? "Its task is accepted." : `All ${tasksAre} accepted.`;
    case "unfinished":
      return `${tasksAre} still to do. ${nextStep}`;
    case "awaiting_review":
      return `${tasksAre} awaiting review. ${nextStep}`;
    default:
      return `${tasksAre} ${reason}. ${nextStep}`;
  }
}
