from datetime import UTC, datetime, timedelta
from functools import partial

import time_machine

from tests.support.api import read_json
from tests.support.organisation import format_due_date
from tickmark.clock import get_now


def get_tomorrow_at(hour, minute):
    return get_now().replace(hour=hour, minute=minute) + timedelta(days=1)


def test_task_counts_overlap_only_in_overdue(org):
    for status in ("open", "in_progress", "rejected", "submitted", "accepted"):
        org.set_task_columns(org.create_task(), status=status, due_date=format_due_date(-1))
    org.create_task()

    dashboard = org.member.read(f"{org.path}/dashboard")

    assert [dashboard[f"{name}Count"] for name in ("open", "awaitingReview", "overdue")] == [
        4,
        1,
        4,
    ]


def test_a_standard_counts_each_status(org):
    ids = org.import_requirements(10)
    for status, linked_ids in (("accepted", ids[:1]), ("open", ids[1:3]), ("rejected", ids[3:6])):
        org.set_task_columns(org.create_task(requirementIds=linked_ids), status=status)

    assert org.owner.read(f"{org.path}/dashboard")["standards"] == [
        {
            "id": org.standard["id"],
            "code": "QMS",
            "title": "Quality",
            "percent": 10,
            "applicableCount": 10,
            "compliantCount": 1,
            "inProgressCount": 2,
            "nonCompliantCount": 3,
            "notStartedCount": 4,
        }
    ]


def test_the_overall_percentage_is_a_ratio_of_requirements_not_a_mean(org):
    org.set_task_columns(
        org.create_task(requirementIds=org.import_requirements(1)), status="accepted"
    )
    org.standard = org.create_standard()
    org.chapter = org.create_chapter(org.standard)
    org.import_requirements(3)

    dashboard = org.owner.read(f"{org.path}/dashboard")

    assert [standard["percent"] for standard in dashboard["standards"]] == [100, 0]
    assert dashboard["overallPercent"] == 25


def test_a_compliant_requirement_that_is_not_applicable_leaves_the_numerator(org):
    ids = org.import_requirements(2)
    org.set_task_columns(org.create_task(requirementIds=ids[:1]), status="accepted")
    body = {"applicable": False, "notApplicableReason": "Outsourced"}
    read_json(org.owner.patch(f"/requirements/{ids[0]}", body))
    assert org.read_standard()["percent"] == 0


def test_a_task_becomes_overdue_at_its_own_organisations_midnight(create_org, create_user):
    user, half_past_midnight_in_kolkata = create_user(), get_tomorrow_at(19, 0)
    due_date = half_past_midnight_in_kolkata.date().isoformat()
    for time_zone in ("America/Los_Angeles", "Asia/Kolkata"):
        create_org(user, name=time_zone, timeZone=time_zone).create_task(dueDate=due_date)

    overdue_counts = []
    for offset in (timedelta(hours=-1), timedelta()):
        with time_machine.travel(half_past_midnight_in_kolkata + offset):
            overdue_counts.append([item["overdueCount"] for item in user.read("/orgs")])

    assert overdue_counts == [[0, 0], [0, 1]]


def test_a_requirement_fails_at_its_own_organisations_midnight(create_org):
    org, half_past_midnight_in_kolkata = create_org(timeZone="Asia/Kolkata"), get_tomorrow_at(19, 0)
    due_date = half_past_midnight_in_kolkata.date().isoformat()
    org.create_task(requirementIds=org.import_requirements(1), dueDate=due_date)

    statuses = []
    for offset in (timedelta(hours=-1), timedelta()):
        with time_machine.travel(half_past_midnight_in_kolkata + offset):
            statuses.append(org.read_standard()["requirements"][0]["status"])

    assert statuses == ["in_progress", "non_compliant"]


def test_a_due_date_does_not_shift_with_the_time_zone(org):
    task = org.create_task()
    read_json(org.owner.patch(org.path, {"timeZone": "America/Los_Angeles"}))
    assert org.read_task(task)["dueDate"] == task["dueDate"]


def test_the_utc_offset_follows_daylight_saving_time(create_org):
    with time_machine.travel(datetime(2020, 3, 1, tzinfo=UTC)) as traveller:
        org = create_org(timeZone="America/Los_Angeles")
        winter_page = org.owner.read(f"{org.path}/changes")
        traveller.shift(timedelta(days=30))
        summer_page = org.owner.read(f"{org.path}/changes")
    assert (winter_page["utcOffsetMinutes"], summer_page["utcOffsetMinutes"]) == (-480, -420)


def test_the_dashboard_is_one_query_after_authorisation(org, count_queries):
    org.create_task(requirementIds=org.import_requirements(3))
    assert count_queries(partial(org.owner.read, f"{org.path}/dashboard")) == 2
