from datetime import date
from enum import StrEnum
from uuid import UUID

from tickmark.schemas import ResponseModel
from tickmark.training.schemas import NextTraining


class RequirementStatus(StrEnum):
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    COMPLIANT = "compliant"
    NON_COMPLIANT = "non_compliant"


class StandardProgress(ResponseModel):
    id: UUID
    code: str
    title: str
    percent: int | None
    applicable_count: int
    compliant_count: int
    in_progress_count: int
    non_compliant_count: int
    not_started_count: int


class ProgressSnapshotRecord(ResponseModel):
    id: UUID
    date: date
    compliant_count: int
    applicable_count: int


class NextAudit(ResponseModel):
    id: UUID
    title: str
    start_date: date
    end_date: date


class OrganisationProgress(ResponseModel):
    overall_percent: int | None
    compliant_count: int
    applicable_count: int
    open_count: int
    overdue_count: int
    awaiting_review_count: int
    next_audit: NextAudit | None = None


class Dashboard(OrganisationProgress):
    standards: list[StandardProgress]
    next_training: NextTraining | None = None
