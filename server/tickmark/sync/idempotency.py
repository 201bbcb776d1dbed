"""Idempotency-Key: a write's response is stored in its transaction and replayed to a repeat."""

from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.orm import Session

from tickmark.errors import build_validation_error
from tickmark.sync.models import StoredResponse


class RepeatedRequestError(Exception):
    """Ends a request whose response is already stored, before its endpoint runs."""

    def __init__(self, stored: StoredResponse) -> None:
        super().__init__()
        media_type = "application/json" if stored.body else None
        self.response = Response(stored.body, stored.status_code, media_type=media_type)


async def replay_response(_request: Request, error: Exception) -> Response:
    assert isinstance(error, RepeatedRequestError)
    return error.response


def find_stored_response(
    request: Request,
    session: Session,
    user_id: UUID,
    idempotency_key: str | None,
    org_id: UUID | None = None,
) -> StoredResponse | None:
    """Return the key's stored response; if it has none, have this request's response stored.

    The caller must hold a lock that a concurrent repeat would also take.
    """
    if idempotency_key is None or request.method == "GET":
        return None
    request_line = f"{request.method} {request.url.path}"
    stored = session.get(StoredResponse, (user_id, idempotency_key))
    if stored is None:
        pending = StoredResponse(
            user_id=user_id,
            idempotency_key=idempotency_key,
            org_id=org_id,
            request_line=request_line,
        )
        request.state.pending_response = (session, pending)
    elif stored.request_line != request_line:
        raise build_validation_error({"Idempotency-Key": "was used with another method or path"})
    return stored


def store_response(request: Request, response: Response) -> None:
    if hasattr(request.state, "pending_response"):
        session, pending = request.state.pending_response
        pending.status_code = response.status_code
        pending.body = bytes(response.body)
        if not pending.body:
            # It must outlive the organisation, which this request may have deleted.
            pending.org_id = None
        session.add(pending)
