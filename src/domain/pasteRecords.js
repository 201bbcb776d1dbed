const LINE_BREAK_PATTERN = /\r\n|[\r\u2028\u2029]/g;
const NON_BREAKING_SPACE_PATTERN = /[\u00a0\u2007\u202f]/g;
// NUL, zero-width space and BOM. The zero-width joiners stay, because Indic scripts need them.
const INVISIBLE_CHARACTER_PATTERN = /[\0\u200b\ufeff]/g;
const NEEDS_QUOTES_PATTERN = /[\t\n"]/;

function normaliseText(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(NON_BREAKING_SPACE_PATTERN, " ")
    .replace(LINE_BREAK_PATTERN, "\n");
}

const isCellEnd = (text, index) => index === text.length || "\t\n".includes(text[index]);

/**
 * A spreadsheet quotes a copied cell that has a tab, a line break or a quote, and doubles the
 * quotes inside it. Returns `{value, end}` for such a cell at `start`, and null for any other.
 */
function readQuotedCell(text, start) {
  if (text[start] !== '"') return null;
  let quoteIndex = text.indexOf('"', start + 1);
  while (quoteIndex >= 0 && text[quoteIndex + 1] === '"') {
    quoteIndex = text.indexOf('"', quoteIndex + 2);
  }
  if (quoteIndex < 0 || !isCellEnd(text, quoteIndex + 1)) return null;
  const value = text.slice(start + 1, quoteIndex).replaceAll('""', '"');
  return NEEDS_QUOTES_PATTERN.test(value) ? { value, end: quoteIndex + 1 } : null;
}

function readPlainCell(text, start) {
  let end = start;
  while (!isCellEnd(text, end)) end += 1;
  return { value: text.slice(start, end), end };
}

function readSpreadsheetRow(text, start) {
  const cells = [];
  let end = start - 1;
  do {
    const cell = readQuotedCell(text, end + 1) ?? readPlainCell(text, end + 1);
    cells.push(cell.value);
    end = cell.end;
  } while (text[end] === "\t");
  return { cells, end };
}

/** The first separator decides. A tab that only indents a line with a pipe is not a separator. */
function isSpreadsheetRow(line) {
  return line.includes("|") ? /^[^|]*\t/.test(line.trimStart()) : line.includes("\t");
}

/**
 * Splits pasted `text` into `{line, cells}` records, one for each line or spreadsheet row, which
 * may span lines. `line` is the trimmed source, and `cells` is null unless tabs separate it.
 */
export function splitPastedRecords(pastedText) {
  const text = normaliseText(pastedText);
  const records = [];
  let start = 0;
  while (start < text.length) {
    const breakIndex = text.indexOf("\n", start);
    const lineEnd = breakIndex < 0 ? text.length : breakIndex;
    const { cells, end } = isSpreadsheetRow(text.slice(start, lineEnd))
      ? readSpreadsheetRow(text, start)
      : { cells: null, end: lineEnd };
    records.push({ line: text.slice(start, end).trim(), cells });
    start = end + 1;
  }
  return records;
}
