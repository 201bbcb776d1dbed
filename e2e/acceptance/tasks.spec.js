import fs from "node:fs/promises";

import { submitTask } from "../../dev/stack/apiSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import { createPdfFile } from "../../dev/stack/sampleFiles";
import { fillField, getButton, getProgressRing, getRow, getText } from "../support/controls";
import { pickFiles } from "../support/device";
import { expect, test } from "../support/fixtures";
import { goBack, openOwnTask, openTab, openTaskToReview } from "../support/flows";

test("a task without evidence cannot be submitted", async ({ team, task, openDashboard }) => {
  const page = await openDashboard(team.member);
  await openOwnTask(page, task.title);

  await getButton(page, "Submit for review").click();

  await expect(getText(page, "Add evidence first")).toBeVisible();
  await expect(getText(page, "Open")).toBeVisible();
});

test("a 30 MB PDF is refused with the limit", async ({ team, task, openDashboard }) => {
  const filePath = test.info().outputPath("Scanned manual.pdf");
  await fs.writeFile(filePath, (await createPdfFile()).buffer);
  await fs.truncate(filePath, 30 * 1024 * 1024);
  const page = await openDashboard(team.member);
  await openOwnTask(page, task.title);

  await pickFiles(getButton(page, "Files"), [filePath]);

  await expect(
    getText(page, "This file is over the 25 MB limit. Choose a smaller one."),
  ).toBeVisible();
  await expect(getText(page, "No evidence yet")).toBeVisible();
});

test.describe("a submitted task", () => {
  test.beforeEach(({ team, task }) => submitTask(team.member, task));

  test("once accepted, moves the standard to 25% on two devices", async ({
    team,
    task,
    openDashboard,
  }) => {
    const ownerPage = await openDashboard(team.owner);
    await expect(getRow(ownerPage, "Quality manual")).toContainText("0%");
    const consultantPage = await openDashboard(team.consultant);
    await openTaskToReview(consultantPage, task.title);

    await getButton(consultantPage, "Accept").click();

    await goBack(consultantPage);
    await openTab(consultantPage, "Dashboard");
    for (const page of [consultantPage, ownerPage]) {
      await expect(getRow(page, "Quality manual")).toContainText("25%");
      await expect(getProgressRing(page, 25)).toBeVisible();
    }
  });

  test("cannot be rejected without a comment", async ({ team, task, openDashboard }) => {
    const page = await openDashboard(team.consultant);
    await openTaskToReview(page, task.title);
    const dialog = page.getByRole("dialog");

    await getButton(page, "Reject").click();
    await getButton(dialog, "Reject").click();

    await expect(dialog.getByRole("alert")).toContainText("comment");
    await getButton(dialog, "Cancel").click();
    await expect(getButton(page, "Accept")).toBeVisible();
  });

  test("once rejected with a comment, makes its requirement non-compliant", async ({
    team,
    task,
    openDashboard,
  }) => {
    const comment = "The certificate has expired.";
    const page = await openDashboard(team.consultant);
    await openTaskToReview(page, task.title);
    const dialog = page.getByRole("dialog");

    await getButton(page, "Reject").click();
    await fillField(dialog, "What needs to change?", comment);
    await getButton(dialog, "Reject").click();

    const memberPage = await openDashboard(team.member);
    await openOwnTask(memberPage, task.title);
    await expect(getText(memberPage, "Rejected")).toBeVisible();
    await expect(getText(memberPage, comment)).toBeVisible();
    await getRow(memberPage, SAMPLE_CHAPTER.requirements[0].text).click();
    await expect(getText(memberPage, "Non-compliant")).toBeVisible();
  });
});
