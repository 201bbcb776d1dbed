from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.sync.models import SynchronisedRecord


class Sector(StrEnum):
    HEALTHCARE = "healthcare"
    LAB = "lab"
    EDUCATION = "education"
    MANUFACTURING = "manufacturing"
    IT = "IT"
    CORPORATE = "corporate"
    OTHER = "other"


class Organisation(SynchronisedRecord):
    __tablename__ = "organisations"

    # Lets the change log treat an organisation as one of its own records.
    org_id: Mapped[UUID] = mapped_column(Computed("id"))
    name: Mapped[str]
    sector: Mapped[Sector]
    time_zone: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Part of every cursor: a new value makes all devices pull from the start.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    def __str__(self) -> str:
        return self.name
