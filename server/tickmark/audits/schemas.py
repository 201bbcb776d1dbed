from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StrictBool

from tickmark.audits.models import AuditStatus, ChecklistOutcome, MeetingType, Severity
from tickmark.schemas import (
    NO_NUL,
    OMITTED,
    CalendarDate,
    CreateModel,
    Instant,
    LongText,
    LongTextOrEmpty,
    PatchModel,
    RequestModel,
    ResponseModel,
    Title,
    limit_text,
    remove_duplicates,
)

MAX_MEETING_TEXT_LENGTH = 50_000
MAX_STANDARD_COUNT = 50
MAX_ATTENDEE_COUNT = 2000

MeetingText = Annotated[str, limit_text(0, MAX_MEETING_TEXT_LENGTH), NO_NUL]
StandardIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_STANDARD_COUNT),
    AfterValidator(remove_duplicates),
]
AttendeeIds = Annotated[
    list[UUID], Field(max_length=MAX_ATTENDEE_COUNT), AfterValidator(remove_duplicates)
]


class AuditCreate(CreateModel):
    title: Title
    standard_ids: StandardIds
    lead_auditor_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate
    meeting_ids: list[UUID] = Field(
        default_factory=lambda: [uuid4() for _ in MeetingType],
        min_length=len(MeetingType),
        max_length=len(MeetingType),
        description="For the pre-audit, internal, opening and closing meetings, in that order.",
    )


class AuditUpdate(PatchModel):
    title: Title = OMITTED
    standard_ids: StandardIds = OMITTED
    lead_auditor_id: UUID = OMITTED
    start_date: CalendarDate = OMITTED
    end_date: CalendarDate = OMITTED


class AuditClosure(RequestModel):
    conclusion: LongTextOrEmpty = ""


class MeetingUpdate(PatchModel):
    scheduled_at: Instant | None = OMITTED
    attendee_ids: AttendeeIds = OMITTED
    agenda: MeetingText = OMITTED
    minutes: MeetingText = OMITTED
    done: StrictBool = OMITTED


class FindingCreate(CreateModel):
    requirement_id: UUID
    severity: Severity
    description: LongText


class FindingUpdate(PatchModel):
    requirement_id: UUID = OMITTED
    severity: Severity = OMITTED
    description: LongText = OMITTED


class ChecklistUpdate(PatchModel):
    result: ChecklistOutcome | None = OMITTED
    note: LongTextOrEmpty = OMITTED


class ScopeChapter(ResponseModel):
    id: UUID
    code: str
    title: str
    requirement_count: int


class ScopeStandard(ResponseModel):
    id: UUID
    code: str
    title: str
    version: str
    chapters: list[ScopeChapter]


class AuditRecord(ResponseModel):
    id: UUID
    org_id: UUID
    title: str
    standard_ids: list[UUID]
    lead_auditor_id: UUID
    start_date: date
    end_date: date
    status: AuditStatus
    closed_scope: list[ScopeStandard] | None
    closed_by: UUID | None
    closed_at: datetime | None
    conclusion: str
    created_by: UUID
    created_at: datetime


class MeetingRecord(ResponseModel):
    id: UUID
    audit_id: UUID
    type: MeetingType
    scheduled_at: datetime | None
    attendee_ids: list[UUID]
    agenda: str
    minutes: str
    done: bool


class AssessmentRecord(ResponseModel):
    id: UUID
    audit_id: UUID
    requirement_id: UUID = Field(description="The requirement may since have been deleted.")
    requirement_code: str
    requirement_text: str


class FindingRecord(AssessmentRecord):
    number: int
    severity: Severity
    description: str
    corrective_task_id: UUID | None
    created_by: UUID
    created_at: datetime


class ChecklistResultRecord(AssessmentRecord):
    result: ChecklistOutcome | None
    note: str
    chapter_id: UUID | None
    order: int | None


class AuditDetail(AuditRecord):
    meetings: list[MeetingRecord]
    findings: list[FindingRecord]
    checklist_results: list[ChecklistResultRecord]
