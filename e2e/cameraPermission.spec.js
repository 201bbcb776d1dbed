import { createPdfFile } from "../dev/stack/sampleFiles";
import { getButton, getText } from "./support/controls";
import { denyCameraPermission, pickFiles } from "./support/device";
import { expect, test } from "./support/fixtures";
import { openOwnTask } from "./support/flows";

test("a denied camera is explained, and files still work", async ({
  team,
  task,
  openDashboard,
}) => {
  const page = await openDashboard(team.member);
  await denyCameraPermission(page);
  await openOwnTask(page, task.title);

  await getButton(page, "Camera").click();
  await expect(getText(page, "Tickmark can't use the camera")).toBeVisible();
  await expect(getButton(page, "Open Settings")).toBeVisible();

  await pickFiles(getButton(page, "Files"), [await createPdfFile()]);
  await expect(page.getByRole("img", { name: "Uploaded" })).toBeVisible();
});
