import { dropsCorrectiveLink, isCorrectiveTaskLocked } from "../../domain/audits";
import { MAX_LINKED_REQUIREMENT_COUNT } from "../../domain/limits";
import { getPermissionError, isActiveWithPermission } from "../../domain/permissions";
import {
  canCommentOnTask,
  getTransitionError,
  isLocked,
  isReviewStatus,
  isTransitionAllowed,
  planOccurrenceLinks,
} from "../../domain/tasks";
import { getIds } from "../../lib/arrays";
import { describeChanges } from "./describeChanges";
import { countEvidence } from "./evidence";
import { createRecordGuard, getNotFoundError } from "./guards";
import { addTaskEvent, getTargetTask } from "./taskEvents";

const ACTION_BY_TO_STATUS = {
  in_progress: "Start",
  submitted: "Submit",
  accepted: "Accept",
  rejected: "Reject",
};

const getEditError = createRecordGuard("edit_tasks", "tasks");

export function getReferenceError(records, { assigneeId, requirementIds = [] }) {
  if (assigneeId && !isActiveWithPermission(records.members.get(assigneeId), "be_assignee")) {
    return "invalid_assignee";
  }
  if (requirementIds.length > MAX_LINKED_REQUIREMENT_COUNT) return "too_many_links";
  return getNotFoundError(records.requirements, requirementIds);
}

/** Checks the fields of a new task, but not the role. */
export function getNewTaskError(records, task, { today }) {
  return getReferenceError(records, task) ?? (task.dueDate < today ? "due_date_in_past" : null);
}

function getOccurrenceLinks({ tasks }, { id, changes: { requirementIds = [] } }) {
  return planOccurrenceLinks(tasks.get(id), requirementIds, tasks);
}

function getChangeError(records, { id, changes }) {
  const task = records.tasks.get(id);
  if (dropsCorrectiveLink(records, task, changes.requirementIds)) return "requirement_locked";
  if (changes.assigneeId && isLocked(task)) return "assignee_locked";
  return (
    [changes, ...getOccurrenceLinks(records, { id, changes })]
      .map((values) => getReferenceError(records, values))
      .find(Boolean) ?? null
  );
}

function getTaskMetadata(records, { id }) {
  return { subjectName: records.tasks.get(id).title, scopeIds: [id] };
}

/** A requirement may have been deleted, or its creation refused, since the task was written. */
function removeMissingLinks(draft, values) {
  const requirementIds = values.requirementIds?.filter((id) => draft.records.requirements.has(id));
  return requirementIds ? { ...values, requirementIds } : values;
}

