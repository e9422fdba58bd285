"""Concurrent requests run on separate pooled connections."""

import asyncio
from collections import Counter

from sqlmodel import select

from carrel.assignments.booking import book_seat
from carrel.models.assignment import SeatAssignment, is_assignment_open
from tests.factories.locks import wait_until_blocked
from tests.factories.rooms import create_seat
from tests.factories.seat_client import SEOUL, get_refusal, parse_time


async def list_open_assignments(session):
    return (await session.exec(select(SeatAssignment).where(is_assignment_open()))).all()


async def lose_race(context, session, winner, seat, request):
    """Send `request` while the winner's booking is written but not yet committed."""
    await book_seat(session, winner.member.id, seat.id, None, context.clock.now(), SEOUL)
    task = asyncio.create_task(request)
    await wait_until_blocked(context)
    await session.commit()
    return await task


async def test_one_of_twenty_members_gets_the_seat(session, create_seat_client, seat):
    readers = [await create_seat_client() for _ in range(20)]

    responses = await asyncio.gather(*(reader.book_seat(seat) for reader in readers))

    outcomes = Counter((each.status_code, each.json().get("message")) for each in responses)
    assert outcomes == {(200, None): 1, (409, "Seat just taken"): 19}
    assert len(await list_open_assignments(session)) == 1


async def test_one_member_on_many_seats_gets_one(session, reader, room):
    seats = [await create_seat(session, room) for _ in range(8)]

    responses = await asyncio.gather(*(reader.book_seat(seat) for seat in seats))

    assert Counter(each.json().get("code") for each in responses) == {
        None: 1,
        "already_assigned": 7,
    }
    assert len(await list_open_assignments(session)) == 1


async def test_one_of_many_gets_an_expired_seat(session, clock, create_seat_client, holder, seat):
    readers = [holder] + [await create_seat_client() for _ in range(8)]
    clock.set_time(parse_time("14:00"))

    responses = await asyncio.gather(*(reader.book_seat(seat) for reader in readers))

    assert Counter(each.status_code for each in responses) == {200: 1, 409: 8}


async def test_booking_that_loses_at_the_insert_is_refused(
    context, session, create_seat_client, reader, seat
):
    winner = await create_seat_client()

    response = await lose_race(context, session, winner, seat, reader.book_seat(seat))

    assert get_refusal(response) == (409, "seat_taken")


async def test_booking_that_loses_to_its_own_duplicate_succeeds(context, session, reader, seat):
    response = await lose_race(context, session, reader, seat, reader.book_seat(seat))

    (assignment,) = await list_open_assignments(session)
    assert response.json()["id"] == str(assignment.id)


async def test_move_that_loses_keeps_the_old_seat(context, session, holder, reader, seat):
    target = await create_seat(session)

    response = await lose_race(context, session, reader, target, holder.move_to_seat(target))

    assert get_refusal(response) == (409, "seat_taken")
    assert (await holder.get_assignment())["seatId"] == str(seat.id)


async def test_parallel_extensions_count_once(clock, holder):
    clock.set_time(parse_time("13:45"))

    await asyncio.gather(*(holder.post_action("extend") for _ in range(4)))

    assert (await holder.get_assignment())["extensions"] == 1
