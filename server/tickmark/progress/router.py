from tickmark.organisations.access import OrganisationAccess
from tickmark.progress.schemas import Dashboard
from tickmark.progress.service import compute_dashboard
from tickmark.routing import create_router

router = create_router("progress", error_status_codes=(401, 403, 422))


@router.get("/orgs/{id}/dashboard")
def get_dashboard(access: OrganisationAccess) -> Dashboard:
    return compute_dashboard(access)
