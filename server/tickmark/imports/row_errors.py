"""Decides why a row with content is not imported as a requirement."""

import re
from statistics import multimode

from openpyxl.utils import column_index_from_string

from tickmark.imports.layout import is_date
from tickmark.imports.schemas import PreviewRow, RowError, RowErrorType
from tickmark.imports.table import Row
from tickmark.schemas import MAX_CODE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH

EXCERPT_LENGTH = 200
# The delimiters that also occur in sentences, and so can split a text that lacks its quotes.
PROSE_DELIMITERS = (",", ";")
FORMULA_ERROR_PATTERN = re.compile(
    r"#(N/A|NAME\?|(CALC|DIV/0|ERROR|NULL|NUM|REF|SPILL|VALUE)!)|Err:5\d\d"
)
# A spreadsheet writes "?" for a character that a CSV file's encoding lacks. Another script's code
# page, decoded as Windows-1252, gives words that have only accented letters and symbols.
GARBLED_WORD_PATTERN = re.compile(r"[?¡-ÿ]{3,}")


def _has_lost_characters(text: str) -> bool:
    garbled_length = sum(map(len, GARBLED_WORD_PATTERN.findall(text)))
    return "\ufffd" in text or garbled_length > len(text.replace(" ", "")) / 2


def find_field_error(row: PreviewRow) -> RowErrorType | None:
    values = (row.code, row.text, row.chapter or "")
    has_failed_by_type = {
        RowErrorType.FORMULA_ERROR: any(map(FORMULA_ERROR_PATTERN.fullmatch, values)),
        RowErrorType.MISSING_CODE: not row.code,
        RowErrorType.CODE_TOO_LONG: len(row.code) > MAX_CODE_LENGTH,
        RowErrorType.MISSING_TEXT: not row.text,
        RowErrorType.CODE_IS_DATE: is_date(row.code),
        RowErrorType.TEXT_TOO_LONG: len(row.text) > MAX_TEXT_LENGTH,
        RowErrorType.CHAPTER_TOO_LONG: len(row.chapter or "") > MAX_TITLE_LENGTH,
        RowErrorType.LOST_CHARACTERS: any(map(_has_lost_characters, values)),
    }
    return next((key for key, has_failed in has_failed_by_type.items() if has_failed), None)


def classify_front_matter(rows: list[Row], header: Row | None) -> dict[int, RowErrorType]:
    """Map the numbers of the header's rows, and of the titles above it, to their types."""
    if header is None:
        return {}
    header_numbers = [row.number for row in rows if row.cells == header.cells]
    title_numbers = [row.number for row in rows if row.number < header.number]
    if len(header_numbers) > 1:
        # Where each section repeats the header, the row above it is the first section's heading.
        title_numbers = title_numbers[:-1]
    return dict.fromkeys(title_numbers, RowErrorType.TITLE) | dict.fromkeys(
        header_numbers, RowErrorType.TABLE_HEADER
    )


def list_split_row_numbers(rows: list[Row], header: Row | None, text_column: str) -> list[int]:
    """Find the rows of a text file in which an unquoted delimiter has cut the text short.

    A spreadsheet writes the same number of fields in every row, so only other files have any.
    """
    text_rows = [row for row in rows if text_column in row.cells]
    field_counts = [row.field_count for row in text_rows]
    if len(field_counts) > 1 and len(set(field_counts)) == 1:
        # A field that every row has is a column, even if the header has no label for it.
        return []
    expected_count = header.field_count if header else min(multimode(field_counts), default=0)
    return [
        row.number
        for row in text_rows
        if column_index_from_string(next(reversed(row.cells))) > expected_count
    ]


def build_row_error(row: Row, error_type: RowErrorType, code: str) -> RowError:
    line = " | ".join(text[:EXCERPT_LENGTH] for text in row.cells.values())[:EXCERPT_LENGTH]
    return RowError(row_number=row.number, type=error_type, code=code[:MAX_CODE_LENGTH], line=line)
