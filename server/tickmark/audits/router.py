from typing import Annotated
from uuid import UUID

from fastapi import Path

from tickmark.activity.service import delete_record
from tickmark.audits import checklist, closing, findings, queries, service
from tickmark.audits.models import Audit, AuditMeeting
from tickmark.audits.schemas import (
    AuditClosure,
    AuditCreate,
    AuditDetail,
    AuditRecord,
    AuditUpdate,
    ChecklistResultRecord,
    ChecklistUpdate,
    FindingCreate,
    FindingRecord,
    FindingUpdate,
    MeetingRecord,
    MeetingUpdate,
)
from tickmark.organisations.access import OrganisationAccess, RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.routing import PathId, create_router
from tickmark.sync.records import get_record
from tickmark.tasks.schemas import TaskCreate, TaskRecord

router = create_router("audits")


@router.get("/orgs/{id}/audits")
def list_audits(access: OrganisationAccess) -> list[AuditRecord]:
    return [AuditRecord.model_validate(audit) for audit in queries.list_audits(access)]


@router.post("/orgs/{id}/audits", status_code=201)
def create_audit(access: OrganisationAccess, body: AuditCreate) -> AuditRecord:
    """Also creates the audit's four meetings."""
    access.require_permission(Action.EDIT_AUDITS)
    return AuditRecord.model_validate(service.create_audit(access, body))


@router.get("/audits/{id}")
def get_audit(access: RecordAccess, audit_id: PathId) -> AuditDetail:
    """`meetings` and `checklistResults` hold only what the caller may read."""
    return queries.get_audit_detail(access, get_record(access, Audit, audit_id))


@router.patch("/audits/{id}")
def update_audit(access: RecordAccess, audit_id: PathId, body: AuditUpdate) -> AuditRecord:
    access.require_permission(Action.EDIT_AUDITS)
    audit = service.get_editable_audit(access, audit_id)
    service.update_audit(access, audit, body)
    return AuditRecord.model_validate(audit)


@router.delete("/audits/{id}", status_code=204)
def delete_audit(access: RecordAccess, audit_id: PathId) -> None:
    """Its corrective tasks remain, as ordinary tasks."""
    access.require_permission(Action.EDIT_AUDITS)
    delete_record(access, service.get_editable_audit(access, audit_id))


@router.post("/audits/{id}/close")
def close_audit(
    access: RecordAccess, audit_id: PathId, body: AuditClosure | None = None
) -> AuditRecord:
    """An Auditor may close only an audit that they lead."""
    access.require_permission(Action.RECORD_AUDITS)
    audit = service.get_editable_audit(access, audit_id)
    closing.close_audit(access, audit, body.conclusion if body else "")
    return AuditRecord.model_validate(audit)


@router.patch("/audit-meetings/{id}")
def update_meeting(access: RecordAccess, meeting_id: PathId, body: MeetingUpdate) -> MeetingRecord:
    """Marking the pre-audit or opening meeting done starts a planned audit."""
    access.require_permission(Action.RECORD_AUDITS)
    meeting = get_record(access, AuditMeeting, meeting_id)
    service.update_meeting(access, meeting, body)
    return MeetingRecord.model_validate(meeting)


@router.post("/audits/{id}/findings", status_code=201)
def create_finding(access: RecordAccess, audit_id: PathId, body: FindingCreate) -> FindingRecord:
    access.require_permission(Action.RECORD_AUDITS)
    audit = service.get_editable_audit(access, audit_id)
    return FindingRecord.model_validate(findings.create_finding(access, audit, body))


@router.patch("/findings/{id}")
def update_finding(access: RecordAccess, finding_id: PathId, body: FindingUpdate) -> FindingRecord:
    access.require_permission(Action.RECORD_AUDITS)
    finding = findings.get_editable_finding(access, finding_id)
    findings.update_finding(access, finding, body)
    return FindingRecord.model_validate(finding)


@router.delete("/findings/{id}", status_code=204)
def delete_finding(access: RecordAccess, finding_id: PathId) -> None:
    """Its corrective task remains, as an ordinary task."""
    access.require_permission(Action.EDIT_AUDITS)
    delete_record(access, findings.get_editable_finding(access, finding_id))


@router.post("/findings/{id}/corrective-task", status_code=201)
def create_corrective_task(
    access: RecordAccess, finding_id: PathId, body: TaskCreate
) -> TaskRecord:
    """The finding's requirement is added to `requirementIds`."""
    access.require_permission(Action.RECORD_AUDITS)
    finding = findings.get_editable_finding(access, finding_id)
    return TaskRecord.model_validate(findings.create_corrective_task(access, finding, body))


@router.put("/audits/{id}/checklist/{requirementId}")
def set_checklist_result(
    access: RecordAccess,
    audit_id: PathId,
    requirement_id: Annotated[UUID, Path(alias="requirementId")],
    body: ChecklistUpdate,
) -> ChecklistResultRecord:
    """Creates the record on first use. An omitted field keeps its value."""
    access.require_permission(Action.RECORD_AUDITS)
    audit = service.get_editable_audit(access, audit_id)
    result = checklist.upsert_result(access, audit, requirement_id, body)
    return ChecklistResultRecord.model_validate(result)
