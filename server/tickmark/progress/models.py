import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from tickmark.sync.models import SynchronisedRecord


class ProgressSnapshot(SynchronisedRecord):
    """An organisation's overall figures at the first job run of `date`, in its own time zone."""

    __tablename__ = "progress_snapshots"
    __table_args__ = (UniqueConstraint("org_id", "date"),)

    date: Mapped[datetime.date]
    compliant_count: Mapped[int]
    applicable_count: Mapped[int]
