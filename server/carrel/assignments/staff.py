"""What staff do with assignments in the back office."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments import rules
from carrel.assignments.booking import book_seat
from carrel.assignments.deadlines import lock_assignment
from carrel.assignments.errors import (
    AlreadyAssignedError,
    AssignmentEndedError,
    AssignmentMovedError,
)
from carrel.assignments.queries import AssignmentDetail
from carrel.assignments.service import save_assignment
from carrel.auth.errors import MemberSuspendedError
from carrel.models.assignment import EndReason, SeatAssignment, is_assignment_current
from carrel.models.member import Member
from carrel.models.room import Seat
from carrel.rooms.names import clean_name

MAX_NOTE_LENGTH = 200


async def assign_seat_by_staff(
    session: AsyncSession, member_id: int, seat_id: int, now: datetime, time_zone: ZoneInfo
) -> AssignmentDetail:
    """Book without a beacon. Every other rule applies."""
    try:
        return await book_seat(session, member_id, seat_id, None, now, time_zone)
    except AlreadyAssignedError:
        raise AlreadyAssignedError("This member already has a seat") from None
    except MemberSuspendedError:
        raise MemberSuspendedError("This member's account is suspended") from None


async def release_assignment_by_staff(
    session: AsyncSession,
    assignment_id: int,
    note: str,
    now: datetime,
    time_zone: ZoneInfo,
    expected_seat_id: int | None = None,
) -> AssignmentDetail:
    """End the assignment. The member sees `note` as the reason."""
    note = clean_name(note, "The reason", MAX_NOTE_LENGTH)
    detail = await lock_assignment(session, assignment_id, None, now, time_zone)
    if detail.assignment.ended_at:
        raise AssignmentEndedError("This seat has already been released")
    # A move keeps the assignment's id, so a stale page can refer to the previous seat.
    if expected_seat_id not in (None, detail.seat.id):
        raise AssignmentMovedError
    rules.end_assignment(detail.assignment, EndReason.RELEASED_BY_STAFF, now)
    detail.assignment.staff_note = note
    await save_assignment(session, detail)
    return detail


async def get_seat_holders(
    session: AsyncSession, room_id: int, now: datetime
) -> dict[int, tuple[SeatAssignment, Member]]:
    """Map the id of each seat in use to its assignment and member."""
    query = (
        select(SeatAssignment, Member)
        .select_from(SeatAssignment)
        .join(Member)
        .join(Seat)
        .where(Seat.room_id == room_id, is_assignment_current(now))
    )
    rows = await session.exec(query)
    return {assignment.seat_id: (assignment, member) for assignment, member in rows}
