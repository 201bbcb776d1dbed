import { createStandard } from "../../dev/stack/apiSetup";
import { getButton, getRow, getText } from "../support/controls";
import { setOffline } from "../support/device";
import { openStandard, openTab } from "../support/flows";
import { capture, capturePrintedPage } from "./support/capture";
import { test } from "./support/fixtures";
import { HINDI_STANDARD } from "./support/longNames";
import { failRequests, holdRequests } from "./support/network";

const ARCHIVE_PATTERN = /\/evidence-archive\.zip/;
const SUMMARY_PATTERN = /\/evidence-archive(?!\.zip)/;

test("the reports of a standard", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openStandard(page, "NABH Hospitals");
  const stopFailing = await failRequests(page, SUMMARY_PATTERN);
  const releaseSummary = await holdRequests(page, SUMMARY_PATTERN);
  await getButton(page, "Reports").click();
  await capture(getButton(page, "Checking the size"), "first-load");
  releaseSummary();
  await capture(getButton(page, "Retry"), "load-error");
  await stopFailing();
  await getButton(page, "Retry").click();
  await capture(getButton(page, "Download archive"), "standard");

  const releaseArchive = await holdRequests(page, ARCHIVE_PATTERN);
  await getButton(page, "Download archive").click();
  await capture(getText(page, "Starting…"), "archive-downloading");
  releaseArchive();
  await capture(getText(page, "Downloaded"), "archive-downloaded");
  await getButton(page, "Done").click();
  await failRequests(page, ARCHIVE_PATTERN);
  await getButton(page, "Download archive").click();
  await capture(getButton(page, "Retry"), "archive-error");
  await getButton(page, "Cancel").click();

  await setOffline(page, true);
  await capture(getText(page, "Reports need a connection"), "offline");
});

test("a standard without evidence", async ({ team: { owner, organisation }, openDashboard }) => {
  await createStandard(owner, organisation.id, HINDI_STANDARD);
  const page = await openDashboard(owner);
  await openStandard(page, HINDI_STANDARD.title);
  await getButton(page, "Reports").click();
  await capture(getText(page, "No accepted evidence yet"), "empty-hindi");
});

test("the dialog of an audit report", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openTab(page, "Audits");
  await getRow(page, "Quarterly internal audit").click();
  await getButton(page, "Audit report").click();
  await capture(getButton(page, "Share PDF"), "audit-dialog");
  await failRequests(page, /\/report\.html/);
  await getButton(page, "Share PDF").click();
  await capture(page.getByRole("alert"), "audit-dialog-error");
});

test("the dialog of a training record", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Training");
  await getRow(page, "Spill response").click();
  await failRequests(page, /\/attendance\//, { method: "PUT", status: 503, code: "unavailable" });
  await page.getByRole("checkbox", { name: "Priya Sharma: Absent" }).click();
  await getButton(page, "Share training record").click();
  await capture(getText(page, "1 change hasn't synced yet"), "training-dialog-waiting");
  await setOffline(page, true);
  await capture(getText(page, "Reports need a connection"), "training-dialog-offline");
});

test.describe("printed", () => {
  for (const { name, collection, subject } of [
    { name: "audit-closed", collection: "audits", subject: "Medication safety audit" },
    { name: "audit-draft", collection: "audits", subject: "Quarterly internal audit" },
    { name: "training", collection: "training-sessions", subject: "Spill response" },
  ]) {
    test(name, async ({ page, stack, demo: { owner, hospitalId } }) => {
      const records = await owner.request("GET", `/orgs/${hospitalId}/${collection}`);
      const { id } = records.find(({ title, topic }) => (title ?? topic) === subject);
      const response = await page.request.get(
        `${stack.apiBaseUrl}/${collection}/${id}/report.html`,
        { headers: { Authorization: `Bearer ${owner.token}` }, failOnStatusCode: true },
      );
      await page.setContent(await response.text());
      await capturePrintedPage(page, `printed-${name}`);
    });
  }
});
