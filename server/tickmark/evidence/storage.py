"""Evidence files on disk. A file is written before its row commits and deleted after."""

import hashlib
import logging
import os
from pathlib import Path
from uuid import UUID

import aiofiles
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tickmark.database import call_after_commit
from tickmark.errors import build_storage_error
from tickmark.evidence.models import Evidence

logger = logging.getLogger(__name__)

CHUNK_BYTES = 1_048_576


def get_file_path(storage_directory: Path, storage_key: UUID) -> Path:
    return storage_directory / storage_key.hex[:2] / storage_key.hex


def _sync_directory(directory: Path) -> None:
    """A file's own fsync need not persist its directory entry."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file(path: Path, source: UploadFile) -> str:
    """Copy `source` to `path` durably and return its SHA-256."""
    digest = hashlib.sha256()
    await source.seek(0)
    try:
        await run_in_threadpool(path.parent.mkdir, exist_ok=True)
        async with aiofiles.open(path, "xb") as target:
            while chunk := await source.read(CHUNK_BYTES):
                digest.update(chunk)
                await target.write(chunk)
            await target.flush()
            await run_in_threadpool(os.fsync, target.fileno())
        await run_in_threadpool(_sync_directory, path.parent)
    except OSError as error:
        logger.error("Writing path=%s failed: %s", path, error)
        raise build_storage_error("storage") from error
    return digest.hexdigest()


def delete_file(path: Path) -> None:
    try:
        path.unlink(missing_ok=True)
    except OSError as error:
        logger.error("Deleting path=%s failed: %s", path, error)


def delete_files_after_commit(
    session: Session, storage_directory: Path, condition: ColumnElement[bool]
) -> None:
    """Call this before deleting the evidence rows that match `condition`."""
    storage_keys = session.scalars(select(Evidence.storage_key).where(condition)).all()

    def delete_files() -> None:
        for storage_key in storage_keys:
            delete_file(get_file_path(storage_directory, storage_key))

    call_after_commit(session, delete_files)
