"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.orm import Session

from tickmark.accounts.models import EmailCode
from tickmark.clock import get_now
from tickmark.database import acquire_advisory_lock
from tickmark.mail.service import queue_mail
from tickmark.rate_limits.service import RateLimit, delete_hit, record_hit
from tickmark.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
SENT_CODE_LIMIT = RateLimit("sent_codes", 5, timedelta(hours=1))
WRONG_CODE_LIMIT = RateLimit("wrong_codes", 20, timedelta(days=1))


def lock_email(session: Session, email: str) -> None:
    """Serialise the transactions that change an address's code or claim the address."""
    acquire_advisory_lock(session, f"email:{email}")


def _hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(session: Session, settings: Settings, email: str) -> None:
    lock_email(session, email)
    record_hit(session, SENT_CODE_LIMIT, email)
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    code_hash = _hash_code(settings, email, code)
    session.merge(
        EmailCode(email=email, code_hash=code_hash, attempt_count=0, expires_at=expires_at)
    )
    queue_mail(
        session,
        recipient=email,
        subject=f"{code} is your Tickmark code",
        body=(
            f"Your Tickmark code is {code}.\n\n"
            f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes. It works once.\n"
            "If you did not ask for a code, you can ignore this email.\n"
        ),
        expires_at=expires_at,
    )


def consume_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """Return whether `code` is valid. The caller must commit either way, to count the attempt."""
    lock_email(session, email)
    hit_id = record_hit(session, WRONG_CODE_LIMIT, email)
    stored = session.get(EmailCode, email)
    if not stored or stored.expires_at <= get_now() or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(stored.code_hash, _hash_code(settings, email, code)):
        stored.attempt_count += 1
        return False
    session.delete(stored)
    delete_hit(session, hit_id)
    return True
