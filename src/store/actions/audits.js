import { MEETING_TYPES } from "../../domain/audits";
import { deriveResultId } from "../../domain/checklist";
import { selectRecords } from "../selectors/records";

const UNCHECKED = { result: null, note: "" };

export function createAuditActions({ services, engine, writer }) {
  const { enqueueCreation, createUpdateAction } = writer;

  /** `values` has a `result`, a `note` or both. See enqueueUpdate for `original`. */
  function setChecklistResult(auditId, requirementId, values, original) {
    const id = deriveResultId(auditId, requirementId);
    const stored = selectRecords(engine.store.getState()).checklistResults.get(id) ?? UNCHECKED;
    const payload = { id, auditId, requirementId };
    return writer.enqueueUpdate("setChecklistResult", payload, values, original ?? stored);
  }

  return {
    createAudit: (values) =>
      enqueueCreation("createAudit", {
        ...values,
        meetingIds: MEETING_TYPES.map(() => services.createId()),
      }),
    updateAudit: createUpdateAction("updateAudit", "audits"),
    deleteAudit: (id) => writer.enqueue("deleteAudit", { id }),
    closeAudit: (id, conclusion = "") => writer.enqueue("closeAudit", { id, conclusion }),
    updateMeeting: createUpdateAction("updateMeeting", "auditMeetings"),
    setChecklistResult,
    createFinding: (auditId, values) => enqueueCreation("createFinding", { ...values, auditId }),
    updateFinding: createUpdateAction("updateFinding", "findings"),
    deleteFinding: (id) => writer.enqueue("deleteFinding", { id }),
  };
}
