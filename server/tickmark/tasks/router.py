from tickmark.organisations.access import OrganisationAccess, RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.routing import MAX_BODY_BYTES_KEY, MEBIBYTE, PathId, create_router
from tickmark.settings import AppSettings
from tickmark.sync.records import get_record
from tickmark.tasks import batches, queries, service, transitions
from tickmark.tasks.models import Task
from tickmark.tasks.schemas import (
    BatchCreateCounts,
    BatchUpdateCounts,
    CommentCreate,
    TaskBatchCreate,
    TaskBatchUpdate,
    TaskCreate,
    TaskDetail,
    TaskEventRecord,
    TaskRecord,
    TaskTransition,
    TaskUpdate,
)

router = create_router("tasks")


@router.get("/orgs/{id}/tasks")
def list_tasks(access: OrganisationAccess) -> list[TaskRecord]:
    return [TaskRecord.model_validate(task) for task in queries.list_tasks(access)]


@router.post("/orgs/{id}/tasks", status_code=201)
def create_task(access: OrganisationAccess, body: TaskCreate) -> TaskRecord:
    access.require_permission(Action.EDIT_TASKS)
    return TaskRecord.model_validate(service.create_task(access, body))


@router.post(
    "/orgs/{id}/tasks/batch", status_code=201, openapi_extra={MAX_BODY_BYTES_KEY: 10 * MEBIBYTE}
)
def create_tasks(access: OrganisationAccess, body: TaskBatchCreate) -> BatchCreateCounts:
    """Create all of the tasks, or none."""
    access.require_permission(Action.EDIT_TASKS)
    batches.create_tasks(access, body.tasks)
    return BatchCreateCounts(created_count=len(body.tasks))


@router.patch("/orgs/{id}/tasks/batch")
def update_tasks(access: OrganisationAccess, body: TaskBatchUpdate) -> BatchUpdateCounts:
    """Deleted and accepted tasks are skipped. With `assigneeId`, so are submitted ones."""
    access.require_permission(Action.EDIT_TASKS)
    return batches.update_tasks(access, body)


@router.get("/tasks/{id}")
def get_task(access: RecordAccess, task_id: PathId) -> TaskDetail:
    """`events` and `evidence` are empty for a caller who may not read them."""
    return queries.get_task_detail(access, get_record(access, Task, task_id))


@router.patch("/tasks/{id}")
def update_task(access: RecordAccess, task_id: PathId, body: TaskUpdate) -> TaskRecord:
    access.require_permission(Action.EDIT_TASKS)
    task = get_record(access, Task, task_id)
    service.update_task(access, task, body)
    return TaskRecord.model_validate(task)


@router.delete("/tasks/{id}", status_code=204)
def delete_task(access: RecordAccess, settings: AppSettings, task_id: PathId) -> None:
    access.require_permission(Action.EDIT_TASKS)
    service.delete_task(access, get_record(access, Task, task_id), settings.storage_directory)


@router.post("/tasks/{id}/transition")
def transition_task(access: RecordAccess, task_id: PathId, body: TaskTransition) -> TaskRecord:
    task = get_record(access, Task, task_id)
    transitions.transition_task(access, task, body)
    return TaskRecord.model_validate(task)


@router.post("/tasks/{id}/comments", status_code=201)
def add_comment(access: RecordAccess, task_id: PathId, body: CommentCreate) -> TaskEventRecord:
    task = get_record(access, Task, task_id)
    if task.assignee_id != access.user.id:
        access.require_permission(Action.COMMENT_ON_ANY_TASK)
    return TaskEventRecord.model_validate(service.add_comment(access, task, body))
