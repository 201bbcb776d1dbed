from calendar import monthrange
from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest
import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.api import Device, assert_invalid_field, get_outcome, read_json
from tests.support.organisation import format_due_date
from tests.support.waiting import run_concurrently
from tickmark.tasks.models import Recurrence
from tickmark.tasks.recurrence import get_next_due_date

MONTH_COUNTS = {"monthly": 1, "quarterly": 3, "half_yearly": 6, "yearly": 12}

recurrences = st.sampled_from(Recurrence)
dates = st.dates(date(1900, 1, 1), date(2999, 12, 31))
month_ends = dates.map(lambda day: day.replace(day=monthrange(day.year, day.month)[1]))
anchor_dates = dates | month_ends
delays = st.integers(0, 2000).map(timedelta)


def is_scheduled(recurrence, anchor_date, day):
    """The schedule as a predicate, written independently of the code under test."""
    if recurrence == "weekly":
        return day.weekday() == anchor_date.weekday()
    is_month_end = (day + timedelta(days=1)).day == 1
    is_on_day = day.day == anchor_date.day or (is_month_end and day.day < anchor_date.day)
    return is_on_day and (day.month - anchor_date.month) % MONTH_COUNTS[recurrence] == 0


@settings(max_examples=500)
@given(recurrences, anchor_dates, delays)
def test_the_next_date_is_the_first_scheduled_one(recurrence, anchor_date, delay):
    after_date = anchor_date + delay
    later_dates = (after_date + timedelta(days=day_count) for day_count in range(1, 367))
    expected = next(filter(partial(is_scheduled, recurrence, anchor_date), later_dates))
    assert get_next_due_date(recurrence, anchor_date, after_date) == expected


@settings(max_examples=200)
@given(recurrences, anchor_dates, delays)
def test_a_late_acceptance_gives_a_date_of_the_original_schedule(recurrence, anchor_date, delay):
    due_date = anchor_date
    while due_date <= anchor_date + delay:
        due_date = get_next_due_date(recurrence, anchor_date, due_date)
    assert get_next_due_date(recurrence, anchor_date, anchor_date + delay) == due_date


def submit_task(org, task):
    read_json(org.member.upload(task))
    read_json(org.member.transition(task, "in_progress"))
    return read_json(org.member.transition(task, "submitted"))


def list_occurrences(org, task):
    tasks = org.owner.read(f"{org.path}/tasks")
    return [item for item in tasks if item["previousTaskId"] == task["id"]]


def complete_task(org, task):
    """Submit and accept `task`, and return its next occurrence."""
    read_json(org.owner.transition(submit_task(org, task), "accepted"))
    [occurrence] = list_occurrences(org, task)
    return occurrence


def edit_task(org, task, **fields):
    return read_json(org.owner.patch(f"/tasks/{task['id']}", fields))


@pytest.fixture
def february_occurrence(org):
    return complete_task(org, org.create_task(recurrence="monthly", dueDate="2101-01-31"))


@pytest.mark.parametrize(
    ("recurrence", "due_dates"),
    [
        ("weekly", ["2101-12-26", "2102-01-02"]),
        ("monthly", ["2101-01-31", "2101-02-28", "2101-03-31"]),
        ("quarterly", ["2101-11-30", "2102-02-28", "2102-05-30"]),
        ("half_yearly", ["2103-08-31", "2104-02-29", "2104-08-31"]),
        ("yearly", ["2104-02-29", "2105-02-28", "2106-02-28", "2107-02-28", "2108-02-29"]),
    ],
)
def test_a_series_accepted_on_time_keeps_its_schedule(org, recurrence, due_dates):
    tasks = [org.create_task(recurrence=recurrence, dueDate=due_dates[0])]
    for _ in due_dates[1:]:
        tasks.append(complete_task(org, tasks[-1]))
    assert [task["dueDate"] for task in tasks] == due_dates


def test_a_late_acceptance_skips_the_missed_dates_and_today(org):
    task = edit_task(org, org.create_task(recurrence="weekly"), dueDate=format_due_date(-21))
    assert complete_task(org, task)["dueDate"] == format_due_date(7)


def test_today_is_the_date_in_the_organisations_time_zone(create_org):
    with time_machine.travel(datetime(2020, 3, 7, 19, 0, tzinfo=UTC)):
        org = create_org(timeZone="Asia/Kolkata")
        task = edit_task(org, org.create_task(recurrence="weekly"), dueDate="2020-03-01")
        assert complete_task(org, task)["dueDate"] == "2020-03-15"


def test_an_occurrence_copies_the_fields_but_no_evidence_or_history(org):
    fields = {
        "title": "Renew the fire licence",
        "description": "Both buildings",
        "priority": "high",
        "recurrence": "yearly",
        "assigneeId": org.member.id,
        "requirementIds": org.import_requirements(2),
    }

    occurrence = org.read_task(complete_task(org, org.create_task(**fields)))

    expected = fields | {"status": "open", "submissionEventId": None, "evidence": []}
    assert occurrence.items() >= expected.items()
    assert [event["eventType"] for event in occurrence["events"]] == ["created"]


def test_an_occurrence_reaches_the_assignees_device(org):
    device = Device(org.member, org)
    occurrence = complete_task(org, org.create_task(recurrence="weekly"))
    assert device.pull()["tasks"][occurrence["id"]] == occurrence


