from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from tickmark.activity.service import create_record, delete_record
from tickmark.errors import ApiError, ErrorCode
from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import delete_files_after_commit
from tickmark.evidence.uploads import Upload
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.sync.records import get_record, require_unused_ids
from tickmark.tasks.history import add_event
from tickmark.tasks.models import Task, TaskEventType
from tickmark.tasks.queries import build_task_detail_filter, count_evidence
from tickmark.tasks.transitions import is_acting_assignee

MAX_EVIDENCE_COUNT = 20


def get_readable_evidence(access: Access, evidence_id: UUID) -> Evidence:
    evidence = get_record(access, Evidence, evidence_id)
    readable_id = select(Evidence.id).where(
        Evidence.id == evidence_id, build_task_detail_filter(access, Evidence)
    )
    if not access.session.scalar(readable_id):
        message = f"role={access.role} reads only the evidence of its own tasks"
        raise ApiError(ErrorCode.ROLE_FORBIDDEN, message)
    return evidence


def add_evidence(access: Access, task: Task, upload: Upload) -> Evidence:
    form = upload.form
    _check_evidence_editable(access, task)
    if count_evidence(access, task) >= MAX_EVIDENCE_COUNT:
        message = f"task_id={task.id} has reached max_evidence_count={MAX_EVIDENCE_COUNT}"
        raise ApiError(ErrorCode.EVIDENCE_LIMIT_REACHED, message)
    require_unused_ids(access.session, form.id, form.event_id)
    evidence = Evidence(
        id=form.id,
        task_id=task.id,
        file_name=form.file_name,
        mime_type=upload.mime_type,
        size_bytes=form.file.size,
        sha256=upload.sha256,
        storage_key=upload.storage_key,
        uploaded_by=access.user.id,
    )
    create_record(access, evidence)
    add_event(access, task, TaskEventType.EVIDENCE_ADDED, form.event_id, file_name=form.file_name)
    return evidence


def remove_evidence(
    access: Access, evidence: Evidence, event_id: UUID, storage_directory: Path
) -> None:
    task = get_record(access, Task, evidence.task_id)
    _check_evidence_editable(access, task)
    require_unused_ids(access.session, event_id)
    delete_files_after_commit(access.session, storage_directory, Evidence.id == evidence.id)
    delete_record(access, evidence)
    add_event(access, task, TaskEventType.EVIDENCE_REMOVED, event_id, file_name=evidence.file_name)


def _check_evidence_editable(access: Access, task: Task) -> None:
    if not is_acting_assignee(access, task):
        access.require_permission(Action.EDIT_TASKS)
    if task.is_locked:
        message = f"task_id={task.id} has status={task.status}, which locks its evidence"
        raise ApiError(ErrorCode.EVIDENCE_LOCKED, message)
