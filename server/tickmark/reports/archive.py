"""Streams an ArchivePlan as a ZIP file. Nothing here uses the database."""

import hashlib
import logging
import stat
from collections.abc import Generator, Iterable, Iterator
from datetime import datetime
from functools import partial
from io import RawIOBase
from itertools import islice
from typing import TYPE_CHECKING
from zipfile import ZipFile, ZipInfo
from zoneinfo import ZoneInfo

from tickmark.evidence.storage import CHUNK_BYTES
from tickmark.reports.archive_plan import ArchiveEntry, ArchivePlan
from tickmark.reports.outline import compute_compliance
from tickmark.reports.rendering import generate_html
from tickmark.reports.schemas import ArchiveSummary

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

logger = logging.getLogger(__name__)

INDEX_NAME = "index.html"
CHECKSUMS_NAME = "SHA256SUMS"
TEXT_PARTS_PER_CHUNK = 2000
# Approximate sizes of the index, the checksums and the ZIP headers.
BASE_OVERHEAD_BYTES = 8000
REQUIREMENT_OVERHEAD_BYTES = 350
FILE_OVERHEAD_BYTES = 750


class _OutputBuffer(RawIOBase):
    """Not seekable, so ZipFile writes each CRC after its data and never rewrites a header."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: "ReadableBuffer") -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def drain_bytes(self) -> bytes:
        data = b"".join(self._chunks)
        self._chunks.clear()
        return data


class _ZipWriter:
    """Entries are stored without compression: photos, PDFs and Office files have their own."""

    def __init__(self, time_zone: str) -> None:
        self._time_zone = ZoneInfo(time_zone)
        self._buffer = _OutputBuffer()
        # ZipFile switches to ZIP64 by itself, past 2 GiB or 65,535 entries.
        self._archive = ZipFile(self._buffer, "w")

    def write_entry(
        self, path: str, modified_at: datetime, chunks: Iterable[bytes]
    ) -> Iterator[bytes]:
        info = ZipInfo(path, modified_at.astimezone(self._time_zone).timetuple()[:6])
        info.external_attr = (stat.S_IFREG | 0o644) << 16
        with self._archive.open(info, "w") as target:
            for chunk in chunks:
                target.write(chunk)
                yield self._buffer.drain_bytes()

    def write_central_directory(self) -> bytes:
        self._archive.close()
        return self._buffer.drain_bytes()


def _encode_text(parts: Iterator[str]) -> Iterator[bytes]:
    while batch := list(islice(parts, TEXT_PARTS_PER_CHUNK)):
        yield "".join(batch).encode()


def _generate_index(plan: ArchivePlan, missing_entries: list[ArchiveEntry]) -> Iterator[bytes]:
    parts = generate_html(
        "archive_index.html",
        plan.context,
        plan=plan,
        compute_compliance=compute_compliance,
        missing_entries=missing_entries,
        missing_paths={entry.path for entry in missing_entries},
    )
    return _encode_text(parts)


def generate_archive(plan: ArchivePlan) -> Generator[bytes, None, None]:
    """The index comes after the files, so that it also names one that is deleted meanwhile."""
    writer = _ZipWriter(plan.context.time_zone)
    # The digests are those recorded at upload, so a file that changed in storage fails the check.
    digest_by_path = {}
    missing_entries = []
    for entry in plan.entries:
        try:
            source = entry.source_path.open("rb")
        except OSError as error:
            logger.error("Opening the file of evidence_id=%s failed: %s", entry.evidence.id, error)
            missing_entries.append(entry)
            continue
        with source:
            chunks = iter(partial(source.read, CHUNK_BYTES), b"")
            yield from writer.write_entry(entry.path, entry.evidence.uploaded_at, chunks)
        digest_by_path[entry.path] = entry.evidence.sha256

    index_digest = hashlib.sha256()

    def generate_hashed_index() -> Iterator[bytes]:
        for chunk in _generate_index(plan, missing_entries):
            index_digest.update(chunk)
            yield chunk

    created_at = plan.context.created_at
    yield from writer.write_entry(INDEX_NAME, created_at, generate_hashed_index())
    digest_by_path[INDEX_NAME] = index_digest.hexdigest()
    lines = (f"{digest}  {path}\n" for path, digest in digest_by_path.items())
    yield from writer.write_entry(CHECKSUMS_NAME, created_at, _encode_text(lines))
    yield writer.write_central_directory()


def summarise_archive(plan: ArchivePlan) -> ArchiveSummary:
    entries = plan.entries
    sizes = [entry.evidence.size_bytes for entry in entries if entry.source_path.is_file()]
    entry_lists = plan.entries_by_requirement_id.values()
    return ArchiveSummary(
        file_name=plan.file_name,
        size_bytes=sum(sizes)
        + BASE_OVERHEAD_BYTES
        + REQUIREMENT_OVERHEAD_BYTES * len(entry_lists)
        + FILE_OVERHEAD_BYTES * len(entries),
        file_count=len(sizes),
        missing_file_count=len(entries) - len(sizes),
        requirement_count=len(entry_lists),
        evidenced_requirement_count=sum(map(bool, entry_lists)),
    )
