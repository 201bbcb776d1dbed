"""One user's pending work in all of their organisations, in one query per list."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, literal, or_, select

from tickmark.accounts.models import User
from tickmark.assignments.schemas import Assignments
from tickmark.audits.models import Audit, AuditMeeting, AuditStatus
from tickmark.clock import get_now
from tickmark.members.models import Member, MemberStatus
from tickmark.organisations.access import Caller
from tickmark.organisations.permissions import ALLOWED_ROLES, Action, Role
from tickmark.sync.models import SynchronisedRecord
from tickmark.tasks.models import Task, TaskStatus
from tickmark.training.models import TrainingSession

_TASK_QUERY = select(
    Task.id, Task.org_id, Task.title, Task.due_date, Task.priority, Task.status
).order_by(Task.due_date, Task.id)


def _build_membership_filter(
    model: type[SynchronisedRecord], user_id: UUID, action: Action | None = None
) -> ColumnElement[bool]:
    """Select the rows of organisations where the user is active, in a role that has `action`."""
    return model.org_id.in_(
        select(Member.org_id).where(
            Member.user_id == user_id,
            Member.status == MemberStatus.ACTIVE,
            Member.role.in_(ALLOWED_ROLES[action] if action else Role),
        )
    )


def select_tasks_to_do(user_id: UUID) -> Select[Any]:
    return _TASK_QUERY.where(
        _build_membership_filter(Task, user_id, Action.BE_ASSIGNEE),
        Task.assignee_id == user_id,
        Task.status.not_in([TaskStatus.SUBMITTED, TaskStatus.ACCEPTED]),
    )


def select_reviews(user_id: UUID) -> Select[Any]:
    return (
        _TASK_QUERY.add_columns(User.display_name.label("assignee_name"))
        .join(User, User.id == Task.assignee_id)
        .where(
            _build_membership_filter(Task, user_id, Action.REVIEW_TASKS),
            Task.status == TaskStatus.SUBMITTED,
            Task.assignee_id != user_id,
            Task.submitted_by.is_distinct_from(user_id),
        )
    )


def _select_meetings(user_id: UUID, now: datetime) -> Select[Any]:
    is_attendee = literal(user_id) == any_(AuditMeeting.attendee_ids)
    # A lead auditor who has since become a Member reads only the meetings that they attend.
    is_lead_auditor = and_(
        Audit.lead_auditor_id == user_id,
        _build_membership_filter(Audit, user_id, Action.READ_AUDIT_DETAIL),
    )
    return (
        select(
            AuditMeeting.id,
            AuditMeeting.org_id,
            AuditMeeting.audit_id,
            AuditMeeting.type,
            AuditMeeting.scheduled_at,
            Audit.title.label("audit_title"),
        )
        .join(Audit, Audit.id == AuditMeeting.audit_id)
        .where(
            _build_membership_filter(AuditMeeting, user_id),
            or_(is_attendee, is_lead_auditor),
            AuditMeeting.scheduled_at > now,
            ~AuditMeeting.done,
            Audit.status != AuditStatus.CLOSED,
        )
        .order_by(AuditMeeting.scheduled_at, AuditMeeting.id)
    )


def _select_training_sessions(user_id: UUID, now: datetime) -> Select[Any]:
    return (
        select(
            TrainingSession.id, TrainingSession.org_id, TrainingSession.topic, TrainingSession.date
        )
        .where(
            _build_membership_filter(TrainingSession, user_id),
            literal(user_id) == any_(TrainingSession.invited_ids),
            TrainingSession.date > now,
        )
        .order_by(TrainingSession.date, TrainingSession.id)
    )


def list_assignments(caller: Caller) -> Assignments:
    session, user_id, now = caller.session, caller.user.id, get_now()
    return Assignments(
        tasks=session.execute(select_tasks_to_do(user_id)).all(),
        reviews=session.execute(select_reviews(user_id)).all(),
        meetings=session.execute(_select_meetings(user_id, now)).all(),
        training_sessions=session.execute(_select_training_sessions(user_id, now)).all(),
        server_time=now,
    )
