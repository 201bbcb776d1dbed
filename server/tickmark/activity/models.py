from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.database import Base


class ActivityType(StrEnum):
    CREATED = "created"
    FIELDS_CHANGED = "fields_changed"
    CONFLICT = "conflict"
    IMPORTED = "imported"
    DELETED = "deleted"


class Activity(Base):
    """What happened outside a task's history.

    Append-only: a trigger refuses updates, except of record_label, which account deletion redacts.
    """

    __tablename__ = "activity"
    __table_args__ = (Index(None, "org_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    activity_type: Mapped[ActivityType]
    record_type: Mapped[str]
    record_id: Mapped[UUID]
    # Copied, because the record may be deleted.
    record_label: Mapped[str]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime] = mapped_column(default=get_now)
    client_time: Mapped[datetime | None]
