"""No worker runs in these tests unless they call its job."""

import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from carrel.assignments import tasks
from carrel.assignments.retention import anonymize_assignments
from dev.settings import build_dev_environment
from tests.factories.rooms import create_assignment, create_ended_assignment, create_seat
from tests.factories.seat_client import format_time, get_refusal, parse_time


async def get_ending(seat_client):
    assignment = (await seat_client.get("/me/assignment/latest")).json()
    return assignment["state"], format_time(assignment["endedAt"]), assignment["endMessage"]


@pytest.fixture
def worker_environment(monkeypatch, database_name):
    for name, value in build_dev_environment(database_name).items():
        monkeypatch.setenv(name, value)


async def test_release_ends_assignment_and_frees_seat(holder, seat):
    await holder.post_action("release")

    assert await get_ending(holder) == ("released", "10:00", "You released your seat")
    assert (await holder.get_seat(seat))["state"] == "free"


async def test_assignment_expires_at_end_time(clock, holder):
    clock.set_time(parse_time("23:00"))

    assert await get_ending(holder) == ("expired", "14:00", "Your time ran out")


async def test_assignment_until_closing_names_the_closing(clock, reader, seat):
    clock.set_time(parse_time("20:00"))
    await reader.book_seat(seat)
    clock.set_time(parse_time("2027-03-02 10:00"))

    assert await get_ending(reader) == ("expired", "22:00", "The room closed")


async def test_absence_ends_assignment(clock, holder):
    await holder.report_presence(False, clock.now())
    clock.set_time(parse_time("15:00"))

    expected = ("autoReleased", "10:10", "You left the library — seat checked out")
    assert await get_ending(holder) == expected


async def test_step_out_without_return_ends_assignment(clock, holder):
    await holder.post_action("step-out")
    clock.set_time(parse_time("11:00"))

    expected = ("autoReleased", "11:00", "You weren't back within 60 minutes")
    assert await get_ending(holder) == expected


async def test_end_time_wins_over_later_step_out_end(clock, holder):
    clock.set_time(parse_time("13:30"))
    await holder.post_action("step-out")
    clock.set_time(parse_time("15:00"))

    assert await get_ending(holder) == ("expired", "14:00", "Your time ran out")


async def test_release_after_expiry_keeps_the_reason(clock, holder):
    clock.set_time(parse_time("14:00"))

    assert (await holder.post_action("release")).json()["state"] == "expired"


@pytest.mark.parametrize("action", ["extend", "step-out", "resume", "move"])
async def test_expired_assignment_refuses_action(clock, holder, seat, action):
    clock.set_time(parse_time("14:00"))

    response = await holder.post_action(action, seatId=str(seat.id))

    assert get_refusal(response) == (409, "assignment_ended")


async def test_expired_assignment_is_not_current(clock, holder):
    clock.set_time(parse_time("14:00"))

    assert (await holder.get("/me/assignment")).json() is None


async def test_expired_seat_can_be_booked(clock, holder, reader, seat):
    clock.set_time(parse_time("14:00"))

    assert (await reader.book_seat(seat)).is_success


async def test_member_with_expired_assignment_can_book(session, clock, holder):
    clock.set_time(parse_time("14:00"))

    assert (await holder.book_seat(await create_seat(session))).is_success


async def test_latest_assignment_is_null_for_new_member(reader):
    assert (await reader.get("/me/assignment/latest")).json() is None


async def test_deadline_task_ends_only_assignments_past_deadline(session, worker_environment):
    now = datetime.now(UTC)
    expired = await create_assignment(session, now - timedelta(hours=5))
    current = await create_assignment(session, now)

    await asyncio.to_thread(tasks.apply_deadlines.run)

    await session.refresh(expired)
    await session.refresh(current)
    assert (expired.ended_at, current.ended_at) == (expired.ends_at, None)


async def test_history_task_removes_member_from_old_assignment(session, worker_environment):
    ended_at = datetime.now(UTC) - timedelta(days=91)
    assignment = await create_ended_assignment(
        session, ended_at, ended_at, reporting_device_id="phone", staff_note="Mina was noisy"
    )

    await asyncio.to_thread(tasks.maintain_history.run)

    await session.refresh(assignment)
    assert assignment.member_id is assignment.reporting_device_id is assignment.staff_note is None


async def test_assignment_within_retention_period_keeps_member(session, clock):
    ended_at = clock.now() - timedelta(days=89)
    assignment = await create_ended_assignment(session, ended_at, ended_at)

    await anonymize_assignments(session, clock.now(), retention_days=90)

    await session.refresh(assignment)
    assert assignment.member_id is not None
