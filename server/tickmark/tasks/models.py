from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.sync.models import SynchronisedRecord


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class Priority(StrEnum):
    LOW = "low"
    MEDIUM = "med"
    HIGH = "high"


class Recurrence(StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    HALF_YEARLY = "half_yearly"
    YEARLY = "yearly"


class TaskEventType(StrEnum):
    CREATED = "created"
    TRANSITION = "transition"
    COMMENT = "comment"
    EVIDENCE_ADDED = "evidence_added"
    EVIDENCE_REMOVED = "evidence_removed"
    FIELDS_CHANGED = "fields_changed"
    CONFLICT = "conflict"


class Task(SynchronisedRecord):
    __tablename__ = "tasks"

    # An array, not a link table: the links are one field of the record, and reads need no join.
    requirement_ids: Mapped[list[UUID]]
    title: Mapped[str]
    description: Mapped[str]
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    due_date: Mapped[date]
    priority: Mapped[Priority]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    submission_event_id: Mapped[UUID | None]
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # use_alter, because findings also refers to tasks.
    finding_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("findings.id", ondelete="SET NULL", use_alter=True), index=True
    )
    root_cause: Mapped[str | None]
    recurrence: Mapped[Recurrence | None]
    # The date from which the series is counted. Null means due_date.
    anchor_date: Mapped[date | None]
    # No foreign key: a task stays an occurrence after the previous one is deleted.
    previous_task_id: Mapped[UUID | None] = mapped_column(unique=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    @property
    def is_locked(self) -> bool:
        """Whether the evidence and the assignee are fixed."""
        return self.status in (TaskStatus.SUBMITTED, TaskStatus.ACCEPTED)

    def __str__(self) -> str:
        return self.title


class TaskEvent(SynchronisedRecord):
    __tablename__ = "task_events"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    event_type: Mapped[TaskEventType]
    from_status: Mapped[TaskStatus | None]
    to_status: Mapped[TaskStatus | None]
    comment: Mapped[str | None]
    file_name: Mapped[str | None]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime] = mapped_column(default=get_now)
    client_time: Mapped[datetime | None]
