"""A value that many concurrent requests share for a short time."""

import asyncio
import math
import time
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Generic, TypeVar

from carrel.core.clock import Clock

MAX_AGE_SECONDS = 0.5
# During a burst of writes, readers wait this long at most and share one load.
MIN_LOAD_INTERVAL_SECONDS = 0.1

ValueT = TypeVar("ValueT")


class CachedValue(Generic[ValueT]):
    """Runs one load at a time, as a task that all readers await. A lock would queue them."""

    def __init__(self, load: Callable[[datetime], Awaitable[ValueT]], clock: Clock) -> None:
        self._load = load
        self._clock = clock
        self._task: asyncio.Task[ValueT] | None = None
        # A queued load has read nothing yet, so it will include every change made so far.
        self._is_queued = False
        self._is_invalidated = False
        self._loaded_at = -math.inf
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
        self._is_invalidated = True

    async def wait_until_idle(self) -> None:
        if self._task:
            await asyncio.wait([self._task])

    def _is_fresh(self) -> bool:
        # Deadlines follow the injected clock, which can jump.
        clock_change = abs((self._clock.now() - self._loaded_for).total_seconds())
        age = max(time.monotonic() - self._loaded_at, clock_change)
        return not self._is_invalidated and age < MAX_AGE_SECONDS

    async def _load_after(self, previous_task: asyncio.Task[ValueT] | None) -> ValueT:
        if previous_task and not previous_task.done():
            await asyncio.wait([previous_task])
        await asyncio.sleep(max(self._loaded_at + MIN_LOAD_INTERVAL_SECONDS - time.monotonic(), 0))
        self._is_queued = self._is_invalidated = False
        self._loaded_at = time.monotonic()
        self._loaded_for = self._clock.now()
        return await self._load(self._loaded_for)
