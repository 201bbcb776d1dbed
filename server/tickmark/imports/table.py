"""The rows of a sheet, whatever the format of its file."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from string import ascii_uppercase

from tickmark.errors import ApiError, ErrorCode
from tickmark.routing import MEBIBYTE
from tickmark.standards.schemas import MAX_IMPORT_ROW_COUNT

MAX_FILE_BYTES = 10 * MEBIBYTE
MAX_UNPACKED_BYTES = 100 * MEBIBYTE
# Titles and headings do not count as requirements, so a sheet may have more rows than an import.
MAX_SHEET_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT
# Blank cells included. Bounds the parsers' time and memory, which the file size does not.
MAX_CELL_COUNT = 1_000_000
COLUMN_LETTERS = [prefix + letter for prefix in ("", "A") for letter in ascii_uppercase]

# The zero-width joiners stay, because Indic scripts need them.
INVISIBLE_PATTERN = re.compile("[\0\x1a\u200b\ufeff]")
NON_BREAKING_SPACE_PATTERN = re.compile("[\u00a0\u2007\u202f]")
LINE_BREAK_PATTERN = re.compile(r"\r+\n?")


@dataclass(frozen=True)
class Row:
    number: int
    # By column letter, without the blank cells.
    cells: dict[str, str]

    def get_cell(self, column: str) -> str:
        return self.cells.get(column, "")


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    sheet_names: list[str]
    sheet_name: str | None


def check_size(name: str, size: int, max_size: int) -> None:
    if size > max_size:
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"{name}={size} exceeds the limit={max_size}")


def check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        message = f"the file has more than max_cell_count={MAX_CELL_COUNT} cells or XML elements"
        raise ApiError(ErrorCode.TOO_MANY_CELLS, message)


def build_row_limit_error() -> ApiError:
    message = f"the file has more than max_row_count={MAX_IMPORT_ROW_COUNT} rows"
    return ApiError(ErrorCode.TOO_MANY_ROWS, message)


def _clean_text(text: str) -> str:
    text = NON_BREAKING_SPACE_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", text))
    return unicodedata.normalize("NFC", LINE_BREAK_PATTERN.sub("\n", text)).strip()


def generate_rows(records: Iterable[Sequence[str]]) -> Iterator[Row]:
    """Number `records` as a spreadsheet does, and yield those that are not blank."""
    character_count = 0
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        texts = zip(COLUMN_LETTERS, record, strict=False)
        cells = {column: cell for column, text in texts if text and (cell := _clean_text(text))}
        if cells:
            # A workbook can refer to one long shared string from any number of cells.
            character_count += sum(map(len, cells.values()))
            check_size("character_count", character_count, MAX_UNPACKED_BYTES)
            yield Row(number, cells)


def collect_rows(rows: Iterator[Row]) -> list[Row]:
    collected_rows = list(islice(rows, MAX_SHEET_ROW_COUNT + 1))
    if len(collected_rows) > MAX_SHEET_ROW_COUNT:
        raise build_row_limit_error()
    return collected_rows


def list_columns(rows: list[Row]) -> list[str]:
    used_columns = {column for row in rows for column in row.cells}
    return [column for column in COLUMN_LETTERS if column in used_columns]
