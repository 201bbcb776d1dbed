"""The task state machine. The order of the checks is part of the API: the app mirrors it."""

from uuid import uuid4

from tickmark.activity.models import ActivityType
from tickmark.activity.service import log_activity
from tickmark.errors import ApiError, ErrorCode
from tickmark.organisations.access import Access
from tickmark.organisations.permissions import Action
from tickmark.sync.merge import build_change, merge_fields
from tickmark.sync.records import require_unused_ids
from tickmark.tasks.history import add_event, add_merge_events
from tickmark.tasks.models import Task, TaskEventType, TaskStatus
from tickmark.tasks.queries import count_evidence
from tickmark.tasks.recurrence import create_next_occurrence
from tickmark.tasks.schemas import TaskTransition

ASSIGNEE_STATUSES = {TaskStatus.IN_PROGRESS, TaskStatus.SUBMITTED}
REVIEW_STATUSES = {TaskStatus.ACCEPTED, TaskStatus.REJECTED}
ALLOWED_TRANSITIONS = {
    (TaskStatus.OPEN, TaskStatus.IN_PROGRESS),
    (TaskStatus.IN_PROGRESS, TaskStatus.SUBMITTED),
    (TaskStatus.REJECTED, TaskStatus.SUBMITTED),
    (TaskStatus.SUBMITTED, TaskStatus.ACCEPTED),
    (TaskStatus.SUBMITTED, TaskStatus.REJECTED),
}


def is_acting_assignee(access: Access, task: Task) -> bool:
    return task.assignee_id == access.user.id and access.has_permission(Action.BE_ASSIGNEE)


def transition_task(access: Access, task: Task, body: TaskTransition) -> None:
    _check_transition(access, task, body)
    require_unused_ids(access.session, body.event_id)
    add_event(
        access,
        task,
        TaskEventType.TRANSITION,
        body.event_id,
        from_status=task.status,
        to_status=body.to_status,
        comment=body.comment or None,
    )
    changes = [build_change("status", task.status, body.to_status)]
    if body.comment:
        changes.append(build_change("comment", None, body.comment))
    log_activity(access, ActivityType.FIELDS_CHANGED, task, changes)
    task.status = body.to_status
    if body.to_status == TaskStatus.SUBMITTED:
        task.submission_event_id = body.event_id
        task.submitted_by = access.user.id
        if body.root_cause:
            result = merge_fields(task, {"root_cause": body.root_cause}, {})
            add_merge_events(access, task, result, uuid4())
    if body.to_status == TaskStatus.ACCEPTED:
        create_next_occurrence(access, task)
    access.session.flush()


def _check_transition(access: Access, task: Task, body: TaskTransition) -> None:
    to_status = body.to_status
    if to_status in ASSIGNEE_STATUSES and not is_acting_assignee(access, task):
        message = f"status={to_status} requires the assignee, with action={Action.BE_ASSIGNEE}"
        raise ApiError(ErrorCode.ROLE_FORBIDDEN, message)
    if to_status in REVIEW_STATUSES:
        access.require_permission(Action.REVIEW_TASKS)
    if (task.status, to_status) not in ALLOWED_TRANSITIONS:
        message = f"task_id={task.id} cannot go from status={task.status} to status={to_status}"
        raise ApiError(ErrorCode.INVALID_TRANSITION, message)
    if to_status in REVIEW_STATUSES:
        _check_review(access, task, body)
    if to_status == TaskStatus.SUBMITTED and count_evidence(access, task) == 0:
        message = f"task_id={task.id} has evidence_count=0; status=submitted requires at least 1"
        raise ApiError(ErrorCode.EVIDENCE_REQUIRED, message)
    has_root_cause = bool(body.root_cause or task.root_cause)
    if to_status == TaskStatus.SUBMITTED and task.finding_id and not has_root_cause:
        message = f"task_id={task.id} is a corrective task; status=submitted requires root_cause"
        raise ApiError(ErrorCode.ROOT_CAUSE_REQUIRED, message)


def _check_review(access: Access, task: Task, body: TaskTransition) -> None:
    if access.user.id in (task.assignee_id, task.submitted_by):
        message = f"user_id={access.user.id} is the assignee or submitter of task_id={task.id}"
        raise ApiError(ErrorCode.SELF_REVIEW, message)
    if body.submission_event_id != task.submission_event_id:
        raise ApiError(
            ErrorCode.SUBMISSION_CHANGED,
            f"submission_event_id={body.submission_event_id} is not the current submission"
            f" of task_id={task.id}",
        )
    if body.to_status == TaskStatus.REJECTED and not body.comment:
        raise ApiError(ErrorCode.COMMENT_REQUIRED, "status=rejected requires a non-blank comment")
