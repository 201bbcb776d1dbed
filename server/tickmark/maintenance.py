"""Commands for an operator, after a restore: `python -m tickmark.maintenance <command>`."""

import argparse
import hashlib
import sys
from pathlib import Path

from sqlalchemy import Engine, func, select, update

from tickmark.database import Database
from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import get_file_path
from tickmark.organisations.models import Organisation
from tickmark.settings import DatabaseSettings, StorageSettings


def renew_sync_epochs(engine: Engine) -> int:
    """Invalidate every cursor. A restored change log reuses revisions that devices have seen."""
    with engine.begin() as connection:
        result = connection.execute(update(Organisation).values(sync_epoch=func.gen_random_uuid()))
    print(f"Renewed the sync epochs of organisation_count={result.rowcount}")
    return 0


def find_file_problem(path: Path, expected_sha256: str) -> str | None:
    try:
        with path.open("rb") as file:
            sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    except OSError as error:
        return f"is unreadable: {error.strerror}"
    return None if sha256 == expected_sha256 else f"has sha256={sha256}, not {expected_sha256}"


def verify_evidence(engine: Engine) -> int:
    """Compare each evidence file with the SHA-256 that was recorded at its upload."""
    storage_directory = StorageSettings().storage_directory
    query = select(Evidence.id, Evidence.org_id, Evidence.storage_key, Evidence.sha256)
    # Read in full, so that no transaction stays open while the files are hashed.
    with engine.connect() as connection:
        rows = connection.execute(query).all()
    failure_count = 0
    for row in rows:
        path = get_file_path(storage_directory, row.storage_key)
        if problem := find_file_problem(path, row.sha256):
            print(f"evidence_id={row.id} org_id={row.org_id} path={path} {problem}")
            failure_count += 1
    print(f"Checked file_count={len(rows)}; failure_count={failure_count}")
    return 1 if failure_count else 0


# Each returns the exit status.
COMMANDS = {"renew-sync-epochs": renew_sync_epochs, "verify-evidence": verify_evidence}


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=COMMANDS)
    run_command = COMMANDS[parser.parse_args().command]
    return run_command(Database(DatabaseSettings().database_url).engine)


if __name__ == "__main__":
    sys.exit(main())
