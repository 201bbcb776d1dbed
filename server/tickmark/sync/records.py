"""Operations that apply to every synchronised record type."""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, update
from sqlalchemy.orm import Session

from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.sync.models import ChangeLogEntry, SynchronisedRecord

RecordT = TypeVar("RecordT", bound=SynchronisedRecord)


def select_records(access: Access, model: type[RecordT]) -> Select[tuple[RecordT]]:
    return select(model).where(model.org_id == access.org_id)


def build_not_found_error(model: type[SynchronisedRecord], record_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{model.__tablename__} has no record with id={record_id}")


def get_record(access: Access, model: type[RecordT], record_id: UUID) -> RecordT:
    """Load a record of the caller's organisation, or raise not_found."""
    record = access.session.scalar(select_records(access, model).where(model.id == record_id))
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


def require_all_found(
    model: type[SynchronisedRecord], expected_ids: Iterable[UUID], found_ids: Iterable[UUID]
) -> None:
    if missing_ids := set(expected_ids).difference(found_ids):
        raise build_not_found_error(model, min(missing_ids))


def require_records(access: Access, model: type[SynchronisedRecord], ids: Sequence[UUID]) -> None:
    """Raise not_found unless each of `ids` names a record of the caller's organisation."""
    if ids:
        query = select(model.id).where(model.org_id == access.org_id, model.id == match_any(ids))
        require_all_found(model, ids, access.session.scalars(query))


def require_unused_ids(session: Session, *ids: UUID) -> None:
    """Refuse an id that any record has or had, so that a deleted record stays deleted."""
    repeated_id = next((key for key, count in Counter(ids).items() if count > 1), None)
    used_id = repeated_id or session.scalar(
        select(ChangeLogEntry.record_id).where(ChangeLogEntry.record_id == match_any(ids)).limit(1)
    )
    if used_id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id={used_id} is already in use")


def insert_record(session: Session, record: SynchronisedRecord) -> None:
    """Insert at once, so that column defaults are set and other rows can refer to the record."""
    session.add(record)
    session.flush()


def log_records_again(
    session: Session, model: type[SynchronisedRecord], condition: ColumnElement[bool]
) -> None:
    """Give unchanged rows a new revision, after a change to how or by whom they are read."""
    session.execute(
        update(model).where(condition).values(id=model.id),
        execution_options={"synchronize_session": False},
    )
