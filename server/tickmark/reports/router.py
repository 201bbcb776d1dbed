from typing import Annotated, Any
from urllib.parse import quote
from uuid import UUID

from fastapi import Depends, Query, Response
from fastapi.responses import HTMLResponse, StreamingResponse
from starlette.background import BackgroundTask

from tickmark.audits.models import Audit, AuditStatus
from tickmark.evidence.file_types import MIME_TYPE_BY_ZIP_DIRECTORY
from tickmark.organisations.access import RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.reports.archive import generate_archive, summarise_archive
from tickmark.reports.archive_plan import ArchivePlan, plan_archive
from tickmark.reports.audit_report import render_audit_report
from tickmark.reports.context import ReportContext, load_context
from tickmark.reports.file_names import build_download_name
from tickmark.reports.gap_report import load_gap_report
from tickmark.reports.schemas import ArchiveSummary
from tickmark.reports.training_record import render_training_record
from tickmark.routing import PathId, create_router
from tickmark.settings import AppSettings
from tickmark.standards.models import Standard
from tickmark.sync.records import get_record
from tickmark.training.models import TrainingSession

router = create_router("reports", (401, 403, 404, 422))

XLSX_MIME_TYPE = MIME_TYPE_BY_ZIP_DIRECTORY["xl/"]
ZIP_MIME_TYPE = "application/zip"


def _authorise_report(access: RecordAccess) -> ReportContext:
    access.require_permission(Action.READ_REPORTS)
    return load_context(access)


AuthorisedContext = Annotated[ReportContext, Depends(_authorise_report)]


def _plan_requested_archive(
    access: RecordAccess,
    context: AuthorisedContext,
    settings: AppSettings,
    standard_id: PathId,
    chapter_id: Annotated[UUID | None, Query(alias="chapterId")] = None,
) -> ArchivePlan:
    standard = get_record(access, Standard, standard_id)
    return plan_archive(access, context, standard, chapter_id, settings.storage_directory)


RequestedArchive = Annotated[ArchivePlan, Depends(_plan_requested_archive)]


def _describe_file(mime_type: str) -> dict[str, Any]:
    content = {mime_type: {"schema": {"type": "string", "format": "binary"}}}
    return {"response_class": Response, "responses": {200: {"content": content}}}


def _build_headers(file_name: str) -> dict[str, str]:
    return {
        "Cache-Control": "no-store",
        "Content-Disposition": f"attachment; filename*=utf-8''{quote(file_name)}",
        "X-Content-Type-Options": "nosniff",
    }


@router.get("/audits/{id}/report.html", **_describe_file("text/html"))
def get_audit_report(
    access: RecordAccess, context: AuthorisedContext, audit_id: PathId
) -> Response:
    """A self-contained A4 page, marked as a draft until the audit is closed."""
    audit = get_record(access, Audit, audit_id)
    title = "Audit report" if audit.status == AuditStatus.CLOSED else "Draft audit report"
    headers = _build_headers(build_download_name(title, audit.title, context.today, ".html"))
    return HTMLResponse(render_audit_report(access, context, audit), headers=headers)


@router.get("/training-sessions/{id}/report.html", **_describe_file("text/html"))
def get_training_record(
    access: RecordAccess, context: AuthorisedContext, session_id: PathId
) -> Response:
    """A self-contained A4 page."""
    training = get_record(access, TrainingSession, session_id)
    file_name = build_download_name("Training record", training.topic, context.today, ".html")
    html = render_training_record(access, context, training)
    return HTMLResponse(html, headers=_build_headers(file_name))


@router.get("/standards/{id}/gap-report.xlsx", **_describe_file(XLSX_MIME_TYPE))
def get_gap_report(
    access: RecordAccess, context: AuthorisedContext, standard_id: PathId
) -> Response:
    standard = get_record(access, Standard, standard_id)
    file_name = build_download_name("Gap report", standard.code, context.today, ".xlsx")
    content = load_gap_report(access, context, standard)
    return StreamingResponse(content, headers=_build_headers(file_name), media_type=XLSX_MIME_TYPE)


@router.get("/standards/{id}/evidence-archive")
def get_archive_summary(plan: RequestedArchive) -> ArchiveSummary:
    """The current name, size and counts of evidence-archive.zip."""
    return summarise_archive(plan)


@router.get("/standards/{id}/evidence-archive.zip", **_describe_file(ZIP_MIME_TYPE))
def download_archive(plan: RequestedArchive) -> Response:
    """Accepted evidence, index.html and SHA256SUMS. The length is not known in advance."""
    # The request's transaction ends when this function returns, before the first chunk is read.
    headers = _build_headers(plan.file_name) | {"X-Accel-Buffering": "no"}
    chunks = generate_archive(plan)
    # After a cancelled download, the open file would otherwise wait for the garbage collector.
    cleanup = BackgroundTask(chunks.close)
    return StreamingResponse(chunks, headers=headers, media_type=ZIP_MIME_TYPE, background=cleanup)
