import { getButton, getRow, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { goBack } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_ORGANISATION_NAME } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

const ACTIVITY_URL = /\/activity/;

test("the log and its first load", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  const restoreRequests = await failRequests(page, ACTIVITY_URL);
  const releaseRequests = await holdRequests(page, ACTIVITY_URL);
  await getRow(page, "Activity log").click();
  await capture(page.getByRole("progressbar", { name: "Loading" }), "first-load");

  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");

  await restoreRequests();
  await getButton(page, "Retry").click();
  await capture(getText(page, "Today"), "log");

  await goBack(page);
  await setOffline(page, true);
  await getRow(page, "Activity log").click();
  await capture(page.getByText("needs a connection"), "offline");
});

test("a conflict, and the loss of the role", async ({ team, task, openDashboard }) => {
  const { owner, consultant, organisation } = team;
  const orgPath = `/orgs/${organisation.id}`;
  const description = "Attach the certificate of each pipette, signed by the supplier. ".repeat(4);
  await owner.request("PATCH", `/tasks/${task.id}`, { description, priority: "high" });
  const page = await openDashboard(consultant);
  const baseValues = { name: organisation.name };
  await owner.request("PATCH", orgPath, { name: "Metro Lab", baseValues });
  await owner.request("PATCH", orgPath, { name: HINDI_ORGANISATION_NAME, baseValues });
  await getRow(page, "Activity log").click();
  await capture(page.getByText("Overwritten:"), "conflict");
  await capture(getText(page, "This is where the log begins."), "end");

  await owner.request("PATCH", `${orgPath}/members/${consultant.id}`, { role: "member" });
  await capture(getText(page, "Not available to your role"), "role-lost");
});
