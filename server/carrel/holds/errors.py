from carrel.core.errors import ConflictError, NotFoundError
from carrel.models.hold import MAX_ACTIVE_HOLDS


class HoldNotFoundError(NotFoundError):
    message = "We couldn't find that hold"


class HoldLimitError(ConflictError):
    code = "hold_limit_reached"
    message = f"You've reached the limit of {MAX_ACTIVE_HOLDS} holds. Cancel one to place another"


class CopyAvailableError(ConflictError):
    code = "copy_available"
    message = "A copy is on the shelf, so you don't need a hold"


class AlreadyOnLoanError(ConflictError):
    code = "already_on_loan"
    message = "You already have this item on loan"


class DuplicateHoldError(ConflictError):
    code = "already_on_hold"
    message = "You already have a hold on this item"


class NotHoldableError(ConflictError):
    code = "not_holdable"
    message = "No copy of this item can be borrowed"


class HoldNotCancellableError(ConflictError):
    code = "hold_not_cancellable"
    message = "This hold has already ended, so it can't be cancelled"
