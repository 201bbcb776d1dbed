import { createAccount, createUniqueEmail } from "../dev/stack/apiSetup";
import { createPdfFile } from "../dev/stack/sampleFiles";
import {
  fillField,
  getButton,
  getProgressRing,
  getRow,
  pickOption,
  pickToday,
} from "./support/controls";
import { pickFiles } from "./support/device";
import { expect, test } from "./support/fixtures";
import * as flows from "./support/flows";

const TASK_TITLE = "Approve the quality policy";
const REQUIREMENT_COUNT = 640;
// The fewest compliant requirements that show as 1%, since a percentage is rounded down.
const LINKED_COUNT = 7;

const LINES = Array.from({ length: REQUIREMENT_COUNT }, (_, index) => {
  const code = `${Math.floor(index / 64) + 1}.${(index % 64) + 1}`;
  const subject = index >= REQUIREMENT_COUNT - LINKED_COUNT ? "Policy" : "Procedure";
  return `${code} | ${subject} ${index + 1} is documented and reviewed every year.`;
});

async function assignTask(page, assignee) {
  await flows.openTab(page, "Tasks");
  await getButton(page, "New task").click();
  await fillField(page, "Title", TASK_TITLE);

  await getButton(page, "Requirements: Choose").click();
  await page.getByLabel("Find a code or word").fill("policy");
  for (const line of LINES.slice(-LINKED_COUNT)) {
    await page.getByRole("checkbox", { name: line.split(" | ")[1] }).click();
  }
  await getButton(page, "Done").click();

  await pickOption(page, "Assignee", assignee.displayName);
  await pickToday(page, "Due date");
  await getButton(page, "Create task").click();
  await flows.goBack(page);
  await flows.openTab(page, "Dashboard");
}

test("from sign-up to a live percentage, on 640 pasted requirements", async ({
  stack,
  openDevice,
}) => {
  test.slow();
  const ownerEmail = createUniqueEmail();
  const member = await createAccount(stack, { displayName: "Priya Sharma" });
  const consultant = await createAccount(stack, { displayName: "Arjun Rao" });
  const ownerPage = await openDevice();

  async function joinCityLab(account, roleLabel) {
    await flows.sendInvite(ownerPage, account.email, roleLabel);
    const page = await openDevice(account);
    await flows.acceptInvite(page, "City Lab");
    await flows.openCityLab(page);
    return page;
  }

  await test.step("the Owner signs up and pastes a standard", async () => {
    await flows.signUp(ownerPage, { displayName: "Meera Nair", email: ownerEmail });
    await flows.confirmEmail(ownerPage, stack, ownerEmail);
    await flows.createCityLab(ownerPage);
    await flows.addCustomStandard(ownerPage);
    await flows.pasteRequirements(ownerPage, LINES);
    await expect(getButton(ownerPage, "General, 0 of 640 compliant")).toBeVisible();
    // The list received its rows below another screen, and must still mount only the first ones.
    await expect(getRow(ownerPage, "Procedure 320 ")).toHaveCount(0);
    await flows.goBack(ownerPage);
  });

  const memberPage = await test.step("a Member joins", () => joinCityLab(member, "Member"));
  const consultantPage = await test.step("a Consultant joins", () =>
    joinCityLab(consultant, "Consultant"));

  await test.step("the Owner assigns a task", () => assignTask(ownerPage, member));

  await test.step("the Member attaches evidence and submits", async () => {
    await flows.openOwnTask(memberPage, TASK_TITLE);
    await pickFiles(getButton(memberPage, "Files"), [await createPdfFile("Quality policy.pdf")]);
    await expect(memberPage.getByRole("img", { name: "Uploaded" })).toBeVisible();
    await getButton(memberPage, "Submit for review").click();
    await flows.goBack(memberPage);
    await flows.openTab(memberPage, "Dashboard");
  });

  await test.step("the Consultant accepts", async () => {
    await flows.openTaskToReview(consultantPage, TASK_TITLE);
    await getButton(consultantPage, "Accept").click();
    await flows.goBack(consultantPage);
    await flows.openTab(consultantPage, "Dashboard");
  });

  for (const page of [ownerPage, memberPage, consultantPage]) {
    await expect(getRow(page, "Quality manual")).toContainText("7 of 640 compliant");
    await expect(getProgressRing(page, 1)).toBeVisible();
  }
});
