from tickmark.activity.service import update_record
from tickmark.organisations.access import CopyAuthoriser, OrganisationAccess, RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.routing import MAX_BODY_BYTES_KEY, MEBIBYTE, PathId, create_router
from tickmark.standards import bulk_import, queries, service
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.standards.schemas import (
    ChapterCreate,
    ChapterRecord,
    ChapterUpdate,
    ImportCounts,
    RequirementCreate,
    RequirementRecord,
    RequirementUpdate,
    StandardCopy,
    StandardCreate,
    StandardDetail,
    StandardImport,
    StandardRecord,
    StandardSummary,
    StandardUpdate,
)
from tickmark.sync.records import get_record

router = create_router("standards")


@router.get("/orgs/{id}/standards")
def list_standards(access: OrganisationAccess) -> list[StandardSummary]:
    return queries.list_standards(access)


@router.post("/orgs/{id}/standards", status_code=201)
def create_standard(access: OrganisationAccess, body: StandardCreate) -> StandardRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    return StandardRecord.model_validate(service.create_standard(access, body))


@router.get("/standards/{id}")
def get_standard(access: RecordAccess, standard_id: PathId) -> StandardDetail:
    return queries.get_standard_detail(access, get_record(access, Standard, standard_id))


@router.patch("/standards/{id}")
def update_standard(
    access: RecordAccess, standard_id: PathId, body: StandardUpdate
) -> StandardRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    standard = get_record(access, Standard, standard_id)
    update_record(access, standard, body.get_new_values(), body.base_values)
    return StandardRecord.model_validate(standard)


@router.delete("/standards/{id}", status_code=204)
def delete_standard(access: RecordAccess, standard_id: PathId) -> None:
    access.require_permission(Action.EDIT_STANDARDS)
    service.delete_and_unlink(access, get_record(access, Standard, standard_id))


@router.post("/standards/{id}/import", openapi_extra={MAX_BODY_BYTES_KEY: 10 * MEBIBYTE})
def import_standard(
    access: RecordAccess, standard_id: PathId, body: StandardImport
) -> ImportCounts:
    """Create or update chapters and requirements by id, all or none."""
    access.require_permission(Action.EDIT_STANDARDS)
    return bulk_import.import_standard(access, get_record(access, Standard, standard_id), body)


@router.post("/standards/{id}/copy", status_code=201)
def copy_standard(
    authorise_copy: CopyAuthoriser, standard_id: PathId, body: StandardCopy
) -> StandardRecord:
    """Copy a standard that the caller can read to an organisation where they can edit standards."""
    source, target = authorise_copy(body.org_id)
    target.require_permission(Action.EDIT_STANDARDS)
    standard = get_record(source, Standard, standard_id)
    return StandardRecord.model_validate(service.copy_standard(source, target, standard, body.id))


@router.post("/standards/{id}/chapters", status_code=201)
def create_chapter(access: RecordAccess, standard_id: PathId, body: ChapterCreate) -> ChapterRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    standard = get_record(access, Standard, standard_id)
    return ChapterRecord.model_validate(service.create_chapter(access, standard, body))


@router.patch("/chapters/{id}")
def update_chapter(access: RecordAccess, chapter_id: PathId, body: ChapterUpdate) -> ChapterRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    chapter = get_record(access, Chapter, chapter_id)
    update_record(access, chapter, body.get_new_values(), body.base_values)
    return ChapterRecord.model_validate(chapter)


@router.delete("/chapters/{id}", status_code=204)
def delete_chapter(access: RecordAccess, chapter_id: PathId) -> None:
    access.require_permission(Action.EDIT_STANDARDS)
    service.delete_and_unlink(access, get_record(access, Chapter, chapter_id))


@router.post("/chapters/{id}/requirements", status_code=201)
def create_requirement(
    access: RecordAccess, chapter_id: PathId, body: RequirementCreate
) -> RequirementRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    chapter = get_record(access, Chapter, chapter_id)
    return RequirementRecord.model_validate(service.create_requirement(access, chapter, body))


@router.patch("/requirements/{id}")
def update_requirement(
    access: RecordAccess, requirement_id: PathId, body: RequirementUpdate
) -> RequirementRecord:
    access.require_permission(Action.EDIT_STANDARDS)
    requirement = get_record(access, Requirement, requirement_id)
    service.update_requirement(access, requirement, body)
    return RequirementRecord.model_validate(requirement)


@router.delete("/requirements/{id}", status_code=204)
def delete_requirement(access: RecordAccess, requirement_id: PathId) -> None:
    access.require_permission(Action.EDIT_STANDARDS)
    service.delete_and_unlink(access, get_record(access, Requirement, requirement_id))
