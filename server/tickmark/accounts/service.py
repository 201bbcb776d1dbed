from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickmark.accounts.authentication import authenticate_user, create_auth_session
from tickmark.accounts.codes import consume_code, lock_email, send_code
from tickmark.accounts.models import AuthSession, User
from tickmark.accounts.schemas import CodeVerification, SignUp, UserUpdate
from tickmark.clock import get_now
from tickmark.errors import ApiError, ErrorCode, build_validation_error
from tickmark.members.models import Member
from tickmark.organisations.access import lock_organisations
from tickmark.rate_limits.service import RateLimit, delete_hit, record_hit
from tickmark.settings import Settings
from tickmark.sync.records import log_records_again

FAILED_PASSWORD_LIMIT = RateLimit("failed_passwords", 10, timedelta(minutes=15))


@dataclass(frozen=True)
class LoginAttempt:
    email: str
    password_hash: str | None
    hit_id: UUID


def _lock_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def _claim_email(session: Session, settings: Settings, email: str) -> None:
    lock_email(session, email)
    if session.scalar(select(User.id).where(User.email == email)):
        raise ApiError(ErrorCode.EMAIL_TAKEN, f"email={email} belongs to an existing account")
    send_code(session, settings, email)


def sign_up(session: Session, settings: Settings, body: SignUp, password_hash: str) -> AuthSession:
    _claim_email(session, settings, body.email)
    user = User(email=body.email, display_name=body.display_name, password_hash=password_hash)
    return create_auth_session(session, user)


def begin_login(session: Session, email: str) -> LoginAttempt:
    """Count the attempt as failed in advance, so that concurrent guesses cannot pass the limit."""
    hit_id = record_hit(session, FAILED_PASSWORD_LIMIT, email)
    password_hash = session.scalar(select(User.password_hash).where(User.email == email))
    return LoginAttempt(email, password_hash, hit_id)


def _confirm_attempt(session: Session, attempt: LoginAttempt) -> User | None:
    """Return None if the password changed while it was being verified."""
    user = _lock_user(session, attempt.email)
    if user is None or user.password_hash != attempt.password_hash:
        return None
    delete_hit(session, attempt.hit_id)
    return user


def complete_login(session: Session, attempt: LoginAttempt) -> AuthSession | None:
    user = _confirm_attempt(session, attempt)
    return create_auth_session(session, user) if user else None


def log_out(session: Session, auth_session_id: UUID | None) -> None:
    authenticate_user(session, auth_session_id)
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def begin_password_change(session: Session, auth_session_id: UUID) -> LoginAttempt:
    return begin_login(session, authenticate_user(session, auth_session_id).get_email())


def complete_password_change(
    session: Session, attempt: LoginAttempt, auth_session_id: UUID, password_hash: str
) -> User | None:
    user = _confirm_attempt(session, attempt)
    # The session may have been revoked while the password was being hashed.
    signed_in_user = authenticate_user(session, auth_session_id)
    if user is None or user.id != signed_in_user.id:
        return None
    replace_credentials(session, user, password_hash, kept_session_id=auth_session_id)
    return user


def _confirm_address(session: Session, settings: Settings, body: CodeVerification) -> User | None:
    """Return the address's account, created if there is none, or None for an invalid code."""
    if not consume_code(session, settings, body.email, body.code):
        return None
    user = _lock_user(session, body.email) or User(email=body.email)
    session.add(user)
    session.flush()
    return user


def replace_credentials(
    session: Session, user: User, password_hash: str | None, kept_session_id: UUID | None = None
) -> None:
    """Set the password, and end each of the user's sessions except `kept_session_id`."""
    user.password_hash = password_hash
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != kept_session_id)
    )


def sign_in_with_code(
    session: Session, settings: Settings, body: CodeVerification, auth_session_id: UUID | None
) -> AuthSession | None:
    user = _confirm_address(session, settings, body)
    if user is None:
        return None
    was_verified, user.email_verified = user.email_verified, True
    auth_session = session.get(AuthSession, auth_session_id) if auth_session_id else None
    if auth_session and auth_session.user_id == user.id and auth_session.expires_at > get_now():
        return auth_session
    if not was_verified:
        # Whoever chose the password never proved control of the address.
        replace_credentials(session, user, None)
    return create_auth_session(session, user)


def reset_password(
    session: Session, settings: Settings, body: CodeVerification, password_hash: str
) -> AuthSession | None:
    user = _confirm_address(session, settings, body)
    if user is None:
        return None
    user.email_verified = True
    replace_credentials(session, user, password_hash)
    return create_auth_session(session, user)


def update_user(session: Session, settings: Settings, user: User, body: UserUpdate) -> None:
    if body.display_name or body.email:
        _update_member_fields(session, settings, user, body)
    if body.digest_enabled is not None:
        user.digest_enabled = body.digest_enabled


def _update_member_fields(
    session: Session, settings: Settings, user: User, body: UserUpdate
) -> None:
    """Member records show the name and the address, so this writes to each organisation."""
    org_ids = select(Member.org_id).where(Member.user_id == user.id)
    lock_organisations(session, org_ids)
    # Without this lock, a concurrent confirmation of the old address would confirm the new one.
    session.refresh(user, with_for_update={"key_share": True})
    user.require_not_deleted()
    # The user may have joined another organisation before their row was locked.
    lock_organisations(session, org_ids)
    if body.email and body.email != user.email:
        if user.email_verified:
            raise build_validation_error({"email": "cannot change once email_verified=true"})
        _claim_email(session, settings, body.email)
        user.email = body.email
    if body.display_name:
        user.display_name = body.display_name
    log_records_again(session, Member, Member.user_id == user.id)
