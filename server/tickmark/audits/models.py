from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.standards.models import Requirement
from tickmark.sync.models import SynchronisedRecord


class AuditStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


class MeetingType(StrEnum):
    PRE_AUDIT = "pre_audit"
    INTERNAL = "internal"
    OPENING = "opening"
    CLOSING = "closing"

    @property
    def label(self) -> str:
        return f"{self.replace('_', '-').capitalize()} meeting"


class Severity(StrEnum):
    OBSERVATION = "observation"
    MINOR = "minor"
    MAJOR = "major"


class ChecklistOutcome(StrEnum):
    CONFORMING = "conforming"
    GAP = "gap"


class Audit(SynchronisedRecord):
    __tablename__ = "audits"

    title: Mapped[str]
    standard_ids: Mapped[list[UUID]]
    lead_auditor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[AuditStatus] = mapped_column(default=AuditStatus.PLANNED)
    # Never decremented, so that the number of a deleted finding is not reused.
    last_finding_number: Mapped[int] = mapped_column(default=0)
    # A list of ScopeStandard, copied at closing.
    closed_scope: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]
    conclusion: Mapped[str] = mapped_column(default="")
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def __str__(self) -> str:
        return self.title


class AuditPart(SynchronisedRecord):
    __abstract__ = True

    audit_id: Mapped[UUID] = mapped_column(ForeignKey("audits.id", ondelete="CASCADE"))


class AuditMeeting(AuditPart):
    __tablename__ = "audit_meetings"
    __table_args__ = (UniqueConstraint("audit_id", "type"),)

    type: Mapped[MeetingType]
    scheduled_at: Mapped[datetime | None]
    attendee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    agenda: Mapped[str] = mapped_column(default="")
    minutes: Mapped[str] = mapped_column(default="")
    done: Mapped[bool] = mapped_column(default=False)

    def __str__(self) -> str:
        return self.type.label


class RequirementAssessment(AuditPart):
    """Outlives its requirement unchanged: it has a copy of the wording, and no foreign key."""

    __abstract__ = True

    requirement_id: Mapped[UUID]
    requirement_code: Mapped[str]
    requirement_text: Mapped[str]

    def copy_wording(self, requirement: Requirement) -> None:
        self.requirement_code = requirement.code
        self.requirement_text = requirement.text


class Finding(RequirementAssessment):
    __tablename__ = "findings"
    __table_args__ = (UniqueConstraint("audit_id", "number"),)

    number: Mapped[int]
    severity: Mapped[Severity]
    description: Mapped[str]
    corrective_task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="SET NULL"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def __str__(self) -> str:
        return f"Finding {self.number} on {self.requirement_code}"


class ChecklistResult(RequirementAssessment):
    """Its id is derived from the audit's and the requirement's; see derive_result_id."""

    __tablename__ = "checklist_results"
    __table_args__ = (UniqueConstraint("audit_id", "requirement_id"),)

    # Cleared to null, because the id of a deleted record could not be used again.
    result: Mapped[ChecklistOutcome | None]
    note: Mapped[str] = mapped_column(default="")
    # The position in Audit.closed_scope. Set at closing, if the requirement is then in scope.
    chapter_id: Mapped[UUID | None]
    order: Mapped[int | None]

    def __str__(self) -> str:
        return self.requirement_code
