import { screen } from "@testing-library/react-native";

import { submitTask } from "../../../dev/stack/apiSetup";
import { formatLongDate } from "../../../src/lib/format";
import { chooseMenuItem, enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { openTask, openTasksTab, renderTaskDetail, setOffline } from "../../support/taskScreens";

describe("creating a task", () => {
  let team;
  let requirements;
  let device;

  const today = new Date().toISOString().slice(0, 10);
  const getServerTasks = () => [...team.api.getRecords(team.orgId).tasks.values()];

  async function fillRequiredFields() {
    await enterText("Title", "Label the fridges");
    await pressButton("Assignee: Choose");
    await pressControl("radio", /Priya Sharma/);
    await pressButton(/^Due date/);
    await pressButton(formatLongDate(today));
  }

  async function linkRequirement(query) {
    await pressButton("Requirements: Choose");
    await enterText("Find a code or word", query);
    await pressControl("checkbox", /QMS/);
    await pressButton("Done");
  }

  beforeEach(async () => {
    team = await seedTeam();
    ({ requirements } = await seedStandard(team));
    ({ device } = await renderApp(team, { role: "owner" }));
    await openTasksTab();
    await pressButton("New task");
  });

  test("sends every field", async () => {
    await fillRequiredFields();
    await enterText("Description", "All three.");
    await linkRequirement("fridge");
    await pressControl("radio", "High");
    await pressButton("Create task");
    expect(getServerTasks()).toMatchObject([
      {
        title: "Label the fridges",
        description: "All three.",
        requirementIds: [requirements[1].id],
        assigneeId: team.member.id,
        dueDate: today,
        priority: "high",
      },
    ]);
  });

  test("opens the new task, also offline", async () => {
    await setOffline(device, true);
    await fillRequiredFields();
    await pressButton("Create task");
    expect(screen.getByRole("heading", { name: "Label the fridges" })).toBeOnTheScreen();
  });

  test("names each missing field", async () => {
    await pressButton("Create task");
    expect(screen.getByText("Enter a title of at least 3 characters.")).toBeOnTheScreen();
    expect(screen.getByText("Choose who does this.")).toBeOnTheScreen();
    expect(screen.getByText("Choose a due date.")).toBeOnTheScreen();
  });

  test("does not offer an Auditor as the assignee", async () => {
    await pressButton("Assignee: Choose");
    expect(screen.getByRole("radio", { name: /Arjun Rao/ })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: /Farah Siddiqui/ })).toBeNull();
  });

  test("drops a link to a requirement that is deleted while the form is open", async () => {
    await fillRequiredFields();
    await linkRequirement("fridge");
    await applyChange(() => team.owner.request("DELETE", `/requirements/${requirements[1].id}`));
    await pressButton("Create task");
    expect(getServerTasks()).toMatchObject([{ requirementIds: [] }]);
  });

  test("keeps the input when the server refuses the task", async () => {
    await setOffline(device, true);
    await fillRequiredFields();
    await enterText("Description", "All three.");
    await pressButton("Create task");
    await team.owner.request("DELETE", `/orgs/${team.orgId}/members/${team.member.id}`);
    await setOffline(device, false);
    expect(screen.getByText("This task wasn't created")).toBeOnTheScreen();
    expect(screen.getByText(/^All three\./)).toBeOnTheScreen();
  });
});

test("starts linked to the requirement that it was opened from", async () => {
  const team = await seedTeam();
  const { requirements } = await seedStandard(team);
  const task = await seedTask(team, { requirementIds: [requirements[0].id] });
  await renderApp(team, { role: "owner" });
  await openTask(task, "owner");
  await pressButton(/1\.1 · QMS/);
  await pressButton("Add task");
  expect(screen.getByRole("button", { name: "Requirements: 1.1" })).toBeOnTheScreen();
});

describe("editing a task", () => {
  async function renderEditForm(taskOptions) {
    const context = await renderTaskDetail({ role: "owner", ...taskOptions });
    await chooseMenuItem("More options", "Edit task");
    await enterText("Title", "Calibrate the balances");
    return context;
  }

  test("accepts a due date that has passed", async () => {
    await renderEditForm({ dueInDays: -3 });
    await pressButton("Save changes");
    expect(screen.getByRole("heading", { name: "Calibrate the balances" })).toBeOnTheScreen();
  });

  test("keeps another person's edit of a different field", async () => {
    const { team, task, getServerTask } = await renderEditForm();
    await applyChange(() =>
      team.consultant.request("PATCH", `/tasks/${task.id}`, { priority: "high" }),
    );
    await pressButton("Save changes");
    expect(getServerTask()).toMatchObject({ title: "Calibrate the balances", priority: "high" });
  });

  test("locks the assignee of a submitted task", async () => {
    await renderEditForm({ status: "submitted" });
    expect(screen.getByRole("button", { name: "Assignee: Priya Sharma" })).toBeDisabled();
  });

  test("allows reverting the assignee after the task is submitted", async () => {
    const { team, task } = await renderEditForm();
    await pressButton("Assignee: Priya Sharma");
    await pressControl("radio", /Arjun Rao/);
    await applyChange(() => submitTask(team.member, task));
    await pressButton(/^Assignee/);
    await pressControl("radio", /Priya Sharma/);
    expect(screen.getByRole("button", { name: "Assignee: Priya Sharma" })).toBeDisabled();
  });

  test("keeps the typed text when the task is deleted", async () => {
    const { team, task } = await renderEditForm();
    await applyChange(() => team.consultant.request("DELETE", `/tasks/${task.id}`));
    expect(screen.getByText("This task was deleted")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Calibrate the balances");
  });
});
