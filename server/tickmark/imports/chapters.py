"""Assigns rows to chapters, from a column or from the heading rows between requirements."""

from dataclasses import dataclass, field

from tickmark.imports.layout import is_code, is_parent_code, pair_with_next_code, strip_code_label
from tickmark.imports.table import Row

MAX_HEADING_LENGTH = 120
SENTENCE_ENDINGS = (".", "?", "!", ";", "।")


@dataclass
class Outline:
    heading_row_numbers: set[int] = field(default_factory=set)
    # The titles above each other row, outermost first.
    titles_by_row_number: dict[int, list[str]] = field(default_factory=dict)


def read_chapter_column(rows: list[Row], column: str) -> Outline:
    outline = Outline()
    titles: list[str] = []
    for row in rows:
        # A blank cell continues the chapter above it: only the first of merged cells has a value.
        if column in row.cells:
            titles = [row.cells[column]]
        if row.cells.keys() == {column}:
            outline.heading_row_numbers.add(row.number)
        else:
            outline.titles_by_row_number[row.number] = titles
    return outline


def _is_title(text: str) -> bool:
    return 0 < len(text) <= MAX_HEADING_LENGTH and not text.endswith(SENTENCE_ENDINGS)


def read_heading_rows(rows: list[Row], code_column: str, text_column: str) -> Outline:
    """A heading is a title alone in its row, or a title whose code is the next row's parent."""
    outline = Outline()
    section_titles: list[str] = []
    parents: list[tuple[str, str]] = []
    for row, next_code in pair_with_next_code(rows, code_column):
        code, text = row.get_cell(code_column), row.get_cell(text_column)
        first_cell = next(iter(row.cells.values()))
        if code:
            parents = [parent for parent in parents if is_parent_code(parent[0], code)]
        if len(row.cells) == 1 and _is_title(first_cell) and not is_code(code) and next_code:
            section_titles = [first_cell]
            outline.heading_row_numbers.add(row.number)
        elif _is_title(text) and is_parent_code(code, next_code):
            parents.append((code, f"{strip_code_label(code)} {text}"))
            outline.heading_row_numbers.add(row.number)
        else:
            titles = section_titles + [title for _, title in parents]
            outline.titles_by_row_number[row.number] = titles
    # One section over the whole sheet is the sheet's title.
    all_titles = [titles for titles in outline.titles_by_row_number.values() if titles]
    if section_titles and all(titles[:1] == section_titles for titles in all_titles):
        for titles in all_titles:
            del titles[0]
    return outline


def has_chapters_for_most_rows(outline: Outline) -> bool:
    """Whether to propose the headings as chapters. A single one may be a short requirement."""
    all_titles = outline.titles_by_row_number.values()
    chapters = [titles[0] for titles in all_titles if titles]
    return len(set(chapters)) > 1 and len(chapters) > 0.75 * len(all_titles)
