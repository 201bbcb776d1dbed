"""Session tokens, and the dependencies that identify the caller."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from tickmark.accounts.models import AuthSession, User
from tickmark.clock import get_now
from tickmark.database import AppDatabase, Database, Isolation
from tickmark.errors import ApiError, ErrorCode
from tickmark.settings import Settings, get_settings

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

# Joins users to the unexpired session `auth_session_id`. Also takes the instant `now`.
IS_SIGNED_IN = and_(
    AuthSession.user_id == User.id,
    AuthSession.id == bindparam("auth_session_id"),
    AuthSession.expires_at > bindparam("now"),
)
# Built once, because nearly every request runs it.
_USER_QUERY = select(User).join(AuthSession, IS_SIGNED_IN)


def create_auth_session(session: Session, user: User) -> AuthSession:
    auth_session = AuthSession(user=user, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def encode_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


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
        claims = jwt.decode(credentials.credentials, secret_key, [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


AuthSessionId = Annotated[UUID | None, Depends(decode_token)]


def authenticate(session: Session, auth_session_id: UUID | None) -> User:
    parameters = {"auth_session_id": auth_session_id, "now": get_now()}
    user: User | None = session.scalar(_USER_QUERY, parameters) if auth_session_id else None
    if user is None:
        raise ApiError(
            ErrorCode.UNAUTHENTICATED,
            "the Bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return user


async def load_user(database: Database, auth_session_id: UUID | None) -> User:
    """Authenticate outside the request's transaction."""
    return await database.run_transaction(
        lambda session: authenticate(session, auth_session_id), Isolation.AUTOCOMMIT
    )


async def verify_auth_session_id(database: AppDatabase, auth_session_id: AuthSessionId) -> UUID:
    await load_user(database, auth_session_id)
    assert auth_session_id is not None
    return auth_session_id


# For a route that must not hold a database connection for the whole request.
VerifiedAuthSessionId = Annotated[UUID, Depends(verify_auth_session_id)]


def require_verified_email(user: User) -> None:
    if not user.email_verified:
        raise ApiError(ErrorCode.EMAIL_UNVERIFIED, f"user_id={user.id} has email_verified=false")
