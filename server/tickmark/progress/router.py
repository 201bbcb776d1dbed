from tickmark.accounts.authentication import AuthSessionId
from tickmark.database import AppDatabase
from tickmark.organisations.access import run_read
from tickmark.progress.schemas import Dashboard
from tickmark.progress.service import compute_dashboard
from tickmark.routing import PathId, create_router

router = create_router("progress", error_status_codes=(401, 403, 422))


@router.get("/orgs/{id}/dashboard")
async def get_dashboard(
    database: AppDatabase, auth_session_id: AuthSessionId, org_id: PathId
) -> Dashboard:
    return await run_read(database, auth_session_id, org_id, compute_dashboard)
