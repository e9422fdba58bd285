"""Reads rooms and seats. A seat's state is derived from its current assignment."""

import re
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

import sqlalchemy
from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.assignment import AssignmentState, SeatAssignment, is_assignment_current
from carrel.models.room import Room, Seat
from carrel.rooms.errors import RoomNotFoundError
from carrel.rooms.hours import calculate_opening_state, get_daily_hours
from carrel.rooms.schemas import RoomResponse, SeatDetailResponse, SeatResponse, SeatState

NUMBER_PATTERN = re.compile(r"([0-9]+)")


async def get_room(session: AsyncSession, room_id: int) -> Room:
    room = await session.get(Room, room_id)
    if room is None:
        raise RoomNotFoundError
    return room


async def lock_room(session: AsyncSession, room_id: int) -> Room:
    """Serialize edits of one room. FOR NO KEY UPDATE does not block foreign key checks."""
    room = await get_room(session, room_id)
    await session.refresh(room, with_for_update={"key_share": True})
    return room


async def load_rooms(session: AsyncSession) -> Sequence[Room]:
    return (await session.exec(select(Room).order_by(col(Room.id)))).all()


def is_seat_holder(now: datetime) -> ColumnElement[bool]:
    return (col(SeatAssignment.seat_id) == Seat.id) & is_assignment_current(now)


async def list_rooms(
    session: AsyncSession, now: datetime, time_zone: ZoneInfo
) -> list[RoomResponse]:
    is_usable = ~col(Seat.is_closed)
    query = (
        select(
            Room,
            func.count(col(Seat.id)),
            func.count(col(Seat.id)).filter(is_usable, col(SeatAssignment.id).is_(None)),
            func.min(SeatAssignment.ends_at).filter(is_usable),
        )
        .outerjoin(Seat, col(Seat.room_id) == Room.id)
        .outerjoin(SeatAssignment, is_seat_holder(now))
        .group_by(col(Room.id))
        .order_by(col(Room.id))
    )
    rooms = []
    for room, seat_count, free_count, first_end_at in await session.exec(query):
        opening = calculate_opening_state(room, now, time_zone)
        hours = get_daily_hours(room, now.astimezone(time_zone).date()) or room
        rooms.append(
            RoomResponse(
                id=room.id,
                name=room.name,
                opens_at=hours.opens_at,
                closes_at=hours.closes_at,
                seat_count=seat_count,
                free_count=free_count,
                is_open=opening.is_open,
                is_open_all_day=opening.is_open and opening.next_closing_at is None,
                next_closing_at=opening.next_closing_at,
                next_opening_at=opening.next_opening_at,
                next_free_at=None if free_count else first_end_at,
                booking_ends_at=opening.calculate_booking_end(now),
            )
        )
    return rooms


def derive_seat_state(is_closed: bool, assignment_state: AssignmentState | None) -> SeatState:
    if assignment_state is None:
        return SeatState.CLOSED if is_closed else SeatState.FREE
    return SeatState.AWAY if assignment_state == AssignmentState.AWAY else SeatState.ASSIGNED


def build_seat_sort_key(seat: SeatResponse) -> tuple[bool, int, int, list[str]]:
    """Order by position, then unplaced seats by label with numbers by value: 2 before 10."""
    if seat.row is not None and seat.column is not None:
        return False, seat.row, seat.column, []
    parts = NUMBER_PATTERN.split(seat.label.casefold())
    return True, 0, 0, [part.zfill(20) if part.isdigit() else part for part in parts]


async def find_seats(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[SeatResponse]:
    # Columns load several times faster than ORM objects. SQLModel's select takes only four.
    query = (
        sqlalchemy.select(
            col(Seat.id),
            col(Seat.room_id),
            col(Seat.label),
            col(Seat.row),
            col(Seat.column),
            col(Seat.features),
            col(Seat.is_closed),
            col(SeatAssignment.state),
            col(SeatAssignment.ends_at),
        )
        .outerjoin(SeatAssignment, is_seat_holder(now))
        .where(condition)
    )
    rows = await (await session.connection()).execute(query)
    seats = [
        SeatResponse(
            id=seat_id,
            room_id=room_id,
            label=label,
            state=derive_seat_state(is_closed, state),
            row=row,
            column=column,
            features=features,
            occupied_until=ends_at,
        )
        for seat_id, room_id, label, row, column, features, is_closed, state, ends_at in rows
    ]
    return sorted(seats, key=build_seat_sort_key)


async def list_room_seats(session: AsyncSession, room_id: int, now: datetime) -> list[SeatResponse]:
    seats = await find_seats(session, col(Seat.room_id) == room_id, now)
    if not seats:
        # Raises unless the room exists and is merely empty.
        await get_room(session, room_id)
    return seats


async def list_seat_details(
    session: AsyncSession, seat_ids: Sequence[int], now: datetime, time_zone: ZoneInfo
) -> list[SeatDetailResponse]:
    """Return the seats that exist, in the order of `seat_ids`."""
    rooms = {room.id: room for room in await session.exec(select(Room))}
    details = []
    for seat in await find_seats(session, col(Seat.id).in_(seat_ids), now):
        room = rooms[seat.room_id]
        ends_at = calculate_opening_state(room, now, time_zone).calculate_booking_end(now)
        details.append(
            SeatDetailResponse(**dict(seat), room_name=room.name, booking_ends_at=ends_at)
        )
    return sorted(details, key=lambda detail: seat_ids.index(detail.id))
