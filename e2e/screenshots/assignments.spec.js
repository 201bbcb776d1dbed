import { getButton, getRow, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { signIn } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const ASSIGNMENTS_URL = /\/me\/assignments/;

test("a Consultant's tasks and reviews", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.consultant);
  await getRow(page, "All my work").click();
  await capture(getRow(page, "Revise the discharge summary form"), "tasks");
  await getRow(page, /^To review/).click();
  await capture(page.getByRole("heading", { name: "Riverside Hospital" }), "reviews");

  await setOffline(page, true);
  await getRow(page, /^My tasks/).click();
  await getRow(page, "Revise the discharge summary form").click();
  await capture(getText(page, "This isn't on your phone yet"), "not-downloaded");
});

test("the first load, and the empty lists", async ({ team, openDevice }) => {
  const page = await openDevice();
  const restoreRequests = await failRequests(page, ASSIGNMENTS_URL);
  const releaseRequests = await holdRequests(page, ASSIGNMENTS_URL);
  await signIn(page, team.consultant);
  await getRow(page, "All my work").click();
  await capture(page.getByRole("progressbar", { name: "Loading" }), "first-load");

  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");

  await restoreRequests();
  await getButton(page, "Retry").click();
  await capture(getText(page, "Nothing to do"), "tasks-empty");
  await getButton(page, "To review").click();
  await capture(getText(page, "Nothing to review"), "reviews-empty");
});
