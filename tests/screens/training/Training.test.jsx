import { screen } from "@testing-library/react-native";

import { chooseMenuItem, openTab, pressButton } from "../../support/interactions";
import { createFakeServices } from "../../support/fakeServices";
import { renderApp } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";
import { getTexts } from "../../support/taskScreens";
import { renderTrainingTab, seedSession } from "../../support/trainingScreens";

const getButton = (name) => screen.getByRole("button", { name });

let team;

beforeEach(async () => {
  team = await seedTeam();
});

test("upcoming sessions come soonest first, then past ones latest first", async () => {
  for (const inDays of [-9, 5, -2, 2]) await seedSession(team, { inDays, topic: `Day ${inDays}` });
  await renderTrainingTab(team, "auditor");

  expect(getTexts(/^(Upcoming|Past|Day .*)$/)).toEqual([
    "Upcoming",
    "Day 2",
    "Day 5",
    "Past",
    "Day -2",
    "Day -9",
  ]);
});

test("a Member's empty list is read-only", async () => {
  await renderTrainingTab(team, "member");

  expect(screen.getByText(/once an Owner or a Consultant schedules/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New session" })).toBeNull();
});

test("a row asks someone who was present for feedback", async () => {
  await seedSession(team, { inDays: -1, presence: { member: true } });
  await renderTrainingTab(team, "member");

  expect(screen.getByRole("button", { name: /Spill response/ })).toHaveTextContent(
    /1 of 2 present.*Give feedback/,
  );
});

test("the dashboard's next training opens its session", async () => {
  await seedSession(team, { inDays: -1, topic: "Ended" });
  await seedSession(team, { inDays: 3 });
  await renderApp(team, { role: "member" });

  expect(getButton(/^Next training/)).toHaveTextContent(/Spill response.*In 3 days/);
  await pressButton(/^Next training/);

  expect(screen.getByRole("heading", { name: "Attendance" })).toBeOnTheScreen();
});

test("Retry loads the sessions after a failed first pull", async () => {
  await seedSession(team);
  const device = createFakeServices(team.api);
  await renderApp(team, { role: "member", device, orgId: null });
  device.intercept(({ path }, send) =>
    path.endsWith("/changes") ? Promise.reject(new Error("ECONNRESET")) : send(),
  );
  await pressButton(/City Lab/);
  await openTab("Training");
  device.intercept(null);

  await pressButton("Retry");

  expect(getButton(/Spill response/)).toBeOnTheScreen();
});

describe("training history", () => {
  beforeEach(async () => {
    await seedSession(team, { inDays: -2, durationMin: 90, presence: { member: true } });
    await seedSession(team, { inDays: -1, topic: "Hand hygiene", presence: { member: false } });
  });

  test("a Member opens their own from Training", async () => {
    await renderTrainingTab(team, "member");

    await pressButton("1 session attended · 1 h 30 min");

    expect(screen.getByRole("heading", { name: "Priya Sharma" })).toBeOnTheScreen();
  });

  test("an Auditor opens a colleague's from Members", async () => {
    await renderApp(team, { role: "auditor" });
    await pressButton("Members");

    await chooseMenuItem("Options for Priya Sharma", "Training history");

    expect(getButton("Spill response")).toHaveTextContent(/Present/);
    expect(getButton("Hand hygiene")).toHaveTextContent(/Absent/);
  });

  test("a former member's opens from a session's attendance", async () => {
    await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`);
    await renderTrainingTab(team, "owner");
    await pressButton(/Spill response/);

    await pressButton("Training history of Priya Sharma");

    expect(getButton("Hand hygiene")).toHaveTextContent(/Absent/);
  });

  test("is empty for someone who was never on a list", async () => {
    await renderTrainingTab(team, "owner");

    await pressButton(/My training history/);

    expect(screen.getByText("No training on record")).toBeOnTheScreen();
  });
});
