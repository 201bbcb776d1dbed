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

test("filters by assignee until the filter is removed", async () => {
  await renderAllTasks();
  await applyFilter("Assignee", /Arjun Rao/);
  expect(getTitles()).toEqual(["Task C"]);
  await pressButton("Remove filter: Arjun Rao");
  expect(getTitles()).toHaveLength(3);
});

test("filters by standard", async () => {
  await renderAllTasks();
  await applyFilter("Standard", /Quality manual/);
  expect(getTitles()).toEqual(["Task A"]);
});

test("offers a way out of no match", async () => {
  await renderAllTasks();
  await applyFilter("Standard", /Quality manual/);
  await enterText("Find a task", "zebra");
  await pressButton("Clear search and filters");
  expect(getTitles()).toHaveLength(3);
});

test("reassigns the selection, and says that a submitted task is skipped", async () => {
  await renderAllTasks();
  await pressButton("Select");
  await pressButton("Select all 3");
  await pressButton("Reassign");
  expect(screen.getByText("1 task is skipped: already submitted or accepted.")).toBeOnTheScreen();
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

test("says why a selection of submitted tasks cannot be reassigned", async () => {
  await renderAllTasks();
  await pressButton("Select");
  await pressControl("checkbox", /Task B/);
  expect(screen.getByRole("button", { name: "Reassign" })).toBeDisabled();
  expect(screen.getByText("Submitted tasks can't be reassigned.")).toBeOnTheScreen();
});

test("a task that someone deletes leaves the selection", async () => {
  await renderAllTasks();
  await pressButton("Select");
  await pressButton("Select all 3");
  await applyChange(() => team.consultant.request("DELETE", `/tasks/${openTask.id}`));
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("an Auditor cannot select", async () => {
  await renderAllTasks("auditor");
  expect(screen.queryByRole("button", { name: "Select" })).toBeNull();
});
