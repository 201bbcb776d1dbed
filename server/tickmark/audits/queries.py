from collections.abc import Sequence

from sqlalchemy import ColumnElement, any_, false, literal, select, true

from tickmark.audits.models import Audit, AuditMeeting, ChecklistResult, Finding, MeetingType
from tickmark.audits.schemas import AuditDetail, AuditRecord
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.sync.records import select_records


def build_meeting_filter(access: Access, model: type[AuditMeeting]) -> ColumnElement[bool]:
    """Select the meetings that the caller may read."""
    if access.has_permission(Action.READ_AUDIT_DETAIL):
        return true()
    return literal(access.user.id) == any_(model.attendee_ids)


def build_checklist_filter(access: Access, _model: type[ChecklistResult]) -> ColumnElement[bool]:
    return true() if access.has_permission(Action.READ_AUDIT_DETAIL) else false()


def list_audits(access: Access) -> Sequence[Audit]:
    query = select_records(access, Audit).order_by(Audit.start_date, Audit.created_at)
    return access.session.scalars(query).all()


def get_audit_detail(access: Access, audit: Audit) -> AuditDetail:
    session = access.session
    meetings = session.scalars(
        select(AuditMeeting)
        .filter_by(audit_id=audit.id)
        .where(build_meeting_filter(access, AuditMeeting))
    )
    findings = session.scalars(
        select(Finding).filter_by(audit_id=audit.id).order_by(Finding.number)
    )
    results = session.scalars(
        select(ChecklistResult)
        .filter_by(audit_id=audit.id)
        .where(build_checklist_filter(access, ChecklistResult))
    )
    return AuditDetail(
        **AuditRecord.model_validate(audit).model_dump(),
        meetings=sorted(meetings, key=lambda meeting: list(MeetingType).index(meeting.type)),
        findings=findings.all(),
        checklist_results=results.all(),
    )
