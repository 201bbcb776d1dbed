import { createStandard, createTask } from "../../dev/stack/apiSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import { fillField, getButton, getRow, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { addComment, openCityLab, openOwnTask, openTab } from "../support/flows";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const getTab = (page, name) => page.getByRole("tab", { name });

/** Makes the pull deliver a standard whose title is an object, which React cannot render. */
function corruptStandardTitle(page, title) {
  return page.route(/\/changes/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(`"${title}"`, "{}");
    await route.fulfill({ response, body });
  });
}

test("the tab bar", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await capture(getTab(page, "waiting for you"), "tab-bar");
  await getRow(page, /NABH.*compliant/).click();
  await capture(page.getByPlaceholder("Find a code or word"), "tab-bar-on-standard");

  const memberPage = await openHospital("member");
  await capture(getTab(memberPage, "My tasks"), "tab-bar-member");
});

test("the pickers and the discard question", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Training");
  await getButton(page, "New session").click();
  await getRow(page, "Date:").click();
  await capture(getButton(page, "Next year"), "date-picker");
  await getButton(page, "Cancel").click();
  await getRow(page, "Time:").click();
  await capture(page.getByLabel("Time of day"), "time-picker");
  await getButton(page, "Done").click();
  await capture(getRow(page, "Time: 10:00"), "time-field");

  await getRow(page, /^Invit.*:/).click();
  await capture(page.getByRole("checkbox"), "people-picker");
  await page.getByPlaceholder("Find a person").fill("zebra");
  await capture(page.getByText("Nothing matches"), "people-picker-no-match");
  await getButton(page, "Done").click();

  await getButton(page, "Close").click();
  await capture(getText(page, "Discard your changes?"), "discard-question");
});

test("toasts and sync banners", async ({ team, openDashboard }) => {
  const { organisation, owner, consultant } = team;
  const title = "Calibrate the pipettes";
  const task = await createTask(owner, organisation.id, { title, assigneeId: consultant.id });
  const page = await openDashboard(consultant);
  await openOwnTask(page, title);

  await setOffline(page, true);
  await capture(page.getByText(/^Offline/).filter({ visible: true }), "banner-offline");
  await addComment(page, "The balance is booked for Friday.");
  await capture(getText(page, "1 waiting"), "banner-offline-waiting");

  await failRequests(page, /\/comments/, { status: 403, code: "role_forbidden" });
  const releaseRequests = await holdRequests(page, /\/comments/);
  await setOffline(page, false);
  await capture(getText(page, "Syncing your changes"), "banner-syncing");
  releaseRequests();
  await capture(page.getByRole("alert").filter({ hasText: "Not saved" }), "toast-refused");

  await captureMenu(getButton(page, "More options"), "menu");
  await page.getByRole("menuitem", { name: "Edit task" }).click();
  await fillField(page, "Title", "Calibrate the balances");
  await owner.request("DELETE", `/tasks/${task.id}`);
  await capture(getButton(page, "Close without saving"), "blocked-form");
});

test("a toast above the floating button", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.owner);
  await getButton(page, "Members").click();
  await getButton(page, "Invite").click();
  await fillField(page, "Email", "venkataraghavan.subramaniam@quality.example.com");
  await getButton(page, "Send invite").click();
  await capture(page.getByRole("alert").filter({ hasText: "Invite sent" }), "toast-success");
});

test("the recovery screen", async ({ team, openDevice }) => {
  const { organisation, owner } = team;
  const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const page = await openDevice(owner);
  await corruptStandardTitle(page, standard.title);
  await openCityLab(page);
  await capture(getText(page, "Something went wrong"), "recovery");
});
