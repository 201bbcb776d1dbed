import { createAuditGuard, isEditable } from "./auditGuards";
import { describeChanges } from "./describeChanges";
import { getNotFoundError } from "./guards";
import { getNewTaskError, taskMutations } from "./tasks";

const getCreationError = createAuditGuard("record_audits", "audits", "auditId");
const getUpdateError = createAuditGuard("record_audits", "findings");
const getTaskCreationError = createAuditGuard("record_audits", "findings", "findingId");

export function copyWording({ code, text }) {
  return { requirementCode: code, requirementText: text };
}

/** Removes the matching findings. Their corrective tasks become ordinary tasks. */
export function removeFindings(draft, predicate) {
  for (const finding of draft.records.findings.values()) {
    if (predicate(finding)) draft.update("tasks", finding.correctiveTaskId, { findingId: null });
  }
  draft.removeWhere("findings", predicate);
}

function getRequirementChangeError(records, { id, changes: { requirementId } }) {
  if (!requirementId) return null;
  if (records.findings.get(id).correctiveTaskId) return "requirement_locked";
  return getNotFoundError(records.requirements, [requirementId]);
}

function getFindingMetadata(records, { id, changes }) {
  const { auditId, requirementCode } = records.findings.get(id);
  const usedIds = changes?.requirementId ? [id, changes.requirementId] : [id];
  return { subjectName: requirementCode, scopeIds: [auditId], usedIds };
}

export const findingMutations = {
  createFinding: {
    getError: (records, payload, context) =>
      getCreationError(records, payload, context) ??
      getNotFoundError(records.requirements, [payload.requirementId]),
    getMetadata: (records, { id, auditId, requirementId }) => ({
      subjectName: records.requirements.get(requirementId).code,
      scopeIds: [auditId],
      createdIds: [id],
      usedIds: [requirementId],
    }),
    apply(draft, payload, { userId, clientTime }) {
      const requirement = draft.records.requirements.get(payload.requirementId);
      if (!requirement || !isEditable(draft, "audits", payload.auditId)) return;
      draft.insert("findings", {
        ...payload,
        ...copyWording(requirement),
        // The server assigns it.
        number: null,
        correctiveTaskId: null,
        createdBy: userId,
        createdAt: clientTime,
      });
    },
    send: (api, { auditId, ...body }, options) => api.findings.create(auditId, body, options),
    describe: ({ severity, description }) => ({
      action: "Add finding on",
      details: [description, ...describeChanges({ severity })],
    }),
  },

  updateFinding: {
    getError: (records, payload, context) =>
      getUpdateError(records, payload, context) ?? getRequirementChangeError(records, payload),
    getMetadata: getFindingMetadata,
    apply(draft, { id, changes }) {
      const requirement = draft.records.requirements.get(changes.requirementId);
      if (!isEditable(draft, "findings", id) || (changes.requirementId && !requirement)) return;
      draft.update("findings", id, { ...changes, ...(requirement && copyWording(requirement)) });
    },
    send: (api, { id, changes, baseValues }, options) =>
      api.findings.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit finding on", details: describeChanges(changes) }),
  },

  deleteFinding: {
    isDeletion: true,
    getError: createAuditGuard("edit_audits", "findings"),
    getMetadata: getFindingMetadata,
    apply(draft, { id }) {
      if (isEditable(draft, "findings", id)) removeFindings(draft, (finding) => finding.id === id);
    },
    send: (api, { id }, options) => api.findings.delete(id, options),
    describe: () => ({ action: "Delete finding on" }),
  },

  createCorrectiveTask: {
    getError: (records, payload, context) =>
      getTaskCreationError(records, payload, context) ??
      (records.findings.get(payload.findingId).correctiveTaskId
        ? "corrective_task_exists"
        : getNewTaskError(records, payload, context)),
    getMetadata: (records, { id, findingId, title, requirementIds }) => ({
      subjectName: title,
      scopeIds: [id, records.findings.get(findingId).auditId],
      createdIds: [id],
      usedIds: [findingId, ...requirementIds],
    }),
    apply(draft, { findingId, ...task }, mutation) {
      const finding = draft.records.findings.get(findingId);
      if (!isEditable(draft, "findings", findingId) || finding.correctiveTaskId) return;
      const requirementIds = task.requirementIds.includes(finding.requirementId)
        ? task.requirementIds
        : [finding.requirementId, ...task.requirementIds];
      taskMutations.createTask.apply(draft, { ...task, requirementIds }, mutation);
      draft.update("tasks", task.id, { findingId });
      draft.update("findings", findingId, { correctiveTaskId: task.id });
    },
    send: (api, { findingId, ...body }, options) =>
      api.findings.createCorrectiveTask(findingId, body, options),
    describe: (payload) => ({
      ...taskMutations.createTask.describe(payload),
      action: "Create corrective task",
    }),
  },
};
