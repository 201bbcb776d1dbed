"""RLIMIT_FSIZE on the API process stands in for a full disk."""

import pytest

from tests.faults.traffic import assert_stored_exactly, list_stored_files
from tests.support.api import PDF, assert_error, generate_id, read_json

MAX_FILE_BYTES = 200_000
# Starlette keeps up to 1 MiB of an upload in memory, and spools a larger one to a temporary file.
SMALL_FILE = PDF.ljust(500_000)
SPOOLED_FILE = PDF.ljust(3_000_000)
# The server answers before it has read the body. Closing then would reset the connection, which
# can discard the response.
KEEP_ALIVE = {"Connection": "keep-alive"}


@pytest.fixture
def api(start_api):
    return start_api(max_file_bytes=MAX_FILE_BYTES)


def test_a_file_that_does_not_fit_gets_a_retryable_error_and_leaves_nothing(api):
    org = api.create_org()
    task = org.create_task()

    for response in (
        org.member.upload(task, SMALL_FILE),
        org.member.upload(task, SPOOLED_FILE, headers=KEEP_ALIVE),
        org.owner.post("/imports/preview", files={"file": SPOOLED_FILE}, headers=KEEP_ALIVE),
    ):
        assert_error(response, 503, "storage_unavailable")
        assert "Retry-After" in response.headers
    assert list_stored_files(api.settings) == []
    assert_stored_exactly(org, [task], [])


def test_the_retry_succeeds_once_there_is_space(api):
    org = api.create_org()
    task, headers = org.create_task(), {"Idempotency-Key": generate_id(), **KEEP_ALIVE}
    assert org.member.upload(task, SPOOLED_FILE, headers=headers).status_code == 503

    api.restart()

    evidence = read_json(org.member.upload(task, SPOOLED_FILE, headers=headers))
    assert_stored_exactly(org, [task], [evidence])
