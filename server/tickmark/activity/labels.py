"""The names that an entry copies, so that it stays readable after those records are deleted."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from tickmark.audits.models import Audit, AuditMeeting, ChecklistResult, Finding
from tickmark.database import match_any
from tickmark.evidence.models import Evidence
from tickmark.organisations.access import Access
from tickmark.standards.models import Chapter, Requirement, Standard
from tickmark.sync.models import SynchronisedRecord
from tickmark.sync.records import select_records
from tickmark.tasks.models import Task

Model = type[SynchronisedRecord]
Reference = tuple[Model, UUID]

# A model's parent model, and the attribute that holds the parent's id.
PARENT_BY_MODEL: dict[Model, tuple[Model, str]] = {
    Chapter: (Standard, "standard_id"),
    Requirement: (Standard, "standard_id"),
    Evidence: (Task, "task_id"),
    AuditMeeting: (Audit, "audit_id"),
    Finding: (Audit, "audit_id"),
    ChecklistResult: (Audit, "audit_id"),
}
# Fields that hold user ids are absent, because member records are never deleted.
REFERENCED_MODEL_BY_FIELD: dict[str, Model] = {
    "chapterId": Chapter,
    "requirementId": Requirement,
    "requirementIds": Requirement,
    "standardIds": Standard,
    "correctiveTaskId": Task,
}


def get_parent_reference(record: SynchronisedRecord) -> Reference | None:
    if type(record) not in PARENT_BY_MODEL:
        return None
    model, attribute = PARENT_BY_MODEL[type(record)]
    return model, getattr(record, attribute)


def list_references(changes: Sequence[dict[str, Any]]) -> list[Reference]:
    return [
        (REFERENCED_MODEL_BY_FIELD[change["field"]], UUID(record_id))
        for change in changes
        if change["field"] in REFERENCED_MODEL_BY_FIELD
        for value in (change["old_value"], change["new_value"])
        for record_id in (value if isinstance(value, list) else [value])
        if record_id
    ]


def load_labels(access: Access, references: Iterable[Reference]) -> dict[Reference, str]:
    """Run one query per model. A record that no longer exists is left out."""
    ids_by_model = defaultdict(set)
    for model, record_id in references:
        ids_by_model[model].add(record_id)
    return {
        (model, record.id): str(record)
        for model, ids in ids_by_model.items()
        for record in access.session.scalars(
            select_records(access, model).where(model.id == match_any(ids))
        )
    }
