"""Rewrites a workbook's XML into what openpyxl reads quickly and correctly, and bounds its size."""

import re
from collections.abc import Iterator
from functools import partial
from typing import BinaryIO
from zipfile import ZipFile, ZipInfo

from tickmark.imports.table import check_cell_count
from tickmark.routing import MEBIBYTE

XML_SUFFIXES = (".xml", ".rels")
# Each pattern, with its replacement, in the order of application.
SUBSTITUTIONS = {
    # openpyxl builds an object for every element, so formatted blank cells and rows are removed.
    # An element without `r` takes its position from the one before it, which therefore must stay.
    re.compile(rb"<c [^<>]*(?:/>|></c>)(?=<c r=|</row>)"): b"",
    re.compile(rb"<row [^<>]*(?:/>|></row>)(?=<row r=|</sheetData>)"): b"",
    # A formula that was never calculated would read as a blank cell. With t="str" its value is "".
    re.compile(
        rb'<c (r="\w+")(?![^<>]*t="str")[^<>]*><f\b[^<]*(?:</f>)?(?:<v ?/>|<v></v>)?</c>'
    ): rb'<c \1 t="e"><v>#N/A</v></c>',
    # openpyxl does not know the namespaces of Excel's "Strict Open XML Spreadsheet".
    re.compile(
        rb'"http://purl\.oclc\.org/ooxml/(spreadsheetml|officeDocument)/'
    ): rb'"http://schemas.openxmlformats.org/\1/2006/',
}


def _generate_normalised_chunks(archive: ZipFile, entry: ZipInfo) -> Iterator[bytes]:
    # An element that spans two chunks matches in neither, and is kept.
    with archive.open(entry) as part:
        for chunk in iter(partial(part.read, MEBIBYTE), b""):
            for pattern, replacement in SUBSTITUTIONS.items():
                chunk = pattern.sub(replacement, chunk)
            yield chunk


def normalise_workbook(archive: ZipFile, output_file: BinaryIO) -> None:
    """Write the XML parts of `archive` to `output_file`, or raise too_many_cells."""
    element_count = 0
    with ZipFile(output_file, "w") as output_archive:
        for entry in archive.infolist():
            if not entry.filename.endswith(XML_SUFFIXES):
                continue
            with output_archive.open(entry.filename, "w") as part:
                for chunk in _generate_normalised_chunks(archive, entry):
                    element_count += chunk.count(b"<") - chunk.count(b"</")
                    check_cell_count(element_count)
                    part.write(chunk)
