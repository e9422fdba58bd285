"""The hold rules, as functions of loaded rows."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from carrel.models.catalog import Copy, CopyStatus
from carrel.models.hold import Hold, HoldStatus
from carrel.models.loan import Loan

PICKUP_PERIOD = timedelta(days=3)
CIRCULATING_STATUSES = frozenset({CopyStatus.AVAILABLE, CopyStatus.ON_LOAN, CopyStatus.ON_HOLD})


class HoldState(StrEnum):
    """What decides whether the caller can place a hold on an item."""

    CAN_PLACE = "canPlace"
    COPY_AVAILABLE = "copyAvailable"
    ON_LOAN = "onLoan"
    ON_HOLD = "onHold"
    SUSPENDED = "suspended"
    NOT_HOLDABLE = "notHoldable"


@dataclass(frozen=True, kw_only=True)
class HoldContext:
    """An item's copies, and the caller's own loan and hold on it."""

    copy_statuses: Collection[CopyStatus]
    loan: Loan | None = None
    hold: Hold | None = None
    is_suspended: bool = False


def determine_hold_state(context: HoldContext) -> HoldState:
    """The limit on active holds is left out: the member learns of it by trying."""
    if context.loan:
        return HoldState.ON_LOAN
    if context.hold:
        return HoldState.ON_HOLD
    if CopyStatus.AVAILABLE in context.copy_statuses:
        return HoldState.COPY_AVAILABLE
    if CIRCULATING_STATUSES.isdisjoint(context.copy_statuses):
        return HoldState.NOT_HOLDABLE
    if context.is_suspended:
        return HoldState.SUSPENDED
    return HoldState.CAN_PLACE


def set_hold_status(hold: Hold, status: HoldStatus) -> None:
    """Move `hold` to a status other than ready, which gives up its copy."""
    hold.status = status
    hold.copy_id = None
    hold.pickup_by = None


def allocate_copies(
    copies: Sequence[Copy], open_loans: Sequence[Loan], holds: Sequence[Hold], today: date
) -> None:
    """Update one item's `copies` and active `holds` (oldest first) to agree with its loans."""
    borrower_ids = {loan.member_id for loan in open_loans}
    due_dates = {loan.copy_id: loan.due_date for loan in open_loans}
    circulating_copies = [copy for copy in copies if copy.status in CIRCULATING_STATUSES]
    free_copy_ids = [copy.id for copy in circulating_copies if copy.id not in due_dates]

    for hold in holds:
        if hold.member_id in borrower_ids:
            set_hold_status(hold, HoldStatus.FULFILLED)
        elif hold.pickup_by and hold.pickup_by < today:
            set_hold_status(hold, HoldStatus.EXPIRED)
        elif hold.copy_id in free_copy_ids:
            free_copy_ids.remove(hold.copy_id)
        else:
            set_hold_status(hold, HoldStatus.WAITING)

    for hold in holds:
        if hold.status == HoldStatus.WAITING and free_copy_ids:
            hold.status = HoldStatus.READY
            hold.copy_id = free_copy_ids.pop(0)
            hold.pickup_by = today + PICKUP_PERIOD

    for copy in circulating_copies:
        copy.due_date = due_dates.get(copy.id)
        if copy.id in due_dates:
            copy.status = CopyStatus.ON_LOAN
        elif copy.id in free_copy_ids:
            copy.status = CopyStatus.AVAILABLE
        else:
            copy.status = CopyStatus.ON_HOLD
