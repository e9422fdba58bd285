"""Ends assignments at their deadline. Requests and the worker call the same functions."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments import rules
from carrel.assignments.errors import AssignmentNotFoundError
from carrel.assignments.queries import AssignmentDetail, lock_assignments
from carrel.models.assignment import SeatAssignment, is_assignment_past_deadline
from carrel.rooms.hours import calculate_opening_state


async def apply_deadlines(
    session: AsyncSession, details: Sequence[AssignmentDetail], now: datetime, time_zone: ZoneInfo
) -> None:
    """No change is announced: reads already show a seat past its deadline as free."""
    for assignment, _, room in details:
        if rules.is_past_deadline(assignment, now):
            opening = calculate_opening_state(room, assignment.deadline, time_zone)
            rules.end_at_deadline(assignment, was_room_open=opening.is_open)
    await session.flush()


async def end_assignments_past_deadline(
    session: AsyncSession, now: datetime, time_zone: ZoneInfo, *conditions: ColumnElement[bool]
) -> None:
    details = await lock_assignments(session, is_assignment_past_deadline(now), *conditions)
    await apply_deadlines(session, details, now, time_zone)


async def lock_assignment(
    session: AsyncSession,
    assignment_id: int,
    member_id: int | None,
    now: datetime,
    time_zone: ZoneInfo,
) -> AssignmentDetail:
    """Lock one assignment and apply its deadline. Only staff pass `member_id=None`."""
    conditions = [col(SeatAssignment.id) == assignment_id]
    if member_id is not None:
        conditions.append(col(SeatAssignment.member_id) == member_id)
    details = await lock_assignments(session, *conditions)
    if not details:
        raise AssignmentNotFoundError
    await apply_deadlines(session, details, now, time_zone)
    return details[0]
