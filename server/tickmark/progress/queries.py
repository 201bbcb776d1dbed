"""Requirement status and its aggregates, as SQL.

The aggregates take two parallel arrays: `org_ids`, and `local_dates` with today's date in each
organisation. They evaluate a lateral subquery per organisation, which keeps each hash table small
and the date a constant. Status is never stored, because it changes at midnight without a write.
"""

from datetime import date, timedelta
from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Date,
    Select,
    Subquery,
    Uuid,
    bindparam,
    case,
    column,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.sql.selectable import LateralFromClause

from tickmark.audits.models import Audit, AuditStatus, Finding, Severity
from tickmark.progress.schemas import RequirementStatus
from tickmark.standards.models import Requirement, Standard
from tickmark.tasks.models import Task, TaskStatus
from tickmark.training.models import TrainingSession


class _Effect(IntEnum):
    """What a task means for its requirements. The highest effect of any task decides."""

    # An unfinished occurrence of a recurring task does not hold back compliance.
    NEUTRAL = 0
    ACCEPTED = 1
    OUTSTANDING = 2
    FAILING = 3


_organisations = (
    func.unnest(
        bindparam("org_ids", type_=ARRAY(Uuid)), bindparam("local_dates", type_=ARRAY(Date))
    )
    .table_valued(column("org_id", Uuid), column("today", Date))
    .render_derived("local_dates")
)

_is_accepted = Task.status == TaskStatus.ACCEPTED
_is_submitted = Task.status == TaskStatus.SUBMITTED


def _select_statuses(org_id: ColumnElement[UUID], today: ColumnElement[date]) -> Subquery:
    effect = case(
        (_is_accepted, _Effect.ACCEPTED.value),
        (or_(Task.status == TaskStatus.REJECTED, Task.due_date < today), _Effect.FAILING.value),
        (Task.previous_task_id.is_(None), _Effect.OUTSTANDING.value),
        else_=_Effect.NEUTRAL.value,
    )
    links = (
        select(func.unnest(Task.requirement_ids).label("requirement_id"), effect.label("effect"))
        .where(Task.org_id == org_id)
        .correlate_except(Task)
        .subquery("links")
    )
    effects = (
        select(links.c.requirement_id, func.max(links.c.effect).label("effect"))
        .group_by(links.c.requirement_id)
        .subquery("effects")
    )
    requirements = (
        select(Requirement.id, Requirement.standard_id, Requirement.applicable)
        .where(Requirement.org_id == org_id)
        .correlate_except(Requirement)
        .subquery("scoped_requirements")
    )
    open_major_findings = (
        select(Finding.requirement_id)
        .outerjoin(Task, Task.id == Finding.corrective_task_id)
        .where(
            Finding.org_id == org_id, Finding.severity == Severity.MAJOR, _is_accepted.is_not(True)
        )
        .correlate_except(Finding, Task)
    )
    status = case(
        (requirements.c.id.in_(open_major_findings), RequirementStatus.NON_COMPLIANT.value),
        (effects.c.effect == _Effect.FAILING.value, RequirementStatus.NON_COMPLIANT.value),
        (effects.c.effect == _Effect.ACCEPTED.value, RequirementStatus.COMPLIANT.value),
        (effects.c.effect.is_not(None), RequirementStatus.IN_PROGRESS.value),
        else_=RequirementStatus.NOT_STARTED.value,
    )
    # Every link has a requirement, so FULL JOIN gives the rows of a LEFT JOIN. With OFFSET 0, which
    # keeps outer filters from simplifying it, it rules out a nested loop: that is quadratic, and
    # the planner picks it after an import, while statistics are stale.
    return (
        select(requirements, status.label("status"))
        .join_from(requirements, effects, effects.c.requirement_id == requirements.c.id, full=True)
        .offset(literal_column("0"))
        .subquery("statuses")
    )


_statuses = _select_statuses(bindparam("org_id", type_=Uuid), bindparam("today", type_=Date))

# One row per requirement of `standard_id`. Takes one `org_id` and its date, `today`.
REQUIREMENT_STATUS_QUERY = select(_statuses.c.id, _statuses.c.status).where(
    _statuses.c.standard_id == bindparam("standard_id")
)


def _select_status_counts() -> LateralFromClause:
    statuses = _select_statuses(_organisations.c.org_id, _organisations.c.today)
    return (
        select(statuses.c.standard_id, statuses.c.status, func.count().label("requirement_count"))
        .where(statuses.c.applicable)
        .group_by(statuses.c.standard_id, statuses.c.status)
        .lateral("organisation_status_counts")
    )


def _select_first_as_json(query: Select[Any]) -> ColumnElement[Any]:
    row = query.correlate(_organisations).limit(literal_column("1")).subquery()
    return select(func.to_jsonb(row.table_valued(), type_=JSONB)).scalar_subquery()


_next_audit = _select_first_as_json(
    select(Audit.id, Audit.title, Audit.start_date, Audit.end_date)
    .where(
        Audit.org_id == _organisations.c.org_id,
        Audit.status != AuditStatus.CLOSED,
        Audit.end_date >= _organisations.c.today,
    )
    .order_by(Audit.start_date, Audit.id)
)

_training_end = TrainingSession.date + literal(timedelta(minutes=1)) * TrainingSession.duration_min
_next_training = _select_first_as_json(
    select(TrainingSession.id, TrainingSession.topic, TrainingSession.date)
    .where(TrainingSession.org_id == _organisations.c.org_id, _training_end > bindparam("now"))
    .order_by(TrainingSession.date, TrainingSession.id)
)


def _select_overview() -> LateralFromClause:
    return (
        select(
            func.count().filter(~_is_submitted).label("open_count"),
            func.count().filter(Task.due_date < _organisations.c.today).label("overdue_count"),
            func.count().filter(_is_submitted).label("awaiting_review_count"),
            _next_audit.label("next_audit"),
            _next_training.label("next_training"),
        )
        .where(Task.org_id == _organisations.c.org_id, ~_is_accepted)
        .correlate_except(Task)
        .lateral("organisation_overview")
    )


def _evaluate_per_organisation(subquery: LateralFromClause, name: str) -> CTE:
    """MATERIALIZED, so that no join evaluates `subquery` again for each standard."""
    query = select(_organisations.c.org_id, subquery).join_from(_organisations, subquery, true())
    return query.cte(name).prefix_with("MATERIALIZED")


_status_counts = _evaluate_per_organisation(_select_status_counts(), "status_counts")
_overviews = _evaluate_per_organisation(_select_overview(), "overviews")

# One row per standard, or one row with a null standard_id for an organisation without any.
# Also takes the instant `now`.
PROGRESS_QUERY = (
    select(
        _overviews,
        Standard.id.label("standard_id"),
        Standard.code,
        Standard.title,
        *(
            func.coalesce(
                func.max(_status_counts.c.requirement_count).filter(
                    _status_counts.c.status == status.value
                ),
                0,
            ).label(f"{status}_count")
            for status in RequirementStatus
        ),
    )
    .outerjoin_from(_overviews, Standard, Standard.org_id == _overviews.c.org_id)
    .outerjoin(_status_counts, _status_counts.c.standard_id == Standard.id)
    .group_by(*_overviews.c, Standard.id)
    .order_by(Standard.created_at)
)
