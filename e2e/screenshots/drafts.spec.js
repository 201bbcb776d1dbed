import { expect } from "@playwright/test";

import { fillField, getRow, getText } from "../support/controls";
import { openAudit } from "../support/flows";
import { capture } from "./support/capture";
import { test } from "./support/fixtures";
import { listStorageKeys } from "./support/storage";

async function openMeetingForm(page) {
  await openAudit(page, "Mock assessment");
  await getRow(page, "Not scheduled").first().click();
}

test("a meeting with a restored draft", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openMeetingForm(page);
  await fillField(page, "Agenda", "Walk through the pharmacy and both wards.");
  await expect.poll(() => listStorageKeys(page)).toContainEqual(expect.stringMatching(/^drafts/));

  await page.reload();
  await openMeetingForm(page);
  await capture(getText(page, "Draft restored"), "restored");
});
