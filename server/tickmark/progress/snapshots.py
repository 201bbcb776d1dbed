"""The daily snapshots from which devices draw the dashboard's trend."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.orm import Session

from tickmark.clock import get_local_date, get_now
from tickmark.organisations.models import Organisation
from tickmark.progress.models import ProgressSnapshot
from tickmark.progress.service import compute_dashboards

# Of older snapshots only each month's first is kept: that bounds what devices hold, and preserves
# a history that cannot be recomputed.
TREND_PERIOD = timedelta(days=30)


def _build_due_filter(today: date) -> ColumnElement[bool]:
    return ~exists().where(
        ProgressSnapshot.org_id == Organisation.id, ProgressSnapshot.date == today
    )


def list_due_org_ids(session: Session) -> list[UUID]:
    """List the organisations that have no snapshot of their current date."""
    # Dates are computed in Python, because PostgreSQL's time zone data can differ from tzdata's.
    now = get_now()
    org_ids: list[UUID] = []
    for time_zone in session.scalars(select(Organisation.time_zone).distinct()).all():
        is_due = _build_due_filter(get_local_date(now, time_zone))
        org_ids += session.scalars(
            select(Organisation.id).where(Organisation.time_zone == time_zone, is_due)
        )
    return org_ids


def store_snapshot(session: Session, org_id: UUID) -> None:
    """Store today's snapshot unless it exists. A locked organisation is left to the next run."""
    organisation = session.get(
        Organisation, org_id, with_for_update={"key_share": True, "skip_locked": True}
    )
    if organisation is None:
        return
    today = get_local_date(get_now(), organisation.time_zone)
    # A separate statement, so that it sees what the previous holder of the lock committed.
    is_due = _build_due_filter(today)
    if not session.scalar(select(Organisation.id).where(Organisation.id == org_id, is_due)):
        return
    dashboard = compute_dashboards(session, [organisation])[org_id]
    session.add(
        ProgressSnapshot(
            org_id=org_id,
            date=today,
            compliant_count=dashboard.compliant_count,
            applicable_count=dashboard.applicable_count,
        )
    )
    _delete_old_snapshots(session, org_id, today)


def _delete_old_snapshots(session: Session, org_id: UUID, today: date) -> None:
    in_organisation = ProgressSnapshot.org_id == org_id
    first_dates = (
        select(func.min(ProgressSnapshot.date))
        .where(in_organisation)
        .group_by(func.date_trunc("month", ProgressSnapshot.date))
    )
    session.execute(
        delete(ProgressSnapshot).where(
            in_organisation,
            ProgressSnapshot.date < today - TREND_PERIOD,
            ProgressSnapshot.date.not_in(first_dates),
        )
    )
