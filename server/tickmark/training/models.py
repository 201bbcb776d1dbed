from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tickmark.clock import get_now
from tickmark.sync.models import SynchronisedRecord


class TrainingSession(SynchronisedRecord):
    __tablename__ = "training_sessions"

    topic: Mapped[str]
    trainer_name: Mapped[str]
    date: Mapped[datetime]
    duration_min: Mapped[int]
    invited_ids: Mapped[list[UUID]]
    pre_test_pct: Mapped[int | None]
    post_test_pct: Mapped[int | None]
    effectiveness_note: Mapped[str] = mapped_column(default="")

    @property
    def effectiveness(self) -> int | None:
        if self.pre_test_pct is None or self.post_test_pct is None:
            return None
        return self.post_test_pct - self.pre_test_pct

    def __str__(self) -> str:
        return self.topic


class Attendance(SynchronisedRecord):
    """One person's mark, invited or not. A missing row and `present=None` both mean unmarked."""

    __tablename__ = "attendance"
    __table_args__ = (UniqueConstraint("session_id", "user_id"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("training_sessions.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    present: Mapped[bool | None]


class Feedback(SynchronisedRecord):
    __tablename__ = "feedback"
    __table_args__ = (UniqueConstraint("session_id", "user_id"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("training_sessions.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    rating: Mapped[int]
    comment: Mapped[str]
    at: Mapped[datetime] = mapped_column(default=get_now)

    topic: Mapped[str] = column_property(
        select(TrainingSession.topic)
        .where(TrainingSession.id == session_id)
        .correlate_except(TrainingSession)
        .scalar_subquery(),
        deferred=True,
    )

    def __str__(self) -> str:
        return self.topic
