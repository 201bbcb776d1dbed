"""Selects the recipients of the daily email, and the tasks that it lists."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, exists, or_, select
from sqlalchemy.orm import Session

from tickmark.accounts.models import User
from tickmark.assignments.queries import select_reviews, select_tasks_to_do
from tickmark.clock import get_local_date, get_now
from tickmark.digests.message import Digest, Section, render_body, render_subject
from tickmark.mail.service import queue_mail
from tickmark.members.models import Member, MemberStatus
from tickmark.members.service import select_memberships
from tickmark.organisations.models import Organisation
from tickmark.tasks.models import Task, TaskEvent, TaskEventType, TaskStatus

# A server that was down at 07:00 catches up until noon.
MORNING_HOURS = range(7, 12)
DELIVERY_PERIOD = timedelta(hours=12)
# Bounds the age of a new assignment, in a first digest or after missed ones.
MAX_ASSIGNMENT_AGE = timedelta(days=7)
# Covers an assignment that was written before the previous check and committed after it.
COMMIT_MARGIN = timedelta(minutes=1)

# One row per recipient, with the time zone of the organisation that they joined first.
_SCHEDULE_QUERY = (
    select(User.id, User.digest_checked_at, Organisation.time_zone)
    .distinct(User.id)
    .join(Member, Member.user_id == User.id)
    .join(Organisation, Organisation.id == Member.org_id)
    .where(User.digest_enabled, User.email_verified, Member.status == MemberStatus.ACTIVE)
    .order_by(User.id, Member.joined_at, Member.org_id)
)


def _is_due(schedule: Row[Any], now: datetime) -> bool:
    local_now = now.astimezone(ZoneInfo(schedule.time_zone))
    checked_at = schedule.digest_checked_at
    return local_now.hour in MORNING_HOURS and (
        checked_at is None or get_local_date(checked_at, schedule.time_zone) < local_now.date()
    )


def list_due_user_ids(session: Session) -> list[UUID]:
    now = get_now()
    return [row.id for row in session.execute(_SCHEDULE_QUERY) if _is_due(row, now)]


def queue_digest(session: Session, user_id: UUID) -> None:
    """Check the user's tasks once a day, and queue a message if any belong in a Section.

    The check and the message commit together under the user's row lock, so concurrent runs queue
    one message. A locked user is left to the next run.
    """
    user = session.get(User, user_id, with_for_update={"key_share": True, "skip_locked": True})
    if user is None:
        return
    now = get_now()
    schedule = session.execute(_SCHEDULE_QUERY.where(User.id == user_id)).first()
    if schedule is None or not _is_due(schedule, now):
        return
    digests = _collect_digests(session, user, now)
    user.digest_checked_at = now
    if digests:
        queue_mail(
            session,
            recipient=user.get_email(),
            subject=render_subject(digests),
            body=render_body(digests),
            expires_at=now + DELIVERY_PERIOD,
        )


def _build_new_assignment_filter(user: User, now: datetime) -> ColumnElement[bool]:
    start = now - MAX_ASSIGNMENT_AGE
    if user.digest_checked_at:
        start = max(start, user.digest_checked_at - COMMIT_MARGIN)
    return exists().where(
        TaskEvent.task_id == Task.id,
        TaskEvent.at > start,
        TaskEvent.by_user_id != user.id,
        or_(
            TaskEvent.event_type == TaskEventType.CREATED,
            TaskEvent.changes.contains([{"field": "assigneeId"}]),
        ),
    )


def _get_section(task: Row[Any], today: date) -> Section | None:
    if task.status == TaskStatus.REJECTED:
        return Section.REJECTED
    if task.due_date < today:
        return Section.OVERDUE
    return Section.NEWLY_ASSIGNED if task.is_new else None


def _collect_digests(session: Session, user: User, now: datetime) -> list[Digest]:
    """Return one Digest per organisation that has a task to report, sorted by name."""
    organisations = session.scalars(select_memberships(user.id))
    digest_by_org_id = {
        item.id: Digest(item.name, get_local_date(now, item.time_zone), defaultdict(list))
        for item in organisations
    }
    # The user may join another organisation between these statements.
    in_organisations = Task.org_id.in_(digest_by_org_id)
    is_new = _build_new_assignment_filter(user, now).label("is_new")
    to_do_query = select_tasks_to_do(user.id).add_columns(is_new).where(in_organisations)
    for task in session.execute(to_do_query):
        digest = digest_by_org_id[task.org_id]
        if section := _get_section(task, digest.today):
            digest.tasks_by_section[section].append(task)
    for task in session.execute(select_reviews(user.id).where(in_organisations)):
        digest_by_org_id[task.org_id].tasks_by_section[Section.AWAITING_REVIEW].append(task)
    return [digest for digest in digest_by_org_id.values() if digest.tasks_by_section]
