"""Removes the files that a crash left without a record.

An orphan goes to a quarantine directory first, and returns if its record appears. A wrong
DATABASE_URL or the restore of an older backup therefore destroys nothing at once.
"""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import Engine, select

from tickmark.clock import get_now
from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import get_file_path

logger = logging.getLogger(__name__)

# A file is written before its record commits. This exceeds any request and any clock skew.
MIN_ORPHAN_AGE = timedelta(days=1)
QUARANTINE_PERIOD = timedelta(days=30)
QUARANTINE_DIRECTORY_NAME = "quarantine"

_HEX_DIGIT_GLOB = "[0-9a-f]"
_FILE_NAME_GLOB = _HEX_DIGIT_GLOB * 32


def _is_older_than(path: Path, age: timedelta) -> bool:
    return path.stat().st_mtime <= (get_now() - age).timestamp()


def _move_file(source: Path, target: Path) -> None:
    target.parent.mkdir(exist_ok=True)
    # The modification time records when the quarantine began.
    timestamp = get_now().timestamp()
    os.utime(source, (timestamp, timestamp))
    source.replace(target)
    logger.warning("Moved source=%s to target=%s", source, target)


@contextmanager
def _skip_file_on_error(path: Path) -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        # A request or another worker's sweep removed it first.
        pass
    except OSError as error:
        logger.error("Sweeping path=%s failed: %s", path, error)


def sweep_orphaned_files(engine: Engine, storage_directory: Path) -> None:
    with engine.connect() as connection:
        storage_keys = set(connection.scalars(select(Evidence.storage_key)))
    quarantine_directory = storage_directory / QUARANTINE_DIRECTORY_NAME

    for path in quarantine_directory.glob(_FILE_NAME_GLOB):
        with _skip_file_on_error(path):
            if UUID(path.name) in storage_keys:
                _move_file(path, get_file_path(storage_directory, UUID(path.name)))
            elif _is_older_than(path, QUARANTINE_PERIOD):
                path.unlink()
    for path in storage_directory.glob(f"{_HEX_DIGIT_GLOB * 2}/{_FILE_NAME_GLOB}"):
        with _skip_file_on_error(path):
            if UUID(path.name) not in storage_keys and _is_older_than(path, MIN_ORPHAN_AGE):
                _move_file(path, quarantine_directory / path.name)
