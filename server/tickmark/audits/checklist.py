from uuid import UUID

from sqlalchemy import select

from tickmark.activity.service import create_record, update_record
from tickmark.audits.models import Audit, ChecklistResult
from tickmark.audits.schemas import ChecklistUpdate
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.standards.models import Requirement
from tickmark.sync.records import get_record, require_unused_ids


def derive_result_id(audit_id: UUID, requirement_id: UUID) -> UUID:
    """The app derives the same id, so devices that mark an item offline name the same record."""
    return UUID(int=audit_id.int ^ requirement_id.int)


def upsert_result(
    access: Access, audit: Audit, requirement_id: UUID, body: ChecklistUpdate
) -> ChecklistResult:
    requirement = get_record(access, Requirement, requirement_id)
    if requirement.standard_id not in audit.standard_ids:
        message = f"standard_id={requirement.standard_id} is not in audit_id={audit.id}"
        raise ApiError(ErrorCode.OUT_OF_SCOPE, message)
    new_values = body.get_new_values()
    keys = {"audit_id": audit.id, "requirement_id": requirement.id}
    if result := access.session.scalar(select(ChecklistResult).filter_by(**keys)):
        result.copy_wording(requirement)
        update_record(access, result, new_values, body.base_values)
        return result
    result = ChecklistResult(id=derive_result_id(**keys), **keys, **new_values)
    require_unused_ids(access.session, result.id)
    result.copy_wording(requirement)
    create_record(access, result)
    return result
