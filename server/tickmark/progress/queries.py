"""Requirement status and its aggregates, as SQL.

The statements take two parallel arrays: `org_ids`, and `local_dates` with today's date in each
organisation. Status is never stored, because it changes at midnight without a write.
"""

from sqlalchemy import ARRAY, Date, Uuid, and_, any_, bindparam, case, func, or_, select
from sqlalchemy.sql.expression import Grouping

from tickmark.audits.models import Audit, AuditStatus, Finding, Severity
from tickmark.organisations.models import Organisation
from tickmark.progress.schemas import RequirementStatus
from tickmark.standards.models import Requirement, Standard
from tickmark.tasks.models import Task, TaskStatus

_org_ids = bindparam("org_ids", type_=ARRAY(Uuid))
_local_dates = Grouping(bindparam("local_dates", type_=ARRAY(Date)))

_is_accepted = Task.status == TaskStatus.ACCEPTED
_is_rejected = Task.status == TaskStatus.REJECTED
_is_submitted = Task.status == TaskStatus.SUBMITTED
_is_overdue = and_(
    ~_is_accepted, Task.due_date < _local_dates[func.array_position(_org_ids, Task.org_id)]
)

_links = (
    select(
        func.unnest(Task.requirement_ids).label("requirement_id"),
        or_(_is_rejected, _is_overdue).label("is_failing"),
        _is_accepted.label("is_accepted"),
        # An unfinished occurrence of a recurring task does not hold back compliance.
        and_(~_is_accepted, Task.previous_task_id.is_(None)).label("is_outstanding"),
    )
    .where(Task.org_id == any_(_org_ids))
    .subquery("links")
)

_linked_tasks = (
    select(
        _links.c.requirement_id,
        func.bool_or(_links.c.is_failing).label("any_failing"),
        func.bool_or(_links.c.is_accepted).label("any_accepted"),
        func.bool_or(_links.c.is_outstanding).label("any_outstanding"),
    )
    .group_by(_links.c.requirement_id)
    .subquery("linked_tasks")
)

_requirements = (
    select(Requirement.id, Requirement.standard_id, Requirement.applicable)
    .where(Requirement.org_id == any_(_org_ids))
    .subquery("scoped_requirements")
)

_open_major_findings = (
    select(Finding.requirement_id)
    .outerjoin(Task, Task.id == Finding.corrective_task_id)
    .where(
        Finding.org_id == any_(_org_ids),
        Finding.severity == Severity.MAJOR,
        _is_accepted.is_not(True),
    )
)

_status = case(
    (_requirements.c.id.in_(_open_major_findings), RequirementStatus.NON_COMPLIANT.value),
    (_linked_tasks.c.any_failing, RequirementStatus.NON_COMPLIANT.value),
    (
        and_(_linked_tasks.c.any_accepted, ~_linked_tasks.c.any_outstanding),
        RequirementStatus.COMPLIANT.value,
    ),
    (_linked_tasks.c.requirement_id.is_not(None), RequirementStatus.IN_PROGRESS.value),
    else_=RequirementStatus.NOT_STARTED.value,
)

# Every link has a requirement, so FULL JOIN gives the rows of a LEFT JOIN. It rules out a nested
# loop, which is quadratic and which the planner picks after an import, while statistics are stale.
_statuses = (
    select(_requirements, _status.label("status"))
    .join_from(
        _requirements,
        _linked_tasks,
        _linked_tasks.c.requirement_id == _requirements.c.id,
        full=True,
    )
    .cte("statuses")
    .prefix_with("MATERIALIZED")
)

_status_counts = (
    select(
        _statuses.c.standard_id,
        *(
            func.count().filter(_statuses.c.status == status.value).label(status.value)
            for status in RequirementStatus
        ),
    )
    .where(_statuses.c.applicable)
    .group_by(_statuses.c.standard_id)
    .cte("status_counts")
    .prefix_with("MATERIALIZED")
)

_task_counts = (
    select(
        Task.org_id,
        func.count().filter(~_is_submitted).label("open_count"),
        func.count().filter(_is_overdue).label("overdue_count"),
        func.count().filter(_is_submitted).label("awaiting_review_count"),
    )
    .where(Task.org_id == any_(_org_ids), ~_is_accepted)
    .group_by(Task.org_id)
    .cte("task_counts")
    .prefix_with("MATERIALIZED")
)

# One row per requirement of `standard_id`.
REQUIREMENT_STATUS_QUERY = select(_statuses.c.id, _statuses.c.status).where(
    _statuses.c.standard_id == bindparam("standard_id")
)

# One row per standard, or one row with a null standard_id for an organisation without any.
PROGRESS_QUERY = (
    select(
        Organisation.id.label("org_id"),
        Standard.id.label("standard_id"),
        Standard.code,
        Standard.title,
        *(
            func.coalesce(_status_counts.c[status.value], 0).label(f"{status}_count")
            for status in RequirementStatus
        ),
        *(
            func.coalesce(_task_counts.c[name], 0).label(name)
            for name in ("open_count", "overdue_count", "awaiting_review_count")
        ),
    )
    .outerjoin_from(Organisation, Standard, Standard.org_id == Organisation.id)
    .outerjoin(_status_counts, _status_counts.c.standard_id == Standard.id)
    .outerjoin(_task_counts, _task_counts.c.org_id == Organisation.id)
    .where(Organisation.id == any_(_org_ids))
    .order_by(Standard.created_at)
)

# One row per organisation that has an audit which is neither closed nor past its end date.
NEXT_AUDIT_QUERY = (
    select(Audit.org_id, Audit.id, Audit.title, Audit.start_date, Audit.end_date)
    .distinct(Audit.org_id)
    .where(
        Audit.org_id == any_(_org_ids),
        Audit.status != AuditStatus.CLOSED,
        Audit.end_date >= _local_dates[func.array_position(_org_ids, Audit.org_id)],
    )
    .order_by(Audit.org_id, Audit.start_date, Audit.id)
)
