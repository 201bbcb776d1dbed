from pathlib import Path

from tickmark.activity.models import ActivityType
from tickmark.activity.service import log_activity
from tickmark.clock import get_utc_offset_minutes
from tickmark.evidence.models import Evidence
from tickmark.evidence.storage import delete_files_after_commit
from tickmark.members.service import add_member, select_memberships
from tickmark.organisations.access import Access, Caller
from tickmark.organisations.models import Organisation
from tickmark.organisations.permissions import Role
from tickmark.organisations.schemas import (
    OrganisationCreate,
    OrganisationRecord,
    OrganisationSummary,
)
from tickmark.progress.schemas import Dashboard
from tickmark.progress.service import compute_dashboard, compute_dashboards
from tickmark.sync.records import insert_record, require_unused_ids


def _build_summary(
    organisation: Organisation, role: Role, dashboard: Dashboard
) -> OrganisationSummary:
    return OrganisationSummary(
        **OrganisationRecord.model_validate(organisation).model_dump(),
        **dashboard.model_dump(exclude={"standards"}),
        role=role,
        utc_offset_minutes=get_utc_offset_minutes(organisation.time_zone),
    )


def summarise_organisation(access: Access) -> OrganisationSummary:
    return _build_summary(access.organisation, access.role, compute_dashboard(access))


def list_organisations(caller: Caller) -> list[OrganisationSummary]:
    rows = caller.session.execute(select_memberships(caller.user.id)).all()
    dashboards = compute_dashboards(caller.session, [organisation for organisation, _ in rows])
    return [
        _build_summary(organisation, member.role, dashboards[organisation.id])
        for organisation, member in rows
    ]


def create_organisation(caller: Caller, body: OrganisationCreate) -> Access:
    require_unused_ids(caller.session, body.id)
    organisation = Organisation(**body.model_dump(), owner_id=caller.user.id)
    insert_record(caller.session, organisation)
    access = caller.build_access(organisation, Role.OWNER)
    log_activity(access, ActivityType.CREATED, organisation)
    add_member(access)
    return access


def delete_organisation(access: Access, storage_directory: Path) -> None:
    delete_files_after_commit(access.session, storage_directory, Evidence.org_id == access.org_id)
    access.session.delete(access.organisation)
