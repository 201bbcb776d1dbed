import { orderUnfinishedFirst } from "../../domain/requirementLists";
import { createCardItems, createSectionItems } from "../listItems";

// A weekly task adds 52 accepted occurrences a year, which would push the evidence off screen.
const COLLAPSED_ACCEPTED_TASK_COUNT = 3;

const isAccepted = ({ status }) => status === "accepted";

function createEmptySection(title, message) {
  return [
    { id: title, type: "heading", title, count: 0 },
    { id: `${title}/empty`, type: "empty", message },
  ];
}

/** `tasks` are sorted by due date. Unless `isExpanded`, only the latest accepted ones are listed. */
export function createTaskItems(tasks, { isExpanded, canAddTask }) {
  if (tasks.length === 0) {
    const message = canAddTask
      ? "Add a task to ask someone for the evidence."
      : "An Owner or a Consultant adds the tasks.";
    return createEmptySection("Tasks", message);
  }
  const collapsedCount =
    tasks.filter((task) => !isAccepted(task)).length + COLLAPSED_ACCEPTED_TASK_COUNT;
  const visibleTasks = orderUnfinishedFirst(tasks).slice(
    0,
    isExpanded ? undefined : collapsedCount,
  );
  const heading = { id: "task", type: "heading", title: "Tasks", count: tasks.length };
  const rows = createCardItems("task", visibleTasks);
  if (visibleTasks.length === tasks.length) return [heading, ...rows];
  return [
    heading,
    ...rows.map((row) => ({ ...row, isLast: false })),
    { id: "showAll", type: "showAll", count: tasks.length },
  ];
}

/** The `evidence` of `tasks`, latest first, in one section for accepted tasks and one for others. */
export function createEvidenceItems(evidence, tasks, { canReadAll }) {
  if (evidence.length === 0) {
    const message = canReadAll
      ? "No files yet. They appear here as they're added to the tasks."
      : "No files. You see only the evidence on your own tasks.";
    return createEmptySection("Evidence", message);
  }
  const acceptedTaskIds = new Set(tasks.filter(isAccepted).map(({ id }) => id));
  const isOfAcceptedTask = ({ taskId }) => acceptedTaskIds.has(taskId);
  const sortedEvidence = [...evidence].reverse();
  const subject = canReadAll ? "Evidence" : "Your evidence";
  return [
    ...createSectionItems(
      "unacceptedEvidence",
      `${subject}, not accepted yet`,
      sortedEvidence.filter((item) => !isOfAcceptedTask(item)),
    ),
    ...createSectionItems(
      "acceptedEvidence",
      `${subject}, accepted`,
      sortedEvidence.filter(isOfAcceptedTask),
    ),
  ];
}
