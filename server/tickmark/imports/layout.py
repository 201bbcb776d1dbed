"""Proposes the header row and the columns. The user corrects a wrong proposal."""

import re
from collections.abc import Iterator
from itertools import groupby
from math import fsum

from openpyxl.utils import column_index_from_string

from tickmark.imports.table import Row, group_by_column

HEADER_SEARCH_ROW_COUNT = 30
MIN_PROSE_LENGTH = 20
# The first columns of a gap report, whose counts and dates can look more like codes than its codes.
EXPORTED_LABELS = {"A": "Chapter", "B": "Code", "C": "Requirement"}

# At most two words, with a digit: "4.1", "AC-2(1)", "Standard A1". Or a decimal comma: "4,1".
CODE_PATTERN = re.compile(r"(?=.*\d)[\w.()/:§#-]{1,24}( [\w.()/:-]{1,12})?|\d+,\d\d?")
MONTH_NAMES = "Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec"
# Also the forms in which a spreadsheet shows "1-2", "1.2.3" or "1:2" after converting it.
DATE_PATTERN = re.compile(
    r"\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](19|20)\d\d|\d\d?/\d\d?/\d\d|\d\d:\d\d:\d\d"
    rf"|\d\d?(-|\. )({MONTH_NAMES})(-\d\d)?|({MONTH_NAMES})-\d\d"
)
CODE_LABEL_PATTERN = re.compile(r"^[^\W\d_]{4,}\s+")
CODE_SEGMENT_PATTERN = re.compile(r"\d+|[^\W\d_]+")

CODE_HEADER_PATTERN = re.compile(r"(?i)#|(\w+[ _])?(code|id|identifier|ref|reference|clause)")
TEXT_HEADER_PATTERN = re.compile(
    r"(?i)((requirement|control|objective|measurable)[ _]?)?"
    r"(text|description|detail|statement|question|element|checkpoint|requirement)s?"
)
CHAPTER_HEADER_PATTERN = re.compile(r"(?i)(chapter|section|domain|family)([ _](name|title))?")


def is_date(text: str) -> bool:
    return bool(DATE_PATTERN.fullmatch(text))


def is_code(text: str) -> bool:
    return bool(CODE_PATTERN.fullmatch(text)) and not is_date(text)


def strip_code_label(code: str) -> str:
    """Turn "Standard A1." into "A1"."""
    return CODE_LABEL_PATTERN.sub("", code).rstrip(".:")


def _split_code(code: str) -> list[str]:
    return CODE_SEGMENT_PATTERN.findall(strip_code_label(code).removesuffix(".0").casefold())


def is_parent_code(parent: str, child: str) -> bool:
    """4, 4.0 and "Clause 4" are parents of 4.1 and 4.1.a, but not of 40.1."""
    parent_segments, child_segments = _split_code(parent), _split_code(child)
    depth = len(parent_segments)
    return 0 < depth < len(child_segments) and child_segments[:depth] == parent_segments


def pair_with_next_code(rows: list[Row], code_column: str) -> Iterator[tuple[Row, str]]:
    next_codes = [*(row.get_cell(code_column) for row in rows[1:]), ""]
    return zip(rows, next_codes, strict=False)


def _find_labelled_column(header: Row | None, pattern: re.Pattern[str], columns: list[str]) -> str:
    labels = header.cells if header else {}
    return next((column for column in columns if pattern.fullmatch(labels.get(column, ""))), "")


def has_exported_header(rows: list[Row]) -> bool:
    return bool(rows) and EXPORTED_LABELS.items() <= rows[0].cells.items()


def _score_code(text: str) -> float:
    """Codes outweigh serial numbers, and both outweigh dates, which may be converted codes."""
    if is_code(text):
        return 0.4 if text.rstrip(".").isdigit() else 1
    return 0.1 if is_date(text) else 0


def detect_code_column(rows: list[Row]) -> str:
    if has_exported_header(rows):
        return "B"
    scores = {
        column: fsum(map(_score_code, set(values)))
        for column, values in group_by_column(rows).items()
    }
    return max(scores, key=lambda column: scores[column], default="A")


def count_requirement_rows(rows: list[Row]) -> int:
    code_column = detect_code_column(rows)
    return sum(is_code(row.get_cell(code_column)) and len(row.cells) > 1 for row in rows)


def _is_header_candidate(row: Row, label: str, next_code: str) -> bool:
    is_label = bool(label) and not is_date(label) and not is_parent_code(label, next_code)
    return is_label and len(row.cells) > 1


def detect_header(rows: list[Row], code_column: str) -> Row | None:
    """Find the row of column labels: by a known label, or else directly above the first code."""
    unlabelled_header = None
    has_seen_code = False
    for row, next_code in pair_with_next_code(rows[:HEADER_SEARCH_ROW_COUNT], code_column):
        label = row.get_cell(code_column)
        if is_code(label):
            has_seen_code = True
        elif _is_header_candidate(row, label, next_code):
            has_text_label = any(map(TEXT_HEADER_PATTERN.fullmatch, row.cells.values()))
            if has_text_label or CODE_HEADER_PATTERN.fullmatch(label):
                return row
            if not has_seen_code and (is_code(next_code) or is_date(next_code)):
                unlabelled_header = row
    return unlabelled_header


def detect_text_column(rows: list[Row], header: Row | None, code_column: str) -> str:
    """Prefer a label, then the first prose after the code: guidance often follows and is longer."""
    values_by_column = group_by_column(rows)
    texts_by_column = {
        column: {value for value in set(values_by_column.get(column, [])) if not is_code(value)}
        for column in group_by_column([header, *rows] if header else rows)
        if column != code_column
    }
    lengths = {column: sum(map(len, texts)) for column, texts in texts_by_column.items()}
    prose_columns = [
        column
        for column, texts in texts_by_column.items()
        if len(texts) > len(rows) / 2 and lengths[column] >= MIN_PROSE_LENGTH * len(texts)
    ]
    code_index = column_index_from_string(code_column)
    later_columns = (item for item in prose_columns if column_index_from_string(item) > code_index)
    return (
        _find_labelled_column(header, TEXT_HEADER_PATTERN, [*prose_columns, *texts_by_column])
        or next(later_columns, "")
        or max(lengths, key=lambda column: lengths[column], default="B")
    )


def detect_chapter_column(
    rows: list[Row], header: Row | None, code_column: str, text_column: str
) -> str:
    """Find a labelled column, or one before the text whose values each cover a run of rows."""
    candidates = [item for item in group_by_column(rows) if item not in (code_column, text_column)]
    if labelled_column := _find_labelled_column(header, CHAPTER_HEADER_PATTERN, candidates):
        return labelled_column
    requirement_rows = [row for row in rows if row.cells.keys() >= {code_column, text_column}]
    for column, values in group_by_column(requirement_rows).items():
        if column == text_column:
            break
        chapter_count = len(set(values))
        has_runs = sum(1 for _ in groupby(values)) <= 1.5 * chapter_count
        if column != code_column and has_runs and 2 <= chapter_count <= len(requirement_rows) / 2:
            return column
    return ""
