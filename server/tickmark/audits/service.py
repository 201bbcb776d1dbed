"""Audits and their meetings. The order of the checks is part of the API: the app mirrors it."""

from datetime import date
from uuid import UUID

from sqlalchemy import any_, func, literal, update

from tickmark.activity.service import create_record, update_record
from tickmark.audits.models import Audit, AuditMeeting, AuditStatus, MeetingType
from tickmark.audits.schemas import AuditCreate, AuditUpdate, MeetingUpdate
from tickmark.errors import ApiError, ErrorCode
from tickmark.members.models import Member
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.standards.models import Standard
from tickmark.sync.records import get_record, require_records, require_unused_ids

STARTING_MEETING_TYPES = {MeetingType.PRE_AUDIT, MeetingType.OPENING}


def get_editable_audit(access: Access, audit_id: UUID) -> Audit:
    audit = get_record(access, Audit, audit_id)
    if audit.status == AuditStatus.CLOSED:
        raise ApiError(ErrorCode.AUDIT_CLOSED, f"audit_id={audit.id} has status=closed")
    return audit


def create_audit(access: Access, body: AuditCreate) -> Audit:
    require_unused_ids(access.session, body.id, *body.meeting_ids)
    _check_lead_auditor(access, body.lead_auditor_id)
    require_records(access, Standard, body.standard_ids)
    _check_date_range(body.start_date, body.end_date)
    audit = Audit(**body.model_dump(exclude={"meeting_ids"}), created_by=access.user.id)
    create_record(access, audit)
    access.session.add_all(
        AuditMeeting(id=meeting_id, org_id=access.org_id, audit_id=audit.id, type=meeting_type)
        for meeting_id, meeting_type in zip(body.meeting_ids, MeetingType, strict=True)
    )
    return audit


def update_audit(access: Access, audit: Audit, body: AuditUpdate) -> None:
    new_values = body.get_new_values()
    if new_values.get("lead_auditor_id", audit.lead_auditor_id) != audit.lead_auditor_id:
        _check_lead_auditor(access, body.lead_auditor_id)
    require_records(access, Standard, new_values.get("standard_ids", []))
    _check_date_range(
        new_values.get("start_date", audit.start_date), new_values.get("end_date", audit.end_date)
    )
    update_record(access, audit, new_values, body.base_values)


def update_meeting(access: Access, meeting: AuditMeeting, body: MeetingUpdate) -> None:
    audit = get_editable_audit(access, meeting.audit_id)
    new_values = body.get_new_values()
    require_records(access, Member, new_values.get("attendee_ids", []))
    if new_values.get("done") and audit.status == AuditStatus.PLANNED:
        if meeting.type == MeetingType.CLOSING:
            message = f"audit_id={audit.id} has status=planned; type=closing cannot be done"
            raise ApiError(ErrorCode.AUDIT_NOT_STARTED, message)
        if meeting.type in STARTING_MEETING_TYPES:
            update_record(access, audit, {"status": AuditStatus.IN_PROGRESS})
    update_record(access, meeting, new_values, body.base_values)


def remove_standard_from_scopes(access: Access, standard_id: UUID) -> None:
    access.session.execute(
        update(Audit)
        .where(
            Audit.org_id == access.org_id,
            Audit.status != AuditStatus.CLOSED,
            literal(standard_id) == any_(Audit.standard_ids),
        )
        .values(standard_ids=func.array_remove(Audit.standard_ids, standard_id))
    )


def _check_lead_auditor(access: Access, user_id: UUID) -> None:
    member = get_record(access, Member, user_id)
    if not member.has_permission(Action.RECORD_AUDITS):
        message = f"lead_auditor_id={user_id} has status={member.status} and role={member.role}"
        raise ApiError(ErrorCode.INVALID_LEAD_AUDITOR, message)


def _check_date_range(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        message = f"end_date={end_date} is before start_date={start_date}"
        raise ApiError(ErrorCode.INVALID_DATE_RANGE, message)
