import { createStandard } from "../../dev/stack/apiSetup";
import {
  createAudit,
  createFinding,
  setChecklistResult,
  updateMeeting,
} from "../../dev/stack/auditSetup";
import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import {
  cancelDialog,
  chooseMenuItem,
  chooseOption,
  fillField,
  getButton,
  getDialog,
  getHeading,
  getRow,
  getText,
  pickOption,
  pickToday,
} from "../support/controls";
import { setOffline } from "../support/device";
import { goBack, openAudit, openTab } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_TITLE } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

test("the audits of an Owner", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Audits");
  await capture(getHeading(page, "In progress"), "list");
  await openAudit(page, "Mock assessment");
  await capture(getHeading(page, "Meetings"), "planned");
  await getRow(page, "Not scheduled").first().click();
  await capture(getRow(page, "Same as the"), "meeting-form-empty");
  await getButton(page, "Close").click();
  await goBack(page);

  await openAudit(page, "Medication safety audit");
  await capture(page.getByText("This audit is read-only"), "closed");
  await getRow(page, "Closing").click();
  await capture(getHeading(page, "Agenda"), "meeting-read-only");
  await goBack(page);
  await goBack(page);

  await openAudit(page, "Quarterly internal audit");
  await capture(getHeading(page, "Meetings"), "in-progress");
  await getButton(page, "Close audit").click();
  await capture(getRow(page, "Night staff missed"), "closing-blocked");
  await chooseMenuItem(page, "Delete audit");
  await capture(getDialog(page, "Delete this audit?"), "delete");
  await cancelDialog(page);

  await getRow(page, "Closing").click();
  await capture(getHeading(page, "Closing meeting"), "meeting-form");
  await setOffline(page, true);
  await chooseOption(page, "Done");
  await getButton(page, "Save meeting").click();
  await capture(getRow(page, "Closing"), "waiting-to-sync");
});

test("an audit as a Member", async ({ openHospital }) => {
  const page = await openHospital("member");
  await getRow(page, "Quarterly internal audit").click();
  await capture(getHeading(page, "Your meetings"), "member");
});

test("the first audit, which the server refuses", async ({ team, openDashboard }) => {
  const { organisation, owner } = team;
  const page = await openDashboard(owner);
  await openTab(page, "Audits");
  await capture(getText(page, "No audits yet"), "empty");
  await getButton(page, "Plan audit").click();
  await getButton(page, "Plan audit").click();
  await capture(getText(page, "Add a standard first"), "form-errors");

  await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  await fillField(page, "Title", HINDI_TITLE);
  await getRow(page, "Standards in scope:").click();
  await page.getByRole("checkbox", { name: "Quality manual" }).click();
  await getButton(page, "Done").click();
  await pickOption(page, "Lead auditor", "Arjun");
  await pickToday(page, "First day");
  await capture(getHeading(page, "New audit"), "form");

  const refusal = { method: "POST", status: 422, code: "invalid_lead_auditor" };
  await failRequests(page, /\/audits$/, refusal);
  const releaseRequests = await holdRequests(page, /\/audits$/);
  await getButton(page, "Plan audit").click();
  await capture(getHeading(page, "Meetings"), "creation-waiting");
  releaseRequests();
  await capture(getText(page, "This audit wasn't created"), "creation-refused");
});

test("an audit that is ready to close, and is deleted", async ({ team, openDashboard }) => {
  const { organisation, owner, consultant } = team;
  const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  await updateMeeting(owner, audit, "opening", { done: true });
  await updateMeeting(owner, audit, "closing", { done: true });
  const [{ id: requirementId }] = standard.requirements;
  await createFinding(owner, audit, { requirementId, severity: "minor" });
  await setChecklistResult(owner, audit, requirementId, { result: "gap" });
  const page = await openDashboard(owner);
  await openAudit(page, audit.title);
  await getButton(page, "Close audit").click();
  await capture(getDialog(page, "Close this audit?"), "close-dialog");
  await cancelDialog(page);

  await chooseMenuItem(page, "Edit audit");
  await consultant.request("DELETE", `/audits/${audit.id}`);
  await capture(getText(page, "This audit was deleted"), "deleted-while-editing");
  await getButton(page, "Close").first().click();
  await capture(getButton(page, "Go back"), "deleted");
});

test("a meeting that a Member no longer attends", async ({ team, openDashboard }) => {
  const { organisation, owner, member } = team;
  const standard = await createStandard(owner, organisation.id, { chapters: [SAMPLE_CHAPTER] });
  const audit = await createAudit(owner, organisation.id, { standardIds: [standard.id] });
  await updateMeeting(owner, audit, "opening", { attendeeIds: [member.id] });
  const page = await openDashboard(member);
  await getRow(page, audit.title).click();
  await getRow(page, "Opening").click();
  await capture(getText(page, "No agenda recorded."), "meeting-empty");

  await updateMeeting(owner, audit, "opening", { attendeeIds: [] });
  await capture(getText(page, "This meeting isn't available"), "meeting-unavailable");
});

test("the first load, and its failure", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await openTab(page, "Audits");
  await capture(getButton(page, "Members"), "first-load");
  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");
});
