import { createStandard } from "../../dev/stack/apiSetup";
import { createAudit, setChecklistResult } from "../../dev/stack/auditSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import {
  cancelDialog,
  chooseMenuItem,
  chooseOption,
  getButton,
  getDialog,
  getHeading,
  getRow,
  getText,
} from "../support/controls";
import { setOffline } from "../support/device";
import { goBack, openAudit } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_TITLE } from "./support/longNames";
import { failRequests } from "./support/network";

const getCheckbox = (page, name) => page.getByRole("checkbox", { name, exact: true });

test("a checklist, marked offline", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openAudit(page, "Quarterly internal audit");
  await getRow(page, "Checklist").click();
  await capture(page.getByPlaceholder("Find a code or word"), "checklist");
  await chooseOption(page, "Gaps");
  await capture(getRow(page, "Raise a finding"), "gaps");
  await getButton(page, "AAC.2.b: Edit note").click();
  await capture(getDialog(page, "Note on"), "note");
  await cancelDialog(page);

  await setOffline(page, true);
  await getCheckbox(page, "AAC.2.b: Conforming").click();
  await capture(getCheckbox(page, "AAC.2.b: Conforming"), "waiting-to-sync");
  await page.getByPlaceholder("Find a code or word").fill("zebra");
  await capture(getText(page, "No requirements match"), "no-match");
});

test("findings, open and resolved", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openAudit(page, "Medication safety audit");
  await getRow(page, "Checklist").click();
  await capture(page.getByPlaceholder("Find a code or word"), "read-only");
  await getRow(page, "Finding 1").click();
  await capture(getText(page, "Resolved"), "finding-resolved");
  await getRow(page, "Name a second signatory").click();
  await capture(page.getByText("gave the root cause"), "corrective-task");
  await chooseMenuItem(page, "Delete task");
  await capture(getDialog(page, "This task can't be deleted"), "corrective-task-locked");
  await getButton(page, "OK").click();
  await goBack(page);
  await goBack(page);
  await goBack(page);
  await goBack(page);

  await openAudit(page, "Quarterly internal audit");
  await getButton(page, "Add finding").click();
  await getHeading(page, "New finding").waitFor();
  await getButton(page, "Add finding").click();
  await capture(getText(page, "Choose the requirement."), "finding-form-errors");
  await getButton(page, "Close").click();

  await getRow(page, "No fridge readings").click();
  await capture(getHeading(page, "Finding 1"), "finding");
  await chooseMenuItem(page, "Delete finding");
  await capture(getDialog(page, "Delete this finding?"), "finding-delete");
  await cancelDialog(page);
  await chooseMenuItem(page, "Edit finding");
  await capture(getHeading(page, "Edit finding"), "finding-form");
  await getButton(page, "Close").click();
  await getButton(page, "Create corrective task").click();
  await capture(getButton(page, "Create task"), "corrective-task-form");
});

test("a checklist that someone else changes", async ({ team, openDashboard }) => {
  const { organisation, owner, consultant } = team;
  const standard = await createStandard(owner, organisation.id, { chapters: [] });
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  const page = await openDashboard(consultant);
  await openAudit(page, audit.title);
  await getRow(page, "Checklist").click();
  await capture(getText(page, "Nothing to check"), "empty");

  const requirements = [{ code: "1.0", text: HINDI_TITLE }, SAMPLE_CHAPTER.requirements[0]];
  const chapters = [{ ...SAMPLE_CHAPTER, requirements }];
  const addedStandard = await createStandard(owner, organisation.id, { code: "LAB", chapters });
  const removedId = addedStandard.requirements[1].id;
  await owner.request("PATCH", `/audits/${audit.id}`, { standardIds: [addedStandard.id] });
  await setChecklistResult(owner, audit, removedId, { result: "gap", note: "Last done in 2024." });
  await owner.request("DELETE", `/requirements/${removedId}`);
  await capture(getRow(page, "No longer in scope"), "out-of-scope");

  await failRequests(page, /\/checklist\//, { status: 409, code: "audit_closed" });
  await getCheckbox(page, "1.0: Gap").click();
  await capture(getText(page, "Refused"), "refused");

  const memberPath = `/orgs/${organisation.id}/members/${consultant.id}`;
  await owner.request("PATCH", memberPath, { role: "member" });
  await capture(getButton(page, "Go back"), "role-changed");
});
