"""Constraints on editing and deleting a corrective task."""

from uuid import UUID

from tickmark.audits.models import Audit, AuditStatus, Finding, Severity
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.sync.records import get_record
from tickmark.tasks.models import Task


def check_corrective_link(access: Access, task: Task, new_requirement_ids: list[UUID]) -> None:
    if task.finding_id is None:
        return
    requirement_id = get_record(access, Finding, task.finding_id).requirement_id
    if requirement_id in task.requirement_ids and requirement_id not in new_requirement_ids:
        message = f"task_id={task.id} must keep its finding's requirement_id={requirement_id}"
        raise ApiError(ErrorCode.REQUIREMENT_LOCKED, message)


def check_corrective_deletion(access: Access, task: Task) -> None:
    if task.finding_id is None:
        return
    finding = get_record(access, Finding, task.finding_id)
    audit = get_record(access, Audit, finding.audit_id)
    if finding.severity == Severity.MAJOR and audit.status == AuditStatus.CLOSED:
        message = f"task_id={task.id} corrects a major finding of the closed audit_id={audit.id}"
        raise ApiError(ErrorCode.CORRECTIVE_TASK_LOCKED, message)
