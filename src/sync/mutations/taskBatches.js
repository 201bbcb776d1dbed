import { getPermissionError } from "../../domain/permissions";
import { diffValues } from "../../domain/records";
import { isChangeableInBatch } from "../../domain/taskBatches";
import { getIds } from "../../lib/arrays";
import { formatCount, formatLongDate } from "../../lib/format";
import { describeChanges } from "./describeChanges";
import { getNewTaskError, getReferenceError, taskMutations } from "./tasks";

export const taskBatchMutations = {
  createTasks: {
    getError: (records, { tasks }, context) =>
      getPermissionError(context.actor.role, "edit_tasks") ??
      tasks.map((task) => getNewTaskError(records, task, context)).find(Boolean) ??
      null,
    getMetadata: (records, { tasks }) => ({
      subjectName: records.members.get(tasks[0].assigneeId).displayName,
      scopeIds: getIds(tasks),
      createdIds: getIds(tasks),
      usedIds: tasks.flatMap(({ requirementIds }) => requirementIds),
    }),
    apply(draft, { tasks }, mutation) {
      for (const task of tasks) taskMutations.createTask.apply(draft, task, mutation);
    },
    send: (api, payload, options) => api.tasks.createBatch(options.orgId, payload, options),
    describe({ tasks }) {
      const { title, dueDate, priority, recurrence } = tasks[0];
      return {
        action: `Create ${formatCount(tasks.length, "task")} for`,
        details: [`First task: ${title}`, ...describeChanges({ dueDate, priority, recurrence })],
      };
    },
  },

  updateTasks: {
    getError: (records, { changes }, { actor }) =>
      getPermissionError(actor.role, "edit_tasks") ?? getReferenceError(records, changes),
    getMetadata: (records, { tasks, changes: { assigneeId, dueDate } }) => ({
      subjectName: assigneeId
        ? records.members.get(assigneeId).displayName
        : formatLongDate(dueDate),
      scopeIds: getIds(tasks),
    }),
    apply(draft, payload, mutation) {
      for (const { id, eventId } of payload.tasks) {
        const task = draft.records.tasks.get(id);
        if (!task || !isChangeableInBatch(task, Object.keys(payload.changes))) continue;
        const { changes } = diffValues(task, payload.changes);
        if (Object.keys(changes).length === 0) continue;
        taskMutations.updateTask.apply(draft, { id, eventId, changes }, mutation);
      }
    },
    send: (api, { tasks, changes }, options) =>
      api.tasks.updateBatch(options.orgId, { tasks, ...changes }, options),
    describe: ({ tasks, changes }) => ({
      action: `${changes.assigneeId ? "Reassign" : "Move"} ${formatCount(tasks.length, "task")} to`,
    }),
    getNotice({ changes }, { skippedCount }) {
      if (skippedCount === 0) return null;
      const outcome = changes.assigneeId
        ? "reassigned: already submitted, accepted or deleted"
        : "rescheduled: already accepted or deleted";
      return `${formatCount(skippedCount, "task wasn't", "tasks weren't")} ${outcome}.`;
    },
  },
};
