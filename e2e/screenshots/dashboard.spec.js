import { createAccount, createOrganisation, createStandard } from "../../dev/stack/apiSetup";
import { getButton, getRow, getText } from "../support/controls";
import { setNotificationPermission, setOffline } from "../support/device";
import { openCityLab } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_ORGANISATION_NAME } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

test("the three views", async ({ openHospital }) => {
  const page = await openHospital("consultant");
  await capture(page.getByRole("img", { name: "Compliance trend" }), "overview");
  await capture(getRow(page, "Activity log"), "overview-end");

  await getButton(page, "Standards").click();
  await capture(page.getByText("not started"), "standards");

  await setOffline(page, true);
  await getButton(page, "Overdue").click();
  await capture(page.getByText("tasks overdue"), "overdue-offline");
});

test("a Member, who is offered reminders", async ({ openHospital }) => {
  const page = await openHospital("member");
  await setNotificationPermission(page, "default");
  await capture(getButton(page, "Turn on reminders"), "member");
});

test("the first load", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/(changes|dashboard)/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await capture(page.getByRole("progressbar", { name: "Loading" }), "first-load");

  releaseRequests();
  await capture(getText(page, "Only these figures have loaded"), "partial-load");
  await getButton(page, "Overdue").click();
  await capture(getButton(page, "Retry"), "load-error");
});

test("a new organisation", async ({ stack, openDevice }) => {
  const owner = await createAccount(stack);
  const { id: orgId } = await createOrganisation(owner);
  const page = await openDevice(owner);
  await openCityLab(page);
  await capture(getText(page, "Get started"), "first-run");

  await getButton(page, "Standards").click();
  await capture(getButton(page, "Add standard"), "standards-empty");
  await getButton(page, "Overdue").click();
  await capture(getText(page, "Nothing is overdue"), "overdue-empty");

  await getButton(page, "Overview").click();
  await owner.request("PATCH", `/orgs/${orgId}`, { name: HINDI_ORGANISATION_NAME });
  const chapters = [{ code: "1", title: "सामान्य", requirements: [] }];
  await createStandard(owner, orgId, { title: "कायाकल्प स्वच्छता एवं संक्रमण नियंत्रण मानक", chapters });
  await capture(getButton(page, "Import requirements"), "first-run-requirements");
});

test("a Member of an empty organisation", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.member);
  await capture(page.getByText("once an Owner or a Consultant"), "read-only-empty");
});

test("tasks that need a new assignee", async ({ team, task, openDashboard }) => {
  await team.owner.request("DELETE", `/orgs/${team.organisation.id}/members/${task.assigneeId}`);
  const page = await openDashboard(team.owner);
  await capture(getRow(page, "needs a new assignee"), "reassignment");
});
