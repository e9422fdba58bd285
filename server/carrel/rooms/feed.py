"""Turns the successive grids of one room into WebSocket messages."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from dataclasses import dataclass
from functools import cached_property

from sqlalchemy.exc import SQLAlchemyError

from carrel.rooms.cache import RoomCache, SeatGrid
from carrel.rooms.errors import RoomNotFoundError
from carrel.rooms.schemas import SeatUpdate

# Catches what no notification announces: a passed deadline, or a change during an outage.
REFRESH_INTERVAL_SECONDS = 1
# A room with many subscribers batches its changes, so that pushes cannot starve bookings.
MAX_MESSAGES_PER_SECOND = 2000


@dataclass(frozen=True)
class Revision:
    grid: SeatGrid
    previous_grid: SeatGrid | None

    @cached_property
    def complete_message(self) -> str:
        update = SeatUpdate(stamp=self.grid.stamp, is_complete=True, seats=self.grid.seats)
        return update.model_dump_json()

    @cached_property
    def changes_message(self) -> str:
        previous_seats = self.previous_grid.seats if self.previous_grid else []
        if [seat.id for seat in previous_seats] != [seat.id for seat in self.grid.seats]:
            return self.complete_message
        pairs = zip(self.grid.seats, previous_seats, strict=True)
        seats = [seat for seat, previous_seat in pairs if seat != previous_seat]
        return SeatUpdate(stamp=self.grid.stamp, is_complete=False, seats=seats).model_dump_json()


class RoomFeed:
    """Keeps only the latest revision, so a slow subscriber skips ahead and nothing queues."""

    def __init__(self, room_id: int, grid: SeatGrid, cache: RoomCache) -> None:
        self.subscriber_count = 0
        self._room_id = room_id
        self._cache = cache
        self._revision = Revision(grid, previous_grid=None)
        self._published = asyncio.Event()
        self._refresh_requested = asyncio.Event()
        self._task = asyncio.create_task(self._follow_room())

    def request_refresh(self) -> None:
        self._refresh_requested.set()

    def stop(self) -> None:
        self._task.cancel()

    async def stream_messages(self) -> AsyncIterator[str]:
        revision = self._revision
        yield revision.complete_message
        while True:
            if revision is self._revision:
                await self._published.wait()
            sent_grid, revision = revision.grid, self._revision
            is_next = revision.previous_grid is sent_grid
            yield revision.changes_message if is_next else revision.complete_message

    async def _follow_room(self) -> None:
        while True:
            self._refresh_requested.clear()
            # Subscribers keep their last grid. Their polling reports the failure.
            with suppress(SQLAlchemyError, RoomNotFoundError):
                await self._publish_changes()
            with suppress(TimeoutError):
                async with asyncio.timeout(REFRESH_INTERVAL_SECONDS):
                    await self._refresh_requested.wait()

    async def _publish_changes(self) -> None:
        grid = await self._cache.get_grid(self._room_id)
        if grid.etag == self._revision.grid.etag:
            return
        self._revision = Revision(grid, self._revision.grid)
        self._published.set()
        self._published = asyncio.Event()
        await asyncio.sleep(self.subscriber_count / MAX_MESSAGES_PER_SECOND)
