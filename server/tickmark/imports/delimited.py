"""Reads CSV and TSV."""

import csv
import io
from collections import Counter
from collections.abc import Iterator

import charset_normalizer

from tickmark.errors import ApiError, ErrorCode
from tickmark.imports.table import (
    MAX_FILE_BYTES,
    Table,
    check_cell_count,
    collect_rows,
    generate_rows,
)

# What spreadsheets write. Among all code pages, a short Windows-1252 file is often misjudged.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
# A tie goes to the earlier one, which is the less common in prose.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 65_536
# The first characters of HTML, XML, JSON and RTF.
MARKUP_PREFIXES = ("<", "{", "[{", "[\n", "[\r")

# An overlong cell becomes an error of its row, not of the file.
csv.field_size_limit(MAX_FILE_BYTES)


def build_format_error() -> ApiError:
    return ApiError(ErrorCode.UNSUPPORTED_IMPORT_FORMAT, "file is not XLSX, CSV or TSV")


def _count_aligned_records(sample: str, delimiter: str) -> int:
    """Count the records that have the most common width above one cell."""
    records = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
    return max(Counter(len(record) for record in records if len(record) > 1).values(), default=0)


def _generate_records(text: str) -> Iterator[list[str]]:
    delimiter = max(DELIMITERS, key=lambda item: _count_aligned_records(text[:SAMPLE_LENGTH], item))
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
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    text = str(match)
    if match is None or text.lstrip().startswith(MARKUP_PREFIXES):
        raise build_format_error()
    return Table(collect_rows(generate_rows(_generate_records(text))), [], None)
