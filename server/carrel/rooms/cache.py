"""This process's serialized room list and seat grids, which every open Seats screen polls."""

import gzip
import hashlib
import time
from dataclasses import dataclass
from datetime import datetime
from functools import partial

from pydantic import TypeAdapter

from carrel.core.context import AppContext
from carrel.rooms.cached_value import CachedValue
from carrel.rooms.queries import list_room_seats, list_rooms
from carrel.rooms.schemas import RoomResponse, SeatResponse

ROOM_LIST_ADAPTER = TypeAdapter(list[RoomResponse])
SEAT_LIST_ADAPTER = TypeAdapter(list[SeatResponse])


def create_stamp() -> int:
    """Return the system time in microseconds. Take it before a read and after a commit."""
    return time.time_ns() // 1000


@dataclass(frozen=True)
class SeatGrid:
    stamp: int
    seats: list[SeatResponse]
    body: bytes
    # Compressed once for all polls: about a tenth of the size.
    gzip_body: bytes
    etag: str


class RoomCache:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._room_list = CachedValue(self._load_room_list, context.clock)
        self._grids: dict[int, CachedValue[SeatGrid]] = {}

    async def get_room_list_body(self) -> bytes:
        return await self._room_list.get_value()

    async def get_grid(self, room_id: int) -> SeatGrid:
        if room_id not in self._grids:
            load = partial(self._load_grid, room_id)
            self._grids[room_id] = CachedValue(load, self._context.clock)
        try:
            return await self._grids[room_id].get_value()
        except Exception:
            # Requests for unknown ids must not grow the dictionary.
            self._grids.pop(room_id, None)
            raise

    def invalidate_room(self, room_id: int) -> None:
        self._room_list.invalidate()
        if grid := self._grids.get(room_id):
            grid.invalidate()

    async def aclose(self) -> None:
        """Let running loads finish, so that none opens a connection after the pool has closed."""
        await self._room_list.wait_until_idle()
        for grid in list(self._grids.values()):
            await grid.wait_until_idle()

    async def _load_room_list(self, now: datetime) -> bytes:
        async with self._context.session_factory() as session:
            rooms = await list_rooms(session, now, self._context.settings.library_time_zone)
        return ROOM_LIST_ADAPTER.dump_json(rooms)

    async def _load_grid(self, room_id: int, now: datetime) -> SeatGrid:
        stamp = create_stamp()
        async with self._context.session_factory() as session:
            seats = await list_room_seats(session, room_id, now)
        body = SEAT_LIST_ADAPTER.dump_json(seats)
        etag = f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'
        return SeatGrid(stamp, seats, body, gzip.compress(body, compresslevel=3), etag)
