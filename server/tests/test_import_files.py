"""POST /imports/preview: formats, encodings, cell values and refusals."""

import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.api import PDF, Device, assert_error, assert_invalid_field
from tests.support.files import CONTENT_BY_MIME_TYPE, OOXML, build_compound_file, build_zip
from tests.support.previews import list_errors, list_rows, post_preview, read_preview
from tests.support.routes import ALL_ROLES
from tests.support.spreadsheets import build_csv, build_workbook, edit_sheet_xml
from tests.support.waiting import wait_until
from tickmark.imports.table import MAX_FILE_BYTES, MAX_UNPACKED_BYTES

HEADER = ("Code", "Requirement", "Chapter")
ROWS = [
    ("1.1", "Hands are washed before, and after, a patient\u2019s visit.", "Hygiène"),
    ("1.10", 'The café is cleaned daily; the log says "done".', "Hygiène"),
    ("2.1", "Exits are marked\nand lit | signed.", "Safety"),
    ("2.2", "Fridges stay between 2 °C and 8 °C.", "Safety"),
]
TABLE = [HEADER, *ROWS]


@pytest.fixture(scope="module")
def user(create_user):
    return create_user()


@pytest.mark.parametrize("role", sorted(ALL_ROLES))
def test_any_role_can_preview_and_nothing_is_stored(org, role, list_new_files):
    member = org.add_member(role)
    device = Device(org.owner, org)
    cursor = device.cursor
    assert list_rows(read_preview(member, build_csv(TABLE))) == ROWS
    assert (device.pull_page()["cursor"], list_new_files()) == (cursor, [])


def test_a_preview_holds_no_connection_while_its_body_arrives(user, app):
    def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n1.1,Text'
        # More than the socket buffers hold, so the server has started to read the body.
        yield b" " * (MAX_FILE_BYTES - 100)
        wait_until(lambda: app.state.database.engine.pool.checkedout() == 0)
        yield b"\r\n--x--\r\n"

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    assert user.post("/imports/preview", content=generate_body(), headers=headers).is_success


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "cp1252"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_encodings_and_delimiters_give_the_same_rows(user, encoding, delimiter):
    assert list_rows(read_preview(user, build_csv(TABLE, encoding, delimiter=delimiter))) == ROWS


@pytest.mark.parametrize("line_end", [b"\n", b"\r\n", b"\r"])
def test_line_ends_give_the_same_rows(user, line_end):
    content = build_csv(TABLE, lineterminator="\n").replace(b"\n", line_end)
    assert list_rows(read_preview(user, content)) == ROWS


def test_a_workbook_gives_the_same_rows(user):
    assert list_rows(read_preview(user, build_workbook(TABLE))) == ROWS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_hindi_text_is_unchanged(user, encoding):
    rows = [("१.१", "हाथ धोने की सुविधा उपलब्ध है।"), ("१.२", "कक्\u200dष प्रतिदिन साफ होता है।")]
    assert [row[:2] for row in list_rows(read_preview(user, build_csv(rows, encoding)))] == rows


@pytest.mark.parametrize(
    ("text", "encoding"),
    [("The fee is ₹500", "utf-8"), ("Costs stay under €500", "utf-8"), ("Hände  …", "cp1252")],
)
def test_a_short_text_with_symbols_is_unchanged(user, text, encoding):
    assert read_preview(user, build_csv([("1.0", text)], encoding))["rows"][0]["text"] == text


@pytest.mark.parametrize("build_file", [build_csv, build_workbook])
def test_columns_past_az_are_read(user, build_file):
    content = build_file([(*[None] * 60, *row) for row in TABLE])
    assert list_rows(read_preview(user, content)) == ROWS


def test_hidden_rows_and_columns_are_read(user):
    def hide_cells(sheet):
        sheet.row_dimensions[3].hidden = sheet.column_dimensions["C"].hidden = True

    assert list_rows(read_preview(user, build_workbook(TABLE, edit=hide_cells))) == ROWS


def test_a_strict_open_xml_sheet_is_read(user):
    namespaces = (
        b"schemas.openxmlformats.org/spreadsheetml/2006",
        b"purl.oclc.org/ooxml/spreadsheetml",
    )
    content = edit_sheet_xml(build_workbook(TABLE), lambda xml: xml.replace(*namespaces))
    assert list_rows(read_preview(user, content)) == ROWS


def test_a_formula_reads_as_its_stored_result(user):
    content = edit_sheet_xml(
        build_workbook([("=1+0.1", "Keep a log")]),
        lambda xml: re.sub(rb"<v ?/>|<v></v>", b"<v>1.1</v>", xml),
    )
    assert list_rows(read_preview(user, content)) == [("1.1", "Keep a log", None)]


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        ("1.10", "General", "1.10"),
        (1.1, "0.00", "1.10"),
        (1.1, "General", "1.1"),
        (1.1 + 0.1, "General", "1.2"),
        (7, "000", "007"),
        (7.0, "General", "7"),
    ],
)
def test_a_cell_reads_as_it_is_shown(user, value, number_format, expected):
    content = build_workbook(
        [(value, "Keep a log")],
        edit=lambda sheet: setattr(sheet["A1"], "number_format", number_format),
    )
    assert read_preview(user, content, codeColumn="A")["rows"][0]["code"] == expected


