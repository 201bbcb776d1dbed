from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import update

from tests.support.api import read_json
from tests.support.organisation import format_due_date
from tickmark.audits.models import Audit

FUTURE_INSTANT = "2999-01-08T08:30:00Z"
PAST_INSTANT = "2020-01-08T08:30:00Z"
LIST_NAMES = ["tasks", "reviews", "meetings", "trainingSessions"]


def list_ids(client, list_name):
    return [item["id"] for item in client.read("/me/assignments")[list_name]]


def count_items(client):
    return [len(list_ids(client, list_name)) for list_name in LIST_NAMES]


def schedule_meeting(org, **fields):
    """Schedule the first meeting of a new audit that `org.auditor` leads."""
    body = {
        "title": "Q1 audit",
        "standardIds": [org.standard["id"]],
        "leadAuditorId": org.auditor.id,
        "startDate": format_due_date(1),
        "endDate": format_due_date(2),
    }
    audit = read_json(org.owner.post(f"{org.path}/audits", body))
    meeting_id = org.owner.read(f"/audits/{audit['id']}")["meetings"][0]["id"]
    changes = {"scheduledAt": FUTURE_INSTANT, "attendeeIds": [org.member.id], **fields}
    return read_json(org.owner.patch(f"/audit-meetings/{meeting_id}", changes))


def assign_one_of_each(org, user):
    org.create_task(assigneeId=user.id)
    org.create_submitted_task()
    schedule_meeting(org, attendeeIds=[user.id])
    org.create_training(date=FUTURE_INSTANT, invitedIds=[user.id])


def test_tasks_of_all_organisations_are_sorted_by_due_date(org, create_org):
    other = create_org(owner=org.owner)
    later = org.create_task(assigneeId=org.owner.id, dueDate=format_due_date(9))
    earlier = other.create_task(assigneeId=org.owner.id, dueDate=format_due_date(2))
    org.create_task()
    assert list_ids(org.owner, "tasks") == [earlier["id"], later["id"]]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [("open", 1), ("in_progress", 1), ("rejected", 1), ("submitted", 0), ("accepted", 0)],
)
def test_a_task_is_listed_until_it_is_submitted(org, status, expected_count):
    org.set_task_columns(org.create_task(), status=status)
    assert len(list_ids(org.member, "tasks")) == expected_count


def test_an_assignee_who_became_an_auditor_has_no_tasks(org):
    org.create_task()
    org.change_role(org.member, "auditor")
    assert list_ids(org.member, "tasks") == []


@pytest.mark.parametrize(
    ("role", "expected_count"), [("owner", 1), ("consultant", 1), ("auditor", 1), ("member", 0)]
)
def test_only_reviewer_roles_have_reviews(org, role, expected_count):
    org.create_submitted_task()
    assert len(list_ids(org.add_member(role), "reviews")) == expected_count


def test_a_review_names_the_assignee(org):
    org.create_submitted_task()
    assert org.owner.read("/me/assignments")["reviews"][0]["assigneeName"] == "Asha Rao"


@pytest.mark.parametrize("column_name", ["assignee_id", "submitted_by"])
def test_own_work_is_not_a_review(org, column_name):
    org.set_task_columns(org.create_submitted_task(), **{column_name: UUID(org.owner.id)})
    assert list_ids(org.owner, "reviews") == []


def test_a_meeting_is_listed_for_its_attendees_and_the_lead_auditor(org):
    expected_ids = [schedule_meeting(org)["id"]]
    actual_ids = [list_ids(user, "meetings") for user in (org.member, org.auditor, org.owner)]
    assert actual_ids == [expected_ids, expected_ids, []]


def test_a_lead_auditor_who_became_a_member_has_no_unattended_meetings(org):
    schedule_meeting(org)
    org.change_role(org.auditor, "member")
    assert list_ids(org.auditor, "meetings") == []


@pytest.mark.parametrize(
    "fields", [{"scheduledAt": None}, {"scheduledAt": PAST_INSTANT}, {"done": True}]
)
def test_a_meeting_that_is_unscheduled_past_or_done_is_omitted(org, fields):
    schedule_meeting(org, **fields)
    assert list_ids(org.member, "meetings") == []


def test_a_meeting_of_a_closed_audit_is_omitted(org, engine):
    audit_id = UUID(schedule_meeting(org)["auditId"])
    with engine.begin() as connection:
        connection.execute(update(Audit).filter_by(id=audit_id).values(status="closed"))
    assert list_ids(org.member, "meetings") == []


def test_only_future_sessions_with_an_invitation_are_listed(org):
    training = org.create_training(date=FUTURE_INSTANT, invitedIds=[org.member.id])
    org.create_training(date=PAST_INSTANT, invitedIds=[org.member.id])
    org.create_training(date=FUTURE_INSTANT, invitedIds=[org.owner.id])
    assert list_ids(org.member, "trainingSessions") == [training["id"]]


def test_a_removed_member_has_no_assignments(org):
    assign_one_of_each(org, org.consultant)
    assert count_items(org.consultant) == [1, 1, 1, 1]
    org.remove_member(org.consultant)
    assert count_items(org.consultant) == [0, 0, 0, 0]


def test_the_owner_of_another_organisation_has_no_assignments(org, create_org):
    assign_one_of_each(org, org.consultant)
    assert count_items(create_org().owner) == [0, 0, 0, 0]


def test_a_role_in_one_organisation_gives_no_reviews_in_another(org, create_org):
    user = org.add_member("member")
    create_org(owner=user)
    org.create_submitted_task()
    assert list_ids(user, "reviews") == []


def test_the_query_count_does_not_depend_on_the_data(org, create_org, count_queries):
    read_assignments = partial(org.owner.read, "/me/assignments")
    empty_count = count_queries(read_assignments)
    for organisation in (org, create_org(owner=org.owner)):
        assign_one_of_each(organisation, org.owner)
    assert count_queries(read_assignments) == empty_count
