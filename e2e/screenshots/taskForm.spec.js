import { submitTask } from "../../dev/stack/apiSetup";
import {
  chooseMenuItem,
  chooseOption,
  fillField,
  getButton,
  getDialog,
  getHeading,
  getRow,
  getText,
  pickOption,
  pickToday,
} from "../support/controls";
import { openAllTasks, openTab } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_TITLE } from "./support/longNames";
import { failRequests } from "./support/network";

test("a new task, which the server refuses", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Tasks");
  await getButton(page, "New task").click();
  await capture(getHeading(page, "New task"), "new");
  await getButton(page, "Create task").click();
  await capture(getText(page, "Choose who does this."), "errors");

  await fillField(page, "Title", HINDI_TITLE);
  await getRow(page, "Requirements:").click();
  await page.getByRole("checkbox", { name: "AAC.1.a" }).click();
  await page.getByRole("checkbox", { name: "AAC.2.a" }).click();
  await capture(getDialog(page, "Requirements"), "requirement-picker");
  await getButton(page, "Done").click();
  await pickOption(page, "Assignee", "विक्रम");
  await pickToday(page, "Due date");
  await chooseOption(page, "Quarterly");
  await capture(page.getByText("Once accepted"), "filled");

  await failRequests(page, /\/tasks$/, { method: "POST", status: 422, code: "invalid_assignee" });
  await getButton(page, "Create task").click();
  await capture(getText(page, "This task wasn't created"), "creation-refused");
});

test("editing a task that is submitted and then deleted", async ({ team, task, openDashboard }) => {
  await submitTask(team.member, task);
  const page = await openDashboard(team.owner);
  await openAllTasks(page);
  await getRow(page, task.title).click();
  await chooseMenuItem(page, "Edit task");
  await fillField(page, "Description", "All twelve pipettes, with their serial numbers.");
  await capture(page.getByText("The assignee can't change"), "edit-locked");

  await team.consultant.request("DELETE", `/tasks/${task.id}`);
  await capture(getText(page, "This task was deleted"), "deleted");
});

test("tasks for several requirements", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Standards");
  await getRow(page, "Green hospital pledge").last().click();
  await getButton(page, "Select").click();
  await getRow(page, "Select all").click();
  await getButton(page, "Create tasks").click();
  await capture(getDialog(page, "Create"), "batch");
});
