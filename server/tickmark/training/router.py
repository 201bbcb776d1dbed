from typing import Annotated
from uuid import UUID

from fastapi import Path

from tickmark.activity.service import delete_record
from tickmark.organisations.access import OrganisationAccess, RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.routing import PathId, create_router
from tickmark.sync.records import get_record
from tickmark.training import queries, service
from tickmark.training.models import TrainingSession
from tickmark.training.schemas import (
    AttendanceRecord,
    AttendanceUpdate,
    FeedbackCreate,
    FeedbackRecord,
    GroupAttendance,
    MarkedCount,
    TrainingSessionCreate,
    TrainingSessionDetail,
    TrainingSessionRecord,
    TrainingSessionUpdate,
)

router = create_router("training")


@router.get("/orgs/{id}/training-sessions")
def list_training_sessions(access: OrganisationAccess) -> list[TrainingSessionRecord]:
    return [TrainingSessionRecord.model_validate(item) for item in queries.list_sessions(access)]


@router.post("/orgs/{id}/training-sessions", status_code=201)
def create_training_session(
    access: OrganisationAccess, body: TrainingSessionCreate
) -> TrainingSessionRecord:
    access.require_permission(Action.EDIT_TRAINING)
    return TrainingSessionRecord.model_validate(service.create_session(access, body))


@router.get("/training-sessions/{id}")
def get_training_session(access: RecordAccess, session_id: PathId) -> TrainingSessionDetail:
    """A Member's `feedback` holds only their own."""
    return queries.get_session_detail(access, get_record(access, TrainingSession, session_id))


@router.patch("/training-sessions/{id}")
def update_training_session(
    access: RecordAccess, session_id: PathId, body: TrainingSessionUpdate
) -> TrainingSessionRecord:
    access.require_permission(Action.EDIT_TRAINING)
    training = get_record(access, TrainingSession, session_id)
    service.update_session(access, training, body)
    return TrainingSessionRecord.model_validate(training)


@router.delete("/training-sessions/{id}", status_code=204)
def delete_training_session(access: RecordAccess, session_id: PathId) -> None:
    access.require_permission(Action.EDIT_TRAINING)
    delete_record(access, get_record(access, TrainingSession, session_id))


@router.put("/training-sessions/{id}/attendance/{userId}")
def mark_attendance(
    access: RecordAccess,
    session_id: PathId,
    user_id: Annotated[UUID, Path(alias="userId")],
    body: AttendanceUpdate,
) -> AttendanceRecord:
    """The person need not be invited."""
    access.require_permission(Action.EDIT_TRAINING)
    [mark] = service.mark_attendance(
        access,
        get_record(access, TrainingSession, session_id),
        [user_id],
        present=body.present,
        base_values_by_user_id={user_id: body.base_values},
    )
    return AttendanceRecord.model_validate(mark)


@router.post("/training-sessions/{id}/mark-present")
def mark_group_present(
    access: RecordAccess, session_id: PathId, body: GroupAttendance
) -> MarkedCount:
    access.require_permission(Action.EDIT_TRAINING)
    marks = service.mark_attendance(
        access,
        get_record(access, TrainingSession, session_id),
        body.user_ids,
        present=True,
        base_values_by_user_id={key: {"present": value} for key, value in body.base_values.items()},
    )
    return MarkedCount(marked_count=len(marks))


@router.post("/training-sessions/{id}/feedback", status_code=201)
def add_feedback(access: RecordAccess, session_id: PathId, body: FeedbackCreate) -> FeedbackRecord:
    """Open to every role, once, for a caller who is marked present."""
    training = get_record(access, TrainingSession, session_id)
    return FeedbackRecord.model_validate(service.add_feedback(access, training, body))
