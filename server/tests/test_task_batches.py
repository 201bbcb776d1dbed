from datetime import timedelta
from functools import partial

import pytest

from tests.support.api import (
    Device,
    assert_error,
    assert_invalid_field,
    generate_id,
    read_json,
)
from tests.support.organisation import format_due_date
from tickmark.clock import get_now


def list_field(org, name):
    return [task[name] for task in org.owner.read(f"{org.path}/tasks")]


def list_event_types(org, task):
    return [event["eventType"] for event in org.read_task(task)["events"]]


def test_a_batch_stores_each_task_with_its_own_fields(org):
    field_sets = [
        {"id": generate_id(), "requirementIds": org.import_requirements(2), "priority": "high"},
        {"id": generate_id(), "assigneeId": org.owner.id, "recurrence": "yearly"},
    ]

    assert read_json(org.post_tasks(field_sets)) == {"createdCount": 2}
    for fields in field_sets:
        assert org.read_task(fields).items() >= (fields | {"status": "open"}).items()


def test_a_batch_reaches_devices_with_its_history(org):
    device = Device(org.member, org)
    field_sets = [{"id": generate_id(), "eventId": generate_id()} for _ in range(3)]

    read_json(org.post_tasks(field_sets))

    records = device.pull()
    assert set(records["tasks"]) == {fields["id"] for fields in field_sets}
    assert set(records["taskEvents"]) == {fields["eventId"] for fields in field_sets}


@pytest.mark.parametrize(
    ("build_fields", "status_code", "code"),
    [
        (lambda _: {"title": "ab"}, 422, "validation_failed"),
        (lambda _: {"dueDate": format_due_date(-2)}, 422, "due_date_in_past"),
        (lambda org: {"assigneeId": org.auditor.id}, 409, "invalid_assignee"),
        (lambda _: {"requirementIds": [generate_id()]}, 404, "not_found"),
        (lambda org: {"id": org.standard["id"]}, 409, "id_conflict"),
    ],
)
def test_a_batch_whose_last_task_is_invalid_stores_nothing(org, build_fields, status_code, code):
    assert_error(org.post_tasks([{}, {}, build_fields(org)]), status_code, code)
    assert list_field(org, "id") == []


def test_a_batch_that_repeats_an_id_is_refused(org):
    assert_error(org.post_tasks([{"id": generate_id()}] * 2), 409, "id_conflict")


def test_a_batch_written_offline_is_validated_against_its_client_time(org):
    headers = {"Client-Time": (get_now() - timedelta(days=3)).isoformat()}
    assert org.post_tasks([{"dueDate": format_due_date(-2)}], headers).status_code == 201


@pytest.mark.parametrize("task_count", [0, 2001])
def test_a_batch_has_1_to_2000_tasks(org, task_count):
    assert_invalid_field(org.post_tasks([{}] * task_count), "tasks")


def test_a_batch_may_exceed_the_usual_body_limit(org):
    assert org.post_tasks([{"description": "x" * 10_000}] * 110).status_code == 201


def test_a_batch_over_ten_mebibytes_is_refused(org):
    assert_error(org.post_tasks([{"description": "x" * 10_000}] * 1100), 413, "body_too_large")


def test_the_query_count_does_not_grow_with_the_batch(org, count_queries):
    field_sets = [
        {"requirementIds": [linked_id], "assigneeId": user.id, "recurrence": recurrence}
        for linked_id in org.import_requirements(1000)
        for user, recurrence in ((org.owner, None), (org.member, "weekly"))
    ]

    query_counts = {
        count_queries(partial(org.post_tasks, field_sets[:task_count])) for task_count in (1, 2000)
    }

    assert len(query_counts) == 1
    assert len(list_field(org, "id")) == 2001


def test_reassignment_skips_deleted_and_submitted_tasks(org):
    tasks = [org.create_task(), org.create_submitted_task(), org.create_task()]
    read_json(org.owner.delete(f"/tasks/{tasks[2]['id']}"))

    counts = read_json(org.patch_tasks(tasks, assigneeId=org.owner.id))

    assert counts == {"updatedCount": 1, "skippedCount": 2}
    assert list_field(org, "assigneeId") == [org.owner.id, org.member.id]


def test_rescheduling_skips_accepted_tasks_but_not_submitted_ones(org):
    tasks = [org.create_submitted_task(), org.create_submitted_task()]
    read_json(org.owner.transition(tasks[0], "accepted"))

    counts = read_json(org.patch_tasks(tasks, dueDate=format_due_date(30)))

    assert counts == {"updatedCount": 1, "skippedCount": 1}
    assert list_field(org, "dueDate") == [tasks[0]["dueDate"], format_due_date(30)]


def test_a_task_that_was_never_created_is_skipped(org):
    task = org.create_task()
    response = org.patch_tasks([task, task | {"id": generate_id()}], assigneeId=org.owner.id)
    assert read_json(response) == {"updatedCount": 1, "skippedCount": 1}


def test_a_task_that_already_has_the_value_gets_no_history(org):
    task = org.create_task()
    counts = read_json(org.patch_tasks([task], dueDate=task["dueDate"]))
    assert counts == {"updatedCount": 0, "skippedCount": 0}
    assert list_event_types(org, task) == ["created"]


@pytest.mark.parametrize("name", ["assigneeId", "dueDate"])
def test_a_conflict_is_recorded_only_where_the_value_had_changed(org, name):
    earlier_value, later_value = {
        "assigneeId": (org.consultant.id, org.owner.id),
        "dueDate": (format_due_date(20), format_due_date(30)),
    }[name]
    tasks = [org.create_task(), org.create_task()]
    read_json(org.patch_tasks(tasks[1:], **{name: earlier_value}))

    read_json(org.patch_tasks(tasks, **{name: later_value}))

    assert [list_event_types(org, task) for task in tasks] == [
        ["created", "fields_changed"],
        ["created", "fields_changed", "fields_changed", "conflict"],
    ]


def test_reassignment_refuses_an_auditor(org):
    response = org.patch_tasks([org.create_task()], assigneeId=org.auditor.id)
    assert_error(response, 409, "invalid_assignee")
