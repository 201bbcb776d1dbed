"""Reads CSV and TSV."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator

import chardet

from tickmark.errors import ApiError, ErrorCode
from tickmark.imports.table import (
    MAX_FILE_BYTES,
    Table,
    check_cell_count,
    collect_rows,
    generate_rows,
)

# What spreadsheets write. Among more code pages, a Windows-1252 file is often misjudged.
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"]
# chardet takes a text that starts with "BM" or "ID3", as a code can, for a bitmap or an MP3 file.
LEADING_WORD_PATTERN = re.compile(rb"\A[A-Za-z]{2,}")
# A tie goes to the earlier one, which is the less common in prose.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 65_536
# The first characters of HTML, XML, JSON, RTF and PDF.
OTHER_FORMAT_PREFIXES = ("<", "{", "[{", "[\n", "[\r", "%PDF")

# An overlong cell becomes an error of its row, not of the file.
csv.field_size_limit(MAX_FILE_BYTES)


def build_format_error() -> ApiError:
    return ApiError(ErrorCode.UNSUPPORTED_IMPORT_FORMAT, "file is not XLSX, CSV or TSV")


def _count_aligned_records(sample: str, delimiter: str) -> int:
    """Count the records that have the most common width above one cell."""
    records = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
    return max(Counter(len(record) for record in records if len(record) > 1).values(), default=0)


def _generate_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Spreadsheets also export the formatted empty rows below a list.
    text = text.rstrip(f"{delimiter}\r\n ")
    check_cell_count(text.count(delimiter) + max(text.count("\n"), text.count("\r")))
    # Without `strict`, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        message = f"row_number={row_number} is not valid CSV: {error}"
        raise ApiError(ErrorCode.UNBALANCED_QUOTES, message, row_number=row_number) from error


def read_delimited_text(content: bytes) -> Table:
    sample = LEADING_WORD_PATTERN.sub(b"", content)
    detection = chardet.detect(sample, include_encodings=ENCODINGS, max_bytes=MAX_FILE_BYTES)
    if detection["encoding"] is None:
        raise build_format_error()
    # A row with an undecodable byte is reported as lost_characters.
    text = content.decode(detection["encoding"], errors="replace")
    if text.lstrip().startswith(OTHER_FORMAT_PREFIXES):
        raise build_format_error()
    delimiter = max(DELIMITERS, key=lambda item: _count_aligned_records(text[:SAMPLE_LENGTH], item))
    rows = collect_rows(generate_rows(_generate_records(text, delimiter)))
    return Table(rows, [], None, delimiter)
