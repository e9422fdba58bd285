"""Changes that staff and imports make to rooms and their opening hours."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.errors import InvalidRequestError
from carrel.models.assignment import SeatAssignment, is_assignment_current
from carrel.models.room import DailyHours, Room, Seat, WeekdayHours
from carrel.rooms.changes import announce_room_change
from carrel.rooms.errors import DuplicateError
from carrel.rooms.hours import ONE_DAY, calculate_opening_state
from carrel.rooms.names import clean_name
from carrel.rooms.queries import get_room, load_rooms, lock_room
from carrel.rooms.seat_editing import require_unused

MAX_ROOM_NAME_LENGTH = 80
MAX_EXCEPTION_DAYS = 366
# The advisory lock that serializes the check for a duplicate name with the write.
ROOM_NAME_LOCK_KEY = 7010


async def find_room_by_name(session: AsyncSession, name: str) -> Room | None:
    """Ignore letter case, as the imports do."""
    rooms = await load_rooms(session)
    return next((room for room in rooms if room.name.casefold() == name.casefold()), None)


async def save_room(
    session: AsyncSession,
    room_id: int | None,
    name: str,
    hours: DailyHours,
    now: datetime,
    time_zone: ZoneInfo,
) -> Room:
    """Update the room's name and default hours, or create a room if `room_id` is None."""
    name = clean_name(name, "A room's name", MAX_ROOM_NAME_LENGTH)
    await session.exec(select(func.pg_advisory_xact_lock(ROOM_NAME_LOCK_KEY)))
    existing_room = await find_room_by_name(session, name)
    if existing_room and existing_room.id != room_id:
        raise DuplicateError(f"There is already a room named {existing_room.name}")
    room = await get_room(session, room_id) if room_id else Room(name=name, **hours._asdict())
    room.name = name
    room.opens_at, room.closes_at = hours
    session.add(room)
    await apply_hours(session, room, now, time_zone)
    return room


async def set_weekday_hours(
    session: AsyncSession, room_id: int, hours: WeekdayHours, now: datetime, time_zone: ZoneInfo
) -> None:
    """Replace all weekday hours. A weekday that is left out has the default hours."""
    room = await get_room(session, room_id)
    room.weekday_hours = hours
    await apply_hours(session, room, now, time_zone)


async def set_dated_hours(
    session: AsyncSession,
    room_id: int,
    first_day: date,
    last_day: date,
    hours: DailyHours | None,
    now: datetime,
    time_zone: ZoneInfo,
) -> None:
    """Give each date from `first_day` to `last_day` these hours. None closes the room."""
    day_count = (last_day - first_day).days + 1
    if not 1 <= day_count <= MAX_EXCEPTION_DAYS:
        raise InvalidRequestError("The last day must be within a year after the first day")
    # Yesterday's hours can still be running. Older entries are dropped.
    yesterday = now.astimezone(time_zone).date() - ONE_DAY
    if last_day < yesterday:
        raise InvalidRequestError("These dates are in the past")
    room = await lock_room(session, room_id)
    added = {first_day + offset * ONE_DAY: hours for offset in range(day_count)}
    merged = room.dated_hours | added
    room.dated_hours = {day: merged[day] for day in merged if day >= yesterday}
    await apply_hours(session, room, now, time_zone)


async def remove_dated_hours(
    session: AsyncSession, room_id: int, day: date, now: datetime, time_zone: ZoneInfo
) -> None:
    room = await lock_room(session, room_id)
    room.dated_hours = {key: hours for key, hours in room.dated_hours.items() if key != day}
    await apply_hours(session, room, now, time_zone)


async def delete_room(session: AsyncSession, room_id: int, now: datetime) -> None:
    """Delete the room with its seats and their history, unless a seat is in use."""
    room = await get_room(session, room_id)
    await require_unused(session, col(Seat.room_id) == room_id, now)
    await session.delete(room)
    await session.flush()
    await announce_room_change(session, room_id)


async def apply_hours(
    session: AsyncSession, room: Room, now: datetime, time_zone: ZoneInfo
) -> None:
    """Save `room`, and shorten the assignments that would outlast its new closing time."""
    await session.flush()
    opening = calculate_opening_state(room, now, time_zone)
    if closing_at := opening.next_closing_at if opening.is_open else now:
        await session.exec(
            update(SeatAssignment)
            .where(
                col(SeatAssignment.seat_id).in_(select(Seat.id).where(Seat.room_id == room.id)),
                is_assignment_current(now),
                col(SeatAssignment.ends_at) > closing_at,
            )
            .values(ends_at=closing_at)
        )
    await announce_room_change(session, room.id)
