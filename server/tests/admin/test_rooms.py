"""Editing rooms, hours, seats and beacons."""

from datetime import date, time

import pytest
from sqlmodel import select

from carrel.models.room import Beacon, DailyHours, Seat, SeatFeature
from carrel.rooms.seat_editing import MAX_SEATS_PER_ROOM
from tests.admin.staff_client import get_field_value, get_rows, get_text
from tests.factories.rooms import (
    BEACON_UUID,
    create_assignment,
    create_beacon,
    create_room,
    create_seat,
)

BLOCK_FIELDS = {
    "row_count": 1,
    "column_count": 2,
    "first_row": 1,
    "first_column": 1,
    "label_prefix": "A-",
    "first_number": 1,
}
BEACON_FIELDS = {"uuid": BEACON_UUID, "major": 1, "minor": 7, "zone": "room"}
USUAL_WEEK = {f"days-{weekday}-mode": "usual" for weekday in range(7)}


@pytest.fixture
async def room(session):
    return await create_room(session, name="North")


async def test_refused_room_keeps_what_was_typed(staff, room):
    response = await staff.post("/rooms/new", name="North", opens_at="07:15", closes_at="22:00")

    assert "There is already a room named North" in get_text(response)
    assert get_field_value(response, "opens_at") == "07:15"


async def test_room_name_that_differs_only_in_case_is_refused(staff, room):
    response = await staff.post("/rooms/new", name="NORTH", opens_at="09:00", closes_at="22:00")

    assert "There is already a room named North" in get_text(response)


async def test_room_can_be_renamed(staff, session, room):
    await staff.post(f"/rooms/{room.id}/settings", name="East", opens_at="09:00", closes_at="21:00")

    await session.refresh(room)
    assert (room.name, room.closes_at) == ("East", time(21))


async def test_unused_room_can_be_deleted(staff, room):
    response = await staff.post(f"/rooms/{room.id}/removal")

    assert "No rooms yet" in get_text(response)


async def test_room_in_use_is_not_deleted(staff, session, room, clock):
    await create_assignment(session, clock.now(), await create_seat(session, room))

    response = await staff.post(f"/rooms/{room.id}/removal")

    assert "A seat in use can't be deleted" in get_text(response)


async def test_weekday_hours_store_only_the_days_that_differ(staff, session, room):
    saturday = {"days-5-mode": "other", "days-5-opens_at": "10:00", "days-5-closes_at": "17:00"}

    await staff.post(f"/rooms/{room.id}/hours", **USUAL_WEEK | saturday | {"days-6-mode": "closed"})

    await session.refresh(room)
    assert room.weekday_hours == {5: DailyHours(time(10), time(17)), 6: None}


async def test_other_hours_need_both_times(staff, room):
    saturday = {"days-5-mode": "other", "days-5-opens_at": "10:00"}

    response = await staff.post(f"/rooms/{room.id}/hours", **USUAL_WEEK | saturday)

    assert "Give both times" in get_text(response)


async def test_exception_covers_each_day_of_its_range(staff, session, room):
    fields = {"first_day": "2027-03-04", "last_day": "2027-03-05", "mode": "closed"}

    await staff.post(f"/rooms/{room.id}/hours/exceptions", **fields)

    await session.refresh(room)
    assert room.dated_hours == {date(2027, 3, 4): None, date(2027, 3, 5): None}


async def test_exception_in_the_past_is_refused(staff, room):
    fields = {"first_day": "2026-03-04", "mode": "closed"}

    response = await staff.post(f"/rooms/{room.id}/hours/exceptions", **fields)

    assert "These dates are in the past" in get_text(response)


async def test_exception_that_runs_past_midnight_is_still_listed(staff, session):
    yesterday = date(2027, 2, 28)
    room = await create_room(session, dated_hours={yesterday: DailyHours(time(12), time(11))})

    response = await staff.get(f"/rooms/{room.id}/hours")

    assert "Sun 28 Feb 12:00 to 11:00 the next day" in get_text(response)


