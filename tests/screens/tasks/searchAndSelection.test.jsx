import { screen } from "@testing-library/react-native";

import { formatLongDate } from "../../../src/lib/format";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { getServerTask, getTexts, openTasksTab } from "../../support/taskScreens";

const TODAY = new Date().toISOString().slice(0, 10);

let team;
let openTask;
let submittedTask;

beforeEach(async () => {
  team = await seedTeam();
  const { requirements } = await seedStandard(team);
  openTask = await seedTask(team, { title: "Task A", requirementIds: [requirements[2].id] });
  submittedTask = await seedTask(team, { title: "Task B", status: "submitted", dueInDays: 8 });
  await seedTask(team, { title: "Task C", assignee: team.consultant, dueInDays: 9 });
});

const getTitles = () => getTexts(/^Task .$/);

async function renderAllTasks(role = "owner") {
  await renderApp(team, { role });
  await openTasksTab();
  await pressButton("All");
}

async function selectAllTasks() {
  await renderAllTasks();
  await pressButton("Select");
  await pressButton("Select all 3");
}

async function applyFilter(label, optionName) {
  await pressButton("Filters");
  await pressButton(new RegExp(`^${label}:`));
  await pressControl("radio", optionName);
  await pressButton("Show tasks");
}

test("finds a task by its requirement's code", async () => {
  await renderAllTasks();
  await enterText("Find a task", "1.3");
  expect(getTitles()).toEqual(["Task A"]);
  expect(screen.getByRole("radio", { name: "Any status 1" })).toBeOnTheScreen();
});

test("filters by assignee", async () => {
  await renderAllTasks();
  await applyFilter("Assignee", /Arjun Rao/);
  expect(getTitles()).toEqual(["Task C"]);
});

test("removes a filter with its chip", async () => {
  await renderAllTasks();
  await applyFilter("Assignee", /Arjun Rao/);
  await pressButton("Remove filter: Arjun Rao");
  expect(getTitles()).toHaveLength(3);
});

test("filters by standard", async () => {
  await renderAllTasks();
  await applyFilter("Standard", /Quality manual/);
  expect(getTitles()).toEqual(["Task A"]);
});

test("clears the query and filters from the no-match state", async () => {
  await renderAllTasks();
  await applyFilter("Standard", /Quality manual/);
  await enterText("Find a task", "zebra");
  await pressButton("Clear search and filters");
  expect(getTitles()).toHaveLength(3);
});

test("warns that a reassignment skips submitted tasks", async () => {
  await selectAllTasks();
  await pressButton("Reassign");
  expect(
    screen.getByText("1 task is skipped: already awaiting review or accepted."),
  ).toBeOnTheScreen();
});

test("reassigns the selected tasks that are not submitted", async () => {
  await selectAllTasks();
  await pressButton("Reassign");
  await pressButton(/^Assignee/);
  await pressControl("radio", /Meera Nair/);
  await pressButton("Reassign");

  expect(getServerTask(team, openTask.id).assigneeId).toBe(team.owner.id);
  expect(getServerTask(team, submittedTask.id).assigneeId).toBe(team.member.id);
});

test("reschedules only the selected tasks", async () => {
  await renderAllTasks();
  await pressButton("Select");
  await pressControl("checkbox", /Task B/);
  await pressButton("Reschedule");
  await pressButton(/^Due date/);
  await pressButton(new RegExp(formatLongDate(TODAY)));
  await pressButton("Reschedule");

  expect(getServerTask(team, submittedTask.id).dueDate).toBe(TODAY);
  expect(getServerTask(team, openTask.id).dueDate).toBe(openTask.dueDate);
});

test("disables Reassign, with the reason, for a selection of submitted tasks", async () => {
  await renderAllTasks();
  await pressButton("Select");
  await pressControl("checkbox", /Task B/);
  expect(screen.getByRole("button", { name: "Reassign" })).toBeDisabled();
  expect(screen.getByText("Tasks awaiting review can't be reassigned.")).toBeOnTheScreen();
});

test("removes a deleted task from the selection", async () => {
  await selectAllTasks();
  await applyChange(() => team.consultant.request("DELETE", `/tasks/${openTask.id}`));
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("an Auditor cannot select", async () => {
  await renderAllTasks("auditor");
  expect(screen.queryByRole("button", { name: "Select" })).toBeNull();
});
