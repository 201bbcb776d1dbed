import { submitTask, transitionTask, uploadEvidence } from "../../dev/stack/apiSetup";
import { createImageFile, createPdfFile } from "../../dev/stack/sampleFiles";
import {
  cancelDialog,
  getButton,
  getDialog,
  getHeading,
  getRow,
  getText,
} from "../support/controls";
import { denyCameraPermission, pickFiles, setOffline } from "../support/device";
import {
  addComment,
  goBack,
  openAllTasks,
  openOwnTask,
  openTab,
  openTaskToReview,
} from "../support/flows";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const HINDI_FILE_NAME = "तापमान अभिलेख वार्ड तीन दिसंबर का हस्ताक्षरित प्रमाण पत्र.png";

test("a rejected task, corrected offline", async ({ openHospital }) => {
  const page = await openHospital("member");
  await openOwnTask(page, "Upload the fridge temperature log");
  await capture(getHeading(page, "Upload the fridge temperature log"), "rejected");
  await getRow(page, /^Fridge log/).click();
  await capture(getButton(page, "Open in another app"), "image");
  await getButton(page, "Close").click();
  await getButton(page, "Remove Fridge log.png").click();
  await capture(getDialog(page, "Remove this file?"), "remove-file");
  await cancelDialog(page);

  await setOffline(page, true);
  await pickFiles(getButton(page, "Photos"), [createImageFile(HINDI_FILE_NAME)]);
  await capture(getText(page, "Queued"), "queued");
  await getButton(page, "Submit for review").click();
  await capture(getHeading(page, "History"), "submission-waiting");
});

test("a corrective task, and a colleague's task", async ({ openHospital }) => {
  const page = await openHospital("member");
  await openOwnTask(page, "Hold a fire drill for the night shift");
  await getButton(page, "Submit for review").click();
  await capture(getText(page, "Add evidence first"), "evidence-required");
  await setOffline(page, true);
  await pickFiles(getButton(page, "Files"), [await createPdfFile()]);
  await getText(page, "Queued").waitFor();
  await getButton(page, "Submit for review").click();
  await capture(getDialog(page, "Why did this happen?"), "root-cause");
  await cancelDialog(page);

  await goBack(page);
  await openTab(page, "Dashboard");
  await getRow(page, /^\d+ Open$/).click();
  await getRow(page, "Run the night-shift fire drill").click();
  await capture(getText(page, "This is a colleague's task"), "read-only");
});

test("reviewing every submission, offline", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openTaskToReview(page, "Collect the crash cart checklists");
  await capture(getHeading(page, "Collect the crash cart checklists"), "review");
  await capture(page.getByText("Please include the new cart"), "history");
  await setOffline(page, true);
  await getButton(page, "Reject").click();
  await getButton(page.getByRole("dialog"), "Reject").click();
  await capture(page.getByText("knows what to fix"), "reject-error");
  await cancelDialog(page);

  await getButton(page, "Accept").click();
  await getHeading(page, "Reconcile the narcotics register").waitFor();
  await getButton(page, "Accept").click();
  await capture(getText(page, "That was the last one"), "reviews-finished");
});

test("an accepted recurring task, its menu and its dialogs", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openAllTasks(page);
  await page.getByPlaceholder("Find a task").fill("near-expiry");
  await getRow(page, /Withdraw near-expiry stock.*Accepted/).click();
  await capture(getRow(page, "Next time"), "accepted");
  await getButton(page, "Add a comment").click();
  await capture(getDialog(page, "Add a comment"), "comment");
  await cancelDialog(page);
  await captureMenu(getButton(page, "More options"), "menu");
  await page.getByRole("menuitem", { name: "Delete task" }).click();
  await capture(getDialog(page, "Delete this task?"), "delete");
  await cancelDialog(page);

  await getRow(page, "Next time").click();
  await capture(page.getByText("can submit this"), "next-occurrence");
});

test("evidence that cannot be added", async ({ team, task, openDashboard }) => {
  const page = await openDashboard(team.member);
  await openOwnTask(page, task.title);
  await denyCameraPermission(page);
  await getButton(page, "Camera").click();
  await capture(getButton(page, "Open Settings"), "camera-denied");
  await pickFiles(getButton(page, "Files"), [
    { name: "Scan_of_the_calibration_certificates.pdf", mimeType: "application/pdf", buffer: [] },
  ]);
  await capture(getText(page, "This file is empty. Choose another."), "file-refused");

  await failRequests(page, /\/evidence$/, { status: 415, code: "unsupported_file_type" });
  const releaseRequests = await holdRequests(page, /\/evidence$/);
  await pickFiles(getButton(page, "Files"), [await createPdfFile()]);
  await capture(getText(page, "Uploading"), "uploading");
  releaseRequests();
  await capture(getText(page, "Failed"), "upload-failed");
});

test("changes by someone else", async ({ team, task, openDashboard }) => {
  const { owner, member } = team;
  const page = await openDashboard(member);
  await failRequests(page, /\/evidence\/.+/, { method: "GET" });
  await uploadEvidence(member, task.id, createImageFile());
  await openOwnTask(page, task.title);
  await getRow(page, /^Temperature log/).click();
  await capture(getButton(page, "Retry"), "image-error");
  await getButton(page, "Close").click();

  const changes = { title: "Calibrate the balances", priority: "high" };
  await owner.request("PATCH", `/tasks/${task.id}`, changes);
  await owner.request("PATCH", `/tasks/${task.id}`, {
    title: "Calibrate every balance",
    baseValues: { title: task.title },
  });
  await capture(page.getByText("Overwritten:"), "conflict");

  await failRequests(page, /\/comments$/, { status: 403, code: "role_forbidden" });
  await addComment(page, "The certificate arrives on Friday.");
  await capture(getText(page, "Refused"), "refused");

  await owner.request("DELETE", `/tasks/${task.id}`);
  await capture(getText(page, "This task was deleted"), "deleted");
});

test("a resubmitted task", async ({ team, task, openDashboard }) => {
  const submittedTask = await submitTask(team.member, task);
  await transitionTask(team.owner, submittedTask, "rejected", "The certificate is unsigned.");
  await transitionTask(team.member, task, "submitted");
  const page = await openDashboard(team.consultant);
  await openTaskToReview(page, task.title);
  await capture(getButton(page, "Accept"), "resubmitted");
});

test("a task that nobody else can review", async ({ team, task, openDashboard }) => {
  const { organisation, owner, consultant } = team;
  await owner.request("PATCH", `/tasks/${task.id}`, { assigneeId: owner.id });
  await owner.request("DELETE", `/orgs/${organisation.id}/members/${consultant.id}`);
  const page = await openDashboard(owner);
  await openOwnTask(page, task.title);
  await capture(getButton(page, "Invite a reviewer"), "no-reviewer");
});
