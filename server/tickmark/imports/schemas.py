from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from tickmark.schemas import RequestModel, ResponseModel

ColumnLetter = Annotated[str, Field(pattern=r"^[A-Z]{1,3}$")]
ChapterSource = Annotated[
    str,
    Field(
        pattern=r"^([A-Z]{1,3}|headings|subheadings|none)$",
        description="A column letter, the outermost or innermost heading rows, or no chapters.",
    ),
]

HEADINGS = "headings"
SUBHEADINGS = "subheadings"
NO_CHAPTERS = "none"


class PreviewForm(RequestModel):
    """The server proposes each choice that is omitted."""

    file: UploadFile
    sheet_name: str | None = None
    code_column: ColumnLetter | None = None
    text_column: ColumnLetter | None = None
    chapter_column: ChapterSource | None = None


class PreviewColumn(ResponseModel):
    letter: ColumnLetter
    header: str
    sample: str


class PreviewRow(ResponseModel):
    row_number: int
    code: str
    text: str
    chapter: str | None


class RowErrorType(StrEnum):
    TITLE = "title"
    TABLE_HEADER = "table_header"
    HEADING = "heading"
    MISSING_CODE = "missing_code"
    MISSING_TEXT = "missing_text"
    CODE_TOO_LONG = "code_too_long"
    TEXT_TOO_LONG = "text_too_long"
    CHAPTER_TOO_LONG = "chapter_too_long"
    CODE_IS_DATE = "code_is_date"
    FORMULA_ERROR = "formula_error"
    LOST_CHARACTERS = "lost_characters"
    EXTRA_FIELDS = "extra_fields"


class RowError(ResponseModel):
    """A row that has content and is not a requirement. `line` is an excerpt of its cells."""

    row_number: int
    type: RowErrorType
    code: str
    line: str


class ImportPreview(ResponseModel):
    sheet_names: list[str] = Field(description="Empty for CSV and TSV.")
    sheet_name: str | None
    columns: list[PreviewColumn]
    code_column: ColumnLetter
    text_column: ColumnLetter
    chapter_column: ChapterSource
    rows: list[PreviewRow]
    row_errors: list[RowError]
