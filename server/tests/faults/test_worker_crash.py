from datetime import timedelta
from functools import partial

import time_machine

from tests.faults.deployment import count_lock_waiters, suspend_inserts
from tests.faults.traffic import assert_stored_exactly, list_stored_files, run_traffic
from tests.support.retries import send_with_retries
from tests.support.waiting import wait_until
from tickmark.evidence.sweep import MIN_ORPHAN_AGE, QUARANTINE_PERIOD, sweep_orphaned_files


def test_no_acknowledged_write_is_lost(start_api, executor):
    api = start_api()
    org = api.create_org()

    with run_traffic(org, executor) as traffic:
        api.restart()
        traffic.wait_for_uploads()

    assert_stored_exactly(org, traffic.tasks, traffic.evidence)


def test_the_file_of_an_interrupted_upload_is_swept(start_api, isolated_engine, executor):
    api = start_api()
    org = api.create_org()
    task = org.create_task()
    with suspend_inserts(isolated_engine, "evidence"):
        upload = executor.submit(send_with_retries, partial(org.member.upload, task))
        wait_until(lambda: count_lock_waiters(isolated_engine))
        api.restart()
    evidence = upload.result()
    assert len(list_stored_files(api.settings)) == 2

    for period in (MIN_ORPHAN_AGE, MIN_ORPHAN_AGE + QUARANTINE_PERIOD + timedelta(hours=1)):
        with time_machine.travel(period):
            sweep_orphaned_files(isolated_engine, api.settings.storage_directory)

    assert len(list_stored_files(api.settings)) == 1
    assert_stored_exactly(org, [task], [evidence])
