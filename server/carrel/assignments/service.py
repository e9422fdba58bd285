"""What a member does with an assignment. `detail` comes from `lock_assignment`."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments import rules
from carrel.assignments.errors import UnknownBeaconError
from carrel.assignments.queries import AssignmentDetail
from carrel.assignments.schemas import PresenceProof, PresenceReport
from carrel.models.assignment import EndReason
from carrel.rooms.beacons import is_beacon_registered
from carrel.rooms.changes import announce_room_change
from carrel.rooms.hours import calculate_opening_state


async def save_assignment(session: AsyncSession, detail: AssignmentDetail) -> None:
    await session.flush()
    await announce_room_change(session, detail.room.id)


async def check_proof(session: AsyncSession, proof: PresenceProof) -> None:
    if not await is_beacon_registered(session, proof.beacon_key):
        raise UnknownBeaconError


async def extend_assignment(
    session: AsyncSession,
    detail: AssignmentDetail,
    proof: PresenceProof,
    now: datetime,
    time_zone: ZoneInfo,
) -> None:
    await check_proof(session, proof)
    opening = calculate_opening_state(detail.room, now, time_zone)
    rules.apply_extension(detail.assignment, detail.seat, opening, now)
    rules.set_reporting_device(detail.assignment, proof.device_id)
    await save_assignment(session, detail)


async def start_step_out(session: AsyncSession, detail: AssignmentDetail, now: datetime) -> None:
    rules.apply_step_out(detail.assignment, now)
    await save_assignment(session, detail)


async def resume_assignment(
    session: AsyncSession, detail: AssignmentDetail, proof: PresenceProof, now: datetime
) -> None:
    await check_proof(session, proof)
    rules.apply_resume(detail.assignment, now)
    rules.set_reporting_device(detail.assignment, proof.device_id)
    await save_assignment(session, detail)


async def release_assignment(
    session: AsyncSession, detail: AssignmentDetail, now: datetime
) -> None:
    """An assignment that has already ended keeps its reason."""
    if detail.assignment.ended_at is None:
        rules.end_assignment(detail.assignment, EndReason.RELEASED_BY_MEMBER, now)
        await save_assignment(session, detail)


async def record_presence(
    session: AsyncSession, detail: AssignmentDetail, report: PresenceReport, now: datetime
) -> None:
    """A stale report, or one from another device, changes nothing."""
    assignment = detail.assignment
    if not rules.is_report_accepted(assignment, report.device_id, report.sequence_number):
        return
    assignment.last_sequence_number = report.sequence_number
    seen_at = rules.clamp_sighting_time(assignment, report.last_beacon_at, now)
    if report.in_library:
        rules.apply_sighting(assignment, seen_at)
    elif detail.room.beacons_failed_at is None:
        rules.apply_absence(assignment, seen_at, now)
    await save_assignment(session, detail)
