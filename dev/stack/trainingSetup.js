// Builds training records through the public API; see apiSetup.js.
const { addDays, set } = require("date-fns");

/** A session that starts at `hour`, local time, `inDays` from today (negative: in the past). */
function createTrainingSession(account, orgId, { inDays = 3, hour = 14, ...values } = {}) {
  const start = set(addDays(new Date(), inDays), { hours: hour, minutes: 0, seconds: 0 });
  return account.request("POST", `/orgs/${orgId}/training-sessions`, {
    topic: "Spill response",
    trainerName: "Meera Shah",
    date: start.toISOString().replace(/\.\d+Z$/, "Z"),
    durationMin: 45,
    ...values,
  });
}

function markAttendance(account, sessionId, userId, present) {
  return account.request("PUT", `/training-sessions/${sessionId}/attendance/${userId}`, {
    present,
  });
}

function addFeedback(account, sessionId, feedback) {
  return account.request("POST", `/training-sessions/${sessionId}/feedback`, feedback);
}

module.exports = { addFeedback, createTrainingSession, markAttendance };
