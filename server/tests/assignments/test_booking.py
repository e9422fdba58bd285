from datetime import time
from zoneinfo import ZoneInfo

import pytest

from carrel.assignments.dependencies import BOOKING_LIMIT, WRONG_BEACON_COST
from carrel.core.enums import MemberStatus
from carrel.models.room import Seat
from tests.factories.rooms import (
    BEACON_UUID,
    create_beacon,
    create_room,
    create_seat,
    format_beacon_key,
)
from tests.factories.seat_client import format_time, get_refusal, parse_time

BERLIN = ZoneInfo("Europe/Berlin")
UNKNOWN_KEY = f"{BEACON_UUID}:9:9"


async def test_booking_assigns_seat_for_four_hours(reader, seat):
    assignment = (await reader.book_seat(seat)).json()

    assert (assignment["state"], assignment["seatLabel"]) == ("active", "A-1")
    assert format_time(assignment["startedAt"]) == "10:00"
    assert format_time(assignment["endsAt"]) == "14:00"


async def test_current_assignment_is_null_before_booking(reader):
    assert (await reader.get("/me/assignment")).json() is None


async def test_current_assignment_is_the_booking(holder):
    assert (await holder.get("/me/assignment")).json()["id"] == holder.assignment_id


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "booked_at", "expected_end"),
    [
        (9, 22, "20:00", "22:00"),
        (8, 2, "23:30", "02:00"),
        (8, 2, "2027-03-02 01:00", "02:00"),
        (0, 0, "23:00", "03:00"),
        (9, 9, "08:00", "12:00"),
    ],
)
async def test_end_time_is_capped_at_closing(
    session, clock, reader, opens_at, closes_at, booked_at, expected_end
):
    room = await create_room(session, opens_at=time(opens_at), closes_at=time(closes_at))
    clock.set_time(parse_time(booked_at))

    response = await reader.book_seat(await create_seat(session, room))

    assert format_time(response.json()["endsAt"]) == expected_end


@pytest.mark.parametrize("settings_overrides", [{"library_time_zone": "Europe/Berlin"}])
@pytest.mark.parametrize(
    ("booked_at", "expected_end"), [("2027-03-28 00:30", "05:30"), ("2027-10-31 00:30", "03:30")]
)
async def test_booking_lasts_four_elapsed_hours_across_dst_transition(
    session, clock, reader, booked_at, expected_end
):
    room = await create_room(session, opens_at=time(0), closes_at=time(0))
    clock.set_time(parse_time(booked_at, BERLIN))

    response = await reader.book_seat(await create_seat(session, room))

    assert format_time(response.json()["endsAt"], BERLIN) == expected_end


async def test_booking_is_refused_at_closing_time(session, clock, reader):
    room = await create_room(session, opens_at=time(8), closes_at=time(2))
    clock.set_time(parse_time("2027-03-02 02:00"))

    response = await reader.book_seat(await create_seat(session, room))

    assert get_refusal(response) == (409, "room_closed")


async def test_booking_refuses_taken_seat(holder, reader, seat):
    response = await reader.book_seat(seat)

    assert (response.status_code, response.json()["message"]) == (409, "Seat just taken")


async def test_booking_refuses_closed_seat(session, reader):
    response = await reader.book_seat(await create_seat(session, is_closed=True))

    assert get_refusal(response) == (409, "seat_closed")


async def test_booking_refuses_unknown_seat(reader):
    assert get_refusal(await reader.book_seat(Seat(id=999))) == (404, "seat_not_found")


async def test_booking_refuses_second_seat(session, holder):
    response = await holder.book_seat(await create_seat(session))

    assert get_refusal(response) == (409, "already_assigned")


async def test_booking_refuses_suspended_member(create_seat_client, seat):
    suspended = await create_seat_client(status=MemberStatus.SUSPENDED)

    assert get_refusal(await suspended.book_seat(seat)) == (403, "member_suspended")


async def test_repeated_booking_returns_same_assignment(holder, seat):
    expected_id = holder.assignment_id

    assert (await holder.book_seat(seat)).json()["id"] == expected_id


@pytest.mark.parametrize("beacon_key", [UNKNOWN_KEY, str(BEACON_UUID), "%"])
async def test_booking_refuses_unknown_beacon(reader, seat, beacon_key):
    response = await reader.book_seat(seat, beaconKey=beacon_key)

    assert get_refusal(response) == (409, "unknown_beacon")


async def test_beacon_key_is_case_insensitive(reader, seat, beacon):
    assert (await reader.book_seat(seat, beaconKey=format_beacon_key(beacon).upper())).is_success


async def test_beacon_of_another_room_counts(session, reader, seat):
    beacon = await create_beacon(session, room_id=(await create_room(session)).id)

    assert (await reader.book_seat(seat, beaconKey=format_beacon_key(beacon))).is_success


async def test_wrong_beacon_keys_block_even_the_right_one(reader, seat):
    for _ in range(BOOKING_LIMIT.rate.amount // WRONG_BEACON_COST):
        await reader.book_seat(seat, beaconKey=UNKNOWN_KEY)

    assert get_refusal(await reader.book_seat(seat)) == (429, "rate_limited")


async def test_booking_attempts_are_limited_per_member(holder, reader, seat):
    for _ in range(BOOKING_LIMIT.rate.amount):
        await reader.book_seat(seat)

    assert get_refusal(await reader.book_seat(seat)) == (429, "rate_limited")
    assert (await holder.book_seat(seat)).is_success


@pytest.mark.parametrize("action", ["extend", "step-out", "resume", "move", "release", "presence"])
async def test_action_on_another_members_assignment_is_not_found(holder, reader, seat, action):
    reader.assignment_id = holder.assignment_id

    response = await reader.post_action(action, seatId=str(seat.id), inLibrary=False)

    assert get_refusal(response) == (404, "assignment_not_found")


async def test_another_members_assignment_cannot_be_read(holder, reader):
    assert (await reader.get(f"/assignments/{holder.assignment_id}")).status_code == 404


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [
        ("extend", 403),
        ("step-out", 403),
        ("resume", 403),
        ("move", 403),
        ("presence", 200),
        ("release", 200),
    ],
)
async def test_suspended_holder_can_only_report_and_release(
    session, holder, seat, action, expected_status
):
    holder.member.status = MemberStatus.SUSPENDED
    await session.commit()

    response = await holder.post_action(action, seatId=str(seat.id), inLibrary=True)

    assert response.status_code == expected_status
