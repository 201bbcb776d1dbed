"""POST /imports/preview: files with many blank cells."""

import pytest

from tests.support.api import assert_error
from tests.support.previews import post_preview, read_preview
from tests.support.spreadsheets import build_csv, build_workbook, edit_sheet_xml
from tickmark.imports.table import MAX_CELL_COUNT, MAX_COLUMN_COUNT

ROWS = [("1.1", "Keep a log"), ("1.2", "Sign the log")]


@pytest.fixture(scope="module")
def user(create_user):
    return create_user()


def append_sheet_xml(rows_xml):
    return edit_sheet_xml(
        build_workbook(ROWS),
        lambda xml: xml.replace(b"</sheetData>", f"{rows_xml}</sheetData>".encode()),
    )


def build_text_cell(text, attributes=""):
    return f'<c {attributes} t="inlineStr"><is><t>{text}</t></is></c>'


def list_numbered_codes(preview):
    return [(row["rowNumber"], row["code"]) for row in preview["rows"]]


def test_a_row_after_many_styled_blank_rows_keeps_its_number(user):
    last_number = MAX_CELL_COUNT // 3
    padding = "".join(
        f'<row r="{number}" s="0"><c r="A{number}" s="0"/><c r="B{number}" s="0"/>'
        f'<c r="C{number}" s="0"></c></row>'
        for number in range(3, last_number)
    )
    last_row = f'<row r="{last_number}">{build_text_cell("1.3")}{build_text_cell("File it")}</row>'
    preview = read_preview(user, append_sheet_xml(padding + last_row))
    assert list_numbered_codes(preview) == [(1, "1.1"), (2, "1.2"), (last_number, "1.3")]


def test_a_blank_row_counts_towards_the_number_of_a_row_without_one(user):
    rows_xml = f'<row r="3"/><row>{build_text_cell("1.3")}{build_text_cell("File it")}</row>'
    assert list_numbered_codes(read_preview(user, append_sheet_xml(rows_xml)))[-1] == (4, "1.3")


def test_a_blank_cell_counts_towards_the_column_of_a_cell_without_one(user):
    rows_xml = f'<row r="3"><c r="A3" s="0"/>{build_text_cell("File it")}</row>'
    [error] = read_preview(user, append_sheet_xml(rows_xml))["rowErrors"]
    assert error["type"] == "missing_code"


def test_a_workbook_over_the_cell_limit_is_refused(user):
    content = append_sheet_xml(f"<row>{'<c/>' * MAX_CELL_COUNT}</row>")
    assert_error(post_preview(user, content), 413, "too_many_cells")


def test_the_cells_before_a_distant_value_count_towards_the_cell_limit(user):
    cells = (build_text_cell("x", f'r="XFD{number}"') for number in range(3, 70))
    content = append_sheet_xml("".join(f"<row>{cell}</row>" for cell in cells))
    assert_error(post_preview(user, content), 413, "too_many_cells")


def test_a_text_file_with_a_value_past_the_last_column_is_refused(user):
    content = build_csv(ROWS) + b"," * MAX_COLUMN_COUNT + b"x"
    assert_error(post_preview(user, content), 413, "too_many_cells")


@pytest.mark.parametrize("padding", [b",", b",,\r\n", b"\n"])
def test_trailing_blank_cells_do_not_count_towards_the_cell_limit(user, padding):
    preview = read_preview(user, build_csv(ROWS) + padding * (MAX_CELL_COUNT + 1))
    assert list_numbered_codes(preview) == [(1, "1.1"), (2, "1.2")]


@pytest.mark.parametrize("padding", [b",", b"\n", b"\r"])
def test_a_text_file_over_the_cell_limit_is_refused(user, padding):
    content = build_csv(ROWS) + padding * MAX_CELL_COUNT + build_csv(ROWS)
    assert_error(post_preview(user, content), 413, "too_many_cells")
