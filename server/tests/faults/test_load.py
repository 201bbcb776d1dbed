import json
from contextlib import ExitStack, closing
from functools import partial
from http.client import HTTPConnection
from threading import Event

import pytest

from tests.faults.deployment import count_lock_waiters, suspend_inserts
from tests.faults.traffic import assert_stored_exactly, list_stored_files, run_traffic
from tests.support.api import PDF, read_json
from tests.support.retries import RETRY_TIMEOUT_SECONDS, send_with_retries
from tests.support.waiting import wait_until
from tickmark.database import POOL_SIZE

WRITER_COUNT = 200
SLOW_UPLOAD_COUNT = 50
IMPORT_ROW_COUNT = 10_000


def post_slow_upload(user, task, resume_event, headers):
    """Send half of the file, and the remainder once `resume_event` is set."""

    def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="fileName"\r\n\r\na.pdf\r\n'
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' + PDF
        resume_event.wait(RETRY_TIMEOUT_SECONDS)
        yield task["id"].encode() + b"\r\n--x--\r\n"

    headers = headers | {"Content-Type": "multipart/form-data; boundary=x"}
    return user.post(f"/tasks/{task['id']}/evidence", content=generate_body(), headers=headers)


def test_nothing_is_lost_among_writers_slow_uploads_and_an_import(start_api, executor):
    api = start_api()
    org, other_org = api.create_org(), api.create_org()
    read_json(org.post_tasks([{}] * SLOW_UPLOAD_COUNT))
    tasks = org.owner.read(f"{org.path}/tasks")
    import_body = {"requirements": org.build_import_rows(IMPORT_ROW_COUNT)}
    post_import = partial(org.owner.post, f"/standards/{org.standard['id']}/import", import_body)
    submit_write = partial(executor.submit, send_with_retries)
    resume_event = Event()

    with run_traffic(other_org, executor, writer_count=1) as traffic:
        uploads = [
            submit_write(partial(post_slow_upload, org.member, task, resume_event))
            for task in tasks
        ]
        try:
            bulk_import = submit_write(post_import)
            writes = [submit_write(org.post_task) for _ in range(WRITER_COUNT)]
            tasks += [write.result() for write in writes]
            bulk_import.result()
            traffic.wait_for_uploads()
        finally:
            resume_event.set()
        evidence = [upload.result() for upload in uploads]

    assert_stored_exactly(org, tasks, evidence)
    assert_stored_exactly(other_org, traffic.tasks, traffic.evidence)
    assert len(org.read_standard()["requirements"]) == IMPORT_ROW_COUNT
    assert len(list_stored_files(api.settings)) == len(evidence) + len(traffic.evidence)


@pytest.mark.parametrize(
    "build_request",
    [
        lambda org: (f"{org.path}/tasks", org.build_task_body()),
        lambda org: (f"/tasks/{org.create_task()['id']}/comments", {"comment": "Any news?"}),
    ],
    ids=["organisation route", "record route"],
)
def test_a_blocked_organisation_leaves_connections_to_the_others(
    start_api, isolated_engine, build_request
):
    api = start_api()
    org, other_org = api.create_org(), api.create_org()
    path, body = build_request(org)
    headers = org.owner.headers | {"Content-Type": "application/json"}

    with ExitStack() as connections, suspend_inserts(isolated_engine, "task_events"):
        # HTTPConnection sends without waiting for the response, so these requests arrive first.
        for _ in range(5 * POOL_SIZE):
            connection = connections.enter_context(closing(HTTPConnection("127.0.0.1", api.port)))
            connection.request("POST", path, json.dumps(body), headers)
        wait_until(lambda: count_lock_waiters(isolated_engine))

        assert other_org.read_standard()["id"] == other_org.standard["id"]
        assert org.owner.get(f"{org.path}/dashboard").status_code == 200
        assert count_lock_waiters(isolated_engine) < POOL_SIZE / 2
