from tickmark.assignments import queries
from tickmark.assignments.schemas import Assignments
from tickmark.organisations.access import CurrentCaller
from tickmark.routing import create_router

router = create_router("assignments", error_status_codes=(401, 422))


@router.get("/me/assignments")
def list_assignments(caller: CurrentCaller) -> Assignments:
    """The caller's tasks to do, reviews, and future meetings and training sessions."""
    return queries.list_assignments(caller)
