from datetime import UTC, date, datetime
from functools import partial
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from tests.support.api import read_json
from tests.support.waiting import run_concurrently, wait_until
from tickmark.accounts.models import User
from tickmark.digests.message import MAX_ORGANISATION_COUNT
from tickmark.digests.service import queue_digest
from tickmark.jobs import queue_digests
from tickmark.mail.models import OutboxMessage
from tickmark.mail.service import deliver_due_mail

MORNING = "2020-01-07T07:00"
NEXT_MORNING = "2020-01-08T07:00"


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2020, 1, 6, 15, tzinfo=UTC)) as mock_clock:
        yield mock_clock


@pytest.fixture
def run_job(clock, engine, settings, smtp):
    """Run `job` at a UTC instant, and return the messages that `user` then receives."""

    def is_delivered(user):
        deliver_due_mail(engine, settings)
        query = select(func.count()).where(OutboxMessage.recipient == user.email)
        with engine.connect() as connection:
            return connection.scalar(query) == 0

    def queue_own_digest(user):
        with Session(engine) as session, session.begin():
            queue_digest(session, UUID(user.id))

    def run_at(instant, user, job=None):
        clock.move_to(datetime.fromisoformat(instant).replace(tzinfo=UTC))
        (job or partial(queue_own_digest, user))()
        wait_until(lambda: is_delivered(user))
        mailbox = smtp.get_mailbox(user.email)
        return [mailbox.get() for _ in range(mailbox.qsize())]

    return run_at


@pytest.fixture
def read_lines(run_job):
    def read_only_message(instant, user):
        [message] = run_job(instant, user)
        return message.get_content().splitlines()

    return read_only_message


def create_overdue_task(org, **fields):
    task = org.create_task(**fields)
    org.set_task_columns(task, due_date=date(2020, 1, 3))
    return task


def test_each_task_is_listed_once_under_its_heading(org, run_job):
    org.create_task(title="Label the reagents")
    create_overdue_task(org, title="Service the autoclave")
    rejected_task = org.create_submitted_task(title="Sign the log", dueDate="2020-01-07")
    read_json(org.owner.transition(rejected_task, "rejected", comment="Unsigned"))

    [message] = run_job(MORNING, org.member)

    assert message["Subject"] == "Your Tickmark tasks: 1 newly assigned, 1 rejected, 1 overdue"
    assert [line for line in message.get_content().splitlines() if line][1:-2] == [
        "City Lab",
        "========",
        "Newly assigned (1)",
        "- Label the reagents (due 13 Jan)",
        "Rejected (1)",
        "- Sign the log (due today)",
        "Overdue (1)",
        "- Service the autoclave (was due 3 Jan)",
    ]


def test_the_footer_explains_how_to_unsubscribe(org, read_lines):
    org.create_task()
    assert "turn off Daily email" in read_lines(MORNING, org.member)[-1]


def test_a_reviewers_digest_lists_submitted_tasks(org, read_lines):
    org.create_submitted_task()
    assert "- Calibrate the balance (from Asha Rao)" in read_lines(MORNING, org.auditor)


def test_a_members_digest_omits_a_colleagues_tasks(org, run_job):
    org.create_submitted_task()
    create_overdue_task(org)
    assert run_job(MORNING, org.add_member("member")) == []


def test_the_recipients_own_submission_is_not_a_review(org, run_job):
    org.create_submitted_task()
    org.change_role(org.member, "consultant")
    assert run_job(MORNING, org.member) == []


def test_an_assignment_is_new_only_once(org, run_job):
    org.create_task()
    run_job(MORNING, org.member)
    assert run_job(NEXT_MORNING, org.member) == []


def test_a_self_assigned_task_is_not_newly_assigned(org, run_job):
    org.create_task(assigneeId=org.owner.id)
    assert run_job(MORNING, org.owner) == []


def test_a_reassigned_task_is_new_to_its_next_assignee(org, run_job, read_lines):
    task = org.create_task()
    run_job(MORNING, org.consultant)
    read_json(org.patch_tasks([task], assigneeId=org.consultant.id))
    assert "Newly assigned (1)" in read_lines(NEXT_MORNING, org.consultant)


def test_an_overdue_task_is_reported_once_each_day(org, run_job):
    create_overdue_task(org)
    instants = [MORNING, "2020-01-07T11:55", "2020-01-08T00:05", NEXT_MORNING]
    assert [len(run_job(instant, org.member)) for instant in instants] == [1, 0, 0, 1]


