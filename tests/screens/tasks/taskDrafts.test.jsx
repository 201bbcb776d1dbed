import { screen } from "@testing-library/react-native";

import {
  chooseMenuItem,
  enterText,
  openTab,
  pressButton,
  pressControl,
} from "../../support/interactions";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";

let team;
let standard;

async function openNewTaskForm() {
  await openTab(/Tasks/);
  await pressButton("New task");
}

beforeEach(async () => {
  team = await seedTeam();
  standard = await seedStandard(team);
});

test("a new task's draft is restored only in the form that it came from", async () => {
  const { restart } = await renderApp(team, { role: "owner" });
  await openNewTaskForm();
  await enterText("Title", "Label the shelves");
  await restart();

  await pressButton(/Quality manual/);
  await pressButton(/Pipettes/);
  await pressButton("Add task");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");

  await restart();
  await openNewTaskForm();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Label the shelves");
});

test("a restored link to a deleted requirement is not sent", async () => {
  const task = await seedTask(team, { assignee: team.owner });
  const { restart } = await renderApp(team, { role: "owner" });
  async function openEditForm() {
    await openTab(/Tasks/);
    await pressButton(/Calibrate the pipettes/);
    await chooseMenuItem("More options", "Edit task");
  }
  await openEditForm();
  await enterText("Description", "All twelve.");
  await pressButton(/^Requirements/);
  await pressControl("checkbox", /1\.1/);
  await applyChange(() =>
    team.owner.request("DELETE", `/requirements/${standard.requirements[0].id}`),
  );
  await restart();

  await openEditForm();
  await pressButton("Save changes");

  expect(team.api.getRecords(team.orgId).tasks.get(task.id)).toMatchObject({
    description: "All twelve.",
    requirementIds: [],
  });
});
