import { millisecondsInMinute } from "date-fns/constants";

export const RATINGS = [1, 2, 3, 4, 5];

/** Returns the post-test minus the pre-test in percentage points, or null until both are set. */
export function getEffectiveness({ preTestPct, postTestPct }) {
  return preTestPct === null || postTestPct === null ? null : postTestPct - preTestPct;
}

export function hasStarted(session, nowMs) {
  return Date.parse(session.date) <= nowMs;
}

export function hasEnded(session, nowMs) {
  return Date.parse(session.date) + session.durationMin * millisecondsInMinute <= nowMs;
}

/** Earliest first. The id breaks ties, as on the server. */
export function compareSessions(first, second) {
  return Date.parse(first.date) - Date.parse(second.date) || (first.id < second.id ? -1 : 1);
}

/** Returns the first of `sortedSessions` that has not ended as {id, topic, date}, or null. */
export function findNextTraining(sortedSessions, nowMs) {
  const session = sortedSessions.find((candidate) => !hasEnded(candidate, nowMs));
  return session ? { id: session.id, topic: session.topic, date: session.date } : null;
}

/** Returns a Map from user id to the attendance or feedback record of that person in a session. */
export function indexByUserId(recordsById, sessionId) {
  const recordByUserId = new Map();
  for (const record of recordsById.values()) {
    if (record.sessionId === sessionId) recordByUserId.set(record.userId, record);
  }
  return recordByUserId;
}

/**
 * Returns a Map from user id to true, false or null (unmarked), for everyone on the attendance
 * list: the invited people who are still members, and anyone who has a mark in `attendance`.
 */
export function getPresenceByUserId(session, attendance, membersById) {
  const invitedIds = session.invitedIds.filter((id) => membersById.get(id)?.status === "active");
  const presenceByUserId = new Map(invitedIds.map((id) => [id, null]));
  for (const { userId, present } of attendance) {
    if (present !== null) presenceByUserId.set(userId, present);
  }
  return presenceByUserId;
}

/** Returns the error code that the server would answer to the person's feedback, or null. */
export function getFeedbackError({ present, hasFeedback }) {
  if (!present) return "not_present";
  return hasFeedback ? "feedback_already_given" : null;
}

/** Only the feedback of people who are marked present counts. */
export function summariseRatings(feedback, presenceByUserId) {
  const counted = feedback.filter(({ userId }) => presenceByUserId.get(userId));
  const total = counted.reduce((sum, { rating }) => sum + rating, 0);
  return {
    ratingCount: counted.length,
    averageRating: counted.length > 0 ? total / counted.length : null,
  };
}
