import { createSelector } from "reselect";

import { groupByKeys } from "../../domain/records";
import { compareSessions, getPresenceByUserId, summariseRatings } from "../../domain/training";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { selectMembersById, selectRecords } from "./records";

const EMPTY_MAP = new Map();

export const selectTrainingSessionsById = (state) => selectRecords(state).trainingSessions;

/** Earliest first. */
export const selectTrainingSessions = createSelector([selectTrainingSessionsById], (sessionsById) =>
  Array.from(sessionsById.values()).sort(compareSessions),
);

const createBySessionIdSelector = (collection) =>
  createSelector([(state) => selectRecords(state)[collection]], (recordsById) =>
    groupByKeys(recordsById.values(), ({ sessionId }) => [sessionId]),
  );
const selectAttendanceBySessionId = createBySessionIdSelector("attendance");
const selectFeedbackBySessionId = createBySessionIdSelector("feedback");

const selectSession = (state, sessionId) => selectTrainingSessionsById(state).get(sessionId);

/** The result of getPresenceByUserId for a session; empty once that is deleted. */
export const selectPresenceByUserId = createSelector(
  [
    selectSession,
    (state, sessionId) => selectAttendanceBySessionId(state).get(sessionId) ?? EMPTY_ARRAY,
    selectMembersById,
  ],
  (session, attendance, membersById) =>
    session ? getPresenceByUserId(session, attendance, membersById) : EMPTY_MAP,
);

export const selectAttendanceCounts = createSelector([selectPresenceByUserId], (presence) => {
  const values = [...presence.values()];
  const countValue = (expected) => values.filter((value) => value === expected).length;
  return {
    totalCount: values.length,
    presentCount: countValue(true),
    absentCount: countValue(false),
    unmarkedCount: countValue(null),
  };
});

/** A session's attendance list by name: [{member, present, isInvited}]. */
export const selectParticipants = createSelector(
  [selectSession, selectPresenceByUserId, selectMembersById],
  (session, presenceByUserId, membersById) => {
    const invitedIds = new Set(session?.invitedIds);
    return [...presenceByUserId]
      .map(([userId, present]) => ({
        member: membersById.get(userId),
        present,
        isInvited: invitedIds.has(userId),
      }))
      .sort((first, second) => first.member.displayName.localeCompare(second.member.displayName));
  },
);

/** The readable feedback on a session, oldest first, with the result of summariseRatings. */
export const selectSessionFeedback = createSelector(
  [
    (state, sessionId) => selectFeedbackBySessionId(state).get(sessionId) ?? EMPTY_ARRAY,
    selectPresenceByUserId,
  ],
  (feedback, presenceByUserId) => ({
    ...summariseRatings(feedback, presenceByUserId),
    entries: feedback
      .map((entry) => ({ ...entry, isCounted: presenceByUserId.get(entry.userId) === true }))
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at)),
  }),
);

/** The signed-in user's {present, hasFeedback}. `present` is undefined when not on the list. */
export const selectOwnParticipation = createSelector(
  [selectPresenceByUserId, selectSessionFeedback, (state) => state.userId],
  (presenceByUserId, { entries }, userId) => ({
    present: presenceByUserId.get(userId),
    hasFeedback: entries.some((entry) => entry.userId === userId),
  }),
);

/** The sessions that list `userId`, earliest first, and the totals of those attended. */
export const selectTrainingHistory = createSelector(
  [
    selectTrainingSessions,
    selectAttendanceBySessionId,
    selectMembersById,
    (state, userId) => userId,
  ],
  (allSessions, attendanceBySessionId, membersById, userId) => {
    const history = { sessions: [], attendedCount: 0, missedCount: 0, attendedMinutes: 0 };
    for (const session of allSessions) {
      const attendance = attendanceBySessionId.get(session.id) ?? EMPTY_ARRAY;
      const present = getPresenceByUserId(session, attendance, membersById).get(userId);
      if (present !== undefined) history.sessions.push(session);
      if (present === false) history.missedCount += 1;
      if (present) {
        history.attendedCount += 1;
        history.attendedMinutes += session.durationMin;
      }
    }
    return history;
  },
);
