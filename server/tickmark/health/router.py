from typing import Literal

from sqlalchemy import select

from tickmark.database import RequestSession
from tickmark.routing import create_router
from tickmark.schemas import ResponseModel

router = create_router("health", error_status_codes=())


class Health(ResponseModel):
    status: Literal["ok"]


# Connectivity probes use HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
def get_health(session: RequestSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")
