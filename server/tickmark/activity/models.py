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
    BATCH_CREATED = "batch_created"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    DELETED = "deleted"


class Activity(Base):
    """One entry of an organisation's activity log. Unlike a task's history, it outlives the record.

    Append-only: triggers refuse deletes while the organisation exists, and updates except of
    record_label, which account deletion redacts.
    """

    __tablename__ = "activity"
    __table_args__ = (
        Index(None, "org_id", "id"),
        # An invite's label is an email address, which account deletion looks up.
        Index(None, "record_label", postgresql_where="record_type = 'invites'"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    activity_type: Mapped[ActivityType]
    record_type: Mapped[str]
    record_id: Mapped[UUID]
    # The labels are copied, because their records may be deleted.
    record_label: Mapped[str]
    parent_label: Mapped[str | None]
    label_by_id: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime] = mapped_column(default=get_now)
    client_time: Mapped[datetime | None]
