"""Session tokens, and the dependencies that identify the caller."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from tickmark.accounts.models import AuthSession, User
from tickmark.clock import get_now
from tickmark.database import AppDatabase, RequestSession
from tickmark.errors import ApiError, ErrorCode
from tickmark.settings import Settings, get_settings

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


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


def authenticate(session: RequestSession, auth_session_id: AuthSessionId) -> AuthSession:
    auth_session = session.get(AuthSession, auth_session_id) if auth_session_id else None
    if auth_session is None or auth_session.expires_at <= get_now():
        raise ApiError(
            ErrorCode.UNAUTHENTICATED,
            "the Bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(authenticate)]


async def verify_auth_session_id(database: AppDatabase, auth_session_id: AuthSessionId) -> UUID:
    return await database.run_transaction(lambda session: authenticate(session, auth_session_id).id)


# For a route that must not hold a database connection for the whole request.
VerifiedAuthSessionId = Annotated[UUID, Depends(verify_auth_session_id)]


def require_verified_email(user: User) -> None:
    if not user.email_verified:
        raise ApiError(ErrorCode.EMAIL_UNVERIFIED, f"user_id={user.id} has email_verified=false")