export const taskMutations = {
  createTask: {
    getError: (records, payload, context) =>
      getPermissionError(context.actor.role, "edit_tasks") ??
      getNewTaskError(records, payload, context),
    getMetadata: (records, { id, title, requirementIds }) => ({
      subjectName: title,
      scopeIds: [id],
      createdIds: [id],
      usedIds: requirementIds,
    }),
    apply(draft, { eventId, ...values }, mutation) {
      draft.insert("tasks", {
        recurrence: null,
        ...removeMissingLinks(draft, values),
        previousTaskId: null,
        orgId: mutation.orgId,
        status: "open",
        submissionEventId: null,
        submittedBy: null,
        findingId: null,
        rootCause: null,
        createdBy: mutation.userId,
        createdAt: mutation.clientTime,
        updatedAt: mutation.clientTime,
      });
      addTaskEvent(draft, mutation, { id: eventId, taskId: values.id, eventType: "created" });
    },
    send: (api, payload, options) => api.tasks.create(options.orgId, payload, options),
    describe: ({ description, dueDate }) => ({
      action: "Create task",
      details: [description, ...describeChanges({ dueDate })],
    }),
  },

  updateTask: {
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ?? getChangeError(records, payload),
    getMetadata: (records, payload) => ({
      ...getTaskMetadata(records, payload),
      scopeIds: [payload.id, ...getIds(getOccurrenceLinks(records, payload))],
      usedIds: payload.changes.requirementIds,
    }),
    apply(draft, { id, eventId, changes }, mutation) {
      const task = getTargetTask(draft, id, eventId);
      if (!task) return;
      for (const occurrence of getOccurrenceLinks(draft.records, { id, changes })) {
        draft.update("tasks", occurrence.id, removeMissingLinks(draft, occurrence));
      }
      draft.update("tasks", id, removeMissingLinks(draft, changes));
      addTaskEvent(draft, mutation, {
        id: eventId,
        taskId: id,
        eventType: "fields_changed",
        changes: Object.entries(changes).map(([field, newValue]) => ({
          field,
          oldValue: task[field],
          newValue,
        })),
      });
    },
    send: (api, { id, eventId, changes, baseValues }, options) =>
      api.tasks.update(id, { ...changes, eventId, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit task", details: describeChanges(changes) }),
  },

  deleteTask: {
    isDeletion: true,
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ??
      (isCorrectiveTaskLocked(records, records.tasks.get(payload.id))
        ? "corrective_task_locked"
        : null),
    getMetadata(records, payload) {
      // The audit's later mutations may replace a corrective task, or close the audit.
      const finding = records.findings.get(records.tasks.get(payload.id).findingId);
      const scopeIds = finding ? [payload.id, finding.auditId] : [payload.id];
      return { ...getTaskMetadata(records, payload), scopeIds };
    },
    apply(draft, { id }) {
      draft.update("findings", draft.records.tasks.get(id)?.findingId, { correctiveTaskId: null });
      for (const collection of ["evidence", "taskEvents", "provisionalEvents"]) {
        draft.removeWhere(collection, ({ taskId }) => taskId === id);
      }
      draft.remove("tasks", id);
    },
    send: (api, { id }, options) => api.tasks.delete(id, options),
    describe: () => ({ action: "Delete task" }),
  },

  transitionTask: {
    getError: (records, { id, ...transition }, { actor }) =>
      getNotFoundError(records.tasks, [id]) ??
      getTransitionError({
        ...transition,
        actor,
        task: records.tasks.get(id),
        evidenceCount: countEvidence(records, id),
      }),
    getMetadata: getTaskMetadata,
    apply(draft, { id, eventId, toStatus, comment, submissionEventId, rootCause }, mutation) {
      const task = getTargetTask(draft, id, eventId);
      if (!task || !isTransitionAllowed(task.status, toStatus)) return;
      if (isReviewStatus(toStatus) && submissionEventId !== task.submissionEventId) return;
      draft.update("tasks", id, { status: toStatus });
      if (toStatus === "submitted") {
        draft.update("tasks", id, { submissionEventId: eventId, submittedBy: mutation.userId });
        if (rootCause) draft.update("tasks", id, { rootCause });
      }
      addTaskEvent(draft, mutation, {
        id: eventId,
        taskId: id,
        eventType: "transition",
        fromStatus: task.status,
        toStatus,
        comment: comment ?? null,
      });
    },
    send: (api, { id, ...body }, options) => api.tasks.transition(id, body, options),
    describe: ({ toStatus, comment, rootCause }) => ({
      action: ACTION_BY_TO_STATUS[toStatus],
      details: [comment, rootCause],
    }),
  },

  addComment: {
    getError: (records, { id }, { actor }) =>
      getNotFoundError(records.tasks, [id]) ??
      (canCommentOnTask(actor, records.tasks.get(id)) ? null : "role_forbidden"),
    getMetadata: getTaskMetadata,
    apply(draft, { id, eventId, comment }, mutation) {
      if (!getTargetTask(draft, id, eventId)) return;
      addTaskEvent(draft, mutation, { id: eventId, taskId: id, eventType: "comment", comment });
    },
    send: (api, { id, ...body }, options) => api.tasks.addComment(id, body, options),
    describe: ({ comment }) => ({ action: "Comment on", details: [comment] }),
  },
};
