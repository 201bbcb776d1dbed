"""Proposes the header row and the columns. The user corrects a wrong proposal."""

import re
from collections.abc import Iterator
from itertools import groupby

from tickmark.imports.table import COLUMN_LETTERS, Row, list_columns

HEADER_SEARCH_ROW_COUNT = 30
MIN_PROSE_LENGTH = 20
# The first columns of a gap report, whose counts and dates can look more like codes than its codes.
EXPORTED_LABELS = {"A": "Chapter", "B": "Code", "C": "Requirement"}

# At most two words, with a digit: "4.1", "AC-2(1)", "Standard A1".
CODE_PATTERN = re.compile(r"(?=.*\d)[\w.()/:§#-]{1,24}( [\w.()/:-]{1,12})?")
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]\d{4}|\d\d?/\d\d?/\d\d")
CODE_LABEL_PATTERN = re.compile(r"^[^\W\d_]{4,}\s+")
CODE_SEGMENT_PATTERN = re.compile(r"\d+|[^\W\d_]+")

CODE_HEADER_PATTERN = re.compile(r"(?i)#|(\w+[ _])?(code|id|identifier|ref|reference|clause)")
TEXT_HEADER_PATTERN = re.compile(
    r"(?i)((requirement|control|objective|measurable)[ _]?)?"
    r"(text|description|detail|statement|question|element|checkpoint|requirement)s?"
)
CHAPTER_HEADER_PATTERN = re.compile(r"(?i)(chapter|section|domain|family)([ _](name|title))?")


def is_code(text: str) -> bool:
    return bool(CODE_PATTERN.fullmatch(text)) and not DATE_PATTERN.fullmatch(text)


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


def _list_values(rows: list[Row], column: str) -> list[str]:
    return [row.cells[column] for row in rows if column in row.cells]


def _find_labelled_column(header: Row | None, pattern: re.Pattern[str], columns: list[str]) -> str:
    labels = header.cells if header else {}
    return next((column for column in columns if pattern.fullmatch(labels.get(column, ""))), "")


def has_exported_header(rows: list[Row]) -> bool:
    return bool(rows) and EXPORTED_LABELS.items() <= rows[0].cells.items()


def detect_code_column(rows: list[Row]) -> str:
    if has_exported_header(rows):
        return "B"

    def score_column(column: str) -> float:
        # Whole numbers weigh less, so that a column of serial numbers loses to one of codes.
        codes = filter(is_code, set(_list_values(rows, column)))
        return sum(0.4 if code.rstrip(".").isdigit() else 1 for code in codes)

    return max(list_columns(rows), key=score_column, default="A")


def count_requirement_rows(rows: list[Row]) -> int:
    code_column = detect_code_column(rows)
    return sum(is_code(row.get_cell(code_column)) and len(row.cells) > 1 for row in rows)


def detect_header(rows: list[Row], code_column: str) -> Row | None:
    """Find the row of column labels: by a known label, or else directly above the first code."""
    unlabelled_header = None
    has_seen_code = False
    for row, next_code in pair_with_next_code(rows[:HEADER_SEARCH_ROW_COUNT], code_column):
        label = row.get_cell(code_column)
        if is_code(label):
            has_seen_code = True
        elif label and len(row.cells) > 1 and not is_parent_code(label, next_code):
            has_text_label = any(map(TEXT_HEADER_PATTERN.fullmatch, row.cells.values()))
            if has_text_label or CODE_HEADER_PATTERN.fullmatch(label):
                return row
            if not has_seen_code and is_code(next_code):
                unlabelled_header = row
    return unlabelled_header


def detect_text_column(rows: list[Row], header: Row | None, code_column: str) -> str:
    """Prefer a label, then the first prose after the code: guidance often follows and is longer."""
    columns = list_columns([header, *rows] if header else rows)
    texts_by_column = {
        column: {value for value in _list_values(rows, column) if not is_code(value)}
        for column in columns
        if column != code_column
    }
    lengths = {column: sum(map(len, texts)) for column, texts in texts_by_column.items()}
    prose_columns = [
        column
        for column, texts in texts_by_column.items()
        if len(texts) > len(rows) / 2 and lengths[column] >= MIN_PROSE_LENGTH * len(texts)
    ]
    leading_columns = COLUMN_LETTERS[: COLUMN_LETTERS.index(code_column)]
    return (
        _find_labelled_column(header, TEXT_HEADER_PATTERN, [*prose_columns, *texts_by_column])
        or next((column for column in prose_columns if column not in leading_columns), "")
        or max(lengths, key=lambda column: lengths[column], default="B")
    )


def detect_chapter_column(rows: list[Row], header: Row | None, code: str, text: str) -> str:
    """Find a labelled column, or one before the text whose values each cover a run of rows."""
    columns = [column for column in list_columns(rows) if column != code]
    candidates = [column for column in columns if column != text]
    if labelled_column := _find_labelled_column(header, CHAPTER_HEADER_PATTERN, candidates):
        return labelled_column
    requirement_rows = [row for row in rows if code in row.cells and text in row.cells]
    for column in columns:
        if column == text:
            break
        values = _list_values(requirement_rows, column)
        chapter_count = len(set(values))
        run_count = sum(1 for _ in groupby(values))
        if 2 <= chapter_count <= len(requirement_rows) / 2 and run_count <= 1.5 * chapter_count:
            return column
    return ""
