import { getPermissionError } from "../../domain/permissions";
import { getFeedbackError, indexByUserId, RATINGS } from "../../domain/training";
import { formatCount } from "../../lib/format";
import { getPresenceLabel } from "../../lib/labels";
import { describeChanges } from "./describeChanges";
import { createRecordGuard, getNotFoundError } from "./guards";

// In every payload but that of addFeedback, `id` is the session's.

const getEditError = createRecordGuard("edit_training", "trainingSessions");

const getMemberError = (records, userIds = []) => getNotFoundError(records.members, userIds);

function getSessionMetadata(records, { id }) {
  return { subjectName: records.trainingSessions.get(id).topic, scopeIds: [id] };
}

/** A mark is identified by its session and person. The server assigns its permanent id. */
function setPresence(draft, sessionId, userIds, present) {
  if (!draft.records.trainingSessions.has(sessionId)) return;
  const markByUserId = indexByUserId(draft.records.attendance, sessionId);
  for (const userId of userIds) {
    const id = markByUserId.get(userId)?.id ?? `${sessionId}:${userId}`;
    draft.put("attendance", { id, sessionId, userId, present });
  }
}

export const trainingMutations = {
  createTrainingSession: {
    getError: (records, { invitedIds }, { actor }) =>
      getPermissionError(actor.role, "edit_training") ?? getMemberError(records, invitedIds),
    getMetadata: (records, { id, topic }) => ({
      subjectName: topic,
      scopeIds: [id],
      createdIds: [id],
    }),
    apply: (draft, values, { orgId }) =>
      draft.insert("trainingSessions", {
        orgId,
        preTestPct: null,
        postTestPct: null,
        effectivenessNote: "",
        ...values,
      }),
    send: (api, payload, options) => api.training.create(options.orgId, payload, options),
    describe: ({ trainerName, date, durationMin }) => ({
      action: "Schedule training",
      details: describeChanges({ trainerName, date, durationMin }),
    }),
  },

  updateTrainingSession: {
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ??
      getMemberError(records, payload.changes.invitedIds),
    getMetadata: getSessionMetadata,
    apply: (draft, { id, changes }) => draft.update("trainingSessions", id, changes),
    send: (api, { id, changes, baseValues }, options) =>
      api.training.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit training", details: describeChanges(changes) }),
  },

  deleteTrainingSession: {
    isDeletion: true,
    getError: getEditError,
    getMetadata: getSessionMetadata,
    apply(draft, { id }) {
      draft.removeWhere("attendance", ({ sessionId }) => sessionId === id);
      draft.removeWhere("feedback", ({ sessionId }) => sessionId === id);
      draft.remove("trainingSessions", id);
    },
    send: (api, { id }, options) => api.training.delete(id, options),
    describe: () => ({ action: "Delete training" }),
  },

  markAttendance: {
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ?? getMemberError(records, [payload.userId]),
    getMetadata: getSessionMetadata,
    apply: (draft, { id, userId, present }) => setPresence(draft, id, [userId], present),
    send: (api, { id, userId, present, baseValues }, options) =>
      api.training.markAttendance(id, userId, { present, baseValues }, options),
    describe: ({ displayName, present }) => ({
      action: "Attendance at",
      details: [`${displayName}: ${getPresenceLabel(present)}`],
    }),
  },

  markGroupPresent: {
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ?? getMemberError(records, payload.userIds),
    getMetadata: getSessionMetadata,
    apply: (draft, { id, userIds }) => setPresence(draft, id, userIds, true),
    send: (api, { id, ...body }, options) => api.training.markGroupPresent(id, body, options),
    describe: ({ userIds }) => ({
      action: `Mark ${formatCount(userIds.length, "person", "people")} present at`,
    }),
  },

  addFeedback: {
    getError: (records, { sessionId }, { actor }) =>
      getNotFoundError(records.trainingSessions, [sessionId]) ??
      getFeedbackError({
        present: indexByUserId(records.attendance, sessionId).get(actor.userId)?.present,
        hasFeedback: indexByUserId(records.feedback, sessionId).has(actor.userId),
      }),
    getMetadata: (records, { id, sessionId }) => ({
      ...getSessionMetadata(records, { id: sessionId }),
      createdIds: [id],
    }),
    apply(draft, values, { userId, clientTime }) {
      const { trainingSessions, feedback } = draft.records;
      if (!trainingSessions.has(values.sessionId)) return;
      if (indexByUserId(feedback, values.sessionId).has(userId)) return;
      draft.put("feedback", { ...values, userId, at: clientTime });
    },
    send: (api, { sessionId, ...body }, options) =>
      api.training.addFeedback(sessionId, body, options),
    describe: ({ rating, comment }) => ({
      action: "Feedback on",
      details: [`Rating: ${rating} of ${RATINGS.length}`, comment],
    }),
  },
};
