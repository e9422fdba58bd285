from datetime import time

import pytest

from carrel.imports.result import ImportCounts
from carrel.models.assignment import SeatAssignment
from carrel.models.room import Beacon, Room, Seat
from tests.factories.rooms import BEACON_UUID, create_assignment, create_room, create_seat

SEAT_HEADER = "room,label,row,column,features,closed\n"
BEACON_HEADER = "uuid,major,minor,zone,room\n"


@pytest.fixture
async def room(session):
    return await create_room(session, name="Hall")


async def test_room_is_updated_by_name_in_any_case(room, import_content, read_columns):
    result = await import_content("rooms", "name,opens_at,closes_at\nHALL,08:00,02:00\n")

    assert result.counts["rooms"] == ImportCounts(updated=1)
    assert await read_columns(Room.name, Room.closes_at) == [("Hall", time(2))]


async def test_seats_get_their_position_features_and_state(room, import_content, read_columns):
    await import_content("seats", SEAT_HEADER + "hall,A1,1,2,Window; power,Yes\nHall,A2,,,,\n")

    assert await read_columns(Seat.label, Seat.row, Seat.column, Seat.features, Seat.is_closed) == [
        ("A1", 1, 2, ["power", "window"], True),
        ("A2", None, None, [], False),
    ]


async def test_blank_seat_cells_keep_the_stored_values(session, room, import_content):
    await create_seat(session, room, label="A1", row=1, column=1, features=["power"])

    result = await import_content("seats", "room,label\nHall,A1\n")

    assert result.counts["seats"] == ImportCounts(unchanged=1)


async def test_seat_import_never_deletes_a_seat_in_use(
    session, clock, room, import_content, read_columns
):
    await create_assignment(session, clock.now(), await create_seat(session, room, label="A1"))

    await import_content("seats", "room,label\nHall,B1\n")

    assert await read_columns(Seat.label) == ["A1", "B1"]
    assert await read_columns(SeatAssignment.state) == ["active"]


@pytest.mark.parametrize(
    ("row", "column"),
    [
        ("Attic,A1,,,,", "room"),
        ("Hall,A1,1,,,", "column"),
        ("Hall,A1,0,1,,", "row"),
        ("Hall,A1,,,sofa,", "features"),
        ("Hall,A1,,,,maybe", "closed"),
        ("Hall,A-label-that-is-too-long,,,,", "label"),
    ],
)
async def test_invalid_seat_names_its_column(room, import_content, row, column):
    result = await import_content("seats", SEAT_HEADER + row)

    assert [(error.position, error.column) for error in result.errors] == [(2, column)]


async def test_two_seats_at_one_position_import_nothing(room, import_content, read_columns):
    result = await import_content("seats", SEAT_HEADER + "Hall,A1,1,1,,\nHall,A2,1,1,,\n")

    assert "A1 and A2" in result.errors[0].message
    assert await read_columns(Seat.label) == []


async def test_beacons_get_their_zone_and_room(room, import_content, read_columns):
    uuid = str(BEACON_UUID).upper()

    await import_content("beacons", BEACON_HEADER + f"{uuid},1,0,Entrance,\n{uuid},2,7,room,Hall\n")

    assert await read_columns(Beacon.uuid, Beacon.minor, Beacon.zone, Beacon.room_id) == [
        (BEACON_UUID, 0, "entrance", None),
        (BEACON_UUID, 7, "room", room.id),
    ]


@pytest.mark.parametrize(
    ("row", "column"),
    [
        ("not-a-uuid,1,1,room,", "uuid"),
        (f"{BEACON_UUID},65536,1,room,", "major"),
        (f"{BEACON_UUID},1,-1,room,", "minor"),
        (f"{BEACON_UUID},1,1,lobby,", "zone"),
        (f"{BEACON_UUID},1,1,room,Attic", "room"),
    ],
)
async def test_invalid_beacon_names_its_column(import_content, row, column):
    result = await import_content("beacons", BEACON_HEADER + row)

    assert [(error.position, error.column) for error in result.errors] == [(2, column)]
