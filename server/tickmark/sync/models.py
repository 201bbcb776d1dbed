from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.database import Base


class SynchronisedRecord(Base):
    """A record that devices hold a copy of.

    Its migration must run `SELECT track_changes('<table>')`, which installs the triggers that
    fill change_log, and sync/collections.py must list it.
    """

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class ChangeLogEntry(Base):
    """The latest revision of one record, deleted or not. Only triggers write to this table."""

    __tablename__ = "change_log"
    __table_args__ = (UniqueConstraint("org_id", "revision"),)

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The record's table name.
    record_type: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class StoredResponse(Base):
    __tablename__ = "stored_responses"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    # The organisation whose records `body` holds, so that they are deleted with it.
    org_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), index=True
    )
    request_line: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes]
