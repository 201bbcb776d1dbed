import { MAX_PARTICIPANT_COUNT } from "../../domain/limits";
import { splitIntoBatches } from "../../lib/arrays";
import { selectPresenceByUserId } from "../selectors/training";

export function createTrainingActions({ services, engine, writer }) {
  const getPresence = (sessionId) => selectPresenceByUserId(engine.store.getState(), sessionId);

  /** `present` is true, false, or null to remove the mark. The person need not be invited. */
  async function markAttendance(sessionId, userId, present) {
    await writer.enqueue("markAttendance", {
      id: sessionId,
      userId,
      present,
      displayName: writer.getRecord("members", userId).displayName,
      baseValues: { present: getPresence(sessionId).get(userId) ?? null },
    });
  }

  /** Names each person, so that someone who is invited before this is sent stays unmarked. */
  async function markAllPresent(sessionId) {
    const entries = [...getPresence(sessionId)].filter(([, present]) => !present);
    for (const batch of splitIntoBatches(entries, MAX_PARTICIPANT_COUNT)) {
      await writer.enqueue("markGroupPresent", {
        id: sessionId,
        userIds: batch.map(([userId]) => userId),
        baseValues: Object.fromEntries(batch),
      });
    }
  }

  return {
    createTrainingSession: ({ invitedIds = [], ...values }) =>
      writer.enqueueCreation("createTrainingSession", { ...values, invitedIds }),
    updateTrainingSession: writer.createUpdateAction("updateTrainingSession", "trainingSessions"),
    deleteTrainingSession: (id) => writer.enqueue("deleteTrainingSession", { id }),
    markAttendance,
    markAllPresent,
    addFeedback: (sessionId, { rating, comment = "" }) =>
      writer.enqueue("addFeedback", { id: services.createId(), sessionId, rating, comment }),
  };
}
