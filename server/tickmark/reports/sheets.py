"""Writes styled worksheets in which users' text is never a formula."""

import re
from collections.abc import Sequence
from datetime import date
from typing import Any

from xlsxwriter import Workbook

from tickmark.reports.file_names import truncate_text
from tickmark.reports.formatting import NAVY, TONES

MAX_CELL_LENGTH = 32_767
A4_PAPER_SIZE = 9
# In points.
LINE_HEIGHT = 16
ROW_PADDING = 4
MAX_ROW_HEIGHT = 409
FORMULA_PREFIXES = ("=", "+", "-", "@")
# XML 1.0 cannot hold these characters.
ILLEGAL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

# A value, and the name of its style.
CellContent = tuple[str | float | date | None, str]
# The properties of an XlsxWriter format.
Style = dict[str, Any]


def _build_fill(text_color: str, background_color: str) -> Style:
    return {"font_color": f"#{text_color}", "bg_color": f"#{background_color}", "bold": True}


_TITLE: Style = {"font_color": f"#{NAVY}", "bold": True}
_TEXT: Style = {
    "font_color": f"#{NAVY}",
    "align": "left",
    "valign": "top",
    "text_wrap": True,
    "bottom": 1,
    "bottom_color": "#CBD5E1",
}
_COUNT = _TEXT | {"align": "right", "num_format": "#,##0"}
_PERCENTAGE = _TEXT | {"align": "right", "num_format": "0%", "bold": True}
_HEADER_FILL = _build_fill("FFFFFF", NAVY)
_TOTAL_FILL = _build_fill(NAVY, TONES["neutral"].background)
STYLES: dict[str, Style] = {
    "page_title": _TITLE | {"font_size": 18},
    "subtitle": _TITLE | {"font_size": 12},
    "caption": {"font_color": f"#{TONES['neutral'].text}", "font_size": 10},
    "header": _TEXT | _HEADER_FILL,
    "count_header": _COUNT | _HEADER_FILL,
    "text": _TEXT,
    "code": _TEXT | {"num_format": "@", "bold": True},
    "date": _TEXT | {"num_format": "d mmm yyyy"},
    "count": _COUNT,
    "percentage": _PERCENTAGE,
    "total_text": _TEXT | _TOTAL_FILL,
    "total_count": _COUNT | _TOTAL_FILL,
    "total_percentage": _PERCENTAGE | _TOTAL_FILL,
    **{f"{name}_tone": _TEXT | _build_fill(*tone) for name, tone in TONES.items()},
}


def shorten_text(text: str, max_length: int) -> str:
    is_too_long = truncate_text(text, max_length) != text
    return f"{truncate_text(text, max_length - 1)}…" if is_too_long else text


def _estimate_line_count(value: object, column_width: int) -> int:
    lines = value.split("\n") if isinstance(value, str) else [""]
    return sum(1 + len(line) // column_width for line in lines)


class Sheet:
    """The rows up to the header are frozen. The sheet prints one A4 landscape page wide."""

    def __init__(
        self, workbook: Workbook, title: str, column_widths: Sequence[int], header_row_number: int
    ) -> None:
        self._column_widths = column_widths
        self._row_index = 0
        self._formats = {name: workbook.add_format(style) for name, style in STYLES.items()}
        # With quote_prefix, a cell stays text when someone edits it.
        self._quoted_formats = {
            name: workbook.add_format(style | {"quote_prefix": True})
            for name, style in STYLES.items()
        }
        sheet = self.worksheet = workbook.add_worksheet(title)
        for index, width in enumerate(column_widths):
            sheet.set_column(index, index, width)
        sheet.freeze_panes(header_row_number, 0)
        sheet.hide_gridlines(option=2)
        sheet.repeat_rows(header_row_number - 1)
        sheet.set_landscape()
        sheet.set_paper(A4_PAPER_SIZE)
        sheet.fit_to_pages(width=1, height=0)
        sheet.set_margins(left=0.4, right=0.4, top=0.5, bottom=0.7)
        sheet.set_footer("&RPage &P of &N")

    def append_line(self, content: CellContent, height: int = LINE_HEIGHT) -> None:
        """Add one cell, whose text overflows into the next columns."""
        self._append_cells([content], height)

    def append_row(self, contents: Sequence[CellContent]) -> None:
        # Not every viewer fits a row to its wrapped text.
        line_count = max(
            _estimate_line_count(value, width)
            for (value, _), width in zip(contents, self._column_widths, strict=True)
        )
        self._append_cells(contents, min(line_count * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT))

    def _append_cells(self, contents: Sequence[CellContent], height: int) -> None:
        self.worksheet.set_row(self._row_index, height)
        for column_index, content in enumerate(contents):
            self._write_cell(column_index, content)
        self._row_index += 1

    def _write_cell(self, column_index: int, content: CellContent) -> None:
        value, style_name = content
        position = (self._row_index, column_index)
        if not value or not isinstance(value, str):
            self.worksheet.write(*position, value, self._formats[style_name])
            return
        text = shorten_text(ILLEGAL_CHARACTER_PATTERN.sub(" ", value), MAX_CELL_LENGTH)
        formats = self._quoted_formats if text.startswith(FORMULA_PREFIXES) else self._formats
        if text.startswith("<r>") and text.endswith("</r>"):
            # write_string() emits such a text as raw XML. A rich string's fragments are escaped.
            self.worksheet.write_rich_string(*position, "<", text[1:-1], ">", formats[style_name])
        else:
            # write() would make a formula of "=1+1", and a link of a URL.
            self.worksheet.write_string(*position, text, formats[style_name])
