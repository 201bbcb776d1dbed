from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, synonym

from tickmark.accounts.models import User
from tickmark.clock import get_now
from tickmark.organisations.permissions import Action, Role, is_allowed
from tickmark.sync.models import SynchronisedRecord


class MemberStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Member(SynchronisedRecord):
    """Its id is the user's id. Never deleted, so that history keeps the person's name."""

    __tablename__ = "members"

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    joined_at: Mapped[datetime] = mapped_column(default=get_now)

    user_id: Mapped[UUID] = synonym("id")
    display_name: Mapped[str] = column_property(
        select(User.display_name).where(User.id == id).correlate_except(User).scalar_subquery()
    )
    email: Mapped[str | None] = column_property(
        select(User.email).where(User.id == id).correlate_except(User).scalar_subquery()
    )

    def has_permission(self, action: Action) -> bool:
        return self.status == MemberStatus.ACTIVE and is_allowed(self.role, action)

    def __str__(self) -> str:
        return self.display_name


class Invite(SynchronisedRecord):
    """A pending invite, possibly expired. Accepting, declining or revoking deletes it."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("invited_email", "org_id"),)

    invited_email: Mapped[str]
    role: Mapped[Role]
    invited_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    invited_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    def __str__(self) -> str:
        return self.invited_email
