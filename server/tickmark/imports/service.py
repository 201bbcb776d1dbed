"""Turns an uploaded file into a preview. Nothing here uses the database."""

from typing import BinaryIO

from tickmark.errors import ApiError, ErrorCode, build_validation_error
from tickmark.evidence.file_types import ZIP_SIGNATURE, check_not_encrypted
from tickmark.imports import chapters, layout
from tickmark.imports.delimited import read_delimited_text
from tickmark.imports.row_errors import (
    EXCERPT_LENGTH,
    PROSE_DELIMITERS,
    build_row_error,
    classify_front_matter,
    find_field_error,
    list_split_row_numbers,
)
from tickmark.imports.schemas import (
    HEADINGS,
    NO_CHAPTERS,
    SUBHEADINGS,
    ImportPreview,
    PreviewColumn,
    PreviewForm,
    PreviewRow,
    RowErrorType,
)
from tickmark.imports.table import (
    MAX_FILE_BYTES,
    Row,
    Table,
    build_row_limit_error,
    check_size,
    group_by_column,
)
from tickmark.imports.workbook import read_workbook
from tickmark.standards.schemas import MAX_IMPORT_ROW_COUNT


def _read_table(file: BinaryIO, sheet_name: str | None) -> Table:
    content = file.read()
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(file, sheet_name)
    check_not_encrypted(file)
    return read_delimited_text(content)


def _choose_chapters(
    rows: list[Row], header: Row | None, code_column: str, text_column: str, choice: str | None
) -> tuple[str, chapters.Outline]:
    source = choice or layout.detect_chapter_column(rows, header, code_column, text_column)
    if source == NO_CHAPTERS:
        return source, chapters.Outline()
    if source not in ("", HEADINGS, SUBHEADINGS):
        return source, chapters.read_chapter_column(rows, source)
    outline = chapters.read_heading_rows(rows, code_column, text_column)
    if source or chapters.has_chapters_for_most_rows(outline):
        return source or HEADINGS, outline
    return NO_CHAPTERS, chapters.Outline()


def _describe_columns(rows: list[Row], header: Row | None, code_column: str) -> list[PreviewColumn]:
    # Samples come from the fullest coded rows, which are requirements and not headings.
    sample_rows = sorted(rows, key=lambda row: (code_column not in row.cells, -len(row.cells)))
    return [
        PreviewColumn(
            letter=column,
            header=header.get_cell(column)[:EXCERPT_LENGTH] if header else "",
            sample=values[0][:EXCERPT_LENGTH],
        )
        for column, values in group_by_column(sample_rows).items()
    ]


def _build_preview(table: Table, form: PreviewForm) -> ImportPreview:
    code_column = form.code_column or layout.detect_code_column(table.rows)
    header = layout.detect_header(table.rows, code_column)
    error_types = classify_front_matter(table.rows, header)
    body_rows = [row for row in table.rows if row.number not in error_types]
    text_column = form.text_column or layout.detect_text_column(body_rows, header, code_column)
    chapter_source, outline = _choose_chapters(
        body_rows, header, code_column, text_column, form.chapter_column
    )
    if table.delimiter in PROSE_DELIMITERS:
        split_row_numbers = list_split_row_numbers(body_rows, header, text_column)
        error_types |= dict.fromkeys(split_row_numbers, RowErrorType.EXTRA_FIELDS)
    error_types |= dict.fromkeys(outline.heading_row_numbers, RowErrorType.HEADING)

    title_index = -1 if chapter_source == SUBHEADINGS else 0
    rows: list[PreviewRow] = []
    row_errors = []
    for row in table.rows:
        titles = outline.titles_by_row_number.get(row.number)
        candidate = PreviewRow(
            row_number=row.number,
            code=row.get_cell(code_column),
            text=row.get_cell(text_column),
            chapter=" ".join(titles[title_index].split()) if titles else None,
        )
        if error_type := error_types.get(row.number) or find_field_error(candidate):
            row_errors.append(build_row_error(row, error_type, candidate.code))
        else:
            rows.append(candidate)
    return ImportPreview(
        sheet_names=table.sheet_names,
        sheet_name=table.sheet_name,
        columns=_describe_columns(body_rows, header, code_column),
        code_column=code_column,
        text_column=text_column,
        chapter_column=chapter_source,
        rows=rows,
        row_errors=row_errors,
    )


def preview_file(form: PreviewForm) -> ImportPreview:
    """Return every row that is not blank, in either `rows` or `row_errors`."""
    check_size("size_bytes", form.file.size or 0, MAX_FILE_BYTES)
    if form.code_column and form.code_column == form.text_column:
        raise build_validation_error({"textColumn": "must differ from codeColumn"})
    table = _read_table(form.file.file, form.sheet_name)
    if not table.rows and form.sheet_name is None:
        raise ApiError(ErrorCode.EMPTY_FILE, "file has row_count=0")
    preview = _build_preview(table, form)
    if len(preview.rows) > MAX_IMPORT_ROW_COUNT:
        raise build_row_limit_error()
    check_size("text_length", sum(len(row.text) for row in preview.rows), MAX_FILE_BYTES)
    return preview
