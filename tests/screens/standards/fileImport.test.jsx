import { screen } from "@testing-library/react-native";

import { MAX_IMPORT_BYTES } from "../../../src/domain/limits";
import { enterText, pressButton, pressControl } from "../../support/interactions";
import { applyChange } from "../../support/renderApp";
import { seedStandard, seedTeam } from "../../support/seed";
import { getServerRecords, openStandard, queryButton } from "../../support/standardScreens";

const PREVIEW = {
  sheetNames: ["List", "Notes"],
  sheetName: "List",
  columns: [
    { letter: "A", header: "Chapter", sample: "Hygiene" },
    { letter: "B", header: "Code", sample: "1.1" },
    { letter: "C", header: "Text", sample: "Hands are washed." },
    { letter: "D", header: "Guidance", sample: "Watch two visits." },
  ],
  codeColumn: "B",
  textColumn: "C",
  chapterColumn: "A",
  rows: [
    { rowNumber: 2, code: "1.1", text: "Hands are washed.", chapter: "Hygiene" },
    { rowNumber: 4, code: "2.1", text: "Exits are lit.", chapter: "2. Safety" },
  ],
  rowErrors: [
    { rowNumber: 1, type: "table_header", code: "Code", line: "Chapter | Code | Text" },
    { rowNumber: 3, type: "missing_text", code: "1.2", line: "Hygiene | 1.2" },
  ],
};

let team;
let device;

beforeEach(async () => {
  team = await seedTeam();
  await seedStandard(team, { chapters: [] });
  ({ device } = await openStandard(team));
  await pressButton("Import requirements");
});

function stubPreviewResponse(data, status = 200) {
  device.intercept((request, send) =>
    request.path === "/imports/preview" ? { status, data, headers: {} } : send(),
  );
}

const listPreviewRequests = () => device.requests.filter(({ path }) => path === "/imports/preview");

function getSentChoices() {
  const { file: _file, ...choices } = Object.fromEntries(
    listPreviewRequests().at(-1).config.data.entries(),
  );
  return choices;
}

function chooseFile(values) {
  const file = device.createPickedFile({ fileName: "List.xlsx", ...values });
  device.services.pickers.pickDocuments.mockResolvedValueOnce({ status: "picked", files: [file] });
  return pressButton("Choose a file");
}

async function changeChoice(fieldName, optionName) {
  await pressButton("Change file or columns");
  await pressButton(fieldName);
  await pressControl("radio", optionName);
  await pressButton("Apply");
}

describe("with a preview", () => {
  beforeEach(async () => {
    stubPreviewResponse(PREVIEW);
    await chooseFile();
  });

  test("shows the proposed sheet and columns", () => {
    expect(
      screen.getByText("Sheet 1 of 2: List Code in column B, text in C, chapter in A"),
    ).toBeOnTheScreen();
  });

  test("reports an invalid row by its number", () => {
    expect(screen.getByText(/^Row 3 has the code 1.2 but no text/)).toBeOnTheScreen();
  });

  test("lists the skipped headings on request", async () => {
    await pressButton(/^Skipped: 1 row/);
    expect(screen.getByText("Row 1 has the column names.")).toBeOnTheScreen();
  });

  test("confirming stores the rows in the file's chapters", async () => {
    await pressButton("Import 2 requirements");
    const [hygiene, safety] = getServerRecords(team, "chapters");
    expect([hygiene, safety]).toMatchObject([{ title: "Hygiene" }, { code: "2", title: "Safety" }]);
    expect(getServerRecords(team, "requirements")).toMatchObject([
      { code: "1.1", chapterId: hygiene.id },
      { code: "2.1", chapterId: safety.id },
    ]);
  });

  test("a changed column is sent with the others, and its preview is shown", async () => {
    stubPreviewResponse({ ...PREVIEW, textColumn: "D", rows: PREVIEW.rows.slice(1) });
    await changeChoice(/^Text:/, /Guidance/);
    expect(getSentChoices()).toEqual({
      sheetName: "List",
      codeColumn: "B",
      textColumn: "D",
      chapterColumn: "A",
    });
    expect(queryButton("Import 1 requirement")).toBeOnTheScreen();
  });

  test("another sheet is sent without the columns", async () => {
    await changeChoice(/^Sheet:/, /Notes/);
    expect(getSentChoices()).toEqual({ sheetName: "Notes" });
  });

  test("one column for both the code and the text is refused", async () => {
    await changeChoice(/^Text:/, /Column B/);
    expect(screen.getByText(/Choose different columns/)).toBeOnTheScreen();
  });

  test("switching to Paste and back keeps the preview", async () => {
    await pressButton("Paste");
    await pressButton("File");
    expect(queryButton("Import 2 requirements")).toBeOnTheScreen();
  });

  test("no copy of the file stays in the cache", async () => {
    expect(await device.services.cachedFiles.listFiles("imports")).toEqual([]);
  });
});

test("asks before discarding text that was pasted on the other tab", async () => {
  await pressButton("Paste");
  await enterText("Requirements", "1 | A");
  await pressButton("File");
  await pressButton("Close");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("shows the deleted notice when another user deletes the standard", async () => {
  const [{ id }] = getServerRecords(team, "standards");
  await applyChange(() => team.consultant.request("DELETE", `/standards/${id}`));
  expect(screen.getByText(/This standard was deleted/)).toBeOnTheScreen();
});

test("a cancelled picker sends nothing", async () => {
  await pressButton("Choose a file");
  expect(listPreviewRequests()).toEqual([]);
});

test("a file over the limit is refused without an upload", async () => {
  await chooseFile({ sizeBytes: MAX_IMPORT_BYTES + 1 });
  expect(screen.getByText(/over the 10 MB limit/)).toBeOnTheScreen();
  expect(listPreviewRequests()).toEqual([]);
});

test("a refused file gets a message with its row and how to save it", async () => {
  stubPreviewResponse({ code: "unbalanced_quotes", message: "row_number=7", rowNumber: 7 }, 422);
  await chooseFile();
  expect(screen.getByText(/^Row 7: .* save it as \.xlsx/)).toBeOnTheScreen();
});

test("a server without file import suggests Paste", async () => {
  await chooseFile();
  expect(screen.getByText("This server can't read files. Use Paste instead.")).toBeOnTheScreen();
});

test("offline, shows that a file needs a connection", async () => {
  await applyChange(() => device.setOffline(true));
  expect(screen.getByText("Reading a file needs a connection")).toBeOnTheScreen();
});

test("Retry reads the same file after reconnecting", async () => {
  await applyChange(() => device.setOffline(true));
  await chooseFile();
  stubPreviewResponse(PREVIEW);
  await applyChange(() => device.setOffline(false));
  await pressButton("Retry");
  expect(queryButton("Import 2 requirements")).toBeOnTheScreen();
});

test("the picker's copy of the file is deleted after the import", async () => {
  const deletePickedFile = jest.spyOn(device.services.pickers, "deletePickedFile");
  stubPreviewResponse(PREVIEW);
  await chooseFile();
  expect(deletePickedFile).not.toHaveBeenCalled();
  await pressButton("Import 2 requirements");
  expect(deletePickedFile).toHaveBeenCalledTimes(1);
});
