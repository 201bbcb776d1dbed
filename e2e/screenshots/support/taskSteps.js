// Steps that the task and audit specs share.
import { format } from "date-fns";

import { chooseOption, getButton, getRow } from "../../support/controls";
import { openTab } from "../../support/flows";

export const HINDI_TITLE =
  "आपातकालीन विभाग के सभी जीवनरक्षक उपकरणों का त्रैमासिक अंशांकन और अनुरक्षण अभिलेख अद्यतन करें";

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

export const getDialog = (page, name) => page.getByRole("dialog", { name });

export const cancelDialog = (page) => getButton(page.getByRole("dialog"), "Cancel").click();

export async function chooseMenuItem(page, name) {
  await getButton(page, "More options").click();
  await page.getByRole("menuitem", { name }).click();
}

export async function pickOption(page, fieldLabel, optionName) {
  await getRow(page, `${fieldLabel}:`).click();
  await chooseOption(page, optionName);
}

export async function pickToday(page, fieldLabel) {
  await getRow(page, `${fieldLabel}:`).click();
  await getButton(page, format(new Date(), "EEE d MMM yyyy")).click();
}

export async function openAllTasks(page) {
  await openTab(page, "Tasks");
  await getButton(page, "All").click();
}

export async function openAudit(page, title) {
  await openTab(page, "Audits");
  await getRow(page, title).filter({ hasText: "Led by" }).click();
}
