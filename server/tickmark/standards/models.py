from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.sync.models import SynchronisedRecord


class Template(StrEnum):
    NABH = "NABH"
    ISO = "ISO"
    CAP = "CAP"
    NAAC = "NAAC"
    CUSTOM = "custom"


class Standard(SynchronisedRecord):
    __tablename__ = "standards"

    template: Mapped[Template]
    code: Mapped[str]
    title: Mapped[str]
    version: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    def __str__(self) -> str:
        return self.title if self.title.startswith(self.code) else f"{self.code} {self.title}"


class Chapter(SynchronisedRecord):
    __tablename__ = "chapters"
    __table_args__ = (Index(None, "standard_id", "order"),)

    standard_id: Mapped[UUID] = mapped_column(ForeignKey("standards.id", ondelete="CASCADE"))
    code: Mapped[str]
    title: Mapped[str]
    order: Mapped[int]

    def __str__(self) -> str:
        return f"{self.code} {self.title}".strip()


class Requirement(SynchronisedRecord):
    __tablename__ = "requirements"
    __table_args__ = (Index(None, "standard_id", "order"),)

    standard_id: Mapped[UUID] = mapped_column(ForeignKey("standards.id", ondelete="CASCADE"))
    chapter_id: Mapped[UUID] = mapped_column(
        ForeignKey("chapters.id", ondelete="CASCADE"), index=True
    )
    code: Mapped[str]
    text: Mapped[str]
    applicable: Mapped[bool] = mapped_column(default=True)
    not_applicable_reason: Mapped[str | None]
    order: Mapped[int]

    def __str__(self) -> str:
        return self.code
