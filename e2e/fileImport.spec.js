import { createOrganisation } from "../dev/stack/apiSetup";
import { createPdfFile } from "../dev/stack/sampleFiles";
import { chooseMenuItem, chooseOption, getButton, getRow, getText } from "./support/controls";
import { pickFiles } from "./support/device";
import { expect, test } from "./support/fixtures";
import { addCustomStandard } from "./support/flows";

const CHAPTER_SIZE = 64;
const ROWS = Array.from({ length: 10 * CHAPTER_SIZE }, (_, index) => {
  const chapterNumber = Math.floor(index / CHAPTER_SIZE) + 1;
  return {
    chapter: `Ward ${chapterNumber}`,
    code: `${chapterNumber}.${(index % CHAPTER_SIZE) + 1}`,
    name: `The short name of check ${index + 1}`,
    text: `Fridge ${index + 1} stays below 8 °C, and is logged.`,
  };
});
const LINES = [
  "Self-assessment",
  "",
  "Chapter;Code;Name;Wording",
  ...ROWS.map((row) => Object.values(row).join(";")),
  "Ward 10;10.65;Unfinished;",
];
const FILE = {
  name: "Self-assessment.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(LINES.join("\r\n"), "latin1"),
};

async function readStandard(account, orgId) {
  const [summary] = await account.request("GET", `/orgs/${orgId}/standards`);
  if (!summary) return [];
  const { chapters, requirements } = await account.request("GET", `/standards/${summary.id}`);
  const titlesById = new Map(chapters.map(({ id, title }) => [id, title]));
  return requirements.map(({ chapterId, code, text }) => [titlesById.get(chapterId), code, text]);
}

test("a consultant imports 640 rows, corrects a column and copies them to a client", async ({
  team,
  openDashboard,
}) => {
  const client = await createOrganisation(team.consultant, { name: "Hill Clinic" });
  const expectedRows = ROWS.map(({ chapter, code, text }) => [chapter, code, text]);
  const page = await openDashboard(team.consultant);
  await addCustomStandard(page);
  await getButton(page, "Import requirements").click();

  await test.step("another format is refused with a way to save it", async () => {
    await pickFiles(getButton(page, "Choose a file"), [await createPdfFile()]);
    await expect(page.getByText(/save it as \.xlsx/)).toBeVisible();
  });

  await test.step("the text column is corrected", async () => {
    await pickFiles(getButton(page, "Choose another file"), [FILE]);
    await getButton(page, "Change file or columns").click();
    await getButton(page, "Text: Column C").click();
    await chooseOption(page, /Wording/);
    await getButton(page, "Apply").click();
    await expect(page.getByText(/^Row 644 has the code 10.65 but no text/)).toBeVisible();
  });

  await test.step("the confirmed rows reach the server", async () => {
    await getButton(page, "Import 640 requirements").click();
    await expect(getText(page, "0 of 640 compliant")).toBeVisible();
    await expect(getRow(page, "Ward 1, 0 of 64 compliant")).toBeVisible();
    await expect.poll(() => readStandard(team.owner, team.organisation.id)).toEqual(expectedRows);
  });

  await test.step("the client gets the same list", async () => {
    await chooseMenuItem(page, "Copy standard");
    await getButton(page, "Copy standard").click();
    await expect.poll(() => readStandard(team.consultant, client.id)).toEqual(expectedRows);
  });
});
