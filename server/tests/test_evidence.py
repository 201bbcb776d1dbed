import hashlib
import io
from functools import partial
from urllib.parse import unquote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.api import (
    PDF,
    assert_error,
    assert_invalid_field,
    generate_id,
    get_outcome,
    read_json,
)
from tests.support.files import CONTENT_BY_MIME_TYPE, UNSUPPORTED_CONTENT, build_compound_file
from tests.support.retries import send_until_answered
from tests.support.waiting import run_concurrently, wait_until
from tickmark.evidence import storage
from tickmark.evidence.file_types import ALLOWED_MIME_TYPES, detect_mime_type

MAX_FILE_BYTES = 25 * 1_048_576


@pytest.fixture
def task(org):
    return org.create_task()


def test_an_upload_records_its_size_and_hash(org, task):
    evidence = read_json(org.member.upload(task))
    assert (evidence["sizeBytes"], evidence["sha256"]) == (
        len(PDF),
        hashlib.sha256(PDF).hexdigest(),
    )


def test_a_file_downloads_unchanged(org, task):
    evidence = read_json(org.member.upload(task))
    assert org.member.get(evidence["blobUrl"]).content == PDF


def test_a_download_whose_file_was_just_deleted_is_not_found(org, task, list_new_files):
    evidence = read_json(org.member.upload(task))
    (path,) = list_new_files()
    path.unlink()
    assert_error(org.member.get(evidence["blobUrl"]), 404, "not_found")


@pytest.mark.parametrize("mime_type", CONTENT_BY_MIME_TYPE)
def test_the_type_is_detected_from_the_content(org, task, mime_type):
    evidence = read_json(org.member.upload(task, CONTENT_BY_MIME_TYPE[mime_type]))
    assert evidence["mimeType"] == mime_type


@pytest.mark.parametrize("name", UNSUPPORTED_CONTENT)
def test_other_content_named_pdf_is_refused(org, task, name):
    assert_error(org.member.upload(task, UNSUPPORTED_CONTENT[name]), 415, "unsupported_file_type")


@settings(max_examples=300)
@given(st.sampled_from(list(CONTENT_BY_MIME_TYPE.values())), st.data())
def test_corrupt_content_never_raises_in_detection(content, data):
    index = data.draw(st.integers(0, len(content) - 1))
    replacement = data.draw(st.binary(max_size=8))
    corrupt_content = content[:index] + replacement + content[index + 4 :]
    assert detect_mime_type(io.BytesIO(corrupt_content)) in {None, *ALLOWED_MIME_TYPES}


def test_a_password_protected_office_file_is_refused(org, task):
    response = org.member.upload(task, build_compound_file("EncryptedPackage"))
    assert_error(response, 422, "protected_file")


def test_an_empty_file_is_refused(org, task):
    assert_error(org.member.upload(task, b""), 422, "empty_file")