async def test_exception_can_be_removed(staff, session):
    room = await create_room(session, dated_hours={date(2027, 3, 4): None})

    await staff.post(f"/rooms/{room.id}/hours/exceptions/removal", day="2027-03-04")

    await session.refresh(room)
    assert room.dated_hours == {}


async def test_suggested_block_follows_the_last_one(staff, room):
    response = await staff.post(f"/rooms/{room.id}/seats", **BLOCK_FIELDS)

    assert get_field_value(response, "first_row") == "3"
    assert get_field_value(response, "first_number") == "3"


async def test_overlapping_block_is_refused(staff, room):
    await staff.post(f"/rooms/{room.id}/seats", **BLOCK_FIELDS)

    response = await staff.post(f"/rooms/{room.id}/seats", **BLOCK_FIELDS | {"label_prefix": "B-"})

    assert "Seats A-1 and B-1 are both at row 1, column 1" in get_text(response)


@pytest.mark.parametrize(("change", "is_closed"), [("close", True), ("reopen", False)])
async def test_only_selected_seats_change(staff, session, room, change, is_closed):
    seats = [await create_seat(session, room, is_closed=not is_closed) for _ in range(2)]

    await staff.post(f"/rooms/{room.id}/seats/selection", change=change, seat=seats[0].id)

    states = await session.exec(select(Seat.is_closed).order_by(Seat.id))
    assert states.all() == [is_closed, not is_closed]


async def test_replacing_features_keeps_the_position(staff, session, room):
    seat = await create_seat(session, room, row=2, column=3, features=[SeatFeature.WINDOW])
    fields = {"change": "features", "seat": seat.id, "features": "power"}

    await staff.post(f"/rooms/{room.id}/seats/selection", **fields)

    await session.refresh(seat)
    assert (seat.features, seat.row, seat.column) == ([SeatFeature.POWER], 2, 3)


async def test_all_seats_of_the_largest_room_fit_in_one_form(staff, room):
    await staff.post(
        f"/rooms/{room.id}/seats", **BLOCK_FIELDS | {"row_count": 40, "column_count": 50}
    )
    seat_ids = list(range(1, MAX_SEATS_PER_ROOM + 1))

    response = await staff.post(f"/rooms/{room.id}/seats/selection", change="close", seat=seat_ids)

    assert "Closed 2,000 seats in North" in get_text(response)


async def test_beacon_shows_its_last_booking(staff, session, clock):
    beacon = await create_beacon(session)
    await create_assignment(session, clock.now(), beacon_id=beacon.id)

    assert "Today 10:00" in get_rows(await staff.get("/beacons"))[-1]


async def test_beacon_can_be_moved(staff, session, room):
    beacon = await create_beacon(session, minor=7)

    await staff.post(f"/beacons?beacon={beacon.id}", **BEACON_FIELDS, room_id=room.id)

    assert (await session.exec(select(Beacon.room_id))).all() == [room.id]


async def test_adding_a_registered_beacon_is_refused(staff, session, room):
    await create_beacon(session, minor=7)

    response = await staff.post("/beacons", **BEACON_FIELDS, room_id=room.id)

    assert (await session.exec(select(Beacon.room_id))).all() == [None]
    assert "Beacon 1 / 7 is already registered" in get_text(response)


async def test_malformed_uuid_gets_an_error_at_its_field(staff):
    response = await staff.post("/beacons", uuid="7b44", major=1, minor=7, zone="room", room_id=0)

    assert "A UUID has 32 digits" in get_text(response)


async def test_beacon_with_past_bookings_can_be_deleted(staff, session, clock):
    beacon = await create_beacon(session)
    await create_assignment(session, clock.now(), beacon_id=beacon.id)

    response = await staff.post(f"/beacons/{beacon.id}/removal")

    assert "No beacons yet" in get_text(response)
