"""The worker's one LISTEN connection."""

import asyncio
import logging
from collections.abc import Callable, Mapping

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from tickmark.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# TCP keepalives expose a dead peer, on a connection that otherwise only reads.
KEEPALIVE_SECONDS = 10


async def listen_for_notifications(
    database_url: str,
    *,
    handlers: Mapping[str, Callable[[str], None]],
    on_connect: Callable[[], None],
) -> None:
    """Pass each payload to its channel's handler, until cancelled.

    Notifications sent while disconnected are lost, so `on_connect` runs after each connection.
    """
    url = make_url(database_url).set(drivername="postgresql")
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                url.render_as_string(hide_password=False),
                autocommit=True,
                application_name="tickmark-listener",
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_SECONDS,
                keepalives_interval=KEEPALIVE_SECONDS,
            ) as connection:
                for channel in handlers:
                    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_connect()
                async for notification in connection.notifies():
                    handlers[notification.channel](notification.payload)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed: %s", error)
        except Exception:
            # Ending this task would leave the worker's streams open and without events.
            logger.exception("A notification handler failed")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
