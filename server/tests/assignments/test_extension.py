from tests.factories.rooms import BEACON_UUID
from tests.factories.seat_client import format_time, get_refusal, parse_time


async def test_extension_adds_four_hours_to_end_time(clock, holder):
    clock.set_time(parse_time("13:30"))

    assignment = (await holder.post_action("extend")).json()

    assert (format_time(assignment["endsAt"]), assignment["extensions"]) == ("18:00", 1)


async def test_extension_is_refused_before_last_half_hour(clock, holder):
    clock.set_time(parse_time("13:29:59"))

    assert get_refusal(await holder.post_action("extend")) == (409, "extension_too_early")


async def test_assignment_says_when_it_becomes_extendable(clock, holder):
    early = await holder.get_assignment()
    clock.set_time(parse_time("13:30"))
    late = await holder.get_assignment()

    assert format_time(early["extendableFrom"]) == "13:30"
    assert (early["canExtend"], late["canExtend"]) == (False, True)


async def test_third_extension_is_refused(clock, reader, seat):
    clock.set_time(parse_time("09:00"))
    await reader.book_seat(seat)
    for extended_at in ("12:45", "16:45"):
        clock.set_time(parse_time(extended_at))
        await reader.post_action("extend")
    clock.set_time(parse_time("20:45"))

    assert get_refusal(await reader.post_action("extend")) == (409, "extension_limit")


async def test_extension_is_capped_at_closing(clock, reader, seat):
    clock.set_time(parse_time("16:00"))
    await reader.book_seat(seat)
    clock.set_time(parse_time("19:45"))

    assert format_time((await reader.post_action("extend")).json()["endsAt"]) == "22:00"


async def test_extension_that_gains_nothing_is_refused_and_not_counted(clock, reader, seat):
    clock.set_time(parse_time("20:00"))
    await reader.book_seat(seat)
    clock.set_time(parse_time("21:45"))

    response = await reader.post_action("extend")

    assert get_refusal(response) == (409, "extension_past_closing")
    assert (await reader.get_assignment())["extensions"] == 0


async def test_assignment_until_closing_says_why_it_is_not_extendable(clock, reader, seat):
    clock.set_time(parse_time("20:00"))

    assignment = (await reader.book_seat(seat)).json()

    assert assignment["extendableFrom"] is None
    assert assignment["extensionRefusal"] == "Your seat is already yours until the room closes"


async def test_away_member_must_resume_before_extending(clock, holder):
    clock.set_time(parse_time("13:40"))
    await holder.post_action("step-out")

    assert get_refusal(await holder.post_action("extend")) == (409, "extension_while_away")


async def test_extension_needs_a_registered_beacon(clock, holder):
    clock.set_time(parse_time("13:40"))

    response = await holder.post_action("extend", beaconKey=f"{BEACON_UUID}:9:9")

    assert get_refusal(response) == (409, "unknown_beacon")


async def test_closed_seat_cannot_be_extended(session, clock, holder, seat):
    seat.is_closed = True
    await session.commit()
    clock.set_time(parse_time("13:40"))

    assert get_refusal(await holder.post_action("extend")) == (409, "seat_closed")


async def test_extension_cancels_pending_check_out(clock, holder):
    clock.set_time(parse_time("13:40"))
    await holder.report_presence(False, clock.now())

    assert (await holder.post_action("extend")).json()["autoReleaseAt"] is None
