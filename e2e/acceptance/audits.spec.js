import { createStandard } from "../../dev/stack/apiSetup";
import { createAudit, createFinding, updateMeeting } from "../../dev/stack/auditSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import {
  chooseOption,
  getButton,
  getRow,
  getText,
  pickOption,
  pickToday,
} from "../support/controls";
import { expect, test } from "../support/fixtures";
import { openAudit } from "../support/flows";

test("an audit closes only once its major finding has a corrective task, and is then read-only", async ({
  team: { organisation, owner, consultant },
  openDashboard,
}) => {
  const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  await updateMeeting(owner, audit, "opening", { done: true });
  await createFinding(owner, audit, { requirementId: standard.requirements[0].id });
  const openAuditAs = async (account) => {
    const devicePage = await openDashboard(account);
    await openAudit(devicePage, audit.title);
    return devicePage;
  };
  const page = await openAuditAs(owner);

  await getRow(page, "Closing").click();
  await chooseOption(page, "Done");
  await getButton(page, "Save meeting").click();
  await getButton(page, "Close audit").click();
  await expect(
    getText(page, "Every major finding needs a corrective task before the audit closes."),
  ).toBeVisible();

  await getButton(page, "Create corrective task").click();
  await pickOption(page, "Assignee", "Priya Sharma");
  await pickToday(page, "Due date");
  await getButton(page, "Create task").click();
  await getButton(page, "Close audit").click();
  await getButton(page.getByRole("dialog"), "Close audit").click();

  for (const devicePage of [page, await openAuditAs(consultant)]) {
    await expect(devicePage.getByText("This audit is read-only. Its corrective")).toBeVisible();
    for (const name of ["More options", "Add finding", "Close audit"]) {
      await expect(getButton(devicePage, name)).toBeHidden();
    }
    await getRow(devicePage, "Closing").click();
    await expect(getText(devicePage, "No minutes recorded.")).toBeVisible();
  }
});
