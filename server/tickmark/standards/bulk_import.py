"""Create or update many chapters and requirements by id, one statement per table."""

from collections.abc import Sequence
from itertools import count
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from tickmark.activity.models import ActivityType
from tickmark.activity.service import log_activities, log_activity
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.schemas import CreateModel
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.standards.queries import PartT, get_next_order, list_parts
from tickmark.standards.schemas import (
    ChapterCreate,
    ImportCounts,
    ImportedRequirement,
    StandardImport,
)
from tickmark.sync.merge import build_change, compare_fields
from tickmark.sync.records import require_all_found, require_unused_ids


def import_standard(access: Access, standard: Standard, body: StandardImport) -> ImportCounts:
    counts = upsert_contents(access, standard.id, body.chapters, body.requirements)
    changes = [build_change(name, None, value) for name, value in counts if value]
    log_activity(access, ActivityType.IMPORTED, standard, changes)
    return counts


def upsert_contents(
    access: Access,
    standard_id: UUID,
    chapters: Sequence[ChapterCreate],
    requirements: Sequence[ImportedRequirement],
) -> ImportCounts:
    created_chapter_count = upsert_parts(access, Chapter, standard_id, chapters)
    require_all_found(
        Chapter,
        (requirement.chapter_id for requirement in requirements),
        (chapter.id for chapter in list_parts(access, Chapter, standard_id)),
    )
    created_requirement_count = upsert_parts(access, Requirement, standard_id, requirements)
    return ImportCounts(
        created_chapter_count=created_chapter_count,
        created_requirement_count=created_requirement_count,
        updated_requirement_count=len(requirements) - created_requirement_count,
    )


def upsert_parts(
    access: Access, model: type[PartT], standard_id: UUID, items: Sequence[CreateModel]
) -> int:
    """Append the new `items`, update the standard's existing ones, and count the new."""
    if len({item.id for item in items}) < len(items):
        raise ApiError(ErrorCode.ID_CONFLICT, f"{model.__tablename__} repeats an id")
    existing_parts = {part.id: part for part in list_parts(access, model, standard_id)}
    new_ids = [item.id for item in items if item.id not in existing_parts]
    require_unused_ids(access.session, *new_ids)

    new_orders = count(get_next_order(access, model, standard_id))
    rows = []
    changed_parts = []
    for item in items:
        values = item.model_dump()
        part = existing_parts.get(item.id)
        if part is None:
            rows.append(values | {"order": next(new_orders)})
        elif changes := compare_fields(part, values, {}).changes:
            changed_parts.append((part, changes))
            rows.append(values | {"order": part.order})
    log_activities(access, ActivityType.FIELDS_CHANGED, changed_parts)
    if rows:
        _upsert_rows(access, model, standard_id, rows)
    return len(new_ids)


def _upsert_rows(
    access: Access, model: type[PartT], standard_id: UUID, rows: list[dict[str, Any]]
) -> None:
    # One array per column: the statement and its change log trigger run once for all rows.
    names: list[str] = list(rows[0])
    columns = [
        func.unnest(literal([row[name] for row in rows], ARRAY(model.__table__.c[name].type)))
        for name in names
    ]
    statement = insert(model).from_select(
        ["org_id", "standard_id", *names],
        select(literal(access.org_id), literal(standard_id), *columns),
    )
    access.session.execute(
        statement.on_conflict_do_update(
            index_elements=[model.id],
            set_={name: statement.excluded[name] for name in names},
            # Never overwrite a row that another organisation inserted after the id check.
            where=model.standard_id == standard_id,
        )
    )
