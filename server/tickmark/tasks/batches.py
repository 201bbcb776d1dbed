"""Create or change many tasks in one request."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import insert, or_, select

from tickmark.activity.models import ActivityType
from tickmark.activity.service import log_activity
from tickmark.clock import get_now
from tickmark.database import match_any
from tickmark.organisations.access import Access
from tickmark.sync.merge import build_change
from tickmark.sync.models import ChangeLogEntry
from tickmark.sync.records import build_not_found_error, require_unused_ids, select_records
from tickmark.tasks.models import Task, TaskEvent, TaskEventType, TaskStatus
from tickmark.tasks.schemas import BatchUpdateCounts, TaskBatchUpdate, TaskCreate
from tickmark.tasks.service import (
    check_assignees,
    check_new_tasks,
    log_details_again,
    merge_task_fields,
)


def create_tasks(access: Access, bodies: Sequence[TaskCreate]) -> None:
    check_new_tasks(access, bodies)
    # One created_at for the batch, which devices use to keep its tasks together in a list.
    task_values = {"created_by": access.user.id, "created_at": get_now()}
    task_rows = [body.model_dump(exclude={"event_id"}) | task_values for body in bodies]
    event_values = {
        "event_type": TaskEventType.CREATED,
        "by_user_id": access.user.id,
        "client_time": access.client_time,
    }
    event_rows = [{"id": body.event_id, "task_id": body.id} | event_values for body in bodies]
    _insert_rows(access, Task, task_rows)
    _insert_rows(access, TaskEvent, event_rows)
    # One entry for the batch, which would otherwise fill many pages of the log.
    first_task = access.session.get_one(Task, bodies[0].id)
    changes = [build_change("task_count", None, len(bodies))]
    log_activity(access, ActivityType.BATCH_CREATED, first_task, changes)


def _insert_rows(
    access: Access, model: type[Task] | type[TaskEvent], rows: list[dict[str, Any]]
) -> None:
    # With RETURNING, SQLAlchemy sends one statement per page, not one per row.
    access.session.execute(
        insert(model).values(org_id=access.org_id).returning(model.id),
        rows,
        execution_options={"insertmanyvalues_page_size": len(rows), "render_nulls": True},
    )


def update_tasks(access: Access, body: TaskBatchUpdate) -> BatchUpdateCounts:
    new_values = body.model_dump(exclude_unset=True)
    target_by_id = {target.id: target for target in body.tasks}
    require_unused_ids(access.session, *(target.event_id for target in body.tasks))
    _refuse_foreign_ids(access, list(target_by_id))
    query = select_records(access, Task).where(Task.id == match_any(target_by_id))
    tasks = [task for task in access.session.scalars(query) if _is_changeable(task, new_values)]
    if "assignee_id" in new_values:
        check_assignees(access, [body.assignee_id])
        moved_ids = [task.id for task in tasks if task.assignee_id != body.assignee_id]
        log_details_again(access, moved_ids)

    updated_count = 0
    for task in tasks:
        target = target_by_id[task.id]
        if merge_task_fields(access, task, new_values, target.base_values, target.event_id):
            updated_count += 1
    skipped_count = len(target_by_id) - len(tasks)
    return BatchUpdateCounts(updated_count=updated_count, skipped_count=skipped_count)


def _is_changeable(task: Task, new_values: Mapping[str, Any]) -> bool:
    if "assignee_id" in new_values:
        return not task.is_locked
    return task.status != TaskStatus.ACCEPTED


def _refuse_foreign_ids(access: Access, task_ids: list[UUID]) -> None:
    """An id that no record has passes: the creation of its task may have been refused."""
    query = select(ChangeLogEntry.record_id).where(
        ChangeLogEntry.record_id == match_any(task_ids),
        or_(
            ChangeLogEntry.org_id != access.org_id,
            ChangeLogEntry.record_type != Task.__tablename__,
        ),
    )
    if foreign_id := access.session.scalar(query.limit(1)):
        raise build_not_found_error(Task, foreign_id)
