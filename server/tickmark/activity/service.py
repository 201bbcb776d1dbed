"""Create, update and delete a record, with its entry in the activity log."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import insert

from tickmark.activity.models import Activity, ActivityType
from tickmark.organisations.access import Access
from tickmark.sync.merge import merge_fields
from tickmark.sync.models import SynchronisedRecord
from tickmark.sync.records import insert_record


def log_activities(
    access: Access,
    activity_type: ActivityType,
    entries: Iterable[tuple[SynchronisedRecord, Sequence[dict[str, Any]]]],
) -> None:
    """Log each (record, changes) pair, labelled with `str(record)`."""
    rows = [
        {
            "org_id": access.org_id,
            "activity_type": activity_type,
            "record_type": record.__tablename__,
            "record_id": record.id,
            "record_label": str(record),
            "changes": changes,
            "by_user_id": access.user.id,
            "client_time": access.client_time,
        }
        for record, changes in entries
    ]
    if rows:
        access.session.execute(insert(Activity), rows)


def log_activity(
    access: Access,
    activity_type: ActivityType,
    record: SynchronisedRecord,
    changes: Sequence[dict[str, Any]] = (),
) -> None:
    log_activities(access, activity_type, [(record, changes)])


def create_record(access: Access, record: SynchronisedRecord) -> None:
    record.org_id = access.org_id
    insert_record(access.session, record)
    log_activity(access, ActivityType.CREATED, record)


def update_record(
    access: Access,
    record: SynchronisedRecord,
    new_values: Mapping[str, Any],
    base_values: Mapping[str, Any] | None = None,
) -> None:
    result = merge_fields(record, new_values, base_values or {})
    if result.changes:
        log_activity(access, ActivityType.FIELDS_CHANGED, record, result.changes)
    if result.conflicts:
        log_activity(access, ActivityType.CONFLICT, record, result.conflicts)
    access.session.flush()


def delete_record(access: Access, record: SynchronisedRecord) -> None:
    log_activity(access, ActivityType.DELETED, record)
    access.session.delete(record)
    access.session.flush()
