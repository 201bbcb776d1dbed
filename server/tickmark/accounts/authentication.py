"""Session tokens, and the dependencies that identify the caller."""

from datetime import datetime, timedelta
from functools import lru_cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.orm import Session

from tickmark.accounts.models import AuthSession, User
from tickmark.clock import get_now
from tickmark.database import AppDatabase, Isolation
from tickmark.errors import ApiError, ErrorCode
from tickmark.settings import Settings, get_settings

# Counted from the last renewal. The token has no expiry of its own.
SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096

# Joins users to the unexpired session `auth_session_id`. Also takes the instant `now`.
IS_SIGNED_IN = and_(
    AuthSession.user_id == User.id,
    AuthSession.id == bindparam("auth_session_id"),
    AuthSession.expires_at > bindparam("now"),
)
# Built once, because nearly every request runs it.
_USER_QUERY = select(User, AuthSession.expires_at).join_from(User, AuthSession, IS_SIGNED_IN)


def create_auth_session(session: Session, user: User) -> AuthSession:
    auth_session = AuthSession(user=user, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def encode_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, secret_key: str) -> UUID:
    """Check the signature only. Every request reads the session's row for expiry and revocation."""
    claims = jwt.decode(token, secret_key, [TOKEN_ALGORITHM], options={"verify_exp": False})
    return UUID(claims["sid"])


async def decode_token(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> UUID | None:
    """Return the session id in the Bearer token, or None without a valid token."""
    if credentials is None:
        return None
    secret_key = (await get_settings(request)).secret_key.get_secret_value()
    try:
        return _verify_token(credentials.credentials, secret_key)
    except jwt.InvalidTokenError:
        return None


AuthSessionId = Annotated[UUID | None, Depends(decode_token)]


def _require_sign_in(session: Session, auth_session_id: UUID | None) -> tuple[User, datetime]:
    parameters = {"auth_session_id": auth_session_id, "now": get_now()}
    row = session.execute(_USER_QUERY, parameters).tuples().first() if auth_session_id else None
    if row is None:
        raise ApiError(
            ErrorCode.UNAUTHENTICATED,
            "the Bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return row


def authenticate_user(session: Session, auth_session_id: UUID | None) -> User:
    return _require_sign_in(session, auth_session_id)[0]


def renew_auth_session(session: Session, auth_session_id: UUID | None) -> User:
    """Authenticate, and restart the session's lifetime at most once per RENEWAL_INTERVAL."""
    user, expires_at = _require_sign_in(session, auth_session_id)
    new_expires_at = get_now() + SESSION_LIFETIME
    if new_expires_at - expires_at >= RENEWAL_INTERVAL:
        session.execute(
            update(AuthSession).filter_by(id=auth_session_id).values(expires_at=new_expires_at)
        )
    return user


async def verify_auth_session_id(database: AppDatabase, auth_session_id: AuthSessionId) -> UUID:
    await database.run_transaction(
        lambda session: authenticate_user(session, auth_session_id), Isolation.AUTOCOMMIT
    )
    assert auth_session_id is not None
    return auth_session_id


# For a route that must not hold a database connection for the whole request.
VerifiedAuthSessionId = Annotated[UUID, Depends(verify_auth_session_id)]


def require_verified_email(user: User) -> None:
    if not user.email_verified:
        raise ApiError(ErrorCode.EMAIL_UNVERIFIED, f"user_id={user.id} has email_verified=false")
