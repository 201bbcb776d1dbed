from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from tickmark.schemas import (
    NO_NUL,
    OMITTED,
    CreateModel,
    Instant,
    LongTextOrEmpty,
    PatchModel,
    RequestModel,
    ResponseModel,
    Title,
    limit_text,
    remove_duplicates,
)

MAX_PARTICIPANT_COUNT = 2000
MAX_DURATION_MINUTES = 1440

TrainerName = Annotated[str, limit_text(1, 80), NO_NUL]
DurationMinutes = Annotated[StrictInt, Field(ge=1, le=MAX_DURATION_MINUTES)]
Percent = Annotated[StrictInt, Field(ge=0, le=100)]
UserIds = Annotated[
    list[UUID], Field(max_length=MAX_PARTICIPANT_COUNT), AfterValidator(remove_duplicates)
]


class TrainingSessionCreate(CreateModel):
    topic: Title
    trainer_name: TrainerName
    date: Instant
    duration_min: DurationMinutes
    invited_ids: UserIds = Field(default_factory=list)
    pre_test_pct: Percent | None = None
    post_test_pct: Percent | None = None
    effectiveness_note: LongTextOrEmpty = ""


class TrainingSessionUpdate(PatchModel):
    topic: Title = OMITTED
    trainer_name: TrainerName = OMITTED
    date: Instant = OMITTED
    duration_min: DurationMinutes = OMITTED
    invited_ids: UserIds = OMITTED
    pre_test_pct: Percent | None = None
    post_test_pct: Percent | None = None
    effectiveness_note: LongTextOrEmpty = OMITTED


class AttendanceUpdate(PatchModel):
    present: StrictBool | None = Field(description="Null means not yet marked.")


class GroupAttendance(RequestModel):
    user_ids: UserIds
    base_values: dict[UUID, StrictBool | None] = Field(
        default_factory=dict, description="The `present` value that the editor saw, by user id."
    )


class MarkedCount(ResponseModel):
    marked_count: int


class FeedbackCreate(CreateModel):
    rating: StrictInt = Field(ge=1, le=5)
    comment: LongTextOrEmpty = ""


class TrainingSessionRecord(ResponseModel):
    id: UUID
    org_id: UUID
    topic: str
    trainer_name: str
    date: datetime
    duration_min: int
    invited_ids: list[UUID]
    pre_test_pct: int | None
    post_test_pct: int | None
    effectiveness_note: str


class AttendanceRecord(ResponseModel):
    id: UUID
    session_id: UUID
    user_id: UUID
    present: bool | None


class FeedbackRecord(ResponseModel):
    id: UUID
    session_id: UUID
    user_id: UUID
    rating: int
    comment: str
    at: datetime


class TrainingSessionDetail(TrainingSessionRecord):
    effectiveness: int | None
    attendance: list[AttendanceRecord]
    feedback: list[FeedbackRecord]
    average_rating: float | None = Field(
        description="Of the feedback from people marked present. Null without any, and for a"
        " caller who reads only their own."
    )


class NextTraining(ResponseModel):
    id: UUID
    topic: str
    date: datetime
