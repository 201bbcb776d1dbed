"""Removes a workbook's blank cells and bounds the rest, before openpyxl parses it.

openpyxl builds an object for every XML element, so formatted empty rows cost as much as full ones.
"""

import re
from collections.abc import Iterator
from functools import partial
from typing import BinaryIO
from zipfile import ZipFile, ZipInfo

from tickmark.imports.table import check_cell_count
from tickmark.routing import MEBIBYTE

XML_SUFFIXES = (".xml", ".rels")
# An element without `r` takes its position from the one before it, which therefore must stay.
BLANK_CELL_PATTERN = re.compile(rb"<c [^<>]*(?:/>|></c>)(?=<c r=|</row>)")
BLANK_ROW_PATTERN = re.compile(rb"<row [^<>]*(?:/>|></row>)(?=<row r=|</sheetData>)")


def _generate_compact_chunks(archive: ZipFile, entry: ZipInfo) -> Iterator[bytes]:
    # A blank element that spans two chunks matches in neither, and is kept.
    with archive.open(entry) as part:
        for chunk in iter(partial(part.read, MEBIBYTE), b""):
            yield BLANK_ROW_PATTERN.sub(b"", BLANK_CELL_PATTERN.sub(b"", chunk))


def compact_workbook(archive: ZipFile, output_file: BinaryIO) -> None:
    """Write the XML parts of `archive` to `output_file`, or raise too_many_cells."""
    element_count = 0
    with ZipFile(output_file, "w") as output_archive:
        for entry in archive.infolist():
            if not entry.filename.endswith(XML_SUFFIXES):
                continue
            with output_archive.open(entry.filename, "w") as part:
                for chunk in _generate_compact_chunks(archive, entry):
                    element_count += chunk.count(b"<") - chunk.count(b"</")
                    check_cell_count(element_count)
                    part.write(chunk)