def test_a_file_of_exactly_the_limit_is_kept(org, task):
    evidence = read_json(org.member.upload(task, PDF.ljust(MAX_FILE_BYTES)))
    assert evidence["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 30_000_000])
def test_a_file_over_the_limit_is_refused_and_not_stored(org, task, list_new_files, size_bytes):
    assert_error(org.member.upload(task, PDF.ljust(size_bytes)), 413, "file_too_large")
    assert list_new_files() == []


@pytest.mark.parametrize("file_name", ["प्रमाण पत्र é.pdf", '../a"b\r\nX-Injected: 1.pdf'])
def test_a_file_downloads_under_its_name(org, task, file_name):
    evidence = read_json(org.member.upload(task, fileName=file_name))
    disposition = org.auditor.get(evidence["blobUrl"]).headers["Content-Disposition"]
    assert unquote(disposition) == f"attachment; filename*=utf-8''{file_name}"


@pytest.mark.parametrize("file_name", [" ", "x" * 256, "a\0.pdf"])
def test_an_invalid_file_name_is_refused(org, task, file_name):
    assert_invalid_field(org.member.upload(task, fileName=file_name), "fileName")


def test_a_form_without_a_file_is_refused(org, task):
    response = org.member.post(f"/tasks/{task['id']}/evidence", data={"fileName": "a.pdf"})
    assert_invalid_field(response, "file")


def test_malformed_multipart_is_refused(org, task):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = org.member.post(f"/tasks/{task['id']}/evidence", content=b"invalid", headers=headers)
    assert_invalid_field(response, "body")


def test_25_concurrent_uploads_keep_exactly_20_files(org, task, list_new_files):
    upload = partial(send_until_answered, partial(org.member.upload, task))
    outcomes = list(map(get_outcome, run_concurrently([upload] * 25)))
    assert (outcomes.count(None), outcomes.count("evidence_limit_reached")) == (20, 5)
    assert len(list_new_files()) == 20


def test_a_replayed_upload_leaves_one_file(org, task, list_new_files):
    upload = partial(org.member.upload, task, headers={"Idempotency-Key": generate_id()})
    assert read_json(upload()) == read_json(upload())
    assert len(list_new_files()) == 1


def test_reusing_an_id_does_not_overwrite_the_file(org, task):
    evidence = read_json(org.member.upload(task))
    assert_error(org.member.upload(task, PDF * 2, id=evidence["id"]), 409, "id_conflict")
    assert org.member.get(evidence["blobUrl"]).content == PDF


def test_a_storage_failure_is_retryable_and_stores_nothing(org, task, list_new_files, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(storage.os, "fsync", raise_disk_full)
    assert_error(org.member.upload(task), 503, "storage_unavailable")
    assert (org.read_task(task)["evidence"], list_new_files()) == ([], [])


def test_an_upload_holds_no_connection_while_its_body_arrives(org, task, app):
    pool = app.state.database.engine.pool

    def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="fileName"\r\n\r\na.pdf\r\n'
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' + PDF
        # More than the socket buffers hold, so the server has started to read the body.
        yield bytes(MAX_FILE_BYTES - len(PDF))
        wait_until(lambda: pool.checkedout() == 0)
        yield b"\r\n--x--\r\n"

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    path = f"/tasks/{task['id']}/evidence"
    assert org.member.post(path, content=generate_body(), headers=headers).status_code == 201


def test_evidence_cannot_be_added_to_a_submitted_task(org):
    assert_error(org.member.upload(org.create_submitted_task()), 409, "evidence_locked")


def test_evidence_cannot_be_removed_from_a_submitted_task(org):
    [evidence] = org.read_task(org.create_submitted_task())["evidence"]
    assert_error(org.owner.delete(f"/evidence/{evidence['id']}"), 409, "evidence_locked")


def test_the_role_is_checked_before_the_lock(org):
    response = org.add_member("member").upload(org.create_submitted_task())
    assert_error(response, 403, "role_forbidden")


def test_an_assignee_who_became_auditor_cannot_remove_evidence(org, task):
    evidence = read_json(org.member.upload(task))
    org.change_role(org.member, "auditor")
    assert_error(org.member.delete(f"/evidence/{evidence['id']}"), 403, "role_forbidden")


def test_a_removal_is_recorded_under_the_clients_event_id(org, task):
    evidence, event_id = read_json(org.member.upload(task)), generate_id()
    read_json(org.member.delete(f"/evidence/{evidence['id']}", params={"eventId": event_id}))
    expected = {"id": event_id, "eventType": "evidence_removed", "fileName": "proof.pdf"}
    assert org.read_task(task)["events"][-1].items() >= expected.items()


@pytest.mark.parametrize("path_template", ["/evidence/{id}", "/tasks/{taskId}", "/orgs/{orgId}"])
def test_a_deletion_removes_its_file_and_no_other(org, create_org, list_new_files, path_template):
    evidence = read_json(org.member.upload(org.create_task(), PDF * 2))
    create_org().create_submitted_task()

    read_json(org.owner.delete(path_template.format(**evidence, orgId=org.id)))

    assert [path.read_bytes() for path in list_new_files()] == [PDF]


def test_evidence_of_an_accepted_task_is_locked(org):
    task = read_json(org.owner.transition(org.create_submitted_task(), "accepted"))
    [evidence] = org.read_task(task)["evidence"]
    assert_error(org.owner.delete(f"/evidence/{evidence['id']}"), 409, "evidence_locked")
