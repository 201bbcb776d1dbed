from datetime import timedelta
from functools import partial

import pytest

from tests.support.api import (
    assert_error,
    assert_invalid_field,
    generate_id,
    get_outcome,
    read_json,
)
from tests.support.organisation import format_due_date
from tests.support.waiting import run_concurrently
from tickmark.clock import get_now


def build_client_time_header(offset_days):
    return {"Client-Time": (get_now() + timedelta(days=offset_days)).isoformat()}


def test_a_task_takes_the_clients_ids_and_the_defaults(org):
    task_id, event_id = generate_id(), generate_id()
    task = org.read_task(org.create_task(id=task_id, eventId=event_id))
    expected = {"id": task_id, "status": "open", "priority": "med", "description": ""}
    assert task.items() >= expected.items()
    assert [(event["id"], event["eventType"]) for event in task["events"]] == [
        (event_id, "created")
    ]


@pytest.mark.parametrize("title", [" ab ", "x" * 121])
def test_a_title_has_3_to_120_characters(org, title):
    assert_invalid_field(org.post_task(title=title), "title")


def test_a_task_links_at_most_50_requirements(org):
    response = org.post_task(requirementIds=org.import_requirements(51))
    assert_invalid_field(response, "requirementIds")


def test_a_repeated_requirement_is_linked_once(org):
    ids = org.import_requirements(1)
    assert org.create_task(requirementIds=ids * 2)["requirementIds"] == ids


def test_a_new_task_cannot_be_due_in_the_past(org):
    assert_error(org.post_task(dueDate=format_due_date(-1)), 422, "due_date_in_past")


@pytest.mark.parametrize(
    ("time_zone", "client_time", "outcome"),
    [
        ("America/Los_Angeles", "2020-01-08T01:00:00Z", None),
        ("Asia/Kolkata", "2020-01-07T19:00:00Z", "due_date_in_past"),
    ],
)
def test_a_due_date_is_judged_in_the_organisations_time_zone(
    create_org, time_zone, client_time, outcome
):
    org = create_org(timeZone=time_zone)
    response = org.post_task({"Client-Time": client_time}, dueDate="2020-01-07")
    assert get_outcome(response) == outcome


def test_a_task_written_offline_yesterday_may_be_due_yesterday(org):
    response = org.post_task(build_client_time_header(-1), dueDate=format_due_date(-1))
    assert response.status_code == 201


@pytest.mark.parametrize("offset_days", [-365, 365])
def test_a_device_whose_clock_is_a_year_wrong_can_create_tasks(org, offset_days):
    assert org.post_task(build_client_time_header(offset_days)).status_code == 201


def test_an_edit_may_move_the_due_date_into_the_past(org):
    body = {"dueDate": format_due_date(-5)}
    assert org.owner.patch(f"/tasks/{org.create_task()['id']}", body).status_code == 200


def test_history_keeps_the_servers_order_beside_the_client_time(org):
    task = org.create_task()
    for year in (2030, 2020):
        headers = {"Client-Time": f"{year}-01-01T05:30:00+05:30"}
        read_json(
            org.member.post(f"/tasks/{task['id']}/comments", {"comment": "x"}, headers=headers)
        )
    assert [event["clientTime"] for event in org.read_task(task)["events"]] == [
        None,
        "2030-01-01T00:00:00Z",
        "2020-01-01T00:00:00Z",
    ]


def test_history_records_each_step(org):
    task = org.create_submitted_task()
    read_json(org.auditor.transition(task, "rejected", comment=" Unsigned "))
    assert [
        (event["eventType"], event["fromStatus"], event["toStatus"], event["comment"])
        for event in org.read_task(task)["events"]
    ] == [
        ("created", None, None, None),
        ("evidence_added", None, None, None),
        ("transition", "open", "in_progress", None),
        ("transition", "in_progress", "submitted", None),
        ("transition", "submitted", "rejected", "Unsigned"),
    ]


def test_tasks_are_listed_by_due_date(org):
    later, earlier = (org.create_task(dueDate=format_due_date(days)) for days in (9, 2))
    assert org.member.read(f"{org.path}/tasks") == [earlier, later]


def test_an_auditor_cannot_be_assigned(org):
    assert_error(org.post_task(assigneeId=org.auditor.id), 409, "invalid_assignee")


def test_a_removed_member_cannot_be_assigned(org):
    org.remove_member(org.member)
    assert_error(org.post_task(), 409, "invalid_assignee")


def test_a_removed_members_task_can_still_be_edited(org):
    task = org.create_task()
    org.remove_member(org.member)
    body = {"title": "New title", "assigneeId": org.member.id}
    assert org.owner.patch(f"/tasks/{task['id']}", body).status_code == 200


def test_the_assignee_of_a_submitted_task_is_locked(org):
    path = f"/tasks/{org.create_submitted_task()['id']}"
    assert_error(org.owner.patch(path, {"assigneeId": org.owner.id}), 409, "assignee_locked")


def test_the_assignee_of_an_accepted_task_is_locked(org):
    task = read_json(org.owner.transition(org.create_submitted_task(), "accepted"))
    response = org.owner.patch(f"/tasks/{task['id']}", {"assigneeId": org.owner.id})
    assert_error(response, 409, "assignee_locked")


def test_status_cannot_be_patched(org):
    response = org.owner.patch(f"/tasks/{org.create_task()['id']}", {"status": "accepted"})
    assert_invalid_field(response, "status")


def test_one_of_two_concurrent_reviews_applies(org):
    task = org.create_submitted_task()
    responses = run_concurrently(
        [
            partial(org.consultant.transition, task, "accepted"),
            partial(org.auditor.transition, task, "rejected", comment="Unsigned"),
        ]
    )
    assert {get_outcome(response) for response in responses} == {None, "invalid_transition"}


def test_an_offline_acceptance_of_an_earlier_submission_is_refused(org):
    task = org.create_submitted_task()
    read_json(org.auditor.transition(task, "rejected", comment="Unsigned"))
    read_json(org.member.transition(task, "submitted"))
    assert_error(org.consultant.transition(task, "accepted"), 409, "submission_changed")


def test_a_member_reads_no_history_or_evidence_of_a_colleagues_task(org):
    task = org.create_submitted_task()
    detail = org.add_member("member").read(f"/tasks/{task['id']}")
    assert detail == task | {"events": [], "evidence": []}
