import { selectAllTaskItems, selectAssignments } from "../../src/store/selectors/assignments";
import { seedSecondClient } from "../support/clients";
import { seedTask } from "../support/seed";
import { waitUntilIdle } from "../support/startApp";
import { advanceTime, createErrorResponse, isWrite, startScenario } from "../sync/support/scenario";

let scenario;
let team;
let client;
let review;

beforeEach(async () => {
  scenario = await startScenario({ role: "consultant" });
  team = scenario.team;
  client = await seedSecondClient(team);
  review = await seedTask(team, { title: "Lab review", status: "submitted" });
  await seedTask(client, { title: "Client task", assignee: team.consultant });
  await scenario.actions.syncNow();
});

const isAssignmentRequest = ({ path }) => path === "/me/assignments";

function listTitles() {
  return selectAssignments(scenario.getState())
    .map(({ title }) => title)
    .sort();
}

function acceptReview() {
  const { id, submissionEventId } = review;
  return scenario.actions.reviewTask(id, { toStatus: "accepted", submissionEventId });
}

test("covers every organisation after an offline restart", async () => {
  await scenario.setOffline(true);
  await scenario.restart();
  expect(listTitles()).toEqual(["Client task", "Lab review"]);
});

test("includes a task created offline", async () => {
  await scenario.setOffline(true);
  const values = { title: "New task", assigneeId: team.consultant.id, dueDate: "2027-02-01" };
  await scenario.actions.createTask(values);
  expect(listTitles()).toContain("New task");
});

test("an offline review stays done after switching organisation and restarting", async () => {
  await scenario.setOffline(true);
  await acceptReview();
  await scenario.openOrganisation(client.orgId);
  await scenario.restart();
  expect(listTitles()).toEqual(["Client task"]);
});

test("a refresh does not restore a review that is still being sent", async () => {
  scenario.holdMatching(isWrite);
  await acceptReview();
  await scenario.openOrganisation(client.orgId);
  await scenario.actions.refreshOrganisations();
  expect(listTitles()).toEqual(["Client task"]);
});

test("a response from before a review does not restore it", async () => {
  const release = scenario.holdMatching(isAssignmentRequest, { isSentFirst: true });
  scenario.actions.refreshOrganisations();
  await waitUntilIdle();
  await acceptReview();
  await waitUntilIdle();
  await scenario.openOrganisation(client.orgId);
  await release();
  expect(listTitles()).toEqual(["Client task"]);
});

test("a review that the server refuses returns to the list", async () => {
  await scenario.setOffline(true);
  await acceptReview();
  await scenario.openOrganisation(client.orgId);
  scenario.interceptMatching(isWrite, () => createErrorResponse(409, "submission_changed"));
  await scenario.setOffline(false);
  expect(listTitles()).toEqual(["Client task", "Lab review"]);
});

test("an organisation's older cache does not hide newer assignments", async () => {
  await scenario.openOrganisation(client.orgId);
  await advanceTime(1000);
  await seedTask(team, { title: "Newer task", assignee: team.consultant });
  await scenario.actions.refreshOrganisations();
  await scenario.setOffline(true);
  await scenario.openOrganisation(team.orgId);
  await acceptReview();
  expect(listTitles()).toEqual(["Client task", "Newer task"]);
});

test("removal from an organisation erases its assignments from storage", async () => {
  await team.owner.request("DELETE", `/orgs/${client.orgId}/members/${team.consultant.id}`);
  scenario.interceptMatching(isAssignmentRequest, () => createErrorResponse(503, "unavailable"));
  await scenario.actions.syncNow();
  await waitUntilIdle();
  const { storage } = scenario.device.services;
  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(
    "Client task",
  );
});

test("groups each task by its own organisation's date", async () => {
  await seedTask(team, { assignee: team.consultant, dueDate: "2027-01-10" });
  await seedTask(client, { assignee: team.consultant, dueDate: "2027-01-10" });
  await scenario.actions.syncNow();
  const state = scenario.getState();
  const organisations = state.organisations.map((item) =>
    item.id === client.orgId ? { ...item, utcOffsetMinutes: 13 * 60 } : item,
  );
  const items = selectAllTaskItems({ ...state, organisations }).slice(0, 4);
  expect(items.map((item) => item.group ?? item.assignment.organisationName)).toEqual([
    "overdue",
    "Apex Castings",
    "today",
    "City Lab",
  ]);
});
