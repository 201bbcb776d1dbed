from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StringConstraints

from tickmark.accounts.passwords import MAX_PASSWORD_BYTES
from tickmark.schemas import NO_NUL, OMITTED, Email, RequestModel, ResponseModel, limit_text


def _check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


NewPassword = Annotated[str, StringConstraints(min_length=8), AfterValidator(_check_password_size)]
DisplayName = Annotated[str, limit_text(1, 80), NO_NUL]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class PasswordReset(CodeVerification):
    password: NewPassword


class SignUp(RequestModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class Login(RequestModel):
    email: Email
    password: Annotated[str, StringConstraints(min_length=1)]


class PasswordChange(RequestModel):
    # Pydantic refuses lone surrogates, which UTF-8 cannot encode, only in a constrained string.
    current_password: str = Field(
        "", min_length=0, description="Ignored for an account without a password."
    )
    new_password: NewPassword


class UserUpdate(RequestModel):
    display_name: DisplayName = OMITTED
    email: Email = OMITTED
    digest_enabled: StrictBool = OMITTED


class UserRecord(ResponseModel):
    id: UUID
    email: str
    display_name: str
    email_verified: bool
    has_password: bool
    digest_enabled: bool
    created_at: datetime


class SignedIn(ResponseModel):
    token: str
    user: UserRecord
