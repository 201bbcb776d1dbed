"""Reads the change log. The request's transaction is one snapshot."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from tickmark.clock import get_now, get_utc_offset_minutes
from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.sync.collections import COLLECTIONS, Collection
from tickmark.sync.models import ChangeLogEntry
from tickmark.sync.schemas import ChangePage

PAGE_SIZE = 2000


def _build_cursor_prefix(access: Access) -> str:
    return f"{access.organisation.sync_epoch.hex}.{access.role}."


def _parse_cursor(access: Access, cursor: str, latest_revision: int) -> int:
    if not cursor:
        return 0
    match = re.fullmatch(re.escape(_build_cursor_prefix(access)) + "([0-9]{1,18})", cursor)
    if match is None or int(match[1]) > latest_revision:
        raise ApiError(
            ErrorCode.RESYNC_REQUIRED,
            "cursor is malformed, ahead of the change log, or for another role or sync epoch",
        )
    return int(match[1])


def _load_readable_records(
    access: Access, collection: Collection, ids: list[UUID]
) -> list[dict[str, Any]]:
    if not ids:
        return []
    # Plain rows: building ORM instances takes longer than the rest of a first pull.
    model, names = collection.model, list(collection.schema.model_fields)
    query = select(*(getattr(model, name) for name in names)).where(
        model.org_id == access.org_id,
        model.id == match_any(ids),
        collection.build_read_filter(access, model),
    )
    return [dict(zip(names, row, strict=True)) for row in access.session.execute(query)]


def get_changes(access: Access, cursor: str) -> ChangePage:
    session = access.session
    in_organisation = ChangeLogEntry.org_id == access.org_id
    latest_revision = session.execute(
        select(func.max(ChangeLogEntry.revision)).where(in_organisation)
    ).scalar_one()
    revision = _parse_cursor(access, cursor, latest_revision)

    changed_ids: dict[str, list[UUID]] = {name: [] for name in COLLECTIONS}
    if revision < latest_revision:
        entries = session.execute(
            select(ChangeLogEntry.record_type, ChangeLogEntry.record_id, ChangeLogEntry.revision)
            .where(in_organisation, ChangeLogEntry.revision > revision)
            .order_by(ChangeLogEntry.revision)
            .limit(PAGE_SIZE)
        ).all()
        for record_type, record_id, _ in entries:
            changed_ids[record_type].append(record_id)
        revision = entries[-1].revision

    remaining_count = 0
    if revision < latest_revision:
        remaining_count = session.execute(
            select(func.count()).where(in_organisation, ChangeLogEntry.revision > revision)
        ).scalar_one()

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
        cursor=f"{_build_cursor_prefix(access)}{revision}",
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=get_now(),
        utc_offset_minutes=get_utc_offset_minutes(access.organisation.time_zone),
    )
