from datetime import date, time, timedelta

import pytest

from carrel.core.errors import InvalidRequestError
from carrel.models.room import BeaconZone, DailyHours, SeatFeature
from carrel.rooms import room_editing
from carrel.rooms.beacons import list_beacon_usage, save_beacon
from carrel.rooms.errors import DuplicateError, SeatInUseError
from carrel.rooms.seat_editing import (
    SeatBlock,
    SeatInput,
    add_seat_block,
    delete_seats,
    save_seats,
    set_seats_closed,
)
from tests.factories.rooms import BEACON_UUID, create_beacon, create_seat
from tests.factories.seat_client import SEOUL, format_time

TODAY = date(2027, 3, 1)
MORNING_HOURS = DailyHours(time(9), time(12))


async def set_hours_on(session, clock, room, first_day, last_day, hours):
    await room_editing.set_dated_hours(
        session, room.id, first_day, last_day, hours, clock.now(), SEOUL
    )
    await session.commit()


async def test_saved_room_has_clean_name(session, clock):
    room = await room_editing.save_room(session, None, " A  B ", MORNING_HOURS, clock.now(), SEOUL)

    assert await room_editing.find_room_by_name(session, "A B") is room


async def test_duplicate_room_name_is_refused(session, clock, room):
    with pytest.raises(DuplicateError):
        await room_editing.save_room(session, None, room.name, MORNING_HOURS, clock.now(), SEOUL)


async def test_earlier_closing_shortens_assignments(session, clock, holder, room):
    await room_editing.set_weekday_hours(session, room.id, {0: MORNING_HOURS}, clock.now(), SEOUL)
    await session.commit()

    assert format_time((await holder.get_assignment())["endsAt"]) == "12:00"


async def test_closing_today_ends_assignments(session, clock, holder, room):
    await set_hours_on(session, clock, room, TODAY, TODAY, None)

    assert (await holder.get_assignment())["endReason"] == "roomClosed"


async def test_dated_hours_cover_each_day_of_range(session, clock, room):
    await set_hours_on(session, clock, room, TODAY, date(2027, 3, 2), MORNING_HOURS)

    await session.refresh(room)
    assert room.dated_hours == {TODAY: MORNING_HOURS, date(2027, 3, 2): MORNING_HOURS}


async def test_reversed_date_range_is_refused(session, clock, room):
    with pytest.raises(InvalidRequestError):
        await set_hours_on(session, clock, room, TODAY + timedelta(days=1), TODAY, None)


async def test_removing_dated_hours_reopens_room(session, clock, reader, room, seat):
    await set_hours_on(session, clock, room, TODAY, TODAY, None)

    await room_editing.remove_dated_hours(session, room.id, TODAY, clock.now(), SEOUL)
    await session.commit()

    assert (await reader.book_seat(seat)).is_success


async def test_seat_block_is_numbered_row_by_row(session, room):
    block = SeatBlock(2, 2, first_row=4, label_prefix="B-", first_number=7)

    seats = await add_seat_block(session, room.id, block)

    assert [(seat.label, seat.row, seat.column) for seat in seats] == [
        ("B-7", 4, 1),
        ("B-8", 4, 2),
        ("B-9", 5, 1),
        ("B-10", 5, 2),
    ]


async def test_seat_block_with_used_label_is_refused(session, room, seat):
    with pytest.raises(DuplicateError, match="A-1"):
        await add_seat_block(session, room.id, SeatBlock(1, 2, label_prefix="A-"))


async def test_seat_block_on_used_position_is_refused(session, room):
    await create_seat(session, room, row=1, column=2)

    with pytest.raises(DuplicateError, match="row 1, column 2"):
        await add_seat_block(session, room.id, SeatBlock(1, 2))


async def test_saving_seat_updates_it_by_label_and_keeps_it_closed(session, room):
    seat = await create_seat(session, room, is_closed=True)

    (saved,) = await save_seats(
        session, room.id, [SeatInput(seat.label, features=[SeatFeature.WINDOW])]
    )

    assert (saved.id, saved.features, saved.is_closed) == (seat.id, [SeatFeature.WINDOW], True)


async def test_seat_with_row_but_no_column_is_refused(session, room):
    with pytest.raises(InvalidRequestError):
        await save_seats(session, room.id, [SeatInput("A-1", row=1)])


async def test_reopened_seat_can_be_booked(session, reader, room):
    seat = await create_seat(session, room, is_closed=True)

    await set_seats_closed(session, room.id, [seat.id], is_closed=False)
    await session.commit()

    assert (await reader.book_seat(seat)).is_success


async def test_seat_in_use_cannot_be_deleted(session, clock, holder, seat):
    with pytest.raises(SeatInUseError):
        await delete_seats(session, seat.room_id, [seat.id], clock.now())


async def test_room_with_only_past_assignments_can_be_deleted(session, clock, holder, room):
    await holder.post_action("release")

    await room_editing.delete_room(session, room.id, clock.now())
    await session.commit()

    assert (await holder.get("/rooms")).json() == []


async def test_saving_beacon_updates_it_by_key(session, beacon, room):
    saved = await save_beacon(
        session, beacon.uuid, beacon.major, beacon.minor, BeaconZone.ROOM, room.id
    )

    assert (saved.id, saved.room_id) == (beacon.id, room.id)


async def test_beacon_number_past_16_bits_is_refused(session):
    with pytest.raises(InvalidRequestError):
        await save_beacon(session, BEACON_UUID, 65_536, 1, BeaconZone.ENTRANCE, None)


async def test_beacon_usage_shows_last_booking(session, clock, holder, beacon):
    unused_beacon = await create_beacon(session)

    usage = await list_beacon_usage(session)

    assert {each.id: used_at for each, used_at in usage} == {
        beacon.id: clock.now(),
        unused_beacon.id: None,
    }
