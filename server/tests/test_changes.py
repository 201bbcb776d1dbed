from functools import partial
from uuid import UUID, uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import update

from tests.support.api import Device, assert_error, read_json
from tests.support.retries import send_with_retries
from tests.support.waiting import run_concurrently
from tickmark.organisations.models import Organisation
from tickmark.sync import service


def get_changes(user, org, cursor):
    return user.get(f"{org.path}/changes", params={"cursor": cursor})


def test_a_pull_without_changes_lists_every_collection_as_empty(org):
    device = Device(org.owner, org)
    page = device.pull_page()
    assert page["records"] == page["deletedIds"] == {name: [] for name in device.records}
    assert "taskEvents" in page["records"]


def test_a_pull_delivers_only_what_changed(org):
    task = org.create_task()
    device = Device(org.owner, org)
    event = read_json(org.member.post(f"/tasks/{task['id']}/comments", {"comment": "Started"}))
    changed = {name: records for name, records in device.pull_page()["records"].items() if records}
    assert changed == {"taskEvents": [event]}


def test_a_pull_is_two_queries_and_one_per_changed_collection(org, count_queries):
    device = Device(org.owner, org)
    org.create_standard()
    assert count_queries(device.pull_page) == 3


def test_a_cursor_whose_record_has_changed_again_stays_valid(org):
    path = f"/standards/{org.standard['id']}"
    device = Device(org.owner, org)
    read_json(org.owner.patch(path, {"title": "Safety"}))
    assert device.pull()["standards"][org.standard["id"]]["title"] == "Safety"


def test_a_cursor_one_revision_ahead_requires_a_resync(org):
    prefix, _, revision = Device(org.owner, org).cursor.rpartition(".")
    response = get_changes(org.owner, org, f"{prefix}.{int(revision) + 1}")
    assert_error(response, 409, "resync_required")


@pytest.mark.parametrize(("change_count", "remaining_count"), [(4, 0), (5, 1)])
def test_a_full_page_has_more_only_if_a_change_remains(
    org, monkeypatch, change_count, remaining_count
):
    monkeypatch.setattr(service, "PAGE_SIZE", 4)
    org.create_requirement()
    device = Device(org.owner, org)
    org.import_requirements(change_count)
    page = device.pull_page()
    assert (page["hasMore"], page["remainingCount"]) == (remaining_count > 0, remaining_count)


def test_pages_split_a_bulk_write_without_skipping_records(org, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 4)
    org.create_requirement()
    device = Device(org.owner, org)
    org.import_requirements(10)

    pages = [device.pull_page() for _ in range(3)]

    assert [(page["hasMore"], page["remainingCount"]) for page in pages] == [
        (True, 6),
        (True, 2),
        (False, 0),
    ]
    assert len(device.records["requirements"]) == 11


def test_a_write_that_commits_during_a_pull_arrives_in_the_next(org, monkeypatch):
    task = org.create_task()
    load_records = service._load_readable_records

    def write_then_load_records(*arguments):
        monkeypatch.undo()
        read_json(org.owner.patch(f"/tasks/{task['id']}", {"title": "Edited meanwhile"}))
        return load_records(*arguments)

    monkeypatch.setattr(service, "_load_readable_records", write_then_load_records)
    device = Device(org.owner, org)

    assert device.records["tasks"][task["id"]] == task
    assert device.pull()["tasks"][task["id"]]["title"] == "Edited meanwhile"


def test_concurrent_writers_and_a_reader_lose_nothing(org):
    device = Device(org.member, org)
    create_task = partial(send_with_retries, org.post_task)
    run_concurrently([*[create_task] * 60, lambda: [device.pull() for _ in range(10)]])
    assert len(device.pull()["tasks"]) == 60


def test_deleting_a_task_deletes_its_history_and_evidence_from_devices(org):
    task = org.create_submitted_task()
    device = Device(org.member, org)
    read_json(org.owner.delete(f"/tasks/{task['id']}"))
    records = device.pull()
    assert records["tasks"] == records["taskEvents"] == records["evidence"] == {}


@pytest.mark.parametrize(
    ("role", "is_delivered"), [("consultant", True), ("auditor", True), ("member", False)]
)
def test_invites_and_a_colleagues_history_and_evidence_follow_the_role(org, role, is_delivered):
    org.create_submitted_task()
    org.create_invite()
    records = Device(org.add_member(role), org).records
    assert {bool(records[name]) for name in ("invites", "taskEvents", "evidence")} == {is_delivered}


@pytest.mark.parametrize(
    "reassign_task",
    [
        lambda org, task, body: org.owner.patch(f"/tasks/{task['id']}", body),
        lambda org, task, body: org.patch_tasks([task], **body),
    ],
)
def test_reassigning_moves_history_and_evidence_between_devices(org, reassign_task):
    task, colleague = org.create_task(), org.add_member("member")
    read_json(org.member.upload(task))
    devices = [Device(user, org) for user in (org.member, colleague)]

    read_json(reassign_task(org, task, {"assigneeId": colleague.id}))

    copies = [device.pull() for device in devices]
    assert [(len(copy["taskEvents"]), len(copy["evidence"])) for copy in copies] == [(0, 0), (3, 1)]


def test_a_role_change_requires_a_resync(org):
    cursor = Device(org.consultant, org).cursor
    org.change_role(org.consultant, "member")
    assert_error(get_changes(org.consultant, org, cursor), 409, "resync_required")


def test_a_new_sync_epoch_requires_a_resync(org, engine):
    cursor = Device(org.owner, org).cursor
    with engine.begin() as connection:
        connection.execute(
            update(Organisation).filter_by(id=UUID(org.id)).values(sync_epoch=uuid4())
        )
    assert_error(get_changes(org.owner, org, cursor), 409, "resync_required")


@pytest.mark.parametrize(
    "suffix", ["0", "9" * 5000, "x", "\0", "٣"], ids=lambda text: repr(text[:3])
)
def test_a_cursor_that_is_ahead_or_malformed_requires_a_resync(org, suffix):
    cursor = Device(org.owner, org).cursor + suffix
    assert_error(get_changes(org.owner, org, cursor), 409, "resync_required")


def test_a_cursor_of_another_organisation_requires_a_resync(org, create_org):
    cursor = Device(org.owner, create_org(org.owner)).cursor
    assert_error(get_changes(org.owner, org, cursor), 409, "resync_required")


@settings(max_examples=6)
@given(st.data())
def test_incremental_pulls_equal_a_first_pull_after_any_writes(create_org, data):
    org = create_org()
    requirement_ids = org.import_requirements(2)
    task = org.create_task(requirementIds=requirement_ids)
    task_path = f"/tasks/{task['id']}"
    devices = [Device(user, org) for user in (org.owner, org.member)]
    operations = [
        partial(org.member.upload, task),
        partial(org.member.transition, task, "in_progress"),
        partial(org.member.transition, task, "submitted"),
        partial(org.member.patch, "/me", {"displayName": "Renamed"}),
        partial(org.owner.patch, task_path, {"assigneeId": org.owner.id}),
        partial(org.owner.patch, task_path, {"assigneeId": org.member.id}),
        partial(org.owner.delete, task_path),
        partial(org.owner.delete, f"/requirements/{requirement_ids[0]}"),
        partial(org.owner.delete, f"/standards/{org.standard['id']}"),
        org.create_invite,
        *(device.pull for device in devices),
    ]

    for operation in data.draw(st.permutations(operations)):
        operation()

    for device in devices:
        assert device.pull() == Device(device.client, org).records
