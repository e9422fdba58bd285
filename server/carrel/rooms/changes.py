"""Tells every API process which rooms have changed, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress

import asyncpg
from sqlalchemy import Integer, Text, bindparam, cast, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.database import DatabaseConnectionError, open_connection

CHANNEL = "room_changed"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5
NOTIFY_EXPRESSION = func.pg_notify(CHANNEL, cast(bindparam("room_id", type_=Integer), Text))
NOTIFY_STATEMENT = select(NOTIFY_EXPRESSION)

logger = logging.getLogger(__name__)


def get_changed_room_ids(session: AsyncSession) -> set[int]:
    """Return the mutable set of the rooms whose change `session` has announced."""
    room_ids: set[int] = session.info.setdefault(CHANNEL, set())
    return room_ids


async def announce_room_change(session: AsyncSession, room_id: int) -> None:
    """PostgreSQL delivers the notification when the transaction commits."""
    get_changed_room_ids(session).add(room_id)
    await session.exec(NOTIFY_STATEMENT, params={"room_id": room_id})


async def wait_until_lost(connection: "asyncpg.Connection[asyncpg.Record]") -> None:
    """Raise once `connection` is closed or does not answer a ping."""
    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: terminated.set())
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(terminated.wait(), PING_INTERVAL_SECONDS)
        await connection.execute("SELECT 1", timeout=PING_INTERVAL_SECONDS)


@asynccontextmanager
async def listen_for_room_changes(
    database_url: str, on_change: Callable[[int], None]
) -> AsyncIterator[None]:
    """Call `on_change(room_id)` for each notification, and reconnect after an outage.

    Notifications sent during an outage are lost, so readers must also expire what they cache.
    """
    first_attempt_done = asyncio.Event()

    def handle_notification(connection: object, pid: int, channel: str, payload: object) -> None:
        on_change(int(str(payload)))

    async def listen_once() -> None:
        connection = await open_connection(database_url)
        try:
            await connection.add_listener(CHANNEL, handle_notification)
            first_attempt_done.set()
            await wait_until_lost(connection)
        finally:
            connection.terminate()

    async def listen_forever() -> None:
        while True:
            try:
                await listen_once()
            except (
                DatabaseConnectionError,
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                logger.warning("LISTEN connection lost, reconnecting: %s", type(error).__name__)
            first_attempt_done.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(listen_forever())
    try:
        await first_attempt_done.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
