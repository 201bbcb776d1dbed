import { createPdfFile } from "../../dev/stack/sampleFiles";
import { chooseMenuItem, fillField, getButton, getRow, getText } from "../support/controls";
import { pickFiles, setOffline } from "../support/device";
import { goBack, openStandard } from "../support/flows";
import { capture } from "./support/capture";
import { test as baseTest } from "./support/fixtures";
import { failRequests, holdRequests } from "./support/network";

const CSV_LINES = [
  "Self-assessment",
  "Chapter,Code,Requirement,Score",
  "MOM,MOM.4.a,Medicine fridges are checked and logged twice a day.,5",
  "MOM,MOM.4.b,Emergency trolleys are restocked after use.,10",
  "MOM,MOM.4.b,Expired stock is removed every month.,10",
  "MOM,MOM.4.c,,0",
  "ROM Responsibilities of Management,ROM.1.a,The board reviews quality figures each quarter.,5",
];
const CSV_FILE = {
  name: "Self-assessment.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(CSV_LINES.join("\n")),
};
const PASTED_LINES = [
  "AAC.1.a | The front desk displays the services on offer in three languages.",
  "AAC.1.b | Every patient keeps one registration number across visits.",
  "AAC.3.a | प्रत्येक रोगी को छुट्टी के समय उपचार का लिखित सारांश दिया जाता है।",
  "A line without a code",
];

const test = baseTest.extend({
  importPage: async ({ openHospital }, use) => {
    const page = await openHospital("owner");
    await openStandard(page, "NABH Hospitals");
    await chooseMenuItem(page, "Import requirements");
    await use(page);
  },
});

test("a file", async ({ importPage: page }) => {
  await capture(getButton(page, "Choose a file"), "file");
  const releaseRequests = await holdRequests(page, /\/imports\/preview/);
  await pickFiles(getButton(page, "Choose a file"), [CSV_FILE]);
  await capture(getText(page, "Reading the file…"), "file-reading");
  releaseRequests();
  await capture(getButton(page, "Change file or columns"), "file-preview");
  await getRow(page, "Skipped:").click();
  await capture(getText(page, "MOM.4.a"), "file-preview-rows");
  await getButton(page, "Change file or columns").click();
  await capture(getButton(page, "Apply"), "columns");
  await getRow(page, "Chapter:").click();
  await capture(page.getByRole("radio", { name: "Main headings" }), "columns-chapter");
});

test("a file that cannot be read", async ({ importPage: page }) => {
  await setOffline(page, true);
  await capture(getText(page, "Reading a file needs a connection"), "file-offline");
  await setOffline(page, false);
  await pickFiles(getButton(page, "Choose a file"), [await createPdfFile()]);
  await capture(page.getByText(/save it as \.xlsx/), "file-refused");
  await failRequests(page, /\/imports\/preview/);
  await pickFiles(getButton(page, "Choose another file"), [CSV_FILE]);
  await capture(getButton(page, "Retry"), "file-error");
});

test("a new edition", async ({ openHospital }) => {
  const page = await openHospital("owner");
  await openStandard(page, "Green hospital pledge");
  await chooseMenuItem(page, "Import requirements");
  await getButton(page, "Paste").click();
  await fillField(
    page,
    "Requirements",
    "1.1 | Electricity use is read weekly.\n2.1 | No mercury is kept.",
  );
  await getButton(page, "Preview").click();
  await capture(getText(page, "2 requirements aren't in this list"), "new-edition");
});

test("a pasted list", async ({ importPage: page }) => {
  await getButton(page, "Paste").click();
  await capture(getButton(page, "Preview"), "paste");
  await getButton(page, "Preview").click();
  await capture(page.getByRole("alert"), "paste-errors");
  await fillField(page, "Requirements", PASTED_LINES.join("\n"));
  await getButton(page, "Preview").click();
  await capture(getButton(page, "Import 2 requirements"), "paste-preview");
  await goBack(page);
  await fillField(page, "Requirements", PASTED_LINES.at(-1));
  await getButton(page, "Preview").click();
  await capture(getButton(page, "Edit the list"), "paste-nothing-valid");
});
