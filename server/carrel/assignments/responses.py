"""Builds what a member sees of an assignment."""

from datetime import datetime
from zoneinfo import ZoneInfo

from carrel.assignments import rules
from carrel.assignments.queries import AssignmentDetail
from carrel.assignments.schemas import AssignmentResponse
from carrel.models.assignment import EndReason, SeatAssignment
from carrel.rooms.hours import calculate_opening_state

END_MESSAGES = {
    EndReason.RELEASED_BY_MEMBER: "You released your seat",
    EndReason.RELEASED_BY_STAFF: "Library staff released your seat",
    EndReason.TIME_EXPIRED: "Your time ran out",
    EndReason.ROOM_CLOSED: "The room closed",
    EndReason.LEFT_LIBRARY: "You left the library — seat checked out",
    EndReason.STEP_OUT_EXPIRED: "You weren't back within 60 minutes",
}


def build_end_message(assignment: SeatAssignment) -> str | None:
    if assignment.end_reason is None:
        return None
    message = END_MESSAGES[assignment.end_reason]
    return f"{message}: {assignment.staff_note}" if assignment.staff_note else message


def build_assignment_response(
    detail: AssignmentDetail, member_id: int, stamp: int, now: datetime, time_zone: ZoneInfo
) -> AssignmentResponse:
    assignment, seat, room = detail
    opening = calculate_opening_state(room, now, time_zone)
    blocker = rules.find_extension_blocker(assignment, seat, opening)
    return AssignmentResponse(
        id=assignment.id,
        member_id=member_id,
        seat_id=seat.id,
        seat_label=seat.label,
        room_id=room.id,
        room_name=room.name,
        state=assignment.state,
        started_at=assignment.started_at,
        ends_at=assignment.ends_at,
        extensions=assignment.extensions,
        max_extensions=rules.MAX_EXTENSIONS,
        can_extend=rules.find_extension_refusal(assignment, seat, opening, now) is None,
        extendable_from=None if blocker else assignment.ends_at - rules.EXTENSION_WINDOW,
        extension_refusal=blocker.message if blocker else None,
        away_since=assignment.away_since,
        step_out_ends_at=assignment.step_out_ends_at,
        auto_release_at=assignment.auto_release_at,
        last_beacon_at=assignment.last_beacon_at,
        reporting_device_id=assignment.reporting_device_id,
        ended_at=assignment.ended_at,
        end_reason=assignment.end_reason,
        end_message=build_end_message(assignment),
        stamp=stamp,
    )
