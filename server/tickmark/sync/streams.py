"""The open event streams of one worker process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.exc import OperationalError
from sse_starlette import ServerSentEvent

from tickmark.errors import ApiError

# Triggers notify these channels: the first with an organisation id after a change to its
# records, the second with a user id after a change to the user's memberships or sessions.
CHANGES_CHANNEL = "changes"
ACCESS_CHANNEL = "access"


@dataclass(eq=False)
class _Stream:
    user_id: UUID
    # One flag, not a queue: the changes that arrive during a send become one event.
    signal: asyncio.Event = field(default_factory=asyncio.Event)
    # Initially true, because access may have ended between the route's check and registration.
    needs_access_check: bool = True

    def request_access_check(self) -> None:
        self.needs_access_check = True
        self.signal.set()


class StreamRegistry:
    def __init__(self) -> None:
        self._streams_by_org_id: defaultdict[UUID, set[_Stream]] = defaultdict(set)

    def _list_streams(self) -> list[_Stream]:
        return [stream for streams in self._streams_by_org_id.values() for stream in streams]

    def signal_change(self, org_id: str) -> None:
        for stream in self._streams_by_org_id.get(UUID(org_id), ()):
            stream.signal.set()

    def signal_access_change(self, user_id: str) -> None:
        changed_user_id = UUID(user_id)
        for stream in self._list_streams():
            if stream.user_id == changed_user_id:
                stream.request_access_check()

    def signal_all(self) -> None:
        for stream in self._list_streams():
            stream.request_access_check()

    async def generate_events(
        self, org_id: UUID, user_id: UUID, check_access: Callable[[], Awaitable[object]]
    ) -> AsyncIterator[ServerSentEvent]:
        """Yield `changed` at once and after each signal, until `check_access` raises."""
        stream = _Stream(user_id)
        streams = self._streams_by_org_id[org_id]
        streams.add(stream)
        try:
            while True:
                stream.signal.clear()
                if stream.needs_access_check:
                    stream.needs_access_check = False
                    await check_access()
                yield ServerSentEvent(event="changed", data="{}")
                await stream.signal.wait()
        except (ApiError, OperationalError):
            # The client reconnects, and that request gets the error.
            return
        finally:
            streams.remove(stream)
            if not streams:
                del self._streams_by_org_id[org_id]
