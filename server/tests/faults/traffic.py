"""Writes that are retried as the app retries them, and the checks that none was lost."""

import hashlib
import time
from contextlib import contextmanager
from functools import partial
from threading import Event

import httpx2

from tests.support.api import PDF, Device, generate_id, read_json
from tests.support.waiting import wait_until

RETRY_DELAY_SECONDS = 0.1
RETRY_TIMEOUT_SECONDS = 180


def send_until_answered(send_request):
    """Repeat after a 503 or a lost connection, under one Idempotency-Key. Return the response."""
    headers = {"Idempotency-Key": generate_id()}
    deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            response = send_request(headers=headers)
        except (httpx2.NetworkError, httpx2.RemoteProtocolError):
            pass
        else:
            if response.status_code != 503:
                return response
        time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError(f"no acknowledgement within timeout={RETRY_TIMEOUT_SECONDS}s")


def send_with_retries(send_request):
    """Return the acknowledged record. A refusal or a 500 fails the test."""
    return read_json(send_until_answered(send_request))


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


def assert_stored_exactly(org, tasks, evidence):
    """The organisation holds each acknowledged record once, no other, and each record's file."""
    records = Device(org.owner, org).records
    assert sorted(records["tasks"]) == sorted(task["id"] for task in tasks)
    assert sorted(records["evidence"]) == sorted(record["id"] for record in evidence)
    for record in evidence:
        content = org.owner.get(record["blobUrl"]).content
        assert hashlib.sha256(content).hexdigest() == record["sha256"]


class Traffic:
    """Writers that each create a task and upload a file to it, over and over."""

    def __init__(self, org):
        self.org = org
        self.tasks = []
        self.evidence = []
        self.stop_event = Event()
        self.writers = []

    def run_writer(self):
        while not self.stop_event.is_set():
            task = send_with_retries(partial(self.org.post_task, assigneeId=self.org.owner.id))
            self.tasks.append(task)
            content = PDF + task["id"].encode()
            self.evidence.append(send_with_retries(partial(self.org.owner.upload, task, content)))

    def wait_for_uploads(self, upload_count=5):
        """Wait for `upload_count` more acknowledgements, or for a writer to fail."""
        expected_count = len(self.evidence) + upload_count
        wait_until(
            lambda: (
                len(self.evidence) >= expected_count
                or any(writer.done() for writer in self.writers)
            )
        )


@contextmanager
def run_traffic(org, executor, writer_count=6):
    traffic = Traffic(org)
    traffic.writers = [executor.submit(traffic.run_writer) for _ in range(writer_count)]
    try:
        traffic.wait_for_uploads()
        yield traffic
    finally:
        traffic.stop_event.set()
    for writer in traffic.writers:
        writer.result()
