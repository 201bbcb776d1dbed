import { MAX_CODE_LENGTH, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_TEXT_LENGTH } from "./limits";

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const SEPARATOR_PATTERN = /[|\t]/;
const NON_BREAKING_SPACE_PATTERN = /[\u00a0\u2007\u202f]/g;
// NUL, zero-width space and BOM. The zero-width joiners stay, because Indic scripts need them.
const INVISIBLE_CHARACTER_PATTERN = /[\0\u200b\ufeff]/g;
const MARKDOWN_BOLD_PATTERN = /^\*\*(.+)\*\*$/;
const MARKDOWN_DIVIDER_CELL_PATTERN = /^\s*:?-{2,}:?\s*$/;

export function exceedsImportSize(text) {
  return text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES;
}

function splitLines(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(NON_BREAKING_SPACE_PATTERN, " ")
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim());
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
  return line.includes("|") && cells.every((cell) => MARKDOWN_DIVIDER_CELL_PATTERN.test(cell));
}

/** Returns `{code, text}`, or null when `line` has no separator. */
function splitFields(line) {
  const content = stripOuterPipes(line);
  const separatorIndex = content.search(SEPARATOR_PATTERN);
  if (separatorIndex >= 0) {
    return {
      code: content.slice(0, separatorIndex).trim().replace(MARKDOWN_BOLD_PATTERN, "$1").trim(),
      text: content.slice(separatorIndex + 1).trim(),
    };
  }
  // An outer pipe was the only separator, so one of the two fields is empty.
  if (line.endsWith("|")) return { code: content.trim(), text: "" };
  return line.startsWith("|") ? { code: "", text: content.trim() } : null;
}

function getProblemType(fields, line, nextLine) {
  if (!fields) return "missing_separator";
  if (isTableDivider(line)) return "table_divider";
  if (isTableDivider(nextLine)) return "table_header";
  if (fields.code === "") return "missing_code";
  if (fields.code.length > MAX_CODE_LENGTH) return "code_too_long";
  if (fields.text === "") return "missing_text";
  return fields.text.length > MAX_TEXT_LENGTH ? "text_too_long" : null;
}

const createRefusal = (errorCode) => ({ rows: [], problems: [], errorCode });

/**
 * Parses one `code | text` requirement per line. Every line that is not blank becomes one of `rows`
 * (`{rowNumber, code, text}`) or one of `problems` (`{rowNumber, type, code, line}`). Past a limit,
 * both are empty and `errorCode` names the limit.
 */
export function parsePastedList(text) {
  if (exceedsImportSize(text)) return createRefusal("import_too_large");

  const lines = splitLines(text);
  const rows = [];
  const problems = [];
  for (const [index, line] of lines.entries()) {
    if (line === "") continue;
    const rowNumber = index + 1;
    const fields = splitFields(line);
    const type = getProblemType(fields, line, lines[index + 1]);
    if (type) problems.push({ rowNumber, type, code: fields?.code ?? null, line });
    else rows.push({ rowNumber, code: fields.code, text: fields.text });
    if (rows.length > MAX_IMPORT_ROW_COUNT) return createRefusal("too_many_rows");
  }
  return { rows, problems, errorCode: null };
}
