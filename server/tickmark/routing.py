"""What every route shares: body limits, uploads, stored responses and documented errors."""

import logging
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError
from starlette.datastructures import FormData
from starlette.types import Message

from tickmark.errors import ApiError, ErrorCode, build_storage_error, describe_errors
from tickmark.sync.idempotency import store_response

logger = logging.getLogger(__name__)

MEBIBYTE = 1_048_576
DEFAULT_MAX_BODY_BYTES = MEBIBYTE
# A route overrides the limit with `openapi_extra={MAX_BODY_BYTES_KEY: byte_count}`.
MAX_BODY_BYTES_KEY = "x-max-body-bytes"
# The error code past that limit, if not body_too_large.
SIZE_ERROR_CODE_KEY = "x-size-error-code"
# Covers multipart boundaries and the text fields.
UPLOAD_MARGIN_BYTES = 65_536

PathId = Annotated[UUID, Path(alias="id")]
FormT = TypeVar("FormT", bound=BaseModel)


def describe_upload(
    form_model: type[BaseModel], max_file_bytes: int, size_error_code: ErrorCode
) -> dict[str, Any]:
    """Build the `openapi_extra` of a route that calls receive_form."""
    return {
        MAX_BODY_BYTES_KEY: max_file_bytes + UPLOAD_MARGIN_BYTES,
        SIZE_ERROR_CODE_KEY: size_error_code,
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": form_model.model_json_schema()}},
        },
    }


def _validate_form(form_model: type[FormT], form_data: FormData) -> FormT:
    try:
        return form_model.model_validate(dict(form_data))
    except ValidationError as error:
        problems = [item | {"loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(problems) from error


@asynccontextmanager
async def receive_form(request: Request, form_model: type[FormT]) -> AsyncIterator[FormT]:
    """Read a form with one file. An UploadFile parameter would spool it before authentication."""
    try:
        form_data = await request.form(max_files=1, max_fields=len(form_model.model_fields))
    except OSError as error:
        logger.error("Spooling an upload to a temporary file failed: %s", error)
        raise build_storage_error("temporary") from error
    try:
        yield _validate_form(form_model, form_data)
    finally:
        await form_data.close()


def _limit_body(request: Request, max_body_bytes: int, code: ErrorCode) -> Request:
    # Starlette's RequestBodyLimitMiddleware answers in plain text, without an error code.
    declared_bytes = int(request.headers.get("content-length", 0))
    received_bytes = 0

    def check_size(size_bytes: int) -> None:
        if size_bytes > max_body_bytes:
            raise ApiError(code, f"the request body exceeds max_body_bytes={max_body_bytes}")

    async def receive_message() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return Request(request.scope, receive_message)


class ApiRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()
        options = self.openapi_extra or {}
        max_body_bytes = options.get(MAX_BODY_BYTES_KEY, DEFAULT_MAX_BODY_BYTES)
        size_error_code = options.get(SIZE_ERROR_CODE_KEY, ErrorCode.BODY_TOO_LARGE)

        async def handle_request(request: Request) -> Response:
            response = await call_endpoint(_limit_body(request, max_body_bytes, size_error_code))
            # The request's transaction is still open: it commits when this function returns.
            store_response(request, response)
            return response

        return handle_request


def create_router(
    tag: str, error_status_codes: tuple[int, ...] = (401, 403, 404, 409, 413, 422)
) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=ApiRoute,
        responses=describe_errors(*error_status_codes, 500, 503),
        generate_unique_id_function=lambda route: route.name,
    )
