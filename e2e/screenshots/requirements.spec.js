import { createStandard } from "../../dev/stack/apiSetup";
import { chooseMenuItem, fillField, getButton, getRow, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { goBack, openStandard } from "../support/flows";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_STANDARD } from "./support/longNames";
import { failRequests } from "./support/network";

async function openRequirement(page, code) {
  await page.getByPlaceholder("Find a code or word").fill(code);
  await getRow(page, code).click();
}

test("a requirement, as the Owner", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openStandard(page, "NABH Hospitals");
  await openRequirement(page, "MOM.1.a");
  await capture(getButton(page, "Add task"), "non-compliant");
  await capture(page.getByRole("heading", { name: /^Evidence/ }), "evidence");

  await getButton(page, "Link tasks").click();
  await capture(getButton(page, "Save"), "link-tasks");
  await getButton(page, "Cancel").click();

  await captureMenu(getButton(page, "More options"), "menu");
  await page.getByRole("menuitem", { name: "Delete requirement" }).click();
  await capture(getButton(page, "Delete"), "delete");
  await getButton(page, "Cancel").click();

  await chooseMenuItem(page, "Mark not applicable");
  await getButton(page, "Save").click();
  await capture(page.getByRole("alert"), "not-applicable-errors");
  await getButton(page, "Cancel").click();

  await goBack(page);
  await openRequirement(page, "COP.10.a");
  await capture(page.getByRole("heading", { name: "COP.10.a" }), "not-applicable");
});

test("a requirement, as a Member", async ({ openHospital }) => {
  const page = await openHospital("member");
  await getRow(page, "NABH").first().click();
  await openRequirement(page, "AAC.1.a");
  await capture(page.getByRole("heading", { name: "AAC.1.a" }), "read-only");
});

test("the requirement form", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openStandard(page, "NABH Hospitals");
  await chooseMenuItem(page, "Add requirement");
  await getButton(page, "Add requirement").click();
  await capture(page.getByRole("alert"), "form-errors");
  await getRow(page, "Chapter:").click();
  await capture(page.getByRole("radio", { name: "Match by code" }), "form-chapters");
});

test("a requirement that is waiting, refused, then deleted", async ({ team, openDashboard }) => {
  const { owner, consultant, organisation } = team;
  const { requirements } = await createStandard(owner, organisation.id, HINDI_STANDARD);
  const [{ id, code, text }] = requirements;
  const page = await openDashboard(owner);
  await openStandard(page, HINDI_STANDARD.title);
  await getRow(page, code).click();

  await setOffline(page, true);
  await chooseMenuItem(page, "Edit requirement");
  await fillField(page, "Text", `${text} इसकी जाँच प्रतिदिन होती है।`);
  await getButton(page, "Save changes").click();
  await capture(getButton(page, "Add task"), "waiting-hindi");

  await failRequests(page, /\/requirements\//, {
    method: "PATCH",
    status: 403,
    code: "role_forbidden",
  });
  await setOffline(page, false);
  await capture(getText(page, "Refused"), "refused");

  await consultant.request("DELETE", `/requirements/${id}`);
  await capture(getText(page, "This requirement was deleted"), "deleted");
});
