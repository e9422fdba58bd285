"""The loan rules, as functions of loaded rows. `today` is the date in the library's time zone."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from carrel.auth.errors import MemberSuspendedError
from carrel.core.enums import MemberStatus
from carrel.core.errors import ApiError
from carrel.loans.errors import (
    LoanOverdueError,
    LoanReservedError,
    RenewalLimitError,
    RenewalTooEarlyError,
)
from carrel.models.loan import Loan
from carrel.models.member import Member

LOAN_PERIOD = timedelta(days=14)
ONE_DAY = timedelta(days=1)


def calculate_due_date(today: date) -> date:
    return today + LOAN_PERIOD


def is_overdue(loan: Loan, today: date) -> bool:
    return loan.returned_at is None and loan.due_date < today


def get_max_renewals(loan: Loan, member: Member) -> int:
    return member.max_renewals if loan.max_renewals is None else loan.max_renewals


def calculate_extendable_from(loan: Loan, time_zone: ZoneInfo) -> date:
    """Return the first day on which a renewal moves the due date forward."""
    first_day = loan.due_date - LOAN_PERIOD + ONE_DAY
    if loan.renewed_at is None:
        return first_day
    # With a library system whose period is shorter, a repeated request would count twice.
    return max(first_day, loan.renewed_at.astimezone(time_zone).date() + ONE_DAY)


def find_renewal_refusal(
    loan: Loan, member: Member, today: date, time_zone: ZoneInfo, *, is_reserved: bool
) -> ApiError | None:
    """Return the highest-ranking reason why the open `loan` cannot be extended."""
    if is_overdue(loan, today):
        return LoanOverdueError()
    if member.status == MemberStatus.SUSPENDED:
        return MemberSuspendedError()
    if loan.renew_count >= get_max_renewals(loan, member):
        return RenewalLimitError()
    if is_reserved:
        return LoanReservedError()
    extendable_from = calculate_extendable_from(loan, time_zone)
    if today < extendable_from:
        return RenewalTooEarlyError(extendable_from)
    return None
