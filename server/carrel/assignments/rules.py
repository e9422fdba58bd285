"""The state transitions of an assignment. They change the given object and do no I/O."""

from datetime import UTC, datetime, timedelta

from carrel.assignments.errors import (
    AssignmentEndedError,
    ExtensionLimitError,
    ExtensionPastClosingError,
    ExtensionTooEarlyError,
    ExtensionWhileAwayError,
    SeatClosedError,
)
from carrel.core.errors import ConflictError
from carrel.models.assignment import AssignmentState, EndReason, SeatAssignment
from carrel.models.room import Seat
from carrel.rooms.hours import ASSIGNMENT_DURATION, OpeningState

MAX_EXTENSIONS = 2
EXTENSION_WINDOW = timedelta(minutes=30)
STEP_OUT_DURATION = timedelta(minutes=60)
ABSENCE_TIMEOUT = timedelta(minutes=10)
# A late absence report still leaves time for the report of a return to follow it.
MIN_RELEASE_DELAY = timedelta(minutes=2)

END_STATES = {
    EndReason.RELEASED_BY_MEMBER: AssignmentState.RELEASED,
    EndReason.RELEASED_BY_STAFF: AssignmentState.RELEASED,
    EndReason.TIME_EXPIRED: AssignmentState.EXPIRED,
    EndReason.ROOM_CLOSED: AssignmentState.EXPIRED,
    EndReason.LEFT_LIBRARY: AssignmentState.AUTO_RELEASED,
    EndReason.STEP_OUT_EXPIRED: AssignmentState.AUTO_RELEASED,
}


def require_open(assignment: SeatAssignment) -> None:
    if assignment.ended_at:
        raise AssignmentEndedError


def end_assignment(assignment: SeatAssignment, reason: EndReason, ended_at: datetime) -> None:
    assignment.state = END_STATES[reason]
    assignment.end_reason = reason
    assignment.ended_at = ended_at


def is_past_deadline(assignment: SeatAssignment, now: datetime) -> bool:
    return assignment.ended_at is None and assignment.deadline <= now


def end_at_deadline(assignment: SeatAssignment, was_room_open: bool) -> None:
    """`was_room_open` refers to the deadline, which can be long before this call."""
    if assignment.deadline == assignment.ends_at:
        reason = EndReason.TIME_EXPIRED if was_room_open else EndReason.ROOM_CLOSED
    elif assignment.state == AssignmentState.AWAY:
        reason = EndReason.STEP_OUT_EXPIRED
    else:
        reason = EndReason.LEFT_LIBRARY
    end_assignment(assignment, reason, assignment.deadline)


def find_extension_blocker(
    assignment: SeatAssignment, seat: Seat, opening: OpeningState
) -> ConflictError | None:
    """Return the refusal that neither waiting nor returning would lift."""
    if assignment.ended_at:
        return AssignmentEndedError()
    if assignment.extensions >= MAX_EXTENSIONS:
        return ExtensionLimitError()
    if seat.is_closed:
        return SeatClosedError("This seat closes when your time ends")
    if not opening.is_open or calculate_extended_end(assignment, opening) <= assignment.ends_at:
        return ExtensionPastClosingError()
    return None


def calculate_extended_end(assignment: SeatAssignment, opening: OpeningState) -> datetime:
    return opening.cap_at_closing(assignment.ends_at + ASSIGNMENT_DURATION)


def find_extension_refusal(
    assignment: SeatAssignment, seat: Seat, opening: OpeningState, now: datetime
) -> ConflictError | None:
    if blocker := find_extension_blocker(assignment, seat, opening):
        return blocker
    if assignment.state == AssignmentState.AWAY:
        return ExtensionWhileAwayError()
    if assignment.ends_at - now > EXTENSION_WINDOW:
        return ExtensionTooEarlyError()
    return None


def apply_extension(
    assignment: SeatAssignment, seat: Seat, opening: OpeningState, now: datetime
) -> None:
    if refusal := find_extension_refusal(assignment, seat, opening, now):
        raise refusal
    assignment.ends_at = calculate_extended_end(assignment, opening)
    assignment.extensions += 1
    apply_sighting(assignment, now)


def apply_step_out(assignment: SeatAssignment, now: datetime) -> None:
    require_open(assignment)
    if assignment.state == AssignmentState.AWAY:
        return
    assignment.state = AssignmentState.AWAY
    assignment.away_since = now
    assignment.step_out_ends_at = assignment.auto_release_at = now + STEP_OUT_DURATION


def apply_resume(assignment: SeatAssignment, now: datetime) -> None:
    require_open(assignment)
    apply_sighting(assignment, now)
    assignment.step_out_ends_at = None


def apply_sighting(assignment: SeatAssignment, seen_at: datetime) -> None:
    """Keeps `step_out_ends_at`, since a member who steps out passes the entrance beacon."""
    assignment.state = AssignmentState.ACTIVE
    assignment.away_since = None
    assignment.auto_release_at = None
    assignment.last_beacon_at = seen_at


def apply_absence(assignment: SeatAssignment, seen_at: datetime, now: datetime) -> None:
    assignment.last_beacon_at = seen_at
    if assignment.auto_release_at is None:
        assignment.auto_release_at = max(
            seen_at + ABSENCE_TIMEOUT, now + MIN_RELEASE_DELAY, assignment.step_out_ends_at or now
        )


def clamp_sighting_time(
    assignment: SeatAssignment, reported_at: datetime | None, now: datetime
) -> datetime:
    """Limit `reported_at` to the span from the last known sighting to `now`."""
    return max(assignment.last_beacon_at, min(reported_at or now, now)).astimezone(UTC)


def set_reporting_device(assignment: SeatAssignment, device_id: str | None) -> None:
    if device_id != assignment.reporting_device_id:
        assignment.reporting_device_id = device_id
        assignment.last_sequence_number = None


def is_report_accepted(
    assignment: SeatAssignment, device_id: str | None, sequence_number: int | None
) -> bool:
    if assignment.ended_at or device_id != assignment.reporting_device_id:
        return False
    if assignment.last_sequence_number is None:
        return True
    return sequence_number is not None and sequence_number > assignment.last_sequence_number
