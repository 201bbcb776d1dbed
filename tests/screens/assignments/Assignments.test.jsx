import { screen, waitFor } from "@testing-library/react-native";

import { seedSecondClient } from "../../support/clients";
import { createFakeServices } from "../../support/fakeServices";
import { enterText, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { seedTask, seedTeam } from "../../support/seed";
import { getTexts, openTasksTab } from "../../support/taskScreens";

let team;
let client;

beforeEach(async () => {
  team = await seedTeam();
  client = await seedSecondClient(team);
});

afterEach(() => jest.useRealTimers());

const getHeading = (name) => screen.getByRole("heading", { name });
const getAcceptButton = () => screen.getByRole("button", { name: "Accept" });

function seedReview(target, title, dueInDays) {
  return seedTask(target, { title, dueInDays, status: "submitted" });
}

async function openList(device) {
  await renderApp(team, { role: "consultant", orgId: null, device });
  await pressButton(/All my work/);
}

async function acceptEvidence() {
  await waitFor(() => expect(getAcceptButton()).toBeEnabled());
  await pressButton("Accept");
}

test("lists the tasks of all organisations by due date", async () => {
  await seedTask(team, { title: "Task at the lab", assignee: team.consultant, dueInDays: 3 });
  await seedTask(client, { title: "Task at Apex", assignee: team.consultant, dueInDays: 2 });
  await openList();
  expect(getTexts(/^Task at/)).toEqual(["Task at Apex", "Task at the lab"]);
});

test("Back from a task returns to the list", async () => {
  await seedTask(client, { title: "Task at Apex", assignee: team.consultant });
  await openList();
  await pressButton(/Task at Apex/);
  expect(getHeading("Task at Apex")).toBeOnTheScreen();
  await pressButton("Back");
  expect(getHeading("All my work")).toBeOnTheScreen();
});

test("offers Retry when the list has never loaded", async () => {
  const device = createFakeServices(team.api);
  device.intercept(({ path }, send) =>
    path === "/me/assignments" ? Promise.reject(new Error("No response")) : send(),
  );
  await openList(device);
  device.intercept(null);
  await pressButton("Retry");
  expect(getHeading("Nothing to do")).toBeOnTheScreen();
});

test("reviews lead from one organisation to the next, and then end", async () => {
  await seedReview(client, "Review at Apex", 5);
  await seedReview(team, "Review at the lab", 2);
  await openList();
  await pressButton(/Review at Apex/);
  await acceptEvidence();
  expect(getHeading("Review at the lab")).toBeOnTheScreen();
  await acceptEvidence();
  expect(screen.getByText("That was the last one")).toBeOnTheScreen();
  await pressButton("Done");
  expect(getHeading("Nothing to review")).toBeOnTheScreen();
});

describe("from an organisation's To review", () => {
  async function openFirstReview(listName = /^To review/) {
    await seedReview(team, "First review", 2);
    await seedReview(team, "Second review", 3);
    await seedReview(client, "Review at Apex", 1);
    await renderApp(team, { role: "consultant" });
    await openTasksTab();
    await pressButton(listName);
    await pressButton(/First review/);
  }

  test("a rejection opens the next review", async () => {
    await openFirstReview();
    await pressButton("Reject");
    await enterText("What needs to change?", "Unsigned");
    await pressButton("Reject");
    expect(getHeading("Second review")).toBeOnTheScreen();
  });

  test("the last review ends there, without leaving the organisation", async () => {
    await openFirstReview();
    await acceptEvidence();
    await acceptEvidence();
    await pressButton("Done");
    expect(getHeading("Nothing to review")).toBeOnTheScreen();
  });

  test("a double tap does not accept the next task", async () => {
    await openFirstReview();
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    await pressButton("Accept");
    expect(getAcceptButton()).toBeDisabled();
  });

  test("a review from another list stays on its task", async () => {
    await openFirstReview("All");
    await acceptEvidence();
    expect(getHeading("First review")).toBeOnTheScreen();
  });
});
