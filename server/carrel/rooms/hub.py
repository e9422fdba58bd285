"""The live seat data of one API process. All of it can be rebuilt from the database."""

from collections import Counter
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.requests import HTTPConnection

from carrel.core.context import AppContext
from carrel.rooms.cache import RoomCache
from carrel.rooms.changes import listen_for_room_changes
from carrel.rooms.feed import RoomFeed


class SeatHub:
    def __init__(self, context: AppContext) -> None:
        self.cache = RoomCache(context)
        self.socket_count = 0
        self.socket_counts_by_member: Counter[int] = Counter()
        self._feeds: dict[int, RoomFeed] = {}

    def handle_room_change(self, room_id: int) -> None:
        self.cache.invalidate_room(room_id)
        if feed := self._feeds.get(room_id):
            feed.request_refresh()

    @asynccontextmanager
    async def subscribe_to_room(self, room_id: int) -> AsyncIterator[RoomFeed]:
        """Yield the room's feed, which runs while it has subscribers."""
        grid = await self.cache.get_grid(room_id)
        if room_id not in self._feeds:
            self._feeds[room_id] = RoomFeed(room_id, grid, self.cache)
        feed = self._feeds[room_id]
        feed.subscriber_count += 1
        try:
            yield feed
        finally:
            feed.subscriber_count -= 1
            if feed.subscriber_count == 0:
                self._feeds.pop(room_id).stop()


@asynccontextmanager
async def run_seat_hub(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    hub = app.state.seat_hub = SeatHub(context)
    async with (
        aclosing(hub.cache),
        listen_for_room_changes(context.settings.database_url, hub.handle_room_change),
    ):
        yield


def get_seat_hub(connection: HTTPConnection) -> SeatHub:
    hub: SeatHub = connection.app.state.seat_hub
    return hub
