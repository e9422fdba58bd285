from carrel.core.errors import ConflictError, NotFoundError


class AssignmentNotFoundError(NotFoundError):
    code = "assignment_not_found"
    message = "We couldn't find that booking"


class UnknownBeaconError(ConflictError):
    code = "unknown_beacon"
    message = "We couldn't confirm that you're in the library. Move closer to a reading room"


class SeatTakenError(ConflictError):
    code = "seat_taken"
    message = "Seat just taken"


class SeatClosedError(ConflictError):
    code = "seat_closed"
    message = "This seat is closed"


class RoomClosedError(ConflictError):
    code = "room_closed"
    message = "This room is closed"


class AlreadyAssignedError(ConflictError):
    code = "already_assigned"
    message = "You already have a seat"


class AssignmentEndedError(ConflictError):
    code = "assignment_ended"
    message = "This seat is no longer yours"


class AssignmentMovedError(ConflictError):
    code = "assignment_moved"
    message = "This member has moved to another seat, so nothing was released"


class ExtensionLimitError(ConflictError):
    code = "extension_limit"
    message = "You've used both extensions"


class ExtensionPastClosingError(ConflictError):
    code = "extension_past_closing"
    message = "Your seat is already yours until the room closes"


class ExtensionWhileAwayError(ConflictError):
    code = "extension_while_away"
    message = "Tap “I'm back” before extending"


class ExtensionTooEarlyError(ConflictError):
    code = "extension_too_early"
    message = "You can extend in the last 30 minutes"
