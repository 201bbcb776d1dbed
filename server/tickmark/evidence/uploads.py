"""Receives an upload without holding a database connection."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import DBAPIError

from tickmark.accounts.authentication import VerifiedAuthSessionId
from tickmark.errors import ApiError, ErrorCode
from tickmark.evidence.file_types import check_not_encrypted, detect_mime_type
from tickmark.evidence.schemas import EvidenceForm
from tickmark.evidence.storage import delete_file, get_file_path, write_file
from tickmark.routing import MEBIBYTE, receive_form
from tickmark.settings import AppSettings

MAX_FILE_BYTES = 25 * MEBIBYTE


@dataclass(frozen=True)
class Upload:
    form: EvidenceForm
    mime_type: str
    sha256: str
    storage_key: UUID


def _check_file(file: UploadFile) -> str:
    """Return the MIME type of an acceptable file."""
    if not file.size:
        raise ApiError(ErrorCode.EMPTY_FILE, "file has size_bytes=0")
    if file.size > MAX_FILE_BYTES:
        message = f"size_bytes={file.size} exceeds max_file_bytes={MAX_FILE_BYTES}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    mime_type = detect_mime_type(file.file)
    if mime_type is None:
        check_not_encrypted(file.file)
        message = "the content of file is not a supported image, PDF or Office document"
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message)
    return mime_type


async def _receive_upload(
    request: Request, settings: AppSettings, _auth_session_id: VerifiedAuthSessionId
) -> AsyncIterator[Upload]:
    storage_key = uuid4()
    path = get_file_path(settings.storage_directory, storage_key)
    async with receive_form(request, EvidenceForm) as form:
        mime_type = await run_in_threadpool(_check_file, form.file)
        try:
            yield Upload(form, mime_type, await write_file(path, form.file), storage_key)
        except Exception as error:
            # After a lost connection the commit may have succeeded, so the file must stay.
            if not (isinstance(error, DBAPIError) and error.connection_invalidated):
                await run_in_threadpool(delete_file, path)
            raise


# Declare it before the route's access parameter: the transaction then starts after the file is
# on disk, and a refusal, a replay or a failed commit deletes the file.
ReceivedUpload = Annotated[Upload, Depends(_receive_upload, scope="function")]
