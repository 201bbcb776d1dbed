"""Writes styled worksheets in which users' text is never a formula."""

import re
from collections.abc import Sequence
from datetime import date
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Alignment, Border, Font, NamedStyle, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.page import PageMargins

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
# Excel would read "_x0041_" as "A".
ESCAPE_START_PATTERN = re.compile(r"_(?=x[0-9A-Fa-f]{4}_)")

# A value, and the name of its style.
CellContent = tuple[str | float | date | None, str]


def _create_style(
    name: str,
    *,
    color: str = NAVY,
    background: str | None = None,
    is_bold: bool = False,
    horizontal: str = "left",
    number_format: str = "General",
) -> NamedStyle:
    return NamedStyle(
        name,
        font=Font(name="Calibri", size=11, color=color, bold=is_bold),
        fill=PatternFill("solid", background) if background else PatternFill(),
        border=Border(bottom=Side("thin", "CBD5E1")),
        alignment=Alignment(horizontal=horizontal, vertical="top", wrap_text=True),
        number_format=number_format,
    )


def _create_styles() -> list[NamedStyle]:
    header: dict[str, Any] = {"color": "FFFFFF", "background": NAVY, "is_bold": True}
    total: dict[str, Any] = {"background": TONES["neutral"].background, "is_bold": True}
    return [
        NamedStyle("page_title", font=Font(name="Calibri", size=18, color=NAVY, bold=True)),
        NamedStyle("subtitle", font=Font(name="Calibri", size=12, color=NAVY, bold=True)),
        NamedStyle("caption", font=Font(name="Calibri", size=10, color=TONES["neutral"].text)),
        _create_style("header", **header),
        _create_style("count_header", **header, horizontal="right"),
        _create_style("text"),
        _create_style("code", is_bold=True, number_format="@"),
        _create_style("date", number_format="d mmm yyyy"),
        _create_style("count", horizontal="right", number_format="#,##0"),
        _create_style("percentage", horizontal="right", is_bold=True, number_format="0%"),
        _create_style("total_text", **total),
        _create_style("total_count", **total, horizontal="right", number_format="#,##0"),
        _create_style("total_percentage", **total, horizontal="right", number_format="0%"),
        *(
            _create_style(f"{name}_tone", color=tone.text, background=tone.background, is_bold=True)
            for name, tone in TONES.items()
        ),
    ]


def create_workbook() -> Workbook:
    workbook = Workbook(write_only=True)
    workbook.properties.creator = "Tickmark"
    for style in _create_styles():
        workbook.add_named_style(style)
    return workbook


def shorten_text(text: str, max_length: int) -> str:
    is_too_long = truncate_text(text, max_length) != text
    return f"{truncate_text(text, max_length - 1)}…" if is_too_long else text


def _create_cell(sheet: Any, content: CellContent) -> WriteOnlyCell:
    value, style_name = content
    cell = WriteOnlyCell(sheet)
    cell.style = style_name
    if not isinstance(value, str):
        cell.value = value
    elif value:
        text = ESCAPE_START_PATTERN.sub("_x005F_", ILLEGAL_CHARACTER_PATTERN.sub(" ", value))
        cell.value = shorten_text(text, MAX_CELL_LENGTH)
        # openpyxl infers a formula from "=1+1", and an error from "#N/A".
        cell.data_type = "s"
        if text.startswith(FORMULA_PREFIXES):
            # Keeps it text when someone edits the cell.
            cell.quotePrefix = True
    return cell


def _estimate_line_count(value: object, column_width: int) -> int:
    lines = value.split("\n") if isinstance(value, str) else [""]
    return sum(1 + len(line) // column_width for line in lines)


class Sheet:
    """The rows up to the header are frozen. The sheet prints one A4 landscape page wide."""

    def __init__(
        self, workbook: Workbook, title: str, column_widths: Sequence[int], header_row_number: int
    ) -> None:
        self._column_widths = column_widths
        self._row_count = 0
        sheet = self.worksheet = workbook.create_sheet(title)
        for number, width in enumerate(column_widths, start=1):
            sheet.column_dimensions[get_column_letter(number)].width = width
        sheet.freeze_panes = f"A{header_row_number + 1}"
        sheet.sheet_view.showGridLines = False
        sheet.print_title_rows = f"{header_row_number}:{header_row_number}"
        sheet.page_setup.orientation = "landscape"
        sheet.page_setup.paperSize = A4_PAPER_SIZE
        sheet.page_setup.fitToHeight = 0
        sheet.sheet_properties.pageSetUpPr.fitToPage = True
        sheet.page_margins = PageMargins(left=0.4, right=0.4, top=0.5, bottom=0.7, footer=0.3)
        sheet.oddFooter.right.text = "Page &P of &N"

    def append_line(self, content: CellContent, height: int = LINE_HEIGHT) -> None:
        """Add one cell, whose text runs on across the columns."""
        self._append_cells([content], height)

    def append_row(self, contents: Sequence[CellContent]) -> None:
        # Not every viewer fits a row to its wrapped text.
        line_count = max(
            _estimate_line_count(value, width)
            for (value, _), width in zip(contents, self._column_widths, strict=True)
        )
        self._append_cells(contents, min(line_count * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT))

    def _append_cells(self, contents: Sequence[CellContent], height: int) -> None:
        self._row_count += 1
        self.worksheet.row_dimensions[self._row_count].height = height
        self.worksheet.append([_create_cell(self.worksheet, content) for content in contents])
