import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "../../src/domain/limits";
import { parsePastedList } from "../../src/domain/pasteParser";

const createLines = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `${index} | Text`).join("\n");

describe("splitting a line", () => {
  test.each([
    ["a pipe", "4.1 | Keep a log", "4.1", "Keep a log"],
    ["a tab", "4.1\tKeep a log", "4.1", "Keep a log"],
    ["the first of several pipes", "4.1 | Log | sign", "4.1", "Log | sign"],
    ["a tab that precedes a pipe", "4.1\tLog | sign", "4.1", "Log | sign"],
    ["a pipe that precedes a tab", "4.1 | Log\tsign", "4.1", "Log\tsign"],
    ["the first pipe inside the outer pipes", " | 4.1 | Keep a log | ", "4.1", "Keep a log"],
    ["the first pipe inside doubled outer pipes", "||4.1|Keep a log||", "4.1", "Keep a log"],
  ])("splits at %s", (name, line, code, text) => {
    expect(parsePastedList(line).rows).toEqual([{ rowNumber: 1, code, text }]);
  });

  test("keeps a numeric code as text", () => {
    expect(parsePastedList("1.10 | Text").rows[0].code).toBe("1.10");
  });

  test("removes Markdown's bold markers from a code", () => {
    expect(parsePastedList("| **6.1.1** | Text |").rows[0].code).toBe("6.1.1");
  });

  test("replaces non-breaking spaces", () => {
    expect(parsePastedList("\u00a0A\u00a01\u00a0|\u00a0Keep\u202fit").rows).toEqual([
      { rowNumber: 1, code: "A 1", text: "Keep it" },
    ]);
  });

  test("removes a BOM, zero-width spaces and NUL characters", () => {
    expect(parsePastedList("\ufeff| 4.\u200b1 | Lo\0g |").rows).toEqual([
      { rowNumber: 1, code: "4.1", text: "Log" },
    ]);
  });

  test("keeps the zero-width joiner of Hindi text", () => {
    expect(parsePastedList("१.१ | कक्\u200dष").rows[0].text).toBe("कक्\u200dष");
  });
});

describe("row numbers", () => {
  test.each([
    ["LF", "\n"],
    ["CRLF", "\r\n"],
    ["CR", "\r"],
  ])("count lines that end in %s", (name, lineBreak) => {
    expect(parsePastedList(`1 | A${lineBreak}2 | B${lineBreak}`).rows).toEqual([
      { rowNumber: 1, code: "1", text: "A" },
      { rowNumber: 2, code: "2", text: "B" },
    ]);
  });

  test("count blank lines, which are not problems", () => {
    expect(parsePastedList("\n \t\n1 | A")).toMatchObject({
      rows: [{ rowNumber: 3 }],
      problems: [],
    });
  });
});

describe("problems", () => {
  test.each([
    ["prose", "missing_separator", "Chapter two"],
    ["a code with a trailing pipe", "missing_text", "FMS.2.f |"],
    ["an empty second cell", "missing_text", "| FMS.2.f | |"],
    ["a text with a leading pipe", "missing_code", "| Keep a log"],
    ["an empty first cell", "missing_code", "| | Keep a log |"],
    ["a lone pipe", "missing_code", "|"],
    ["a code of 65 characters", "code_too_long", `${"A".repeat(65)} | Text`],
    ["a text of 10,001 characters", "text_too_long", `A | ${"x".repeat(10_001)}`],
  ])("reports %s as %s and keeps the other rows", (name, type, line) => {
    expect(parsePastedList(`1 | A\n${line}\n3 | C`)).toMatchObject({
      rows: [{ rowNumber: 1 }, { rowNumber: 3 }],
      problems: [{ rowNumber: 2, type }],
    });
  });

  test("reports the header and the divider of a Markdown table", () => {
    expect(parsePastedList("| # | Text |\n| :---: | :--- |\n| 1 | A |")).toMatchObject({
      rows: [{ rowNumber: 3 }],
      problems: [
        { rowNumber: 1, type: "table_header" },
        { rowNumber: 2, type: "table_divider" },
      ],
    });
  });

  test("keeps the row above a horizontal rule", () => {
    expect(parsePastedList("1 | A\n---").rows).toHaveLength(1);
  });
});

describe("limits", () => {
  test("accepts a code and a text of the maximum lengths", () => {
    expect(parsePastedList(`${"A".repeat(64)} | ${"x".repeat(10_000)}`).rows).toHaveLength(1);
  });

  test("accepts 10,000 rows", () => {
    expect(parsePastedList(createLines(MAX_IMPORT_ROW_COUNT)).rows).toHaveLength(10_000);
  });

  test("refuses 10,001 rows and returns none of them", () => {
    expect(parsePastedList(createLines(MAX_IMPORT_ROW_COUNT + 1))).toEqual({
      rows: [],
      problems: [],
      errorCode: "too_many_rows",
    });
  });

  test("measures the size limit in UTF-8 bytes", () => {
    const threeByteCharacters = "क".repeat(Math.ceil(MAX_IMPORT_BYTES / 3));
    expect(parsePastedList(threeByteCharacters).errorCode).toBe("import_too_large");
  });
});
