from datetime import date, timedelta

import pytest

from carrel.rooms.occupancy import get_weekly_occupancy, summarize_occupancy
from tests.factories.rooms import create_assignment, create_ended_assignment, create_seat
from tests.factories.seat_client import SEOUL, parse_time

TODAY = date(2027, 3, 1)
PAST_MONDAYS = ["2027-02-15", "2027-02-22"]


@pytest.fixture
async def seats(session, room):
    return [await create_seat(session, room) for _ in range(4)]


async def create_visits(session, seats, day, start_time, end_time):
    for seat in seats:
        started_at, ended_at = parse_time(f"{day} {start_time}"), parse_time(f"{day} {end_time}")
        await create_ended_assignment(session, started_at, ended_at, seat)


async def run_summary(session, clock):
    await summarize_occupancy(session, clock.now(), SEOUL)
    await session.commit()


async def test_usual_occupancy_is_mean_of_same_weekday(session, clock, reader, seats):
    await create_visits(session, seats, PAST_MONDAYS[0], "09:00", "20:00")
    await create_visits(session, seats[:2], PAST_MONDAYS[1], "10:00", "20:00")
    await create_visits(session, seats, "2027-02-23", "07:00", "20:00")
    await run_summary(session, clock)

    chart = (await reader.get("/occupancy")).json()

    expected = {9: 0.5} | dict.fromkeys(range(10, 20), 0.75)
    assert {entry["hour"]: entry["occupancy"] for entry in chart["hours"]} == expected


async def test_usual_occupancy_is_null_with_too_few_days(session, clock, reader, seats):
    await create_visits(session, seats, PAST_MONDAYS[0], "00:00", "23:00")
    await run_summary(session, clock)

    assert (await reader.get("/occupancy")).json() is None


async def test_usual_occupancy_is_null_with_too_little_use(session, clock, reader, seats):
    for day in PAST_MONDAYS:
        await create_visits(session, seats, day, "09:00", "10:00")
    await run_summary(session, clock)

    assert (await reader.get("/occupancy")).json() is None


async def test_usual_occupancy_of_a_room_ignores_other_rooms(session, clock, reader, seats):
    unused_seat = await create_seat(session)
    for day in PAST_MONDAYS:
        await create_visits(session, seats, day, "09:00", "20:00")
    await run_summary(session, clock)

    assert (await reader.get(f"/occupancy?roomId={unused_seat.room_id}")).json() is None


async def test_assignment_over_midnight_counts_on_both_days(session, clock, seat):
    await create_assignment(session, parse_time("2027-02-23 23:00"), seat)
    await run_summary(session, clock)

    week = await get_weekly_occupancy(session, TODAY)

    assert week == {1: [0] * 23 + [1], 2: [1] * 3 + [0] * 21}


async def test_later_summary_adds_only_new_days(session, clock, seat):
    await create_visits(session, [seat], "2027-02-28", "09:00", "10:00")
    await create_visits(session, [seat], "2027-03-01", "09:00", "10:00")
    await run_summary(session, clock)
    clock.advance_time(timedelta(days=1))

    await run_summary(session, clock)

    week = await get_weekly_occupancy(session, TODAY + timedelta(days=1))
    assert {weekday: sum(shares) for weekday, shares in week.items()} == {0: 1, 6: 1}
