"""The dates and the occurrences of a recurring task."""

from calendar import monthrange
from datetime import date, timedelta
from itertools import count
from uuid import uuid4

from sqlalchemy import select

from tickmark.clock import get_local_date, get_now
from tickmark.organisations.access import Access
from tickmark.sync.records import insert_record
from tickmark.tasks.history import add_event
from tickmark.tasks.models import Recurrence, Task, TaskEventType

MONTH_COUNT_BY_RECURRENCE = {
    Recurrence.MONTHLY: 1,
    Recurrence.QUARTERLY: 3,
    Recurrence.HALF_YEARLY: 6,
    Recurrence.YEARLY: 12,
}


def get_next_due_date(recurrence: Recurrence, anchor_date: date, after_date: date) -> date:
    """Return the first scheduled date after both `anchor_date` and `after_date`.

    Every date is counted from `anchor_date`, so a short month does not shift the later ones.
    """
    due_dates = (_add_periods(anchor_date, recurrence, index) for index in count(1))
    return next(due_date for due_date in due_dates if due_date > after_date)


def _add_periods(anchor_date: date, recurrence: Recurrence, period_count: int) -> date:
    if recurrence == Recurrence.WEEKLY:
        return anchor_date + timedelta(weeks=period_count)
    month_count = MONTH_COUNT_BY_RECURRENCE[recurrence] * period_count
    year_count, month_index = divmod(anchor_date.month - 1 + month_count, 12)
    year, month = anchor_date.year + year_count, month_index + 1
    return date(year, month, min(anchor_date.day, monthrange(year, month)[1]))


def find_next_occurrence(access: Access, task: Task) -> Task | None:
    return access.session.scalar(select(Task).where(Task.previous_task_id == task.id))


def create_next_occurrence(access: Access, task: Task) -> None:
    """Continue the series of an accepted `task`, if it has one.

    An assignee who has left is kept, so that the occurrence shows as needing a new one.
    """
    if task.recurrence is None:
        return
    anchor_date = task.anchor_date or task.due_date
    today = get_local_date(get_now(), access.organisation.time_zone)
    occurrence = Task(
        org_id=task.org_id,
        requirement_ids=task.requirement_ids,
        title=task.title,
        description=task.description,
        assignee_id=task.assignee_id,
        due_date=get_next_due_date(task.recurrence, anchor_date, max(task.due_date, today)),
        priority=task.priority,
        recurrence=task.recurrence,
        anchor_date=anchor_date,
        previous_task_id=task.id,
        created_by=task.created_by,
    )
    insert_record(access.session, occurrence)
    add_event(access, occurrence, TaskEventType.CREATED, uuid4())
