// Finds and operates controls by role and accessible name. Covered screens stay in the page, hidden.
import { format } from "date-fns";

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

/** A card or row, whose accessible name is all of its text. */
export const getRow = (scope, text) => scope.getByRole("button", { name: text });

export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const getProgressRing = (scope, percent) =>
  scope.getByRole("img", { name: `${percent}% compliant`, exact: true });

export const fillField = (scope, name, value) =>
  scope.getByRole("textbox", { name, exact: true }).fill(value);

export const chooseOption = (scope, name) => scope.getByRole("radio", { name }).click();

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

export const getDialog = (page, name) => page.getByRole("dialog", { name });

export const pressDialogButton = (page, name) => getButton(page.getByRole("dialog"), name).click();

export const cancelDialog = (page) => pressDialogButton(page, "Cancel");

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
