from collections.abc import Collection, Mapping, Sequence
from datetime import date
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import text

from tickmark.activity.service import create_record, delete_record
from tickmark.audits.task_rules import check_corrective_deletion, check_corrective_link
from tickmark.clock import get_local_date, get_now
from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode, build_validation_error
from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import delete_files_after_commit
from tickmark.members.models import Member
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.schemas import remove_duplicates
from tickmark.standards.models import Requirement
from tickmark.sync.merge import merge_fields
from tickmark.sync.records import (
    log_records_again,
    require_all_found,
    require_records,
    require_unused_ids,
    select_records,
)
from tickmark.tasks.history import add_event, add_merge_events
from tickmark.tasks.models import Task, TaskEvent, TaskEventType, TaskStatus
from tickmark.tasks.recurrence import create_next_occurrence, find_next_occurrence
from tickmark.tasks.schemas import (
    MAX_LINKED_REQUIREMENT_COUNT,
    CommentCreate,
    TaskCreate,
    TaskUpdate,
)

_UNLINK_STATEMENT = text("""
    UPDATE tasks
    SET updated_at = :now,
        requirement_ids = ARRAY(
            SELECT link.id
            FROM unnest(tasks.requirement_ids) WITH ORDINALITY AS link (id, position)
            WHERE EXISTS (SELECT FROM requirements WHERE requirements.id = link.id)
            ORDER BY link.position
        )
    WHERE org_id = :org_id AND cardinality(requirement_ids) > (
        SELECT count(*) FROM requirements WHERE requirements.id = ANY(tasks.requirement_ids)
    )
""")


def check_new_tasks(access: Access, bodies: Sequence[TaskCreate]) -> None:
    new_ids = [new_id for body in bodies for new_id in (body.id, body.event_id)]
    require_unused_ids(access.session, *new_ids)
    check_assignees(access, {body.assignee_id for body in bodies})
    requirement_ids = {linked_id for body in bodies for linked_id in body.requirement_ids}
    require_records(access, Requirement, list(requirement_ids))
    _check_due_date(access, min(body.due_date for body in bodies))


def create_task(access: Access, body: TaskCreate) -> Task:
    check_new_tasks(access, [body])
    task = Task(**body.model_dump(exclude={"event_id"}), created_by=access.user.id)
    create_record(access, task)
    add_event(access, task, TaskEventType.CREATED, body.event_id)
    return task


def update_task(access: Access, task: Task, body: TaskUpdate) -> None:
    require_unused_ids(access.session, body.event_id)
    new_values = body.get_new_values()
    if new_values.get("assignee_id", task.assignee_id) != task.assignee_id:
        if task.is_locked:
            message = f"task_id={task.id} has status={task.status}, which locks assignee_id"
            raise ApiError(ErrorCode.ASSIGNEE_LOCKED, message)
        check_assignees(access, [body.assignee_id])
        log_details_again(access, [task.id])
    check_corrective_link(access, task, new_values.get("requirement_ids", task.requirement_ids))
    require_records(access, Requirement, new_values.get("requirement_ids", []))
    old_requirement_ids, old_recurrence = task.requirement_ids, task.recurrence
    merge_task_fields(access, task, new_values, body.base_values, body.event_id)
    if task.status == TaskStatus.ACCEPTED:
        added_ids = [item for item in task.requirement_ids if item not in old_requirement_ids]
        _link_later_occurrences(access, task, added_ids)
        # An offline edit that sets the recurrence can arrive after the acceptance.
        if task.recurrence and not old_recurrence and not find_next_occurrence(access, task):
            create_next_occurrence(access, task)
    access.session.flush()


def _link_later_occurrences(access: Access, task: Task, requirement_ids: list[UUID]) -> None:
    """A requirement linked only to an accepted occurrence would stay compliant after a lapse."""
    previous_task = task
    while requirement_ids and (occurrence := find_next_occurrence(access, previous_task)):
        linked_ids = remove_duplicates([*occurrence.requirement_ids, *requirement_ids])
        if len(linked_ids) > MAX_LINKED_REQUIREMENT_COUNT:
            problem = f"exceeds {MAX_LINKED_REQUIREMENT_COUNT} items in task_id={occurrence.id}"
            raise build_validation_error({"requirementIds": problem})
        merge_task_fields(access, occurrence, {"requirement_ids": linked_ids}, {}, uuid4())
        previous_task = occurrence


def merge_task_fields(
    access: Access,
    task: Task,
    new_values: Mapping[str, Any],
    base_values: Mapping[str, Any],
    event_id: UUID,
) -> bool:
    """Write `new_values` and their history. Return whether any field changed."""
    old_schedule = (task.due_date, task.recurrence)
    result = merge_fields(task, new_values, base_values)
    if (task.due_date, task.recurrence) != old_schedule:
        task.anchor_date = None
    add_merge_events(access, task, result, event_id)
    return bool(result.changes)


def add_comment(access: Access, task: Task, body: CommentCreate) -> TaskEvent:
    require_unused_ids(access.session, body.event_id)
    event = add_event(access, task, TaskEventType.COMMENT, body.event_id, comment=body.comment)
    access.session.flush()
    return event


def delete_task(access: Access, task: Task, storage_directory: Path) -> None:
    check_corrective_deletion(access, task)
    delete_files_after_commit(access.session, storage_directory, Evidence.task_id == task.id)
    next_occurrence, previous_task_id = find_next_occurrence(access, task), task.previous_task_id
    delete_record(access, task)
    # The series stays linked. previous_task_id is unique, so the deletion comes first.
    if next_occurrence and previous_task_id:
        next_occurrence.previous_task_id = previous_task_id


def unlink_deleted_requirements(access: Access) -> None:
    access.session.execute(_UNLINK_STATEMENT, {"org_id": access.org_id, "now": get_now()})


def check_assignees(access: Access, user_ids: Collection[UUID]) -> None:
    query = select_records(access, Member).where(Member.id == match_any(user_ids))
    members = access.session.scalars(query).all()
    require_all_found(Member, user_ids, (member.id for member in members))
    for member in members:
        if not member.has_permission(Action.BE_ASSIGNEE):
            message = f"assignee_id={member.id} has status={member.status} and role={member.role}"
            raise ApiError(ErrorCode.INVALID_ASSIGNEE, message)


def _check_due_date(access: Access, due_date: date) -> None:
    # A task written offline is validated against the date on which it was written.
    now = get_now()
    written_at = min(access.client_time or now, now)
    creation_date = get_local_date(written_at, access.organisation.time_zone)
    if due_date < creation_date:
        message = f"due_date={due_date} is before creation_date={creation_date}"
        raise ApiError(ErrorCode.DUE_DATE_IN_PAST, message)


def log_details_again(access: Access, task_ids: list[UUID]) -> None:
    """Move history and evidence from the previous assignee's devices to the new one's."""
    for model in (TaskEvent, Evidence):
        log_records_again(access.session, model, model.task_id == match_any(task_ids))
