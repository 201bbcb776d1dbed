from sqlalchemy import func, select, update

from tickmark.activity.service import update_record
from tickmark.audits.models import (
    Audit,
    AuditMeeting,
    AuditStatus,
    ChecklistResult,
    Finding,
    MeetingType,
    Severity,
)
from tickmark.audits.schemas import ScopeChapter, ScopeStandard
from tickmark.clock import get_now
from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.standards.models import Chapter, Requirement, Standard


def close_audit(access: Access, audit: Audit, conclusion: str) -> None:
    if audit.lead_auditor_id != access.user.id:
        access.require_permission(Action.EDIT_AUDITS)
    _check_closing_meeting(access, audit)
    _check_major_findings(access, audit)
    _copy_result_positions(access, audit)
    audit.closed_scope = [item.model_dump(mode="json") for item in build_scope(access, audit)]
    audit.closed_by = access.user.id
    audit.closed_at = get_now()
    update_record(access, audit, {"status": AuditStatus.CLOSED, "conclusion": conclusion})


def _check_closing_meeting(access: Access, audit: Audit) -> None:
    query = select(AuditMeeting.done).filter_by(audit_id=audit.id, type=MeetingType.CLOSING)
    if not access.session.scalar(query):
        message = f"the meeting with type=closing of audit_id={audit.id} has done=false"
        raise ApiError(ErrorCode.CLOSING_MEETING_REQUIRED, message)


def _check_major_findings(access: Access, audit: Audit) -> None:
    numbers = access.session.scalars(
        select(Finding.number)
        .filter_by(audit_id=audit.id, severity=Severity.MAJOR, corrective_task_id=None)
        .order_by(Finding.number)
    ).all()
    if numbers:
        message = f"the findings with severity=major and numbers={numbers} have no corrective task"
        raise ApiError(ErrorCode.CORRECTIVE_TASK_REQUIRED, message)


def build_scope(access: Access, audit: Audit) -> list[ScopeStandard]:
    """List the standards, each with those of its chapters that have applicable requirements."""
    standards = access.session.scalars(
        select(Standard).where(Standard.id == match_any(audit.standard_ids))
    )
    scope_by_id = {
        item.id: ScopeStandard(
            id=item.id, code=item.code, title=item.title, version=item.version, chapters=[]
        )
        for item in standards
    }
    chapters = access.session.execute(
        select(Chapter.__table__, func.count().label("requirement_count"))
        .join(Requirement, Requirement.chapter_id == Chapter.id)
        .where(Chapter.standard_id == match_any(audit.standard_ids), Requirement.applicable)
        .group_by(Chapter.id)
        .order_by(Chapter.order)
    )
    for chapter in chapters:
        scope_by_id[chapter.standard_id].chapters.append(ScopeChapter.model_validate(chapter))
    return [scope_by_id[standard_id] for standard_id in audit.standard_ids]


def _copy_result_positions(access: Access, audit: Audit) -> None:
    access.session.execute(
        update(ChecklistResult)
        .where(
            ChecklistResult.audit_id == audit.id,
            ChecklistResult.requirement_id == Requirement.id,
            Requirement.standard_id == match_any(audit.standard_ids),
            Requirement.applicable,
        )
        .values(chapter_id=Requirement.chapter_id, order=Requirement.order),
        execution_options={"synchronize_session": False},
    )