def test_rows_past_the_declared_range_are_read(user):
    content = edit_sheet_xml(
        build_workbook(TABLE), lambda xml: re.sub(rb'ref="A1:C5"', b'ref="A1:B2"', xml)
    )
    assert list_rows(read_preview(user, content)) == ROWS


def test_the_sheet_with_the_most_requirements_is_proposed(user):
    preview = read_preview(user, build_workbook([("Version", "2.0")], TABLE, []))
    assert (preview["sheetNames"], preview["sheetName"]) == (["S1", "S2", "S3"], "S2")


def test_a_hidden_sheet_is_not_proposed(user):
    content = build_workbook(
        TABLE, TABLE[:2], edit=lambda sheet: setattr(sheet, "sheet_state", "hidden")
    )
    assert read_preview(user, content)["sheetName"] == "S2"


@pytest.mark.parametrize(("sheet_name", "expected"), [("S2", ROWS[:2]), ("S3", [])])
def test_the_chosen_sheet_is_read(user, sheet_name, expected):
    content = build_workbook(TABLE, TABLE[:3], [])
    assert list_rows(read_preview(user, content, sheetName=sheet_name)) == expected


@pytest.mark.parametrize(
    ("choices", "field_name"),
    [
        ({"sheetName": "Missing"}, "sheetName"),
        ({"codeColumn": "1"}, "codeColumn"),
        ({"chapterColumn": "all"}, "chapterColumn"),
        ({"codeColumn": "A", "textColumn": "A"}, "textColumn"),
    ],
)
def test_an_invalid_choice_is_refused_by_name(user, choices, field_name):
    assert_invalid_field(post_preview(user, build_workbook(TABLE), **choices), field_name)


UNSUPPORTED_FILES = {
    "pdf": PDF,
    "png": CONTENT_BY_MIME_TYPE["image/png"],
    "xls": CONTENT_BY_MIME_TYPE["application/vnd.ms-excel"],
    "docx": CONTENT_BY_MIME_TYPE[f"{OOXML}.wordprocessingml.document"],
    "xlsb": build_zip("[Content_Types].xml", "xl/workbook.bin"),
    "ods": build_zip("mimetype", "content.xml"),
    "html": b"<table><tr><td>1.1</td><td>Text</td></tr></table>",
    "json": b'[\n  {"code": "1.1", "text": "Keep a log"}\n]',
    "binary": bytes(range(256)) * 8,
}


@pytest.mark.parametrize("name", UNSUPPORTED_FILES)
def test_another_format_is_refused(user, name):
    assert_error(post_preview(user, UNSUPPORTED_FILES[name]), 415, "unsupported_import_format")


def test_text_that_starts_like_a_bitmap_is_read(user):
    assert list_rows(read_preview(user, b"BMW.1,Waste is sorted")) == [
        ("BMW.1", "Waste is sorted", None)
    ]


def test_a_password_protected_workbook_is_refused(user):
    assert_error(post_preview(user, build_compound_file("EncryptedPackage")), 422, "protected_file")


@pytest.mark.parametrize(
    "corrupt",
    [
        lambda content: content[:-100],
        lambda content: edit_sheet_xml(content, lambda xml: xml[:-200]),
        lambda content: edit_sheet_xml(
            content, lambda xml: b'<!DOCTYPE a [<!ENTITY b "c">]>' + xml
        ),
    ],
    ids=["truncated archive", "truncated sheet", "entity declaration"],
)
def test_a_corrupt_workbook_is_refused(user, corrupt):
    assert_error(post_preview(user, corrupt(build_workbook(TABLE))), 422, "corrupt_file")


def test_an_unclosed_quote_is_refused_with_its_row(user):
    response = post_preview(user, b'1.1,First\n1.2,"Second\n1.3,Third\n')
    assert_error(response, 422, "unbalanced_quotes")
    assert response.json()["rowNumber"] == 2


@pytest.mark.parametrize(
    "content", [b"", b" ,\r\n,\r\n", build_workbook([])], ids=["no bytes", "csv", "xlsx"]
)
def test_a_file_without_rows_is_refused(user, content):
    assert_error(post_preview(user, content), 422, "empty_file")


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_a_file_over_the_size_limit_is_refused(user, size_bytes):
    assert_error(post_preview(user, b"x" * size_bytes), 413, "import_too_large")


def test_a_workbook_over_the_unpacked_limit_is_refused(user):
    content = edit_sheet_xml(build_workbook(TABLE), lambda xml: xml + b" " * MAX_UNPACKED_BYTES)
    assert_error(post_preview(user, content), 413, "import_too_large")


def build_numbered_csv(row_count):
    return build_csv([HEADER[:2], *((f"1.{index}", "Keep a log") for index in range(row_count))])


def test_the_header_does_not_count_towards_the_row_limit(user):
    preview = read_preview(user, build_numbered_csv(10_000))
    assert (len(preview["rows"]), list_errors(preview)) == (10_000, [(1, "table_header")])


@pytest.mark.parametrize("row_count", [10_001, 50_000])
def test_a_file_over_the_row_limit_is_refused(user, row_count):
    assert_error(post_preview(user, build_numbered_csv(row_count)), 413, "too_many_rows")


@given(st.binary() | st.text('1.a,;\t"\r\n\0 ').map(str.encode))
def test_any_content_is_previewed_or_refused(user, content):
    assert post_preview(user, content).status_code in (200, 415, 422)
