import { getEvidenceFileError } from "../../domain/evidence";
import { MAX_EVIDENCE_COUNT } from "../../domain/limits";
import { filterRecords } from "../../domain/records";
import { getEvidenceChangeError } from "../../domain/tasks";
import { getNotFoundError } from "./guards";
import { addTaskEvent, getTargetTask } from "./taskEvents";

export function countEvidence(records, taskId) {
  return filterRecords(records.evidence, (evidence) => evidence.taskId === taskId).length;
}

/** Returns the evidence record that represents an `addEvidence` mutation until it is uploaded. */
export function createLocalEvidence({ payload, userId, clientTime }) {
  const { id, taskId, fileName, mimeType, sizeBytes } = payload;
  return {
    id,
    taskId,
    fileName,
    mimeType,
    sizeBytes,
    sha256: null,
    blobUrl: `/evidence/${id}/content`,
    uploadedBy: userId,
    uploadedAt: clientTime,
  };
}

function getTaskError(records, { taskId }, { actor }) {
  return (
    getNotFoundError(records.tasks, [taskId]) ??
    getEvidenceChangeError(actor, records.tasks.get(taskId))
  );
}

function getEvidenceMetadata(records, { taskId }) {
  return { subjectName: records.tasks.get(taskId).title, scopeIds: [taskId] };
}

export const evidenceMutations = {
  addEvidence: {
    isUpload: true,
    getError: (records, payload, context) =>
      getTaskError(records, payload, context) ??
      (countEvidence(records, payload.taskId) >= MAX_EVIDENCE_COUNT
        ? "evidence_limit_reached"
        : getEvidenceFileError(payload)),
    getMetadata: getEvidenceMetadata,
    apply(draft, { taskId, eventId, fileName }, mutation) {
      if (!getTargetTask(draft, taskId, eventId)) return;
      draft.insert("evidence", createLocalEvidence(mutation));
      addTaskEvent(draft, mutation, { id: eventId, taskId, eventType: "evidence_added", fileName });
    },
    send: (api, { id, taskId, eventId, fileName }, options) =>
      api.evidence.upload(taskId, { id, eventId, fileName, file: options.file }, options),
    describe: ({ fileName }) => ({ action: "Add evidence to", details: [fileName] }),
  },

  removeEvidence: {
    isDeletion: true,
    getError: (records, payload, context) =>
      getNotFoundError(records.evidence, [payload.id]) ?? getTaskError(records, payload, context),
    getMetadata: getEvidenceMetadata,
    apply(draft, { id, taskId, eventId, fileName }, mutation) {
      if (!draft.records.evidence.has(id)) return;
      draft.remove("evidence", id);
      addTaskEvent(draft, mutation, {
        id: eventId,
        taskId,
        eventType: "evidence_removed",
        fileName,
      });
    },
    send: (api, { id, eventId }, options) => api.evidence.delete(id, eventId, options),
    describe: ({ fileName }) => ({ action: `Remove “${fileName}” from` }),
  },
};
