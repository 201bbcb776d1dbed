from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from tickmark.evidence.schemas import EvidenceRecord
from tickmark.schemas import (
    GENERATED_ID,
    NO_NUL,
    OMITTED,
    CalendarDate,
    CreateModel,
    LongText,
    LongTextOrEmpty,
    PatchModel,
    RequestModel,
    ResponseModel,
    limit_text,
    remove_duplicates,
)
from tickmark.tasks.models import Priority, Recurrence, TaskEventType, TaskStatus

MAX_LINKED_REQUIREMENT_COUNT = 50
MAX_BATCH_SIZE = 2000

TaskTitle = Annotated[str, limit_text(3, 120), NO_NUL]
RequirementIds = Annotated[
    list[UUID], Field(max_length=MAX_LINKED_REQUIREMENT_COUNT), AfterValidator(remove_duplicates)
]


class TaskCreate(CreateModel):
    event_id: UUID = GENERATED_ID
    title: TaskTitle
    description: LongTextOrEmpty = ""
    assignee_id: UUID
    due_date: CalendarDate
    priority: Priority = Priority.MEDIUM
    requirement_ids: RequirementIds = Field(default_factory=list)
    recurrence: Recurrence | None = None


class TaskUpdate(PatchModel):
    event_id: UUID = Field(default_factory=uuid4, exclude=True)
    title: TaskTitle = OMITTED
    description: LongTextOrEmpty = OMITTED
    assignee_id: UUID = OMITTED
    due_date: CalendarDate = OMITTED
    priority: Priority = OMITTED
    requirement_ids: RequirementIds = OMITTED
    recurrence: Recurrence | None = None


class TaskTransition(RequestModel):
    event_id: UUID = GENERATED_ID
    to_status: TaskStatus
    comment: LongTextOrEmpty | None = None
    submission_event_id: UUID | None = None
    root_cause: LongTextOrEmpty | None = None


class CommentCreate(RequestModel):
    event_id: UUID = GENERATED_ID
    comment: LongText


class TaskBatchCreate(RequestModel):
    tasks: list[TaskCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BatchCreateCounts(ResponseModel):
    created_count: int


class TaskBatchTarget(PatchModel):
    id: UUID
    event_id: UUID = GENERATED_ID


class TaskBatchUpdate(RequestModel):
    tasks: list[TaskBatchTarget] = Field(min_length=1, max_length=MAX_BATCH_SIZE, exclude=True)
    assignee_id: UUID = OMITTED
    due_date: CalendarDate = OMITTED


class BatchUpdateCounts(ResponseModel):
    updated_count: int
    skipped_count: int


class TaskRecord(ResponseModel):
    id: UUID
    org_id: UUID
    requirement_ids: list[UUID]
    title: str
    description: str
    assignee_id: UUID
    due_date: date
    priority: Priority
    status: TaskStatus
    submission_event_id: UUID | None
    submitted_by: UUID | None
    finding_id: UUID | None
    root_cause: str | None
    recurrence: Recurrence | None
    previous_task_id: UUID | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime


class FieldChange(ResponseModel):
    field: str
    old_value: Any
    new_value: Any


class TaskEventRecord(ResponseModel):
    id: UUID
    task_id: UUID
    sequence: int
    event_type: TaskEventType
    from_status: TaskStatus | None
    to_status: TaskStatus | None
    comment: str | None
    file_name: str | None
    changes: list[FieldChange]
    by_user_id: UUID
    at: datetime
    client_time: datetime | None


class TaskDetail(TaskRecord):
    events: list[TaskEventRecord]
    evidence: list[EvidenceRecord]
