from datetime import time

from tests.factories.rooms import create_room, create_seat
from tests.factories.seat_client import format_time, get_refusal, parse_time


async def test_move_frees_old_seat_and_takes_new_one(session, holder, seat):
    target = await create_seat(session)

    await holder.move_to_seat(target)

    assert (await holder.get_seat(seat))["state"] == "free"
    assert (await holder.get_seat(target))["state"] == "assigned"


async def test_move_keeps_id_and_end_time(session, clock, holder):
    clock.set_time(parse_time("12:00"))

    assignment = (await holder.move_to_seat(await create_seat(session))).json()

    assert (assignment["id"], format_time(assignment["endsAt"])) == (holder.assignment_id, "14:00")


async def test_move_is_capped_at_new_rooms_closing(session, holder):
    target = await create_seat(session, await create_room(session, closes_at=time(13)))

    assert format_time((await holder.move_to_seat(target)).json()["endsAt"]) == "13:00"


async def test_move_to_taken_seat_keeps_old_seat(session, holder, reader, seat):
    target = await create_seat(session)
    await reader.book_seat(target)

    assert get_refusal(await holder.move_to_seat(target)) == (409, "seat_taken")
    assert (await holder.get_assignment())["seatId"] == str(seat.id)


async def test_move_to_closed_room_is_refused(session, holder):
    target = await create_seat(session, await create_room(session, opens_at=time(12)))

    assert get_refusal(await holder.move_to_seat(target)) == (409, "room_closed")


async def test_move_takes_seat_whose_deadline_has_passed(session, clock, holder, reader, seat):
    clock.set_time(parse_time("12:00"))
    await reader.book_seat(await create_seat(session))
    clock.set_time(parse_time("14:00"))

    assert (await reader.move_to_seat(seat)).json()["seatId"] == str(seat.id)


async def test_repeated_move_succeeds(session, holder):
    target = await create_seat(session)
    await holder.move_to_seat(target)

    assert (await holder.move_to_seat(target)).json()["seatId"] == str(target.id)


async def test_move_ends_step_out(session, holder):
    await holder.post_action("step-out")

    assignment = (await holder.move_to_seat(await create_seat(session))).json()

    assert (assignment["state"], assignment["autoReleaseAt"]) == ("active", None)
