import { readFile } from "node:fs/promises";

import { createStandard, createTask, submitTask, transitionTask } from "../dev/stack/apiSetup";
import { createAudit, updateMeeting } from "../dev/stack/auditSetup";
import { SAMPLE_CHAPTER } from "../dev/stack/sampleChapter";
import { fillField, getButton, getRow, getText } from "./support/controls";
import { test as baseTest, expect } from "./support/fixtures";
import { openTab } from "./support/flows";

const test = baseTest.extend({
  /** One of its requirements has an accepted file. */
  standard: async ({ team: { organisation, owner, member } }, use) => {
    const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
    const values = { assigneeId: member.id, requirementIds: [standard.requirements[0].id] };
    const task = await createTask(owner, organisation.id, values);
    await transitionTask(owner, await submitTask(member, task), "accepted");
    await use(standard);
  },
});

async function openReports(page, { code }) {
  await openTab(page, "Standards");
  await getRow(page, code).click();
  await getButton(page, "Reports").click();
}

/** In the browser, sharing a file downloads it. */
async function shareFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test("the conclusion given at closing is printed in the audit report", async ({
  team: { organisation, owner },
  standard,
  openDashboard,
}) => {
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  await updateMeeting(owner, audit, "opening", { done: true });
  await updateMeeting(owner, audit, "closing", { done: true });
  const page = await openDashboard(owner);
  await openTab(page, "Audits");
  await getRow(page, audit.title).click();

  await getButton(page, "Close audit").click();
  await fillField(page, "Conclusion", "<b>मूल्यांकन</b> can go ahead.");
  await getButton(page, "Close audit").click();
  // This wording appears once the closing has reached the server.
  await expect(
    getText(page, "This audit is read-only. Its corrective tasks carry on."),
  ).toBeVisible();
  await getButton(page, "Audit report").click();
  await getButton(page, "Share PDF").click();

  const report = page.frameLocator('iframe[title^="Audit report - Q1 internal audit"]');
  await expect(report.locator("body")).toContainText("<b>मूल्यांकन</b> can go ahead.");
});

test("the gap report is shared as a workbook", async ({ team, standard, openDashboard }) => {
  const page = await openDashboard(team.consultant);
  await openReports(page, standard);

  const { fileName, content } = await shareFile(page, "Share gap report");

  expect(fileName).toMatch(/^Gap report - QMS - [\d-]+\.xlsx$/);
  expect(content.includes("xl/workbook.xml")).toBe(true);
});

test("the evidence archive is summarised and then shared", async ({
  team,
  standard,
  openDashboard,
}) => {
  const page = await openDashboard(team.consultant);
  await openReports(page, standard);
  await expect(getText(page, "For 1 of 4 requirements")).toBeVisible();

  const { fileName, content } = await shareFile(page, "Download archive");

  expect(fileName).toMatch(/^Evidence - QMS - [\d-]+\.zip$/);
  expect(content.toString()).toMatch(/[0-9a-f]{64} {2}01 - 1 Equipment\/1\.1\/.+\.pdf\n/);
});
