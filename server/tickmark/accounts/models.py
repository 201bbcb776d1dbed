from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickmark.clock import get_now
from tickmark.database import Base
from tickmark.errors import ApiError, ErrorCode


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    password_hash: Mapped[str | None]
    email_verified: Mapped[bool] = mapped_column(default=False)
    digest_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    # When the daily email was last considered, whether or not there was anything to send.
    digest_checked_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    def require_not_deleted(self) -> None:
        """A concurrent request can delete the account after this one has authenticated."""
        if self.email is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED, f"user_id={self.id} is deleted")

    def get_email(self) -> str:
        self.require_not_deleted()
        assert self.email is not None
        return self.email


class AuthSession(Base):
    """One sign-in. A token names its row, so deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
