import fs from "node:fs/promises";

import { createImageFile } from "../../dev/stack/sampleFiles";
import { getButton, getRow, getText } from "../support/controls";
import { pickFiles, setOffline } from "../support/device";
import { expect, test } from "../support/fixtures";
import { addComment, openOwnTask, openTab } from "../support/flows";

const COMMENT = "The engineer comes on Monday.";

let page;

test.beforeEach(async ({ team, task, openDashboard }) => {
  page = await openDashboard(team.member);
  await openOwnTask(page, task.title);
  await setOffline(page, true);
});

test("a photo attached offline is queued, then uploads and opens on another device", async ({
  team,
  task,
  openDashboard,
}) => {
  const photo = createImageFile();
  const evidenceRow = getRow(page, new RegExp(`^${photo.name}`));

  await pickFiles(getButton(page, "Photos"), [photo]);
  await expect(evidenceRow).toContainText("Queued");

  await setOffline(page, false);
  await expect(evidenceRow.getByRole("img", { name: "Uploaded" })).toBeVisible();

  // This device has no local copy, so the bytes can only come from the stored URL.
  const ownerPage = await openDashboard(team.owner);
  await openTab(ownerPage, "Tasks");
  await getButton(ownerPage, "All").click();
  await getRow(ownerPage, task.title).click();
  await getRow(ownerPage, new RegExp(`^${photo.name}`)).click();
  const downloadPromise = ownerPage.waitForEvent("download");
  await getButton(ownerPage, "Open in another app").click();
  const download = await downloadPromise;
  expect(await fs.readFile(await download.path())).toEqual(Buffer.from(photo.buffer));
});

test("a cold start without a network shows the cached organisation and the unsent work", async ({
  task,
}) => {
  await addComment(page, COMMENT);
  await expect(getRow(page, "1 waiting")).toBeVisible();

  await page.reload();

  await expect(getRow(page, /Offline · Last synced \d\d:\d\d 1 waiting/)).toBeVisible();
  await expect(getText(page, "0 of 4 compliant")).toBeVisible();
  await openOwnTask(page, task.title);
  await expect(getText(page, COMMENT)).toBeVisible();
});

test("a refused change keeps its text on Waiting to sync until it is discarded", async ({
  team,
  task,
}) => {
  const changeTitle = `Comment on “${task.title}”`;
  await addComment(page, COMMENT);
  await team.owner.request("DELETE", `/tasks/${task.id}`);

  await setOffline(page, false);
  await getRow(page, "1 refused").click();

  await expect(getText(page, "This, or something it links to, has been deleted.")).toBeVisible();
  await expect(getText(page, COMMENT)).toBeVisible();
  await expect(getButton(page, `Retry: ${changeTitle}`)).toBeVisible();
  await getButton(page, `Discard: ${changeTitle}`).click();
  await getButton(page, "Discard").click();
  await expect(getText(page, "Everything is synced")).toBeVisible();
});
