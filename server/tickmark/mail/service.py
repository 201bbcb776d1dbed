"""The outbox: mail is stored with the request's transaction and sent after it commits."""

import logging
import smtplib
import ssl
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from tickmark.clock import get_now
from tickmark.mail.models import OutboxMessage
from tickmark.settings import Settings

logger = logging.getLogger(__name__)

MAIL_CHANNEL = "mail"
SMTP_TIMEOUT_SECONDS = 15
FIRST_RETRY_DELAY_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 900


def queue_mail(
    session: Session, *, recipient: str, subject: str, body: str, expires_at: datetime
) -> None:
    """Queue a plain-text message. Delivery is retried until `expires_at`."""
    # The email package decodes an RFC 2047 "=?…?=" word in a header, line breaks included.
    plain_subject = " ".join(subject.split()).replace("=?", "= ?")
    session.add(
        OutboxMessage(recipient=recipient, subject=plain_subject, body=body, expires_at=expires_at)
    )
    session.execute(select(func.pg_notify(MAIL_CHANNEL, "")))


def deliver_due_mail(engine: Engine, settings: Settings) -> None:
    while _deliver_next_message(engine, settings):
        pass


def _deliver_next_message(engine: Engine, settings: Settings) -> bool:
    """Attempt one due message; return whether there was one."""
    now = get_now()
    with Session(engine) as session, session.begin():
        message = session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.next_attempt_at <= now, OutboxMessage.expires_at > now)
            # A sign-in code expires first, so it does not wait behind the morning's digests.
            .order_by(OutboxMessage.expires_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return False
        try:
            _send_message(message, settings)
        except (OSError, ValueError) as error:
            # ValueError covers a header that cannot be encoded; it must not block the outbox.
            # Not repr(error): that of a UnicodeError holds the whole text, such as the password.
            reason = error.reason if isinstance(error, UnicodeEncodeError) else error
            logger.warning(
                "Delivery of message_id=%s failed: %s: %s", message.id, type(error).__name__, reason
            )
            delay = FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count
            message.next_attempt_at = now + timedelta(seconds=min(delay, MAX_RETRY_DELAY_SECONDS))
            message.attempt_count += 1
        else:
            session.delete(message)
    return True


def _send_message(message: OutboxMessage, settings: Settings) -> None:
    email = EmailMessage()
    email["From"] = settings.mail_from
    email["To"] = message.recipient
    email["Subject"] = message.subject
    email["Date"] = format_datetime(get_now())
    email["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
    email.set_content(message.body, cte="quoted-printable")
    with _open_smtp_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(email, to_addrs=[message.recipient])


def _open_smtp_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
