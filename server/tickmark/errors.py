"""Error codes, and the handlers that give every failure the same JSON shape."""

import logging
from enum import StrEnum
from typing import Any, Self
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tickmark.schemas import OMITTED, ResponseModel

logger = logging.getLogger(__name__)

UNAVAILABLE_RETRY_AFTER_SECONDS = 2
# Each retry sends the whole file again, and a full disk needs an operator.
STORAGE_RETRY_AFTER_SECONDS = 300
MAX_REPORTED_FIELD_COUNT = 100


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    UNAUTHENTICATED = "unauthenticated", 401
    INVALID_CREDENTIALS = "invalid_credentials", 401
    NOT_A_MEMBER = "not_a_member", 403
    ROLE_FORBIDDEN = "role_forbidden", 403
    EMAIL_UNVERIFIED = "email_unverified", 403
    INVITE_EMAIL_MISMATCH = "invite_email_mismatch", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    EMAIL_TAKEN = "email_taken", 409
    ID_CONFLICT = "id_conflict", 409
    RESYNC_REQUIRED = "resync_required", 409
    INVALID_TRANSITION = "invalid_transition", 409
    SELF_REVIEW = "self_review", 409
    SUBMISSION_CHANGED = "submission_changed", 409
    EVIDENCE_REQUIRED = "evidence_required", 409
    EVIDENCE_LOCKED = "evidence_locked", 409
    EVIDENCE_LIMIT_REACHED = "evidence_limit_reached", 409
    ASSIGNEE_LOCKED = "assignee_locked", 409
    INVALID_ASSIGNEE = "invalid_assignee", 409
    ALREADY_MEMBER = "already_member", 409
    ALREADY_INVITED = "already_invited", 409
    INVITE_EXPIRED = "invite_expired", 409
    LAST_OWNER = "last_owner", 409
    AUDIT_CLOSED = "audit_closed", 409
    AUDIT_NOT_STARTED = "audit_not_started", 409
    INVALID_LEAD_AUDITOR = "invalid_lead_auditor", 409
    CLOSING_MEETING_REQUIRED = "closing_meeting_required", 409
    CORRECTIVE_TASK_REQUIRED = "corrective_task_required", 409
    CORRECTIVE_TASK_EXISTS = "corrective_task_exists", 409
    CORRECTIVE_TASK_LOCKED = "corrective_task_locked", 409
    REQUIREMENT_LOCKED = "requirement_locked", 409
    OUT_OF_SCOPE = "out_of_scope", 409
    NOT_PRESENT = "not_present", 409
    FEEDBACK_ALREADY_GIVEN = "feedback_already_given", 409
    FILE_TOO_LARGE = "file_too_large", 413
    BODY_TOO_LARGE = "body_too_large", 413
    IMPORT_TOO_LARGE = "import_too_large", 413
    TOO_MANY_ROWS = "too_many_rows", 413
    TOO_MANY_CELLS = "too_many_cells", 413
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type", 415
    UNSUPPORTED_IMPORT_FORMAT = "unsupported_import_format", 415
    VALIDATION_FAILED = "validation_failed", 422
    INVALID_CODE = "invalid_code", 422
    WRONG_PASSWORD = "wrong_password", 422
    COMMENT_REQUIRED = "comment_required", 422
    REASON_REQUIRED = "reason_required", 422
    ROOT_CAUSE_REQUIRED = "root_cause_required", 422
    INVALID_DATE_RANGE = "invalid_date_range", 422
    DUE_DATE_IN_PAST = "due_date_in_past", 422
    EMPTY_FILE = "empty_file", 422
    CORRUPT_FILE = "corrupt_file", 422
    PROTECTED_FILE = "protected_file", 422
    UNBALANCED_QUOTES = "unbalanced_quotes", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    UNAVAILABLE = "unavailable", 503
    STORAGE_UNAVAILABLE = "storage_unavailable", 503


class ErrorBody(ResponseModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] = OMITTED
    org_id: UUID = OMITTED
    organisation_names: list[str] = OMITTED
    row_number: int = OMITTED


class ApiError(HTTPException):
    """A refusal. Raising it rolls the request's transaction back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        headers: dict[str, str] | None = None,
        **details: Any,
    ) -> None:
        super().__init__(code.status_code, message, headers)
        self.body = ErrorBody(code=code, message=message, **details)

    def build_response(self) -> Response:
        content = self.body.model_dump_json(by_alias=True, exclude_unset=True)
        return Response(content, self.status_code, self.headers, "application/json")


def build_validation_error(fields: dict[str, str]) -> ApiError:
    message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
    return ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields)


def build_unavailable_error(message: str) -> ApiError:
    headers = {"Retry-After": str(UNAVAILABLE_RETRY_AFTER_SECONDS)}
    return ApiError(ErrorCode.UNAVAILABLE, message, headers=headers)


def build_storage_error(directory_name: str) -> ApiError:
    message = f"the {directory_name} directory is full or not writable"
    headers = {"Retry-After": str(STORAGE_RETRY_AFTER_SECONDS)}
    return ApiError(ErrorCode.STORAGE_UNAVAILABLE, message, headers=headers)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` entries for `status_codes`."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": ", ".join(code for code in ErrorCode if code.status_code == status_code),
        }
        for status_code in status_codes
    }


def _get_field_name(problem: dict[str, Any]) -> str:
    source, *path = problem["loc"]
    if not path or problem["type"] == "json_invalid":
        return str(source)
    return ".".join(str(part) for part in path)


def _convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            problems = error.errors()[:MAX_REPORTED_FIELD_COUNT]
            return build_validation_error({_get_field_name(item): item["msg"] for item in problems})
        case HTTPException(status_code=404):
            return ApiError(ErrorCode.NOT_FOUND, "no route matches the path")
        case HTTPException(status_code=405):
            headers = dict(error.headers or {})
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, error.detail, headers=headers)
        case HTTPException(status_code=400) | ClientDisconnect():
            return build_validation_error({"body": "is malformed or incomplete"})
        case IntegrityError(orig=UniqueViolation()):
            return ApiError(ErrorCode.ID_CONFLICT, "a concurrent request used the same id")
        case OperationalError():
            logger.warning("Database operation failed: %s", error.orig)
            return build_unavailable_error("the database is unavailable or a lock wait timed out")
        case _:
            logger.error("Unhandled %s", type(error).__name__, exc_info=error)
            return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception; see the server log")


async def _handle_exception(_request: Request, error: Exception) -> Response:
    return _convert_exception(error).build_response()


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        HTTPException,
        RequestValidationError,
        ClientDisconnect,
        IntegrityError,
        OperationalError,
        Exception,
    ):
        app.add_exception_handler(exception_type, _handle_exception)
