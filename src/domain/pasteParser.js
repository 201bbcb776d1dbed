import { MAX_CODE_LENGTH, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_TEXT_LENGTH } from "./limits";
import { splitPastedRecords } from "./pasteRecords";

const MARKDOWN_BOLD_PATTERN = /^\*\*(.+)\*\*$/;
const MARKDOWN_DIVIDER_CELL_PATTERN = /^\s*:?-+:?\s*$/;
const MARKDOWN_CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;
const MARKDOWN_LINE_BREAK_PATTERN = /<br\s*\/?>/gi;
const CODE_HEADER_PATTERN = /^(#|(\w+\.? ?)?\b(code|id|identifier|ref|reference|clause|no)\.?)$/i;
const TEXT_HEADER_PATTERN = /^(\w+ )?(text|description|detail|question|element|requirement)s?$/i;

export function exceedsImportSize(text) {
  return text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES;
}

function stripOuterPipes(line) {
  let start = 0;
  let end = line.length;
  while (start < end && line[start] === "|") start += 1;
  while (end > start && line[end - 1] === "|") end -= 1;
  return line.slice(start, end);
}

function isTableDivider(line = "") {
  const cells = stripOuterPipes(line).split("|");
  return (
    line.includes("|") &&
    line.includes("--") &&
    cells.every((cell) => MARKDOWN_DIVIDER_CELL_PATTERN.test(cell))
  );
}

function splitMarkdownRow(line) {
  return line
    .replace(/^\|/, "")
    .split(MARKDOWN_CELL_SEPARATOR_PATTERN)
    .map((cell) => cell.replaceAll("\\|", "|").replace(MARKDOWN_LINE_BREAK_PATTERN, "\n"));
}

/** Outside a table, only the first pipe separates: the text may contain more. */
function splitAtFirstPipe(line) {
  const content = stripOuterPipes(line);
  const separatorIndex = content.indexOf("|");
  if (separatorIndex >= 0) {
    return [content.slice(0, separatorIndex), content.slice(separatorIndex + 1)];
  }
  // An outer pipe was the only separator, so one of the two fields is empty.
  return line.endsWith("|") ? [content, ""] : ["", content];
}

/** Returns the indexes of the spreadsheet columns that have a value in some row, in order. */
function listUsedColumns(records) {
  const indexes = new Set();
  for (const { cells } of records) {
    cells?.forEach((cell, index) => cell.trim() !== "" && indexes.add(index));
  }
  return [...indexes].sort((first, second) => first - second);
}

/** Returns `{code, text, hasExtraCells}`, or null when the record has no separator. */
function readFields({ line, cells }, { codeIndex, textIndex, isInTable }) {
  let fields;
  if (cells) fields = [cells[codeIndex], cells[textIndex], ...cells.slice(textIndex + 1)];
  else if (!line.includes("|")) return null;
  else fields = isInTable ? splitMarkdownRow(line) : splitAtFirstPipe(line);

  const [code, text, ...extraCells] = fields.map((field = "") => field.trim());
  return {
    code: code.replace(MARKDOWN_BOLD_PATTERN, "$1").trim(),
    text: text ?? "",
    hasExtraCells: extraCells.some(Boolean),
  };
}

function getFieldProblemType({ code, text }) {
  if (code === "") return "missing_code";
  if (code.length > MAX_CODE_LENGTH) return "code_too_long";
  if (text === "") return "missing_text";
  return text.length > MAX_TEXT_LENGTH ? "text_too_long" : null;
}

function getProblemType(fields, { line, nextLine, isMarkdown }) {
  if (!fields) return isMarkdown ? "outside_table" : "missing_separator";
  if (isTableDivider(line)) return "table_divider";
  if (isTableDivider(nextLine)) return "table_header";
  const problemType = getFieldProblemType(fields);
  if (problemType) return problemType;
  const isHeader = CODE_HEADER_PATTERN.test(fields.code) && TEXT_HEADER_PATTERN.test(fields.text);
  return isHeader ? "table_header" : null;
}

const createRefusal = (errorCode) => ({ rows: [], problems: [], errorCode });

/**
 * Parses `code | text` lines, rows copied from a spreadsheet and Markdown tables. Every record that
 * is not blank becomes one of `rows` (`{rowNumber, code, text}`) or one of `problems`
 * (`{rowNumber, type, code, line}`). `hasExtraColumns` is true if a row had cells after its text.
 * Past a limit, both arrays are empty and `errorCode` names the limit.
 */
export function parsePastedList(text) {
  if (exceedsImportSize(text)) return createRefusal("import_too_large");

  const records = splitPastedRecords(text);
  const [codeIndex = 0, textIndex = codeIndex + 1] = listUsedColumns(records);
  const isMarkdown = records.some(({ line }) => isTableDivider(line));
  const rows = [];
  const problems = [];
  let isInTable = false;
  let hasExtraColumns = false;
  for (const [index, record] of records.entries()) {
    const { line } = record;
    isInTable = isTableDivider(line) || (isInTable && line.includes("|"));
    if (line === "") continue;
    const rowNumber = index + 1;
    const fields = readFields(record, { codeIndex, textIndex, isInTable });
    const nextLine = records[index + 1]?.line;
    const type = getProblemType(fields, { line, nextLine, isMarkdown });
    if (type) {
      problems.push({ rowNumber, type, code: fields?.code ?? null, line });
    } else {
      rows.push({ rowNumber, code: fields.code, text: fields.text });
      hasExtraColumns ||= fields.hasExtraCells;
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) return createRefusal("too_many_rows");
  }
  return { rows, problems, hasExtraColumns, errorCode: null };
}
