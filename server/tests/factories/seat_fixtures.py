"""Fixtures that the room and assignment tests share."""

import pytest

from tests.factories.members import create_member
from tests.factories.rooms import create_beacon, create_room, create_seat, format_beacon_key
from tests.factories.seat_client import SeatClient


@pytest.fixture
async def room(session):
    """Open 09:00-22:00."""
    return await create_room(session)


@pytest.fixture
async def seat(session, room):
    return await create_seat(session, room, label="A-1")


@pytest.fixture
async def beacon(session):
    return await create_beacon(session)


@pytest.fixture
def create_seat_client(session, client, beacon, build_auth_headers):
    async def create_client(**member_overrides):
        member = await create_member(session, **member_overrides)
        return SeatClient(client, member, format_beacon_key(beacon), build_auth_headers)

    return create_client


@pytest.fixture
async def reader(create_seat_client):
    """A member without a seat."""
    return await create_seat_client()


@pytest.fixture
async def holder(create_seat_client, seat):
    """A member who has booked `seat` from 10:00 to 14:00."""
    seat_client = await create_seat_client()
    (await seat_client.book_seat(seat)).raise_for_status()
    return seat_client
