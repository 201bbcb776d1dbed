from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Query, Response
from fastapi.responses import FileResponse

from tickmark.errors import ErrorCode, describe_errors
from tickmark.evidence import service
from tickmark.evidence.models import Evidence
from tickmark.evidence.schemas import EvidenceForm, EvidenceRecord
from tickmark.evidence.storage import get_file_path
from tickmark.evidence.uploads import MAX_FILE_BYTES, ReceivedUpload
from tickmark.organisations.access import RecordAccess
from tickmark.routing import PathId, create_router, describe_upload
from tickmark.settings import AppSettings
from tickmark.sync.records import build_not_found_error, get_record
from tickmark.tasks.models import Task

router = create_router("evidence")


@router.post(
    "/tasks/{id}/evidence",
    status_code=201,
    responses=describe_errors(415),
    openapi_extra=describe_upload(EvidenceForm, MAX_FILE_BYTES, ErrorCode.FILE_TOO_LARGE),
)
def add_evidence(upload: ReceivedUpload, access: RecordAccess, task_id: PathId) -> EvidenceRecord:
    evidence = service.add_evidence(access, get_record(access, Task, task_id), upload)
    return EvidenceRecord.model_validate(evidence)


@router.get(
    "/evidence/{id}/content",
    response_class=Response,
    responses={200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}},
)
def download_evidence(access: RecordAccess, settings: AppSettings, evidence_id: PathId) -> Response:
    evidence = service.get_readable_evidence(access, evidence_id)
    path = get_file_path(settings.storage_directory, evidence.storage_key)
    try:
        stat_result = path.stat()
    except FileNotFoundError:
        # A deletion can commit after this request's snapshot was taken.
        raise build_not_found_error(Evidence, evidence_id) from None
    return FileResponse(
        path,
        stat_result=stat_result,
        media_type=evidence.mime_type,
        filename=evidence.file_name,
        headers={"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"},
    )


@router.delete("/evidence/{id}", status_code=204)
def remove_evidence(
    access: RecordAccess,
    settings: AppSettings,
    evidence_id: PathId,
    event_id: Annotated[UUID | None, Query(alias="eventId")] = None,
) -> None:
    evidence = get_record(access, Evidence, evidence_id)
    service.remove_evidence(access, evidence, event_id or uuid4(), settings.storage_directory)
