import { createTask } from "../../dev/stack/apiSetup";
import {
  cancelDialog,
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getRow,
  getText,
  pickOption,
} from "../support/controls";
import { setOffline } from "../support/device";
import { openAllTasks, openTab } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_TITLE } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

test("a Member's tasks", async ({ openHospital }) => {
  const page = await openHospital("member");
  await openTab(page, "My tasks");
  await capture(getRow(page, "Observe hand hygiene"), "member");
  await chooseOption(page, "Accepted");
  await capture(getHeading(page, "Accepted"), "accepted");
  await openTab(page, "Dashboard");
  await getRow(page, /^\d+ Open$/).click();
  await capture(getHeading(page, "Everyone's tasks"), "member-all");
});

test("the Owner's views, filters and search", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Tasks");
  await capture(getRow(page, "Update the induction handbook"), "mine");
  await chooseOption(page, "Overdue");
  await capture(getText(page, "Nothing is overdue."), "empty-status");
  await getRow(page, "To review").click();
  await capture(getRow(page, "Reconcile the narcotics"), "to-review");
  await getButton(page, "All").click();
  await capture(getRow(page, "Run the night-shift"), "all");

  await getButton(page, "Filters").click();
  await pickOption(page, "Assignee", "विक्रम");
  await pickOption(page, "Standard", "NABH");
  await capture(getDialog(page, "Filters"), "filter-dialog");
  await getButton(page, "Show tasks").click();
  await capture(getRow(page, "Remove filter: NABH"), "filtered");
  await page.getByPlaceholder("Find a task").fill("zebra");
  await capture(getText(page, "No tasks match"), "no-match");
});

test("bulk changes, offline", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openAllTasks(page);
  await getButton(page, "Select").click();
  await capture(getText(page, "Choose the tasks to change."), "selection-empty");
  await getRow(page, "Select all").click();
  await capture(getButton(page, "Clear"), "selection");

  await getButton(page, "Reschedule").click();
  await getButton(getDialog(page, "Reschedule"), "Reschedule").click();
  await capture(getText(page, "Choose a due date."), "reschedule-error");
  await cancelDialog(page);

  await setOffline(page, true);
  await getButton(page, "Reassign").click();
  await pickOption(page, "Assignee", "Joseph");
  await capture(getDialog(page, "Reassign"), "reassign");
  await getButton(getDialog(page, "Reassign"), "Reassign").click();
  await capture(getButton(page, "Select"), "waiting-to-sync");
});

test("no tasks, then one whose assignee has left", async ({ team, openDashboard }) => {
  const { organisation, owner, member } = team;
  const page = await openDashboard(owner);
  await openTab(page, "Tasks");
  await capture(getText(page, "No tasks yet"), "empty");

  await createTask(owner, organisation.id, { title: HINDI_TITLE, assigneeId: member.id });
  await owner.request("DELETE", `/orgs/${organisation.id}/members/${member.id}`);
  await getRow(page, HINDI_TITLE).waitFor();
  await getButton(page, "My tasks").click();
  await capture(getText(page, "Nothing to do"), "nothing-to-do");
  await getButton(page, "To review").click();
  await capture(getText(page, "Nothing to review"), "nothing-to-review");
  await getButton(page, "See all tasks").click();
  await capture(getText(page, "Needs a new assignee"), "needs-assignee");
  await getRow(page, HINDI_TITLE).click();
  await capture(getButton(page, "Reassign"), "needs-assignee-detail");
});

test("the first load, and its failure", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await openTab(page, "Tasks");
  await capture(getButton(page, "To review"), "first-load");
  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");
});
