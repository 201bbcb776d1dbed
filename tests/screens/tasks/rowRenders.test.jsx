import { screen } from "@testing-library/react-native";

import SelectableRow from "../../../src/components/SelectableRow";
import { applyChange, renderApp } from "../../support/renderApp";
import { seedTask, seedTeam } from "../../support/seed";
import { openTasksTab } from "../../support/taskScreens";

// Each TaskRow renders one SelectableRow, so this spy counts the renders of rows.
jest.mock("../../../src/components/SelectableRow", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../../src/components/SelectableRow").default),
}));

const TASK_COUNT = 8;

test("editing one task renders only its row again", async () => {
  const team = await seedTeam();
  const tasks = [];
  for (let index = 0; index < TASK_COUNT; index += 1) {
    tasks.push(await seedTask(team, { title: `Task ${index}`, dueInDays: 20 + index }));
  }
  await renderApp(team, { role: "member" });
  await openTasksTab();
  expect(screen.getAllByText(/^Task \d$/)).toHaveLength(TASK_COUNT);
  const { id } = tasks[3];
  SelectableRow.mockClear();

  await applyChange(() => team.owner.request("PATCH", `/tasks/${id}`, { title: "Edited" }));

  expect(screen.getByText("Edited")).toBeOnTheScreen();
  expect(SelectableRow.mock.calls.map(([{ recordId }]) => recordId)).toEqual([id]);
});
