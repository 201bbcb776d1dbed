import { screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, pressControl } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { seedStandard, seedTask, seedTeam } from "../../support/seed";
import { openTasksTab, renderTaskDetail } from "../../support/taskScreens";

test.each([
  [null, "Half-yearly", "half_yearly", "Was: Never"],
  ["weekly", "Never", null, "Was: Weekly"],
])("changes recurrence=%s to “%s”, with history", async (recurrence, label, expected, oldText) => {
  const { getServerTask } = await renderTaskDetail({ role: "owner", recurrence });
  await chooseMenuItem("More options", "Edit task");
  await pressControl("radio", label);
  await pressButton("Save changes");
  expect(getServerTask().recurrence).toBe(expected);
  expect(screen.getByText(oldText)).toBeOnTheScreen();
});

test("marks a recurring task in its row", async () => {
  const team = await seedTeam();
  await seedTask(team, { recurrence: "quarterly" });
  await renderApp(team, { role: "member" });
  await openTasksTab();
  expect(screen.getByLabelText("Repeats quarterly")).toBeOnTheScreen();
});

test("an accepted task links to its next occurrence", async () => {
  await renderTaskDetail({ role: "owner", status: "submitted", recurrence: "monthly" });
  await pressButton("Accept");
  await pressButton(/Next time/);
  expect(screen.getByText("Repeats monthly")).toBeOnTheScreen();
  expect(screen.getByText(/created this task by accepting the last one/)).toBeOnTheScreen();
});

test("the deletion dialog warns that an unfinished occurrence ends its series", async () => {
  await renderTaskDetail({ role: "owner", recurrence: "monthly" });
  await chooseMenuItem("More options", "Delete task");
  expect(screen.getByText(/It will stop repeating/)).toBeOnTheScreen();
});

test("a requirement stays compliant while the next occurrence is open", async () => {
  const team = await seedTeam();
  const { requirements } = await seedStandard(team);
  const requirementIds = [requirements[0].id];
  await seedTask(team, { status: "accepted", recurrence: "monthly", requirementIds });
  await renderApp(team, { role: "owner" });
  await pressButton(/Quality manual/);
  expect(screen.getByRole("button", { name: /Pipettes are calibrated/ })).toHaveTextContent(
    /Compliant.*Accepted, due again/,
  );
});
