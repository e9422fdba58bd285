from datetime import date

from carrel.core.errors import ConflictError, NotFoundError
from carrel.holds.formatting import format_long_date


class LoanNotFoundError(NotFoundError):
    message = "We couldn't find that loan. It may have been returned"


class LoanOverdueError(ConflictError):
    code = "loan_overdue"
    message = "Overdue items can't be extended"


class RenewalLimitError(ConflictError):
    code = "max_renewals_reached"
    message = "This loan has no renewals left"


class LoanReservedError(ConflictError):
    code = "reserved_by_others"
    message = "Another reader is waiting for this item, so it can't be extended"


class RenewalTooEarlyError(ConflictError):
    code = "renewal_too_early"

    def __init__(self, extendable_from: date) -> None:
        super().__init__(f"You can extend from {format_long_date(extendable_from)}")
