"""Rooms and their default hours as CSV."""

from typing import ClassVar

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.errors import ApiError
from carrel.imports.csv.dates import TimeOfDay
from carrel.imports.csv.rows import Row, read_unique_rows
from carrel.imports.job import ImportJob
from carrel.models.room import DailyHours, Room
from carrel.rooms.room_editing import save_room


class RoomRow(Row):
    name: str
    opens_at: TimeOfDay
    closes_at: TimeOfDay

    examples: ClassVar = [["Main Reading Room", "09:00", "22:00"], ["Night Room", "00:00", "00:00"]]


async def import_rooms(job: ImportJob) -> None:
    rows = read_unique_rows(job, RoomRow, lambda row: row.name.casefold(), "name")
    rooms = await load_rooms_by_name(job.session)
    counts = job.result.get_counts("rooms")
    for row_number, row in rows.items():
        room = rooms.get(row.name.casefold())
        hours = DailyHours(row.opens_at, row.closes_at)
        if room and (room.opens_at, room.closes_at) == hours:
            counts.unchanged += 1
            continue
        room_id, name = (room.id, room.name) if room else (None, row.name)
        try:
            await save_room(job.session, room_id, name, hours, job.now, job.time_zone)
        except ApiError as error:
            job.result.add_error(error.message, row_number, "name")
        counts.add(total=1, created=room is None, updated=room is not None)


async def load_rooms_by_name(session: AsyncSession) -> dict[str, Room]:
    """The keys are case-folded."""
    return {room.name.casefold(): room for room in await session.exec(select(Room))}


def describe_unknown_room(name: str) -> str:
    return f'There is no room named "{name}". Import the rooms first'
