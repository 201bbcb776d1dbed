from anyio import CapacityLimiter, to_thread
from fastapi import Request

from tickmark.accounts.authentication import VerifiedAuthSessionId
from tickmark.errors import ErrorCode, describe_errors
from tickmark.imports.schemas import ImportPreview, PreviewForm
from tickmark.imports.service import preview_file
from tickmark.imports.table import MAX_FILE_BYTES
from tickmark.routing import create_router, describe_upload, receive_form

router = create_router("imports", (401, 413, 422))

# Bounds the memory that simultaneous previews take in one process.
PARSER_LIMITER = CapacityLimiter(2)


@router.post(
    "/imports/preview",
    responses=describe_errors(415),
    openapi_extra=describe_upload(PreviewForm, MAX_FILE_BYTES, ErrorCode.IMPORT_TOO_LARGE),
)
async def preview_import(
    request: Request, _auth_session_id: VerifiedAuthSessionId
) -> ImportPreview:
    """Read requirements from an XLSX, CSV or TSV file, and store nothing."""
    async with receive_form(request, PreviewForm) as form:
        return await to_thread.run_sync(preview_file, form, limiter=PARSER_LIMITER)
