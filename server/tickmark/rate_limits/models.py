from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tickmark.database import Base


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
