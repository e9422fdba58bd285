from datetime import timedelta
from unittest.mock import patch

import pytest

from carrel.admin.retention import apply_retention
from carrel.library_system.errors import MemberNotFoundError
from dev.demo.members import ACTIVE_LOGIN
from tests.admin.staff_client import get_field_value, get_rows, get_text
from tests.factories.members import create_member
from tests.factories.rooms import create_assignment, create_seat


@pytest.fixture
async def seat(session):
    return await create_seat(session, label="A-14")


@pytest.fixture
async def member(session):
    return await create_member(session, name="Sofia Rossi")


@pytest.fixture
async def assignment(session, clock, seat, member):
    return await create_assignment(session, clock.now(), seat, member)


async def release_seat(staff, seat, assignment, note):
    path = f"/rooms/{seat.room_id}/assignments/{assignment.id}/release?seat={seat.id}"
    return await staff.post(path, note=note)


async def assign_seat(staff, seat, library_id):
    path = f"/rooms/{seat.room_id}/assignments?seat={seat.id}"
    return await staff.post(path, library_id=library_id)


async def test_room_card_counts_seats_in_use_and_closed(staff, session, seat, assignment):
    await create_seat(session, room_id=seat.room_id)
    await create_seat(session, room_id=seat.room_id, is_closed=True)

    assert "1 free of 3 1 in use · 1 closed" in get_text(await staff.get("/rooms"))


async def test_member_sees_the_reason_for_a_release(
    staff, client, seat, member, assignment, build_auth_headers
):
    await release_seat(staff, seat, assignment, "Left unattended")

    response = await client.get(f"/assignments/{assignment.id}", headers=build_auth_headers(member))
    assert response.json()["state"] == "released"
    assert "Left unattended" in response.text


async def test_release_needs_a_reason(staff, session, seat, assignment):
    response = await release_seat(staff, seat, assignment, "")

    await session.refresh(assignment)
    assert "Fill this in" in get_text(response)
    assert assignment.ended_at is None


async def test_stale_page_does_not_release_the_next_member(staff, session, clock, seat, assignment):
    await release_seat(staff, seat, assignment, "Left unattended")
    next_assignment = await create_assignment(session, clock.now(), seat)

    response = await release_seat(staff, seat, assignment, "Left unattended")

    await session.refresh(next_assignment)
    assert "already been released" in get_text(response)
    assert next_assignment.ended_at is None


async def test_stale_page_does_not_release_a_member_who_has_moved(staff, session, seat, assignment):
    assignment.seat_id = (await create_seat(session, room_id=seat.room_id)).id
    await session.commit()

    response = await release_seat(staff, seat, assignment, "Left unattended")

    await session.refresh(assignment)
    assert assignment.ended_at is None
    assert "moved to another seat" in get_text(response)


async def test_release_is_logged(staff, seat, assignment):
    await release_seat(staff, seat, assignment, "Left unattended")

    (entry,) = get_rows(await staff.get("/log-entry/list"))

    for expected in ("librarian", "Released seat A-14", "Left unattended", "Sofia Rossi"):
        assert expected in entry


@pytest.mark.parametrize(("day_count", "is_named"), [(89, True), (90, False)])
async def test_log_loses_the_member_and_reason_after_the_retention(
    staff, session, settings, clock, seat, assignment, day_count, is_named
):
    await release_seat(staff, seat, assignment, "Left unattended")

    await apply_retention(session, settings, clock.now() + timedelta(days=day_count))
    await session.commit()

    (entry,) = get_rows(await staff.get("/log-entry/list"))
    assert ("Sofia Rossi" in entry, "Left unattended" in entry) == (is_named, is_named)


async def test_seat_can_be_assigned_to_a_member_who_never_signed_in(staff, seat):
    response = await assign_seat(staff, seat, ACTIVE_LOGIN.library_id)

    assert f"Assigned seat A-14 to {ACTIVE_LOGIN.name} until 14:00" in get_text(response)


async def test_card_that_the_library_system_has_deleted_is_refused(staff, app, seat, member):
    with patch.object(app.state.library_system, "get_member", side_effect=MemberNotFoundError):
        response = await assign_seat(staff, seat, member.library_id)

    assert f"No member found with the library ID {member.library_id}" in get_text(response)


async def test_member_with_a_seat_gets_no_second_one(staff, session, member, assignment):
    response = await assign_seat(staff, await create_seat(session), member.library_id)

    assert "This member already has a seat" in get_text(response)
    assert get_field_value(response, "library_id") == member.library_id


async def test_marking_beacons_as_failed_cancels_a_pending_release(staff, session, clock, seat):
    deadline = clock.now() + timedelta(minutes=5)
    assignment = await create_assignment(session, clock.now(), seat, auto_release_at=deadline)

    await staff.post(f"/rooms/{seat.room_id}/beacon-state", state="failed")

    await session.refresh(assignment)
    assert assignment.auto_release_at is None


async def test_beacons_can_be_marked_as_working_again(staff, seat):
    await staff.post(f"/rooms/{seat.room_id}/beacon-state", state="failed")

    await staff.post(f"/rooms/{seat.room_id}/beacon-state", state="working")

    assert "Beacons failed" not in get_text(await staff.get("/rooms"))
