from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from tickmark.progress.schemas import RequirementStatus, StandardProgress
from tickmark.schemas import (
    OMITTED,
    Code,
    CodeOrEmpty,
    CreateModel,
    LongText,
    LongTextOrEmpty,
    PatchModel,
    RequestModel,
    ResponseModel,
    Title,
)
from tickmark.standards.models import Template

MAX_IMPORT_ROW_COUNT = 10_000


class ChapterCreate(CreateModel):
    code: CodeOrEmpty
    title: Title


class ChapterUpdate(PatchModel):
    code: CodeOrEmpty = OMITTED
    title: Title = OMITTED


class ChapterRecord(ResponseModel):
    id: UUID
    standard_id: UUID
    code: str
    title: str
    order: int


class RequirementCreate(CreateModel):
    code: Code
    text: LongText


class ImportedRequirement(RequirementCreate):
    chapter_id: UUID


class RequirementUpdate(PatchModel):
    code: Code = OMITTED
    text: LongText = OMITTED
    chapter_id: UUID = OMITTED
    applicable: StrictBool = OMITTED
    not_applicable_reason: LongTextOrEmpty | None = None


class RequirementRecord(ResponseModel):
    id: UUID
    standard_id: UUID
    chapter_id: UUID
    code: str
    text: str
    applicable: bool
    not_applicable_reason: str | None
    order: int


class RequirementWithStatus(RequirementRecord):
    status: RequirementStatus


class StandardCreate(CreateModel):
    template: Template
    code: Code
    title: Title
    version: CodeOrEmpty
    chapters: list[ChapterCreate] = Field(default_factory=list, max_length=MAX_IMPORT_ROW_COUNT)
    requirements: list[ImportedRequirement] = Field(
        default_factory=list, max_length=MAX_IMPORT_ROW_COUNT
    )


class StandardCopy(CreateModel):
    org_id: UUID


class StandardUpdate(PatchModel):
    template: Template = OMITTED
    code: Code = OMITTED
    title: Title = OMITTED
    version: CodeOrEmpty = OMITTED


class StandardRecord(ResponseModel):
    id: UUID
    org_id: UUID
    template: Template
    code: str
    title: str
    version: str
    created_by: UUID
    created_at: datetime
    updated_at: datetime


class StandardSummary(StandardProgress, StandardRecord):
    pass


class StandardDetail(StandardSummary):
    chapters: list[ChapterRecord]
    requirements: list[RequirementWithStatus]


class StandardImport(RequestModel):
    chapters: list[ChapterCreate] = Field(default_factory=list, max_length=MAX_IMPORT_ROW_COUNT)
    requirements: list[ImportedRequirement] = Field(max_length=MAX_IMPORT_ROW_COUNT)


class ImportCounts(ResponseModel):
    created_chapter_count: int
    created_requirement_count: int
    updated_requirement_count: int
