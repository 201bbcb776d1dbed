import { SAMPLE_CHAPTER } from "../../dev/stack/sampleChapter";
import { getProgressRing, getRow, getText } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { addCustomStandard, openTab, pasteRequirements } from "../support/flows";

test("a custom standard with four pasted requirements starts at 0%", async ({
  team,
  openDashboard,
}) => {
  const page = await openDashboard(team.owner);

  await addCustomStandard(page);
  await pasteRequirements(
    page,
    SAMPLE_CHAPTER.requirements.map(({ code, text }) => `${code} | ${text}`),
  );

  for (const { text } of SAMPLE_CHAPTER.requirements) {
    await expect(getRow(page, text)).toContainText("Not started");
  }
  const otherPage = await openDashboard(team.consultant);
  await openTab(otherPage, "Standards");
  const standardCard = getRow(otherPage, "Quality manual");
  await expect(getProgressRing(standardCard, 0)).toBeVisible();
  await expect(getText(standardCard, "0 of 4 compliant")).toBeVisible();
});
