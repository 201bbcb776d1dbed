"""Reads the change log. The request's transaction is one snapshot."""

import re
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Select, Uuid, any_, bindparam, func, select, true

from tickmark.clock import get_now, get_utc_offset_minutes
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.sync.collections import COLLECTIONS, Collection
from tickmark.sync.models import ChangeLogEntry
from tickmark.sync.schemas import ChangePage

PAGE_SIZE = 2000

# Every device pulls after every write, and building a statement takes longer than running it.
# They run on the session's connection, because plain rows need none of the ORM's processing.
_in_organisation = ChangeLogEntry.org_id == bindparam("org_id")
_REMAINING_COUNT_QUERY = select(func.count()).where(
    _in_organisation, ChangeLogEntry.revision > bindparam("revision")
)
_ENTRY_QUERY = (
    select(ChangeLogEntry.record_type, ChangeLogEntry.record_id, ChangeLogEntry.revision)
    .where(_in_organisation, ChangeLogEntry.revision >= bindparam("revision"))
    .order_by(ChangeLogEntry.revision)
    .limit(bindparam("row_count"))
)


@cache
def _build_record_query(collection: Collection) -> Select[Any]:
    # Plain rows: building ORM instances takes longer than the rest of a first pull.
    model = collection.model
    return select(*(getattr(model, name) for name in collection.schema.model_fields)).where(
        model.org_id == bindparam("org_id"), model.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
    )


def _build_cursor_prefix(access: Access) -> str:
    return f"{access.organisation.sync_epoch.hex}.{access.role}."


def _build_resync_error() -> ApiError:
    return ApiError(
        ErrorCode.RESYNC_REQUIRED,
        "cursor is malformed, ahead of the change log, or for another role or sync epoch",
    )


def _parse_cursor(access: Access, cursor: str) -> int:
    if not cursor:
        return 0
    match = re.fullmatch(re.escape(_build_cursor_prefix(access)) + "([0-9]{1,18})", cursor)
    if match is None:
        raise _build_resync_error()
    return int(match[1])


def _read_entries(access: Access, revision: int) -> tuple[list[Row[Any]], int]:
    """Return the page of entries after `revision`, and the number of entries after that page."""
    connection, scope = access.session.connection(), {"org_id": access.org_id}
    # A log without any entry at or after `revision` is behind the cursor. The two extra rows are
    # the entry at `revision` and the first one of the next page.
    parameters = scope | {"revision": revision, "row_count": PAGE_SIZE + 2}
    rows = connection.execute(_ENTRY_QUERY, parameters).all()
    if not rows:
        raise _build_resync_error()
    entries = [row for row in rows if row.revision > revision]
    if len(entries) <= PAGE_SIZE:
        return entries, 0
    page = entries[:PAGE_SIZE]
    result = connection.execute(_REMAINING_COUNT_QUERY, scope | {"revision": page[-1].revision})
    return page, result.scalar_one()


def _load_readable_records(
    access: Access, collection: Collection, ids: list[UUID]
) -> list[dict[str, Any]]:
    if not ids:
        return []
    query = _build_record_query(collection)
    read_filter = collection.build_read_filter(access, collection.model)
    # An unchanged statement keeps its memoised cache key.
    if read_filter is not true():
        query = query.where(read_filter)
    rows = access.session.connection().execute(query, {"org_id": access.org_id, "ids": ids})
    names = list(collection.schema.model_fields)
    return [dict(zip(names, row, strict=True)) for row in rows]


def get_changes(access: Access, cursor: str) -> ChangePage:
    revision = _parse_cursor(access, cursor)
    entries, remaining_count = _read_entries(access, revision)
    changed_ids: dict[str, list[UUID]] = {name: [] for name in COLLECTIONS}
    for record_type, record_id, _ in entries:
        changed_ids[record_type].append(record_id)
    records = {
        name: _load_readable_records(access, COLLECTIONS[name], ids)
        for name, ids in changed_ids.items()
    }
    return ChangePage(
        records=records,
        deleted_ids={
            name: set(ids).difference(record["id"] for record in records[name])
            for name, ids in changed_ids.items()
        },
        cursor=f"{_build_cursor_prefix(access)}{entries[-1].revision if entries else revision}",
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=get_now(),
        utc_offset_minutes=get_utc_offset_minutes(access.organisation.time_zone),
    )
