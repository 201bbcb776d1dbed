from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from tickmark.activity.service import create_record, log_merge, update_record
from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode
from tickmark.members.models import Member
from tickmark.organisations.access import Access
from tickmark.sync.merge import MergeResult, merge_fields
from tickmark.sync.records import require_records, require_unused_ids
from tickmark.training.models import Attendance, Feedback, TrainingSession
from tickmark.training.schemas import FeedbackCreate, TrainingSessionCreate, TrainingSessionUpdate


def create_session(access: Access, body: TrainingSessionCreate) -> TrainingSession:
    require_unused_ids(access.session, body.id)
    require_records(access, Member, body.invited_ids)
    training = TrainingSession(**body.model_dump())
    create_record(access, training)
    return training


def update_session(access: Access, training: TrainingSession, body: TrainingSessionUpdate) -> None:
    new_values = body.get_new_values()
    require_records(access, Member, new_values.get("invited_ids", []))
    update_record(access, training, new_values, body.base_values)


def mark_attendance(
    access: Access,
    training: TrainingSession,
    user_ids: Sequence[UUID],
    *,
    present: bool | None,
    base_values_by_user_id: Mapping[UUID, Mapping[str, Any]],
) -> list[Attendance]:
    """Log the changes as one entry of the session, in fields named `attendance.<user id>`."""
    require_records(access, Member, user_ids)
    marks = _get_or_add_marks(access, training, user_ids)
    changes, conflicts = [], []
    for mark in marks:
        base_values = base_values_by_user_id.get(mark.user_id, {})
        result = merge_fields(mark, {"present": present}, base_values)
        field = {"field": f"attendance.{mark.user_id}"}
        changes += [change | field for change in result.changes]
        conflicts += [conflict | field for conflict in result.conflicts]
    log_merge(access, training, MergeResult(changes, conflicts))
    access.session.flush()
    return marks


def add_feedback(access: Access, training: TrainingSession, body: FeedbackCreate) -> Feedback:
    session, user_id = access.session, access.user.id
    require_unused_ids(session, body.id)
    subject = f"user_id={user_id} in session_id={training.id}"
    presence_query = select(Attendance.present).filter_by(session_id=training.id, user_id=user_id)
    if not session.scalar(presence_query):
        raise ApiError(ErrorCode.NOT_PRESENT, f"{subject} is not marked present")
    has_feedback = exists().where(Feedback.session_id == training.id, Feedback.user_id == user_id)
    if session.scalar(select(has_feedback)):
        raise ApiError(ErrorCode.FEEDBACK_ALREADY_GIVEN, f"{subject} already has feedback")
    feedback = Feedback(**body.model_dump(), session_id=training.id, user_id=user_id)
    create_record(access, feedback)
    return feedback


def _get_or_add_marks(
    access: Access, training: TrainingSession, user_ids: Sequence[UUID]
) -> list[Attendance]:
    query = select(Attendance).where(
        Attendance.session_id == training.id, Attendance.user_id == match_any(user_ids)
    )
    stored_marks = {mark.user_id: mark for mark in access.session.scalars(query)}
    marks = [
        stored_marks.get(user_id)
        or Attendance(org_id=access.org_id, session_id=training.id, user_id=user_id)
        for user_id in user_ids
    ]
    access.session.add_all(marks)
    return marks
