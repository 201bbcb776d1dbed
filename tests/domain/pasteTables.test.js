import * as fc from "fast-check";

import { parsePastedList } from "../../src/domain/pasteParser";

const getPairs = (text) => parsePastedList(text).rows.map((row) => [row.code, row.text]);
const getProblems = (text) =>
  parsePastedList(text).problems.map(({ rowNumber, type }) => [rowNumber, type]);

describe("rows copied from a spreadsheet", () => {
  test.each([
    ["extra columns", "1.1\tKeep a log\tYes\t5", "Keep a log"],
    ["empty columns", "\t1.1\t\tKeep a log\t", "Keep a log"],
    ["a quoted cell of several lines", '1.1\t"Keep:\n\na ""log"""\tYes', 'Keep:\n\na "log"'],
    ["quotes that are part of the text", '1.1\t"Clean" means dry', '"Clean" means dry'],
    ["a text that is a quotation", '1.1\t"Keep a log"', '"Keep a log"'],
  ])("are read with %s", (name, text, expected) => {
    expect(getPairs(text)).toEqual([["1.1", expected]]);
  });

  test("a cell of several lines counts as one row", () => {
    expect(parsePastedList('1\t"A\nB"\n2\tC').rows[1].rowNumber).toBe(2);
  });

  test("an unclosed quote does not take the later rows", () => {
    expect(getPairs('1\t"A\n2\tB')).toEqual([
      ["1", '"A'],
      ["2", "B"],
    ]);
  });

  test("an empty cell does not move the later ones", () => {
    expect(getProblems("1\tA\tYes\n2\t\tYes\n\tC\tYes")).toEqual([
      [2, "missing_text"],
      [3, "missing_code"],
    ]);
  });

  test("column names are not a requirement", () => {
    expect(getProblems("Clause\tRequirement\nID\tIdentify assets")).toEqual([[1, "table_header"]]);
  });

  test.each([
    ["1\tA\tYes", true],
    ["1\tA\t", false],
  ])("%j has hasExtraColumns=%s", (text, expected) => {
    expect(parsePastedList(text).hasExtraColumns).toBe(expected);
  });
});

describe("a Markdown table", () => {
  const HEADER = "| # | Text | Level |\n| :-: | --- | --- |\n";

  test.each([
    ["extra columns", "| **1.1** | Keep a log | 2 |", "Keep a log"],
    ["no outer pipes", "1.1 | Keep a log | 2", "Keep a log"],
    ["an escaped pipe", "| 1.1 | Log \\| sign | 2 |", "Log | sign"],
    ["a line break", "| 1.1 | Log<br>sign | 2 |", "Log\nsign"],
  ])("is read with %s", (name, row, expected) => {
    expect(getPairs(HEADER + row)).toEqual([["1.1", expected]]);
  });

  test("reports the prose around it", () => {
    expect(getProblems(`## Logs\n\n${HEADER}| 1.1 | A | 2 |\n\nNotes.`)).toEqual([
      [1, "outside_table"],
      [3, "table_header"],
      [4, "table_divider"],
      [7, "outside_table"],
    ]);
  });

  test("ends at a blank line", () => {
    expect(getPairs(`${HEADER}\n1.1 | Log | sign`)).toEqual([["1.1", "Log | sign"]]);
  });
});

describe("for any list", () => {
  const assertProperty = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });
  const createString = (units, constraints) =>
    fc.string({ unit: fc.constantFrom(...units), ...constraints });
  const createPairs = (textUnits) =>
    fc.array(
      fc.tuple(
        fc.stringMatching(/^[A-Z]{0,3}\d{1,2}(\.[a-z0-9]{1,2}){0,2}$/),
        createString(["a", "é", "क", " ", ",", ...textUnits]).map((text) => `A${text}z`),
      ),
      { minLength: 1 },
    );
  const lineBreaks = fc.constantFrom("\n", "\r\n", "\r");
  const quoteCell = (cell) => (/[\t\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);

  test("code | text lines give their rows", () => {
    assertProperty(createPairs(["|", '"', "\t"]), lineBreaks, (pairs, lineBreak) => {
      expect(getPairs(pairs.map((pair) => pair.join(" | ")).join(lineBreak))).toEqual(pairs);
    });
  });

  test("spreadsheet rows give their first two cells", () => {
    assertProperty(createPairs(["|", '"', "\t", "\n"]), lineBreaks, (pairs, lineBreak) => {
      const lines = pairs.map(([code, text]) => [code, text, text].map(quoteCell).join("\t"));
      expect(getPairs(lines.join(lineBreak) + lineBreak)).toEqual(pairs);
    });
  });

  test("a Markdown table gives its first two columns", () => {
    assertProperty(createPairs(["|", '"']), (pairs) => {
      const lines = pairs.map(([code, text]) => `| ${code} | ${text.replaceAll("|", "\\|")} | 1 |`);
      expect(getPairs(["| # | Text | Level |", "|---|---|---|", ...lines].join("\n"))).toEqual(
        pairs,
      );
    });
  });

  test("every line with content is a row or a problem, once", () => {
    const lines = fc.array(createString(["1", "a", "|", "\t", " ", "---", ":", "**", "\\"]));
    assertProperty(lines, (sourceLines) => {
      const { rows, problems } = parsePastedList(sourceLines.join("\n"));
      const rowNumbers = [...rows, ...problems].map(({ rowNumber }) => rowNumber);
      expect(rowNumbers.sort((first, second) => first - second)).toEqual(
        sourceLines.flatMap((line, index) => (line.trim() === "" ? [] : [index + 1])),
      );
    });
  });

  test("a row's code and text are trimmed and not empty", () => {
    assertProperty(
      createString(["1", "a", "|", "\t", " ", '"', "\n"], { size: "medium" }),
      (text) => {
        const fields = getPairs(text).flat();
        expect(fields.filter((field) => field === "" || field !== field.trim())).toEqual([]);
      },
    );
  });
});
