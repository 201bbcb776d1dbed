import { millisecondsInHour } from "date-fns/constants";

import { createAudit, updateMeeting } from "../../dev/stack/auditSetup";
import { createTrainingSession } from "../../dev/stack/trainingSetup";
import { buildReminderPlan } from "../../src/store/selectors/assignments";
import { seedSecondClient } from "../support/clients";
import { seedStandard, seedTask } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";
import { START_INSTANT, startScenario } from "../sync/support/scenario";

let scenario;
let team;
let device;

beforeEach(async () => {
  scenario = await startScenario({ role: "member" });
  ({ team, device } = scenario);
});

const findReminder = (id) => device.notifications.listScheduled().find((item) => item.id === id);

async function listBodies() {
  await waitUntilIdle();
  return device.notifications
    .listScheduled()
    .map(({ body }) => body)
    .sort();
}

async function seedClientTask() {
  const client = await seedSecondClient(team);
  const task = await seedTask(client, { title: "Client task" });
  await scenario.actions.syncNow();
  return { client, task };
}

const OWN_BODIES = ["First task · City Lab", "Second task · City Lab"];

test("covers the tasks of an organisation that was never opened", async () => {
  await seedClientTask();
  expect(await listBodies()).toEqual(["Client task · Apex Castings", ...OWN_BODIES]);
});

test("describes a meeting with its type, local time and audit", async () => {
  const standard = await seedStandard(team);
  const audit = await createAudit(team.owner, team.orgId, { standardIds: [standard.id] });
  const { id } = await updateMeeting(team.owner, audit, "opening", {
    scheduledAt: new Date(2027, 0, 19, 10, 30).toISOString(),
    attendeeIds: [team.member.id],
  });
  await waitUntilIdle();
  expect(findReminder(id)).toMatchObject({
    title: "Opening meeting at 10:30",
    body: "Q1 internal audit · City Lab",
    triggerAtMs: new Date(2027, 0, 19, 9, 30).getTime(),
  });
});

test("describes a training session with its local time and topic", async () => {
  const values = { invitedIds: [team.member.id] };
  const { id } = await createTrainingSession(team.owner, team.orgId, values);
  await waitUntilIdle();
  expect(findReminder(id)).toMatchObject({
    title: "Training at 14:00",
    body: "Spill response · City Lab",
  });
});

test("counts the tasks that share a reminder", async () => {
  await seedTask(team);
  await seedTask(team);
  await waitUntilIdle();
  expect(device.notifications.listScheduled()).toMatchObject([
    { title: "4 tasks due tomorrow", body: "City Lab", data: { assignment: null } },
  ]);
});

test("follows a new due date", async () => {
  await team.owner.request("PATCH", `/tasks/${scenario.task.id}`, { dueDate: "2027-02-10" });
  await waitUntilIdle();
  expect(findReminder(scenario.task.id).triggerAtMs).toBe(new Date(2027, 1, 9, 9).getTime());
});

test("does not reschedule unchanged reminders", async () => {
  const { schedule } = device.services.notifications;
  schedule.mockClear();
  await team.owner.request("PATCH", `/tasks/${scenario.task.id}`, { title: "Renamed task" });
  await waitUntilIdle();
  expect(schedule.mock.calls.map(([{ id }]) => id)).toEqual([scenario.task.id]);
});

test("cancels the reminder of a task that is submitted offline", async () => {
  await scenario.setOffline(true);
  await scenario.addPhoto(scenario.task.id);
  await scenario.actions.submitTask(scenario.task.id);
  expect(await listBodies()).toEqual(["Second task · City Lab"]);
});

test("cancels the reminders of an organisation that removed the user", async () => {
  const { client } = await seedClientTask();
  await team.owner.request("DELETE", `/orgs/${client.orgId}/members/${team.member.id}`);
  await scenario.actions.syncNow();
  expect(await listBodies()).toEqual(OWN_BODIES);
});

test("a disabled kind stays disabled after a restart", async () => {
  await scenario.actions.updatePreferences({ remindsOfTasks: false });
  await scenario.restart();
  expect(await listBodies()).toEqual([]);
});

test("enabling a kind again schedules its reminders", async () => {
  await scenario.actions.updatePreferences({ remindsOfTasks: false });
  await waitUntilIdle();
  await scenario.actions.updatePreferences({ remindsOfTasks: true });
  expect(await listBodies()).toEqual(OWN_BODIES);
});

test("keeps every organisation's reminders through an offline restart", async () => {
  await seedClientTask();
  await scenario.setOffline(true);
  await scenario.restart();
  expect(await listBodies()).toHaveLength(3);
});

test("schedules everything again at launch, in case the system dropped the alarms", async () => {
  const { schedule } = device.services.notifications;
  schedule.mockClear();
  await scenario.restart();
  expect(schedule).toHaveBeenCalledTimes(2);
});

test("sign-out cancels them", async () => {
  await scenario.auth.actions.signOut();
  expect(await listBodies()).toEqual([]);
});

test("sign-out dismisses the delivered ones", async () => {
  device.services.notifications.dismissDelivered.mockClear();
  await scenario.auth.actions.signOut();
  await waitUntilIdle();
  expect(device.services.notifications.dismissDelivered).toHaveBeenCalled();
});

test("an expired session cancels them", async () => {
  device.setSwitches({ refusalStatus: 401 });
  await scenario.actions.syncNow();
  expect(await listBodies()).toEqual([]);
});

test("the next user gets none of them", async () => {
  await scenario.auth.actions.signOut();
  await scenario.signIn(team.owner);
  expect(await listBodies()).toEqual([]);
});

test("follows a permission that changes in the system's settings", async () => {
  device.notifications.setPermission("denied");
  device.setForeground(true);
  expect(await listBodies()).toEqual([]);
  device.notifications.setPermission("granted");
  device.setForeground(true);
  expect(await listBodies()).toEqual(OWN_BODIES);
});

test("one refused notification does not stop the others", async () => {
  await scenario.actions.updatePreferences({ remindsOfTasks: false });
  await waitUntilIdle();
  device.services.notifications.schedule.mockRejectedValueOnce(new Error("timeInterval <= 0"));
  await scenario.actions.updatePreferences({ remindsOfTasks: true });
  expect(await listBodies()).toHaveLength(1);
});

test("compensates for a device clock that is behind the server's", async () => {
  const lagMs = 600_000;
  const { triggerAtMs } = findReminder(scenario.task.id);
  const serverTime = new Date(Date.parse(START_INSTANT) + lagMs).toISOString();
  device.intercept(async ({ path }, send) => {
    const response = await send();
    if (!path.endsWith("/changes")) return response;
    const page = typeof response.data === "string" ? JSON.parse(response.data) : response.data;
    return { ...response, data: { ...page, serverTime } };
  });
  await scenario.actions.syncNow();
  await waitUntilIdle();
  expect(findReminder(scenario.task.id).triggerAtMs).toBe(triggerAtMs - lagMs);
});

test("keeps a reminder that is in the past only by a device clock that is ahead", () => {
  const session = { id: "session", kind: "trainingSessions", date: START_INSTANT };
  const { preferences } = scenario.getState();
  expect(buildReminderPlan([session], preferences, -2 * millisecondsInHour)).toHaveLength(1);
});
