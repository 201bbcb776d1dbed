import { createTrainingSession } from "../../dev/stack/trainingSetup";
import {
  chooseMenuItem,
  chooseOption,
  fillField,
  getButton,
  getHeading,
  getRow,
  getText,
} from "../support/controls";
import { setOffline } from "../support/device";
import { goBack, openTab } from "../support/flows";
import { capture, captureMenu } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const HINDI_SESSION = {
  topic: "जैव-चिकित्सीय अपशिष्ट के पृथक्करण एवं सुरक्षित निस्तारण पर पुनश्चर्या प्रशिक्षण",
  trainerName: "डॉ. वेंकटेश्वर सुब्रह्मण्यम अय्यर",
  inDays: -1,
};

async function openSession(page, topic) {
  await openTab(page, "Training");
  await getRow(page, topic).click();
}

test("training, during the first load and when it fails", async ({ demo, openDevice }) => {
  const page = await openDevice(demo.owner);
  await failRequests(page, /\/changes/);
  const releaseRequests = await holdRequests(page, /\/changes/);
  await getRow(page, "Riverside Hospital Healthcare").click();
  await openTab(page, "Training");
  await capture(page.getByRole("tab", { name: "Training", selected: true }), "first-load");
  releaseRequests();
  await capture(getButton(page, "Retry"), "load-error");
});

test("sessions, as the Owner", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openTab(page, "Training");
  await capture(getButton(page, "New session"), "list");
  await getRow(page, "Fire safety").click();
  await capture(getHeading(page, "Attendance"), "upcoming");
  await goBack(page);

  await getRow(page, "Spill response").click();
  await capture(getHeading(page, "Effectiveness"), "session");
  await capture(getText(page, "Please repeat it for the night shift."), "session-feedback");
  await getButton(page, "Mark all present").click();
  await capture(getButton(page, "Mark present"), "mark-all");
  await getButton(page, "Cancel").click();
  await getRow(page, "Add someone who came").click();
  await capture(getHeading(page, "Who else came?"), "add-participant");
  await getButton(page, "Cancel").click();

  await captureMenu(getButton(page, "More options"), "menu");
  await page.getByRole("menuitem", { name: "Delete session" }).click();
  await capture(getButton(page, "Delete"), "delete");
  await getButton(page, "Cancel").click();

  await getButton(page, "Edit results").click();
  await fillField(page, "Post-test %", "120");
  await getButton(page, "Save").click();
  await capture(page.getByRole("alert"), "results-errors");
});

test("a session, as an Auditor", async ({ openHospital }) => {
  const page = await openHospital("auditor");
  await openSession(page, "Sorting biomedical waste");
  await capture(getHeading(page, "Effectiveness"), "read-only");
  await capture(page.getByText(/^Not counted/), "feedback-not-counted");
  await goBack(page);
  await getRow(page, "My training history").click();
  await capture(getText(page, "No training on record"), "history-empty");
});

test("history and feedback, as a Member", async ({ openHospital }) => {
  const page = await openHospital("member");
  await openTab(page, "Training");
  await capture(getRow(page, "My training history"), "list-member");
  await getRow(page, "My training history").click();
  await capture(getText(page, "Attended"), "history");
  await goBack(page);

  await getRow(page, "Hand hygiene refresher").click();
  await capture(getButton(page, "Give feedback"), "session-member");
  await setOffline(page, true);
  await getButton(page, "Give feedback").click();
  await getButton(page, "Send").click();
  await capture(page.getByRole("alert"), "feedback-errors");
  await chooseOption(page, "4 stars");
  await fillField(page, "Comment", "Short and practical.");
  await getButton(page, "Send").click();
  await capture(getHeading(page, "Your feedback"), "feedback-waiting");
});

test("a session, as a Member who was absent", async ({ openHospital }) => {
  const page = await openHospital("engineer");
  await openSession(page, "Spill response");
  await capture(page.getByText(/^Only people marked present/), "feedback-blocked");
});

test("scheduling the first session", async ({ team, openDashboard }) => {
  const page = await openDashboard(team.owner);
  await openTab(page, "Training");
  await capture(getText(page, "No training yet"), "list-empty");
  await getButton(page, "New session").click();
  await capture(getButton(page, "Create session"), "form");
  await getButton(page, "Invite everyone").click();
  await getButton(page, "Create session").click();
  await capture(getText(page, "Choose a date."), "form-errors");
});

test("a refused mark, then a deletion", async ({ team, openDashboard }) => {
  const { owner, member, consultant, organisation } = team;
  const values = { ...HINDI_SESSION, invitedIds: [member.id] };
  const { id, topic } = await createTrainingSession(owner, organisation.id, values);
  const page = await openDashboard(owner);
  await openTab(page, "Training");
  await capture(getButton(page, "New session"), "list-hindi");
  await getRow(page, topic).click();
  await failRequests(page, /\/attendance\//, {
    method: "PUT",
    status: 403,
    code: "role_forbidden",
  });
  await page.getByRole("checkbox", { name: "Priya Sharma: Present" }).click();
  await capture(getText(page, "Refused"), "refused-hindi");

  await chooseMenuItem(page, "Edit session");
  await consultant.request("DELETE", `/training-sessions/${id}`);
  await capture(getText(page, "This session was deleted"), "form-deleted");
  await getButton(page, "Close").click();
  await capture(getText(page, "This session was deleted"), "deleted");
});
