from collections.abc import Sequence
from statistics import fmean

from sqlalchemy import ColumnElement, select, true

from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.sync.records import select_records
from tickmark.training.models import Attendance, Feedback, TrainingSession
from tickmark.training.schemas import TrainingSessionDetail, TrainingSessionRecord


def build_feedback_filter(access: Access, model: type[Feedback]) -> ColumnElement[bool]:
    """Select the feedback that the caller may read."""
    if access.has_permission(Action.READ_ANY_FEEDBACK):
        return true()
    return model.user_id == access.user.id


def list_sessions(access: Access) -> Sequence[TrainingSession]:
    query = select_records(access, TrainingSession)
    return access.session.scalars(query.order_by(TrainingSession.date, TrainingSession.id)).all()


def get_session_detail(access: Access, training: TrainingSession) -> TrainingSessionDetail:
    attendance = access.session.scalars(
        select(Attendance).where(Attendance.session_id == training.id).order_by(Attendance.user_id)
    ).all()
    feedback = access.session.scalars(
        select(Feedback)
        .where(Feedback.session_id == training.id, build_feedback_filter(access, Feedback))
        .order_by(Feedback.at)
    ).all()
    present_ids = {mark.user_id for mark in attendance if mark.present}
    ratings = [item.rating for item in feedback if item.user_id in present_ids]
    has_average = ratings and access.has_permission(Action.READ_ANY_FEEDBACK)
    return TrainingSessionDetail(
        **TrainingSessionRecord.model_validate(training).model_dump(),
        effectiveness=training.effectiveness,
        attendance=attendance,
        feedback=feedback,
        average_rating=fmean(ratings) if has_average else None,
    )
