"""Detects a file's MIME type from its content; the name and the declared type are ignored."""

import zipfile
from typing import BinaryIO

import filetype
import olefile

from tickmark.errors import ApiError, ErrorCode

HEADER_BYTES = 8192
ZIP_SIGNATURE = b"PK\x03\x04"
# filetype takes any content that starts with "BM" for a bitmap.
BITMAP_HEADER_SIZES = {12, 40, 52, 56, 64, 108, 124}

SIGNATURE_MIME_TYPES = {
    "application/pdf",
    "image/bmp",
    "image/gif",
    "image/heic",
    "image/jpeg",
    "image/png",
    "image/tiff",
    "image/webp",
}
# Office files are containers. filetype reads only their first bytes, and so misses valid files
# whose entries are in an unusual order.
OOXML_PREFIX = "application/vnd.openxmlformats-officedocument"
MIME_TYPE_BY_ZIP_DIRECTORY = {
    "word/": f"{OOXML_PREFIX}.wordprocessingml.document",
    "xl/": f"{OOXML_PREFIX}.spreadsheetml.sheet",
    "ppt/": f"{OOXML_PREFIX}.presentationml.presentation",
}
MIME_TYPE_BY_OLE_STREAM = {
    "WordDocument": "application/msword",
    "Workbook": "application/vnd.ms-excel",
    "Book": "application/vnd.ms-excel",
    "PowerPoint Document": "application/vnd.ms-powerpoint",
}
# Office stores a password-protected DOCX, XLSX or PPTX file as this stream of an OLE container.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
ALLOWED_MIME_TYPES = {
    *SIGNATURE_MIME_TYPES,
    *MIME_TYPE_BY_ZIP_DIRECTORY.values(),
    *MIME_TYPE_BY_OLE_STREAM.values(),
}


def check_not_encrypted(file: BinaryIO) -> None:
    """Call this for a file of no supported type, to refuse an encrypted one with its own code."""
    file.seek(0)
    if file.read(len(olefile.MAGIC)) == olefile.MAGIC and ENCRYPTED_STREAM_NAME in file.read():
        raise ApiError(ErrorCode.PROTECTED_FILE, "file is encrypted with a password")


def detect_mime_type(file: BinaryIO) -> str | None:
    """Return one of ALLOWED_MIME_TYPES, or None."""
    file.seek(0)
    header = file.read(HEADER_BYTES)
    try:
        if header.startswith(ZIP_SIGNATURE):
            return _detect_zip_type(file)
        if header.startswith(olefile.MAGIC):
            return _detect_ole_type(file)
    except Exception:
        # Both parsers raise many unrelated exception types on a corrupt container.
        return None
    return _detect_signature_type(header)


def _detect_signature_type(header: bytes) -> str | None:
    mime_type: str | None = filetype.guess_mime(header)
    if mime_type == "image/apng":
        return "image/png"
    bitmap_header_size = int.from_bytes(header[14:18], "little")
    if mime_type == "image/bmp" and bitmap_header_size not in BITMAP_HEADER_SIZES:
        return None
    return mime_type if mime_type in SIGNATURE_MIME_TYPES else None


def _detect_zip_type(file: BinaryIO) -> str | None:
    with zipfile.ZipFile(file) as archive:
        names = archive.namelist()
    if "[Content_Types].xml" in names:
        for directory, mime_type in MIME_TYPE_BY_ZIP_DIRECTORY.items():
            if any(name.startswith(directory) for name in names):
                return mime_type
    return None


def _detect_ole_type(file: BinaryIO) -> str | None:
    with olefile.OleFileIO(file) as container:
        for stream_name, mime_type in MIME_TYPE_BY_OLE_STREAM.items():
            if container.exists(stream_name):
                return mime_type
    return None
