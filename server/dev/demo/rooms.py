"""Three reading rooms with their seats and beacons."""

from dataclasses import dataclass
from datetime import datetime, time
from uuid import UUID

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.settings import Settings
from carrel.models.room import Beacon, BeaconZone, Room, Seat, SeatFeature
from carrel.rooms.changes import announce_room_change
from dev.demo.occupants import refresh_occupants, seed_past_assignments

BEACON_UUID = UUID("c4a77e10-5ea7-4b0c-9d2e-7f3a1b6c8d90")
TABLE_WIDTH = 3
SEATS_PER_TABLE = 2 * TABLE_WIDTH


@dataclass(frozen=True)
class DemoRoom:
    name: str
    label_prefix: str
    seat_count: int
    tables_per_row: int = 2
    opens_at: time = time(0)
    closes_at: time = time(0)
    has_power_everywhere: bool = False
    closed_numbers: tuple[int, ...] = ()


DEMO_ROOMS = [
    DemoRoom("Main Reading Room", "A", 120, 2, time(8), time(22), closed_numbers=(23, 88)),
    DemoRoom("Quiet Study", "Q", 48, 2, time(8), time(2)),
    DemoRoom("Laptop Zone", "L", 60, 5, has_power_everywhere=True),
]


def build_seat_values(room: DemoRoom, index: int) -> dict[str, object]:
    """A table is two rows of TABLE_WIDTH seats, with an aisle on each side."""
    table_index, table_seat_index = divmod(index, SEATS_PER_TABLE)
    table_row, table_column = divmod(table_index, room.tables_per_row)
    side, offset = divmod(table_seat_index, TABLE_WIDTH)
    column = table_column * (TABLE_WIDTH + 1) + offset + 1
    is_last_table_row = index >= room.seat_count - room.tables_per_row * SEATS_PER_TABLE
    features = {
        SeatFeature.POWER: room.has_power_everywhere or table_row % 3 == 0,
        SeatFeature.WINDOW: column == 1,
        SeatFeature.ACCESSIBLE: is_last_table_row and side == 1 and offset != 1,
    }
    return {
        "label": f"{room.label_prefix}-{index + 1}",
        "row": table_row * 3 + side + 1,
        "column": column,
        "features": [feature for feature, is_present in features.items() if is_present],
        "is_closed": index + 1 in room.closed_numbers,
    }


async def create_demo_room(session: AsyncSession, demo_room: DemoRoom) -> Room:
    room = Room(name=demo_room.name, opens_at=demo_room.opens_at, closes_at=demo_room.closes_at)
    session.add(room)
    await session.flush()
    seats = [
        build_seat_values(demo_room, index) | {"room_id": room.id}
        for index in range(demo_room.seat_count)
    ]
    if seats:
        await session.exec(insert(Seat), params=seats)
    await announce_room_change(session, room.id)
    return room


async def seed_empty_rooms(session: AsyncSession) -> None:
    session.add(Beacon(uuid=BEACON_UUID, major=100, minor=1, zone=BeaconZone.ENTRANCE))
    for major, demo_room in enumerate(DEMO_ROOMS, start=101):
        room = await create_demo_room(session, demo_room)
        session.add_all(
            Beacon(
                uuid=BEACON_UUID, major=major, minor=minor, zone=BeaconZone.ROOM, room_id=room.id
            )
            for minor in (1, 2)
        )


async def seed_rooms(session: AsyncSession, now: datetime, settings: Settings) -> None:
    await seed_empty_rooms(session)
    await seed_past_assignments(session, now, settings)
    await refresh_occupants(session, now, settings)
