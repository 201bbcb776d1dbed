from itertools import islice

import pytest

from tests.faults.deployment import count_lock_waiters, suspend_inserts
from tests.faults.traffic import assert_stored_exactly, run_traffic
from tests.support.api import PDF, assert_error
from tests.support.retries import send_with_retries
from tests.support.streams import open_stream
from tests.support.waiting import wait_until


@pytest.fixture
def api(start_api, proxied_database_url):
    return start_api(database_url=proxied_database_url)


@pytest.fixture
def org(api):
    return api.create_org()


def wait_until_healthy(api):
    wait_until(lambda: api.http.get("/health").status_code == 200)


def test_no_acknowledged_write_is_lost(org, database_proxy, executor):
    with run_traffic(org, executor) as traffic:
        for _ in range(3):
            with database_proxy.interrupt_connections():
                assert_error(org.owner.get("/health"), 503, "unavailable")
            traffic.wait_for_uploads()

    assert_stored_exactly(org, traffic.tasks, traffic.evidence)


def test_an_upload_that_committed_unacknowledged_keeps_its_file(
    api, org, database_proxy, isolated_engine, executor
):
    task = org.create_task()
    with suspend_inserts(isolated_engine, "evidence", at_commit=True):
        upload = executor.submit(org.member.upload, task)
        wait_until(lambda: count_lock_waiters(isolated_engine))
        with database_proxy.interrupt_connections():
            assert_error(upload.result(), 503, "unavailable")
    wait_until_healthy(api)

    wait_until(lambda: org.read_task(task)["evidence"])
    [evidence] = org.read_task(task)["evidence"]
    assert org.member.get(evidence["blobUrl"]).content == PDF


def test_streams_deliver_changes_again(api, org, database_proxy):
    with open_stream(org.owner, org) as events:
        with database_proxy.interrupt_connections():
            assert_error(org.owner.get(f"{org.path}/events"), 503, "unavailable")
        # After either outcome the app pulls: an ended stream is opened again.
        assert next(events, "ended") in {"changed", "ended"}
    wait_until_healthy(api)

    with open_stream(org.owner, org) as events:
        send_with_retries(lambda headers: org.post_task(headers, assigneeId=org.owner.id))
        assert "changed" in islice(events, 3)


def test_a_worker_that_starts_during_the_outage_serves_afterwards(
    start_api, proxied_database_url, database_proxy
):
    with database_proxy.interrupt_connections():
        api = start_api(database_url=proxied_database_url)
        assert_error(api.http.get("/health"), 503, "unavailable")
    assert api.http.get("/health").status_code == 200
