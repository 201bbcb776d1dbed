import { createOrganisation, createStandard } from "../../dev/stack/apiSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import {
  chooseMenuItem,
  chooseOption,
  fillField,
  getButton,
  getRow,
  getText,
} from "../support/controls";
import { setOffline } from "../support/device";
import { goBack, openStandard, openTab } from "../support/flows";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_STANDARD } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

test("standards, during the first load and when it fails", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await openTab(page, "Standards");
  await capture(page.getByRole("tab", { name: "Standards", selected: true }), "first-load");
  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");
});

test("a standard, as the Owner", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Standards");
  await capture(getButton(page, "Add standard"), "list");
  await getRow(page, "NABH Hospitals").click();
  await capture(getButton(page, "Reports"), "standard");

  await captureMenu(getButton(page, "More options"), "menu");
  await page.getByRole("menuitem", { name: "Delete standard" }).click();
  await capture(getButton(page, "Delete"), "delete");
  await getButton(page, "Cancel").click();

  await chooseOption(page, /^Non-compliant/);
  await capture(page.getByRole("radio", { name: /^Non-compliant/, checked: true }), "filtered");
  await page.getByPlaceholder("Find a code or word").fill("zebra");
  await capture(getText(page, "No requirements match"), "no-match");
  await getButton(page, "Clear search and filters").click();

  await chooseMenuItem(page, "Edit standard");
  await capture(getButton(page, "Save changes"), "edit");
  await getButton(page, "Close").click();
  await chooseMenuItem(page, "Copy standard");
  await capture(getText(page, "Nowhere to copy it yet"), "copy-without-target");
});

test("a standard, as an Auditor", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openStandard(page, "NABH Hospitals");
  await capture(getButton(page, "Reports"), "read-only");
});

test("bulk assignment", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openStandard(page, "Green hospital pledge");
  await getButton(page, "Assign tasks").click();
  await capture(getText(page, "0 selected"), "selection-empty");
  await page.getByRole("checkbox", { name: /^1 Energy/ }).click();
  await capture(getText(page, "2 selected"), "selection");
  await getButton(page, "Not applicable").click();
  await capture(getButton(page, "Save"), "selection-not-applicable");
  await getButton(page, "Cancel").click();
  await getButton(page, "Create tasks").click();
  await getButton(page, "Create").click();
  await capture(page.getByRole("alert"), "selection-form-errors");
});

test("adding a standard", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.owner);
  await openTab(page, "Standards");
  await capture(getText(page, "No standards yet"), "list-empty");
  await getButton(page, "Add standard").click();
  await getButton(page, "Add standard").click();
  await capture(getText(page, "Enter a title."), "new-errors");
  await chooseOption(page, "ISO");
  await capture(getText(page, "Template"), "new-template");
  await capture(getText(page, "Add the starter checklist"), "new-starter");
  await capture(getText(page, "Improvement"), "new-outline");

  await setOffline(page, true);
  await getButton(page, "Add standard").click();
  await capture(getText(page, "No requirements yet"), "empty-with-starter");
  await getButton(page, "Add starter checklist").click();
  await capture(getButton(page, "Add"), "starter");
  await getButton(page, "Add").click();
  await capture(getButton(page, "Assign tasks"), "waiting");
  await goBack(page);
  await capture(getButton(page, "Add standard"), "list-waiting");
});

test("chapters", async ({ team: { owner, organisation }, openDashboard }) => {
  await createStandard(owner, organisation.id, { chapters: [] });
  const page = await openDashboard(owner);
  await openStandard(page, "Quality manual");
  await capture(getText(page, "No requirements yet"), "empty");

  await chooseMenuItem(page, "Add chapter");
  await getButton(page, "Add chapter").click();
  await capture(page.getByRole("alert"), "chapter-errors");
  await fillField(page, "Title", "Equipment");
  await getButton(page, "Add chapter").click();
  await getRow(page, /^Equipment/).click();
  await captureMenu(getButton(page, "Options for Equipment"), "chapter-menu");
  await page.getByRole("menuitem", { name: "Delete chapter" }).click();
  await capture(getButton(page, "Delete"), "chapter-delete");
});

test("long Hindi names, and copying", async ({ team: { owner, organisation }, openDashboard }) => {
  await createStandard(owner, organisation.id, HINDI_STANDARD);
  await createOrganisation(owner, { name: "श्री वेंकटेश्वर बहुविशेषज्ञता चिकित्सालय" });
  const page = await openDashboard(owner);
  await openTab(page, "Standards");
  await capture(getButton(page, "Add standard"), "list-hindi");
  await getRow(page, HINDI_STANDARD.title).click();
  await capture(getButton(page, "Reports"), "hindi");
  await chooseMenuItem(page, "Copy standard");
  await capture(getButton(page, "Copy standard"), "copy");
  await setOffline(page, true);
  await capture(page.getByText("Copying needs a connection"), "copy-offline");
});

test("a refused change, then a deletion", async ({ team, openDashboard }) => {
  const { owner, consultant, organisation } = team;
  const { id } = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const page = await openDashboard(owner);
  await openStandard(page, "Quality manual");
  await failRequests(page, /\/standards\//, {
    method: "PATCH",
    status: 403,
    code: "role_forbidden",
  });
  await chooseMenuItem(page, "Edit standard");
  await fillField(page, "Version", "2nd edition");
  await getButton(page, "Save changes").click();
  await capture(getText(page, "Refused"), "refused");

  await chooseMenuItem(page, "Edit standard");
  await consultant.request("DELETE", `/standards/${id}`);
  await capture(getText(page, "This standard was deleted"), "edit-deleted");
  await getButton(page, "Close").click();
  await capture(getText(page, "This standard was deleted"), "deleted");
});
