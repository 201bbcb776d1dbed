"""Continuous writes, and the checks that none was lost."""

import hashlib
from contextlib import contextmanager
from functools import partial
from threading import Event

from tests.support.api import PDF, Device
from tests.support.retries import send_with_retries
from tests.support.waiting import wait_until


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
