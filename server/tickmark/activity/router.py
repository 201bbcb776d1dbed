from typing import Annotated

from fastapi import Query

from tickmark.activity.queries import get_activity_page
from tickmark.activity.schemas import ActivityPage
from tickmark.organisations.access import OrganisationAccess
from tickmark.organisations.permissions import Action
from tickmark.routing import create_router

router = create_router("activity", error_status_codes=(401, 403, 422))

Cursor = Annotated[
    str, Query(pattern=r"^[0-9]{0,18}$", description="The previous page's `nextCursor`.")
]


@router.get("/orgs/{id}/activity")
def list_activity(access: OrganisationAccess, cursor: Cursor = "") -> ActivityPage:
    access.require_permission(Action.READ_REPORTS)
    return get_activity_page(access, int(cursor) if cursor else None)
