from carrel.core.errors import ConflictError, NotFoundError


class RoomNotFoundError(NotFoundError):
    code = "room_not_found"
    message = "This room no longer exists"


class SeatNotFoundError(NotFoundError):
    code = "seat_not_found"
    message = "This seat no longer exists"


class DuplicateError(ConflictError):
    """A name, label or position is already in use. Shown to staff."""

    code = "duplicate"


class SeatInUseError(ConflictError):
    code = "seat_in_use"
    message = "A seat in use can't be deleted. Release it first"
