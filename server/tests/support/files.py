"""Minimal files of each evidence type."""

import io
import struct
import zipfile

import olefile

from tests.support.api import PDF

SECTOR_BYTES = 512


def build_zip(*names):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name in names:
            archive.writestr(zipfile.ZipInfo(name), "<xml/>")
    return buffer.getvalue()


def build_directory_entry(name, entry_type, child_index):
    encoded_name = f"{name}\0".encode("utf-16-le")
    siblings = (olefile.NOSTREAM, olefile.NOSTREAM)
    fields = (encoded_name, len(encoded_name), entry_type, 1, *siblings, child_index)
    return struct.pack("<64sHBBIII36xI8x", *fields, olefile.ENDOFCHAIN)


def build_compound_file(stream_name):
    """A header, one allocation table sector and one directory sector with an empty stream."""
    end = olefile.ENDOFCHAIN
    header = olefile.MAGIC + struct.pack("<16x5H6x", 0x3E, 3, 0xFFFE, 9, 6)
    header += struct.pack("<10I", 0, 1, 1, 0, 4096, end, 0, end, 0, 0)
    allocation_table = struct.pack("<2I", olefile.FATSECT, end)
    directory = build_directory_entry("Root Entry", olefile.STGTY_ROOT, 1)
    directory += build_directory_entry(stream_name, olefile.STGTY_STREAM, olefile.NOSTREAM)
    return (
        header.ljust(SECTOR_BYTES, b"\xff")
        + allocation_table.ljust(SECTOR_BYTES, b"\xff")
        + directory.ljust(SECTOR_BYTES, b"\0")
    )


OOXML = "application/vnd.openxmlformats-officedocument"
CONTENT_TYPES = "[Content_Types].xml"

CONTENT_BY_MIME_TYPE = {
    "application/pdf": PDF,
    "image/jpeg": b"\xff\xd8\xff\xe0\0\x10JFIF\0",
    "image/png": b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR" + bytes(17),
    "image/gif": b"GIF89a" + bytes(8),
    "image/webp": b"RIFF\0\0\0\0WEBPVP8 " + bytes(8),
    "image/tiff": b"II*\0\x08" + bytes(16),
    "image/bmp": b"BM" + bytes(12) + struct.pack("<I", 40),
    "image/heic": b"\0\0\0\x18ftypheic\0\0\0\0mif1heic",
    f"{OOXML}.wordprocessingml.document": build_zip(
        *(f"customXml/item{index}.xml" for index in range(6)), "word/document.xml", CONTENT_TYPES
    ),
    f"{OOXML}.spreadsheetml.sheet": build_zip(CONTENT_TYPES, "xl/workbook.xml"),
    f"{OOXML}.presentationml.presentation": build_zip(CONTENT_TYPES, "ppt/presentation.xml"),
    "application/msword": build_compound_file("WordDocument"),
    "application/vnd.ms-excel": build_compound_file("Workbook"),
    "application/vnd.ms-powerpoint": build_compound_file("PowerPoint Document"),
}

UNSUPPORTED_CONTENT = {
    "html": b"<!doctype html><script>alert(1)</script>",
    "svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "text that starts like a bitmap": b"BMI readings for ward 3, January",
    "executable": b"MZ" + bytes(100),
    "zip": build_zip("word/notes.txt"),
    "truncated zip": build_zip(CONTENT_TYPES, "word/document.xml")[:40],
    "other compound file": build_compound_file("Installer"),
}
