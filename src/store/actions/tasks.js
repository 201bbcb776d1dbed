import { AppError } from "../../lib/AppError";
import { countEvidence } from "../../sync/mutations/evidence";
import { selectRecords } from "../selectors/records";

export function createTaskActions({ services, engine, writer }) {
  const getRecords = () => selectRecords(engine.store.getState());

  const enqueueWithEvent = (type, payload) =>
    writer.enqueue(type, { ...payload, eventId: services.createId() });

  const startTask = (id) => enqueueWithEvent("transitionTask", { id, toStatus: "in_progress" });

  /** With a `findingId`, the task is that finding's corrective task. */
  async function createTask({ description = "", priority = "med", requirementIds = [], ...rest }) {
    const id = services.createId();
    const type = rest.findingId ? "createCorrectiveTask" : "createTask";
    await enqueueWithEvent(type, { ...rest, id, description, priority, requirementIds });
    return id;
  }

  /** See enqueueUpdate for `original`. */
  async function updateTask(id, values, original = writer.getRecord("tasks", id)) {
    const payload = { id, eventId: services.createId() };
    await writer.enqueueUpdate("updateTask", payload, values, original);
  }

  /** An open task is started first, but only if it can then be submitted. */
  async function submitTask(id, rootCause) {
    if (writer.getRecord("tasks", id).status === "open") {
      if (countEvidence(getRecords(), id) === 0) throw new AppError("evidence_required");
      await startTask(id);
    }
    await enqueueWithEvent("transitionTask", { id, toStatus: "submitted", rootCause });
  }

  /** `submissionEventId` is that of the submission which the reviewer was shown. */
  function reviewTask(id, { toStatus, comment, submissionEventId }) {
    const payload = { id, toStatus, submissionEventId, comment: comment?.trim() || undefined };
    return enqueueWithEvent("transitionTask", payload);
  }

  /** Adds `requirementId` to the links of the task `id`, or removes it. */
  async function setTaskLink(id, requirementId, isLinked) {
    const { requirementIds } = writer.getRecord("tasks", id);
    if (requirementIds.includes(requirementId) === isLinked) return;
    const otherIds = requirementIds.filter((linkedId) => linkedId !== requirementId);
    await updateTask(id, { requirementIds: isLinked ? [...otherIds, requirementId] : otherIds });
  }

  return {
    createTask,
    updateTask,
    deleteTask: (id) => writer.enqueue("deleteTask", { id }),
    startTask,
    submitTask,
    reviewTask,
    setTaskLink,
    addComment: (id, comment) => enqueueWithEvent("addComment", { id, comment }),
  };
}
