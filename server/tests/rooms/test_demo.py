from datetime import timedelta

import pytest

from carrel.rooms.occupancy import get_usual_occupancy
from carrel.rooms.queries import list_rooms
from dev.demo.members import seed_members
from dev.demo.occupants import refresh_occupants
from dev.demo.rooms import seed_rooms
from tests.factories.seat_client import SEOUL


@pytest.fixture(autouse=True)
async def demo_rooms(session, clock, settings):
    await seed_members(session)
    await seed_rooms(session, clock.now(), settings)


@pytest.mark.parametrize("elapsed", [timedelta(0), timedelta(days=40, hours=17)])
async def test_open_demo_rooms_are_partly_occupied(session, clock, settings, elapsed):
    now = clock.now() + elapsed

    await refresh_occupants(session, now, settings)

    open_rooms = [room for room in await list_rooms(session, now, SEOUL) if room.is_open]
    assert open_rooms
    assert all(0 < room.free_count < room.seat_count * 0.7 for room in open_rooms)


async def test_demo_has_enough_history_for_chart(session, clock):
    assert await get_usual_occupancy(session, clock.now().astimezone(SEOUL).date())
