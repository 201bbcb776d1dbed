import { fireEvent, screen } from "@testing-library/react-native";

import { transitionTask } from "../../../dev/stack/apiSetup";
import { pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { createEvidenceFile, seedStandard, seedTask, seedTeam } from "../../support/seed";
import { TASK_TITLE, getTexts, openTasksTab } from "../../support/taskScreens";

const TITLE_PATTERN = /^Task /;

let team;

beforeEach(async () => {
  team = await seedTeam();
});

async function renderTasks(role) {
  await renderApp(team, { role });
  await openTasksTab();
}

test("groups and sorts the tasks by due date", async () => {
  for (const [title, dueInDays] of Object.entries({ D: 30, A: -2, C: 3, B: 0 })) {
    await seedTask(team, { title: `Task ${title}`, dueInDays });
  }
  await renderTasks("member");
  expect(getTexts(/^(Task .|Overdue|Today|This week|Later)$/)).toEqual([
    ...["Overdue", "Task A", "Today", "Task B"],
    ...["This week", "Task C", "Later", "Task D"],
  ]);
});

test("shows a task's status, code, due text, priority and file count", async () => {
  const { requirements } = await seedStandard(team);
  await seedTask(team, {
    status: "in_progress",
    requirementIds: [requirements[0].id, requirements[1].id],
    dueInDays: -2,
    priority: "high",
    files: [createEvidenceFile()],
  });
  await renderTasks("member");
  const row = screen.getByRole("button", { name: new RegExp(TASK_TITLE) });
  expect(row).toHaveTextContent(/In progress.*1\.1 \+1.*2 days overdue.*High/);
  expect(screen.getByLabelText("1 file")).toBeOnTheScreen();
});

test("opens a task once on a double tap", async () => {
  await seedTask(team);
  await renderTasks("member");
  const row = screen.getByRole("button", { name: new RegExp(TASK_TITLE) });
  await applyChange(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Filters" })).toBeOnTheScreen();
});

test("lists only the tasks of the chosen status", async () => {
  await seedTask(team, { title: "Task open" });
  await seedTask(team, { title: "Task rejected", status: "rejected" });
  await renderTasks("member");
  await pressControl("radio", "Rejected 1");
  expect(getTexts(TITLE_PATTERN)).toEqual(["Task rejected"]);
});

test("shows an empty state when no task matches the filter", async () => {
  await seedTask(team);
  await renderTasks("member");
  await pressControl("radio", "Overdue 0");
  expect(screen.getByText("Nothing is overdue.")).toBeOnTheScreen();
});

test("excludes the reviewer's own submission from To review", async () => {
  await seedTask(team, { title: "Task of the member", status: "submitted" });
  await seedTask(team, { title: "Task of mine", status: "submitted", assignee: team.consultant });
  await renderTasks("consultant");
  await pressButton("To review · 1");
  expect(getTexts(TITLE_PATTERN)).toEqual(["Task of the member"]);
});

test("opens the first view that has a task", async () => {
  await seedTask(team);
  await renderTasks("owner");
  expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
});

test("stays on To review after its last task is accepted", async () => {
  const task = await seedTask(team, { status: "submitted" });
  await renderTasks("auditor");
  await applyChange(() => transitionTask(team.owner, task, "accepted"));
  expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});

test("starts the review queue from the Awaiting review filter", async () => {
  await seedTask(team, { status: "submitted" });
  await renderTasks("owner");
  await pressButton("All");
  await pressControl("radio", "Awaiting review 1");
  await pressButton(new RegExp(TASK_TITLE));
  expect(screen.getByRole("heading", { name: "Review · 1 left" })).toBeOnTheScreen();
});

test("lists accepted tasks with the latest due date first", async () => {
  await seedTask(team, { title: "Task A", status: "accepted", dueInDays: 1 });
  await seedTask(team, { title: "Task B", status: "accepted", dueInDays: 2 });
  await renderTasks("owner");
  expect(getTexts(TITLE_PATTERN)).toEqual(["Task B", "Task A"]);
});

test.each(["member", "auditor"])("offers no New task to the role %s", async (role) => {
  await renderTasks(role);
  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New task" })).toBeNull();
});

test("shows a task that someone assigns while the list is open", async () => {
  await renderTasks("member");
  await applyChange(() => seedTask(team));
  expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
});

test("filters the tasks that need a new assignee", async () => {
  await seedTask(team, { title: "Task of the member" });
  await seedTask(team, { title: "Task of the consultant", assignee: team.consultant });
  await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`);
  await renderTasks("owner");
  await pressButton("All");
  await pressControl("radio", "Needs a new assignee 1");
  expect(getTexts(TITLE_PATTERN)).toEqual(["Task of the member"]);
});

describe("a Member who presses a count on the dashboard", () => {
  beforeEach(async () => {
    await seedStandard(team);
    await seedTask(team, { title: "Task of mine", dueInDays: 1 });
    await seedTask(team, { title: "Task of a colleague", assignee: team.owner });
    await seedTask(team, { title: "Task submitted", status: "submitted" });
    await renderApp(team, { role: "member" });
    await pressButton("2 Open");
  });

  test("sees exactly the tasks that it counts", () => {
    expect(getTexts(TITLE_PATTERN)).toEqual(["Task of mine", "Task of a colleague"]);
  });

  test("returns to their own tasks with the tab", async () => {
    await openTasksTab();
    expect(getTexts(TITLE_PATTERN)).toEqual(["Task of mine"]);
  });

  test("gets a read-only view of a colleague's task", async () => {
    await pressButton(/Task of a colleague/);
    expect(screen.getByText("This is a colleague's task")).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: /Evidence|History/ })).toBeNull();
    expect(screen.queryByRole("button", { name: /comment|Submit|More options/ })).toBeNull();
  });
});
