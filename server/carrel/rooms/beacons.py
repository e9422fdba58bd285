"""Beacon records. Any registered beacon proves presence for any room."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.errors import InvalidRequestError
from carrel.models.assignment import AssignmentState, SeatAssignment, is_assignment_current
from carrel.models.room import Beacon, BeaconZone, Seat
from carrel.rooms.queries import get_room

MAX_BEACON_NUMBER = 65_535

BEACON_ID_QUERY = select(Beacon.id).where(
    func.concat_ws(":", Beacon.uuid, Beacon.major, Beacon.minor)
    == func.lower(bindparam("beacon_key", type_=Text))
)


class BeaconUsage(NamedTuple):
    beacon: Beacon
    last_booking_at: datetime | None


async def is_beacon_registered(session: AsyncSession, beacon_key: str) -> bool:
    result = await session.exec(BEACON_ID_QUERY, params={"beacon_key": beacon_key})
    return result.first() is not None


async def save_beacon(
    session: AsyncSession, uuid: UUID, major: int, minor: int, zone: BeaconZone, room_id: int | None
) -> Beacon:
    """Create the beacon with this key, or update its zone and room."""
    if not (0 <= major <= MAX_BEACON_NUMBER and 0 <= minor <= MAX_BEACON_NUMBER):
        raise InvalidRequestError(f"Major and minor must be from 0 to {MAX_BEACON_NUMBER}")
    if room_id is not None:
        await get_room(session, room_id)
    query = select(Beacon).where(Beacon.uuid == uuid, Beacon.major == major, Beacon.minor == minor)
    beacon = (await session.exec(query)).first()
    beacon = beacon or Beacon(uuid=uuid, major=major, minor=minor, zone=zone)
    beacon.zone = zone
    beacon.room_id = room_id
    session.add(beacon)
    await session.flush()
    return beacon


async def list_beacon_usage(session: AsyncSession) -> list[BeaconUsage]:
    last_booking_at = (
        select(func.max(SeatAssignment.started_at))
        .where(SeatAssignment.beacon_id == Beacon.id)
        .scalar_subquery()
    )
    query = select(Beacon, last_booking_at).order_by(
        col(Beacon.uuid), col(Beacon.major), col(Beacon.minor)
    )
    return [BeaconUsage(*row) for row in await session.exec(query)]


async def set_beacons_failed(
    session: AsyncSession, room_id: int, has_failed: bool, now: datetime
) -> None:
    """A dead beacon looks like everyone leaving, so marking it also cancels pending check-outs."""
    room = await get_room(session, room_id)
    room.beacons_failed_at = (room.beacons_failed_at or now) if has_failed else None
    if has_failed:
        await session.exec(
            update(SeatAssignment)
            .where(
                col(SeatAssignment.seat_id).in_(select(Seat.id).where(Seat.room_id == room_id)),
                col(SeatAssignment.state) == AssignmentState.ACTIVE,
                is_assignment_current(now),
            )
            .values(auto_release_at=None)
        )
    await session.flush()
