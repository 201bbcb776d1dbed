import { createTrainingSession, markAttendance } from "../../dev/stack/trainingSetup";
import {
  selectAttendanceCounts,
  selectPresenceByUserId,
  selectTrainingHistory,
} from "../../src/store/selectors/training";
import { waitUntilIdle } from "../support/startApp";
import { isWrite, startScenario } from "../sync/support/scenario";

let scenario;
let team;
let sessionId;

async function seedSession(values) {
  const session = await createTrainingSession(team.owner, team.orgId, values);
  await waitUntilIdle();
  return session.id;
}

beforeEach(async () => {
  scenario = await startScenario({ role: "consultant" });
  ({ team } = scenario);
  sessionId = await seedSession({ invitedIds: [team.member.id, team.consultant.id] });
});

test("Mark all present is one request", async () => {
  await scenario.actions.markAllPresent(sessionId);
  await waitUntilIdle();

  expect(scenario.countRequests(isWrite)).toBe(1);
  expect(selectAttendanceCounts(scenario.getState(), sessionId).presentCount).toBe(2);
});

test("someone invited after an offline Mark all present stays unmarked", async () => {
  await scenario.setOffline(true);
  await scenario.actions.markAllPresent(sessionId);
  const invitedIds = [team.member.id, team.consultant.id, team.auditor.id];
  await team.owner.request("PATCH", `/training-sessions/${sessionId}`, { invitedIds });

  await scenario.setOffline(false);

  expect(selectPresenceByUserId(scenario.getState(), sessionId).get(team.auditor.id)).toBeNull();
});

test("a score of 0 is shown as 0 in the queue", async () => {
  await scenario.setOffline(true);
  await scenario.actions.updateTrainingSession(sessionId, { preTestPct: 0 });

  expect(scenario.listChanges()[0].details).toEqual(["Pre-test: 0%"]);
});

test("a second feedback is refused while the first is still queued", async () => {
  await scenario.setOffline(true);
  await scenario.actions.markAttendance(sessionId, team.consultant.id, true);
  await scenario.actions.addFeedback(sessionId, { rating: 4 });

  await expect(scenario.actions.addFeedback(sessionId, { rating: 5 })).rejects.toMatchObject({
    code: "feedback_already_given",
  });
});

test("offline feedback of someone meanwhile marked absent is refused with its text", async () => {
  await scenario.actions.markAttendance(sessionId, team.consultant.id, true);
  await waitUntilIdle();
  await scenario.setOffline(true);
  await scenario.actions.addFeedback(sessionId, { rating: 4, comment: "Too short" });
  await markAttendance(team.owner, sessionId, team.consultant.id, false);

  await scenario.setOffline(false);

  expect(scenario.listChanges()).toMatchObject([
    { errorCode: "not_present", details: ["Rating: 4 of 5", "Too short"] },
  ]);
});

test("a history lists invited and marked sessions, and totals those attended", async () => {
  const userId = team.member.id;
  const attendedId = await seedSession({ inDays: -2, durationMin: 90 });
  const missedId = await seedSession({ inDays: -1, invitedIds: [userId] });
  await seedSession({ topic: "For others" });
  await scenario.actions.markAttendance(attendedId, userId, true);
  await scenario.actions.markAttendance(missedId, userId, false);

  expect(selectTrainingHistory(scenario.getState(), userId)).toMatchObject({
    sessions: [{ id: attendedId }, { id: missedId }, { id: sessionId }],
    attendedCount: 1,
    missedCount: 1,
    attendedMinutes: 90,
  });
});
