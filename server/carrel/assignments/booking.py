"""Takes a seat. The unique indexes on open assignments decide every race."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from carrel.assignments import rules
from carrel.assignments.deadlines import end_assignments_past_deadline
from carrel.assignments.errors import (
    AlreadyAssignedError,
    RoomClosedError,
    SeatClosedError,
    SeatTakenError,
    UnknownBeaconError,
)
from carrel.assignments.queries import AssignmentDetail
from carrel.assignments.schemas import PresenceProof, SeatRequest
from carrel.auth.errors import InvalidTokenError, MemberSuspendedError
from carrel.core.enums import MemberStatus
from carrel.models.assignment import SeatAssignment, is_assignment_open
from carrel.models.member import Member
from carrel.models.room import Room, Seat
from carrel.rooms.beacons import BEACON_ID_QUERY
from carrel.rooms.changes import NOTIFY_EXPRESSION, announce_room_change, get_changed_room_ids
from carrel.rooms.errors import SeatNotFoundError
from carrel.rooms.hours import calculate_opening_state

# One round trip reads all that the rules need: one row per open assignment of the seat or the
# member, and at least one row. It is built once, since building costs more than running it.
BOOKING_STATE_QUERY = (
    Select[MemberStatus, int | None, Seat, Room, SeatAssignment](
        col(Member.status), BEACON_ID_QUERY.scalar_subquery(), Seat, Room, SeatAssignment
    )
    .select_from(Member)
    .outerjoin(Seat, col(Seat.id) == bindparam("seat_id"))
    .outerjoin(Room)
    .outerjoin(
        SeatAssignment,
        is_assignment_open()
        & or_(
            col(SeatAssignment.seat_id) == bindparam("seat_id"),
            col(SeatAssignment.member_id) == bindparam("member_id"),
        ),
    )
    .where(col(Member.id) == bindparam("member_id"))
)
# The notification is part of the insert, which saves a round trip.
INSERT_STATEMENT = (
    insert(SeatAssignment)
    .on_conflict_do_nothing()
    .returning(col(SeatAssignment.id), NOTIFY_EXPRESSION)
)


@dataclass(frozen=True)
class BookingState:
    beacon_id: int | None
    seat: Seat
    room: Room
    # The current assignments of the seat and of the member.
    seat_assignment: SeatAssignment | None
    member_assignment: SeatAssignment | None


async def load_booking_state(
    session: AsyncSession,
    member_id: int,
    seat_id: int,
    proof: PresenceProof | None,
    now: datetime,
    time_zone: ZoneInfo,
) -> BookingState:
    """Check the member and `proof`, and end the seat's and member's rows that are past deadline."""
    parameters = {
        "member_id": member_id,
        "seat_id": seat_id,
        "beacon_key": proof and proof.beacon_key,
    }
    rows = (await session.exec(BOOKING_STATE_QUERY, params=parameters)).all()
    if not rows:
        raise InvalidTokenError
    member_status, beacon_id, seat, room, _ = rows[0]
    if member_status == MemberStatus.SUSPENDED:
        raise MemberSuspendedError
    if proof and beacon_id is None:
        raise UnknownBeaconError
    if seat is None:
        raise SeatNotFoundError
    assignments = [assignment for *_, assignment in rows if assignment]
    if past_ids := [row.id for row in assignments if rules.is_past_deadline(row, now)]:
        condition = col(SeatAssignment.id).in_(past_ids)
        await end_assignments_past_deadline(session, now, time_zone, condition)
    current = [row for row in assignments if row.id not in past_ids]
    return BookingState(
        beacon_id,
        seat,
        room,
        seat_assignment=next((row for row in current if row.seat_id == seat_id), None),
        member_assignment=next((row for row in current if row.member_id == member_id), None),
    )


def check_seat_available(state: BookingState, now: datetime, time_zone: ZoneInfo) -> datetime:
    """Return the latest end time that the seat's room allows for a booking at `now`."""
    ends_at = calculate_opening_state(state.room, now, time_zone).calculate_booking_end(now)
    if ends_at is None:
        raise RoomClosedError
    if state.seat.is_closed:
        raise SeatClosedError
    if state.seat_assignment:
        raise SeatTakenError
    return ends_at


async def insert_assignment(
    session: AsyncSession, assignment: SeatAssignment, room_id: int
) -> bool:
    """Set `assignment.id`, or return False if the seat or the member has an open assignment."""
    parameters = assignment.model_dump(exclude_none=True) | {"room_id": room_id}
    try:
        assignment_id = await (await session.connection()).scalar(INSERT_STATEMENT, parameters)
    except IntegrityError:
        # Unique conflicts insert nothing, so this is the foreign key of a just-deleted seat.
        raise SeatNotFoundError from None
    if assignment_id is None:
        return False
    assignment.id = assignment_id
    get_changed_room_ids(session).add(room_id)
    return True


async def book_seat(
    session: AsyncSession,
    member_id: int,
    seat_id: int,
    proof: PresenceProof | None,
    now: datetime,
    time_zone: ZoneInfo,
) -> AssignmentDetail:
    """Assign the seat, or return the member's assignment of it. Only staff pass `proof=None`."""
    # If the insert loses a race, the second pass sees the winner and gives the precise answer.
    for _ in range(2):
        state = await load_booking_state(session, member_id, seat_id, proof, now, time_zone)
        if state.member_assignment and state.member_assignment is state.seat_assignment:
            return AssignmentDetail(state.member_assignment, state.seat, state.room)
        if state.member_assignment:
            raise AlreadyAssignedError
        assignment = SeatAssignment(
            member_id=member_id,
            seat_id=seat_id,
            beacon_id=state.beacon_id,
            started_at=now,
            ends_at=check_seat_available(state, now, time_zone),
            last_beacon_at=now,
            reporting_device_id=proof.device_id if proof else None,
        )
        if await insert_assignment(session, assignment, state.room.id):
            return AssignmentDetail(assignment, state.seat, state.room)
    raise SeatTakenError


async def move_assignment(
    session: AsyncSession,
    detail: AssignmentDetail,
    member_id: int,
    request: SeatRequest,
    now: datetime,
    time_zone: ZoneInfo,
) -> AssignmentDetail:
    """Give the locked assignment another seat. A refusal leaves it on its old one."""
    assignment = detail.assignment
    rules.require_open(assignment)
    state = await load_booking_state(session, member_id, request.seat_id, request, now, time_zone)
    if assignment.seat_id != request.seat_id:
        check_seat_available(state, now, time_zone)
    opening = calculate_opening_state(state.room, now, time_zone)
    assignment.seat_id = request.seat_id
    assignment.ends_at = opening.cap_at_closing(assignment.ends_at)
    rules.apply_resume(assignment, now)
    rules.set_reporting_device(assignment, request.device_id)
    try:
        await session.flush()
    except IntegrityError:
        raise SeatTakenError from None
    for room_id in {detail.room.id, state.room.id}:
        await announce_room_change(session, room_id)
    return AssignmentDetail(assignment, state.seat, state.room)
