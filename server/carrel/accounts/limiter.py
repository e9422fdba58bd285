"""Keeps a slow library system from taking every database connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from carrel.core.settings import Settings
from carrel.library_system.errors import LibrarySystemUnavailableError

SLOT_TIMEOUT_SECONDS = 2.0


class LibrarySystemLimiter:
    """Limits the requests that hold a connection while they wait for the library system."""

    def __init__(self, slot_count: int) -> None:
        self._slots = asyncio.Semaphore(slot_count)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        """The caller must hold no database connection while it waits here."""
        try:
            async with asyncio.timeout(SLOT_TIMEOUT_SECONDS):
                await self._slots.acquire()
        except TimeoutError:
            raise LibrarySystemUnavailableError("too many calls are in progress") from None
        try:
            yield
        finally:
            self._slots.release()


def create_library_system_limiter(settings: Settings) -> LibrarySystemLimiter:
    return LibrarySystemLimiter(max(settings.database_pool_size // 3, 1))
