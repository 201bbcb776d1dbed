from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Session

from tickmark.clock import get_local_date, get_now
from tickmark.organisations.access import Access
from tickmark.organisations.models import Organisation
from tickmark.progress.queries import PROGRESS_QUERY, REQUIREMENT_STATUS_QUERY
from tickmark.progress.schemas import Dashboard, RequirementStatus, StandardProgress


def compute_percent(compliant_count: int, applicable_count: int) -> int | None:
    return compliant_count * 100 // applicable_count if applicable_count else None


def _build_parameters(organisations: Sequence[Organisation]) -> dict[str, Any]:
    now = get_now()
    return {
        "now": now,
        "org_ids": [organisation.id for organisation in organisations],
        "local_dates": [
            get_local_date(now, organisation.time_zone) for organisation in organisations
        ],
    }


def _build_standard_progress(row: Row[Any]) -> StandardProgress:
    counts = {f"{status}_count": getattr(row, f"{status}_count") for status in RequirementStatus}
    applicable_count = sum(counts.values())
    return StandardProgress(
        id=row.standard_id,
        code=row.code,
        title=row.title,
        percent=compute_percent(row.compliant_count, applicable_count),
        applicable_count=applicable_count,
        **counts,
    )


def _build_dashboard(rows: list[Row[Any]]) -> Dashboard:
    standards = [_build_standard_progress(row) for row in rows if row.standard_id]
    compliant_count = sum(standard.compliant_count for standard in standards)
    applicable_count = sum(standard.applicable_count for standard in standards)
    return Dashboard(
        overall_percent=compute_percent(compliant_count, applicable_count),
        compliant_count=compliant_count,
        applicable_count=applicable_count,
        open_count=rows[0].open_count,
        overdue_count=rows[0].overdue_count,
        awaiting_review_count=rows[0].awaiting_review_count,
        next_audit=rows[0].next_audit,
        next_training=rows[0].next_training,
        standards=standards,
    )


def compute_dashboards(
    session: Session, organisations: Sequence[Organisation]
) -> dict[UUID, Dashboard]:
    rows_by_org_id = defaultdict(list)
    for row in session.execute(PROGRESS_QUERY, _build_parameters(organisations)):
        rows_by_org_id[row.org_id].append(row)
    return {org_id: _build_dashboard(rows) for org_id, rows in rows_by_org_id.items()}


def compute_dashboard(access: Access) -> Dashboard:
    return compute_dashboards(access.session, [access.organisation])[access.org_id]


def compute_requirement_statuses(access: Access, standard_id: UUID) -> dict[UUID, str]:
    today = get_local_date(get_now(), access.organisation.time_zone)
    parameters = {"org_id": access.org_id, "today": today, "standard_id": standard_id}
    return dict(access.session.execute(REQUIREMENT_STATUS_QUERY, parameters).tuples().all())
