import { createTrainingSession } from "../../dev/stack/trainingSetup";
import { joinInstant } from "../../src/domain/instants";
import { selectRecords } from "../../src/store/selectors/records";
import { expectDeviceToEqualServer } from "./simulation/invariants";
import { reconnectDevices, setUpTeam } from "./support/team";

const team = setUpTeam();

const getServerSession = (id) => team.owner.request("GET", `/training-sessions/${id}`);
const indexPresence = (marks) =>
  Object.fromEntries(marks.map(({ userId, present }) => [userId, present]));

async function countConflicts() {
  const query = "SELECT FROM activity WHERE org_id = $1 AND activity_type = 'conflict'";
  return (await team.stack.runQuery(query, [team.orgId])).rowCount;
}

test("a whole session recorded offline arrives intact after a restart", async () => {
  const { owner, consultant, member, auditor, orgId } = team;
  const device = await team.openOfflineDevice(consultant);
  const { actions } = device;
  const values = {
    topic: "Spill response",
    trainerName: "मीरा शाह",
    date: joinInstant({ date: "2027-01-08", time: "14:00" }),
    durationMin: 45,
    invitedIds: [consultant.id, member.id, auditor.id],
  };
  const changes = {
    date: joinInstant({ date: "2027-01-08", time: "14:30" }),
    preTestPct: 40,
    postTestPct: 75,
    effectivenessNote: "Found the kit unaided",
  };
  const id = await actions.createTrainingSession(values);
  await actions.markAllPresent(id);
  await actions.markAttendance(id, auditor.id, false);
  await actions.markAttendance(id, owner.id, true);
  await actions.updateTrainingSession(id, changes);
  await actions.addFeedback(id, { rating: 5, comment: "Practical" });
  await device.restart();

  await reconnectDevices(device);

  const session = await getServerSession(id);
  expect(session).toMatchObject({
    ...values,
    ...changes,
    effectiveness: 35,
    feedback: [{ userId: consultant.id, rating: 5, comment: "Practical" }],
  });
  expect(indexPresence(session.attendance)).toEqual({
    [consultant.id]: true,
    [member.id]: true,
    [auditor.id]: false,
    [owner.id]: true,
  });
  expect(await countConflicts()).toBe(0);
  await expectDeviceToEqualServer(device, orgId);
});

describe("two offline devices", () => {
  let sessionId;
  let first;
  let second;

  beforeEach(async () => {
    sessionId = (await createTrainingSession(team.owner, team.orgId)).id;
    first = await team.openOfflineDevice(team.owner);
    second = await team.openOfflineDevice(team.consultant);
  });

  test("that mark the same person converge on one record and log the conflict", async () => {
    await first.actions.markAttendance(sessionId, team.member.id, true);
    await second.actions.markAttendance(sessionId, team.member.id, false);

    await reconnectDevices(first, second, first);

    const { attendance } = await getServerSession(sessionId);
    expect(attendance).toMatchObject([{ userId: team.member.id, present: false }]);
    for (const device of [first, second]) {
      expect([...selectRecords(device.getState()).attendance.values()]).toEqual(attendance);
    }
    expect(await countConflicts()).toBe(1);
  });

  test("that add different people at the door keep both", async () => {
    await first.actions.markAttendance(sessionId, team.member.id, true);
    await second.actions.markAttendance(sessionId, team.auditor.id, true);

    await reconnectDevices(first, second);

    expect(indexPresence((await getServerSession(sessionId)).attendance)).toEqual({
      [team.member.id]: true,
      [team.auditor.id]: true,
    });
  });
});
