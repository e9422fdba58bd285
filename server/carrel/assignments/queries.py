"""Finds and locks assignments."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.assignment import SeatAssignment, is_assignment_current
from carrel.models.room import Room, Seat


class AssignmentDetail(NamedTuple):
    assignment: SeatAssignment
    seat: Seat
    room: Room


async def find_current_assignment(
    session: AsyncSession, member_id: int, now: datetime
) -> AssignmentDetail | None:
    query = (
        select(SeatAssignment, Seat, Room)
        .select_from(SeatAssignment)
        .join(Seat)
        .join(Room)
        .where(SeatAssignment.member_id == member_id, is_assignment_current(now))
    )
    row = (await session.exec(query)).first()
    return AssignmentDetail(*row) if row else None


async def find_latest_assignment_id(session: AsyncSession, member_id: int) -> int | None:
    query = select(SeatAssignment.id).where(SeatAssignment.member_id == member_id)
    return (await session.exec(query.order_by(col(SeatAssignment.id).desc()).limit(1))).first()


async def lock_assignments(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[AssignmentDetail]:
    """Lock the matching rows in id order, so that two callers cannot deadlock."""
    query = select(SeatAssignment).where(*conditions).order_by(col(SeatAssignment.id))
    locking_query = query.with_for_update().execution_options(populate_existing=True)
    assignments = (await session.exec(locking_query)).all()
    if not assignments:
        return []
    # A join in the locking query would lose a row that a concurrent move has just changed.
    seat_ids = {assignment.seat_id for assignment in assignments}
    rows = await session.exec(select(Seat, Room).join(Room).where(col(Seat.id).in_(seat_ids)))
    locations = {seat.id: (seat, room) for seat, room in rows}
    return [
        AssignmentDetail(assignment, *locations[assignment.seat_id]) for assignment in assignments
    ]
