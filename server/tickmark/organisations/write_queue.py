"""Makes an organisation's writers wait in memory, not on its row lock.

A transaction that waits for the lock holds a pooled connection, so one busy organisation could
take the whole pool. The row lock still decides the order, also between processes.
"""

import asyncio
from contextlib import AbstractAsyncContextManager
from uuid import UUID
from weakref import WeakValueDictionary

from tickmark.database import hold_semaphore

# One holds the row lock while the next authenticates.
MAX_ACTIVE_WRITER_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 10

# An entry lasts as long as a request holds or awaits its semaphore.
_semaphore_by_org_id: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


def enter_write_queue(org_id: UUID) -> AbstractAsyncContextManager[None]:
    semaphore = _semaphore_by_org_id.setdefault(org_id, asyncio.Semaphore(MAX_ACTIVE_WRITER_COUNT))
    return hold_semaphore(semaphore, QUEUE_TIMEOUT_SECONDS, f"write access to org_id={org_id}")
