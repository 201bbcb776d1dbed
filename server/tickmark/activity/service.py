"""Create, update and delete a record, with its entry in the activity log."""

from collections.abc import Mapping, Sequence
from typing import Any

from tickmark.activity.models import Activity, ActivityType
from tickmark.organisations.access import Access
from tickmark.sync.merge import merge_fields
from tickmark.sync.models import SynchronisedRecord
from tickmark.sync.records import insert_record


def log_activity(
    access: Access,
    activity_type: ActivityType,
    record: SynchronisedRecord,
    changes: Sequence[dict[str, Any]] = (),
) -> None:
    """The entry's label is `str(record)`."""
    access.session.add(
        Activity(
            org_id=access.org_id,
            activity_type=activity_type,
            record_type=record.__tablename__,
            record_id=record.id,
            record_label=str(record),
            changes=list(changes),
            by_user_id=access.user.id,
            client_time=access.client_time,
        )
    )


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
