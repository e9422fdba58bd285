import pytest

from carrel.assignments.errors import AlreadyAssignedError, AssignmentEndedError
from carrel.assignments.staff import (
    assign_seat_by_staff,
    get_seat_holders,
    release_assignment_by_staff,
)
from carrel.core.errors import InvalidRequestError
from tests.factories.rooms import create_seat
from tests.factories.seat_client import SEOUL


async def release_seat(session, clock, holder, note):
    await release_assignment_by_staff(session, int(holder.assignment_id), note, clock.now(), SEOUL)
    await session.commit()


async def test_member_sees_reason_for_staff_release(session, clock, holder):
    await release_seat(session, clock, holder, "Desk left unattended")

    assignment = await holder.get_assignment()
    assert assignment["endMessage"] == "Library staff released your seat: Desk left unattended"


async def test_staff_release_needs_a_reason(session, clock, holder):
    with pytest.raises(InvalidRequestError):
        await release_seat(session, clock, holder, " ")


async def test_staff_cannot_release_ended_assignment(session, clock, holder):
    await holder.post_action("release")

    with pytest.raises(AssignmentEndedError):
        await release_seat(session, clock, holder, "Too late")


async def test_staff_assignment_ignores_absence_reports(session, clock, reader, seat):
    detail = await assign_seat_by_staff(session, reader.member.id, seat.id, clock.now(), SEOUL)
    await session.commit()
    reader.assignment_id = detail.assignment.id

    assignment = await reader.report_presence(False, clock.now())

    assert (assignment["state"], assignment["autoReleaseAt"]) == ("active", None)


async def test_staff_cannot_give_member_a_second_seat(session, clock, holder):
    other_seat = await create_seat(session)

    with pytest.raises(AlreadyAssignedError, match="This member"):
        await assign_seat_by_staff(session, holder.member.id, other_seat.id, clock.now(), SEOUL)


async def test_seat_holders_name_the_member(session, clock, holder, seat):
    holders = await get_seat_holders(session, seat.room_id, clock.now())

    assert {seat_id: member.id for seat_id, (_, member) in holders.items()} == {
        seat.id: holder.member.id
    }
