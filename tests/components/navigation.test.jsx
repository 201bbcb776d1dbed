import { fireEvent, screen } from "@testing-library/react-native";

import { createTrainingSession } from "../../dev/stack/trainingSetup";
import { mockBackButton } from "../support/backButton";
import { seedSecondClient } from "../support/clients";
import { enterText, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/renderApp";
import { seedStandard, seedTeam } from "../support/seed";

let team;

beforeEach(async () => {
  team = await seedTeam();
});

const queryTabBar = () => screen.queryByLabelText("Dashboard");
const querySwitcher = () => screen.queryByRole("button", { name: /switch organisation/ });

// By its label, because a segment of the Dashboard is also a button named "Standards".
const openStandardsTab = () =>
  applyChange(() => fireEvent.press(screen.getByLabelText("Standards")));

async function openStandardFromDashboard(role) {
  await seedStandard(team);
  await renderApp(team, { role });
  await pressButton(/Quality manual/);
}

async function tapTrainingReminder(client) {
  const session = await createTrainingSession(client.owner, client.orgId, {
    topic: "Spill response",
    invitedIds: [team.member.id],
  });
  const { device } = await renderApp(team, { role: "member" });
  const assignment = { id: session.id, orgId: client.orgId, kind: "trainingSessions" };
  await applyChange(() =>
    device.notifications.tap({ data: { userId: team.member.id, assignment } }),
  );
}

test("a standard keeps the tab bar, also for a Member, who has no Standards tab", async () => {
  await openStandardFromDashboard("member");
  expect(screen.getByRole("heading", { name: "QMS" })).toBeOnTheScreen();
  expect(queryTabBar()).toBeOnTheScreen();
});

test("Android's back button returns from a standard to the Dashboard that opened it", async () => {
  const pressBackButton = mockBackButton();
  await openStandardFromDashboard("owner");
  await pressBackButton();
  expect(screen.getByRole("button", { name: "Overview" })).toBeOnTheScreen();
});

test("a new standard replaces its form inside the tab", async () => {
  await renderApp(team, { role: "owner" });
  await openStandardsTab();
  await pressButton("Add standard");
  await enterText("Code", "QMS");
  await enterText("Title", "Quality manual");
  await pressButton("Add standard");
  expect(screen.getByRole("heading", { name: "QMS" })).toBeOnTheScreen();
  expect(queryTabBar()).toBeOnTheScreen();
});

test("losing the Standards tab while on a standard opens the Dashboard", async () => {
  await seedStandard(team);
  await renderApp(team, { role: "consultant" });
  await openStandardsTab();
  await pressButton(/Quality manual/);
  const memberPath = `/orgs/${team.orgId}/members/${team.consultant.id}`;
  await applyChange(() => team.owner.request("PATCH", memberPath, { role: "member" }));
  expect(querySwitcher()).toBeOnTheScreen();
});

test("a form is blocked when the user's role loses the permission to save it", async () => {
  await renderApp(team, { role: "consultant" });
  await openStandardsTab();
  await pressButton("Add standard");
  const memberPath = `/orgs/${team.orgId}/members/${team.consultant.id}`;
  await applyChange(() => team.owner.request("PATCH", memberPath, { role: "auditor" }));
  expect(screen.getByText("Your role no longer allows this")).toBeOnTheScreen();
});

test.each([
  ["the open organisation", async () => team],
  ["another organisation", () => seedSecondClient(team)],
])("a training reminder of %s opens the session with the tab bar", async (_, getClient) => {
  await tapTrainingReminder(await getClient());
  expect(screen.getByRole("heading", { name: "Spill response" })).toBeOnTheScreen();
  expect(queryTabBar()).toBeOnTheScreen();
});
