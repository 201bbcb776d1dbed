from tickmark.accounts import codes, deletion, service
from tickmark.accounts.authentication import (
    AuthSessionId,
    VerifiedAuthSessionId,
    encode_token,
    renew_auth_session,
)
from tickmark.accounts.models import AuthSession
from tickmark.accounts.passwords import hash_password, verify_password
from tickmark.accounts.schemas import (
    CodeRequest,
    CodeVerification,
    Login,
    PasswordChange,
    PasswordReset,
    SignedIn,
    SignUp,
    UserRecord,
    UserUpdate,
)
from tickmark.database import AppDatabase, Isolation, RequestSession
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import CurrentCaller
from tickmark.routing import create_router
from tickmark.settings import AppSettings, Settings

router = create_router("accounts", error_status_codes=(401, 409, 413, 422, 429))


def _build_signed_in(auth_session: AuthSession, settings: Settings) -> SignedIn:
    user = UserRecord.model_validate(auth_session.user)
    return SignedIn(token=encode_token(auth_session, settings), user=user)


def _require_valid_code(auth_session: AuthSession | None) -> AuthSession:
    # Raised outside the transaction, which must commit the attempt counters.
    if auth_session is None:
        raise ApiError(
            ErrorCode.INVALID_CODE,
            f"code is wrong, used, expired or past max_attempt_count={codes.MAX_ATTEMPT_COUNT}",
        )
    return auth_session


@router.post("/auth/signup", status_code=201)
async def sign_up(database: AppDatabase, settings: AppSettings, body: SignUp) -> SignedIn:
    password_hash = await hash_password(body.password)
    auth_session = await database.run_transaction(
        lambda session: service.sign_up(session, settings, body, password_hash)
    )
    return _build_signed_in(auth_session, settings)


@router.post("/auth/login")
async def log_in(database: AppDatabase, settings: AppSettings, body: Login) -> SignedIn:
    attempt = await database.run_transaction(
        lambda session: service.begin_login(session, body.email)
    )
    if await verify_password(body.password, attempt.password_hash):
        auth_session = await database.run_transaction(
            lambda session: service.complete_login(session, attempt)
        )
        if auth_session:
            return _build_signed_in(auth_session, settings)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")


@router.post("/auth/code", status_code=204)
def send_code(session: RequestSession, settings: AppSettings, body: CodeRequest) -> None:
    codes.send_code(session, settings, body.email)


@router.post("/auth/verify", openapi_extra={"security": [{}]})
async def verify_code(
    database: AppDatabase,
    settings: AppSettings,
    auth_session_id: AuthSessionId,
    body: CodeVerification,
) -> SignedIn:
    """Sign in by code. Without its own token, an unconfirmed account loses its password."""
    auth_session = await database.run_transaction(
        lambda session: service.sign_in_with_code(session, settings, body, auth_session_id)
    )
    return _build_signed_in(_require_valid_code(auth_session), settings)


@router.post("/auth/password-reset")
async def reset_password(
    database: AppDatabase, settings: AppSettings, body: PasswordReset
) -> SignedIn:
    password_hash = await hash_password(body.password)
    auth_session = await database.run_transaction(
        lambda session: service.reset_password(session, settings, body, password_hash)
    )
    return _build_signed_in(_require_valid_code(auth_session), settings)


@router.post("/auth/password-change")
async def change_password(
    database: AppDatabase,
    auth_session_id: VerifiedAuthSessionId,
    body: PasswordChange,
) -> UserRecord:
    """Change the password, or set a first one. Ends the user's other sessions."""
    attempt = await database.run_transaction(
        lambda session: service.begin_password_change(session, auth_session_id)
    )
    old_hash = attempt.password_hash
    if old_hash is None or await verify_password(body.current_password, old_hash):
        new_hash = await hash_password(body.new_password)
        user = await database.run_transaction(
            lambda session: service.complete_password_change(
                session, attempt, auth_session_id, new_hash
            )
        )
        if user:
            return UserRecord.model_validate(user)
    raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is not the account's password")


@router.post("/auth/logout", status_code=204)
def log_out(session: RequestSession, auth_session_id: AuthSessionId) -> None:
    service.log_out(session, auth_session_id)


@router.get("/me")
async def get_user(database: AppDatabase, auth_session_id: AuthSessionId) -> UserRecord:
    """Also renews the session, so that only 90 days without this request end it."""
    user = await database.run_transaction(
        lambda session: renew_auth_session(session, auth_session_id), Isolation.AUTOCOMMIT
    )
    return UserRecord.model_validate(user)


@router.patch("/me")
def update_user(caller: CurrentCaller, settings: AppSettings, body: UserUpdate) -> UserRecord:
    service.update_user(caller.session, settings, caller.user, body)
    return UserRecord.model_validate(caller.user)


@router.delete("/me", status_code=204)
def delete_user(caller: CurrentCaller) -> None:
    """Refused with last_owner, and `organisationNames`, while the caller is an only Owner."""
    deletion.delete_account(caller)
