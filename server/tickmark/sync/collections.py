"""The record types that /changes delivers, each named after its table."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, true

from tickmark.audits.models import Audit, AuditMeeting, ChecklistResult, Finding
from tickmark.audits.queries import build_checklist_filter, build_meeting_filter
from tickmark.audits.schemas import AuditRecord, ChecklistResultRecord, FindingRecord, MeetingRecord
from tickmark.evidence.models import Evidence
from tickmark.evidence.schemas import EvidenceRecord
from tickmark.members.invites import build_invite_filter
from tickmark.members.models import Invite, Member
from tickmark.members.schemas import InviteRecord, MemberRecord
from tickmark.organisations.access import Access
from tickmark.organisations.models import Organisation
from tickmark.organisations.schemas import OrganisationRecord
from tickmark.progress.models import ProgressSnapshot
from tickmark.progress.schemas import ProgressSnapshotRecord
from tickmark.schemas import ResponseModel
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.standards.schemas import ChapterRecord, RequirementRecord, StandardRecord
from tickmark.sync.models import SynchronisedRecord
from tickmark.tasks.models import Task, TaskEvent
from tickmark.tasks.queries import build_task_detail_filter
from tickmark.tasks.schemas import TaskEventRecord, TaskRecord
from tickmark.training.models import Attendance, Feedback, TrainingSession
from tickmark.training.queries import build_feedback_filter
from tickmark.training.schemas import AttendanceRecord, FeedbackRecord, TrainingSessionRecord


@dataclass(frozen=True)
class Collection:
    model: type[SynchronisedRecord]
    # Each of its fields must name a column or a column_property of `model`.
    schema: type[ResponseModel]
    # Selects the rows of `model` that the caller may read.
    build_read_filter: Callable[[Access, Any], ColumnElement[bool]] = lambda _access, _model: true()


COLLECTIONS = {
    collection.model.__tablename__: collection
    for collection in (
        Collection(Organisation, OrganisationRecord),
        Collection(Member, MemberRecord),
        Collection(Invite, InviteRecord, build_invite_filter),
        Collection(Standard, StandardRecord),
        Collection(Chapter, ChapterRecord),
        Collection(Requirement, RequirementRecord),
        Collection(Task, TaskRecord),
        Collection(TaskEvent, TaskEventRecord, build_task_detail_filter),
        Collection(Evidence, EvidenceRecord, build_task_detail_filter),
        Collection(TrainingSession, TrainingSessionRecord),
        Collection(Attendance, AttendanceRecord),
        Collection(Feedback, FeedbackRecord, build_feedback_filter),
        Collection(Audit, AuditRecord),
        Collection(AuditMeeting, MeetingRecord, build_meeting_filter),
        Collection(Finding, FindingRecord),
        Collection(ChecklistResult, ChecklistResultRecord, build_checklist_filter),
        Collection(ProgressSnapshot, ProgressSnapshotRecord),
    )
}
