import { format } from "date-fns";

import { createStandard } from "../../dev/stack/apiSetup";
import { createAudit, createFinding, updateMeeting } from "../../dev/stack/auditSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import { chooseOption, getButton, getRow, getText } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { openTab } from "../support/flows";

test("an audit closes only once its major finding has a corrective task, and is then read-only", async ({
  team: { organisation, owner, consultant },
  openDashboard,
}) => {
  const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  await updateMeeting(owner, audit, "opening", { done: true });
  await createFinding(owner, audit, { requirementId: standard.requirements[0].id });
  const openAudit = async (account) => {
    const devicePage = await openDashboard(account);
    await openTab(devicePage, "Audits");
    await getRow(devicePage, audit.title).filter({ hasText: "Led by" }).click();
    return devicePage;
  };
  const page = await openAudit(owner);

  await getRow(page, "Closing").click();
  await chooseOption(page, "Done");
  await getButton(page, "Save meeting").click();
  await getButton(page, "Close audit").click();
  await expect(
    getText(page, "Every major finding needs a corrective task before the audit closes."),
  ).toBeVisible();

  await getButton(page, "Create corrective task").click();
  await getButton(page, "Assignee: Choose").click();
  await chooseOption(page, "Priya Sharma");
  await getButton(page, "Due date: Choose a date").click();
  await getButton(page, format(new Date(), "EEE d MMM yyyy")).click();
  await getButton(page, "Create task").click();
  await getButton(page, "Close audit").click();
  await getButton(page.getByRole("dialog"), "Close audit").click();

  for (const devicePage of [page, await openAudit(consultant)]) {
    await expect(devicePage.getByText("This audit is read-only. Its corrective")).toBeVisible();
    for (const name of ["More options", "Add finding", "Close audit"]) {
      await expect(getButton(devicePage, name)).toBeHidden();
    }
    await getRow(devicePage, "Closing").click();
    await expect(getText(devicePage, "No minutes recorded.")).toBeVisible();
  }
});
