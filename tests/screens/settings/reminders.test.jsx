import { screen } from "@testing-library/react-native";

import { createAudit, updateMeeting } from "../../../dev/stack/auditSetup";
import { createTrainingSession } from "../../../dev/stack/trainingSetup";
import { seedSecondClient } from "../../support/clients";
import { createFakeServices } from "../../support/fakeServices";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { openTasksTab, setOffline, TASK_TITLE } from "../../support/taskScreens";

const PROMPT_TITLE = "Get reminders on this phone";
let team;
let device;

beforeEach(async () => {
  team = await seedTeam();
  device = createFakeServices(team.api);
});

const launchApp = (role = "member") => renderApp(team, { role, device });
const getHeading = (name) => screen.getByRole("heading", { name });

function tapReminder(reminder = device.notifications.listScheduled()[0]) {
  return applyChange(() => device.notifications.tap(reminder));
}

describe("the permission", () => {
  test("is not offered while no reminder is planned", async () => {
    device.notifications.setPermission("undetermined");
    await launchApp();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("is requested only when the user turns reminders on", async () => {
    device.notifications.setPermission("undetermined");
    await seedTask(team);
    await launchApp();
    expect(device.services.notifications.requestPermission).not.toHaveBeenCalled();
    await pressButton("Turn on reminders");
    expect(device.notifications.listScheduled()).toHaveLength(1);
  });

  test("is not offered again after Not now", async () => {
    device.notifications.setPermission("undetermined");
    await seedTask(team);
    const { restart } = await launchApp();
    await pressButton("Not now");
    await restart();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("when denied, Settings links to the system's", async () => {
    device.notifications.setPermission("denied");
    await launchApp();
    await pressButton("Settings");
    await pressButton("Open phone settings");
    expect(device.services.notifications.openSystemSettings).toHaveBeenCalled();
  });

  test("when denied, the tab badge still counts", async () => {
    device.notifications.setPermission("denied");
    await seedTask(team, { status: "rejected" });
    await launchApp();
    expect(screen.getByLabelText("My tasks, 1 waiting for you")).toBeOnTheScreen();
  });
});

test("Settings has the exact-alarm row where the system requires that consent", async () => {
  device.services.notifications.needsExactAlarmConsent = true;
  await launchApp();
  await pressButton("Settings");
  expect(screen.getByRole("button", { name: /Reminders arriving late/ })).toBeOnTheScreen();
});

test("a switch turns its kind of reminder off", async () => {
  await seedTask(team);
  await launchApp();
  await pressButton("Settings");
  await pressControl("switch", /Tasks/);
  expect(screen.getByRole("switch", { name: /Tasks/ })).not.toBeChecked();
  expect(device.notifications.listScheduled()).toEqual([]);
});

describe("tapping a reminder", () => {
  test("opens a training session", async () => {
    await createTrainingSession(team.owner, team.orgId, { invitedIds: [team.member.id] });
    await launchApp();
    await tapReminder();
    expect(getHeading("Spill response")).toBeOnTheScreen();
  });

  test("opens a Member's meeting", async () => {
    const standard = await seedStandard(team);
    const audit = await createAudit(team.owner, team.orgId, { standardIds: [standard.id] });
    const values = { scheduledAt: "2999-01-19T10:30:00Z", attendeeIds: [team.member.id] };
    await updateMeeting(team.owner, audit, "opening", values);
    await launchApp();
    await tapReminder();
    expect(getHeading(/Opening/)).toBeOnTheScreen();
  });

  test("opens a task of another organisation, above that organisation's tabs", async () => {
    await seedTask(await seedSecondClient(team));
    await launchApp();
    await tapReminder();
    expect(getHeading(TASK_TITLE)).toBeOnTheScreen();
    await pressButton("Back");
    expect(screen.getByLabelText("Apex Castings, switch organisation")).toBeOnTheScreen();
  });

  test("opens it from a cold start", async () => {
    const { id, orgId } = await seedTask(await seedSecondClient(team));
    const assignment = { id, orgId, kind: "tasks" };
    device.notifications.tap({ data: { userId: team.member.id, assignment } });
    await launchApp();
    expect(await screen.findByRole("heading", { name: TASK_TITLE })).toBeOnTheScreen();
  });

  test("offline, waits for a connection if the organisation was never opened", async () => {
    await seedTask(await seedSecondClient(team));
    await launchApp();
    await setOffline(device, true);
    await tapReminder();
    expect(getHeading("This isn't on your phone yet")).toBeOnTheScreen();
    await setOffline(device, false);
    expect(getHeading(TASK_TITLE)).toBeOnTheScreen();
  });

  test("shows the deleted state when the task has been deleted", async () => {
    const task = await seedTask(await seedSecondClient(team));
    await launchApp();
    await team.owner.request("DELETE", `/tasks/${task.id}`);
    await tapReminder();
    expect(getHeading("This task was deleted")).toBeOnTheScreen();
  });

  test("ends at Organisations when the user has been removed", async () => {
    const client = await seedSecondClient(team);
    await seedTask(client);
    await launchApp();
    await team.owner.request("DELETE", `/orgs/${client.orgId}/members/${team.member.id}`);
    await tapReminder();
    expect(getHeading("Organisations")).toBeOnTheScreen();
  });

  test("asks before it discards an open form", async () => {
    await seedTask(await seedSecondClient(team), { assignee: team.owner });
    await launchApp("owner");
    await openTasksTab();
    await pressButton("New task");
    await enterText("Title", "Half a title");
    await tapReminder();
    await pressButton("Discard");
    expect(getHeading(TASK_TITLE)).toBeOnTheScreen();
  });

  test("opens the list for a reminder of many tasks", async () => {
    await Promise.all([1, 2, 3, 4].map(() => seedTask(team)));
    await launchApp();
    await tapReminder();
    expect(screen.getByText("My tasks · 4")).toBeOnTheScreen();
  });

  test("ignores one that was for another user", async () => {
    await seedTask(team);
    await launchApp();
    const [{ data }] = device.notifications.listScheduled();
    await tapReminder({ data: { ...data, userId: team.owner.id } });
    expect(screen.queryByRole("heading", { name: TASK_TITLE })).toBeNull();
  });
});
