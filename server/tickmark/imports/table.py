"""The rows of a sheet, whatever the format of its file."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import column_index_from_string, get_column_letter

from tickmark.errors import ApiError, ErrorCode
from tickmark.routing import MEBIBYTE
from tickmark.standards.schemas import MAX_IMPORT_ROW_COUNT

MAX_FILE_BYTES = 10 * MEBIBYTE
MAX_UNPACKED_BYTES = 100 * MEBIBYTE
# Titles and headings do not count as requirements, so a sheet may have more rows than an import.
MAX_SHEET_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT
# Blank cells included. Bounds the parsers' time and memory, which the file size does not.
MAX_CELL_COUNT = 1_000_000
# Column ZZZ.
MAX_COLUMN_COUNT = 18_278

# The zero-width joiners stay, because Indic scripts need them.
INVISIBLE_PATTERN = re.compile("[\0\x1a\u200b\ufeff]")
NON_BREAKING_SPACE_PATTERN = re.compile("[\u00a0\u2007\u202f]")
LINE_BREAK_PATTERN = re.compile(r"\r+\n?")


@dataclass(frozen=True)
class Row:
    number: int
    # By column letter, without the blank cells.
    cells: dict[str, str]
    # Blank cells included.
    field_count: int

    def get_cell(self, column: str) -> str:
        return self.cells.get(column, "")


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    sheet_names: list[str]
    sheet_name: str | None
    # None for a workbook.
    delimiter: str | None = None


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
    if text.isascii() and text.isprintable():
        return text.strip()
    text = NON_BREAKING_SPACE_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", text))
    return unicodedata.normalize("NFC", LINE_BREAK_PATTERN.sub("\n", text)).strip()


def generate_rows(records: Iterable[Sequence[str]]) -> Iterator[Row]:
    """Number `records` as a spreadsheet does, and yield those that are not blank."""
    character_count = 0
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        if any(record[MAX_COLUMN_COUNT:]):
            message = f"row_number={number} has more than max_column_count={MAX_COLUMN_COUNT} cells"
            raise ApiError(ErrorCode.TOO_MANY_CELLS, message)
        cells = {
            get_column_letter(column_number): cell
            for column_number, text in enumerate(record, start=1)
            if text and (cell := _clean_text(text))
        }
        if cells:
            # A workbook can refer to one long shared string from any number of cells.
            character_count += sum(map(len, cells.values()))
            check_size("character_count", character_count, MAX_UNPACKED_BYTES)
            yield Row(number, cells, len(record))


def collect_rows(rows: Iterator[Row]) -> list[Row]:
    collected_rows = list(islice(rows, MAX_SHEET_ROW_COUNT + 1))
    if len(collected_rows) > MAX_SHEET_ROW_COUNT:
        raise build_row_limit_error()
    return collected_rows


def group_by_column(rows: Iterable[Row]) -> dict[str, list[str]]:
    """Map each column that has content, from left to right, to its values that are not blank."""
    values_by_column = defaultdict(list)
    for row in rows:
        for column, text in row.cells.items():
            values_by_column[column].append(text)
    columns = sorted(values_by_column, key=column_index_from_string)
    return {column: values_by_column[column] for column in columns}
