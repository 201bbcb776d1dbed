"""POST /imports/preview: rows that a spreadsheet or an export has corrupted."""

from datetime import date, time

import pytest

from tests.support.previews import list_errors, list_rows, read_preview
from tests.support.spreadsheets import build_csv, build_workbook, edit_sheet_xml

ROWS = [("1.13", "Keep a log"), ("1.14", "Sign the log")]


@pytest.fixture(scope="module")
def user(create_user):
    return create_user()


@pytest.mark.parametrize("code", [date(2030, 1, 2), time(1, 2)])
def test_a_date_or_time_cell_as_the_code_is_reported(user, code):
    preview = read_preview(user, build_workbook([(code, "File the log"), *ROWS]))
    assert list_errors(preview) == [(1, "code_is_date")]


@pytest.mark.parametrize("code", ["02-Jan", "Jan-13", "02. Jan", "1/2/2030", "01.02.2003"])
def test_a_code_that_was_exported_as_a_date_is_reported(user, code):
    preview = read_preview(user, build_csv([*ROWS, (code, "File the log")]))
    assert list_errors(preview) == [(3, "code_is_date")]


@pytest.mark.parametrize("code", ["MAR-01", "1.2.10", "1-2", "5.1.1001"])
def test_a_code_that_resembles_a_date_is_kept(user, code):
    assert list_errors(read_preview(user, build_csv([*ROWS, (code, "File the log")]))) == []


def test_a_column_of_converted_codes_is_still_proposed(user):
    rows = [("Safety", date(2030, 1, day), f"Exit {day} is marked") for day in (1, 2)]
    assert read_preview(user, build_workbook(rows))["codeColumn"] == "B"


@pytest.mark.parametrize("build_file", [build_csv, build_workbook])
@pytest.mark.parametrize("row", [("#REF!", "File the log"), ("1.15", "#NAME?")])
def test_a_formula_error_is_reported(user, build_file, row):
    assert list_errors(read_preview(user, build_file([*ROWS, row]))) == [(3, "formula_error")]


def test_a_formula_without_a_stored_result_is_reported(user):
    preview = read_preview(user, build_workbook([*ROWS, ("=A1", "=B1")]))
    assert list_errors(preview) == [(3, "formula_error")]


def test_a_formula_whose_result_is_empty_text_is_blank(user):
    content = edit_sheet_xml(
        build_workbook([*ROWS, ('=""',)]), lambda xml: xml.replace(b'r="A3"', b'r="A3" t="str"')
    )
    assert list_errors(read_preview(user, content)) == []


@pytest.mark.parametrize(
    ("text", "encoding"),
    [("हाथ धोने की सुविधा", "cp1252"), ("Журнал ведётся ежедневно", "cp1251")],
    ids=["replaced on export", "another code page"],
)
def test_text_that_the_encoding_has_garbled_is_reported(user, text, encoding):
    content = build_csv(ROWS) + f"1.15,{text}".encode(encoding, errors="replace")
    assert list_errors(read_preview(user, content)) == [(3, "lost_characters")]


def test_question_marks_after_a_sentence_are_kept(user):
    assert list_errors(read_preview(user, build_csv([("1.1", "Is the log kept???")]))) == []


@pytest.mark.parametrize("header", [b"", b"Code,Text\n"])
def test_an_unquoted_delimiter_in_the_text_is_reported(user, header):
    preview = read_preview(user, header + b"1.1,Wash, dry and glove\n" + build_csv(ROWS))
    assert list_errors(preview)[-1][1] == "extra_fields"


def test_a_row_that_omits_its_last_field_leaves_the_others_valid(user):
    content = build_csv([*((*row, "Observe") for row in ROWS), ("1.15", "File the log")])
    assert len(list_rows(read_preview(user, content))) == 3


@pytest.mark.parametrize("delimiter", ["\t", "|"])
def test_a_note_after_a_delimiter_that_prose_lacks_is_valid(user, delimiter):
    content = build_csv([*ROWS, ("1.15", "File the log", "Observe")], delimiter=delimiter)
    assert list_errors(read_preview(user, content)) == []


def test_a_column_that_every_row_has_needs_no_label(user):
    content = build_csv([("Code", "Text"), *((*row, "Observe") for row in ROWS)])
    assert list_errors(read_preview(user, content)) == [(1, "table_header")]


def test_an_unquoted_delimiter_in_most_rows_is_reported(user):
    content = b"Code,Text\n1.1,Wash, then dry\n1.2,Sign, then file\n1.3,Keep a log\n"
    assert list_errors(read_preview(user, content))[1:] == [
        (2, "extra_fields"),
        (3, "extra_fields"),
    ]
