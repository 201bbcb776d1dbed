import { createImageFile } from "../../dev/stack/sampleFiles";
import { getButton, getRow, getText, pressDialogButton } from "../support/controls";
import { pickFiles, setOffline } from "../support/device";
import { addComment, openOwnTask } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const HINDI_COMMENT = "सभी पिपेटों का अंशांकन हो चुका है, प्रमाण पत्र शुक्रवार तक मिल जाएँगे।";

test("a change from waiting to refused to sent", async ({ team, task, openDashboard }) => {
  const page = await openDashboard(team.member);
  await openOwnTask(page, task.title);
  await setOffline(page, true);
  await addComment(page, HINDI_COMMENT);
  await pickFiles(getButton(page, "Photos"), [createImageFile("Pipette certificate.png")]);
  await getRow(page, /\d waiting/).click();
  await capture(getText(page, "Will be sent when you're back online."), "waiting");

  const refusal = { method: "POST", status: 403, code: "role_forbidden" };
  const restoreRequests = await failRequests(page, /\/comments/, refusal);
  await setOffline(page, false);
  await capture(getText(page, "Refused"), "refused");

  await getRow(page, "Discard: Comment").click();
  await capture(page.getByRole("dialog"), "discard");
  await pressDialogButton(page, "Keep");

  await restoreRequests();
  const releaseRequests = await holdRequests(page, /\/evidence$/);
  await getRow(page, "Retry: Comment").click();
  await getButton(page, "Share the text").waitFor({ state: "hidden" });
  await capture(getText(page, "Sending"), "sending");

  releaseRequests();
  await capture(getText(page, "Everything is synced"), "empty");
});
