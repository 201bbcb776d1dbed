from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickmark.clock import get_now
from tickmark.sync.models import SynchronisedRecord


class Evidence(SynchronisedRecord):
    __tablename__ = "evidence"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # Names the file. Unlike `id`, the server generates it, so no upload can overwrite another.
    storage_key: Mapped[UUID]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)

    def __str__(self) -> str:
        return self.file_name
