from functools import partial

from fastapi import Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from tickmark.accounts.authentication import AuthSessionId
from tickmark.database import AppDatabase
from tickmark.organisations.access import run_read
from tickmark.routing import PathId, create_router
from tickmark.sync import service
from tickmark.sync.schemas import ChangePage
from tickmark.sync.streams import StreamRegistry

PING_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30

router = create_router("sync", error_status_codes=(401, 403, 409, 422))


@router.get("/orgs/{id}/changes")
async def get_changes(
    database: AppDatabase, auth_session_id: AuthSessionId, org_id: PathId, cursor: str = ""
) -> ChangePage:
    """Return the records changed after `cursor`. Deleted or unreadable ones are in deletedIds."""
    return await run_read(
        database, auth_session_id, org_id, lambda access: service.get_changes(access, cursor)
    )


@router.get(
    "/orgs/{id}/events",
    response_class=Response,
    responses={200: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}},
)
async def stream_events(
    request: Request, database: AppDatabase, auth_session_id: AuthSessionId, org_id: PathId
) -> Response:
    """Send `changed` on connecting and after each commit, and `ping` every 15 seconds."""
    check_access = partial(
        run_read, database, auth_session_id, org_id, lambda access: access.user.id
    )
    user_id = await check_access()
    streams: StreamRegistry = request.app.state.streams
    return EventSourceResponse(
        streams.generate_events(org_id, user_id, check_access),
        ping=PING_INTERVAL_SECONDS,
        ping_message_factory=lambda: ServerSentEvent(event="ping", data="{}"),
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
