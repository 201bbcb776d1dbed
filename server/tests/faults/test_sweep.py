import os
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.faults.traffic import list_stored_files
from tests.support.api import PDF, read_json
from tests.support.waiting import wait_until
from tickmark import jobs
from tickmark.evidence.storage import get_file_path
from tickmark.evidence.sweep import MIN_ORPHAN_AGE, QUARANTINE_PERIOD, sweep_orphaned_files

MARGIN = timedelta(hours=1)


def create_file(path):
    path.parent.mkdir(exist_ok=True)
    path.write_bytes(PDF)
    return path


def sweep_after(period, engine, storage_directory):
    with time_machine.travel(period):
        sweep_orphaned_files(engine, storage_directory)


def test_a_recent_file_without_a_record_stays(engine, tmp_path):
    path = create_file(get_file_path(tmp_path, uuid4()))
    sweep_after(MIN_ORPHAN_AGE - MARGIN, engine, tmp_path)
    assert path.exists()


@pytest.mark.parametrize(("offset", "expected_count"), [(-MARGIN, 1), (MARGIN, 0)])
def test_an_orphan_is_deleted_after_its_quarantine(engine, tmp_path, offset, expected_count):
    path = create_file(get_file_path(tmp_path, uuid4()))
    sweep_after(MIN_ORPHAN_AGE, engine, tmp_path)
    sweep_after(MIN_ORPHAN_AGE + QUARANTINE_PERIOD + offset, engine, tmp_path)
    assert len(list(tmp_path.rglob(path.name))) == expected_count


@pytest.mark.parametrize("name", ["notes.txt", "ab/notes.txt", f"backup/{'ab' * 16}"])
def test_a_file_that_the_server_did_not_write_stays(engine, tmp_path, name):
    path = create_file(tmp_path / name)
    sweep_after(10 * QUARANTINE_PERIOD, engine, tmp_path)
    assert path.exists()


def test_an_entry_that_cannot_be_deleted_does_not_end_the_sweep(engine, tmp_path):
    (tmp_path / "quarantine" / uuid4().hex).mkdir(parents=True)
    path = create_file(get_file_path(tmp_path, uuid4()))
    sweep_after(QUARANTINE_PERIOD + MARGIN, engine, tmp_path)
    assert not path.exists()


def test_a_sweep_with_the_wrong_database_is_undone(org, settings, engine, isolated_engine):
    evidence = read_json(org.member.upload(org.create_task()))
    sweep_after(MIN_ORPHAN_AGE + MARGIN, isolated_engine, settings.storage_directory)
    assert org.member.get(evidence["blobUrl"]).status_code == 404

    sweep_orphaned_files(engine, settings.storage_directory)

    assert org.member.get(evidence["blobUrl"]).content == PDF


def test_the_sweep_is_scheduled(isolated_settings, run_jobs, monkeypatch):
    path = create_file(get_file_path(isolated_settings.storage_directory, uuid4()))
    os.utime(path, (0, 0))
    monkeypatch.setattr(jobs, "SWEEP_INTERVAL_SECONDS", 0.1)
    with run_jobs():
        wait_until(lambda: not path.exists())
    assert [file.parent.name for file in list_stored_files(isolated_settings)] == ["quarantine"]
