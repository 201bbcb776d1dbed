from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, func, select, true

from tickmark.evidence.models import Evidence
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.sync.records import select_records
from tickmark.tasks.models import Task, TaskEvent
from tickmark.tasks.schemas import TaskDetail, TaskRecord


def build_task_detail_filter(
    access: Access, model: type[TaskEvent] | type[Evidence]
) -> ColumnElement[bool]:
    """Select the history or evidence rows that the caller may read."""
    if access.has_permission(Action.READ_ANY_TASK_DETAIL):
        return true()
    return exists().where(Task.id == model.task_id, Task.assignee_id == access.user.id)


def list_tasks(access: Access) -> Sequence[Task]:
    query = select_records(access, Task).order_by(Task.due_date, Task.created_at)
    return access.session.scalars(query).all()


def count_evidence(access: Access, task: Task) -> int:
    query = select(func.count()).where(Evidence.task_id == task.id)
    return access.session.execute(query).scalar_one()


def get_task_detail(access: Access, task: Task) -> TaskDetail:
    events = access.session.scalars(
        select(TaskEvent)
        .where(TaskEvent.task_id == task.id, build_task_detail_filter(access, TaskEvent))
        .order_by(TaskEvent.sequence)
    ).all()
    evidence = access.session.scalars(
        select(Evidence)
        .where(Evidence.task_id == task.id, build_task_detail_filter(access, Evidence))
        .order_by(Evidence.uploaded_at)
    ).all()
    record = TaskRecord.model_validate(task)
    return TaskDetail(**record.model_dump(), events=events, evidence=evidence)