def test_two_workers_send_one_message(org, engine, run_job):
    org.create_task()
    run_two_workers = partial(run_concurrently, [partial(queue_digests, engine)] * 2)
    assert len(run_job(MORNING, org.member, run_two_workers)) == 1


@pytest.mark.parametrize(
    ("time_zone", "instant", "expected_count"),
    [
        ("Asia/Kolkata", "2020-01-07T01:25", 0),
        ("Asia/Kolkata", "2020-01-07T01:30", 1),
        ("Asia/Kolkata", "2020-01-07T06:25", 1),
        ("Asia/Kolkata", "2020-01-07T06:30", 0),
        ("America/New_York", "2020-03-07T11:00", 0),
        ("America/New_York", "2020-03-08T11:00", 1),
    ],
)
def test_a_digest_is_sent_in_the_organisations_morning(
    create_org, run_job, time_zone, instant, expected_count
):
    org = create_org(timeZone=time_zone)
    create_overdue_task(org)
    assert len(run_job(instant, org.member)) == expected_count


def test_the_morning_after_daylight_saving_time_starts_is_not_skipped(create_org, run_job):
    org = create_org(timeZone="America/New_York")
    create_overdue_task(org)
    run_job("2020-03-07T12:00", org.member)
    assert len(run_job("2020-03-08T11:00", org.member)) == 1


def test_organisations_in_two_time_zones_share_one_message(create_org, run_job):
    first = create_org(name="Pune Lab", timeZone="Asia/Kolkata")
    second = create_org(first.owner, name="Leeds Lab", timeZone="Europe/London")
    for org in (first, second):
        create_overdue_task(org, assigneeId=org.owner.id)

    [message] = run_job("2020-01-07T01:30", first.owner)

    assert {"Pune Lab", "Leeds Lab"} <= set(message.get_content().splitlines())
    assert run_job(MORNING, first.owner) == []


def test_a_removed_member_gets_no_digest(org, run_job):
    create_overdue_task(org)
    org.remove_member(org.member)
    assert run_job(MORNING, org.member) == []


def test_an_organisation_that_the_user_left_is_not_mentioned(org, create_org, run_job):
    create_overdue_task(org)
    create_org(org.member)
    org.remove_member(org.member)
    assert run_job(MORNING, org.member) == []


def test_an_unconfirmed_address_gets_no_digest(org, engine, run_job):
    create_overdue_task(org)
    with engine.begin() as connection:
        connection.execute(
            update(User).filter_by(id=UUID(org.member.id)).values(email_verified=False)
        )
    assert run_job(MORNING, org.member) == []


@pytest.mark.parametrize(("is_enabled", "expected_count"), [(False, 0), (True, 1)])
def test_a_digest_is_sent_only_while_enabled(org, run_job, is_enabled, expected_count):
    create_overdue_task(org)
    read_json(org.member.patch("/me", {"digestEnabled": is_enabled}))
    assert len(run_job(MORNING, org.member)) == expected_count


def test_a_rename_keeps_digest_enabled(create_user):
    user = create_user()
    read_json(user.patch("/me", {"digestEnabled": False}))
    read_json(user.patch("/me", {"displayName": "Asha Menon"}))
    assert user.read("/me")["digestEnabled"] is False


def test_a_long_list_is_truncated_with_its_count(org, read_lines):
    read_json(org.post_tasks([{}] * 200))
    task_lines = [line for line in read_lines(MORNING, org.member) if line.startswith("- ")]
    assert (len(task_lines), task_lines[-1]) == (6, "- and 195 more")


def test_many_organisations_are_truncated_with_their_count(create_org, create_user, read_lines):
    user = create_user()
    for _ in range(MAX_ORGANISATION_COUNT + 2):
        create_overdue_task(create_org(user), assigneeId=user.id)
    assert "There is more in 2 of your other organisations." in read_lines(MORNING, user)


@pytest.mark.parametrize("title", ["<b>x</b> =1+1", "प्रमाण पत्र é"])
def test_a_title_stays_text(org, run_job, title):
    org.create_task(title=title)
    [message] = run_job(MORNING, org.member)
    assert message.get_content_type() == "text/plain"
    assert title in message.get_content()


def test_a_title_cannot_start_a_line_of_its_own(org, read_lines):
    org.create_task(title="Sign\r\n\r\nOverdue (9)")
    assert "- Sign Overdue (9) (due 13 Jan)" in read_lines(MORNING, org.member)
