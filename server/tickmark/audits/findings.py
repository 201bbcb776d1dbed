from uuid import UUID

from sqlalchemy import select

from tickmark.activity.service import create_record, update_record
from tickmark.audits.models import Audit, Finding
from tickmark.audits.schemas import FindingCreate, FindingUpdate
from tickmark.audits.service import get_editable_audit
from tickmark.errors import ApiError, ErrorCode, build_validation_error
from tickmark.organisations.access import Access
from tickmark.standards.models import Requirement
from tickmark.sync.records import get_record, require_unused_ids
from tickmark.tasks.models import Task
from tickmark.tasks.schemas import MAX_LINKED_REQUIREMENT_COUNT, TaskCreate
from tickmark.tasks.service import create_task


def get_editable_finding(access: Access, finding_id: UUID) -> Finding:
    finding = get_record(access, Finding, finding_id)
    get_editable_audit(access, finding.audit_id)
    return finding


def create_finding(access: Access, audit: Audit, body: FindingCreate) -> Finding:
    require_unused_ids(access.session, body.id)
    requirement = get_record(access, Requirement, body.requirement_id)
    audit.last_finding_number += 1
    finding = Finding(
        **body.model_dump(),
        audit_id=audit.id,
        number=audit.last_finding_number,
        created_by=access.user.id,
    )
    finding.copy_wording(requirement)
    create_record(access, finding)
    return finding


def update_finding(access: Access, finding: Finding, body: FindingUpdate) -> None:
    new_values = body.get_new_values()
    if new_values.get("requirement_id", finding.requirement_id) != finding.requirement_id:
        if finding.corrective_task_id:
            message = f"finding_id={finding.id} has a corrective task, which locks requirement_id"
            raise ApiError(ErrorCode.REQUIREMENT_LOCKED, message)
        finding.copy_wording(get_record(access, Requirement, body.requirement_id))
    update_record(access, finding, new_values, body.base_values)


def create_corrective_task(access: Access, finding: Finding, body: TaskCreate) -> Task:
    if finding.corrective_task_id:
        message = f"finding_id={finding.id} has corrective_task_id={finding.corrective_task_id}"
        raise ApiError(ErrorCode.CORRECTIVE_TASK_EXISTS, message)
    requirement_id = access.session.scalar(
        select(Requirement.id).where(Requirement.id == finding.requirement_id)
    )
    if requirement_id and requirement_id not in body.requirement_ids:
        body.requirement_ids.insert(0, requirement_id)
    if len(body.requirement_ids) > MAX_LINKED_REQUIREMENT_COUNT:
        problem = f"exceeds {MAX_LINKED_REQUIREMENT_COUNT} items with the finding's requirement"
        raise build_validation_error({"requirementIds": problem})
    task = create_task(access, body)
    task.finding_id = finding.id
    update_record(access, finding, {"corrective_task_id": task.id})
    return task
