"""Sliding-window rate limits, kept in PostgreSQL so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tickmark.clock import get_now
from tickmark.database import acquire_advisory_lock
from tickmark.errors import ApiError, ErrorCode
from tickmark.rate_limits.models import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def record_hit(session: Session, limit: RateLimit, subject: str) -> UUID:
    """Count one attempt by `subject` and return its id, or raise rate_limited."""
    # Hashed, because a subject can be an address, and its count must outlive a deleted account.
    key = f"{limit.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
    acquire_advisory_lock(session, key)
    now = get_now()
    hit_count, earliest_expiry = session.execute(
        select(func.count(), func.min(RateLimitHit.expires_at)).where(
            RateLimitHit.key == key, RateLimitHit.expires_at > now
        )
    ).one()
    if hit_count >= limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} reached max_count={limit.max_count}"
            f" per window={limit.window.total_seconds():.0f}s",
            headers={"Retry-After": str(math.ceil((earliest_expiry - now).total_seconds()))},
        )
    hit = RateLimitHit(key=key, expires_at=now + limit.window)
    session.add(hit)
    session.flush()
    return hit.id


def delete_hit(session: Session, hit_id: UUID) -> None:
    """Uncount a successful attempt, for a limit on failures."""
    session.execute(delete(RateLimitHit).where(RateLimitHit.id == hit_id))
