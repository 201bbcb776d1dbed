"""Create, update and delete a record, with its entry in the activity log."""

from collections.abc import Mapping, Sequence
from typing import Any

from tickmark.activity.labels import get_parent_reference, list_references, load_labels
from tickmark.activity.models import Activity, ActivityType
from tickmark.organisations.access import Access
from tickmark.sync.merge import MergeResult, build_change, merge_fields
from tickmark.sync.models import SynchronisedRecord
from tickmark.sync.records import insert_record

# The attributes whose values are logged when a record is created or deleted, besides its label.
SUMMARY_ATTRIBUTES_BY_TABLE = {
    "members": ("role",),
    "invites": ("role",),
    "requirements": ("text",),
    "tasks": ("assignee_id", "due_date", "requirement_ids"),
    "findings": ("severity", "description"),
    "checklist_results": ("result", "note"),
}


def log_activities(
    access: Access,
    activity_type: ActivityType,
    entries: Sequence[tuple[SynchronisedRecord, Sequence[dict[str, Any]]]],
) -> None:
    """Log each (record, changes) pair, labelled with `str(record)`."""
    parents = [get_parent_reference(record) for record, _ in entries]
    references = [item for _, changes in entries for item in list_references(changes)]
    labels = load_labels(access, [*filter(None, parents), *references])
    # Added to the session, so that the entries of a batch are flushed together.
    access.session.add_all(
        [
            Activity(
                org_id=access.org_id,
                activity_type=activity_type,
                record_type=record.__tablename__,
                record_id=record.id,
                record_label=str(record),
                parent_label=labels[parent] if parent else None,
                changes=changes,
                label_by_id={
                    str(item[1]): labels[item]
                    for item in list_references(changes)
                    if item in labels
                },
                by_user_id=access.user.id,
                client_time=access.client_time,
            )
            for (record, changes), parent in zip(entries, parents, strict=True)
        ]
    )


def log_activity(
    access: Access,
    activity_type: ActivityType,
    record: SynchronisedRecord,
    changes: Sequence[dict[str, Any]] = (),
) -> None:
    log_activities(access, activity_type, [(record, changes)])


def log_merge(access: Access, record: SynchronisedRecord, result: MergeResult) -> None:
    if result.changes:
        log_activity(access, ActivityType.FIELDS_CHANGED, record, result.changes)
    if result.conflicts:
        log_activity(access, ActivityType.CONFLICT, record, result.conflicts)


def _get_summary(record: SynchronisedRecord) -> dict[str, Any]:
    names = SUMMARY_ATTRIBUTES_BY_TABLE.get(record.__tablename__, ())
    return {name: value for name in names if (value := getattr(record, name))}


def create_record(access: Access, record: SynchronisedRecord) -> None:
    record.org_id = access.org_id
    insert_record(access.session, record)
    changes = [build_change(name, None, value) for name, value in _get_summary(record).items()]
    log_activity(access, ActivityType.CREATED, record, changes)


def update_record(
    access: Access,
    record: SynchronisedRecord,
    new_values: Mapping[str, Any],
    base_values: Mapping[str, Any] | None = None,
) -> None:
    log_merge(access, record, merge_fields(record, new_values, base_values or {}))
    access.session.flush()


def delete_record(
    access: Access, record: SynchronisedRecord, activity_type: ActivityType = ActivityType.DELETED
) -> None:
    changes = [build_change(name, value, None) for name, value in _get_summary(record).items()]
    log_activity(access, activity_type, record, changes)
    access.session.delete(record)
    access.session.flush()
