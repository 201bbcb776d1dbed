from uuid import UUID

from tickmark.activity.service import create_record, delete_record, update_record
from tickmark.audits.service import remove_standard_from_scopes
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.standards.bulk_import import upsert_contents
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.standards.queries import get_next_order, list_parts
from tickmark.standards.schemas import (
    ChapterCreate,
    ImportedRequirement,
    RequirementCreate,
    RequirementUpdate,
    StandardCreate,
)
from tickmark.sync.records import build_not_found_error, get_record, require_unused_ids
from tickmark.tasks.service import unlink_deleted_requirements


def create_standard(access: Access, body: StandardCreate) -> Standard:
    require_unused_ids(access.session, body.id)
    standard = Standard(
        **body.model_dump(exclude={"chapters", "requirements"}), created_by=access.user.id
    )
    create_record(access, standard)
    upsert_contents(access, standard.id, body.chapters, body.requirements)
    return standard


def copy_standard(source: Access, target: Access, standard: Standard, copy_id: UUID) -> Standard:
    """Copy codes, titles and texts. Applicability and tasks are specific to an organisation."""
    chapters = {
        chapter.id: ChapterCreate(code=chapter.code, title=chapter.title)
        for chapter in list_parts(source, Chapter, standard.id)
    }
    requirements = [
        ImportedRequirement(chapterId=chapters[item.chapter_id].id, code=item.code, text=item.text)
        for item in list_parts(source, Requirement, standard.id)
    ]
    fields = {name: getattr(standard, name) for name in ("template", "code", "title", "version")}
    copy = create_standard(target, StandardCreate(id=copy_id, **fields))
    upsert_contents(target, copy.id, list(chapters.values()), requirements)
    return copy


def create_chapter(access: Access, standard: Standard, body: ChapterCreate) -> Chapter:
    require_unused_ids(access.session, body.id)
    order = get_next_order(access, Chapter, standard.id)
    chapter = Chapter(**body.model_dump(), standard_id=standard.id, order=order)
    create_record(access, chapter)
    return chapter


def create_requirement(access: Access, chapter: Chapter, body: RequirementCreate) -> Requirement:
    require_unused_ids(access.session, body.id)
    requirement = Requirement(
        **body.model_dump(),
        standard_id=chapter.standard_id,
        chapter_id=chapter.id,
        order=get_next_order(access, Requirement, chapter.standard_id),
    )
    create_record(access, requirement)
    return requirement


def update_requirement(access: Access, requirement: Requirement, body: RequirementUpdate) -> None:
    new_values = body.get_new_values()
    if "chapter_id" in new_values:
        chapter = get_record(access, Chapter, body.chapter_id)
        if chapter.standard_id != requirement.standard_id:
            raise build_not_found_error(Chapter, chapter.id)
    if new_values.get("applicable", requirement.applicable):
        new_values["not_applicable_reason"] = None
    elif not new_values.get("not_applicable_reason", requirement.not_applicable_reason):
        message = f"requirement_id={requirement.id}: applicable=false needs notApplicableReason"
        raise ApiError(ErrorCode.REASON_REQUIRED, message)
    update_record(access, requirement, new_values, body.base_values)


def delete_and_unlink(access: Access, record: Standard | Chapter | Requirement) -> None:
    """Delete `record` with everything under it, and keep the tasks that were linked."""
    delete_record(access, record)
    unlink_deleted_requirements(access)
    if isinstance(record, Standard):
        remove_standard_from_scopes(access, record.id)
