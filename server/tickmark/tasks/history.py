from typing import Any
from uuid import UUID, uuid4

from tickmark.activity.service import log_merge
from tickmark.organisations.access import Access
from tickmark.sync.merge import MergeResult
from tickmark.tasks.models import Task, TaskEvent, TaskEventType


def add_event(
    access: Access, task: Task, event_type: TaskEventType, event_id: UUID, **details: Any
) -> TaskEvent:
    event = TaskEvent(
        id=event_id,
        org_id=access.org_id,
        task_id=task.id,
        event_type=event_type,
        by_user_id=access.user.id,
        client_time=access.client_time,
        **details,
    )
    access.session.add(event)
    return event


def add_merge_events(access: Access, task: Task, result: MergeResult, event_id: UUID) -> None:
    log_merge(access, task, result)
    if result.changes:
        add_event(access, task, TaskEventType.FIELDS_CHANGED, event_id, changes=result.changes)
    if result.conflicts:
        add_event(access, task, TaskEventType.CONFLICT, uuid4(), changes=result.conflicts)
