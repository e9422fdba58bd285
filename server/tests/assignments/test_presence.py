from datetime import UTC, datetime

import pytest

from carrel.rooms.beacons import set_beacons_failed
from tests.factories.seat_client import format_time, parse_time


@pytest.mark.parametrize(
    ("last_beacon_at", "expected_release"),
    [
        pytest.param(parse_time("10:58"), "11:08", id="ten minutes after the last sighting"),
        pytest.param(parse_time("10:20"), "11:02", id="two minutes after a late report"),
        pytest.param(parse_time("11:20"), "11:10", id="future sighting is clamped"),
        pytest.param(datetime.min.replace(tzinfo=UTC), "11:02", id="ancient sighting"),
    ],
)
async def test_absence_sets_release_time(clock, holder, last_beacon_at, expected_release):
    clock.set_time(parse_time("11:00"))

    assignment = await holder.report_presence(False, last_beacon_at)

    assert format_time(assignment["autoReleaseAt"]) == expected_release


async def test_second_absence_keeps_release_time(clock, holder):
    await holder.report_presence(False, clock.now())
    clock.set_time(parse_time("10:09"))

    assignment = await holder.report_presence(False, clock.now())

    assert format_time(assignment["autoReleaseAt"]) == "10:10"


async def test_return_in_time_keeps_seat(clock, holder):
    await holder.report_presence(False, clock.now())
    clock.set_time(parse_time("10:08"))
    await holder.report_presence(True, clock.now())
    clock.set_time(parse_time("11:00"))

    assert (await holder.get_assignment())["state"] == "active"


async def test_silence_keeps_seat(clock, holder):
    clock.set_time(parse_time("13:59"))

    assert (await holder.get_assignment())["state"] == "active"


async def test_return_after_deadline_does_not_revive_assignment(clock, holder):
    await holder.report_presence(False, clock.now())
    clock.set_time(parse_time("10:10"))

    assert (await holder.report_presence(True, clock.now()))["state"] == "autoReleased"


@pytest.mark.parametrize("sequence_number", [4, 5, None])
async def test_report_without_highest_sequence_number_is_dropped(clock, holder, sequence_number):
    await holder.report_presence(True, clock.now(), sequenceNumber=5)

    assignment = await holder.report_presence(False, clock.now(), sequenceNumber=sequence_number)

    assert assignment["autoReleaseAt"] is None


async def test_report_from_another_device_is_dropped(clock, holder):
    assignment = await holder.report_presence(False, clock.now(), deviceId="tablet")

    assert assignment["autoReleaseAt"] is None


async def test_device_that_resumes_reports_with_its_own_sequence(clock, holder):
    await holder.report_presence(True, clock.now(), sequenceNumber=50)
    await holder.post_action("resume", deviceId="tablet")

    assignment = await holder.report_presence(
        False, clock.now(), deviceId="tablet", sequenceNumber=1
    )

    assert format_time(assignment["autoReleaseAt"]) == "10:10"


async def test_client_without_device_id_can_report(clock, reader, seat):
    await reader.book_seat(seat, deviceId=None)

    assignment = await reader.report_presence(False, clock.now(), deviceId=None)

    assert format_time(assignment["autoReleaseAt"]) == "10:10"


async def test_step_out_holds_seat_for_an_hour(holder, seat):
    assignment = (await holder.post_action("step-out")).json()

    assert format_time(assignment["awaySince"]) == "10:00"
    assert format_time(assignment["autoReleaseAt"]) == "11:00"
    assert (await holder.get_seat(seat))["state"] == "away"


async def test_step_out_while_away_changes_nothing(clock, holder):
    await holder.post_action("step-out")
    clock.set_time(parse_time("10:50"))

    assert format_time((await holder.post_action("step-out")).json()["autoReleaseAt"]) == "11:00"


async def test_absence_during_step_out_keeps_the_hour(clock, holder):
    await holder.post_action("step-out")

    assignment = await holder.report_presence(False, clock.now())

    assert (assignment["state"], format_time(assignment["autoReleaseAt"])) == ("away", "11:00")


async def test_presence_makes_away_assignment_active(clock, holder):
    await holder.post_action("step-out")
    clock.set_time(parse_time("10:40"))

    assignment = await holder.report_presence(True, clock.now())

    assert (assignment["state"], assignment["autoReleaseAt"]) == ("active", None)


async def test_passing_entrance_beacon_on_the_way_out_costs_nothing(clock, holder):
    await holder.post_action("step-out")
    clock.set_time(parse_time("10:03"))
    await holder.report_presence(True, clock.now())

    assignment = await holder.report_presence(False, clock.now())

    assert format_time(assignment["autoReleaseAt"]) == "11:00"


async def test_resume_clears_step_out(holder):
    await holder.post_action("step-out")

    assignment = (await holder.post_action("resume")).json()

    assert assignment["state"] == "active"
    assert assignment["autoReleaseAt"] is assignment["stepOutEndsAt"] is None


async def test_resume_needs_a_registered_beacon(holder):
    await holder.post_action("step-out")

    await holder.post_action("resume", beaconKey="unknown")

    assert (await holder.get_assignment())["state"] == "away"


async def test_absence_sets_no_deadline_while_beacons_have_failed(session, clock, holder, room):
    await set_beacons_failed(session, room.id, True, clock.now())
    await session.commit()

    assert (await holder.report_presence(False, clock.now()))["autoReleaseAt"] is None


async def test_marking_beacons_failed_cancels_pending_check_out(session, clock, holder, room):
    await holder.report_presence(False, clock.now())

    await set_beacons_failed(session, room.id, True, clock.now())
    await session.commit()

    assert (await holder.get_assignment())["autoReleaseAt"] is None


async def test_marking_beacons_failed_keeps_step_out_deadline(session, clock, holder, room):
    await holder.post_action("step-out")

    await set_beacons_failed(session, room.id, True, clock.now())
    await session.commit()

    assert format_time((await holder.get_assignment())["autoReleaseAt"]) == "11:00"
