"""Reads XLSX. openpyxl parses its XML with defusedxml, which refuses entity declarations."""

import re
import zipfile
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time
from tempfile import TemporaryFile
from typing import Any, BinaryIO

import openpyxl

from tickmark.errors import ApiError, ErrorCode, build_validation_error
from tickmark.imports.delimited import build_format_error
from tickmark.imports.layout import count_requirement_rows, has_exported_header
from tickmark.imports.normalisation import normalise_workbook
from tickmark.imports.table import (
    MAX_UNPACKED_BYTES,
    Table,
    check_cell_count,
    check_size,
    collect_rows,
    generate_rows,
)

EXCEL_MAX_ROW_NUMBER = 1_048_576
SHEET_SAMPLE_ROW_COUNT = 300
SHEET_SAMPLE_COLUMN_COUNT = 100
# "0.00" or "000", which show 1.1 as 1.10 and 7 as 007.
FIXED_FORMAT_PATTERN = re.compile(r"[#,]*(0+)(?:\.(0+))?(?:[_; ].*)?")


def _format_number(value: float, number_format: str) -> str:
    if match := FIXED_FORMAT_PATTERN.fullmatch(number_format):
        integer_zeros, decimal_zeros = match.groups("")
        width = len(f"{integer_zeros}.{decimal_zeros}".rstrip("."))
        return f"{value:0{width}.{len(decimal_zeros)}f}"
    # Excel keeps 15 significant digits, so 1.1 + 0.1 shows as 1.2.
    return f"{value:.15g}"


def _format_cell(cell: Any) -> str:
    """Return the text that the spreadsheet shows; a date is in ISO 8601."""
    match cell.value:
        case None:
            return ""
        case str() as value:
            # Excel escapes the CR of a CRLF, and an underscore that would start an escape.
            return value.replace("_x000D_", "").replace("_x005F_", "_")
        case bool() as value:
            return str(value).upper()
        case int() | float() as value:
            return _format_number(value, cell.number_format)
        case datetime() as value if value.time() == time.min:
            return value.date().isoformat()
        case value:
            return str(value)


def _generate_records(
    sheet: Any, max_row_number: int, max_column_count: int | None = None
) -> Iterator[list[str]]:
    # Some programs declare a range smaller than the data, and openpyxl would stop at its end.
    sheet.reset_dimensions()
    cell_count = 0
    for cells in sheet.iter_rows(max_row=max_row_number):
        record = [*map(_format_cell, cells[:max_column_count])]
        # openpyxl pads a row up to its last cell, so one XML element can stand for thousands.
        cell_count += len(record)
        check_cell_count(cell_count)
        yield record


def _score_sheet(sheet: Any) -> tuple[bool, bool, int]:
    records = _generate_records(sheet, SHEET_SAMPLE_ROW_COUNT, SHEET_SAMPLE_COLUMN_COUNT)
    sample = list(generate_rows(records))
    is_visible = bool(sample) and sheet.sheet_state == "visible"
    return is_visible, has_exported_header(sample), count_requirement_rows(sample)


def _check_archive(archive: zipfile.ZipFile) -> None:
    entries = archive.infolist()
    if not any(re.fullmatch(r"xl/workbook\d*\.xml", entry.filename) for entry in entries):
        raise build_format_error()
    # zipfile never yields more than an entry's declared size.
    check_size("unpacked_bytes", sum(entry.file_size for entry in entries), MAX_UNPACKED_BYTES)


def _read_sheet(file: BinaryIO, sheet_name: str | None) -> Table:
    workbook = openpyxl.load_workbook(file, read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        sheets = {sheet.title: sheet for sheet in workbook.worksheets}
        if sheet_name is None and len(sheets) == 1:
            [sheet_name] = sheets
        elif sheet_name is None:
            sheet_name = max(sheets, key=lambda name: _score_sheet(sheets[name]))
        elif sheet_name not in sheets:
            raise build_validation_error({"sheetName": "names no sheet of the workbook"})
        records = _generate_records(sheets[sheet_name], EXCEL_MAX_ROW_NUMBER)
        rows = collect_rows(generate_rows(records))
    return Table(rows, list(sheets), sheet_name)


def read_workbook(file: BinaryIO, sheet_name: str | None) -> Table:
    """Read the sheet named `sheet_name`, or else the one with the most requirements."""
    try:
        with zipfile.ZipFile(file) as archive, TemporaryFile() as normalised_file:
            _check_archive(archive)
            normalise_workbook(archive, normalised_file)
            return _read_sheet(normalised_file, sheet_name)
    except ApiError:
        raise
    except Exception as error:
        # zipfile and openpyxl raise many unrelated exception types on a corrupt workbook.
        message = f"file is not a readable workbook: {type(error).__name__}"
        raise ApiError(ErrorCode.CORRUPT_FILE, message) from error
