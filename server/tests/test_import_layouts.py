"""POST /imports/preview: the proposed columns and chapters, and the rows that are left out."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.previews import list_errors, list_rows, read_preview
from tests.support.spreadsheets import build_csv, build_workbook

ROWS = [
    ("1.1", "Hands are washed before each visit.", "Hygiene"),
    ("1.2", "Floors are mopped twice a day.", "Hygiene"),
    ("2.1", "Exits are marked and lit at night.", "Safety"),
    ("2.2", "Extinguishers are checked monthly.", "Safety"),
]
PAIRS = [row[:2] for row in ROWS]
GUIDANCE = "Ask two members of staff, then look at the records of the last three months for"
OUTLINE = [
    (None, "Premises"),
    ("Standard A1", "Walls"),
    ("A1.1", "Walls are dry", "Observe"),
    ("A 1.2", "Paint is intact", "Observe"),
    ("Standard A2.", "Drains"),
    ("A2.1", "Drains are covered", "Observe"),
    (None, "Waste"),
    ("Standard B1", "Sharps"),
    ("B1.1", "Boxes resist punctures", "Observe"),
]


@pytest.fixture(scope="module")
def preview_rows(create_user):
    user = create_user()
    return lambda rows, **choices: read_preview(user, build_workbook(rows), **choices)


def list_chapters(preview):
    return [row["chapter"] for row in preview["rows"]]


LAYOUTS = {
    "header": [("Code", "Requirement", "Chapter"), *ROWS],
    "upper-case header": [("CODE", "REQUIREMENT", "CHAPTER"), *ROWS],
    "header in another language": [
        ("Thème", "Numéro", "Exigence"),
        *((c, a, b) for a, b, c in ROWS),
    ],
    "titles and blank rows": [
        ("City Lab checklist",),
        ("v2", "Prepared in January"),
        (),
        ("Ref", "Description", "Section"),
        *ROWS[:2],
        (),
        *ROWS[2:],
    ],
    "no header, chapter first, longer guidance last": [
        (chapter, code, text, f"{GUIDANCE} {code}") for code, text, chapter in ROWS
    ],
    "serial numbers first": [
        (index, code, chapter, text) for index, (code, text, chapter) in enumerate(ROWS)
    ],
    "dates first": [
        (f"0{index + 1}/01/2030", chapter, code, text)
        for index, (code, text, chapter) in enumerate(ROWS)
    ],
    "name column before the text": [
        ("Identifier", "Family", "Name", "Control text"),
        *((code, chapter, f"The name of control {code}", text) for code, text, chapter in ROWS),
    ],
    "heading rows": [("Hygiene",), *PAIRS[:2], ("Safety",), *PAIRS[2:]],
    "a header under each heading": [
        ("City Lab checklist",),
        ("Hygiene",),
        ("Code", "Text"),
        *PAIRS[:2],
        ("Safety",),
        ("Code", "Text"),
        *PAIRS[2:],
    ],
}


@pytest.mark.parametrize("name", LAYOUTS)
def test_each_layout_gives_the_same_rows(preview_rows, name):
    assert list_rows(preview_rows(LAYOUTS[name])) == ROWS


def test_merged_chapter_cells_cover_their_rows(create_user):
    def merge_chapters(sheet):
        sheet.merge_cells("A1:A2")
        sheet.merge_cells("A3:A4")

    content = build_workbook([(c, a, b) for a, b, c in ROWS], edit=merge_chapters)
    assert list_rows(read_preview(create_user(), content)) == ROWS


def test_serial_numbers_are_neither_the_code_nor_the_text(preview_rows):
    preview = preview_rows([(index, f"1.{index}", "Keep a log") for index in range(40)])
    assert (preview["codeColumn"], preview["textColumn"]) == ("B", "C")


def test_codes_with_a_decimal_comma_are_proposed(preview_rows):
    rows = [(chapter, code.replace(".", ","), text) for code, text, chapter in ROWS]
    assert preview_rows(rows)["codeColumn"] == "B"


def test_a_column_whose_values_alternate_is_not_the_chapter(preview_rows):
    rows = [(f"1.{index}", ("Core", "Extra")[index % 2], f"Keep log {index}") for index in range(8)]
    assert preview_rows(rows)["chapterColumn"] == "none"


def test_a_title_alone_is_not_a_chapter(preview_rows):
    assert list_chapters(preview_rows([("City Lab checklist",), *PAIRS])) == [None] * 4


def test_the_outermost_headings_are_proposed_as_chapters(preview_rows):
    assert list_chapters(preview_rows(OUTLINE)) == ["Premises"] * 3 + ["Waste"]


def test_subheadings_can_be_chosen_as_chapters(preview_rows):
    preview = preview_rows(OUTLINE, chapterColumn="subheadings")
    assert list_chapters(preview) == ["A1 Walls", "A1 Walls", "A2 Drains", "B1 Sharps"]


def test_heading_rows_are_reported(preview_rows):
    assert list_errors(preview_rows(OUTLINE)) == [(number, "heading") for number in (1, 2, 5, 7, 8)]


def test_coded_headings_are_requirements_without_chapters(preview_rows):
    assert len(preview_rows(OUTLINE, chapterColumn="none")["rows"]) == 7


def test_a_sentence_with_sub_clauses_is_a_requirement(preview_rows):
    rows = [("7", "Support"), ("7.1", "Resources are provided."), ("7.1.1", "People are enough.")]
    preview = preview_rows(rows, chapterColumn="headings")
    assert list_rows(preview) == [(*row, "7 Support") for row in rows[1:]]


def test_a_single_coded_heading_stays_a_requirement(preview_rows):
    assert len(preview_rows([("1.0", "Staff wear badges"), *PAIRS[:2]])["rows"]) == 3


def test_the_chosen_columns_are_read(preview_rows):
    preview = preview_rows(
        [("1.1", "Text", "R-7", "Other text", "Ward")],
        codeColumn="C",
        textColumn="D",
        chapterColumn="E",
    )
    assert list_rows(preview) == [("R-7", "Other text", "Ward")]


def test_columns_are_described_by_header_and_sample(preview_rows):
    assert preview_rows([("Code", None, "Text"), ("1.1", None, "Keep a log")])["columns"] == [
        {"letter": "A", "header": "Code", "sample": "1.1"},
        {"letter": "C", "header": "Text", "sample": "Keep a log"},
    ]


def test_a_header_alone_is_not_a_requirement(preview_rows):
    assert list_errors(preview_rows([("Code", "Text")])) == [(1, "table_header")]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ((None, "Bins are emptied daily.", "Safety"), "missing_code"),
        (("2.3", None, "Safety"), "missing_text"),
        (("9" * 65, "Text", "Safety"), "code_too_long"),
        (("2.3", "x" * 10_001, "Safety"), "text_too_long"),
        (("2.3", "Text", "x" * 201), "chapter_too_long"),
    ],
)
def test_an_invalid_row_is_reported_with_its_number(preview_rows, row, expected):
    preview = preview_rows([("Code", "Text", "Chapter"), *ROWS, (), row])
    assert (list_rows(preview), list_errors(preview)) == (
        ROWS,
        [(1, "table_header"), (7, expected)],
    )


CELLS = st.sampled_from(["", "1", "1.1", "1.1.a", "A", "Code", "Text", "Safety", "Keep a log."])


@given(st.lists(st.lists(CELLS, max_size=4), max_size=12))
def test_every_row_with_content_is_a_requirement_or_is_reported(create_user, rows):
    rows = [*rows, ["9.9", "Last"]]
    preview = read_preview(create_user(), build_csv(rows))
    numbers = [row["rowNumber"] for row in preview["rows"] + preview["rowErrors"]]
    assert sorted(numbers) == [number for number, row in enumerate(rows, start=1) if any(row)]
