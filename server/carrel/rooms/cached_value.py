"""A value that many concurrent requests share for a short time."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Generic, TypeVar

from carrel.core.clock import Clock

MAX_AGE_SECONDS = 0.5

ValueT = TypeVar("ValueT")


class CachedValue(Generic[ValueT]):
    """Runs one load at a time, as a task that all readers await. A lock would queue them."""

    def __init__(self, load: Callable[[datetime], Awaitable[ValueT]], clock: Clock) -> None:
        self._load = load
        self._clock = clock
        self._task: asyncio.Task[ValueT] | None = None
        # A queued load has read nothing yet, so it will include every change made so far.
        self._is_queued = False
        self._expires_at = 0.0
        self._loaded_for = clock.now()

    async def get_value(self) -> ValueT:
        """Return the result of a load that started after the last `invalidate`."""
        if self._task is None or not (self._is_queued or self._is_fresh()):
            self._is_queued = True
            self._task = asyncio.create_task(self._load_after(self._task))
        if self._task.done():
            return self._task.result()
        # One cancelled request must not cancel the load for the others.
        return await asyncio.shield(self._task)

    def invalidate(self) -> None:
        self._expires_at = 0.0

    def _is_fresh(self) -> bool:
        # Deadlines follow the injected clock, which can jump.
        clock_change = abs((self._clock.now() - self._loaded_for).total_seconds())
        return time.monotonic() < self._expires_at and clock_change < MAX_AGE_SECONDS

    async def _load_after(self, previous_task: asyncio.Task[ValueT] | None) -> ValueT:
        if previous_task and not previous_task.done():
            await asyncio.wait([previous_task])
        self._is_queued = False
        self._expires_at = time.monotonic() + MAX_AGE_SECONDS
        self._loaded_for = self._clock.now()
        return await self._load(self._loaded_for)
