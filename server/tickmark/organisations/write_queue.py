"""Makes an organisation's writers wait in memory, not on its row lock.

A transaction that waits for the lock holds a pooled connection, so one busy organisation could
take the whole pool. The row lock still decides the order, also between processes.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from tickmark.database import acquire_semaphore

# One holds the row lock while the next authenticates.
MAX_ACTIVE_WRITER_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 10

# An entry lasts as long as a request holds or awaits its semaphore.
_semaphore_by_org_id: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


@asynccontextmanager
async def enter_write_queue(org_id: UUID) -> AsyncIterator[None]:
    semaphore = _semaphore_by_org_id.setdefault(org_id, asyncio.Semaphore(MAX_ACTIVE_WRITER_COUNT))
    await acquire_semaphore(semaphore, QUEUE_TIMEOUT_SECONDS, f"write access to org_id={org_id}")
    try:
        yield
    finally:
        semaphore.release()
