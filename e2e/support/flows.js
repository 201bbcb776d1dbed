// Steps that a user takes in more than one spec.
import { chooseOption, fillField, getButton, getRow } from "./controls";
import { pickFiles } from "./device";

export async function signUp(page, { displayName, email }) {
  await getButton(page, "Create an account").click();
  await fillField(page, "Your name", displayName);
  await fillField(page, "Email", email);
  await fillField(page, "Password", "correct horse battery");
  await getButton(page, "Create account").click();
}

export async function signIn(page, { email, password }) {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await getButton(page, "Sign in").click();
  await page.getByRole("heading", { name: "Organisations" }).waitFor();
}

export async function confirmEmail(page, stack, email) {
  await getButton(page, "Enter code").click();
  await fillField(page, "Code", await stack.mailReceiver.waitForCode(email));
  await page.getByText("Your email is confirmed.").waitFor();
}

export async function createCityLab(page) {
  await getButton(page, "Create organisation").click();
  await fillField(page, "Name", "City Lab");
  await chooseOption(page, "Lab");
  await getButton(page, "Create organisation").click();
}

export const openCityLab = (page) => getRow(page, "City Lab Lab").click();

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const goBack = (page) => getButton(page, "Back").click();

/** From the Dashboard of an organisation without standards, to the new standard. */
export async function addCustomStandard(page) {
  await getButton(page, "Add standard").click();
  await chooseOption(page, "Custom");
  await fillField(page, "Code", "QMS");
  await fillField(page, "Title", "Quality manual");
  await getButton(page, "Add standard").click();
}

/** From a standard, and back to it. */
export async function pasteRequirements(page, lines) {
  await getButton(page, "Import requirements").click();
  await getButton(page, "Paste").click();
  await fillField(page, "Requirements", lines.join("\n"));
  await getButton(page, "Preview").click();
  await getButton(page, `Import ${lines.length} requirements`).click();
}

/** From a standard, and back to it. `file` is `{name, mimeType, buffer}`. */
export async function importFile(page, file, requirementCount) {
  await getButton(page, "Import requirements").click();
  await pickFiles(getButton(page, "Choose a file"), [file]);
  await getButton(page, `Import ${requirementCount} requirements`).click();
}

/** From a tab, and back to it. */
export async function sendInvite(page, email, roleLabel) {
  await getButton(page, "Members").click();
  await getButton(page, "Invite").click();
  await fillField(page, "Email", email);
  await chooseOption(page, new RegExp(`^${roleLabel}`));
  await getButton(page, "Send invite").click();
  await page.getByText("Pending invites").waitFor();
  await goBack(page);
}

export const acceptInvite = (page, organisationName) =>
  getButton(page, `Accept invite to ${organisationName}`).click();

export async function openOwnTask(page, title) {
  await openTab(page, "Tasks");
  await getRow(page, title).click();
}

export async function openTaskToReview(page, title) {
  await openTab(page, "Tasks");
  await getRow(page, "To review").click();
  await getRow(page, title).click();
}

export async function addComment(page, comment) {
  await getButton(page, "Add a comment").click();
  await fillField(page, "Comment", comment);
  await getButton(page, "Send").click();
}

export async function openStandard(page, title) {
  await openTab(page, "Standards");
  await getRow(page, title).click();
}

export async function openAllTasks(page) {
  await openTab(page, "Tasks");
  await getButton(page, "All").click();
}

export async function openAudit(page, title) {
  await openTab(page, "Audits");
  await getRow(page, title).filter({ hasText: "Led by" }).click();
}