def test_concurrent_acceptances_create_one_occurrence(org):
    task = org.create_submitted_task(recurrence="weekly")
    reviewers = (org.owner, org.consultant, org.auditor)

    responses = run_concurrently([partial(user.transition, task, "accepted") for user in reviewers])

    assert [get_outcome(response) for response in responses].count(None) == 1
    assert len(list_occurrences(org, task)) == 1


def test_a_rejection_creates_no_occurrence(org):
    task = org.create_submitted_task(recurrence="weekly")
    read_json(org.owner.transition(task, "rejected", comment="Unsigned"))
    assert list_occurrences(org, task) == []


def test_clearing_the_recurrence_ends_the_series(org):
    task = edit_task(org, org.create_submitted_task(recurrence="weekly"), recurrence=None)
    read_json(org.owner.transition(task, "accepted"))
    assert list_occurrences(org, task) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"dueDate": "2101-03-10"}, "2101-04-10"),
        ({"recurrence": "quarterly"}, "2101-05-28"),
        ({"title": "Read the meter", "dueDate": "2101-02-28"}, "2101-03-31"),
    ],
    ids=["due date", "recurrence", "neither"],
)
def test_only_a_changed_schedule_moves_the_anchor(org, february_occurrence, fields, expected):
    edit_task(org, february_occurrence, **fields)
    assert complete_task(org, february_occurrence)["dueDate"] == expected


def test_rescheduling_in_a_batch_moves_the_anchor(org, february_occurrence):
    read_json(org.patch_tasks([february_occurrence], dueDate="2101-03-10"))
    assert complete_task(org, february_occurrence)["dueDate"] == "2101-04-10"


def test_the_series_continues_after_the_assignee_has_left(org):
    task = org.create_submitted_task(recurrence="weekly")
    org.remove_member(org.member)

    read_json(org.owner.transition(task, "accepted"))

    assert [item["assigneeId"] for item in list_occurrences(org, task)] == [org.member.id]


def test_deleting_the_previous_task_of_an_occurrence_keeps_the_requirement_compliant(org):
    task = org.create_task(recurrence="weekly", requirementIds=org.import_requirements(1))
    complete_task(org, complete_task(org, task))
    second_task = list_occurrences(org, task)[0]

    read_json(org.owner.delete(f"/tasks/{second_task['id']}"))

    assert org.read_standard()["requirements"][0]["status"] == "compliant"


def test_a_new_link_extends_to_every_later_occurrence(org):
    first_task = org.create_task(recurrence="weekly")
    second_task = complete_task(org, first_task)
    third_task = complete_task(org, second_task)
    requirement_ids = org.import_requirements(1)

    edit_task(org, first_task, requirementIds=requirement_ids)

    links = [org.read_task(task)["requirementIds"] for task in (second_task, third_task)]
    assert links == [requirement_ids] * 2


def test_a_new_link_extends_past_a_deleted_occurrence(org):
    first_task = org.create_task(recurrence="weekly")
    second_task = complete_task(org, first_task)
    third_task = complete_task(org, second_task)
    read_json(org.owner.delete(f"/tasks/{second_task['id']}"))
    requirement_ids = org.import_requirements(1)

    edit_task(org, first_task, requirementIds=requirement_ids)

    assert org.read_task(third_task)["requirementIds"] == requirement_ids


def test_a_new_link_does_not_restore_one_that_the_next_occurrence_dropped(org):
    dropped_id, own_id, new_id = org.import_requirements(3)
    task = org.create_task(recurrence="weekly", requirementIds=[dropped_id])
    occurrence = edit_task(org, complete_task(org, task), requirementIds=[own_id])

    edit_task(org, task, requirementIds=[dropped_id, new_id])

    assert org.read_task(occurrence)["requirementIds"] == [own_id, new_id]


def test_a_removed_link_stays_on_the_next_occurrence(org):
    task = org.create_task(recurrence="weekly", requirementIds=org.import_requirements(1))
    occurrence = complete_task(org, task)

    edit_task(org, task, requirementIds=[])

    assert org.read_task(occurrence)["requirementIds"] == task["requirementIds"]


def test_a_new_link_past_the_limit_of_the_next_occurrence_is_refused(org):
    new_id, *linked_ids = org.import_requirements(51)
    task = org.create_task(recurrence="weekly")
    edit_task(org, complete_task(org, task), requirementIds=linked_ids)

    response = org.owner.patch(f"/tasks/{task['id']}", {"requirementIds": [new_id]})

    assert_invalid_field(response, "requirementIds")


def test_a_recurrence_that_arrives_after_the_acceptance_starts_the_series(org):
    task = org.create_submitted_task(dueDate="2101-01-31")
    read_json(org.owner.transition(task, "accepted"))

    edit_task(org, task, recurrence="monthly")

    assert [item["dueDate"] for item in list_occurrences(org, task)] == ["2101-02-28"]


def test_setting_the_recurrence_again_creates_no_second_occurrence(org):
    task = org.create_task(recurrence="weekly")
    occurrence = complete_task(org, task)

    for recurrence in (None, "weekly"):
        edit_task(org, task, recurrence=recurrence)

    assert list_occurrences(org, task) == [occurrence]


def test_an_unknown_recurrence_is_refused(org):
    assert_invalid_field(org.post_task(recurrence="daily"), "recurrence")
