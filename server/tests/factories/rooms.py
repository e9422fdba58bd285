from datetime import time, timedelta
from itertools import count
from uuid import UUID

from carrel.models.assignment import AssignmentState, EndReason, SeatAssignment
from carrel.models.room import Beacon, BeaconZone, Room, Seat
from tests.factories.members import create_member

BEACON_UUID = UUID("7b44b47b-52a1-5381-90c2-f09b6838c5d4")

sequence = count(1)


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_room(session, **overrides):
    defaults = {"name": f"Room {next(sequence)}", "opens_at": time(9), "closes_at": time(22)}
    return await save_row(session, Room(**(defaults | overrides)))


async def create_seat(session, room=None, **overrides):
    room = room or await create_room(session)
    defaults = {"room_id": room.id, "label": f"A-{next(sequence)}"}
    return await save_row(session, Seat(**(defaults | overrides)))


async def create_beacon(session, **overrides):
    defaults = {
        "uuid": BEACON_UUID,
        "major": 1,
        "minor": next(sequence),
        "zone": BeaconZone.ENTRANCE,
    }
    return await save_row(session, Beacon(**(defaults | overrides)))


def format_beacon_key(beacon):
    return f"{beacon.uuid}:{beacon.major}:{beacon.minor}"


async def create_assignment(session, started_at, seat=None, member=None, **overrides):
    """Create an active assignment of 4 h."""
    seat = seat or await create_seat(session)
    member = member or await create_member(session)
    defaults = {
        "member_id": member.id,
        "seat_id": seat.id,
        "started_at": started_at,
        "ends_at": started_at + timedelta(hours=4),
        "last_beacon_at": started_at,
    }
    return await save_row(session, SeatAssignment(**(defaults | overrides)))


async def create_ended_assignment(
    session, started_at, ended_at, seat=None, member=None, **overrides
):
    ending = {
        "state": AssignmentState.RELEASED,
        "ended_at": ended_at,
        "end_reason": EndReason.RELEASED_BY_MEMBER,
    }
    return await create_assignment(session, started_at, seat, member, **(ending | overrides))
