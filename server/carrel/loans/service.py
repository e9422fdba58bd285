"""Extends loans."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.accounts.service import begin_account_change
from carrel.holds.queue import reconcile_items
from carrel.library_system.protocol import LibrarySystem, Renewal
from carrel.loans.errors import LoanNotFoundError
from carrel.loans.queries import build_loan_response, is_reserved_by_others
from carrel.loans.rules import calculate_due_date, find_renewal_refusal
from carrel.loans.schemas import LoanResponse
from carrel.models.catalog import Copy, CopyStatus
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member


async def extend_loan(
    session: AsyncSession,
    library_system: LibrarySystem,
    member: Member,
    loan_id: int,
    now: datetime,
    time_zone: ZoneInfo,
) -> LoanResponse:
    today = now.astimezone(time_zone).date()
    await begin_account_change(session, library_system, member, now)
    loan, _ = await get_open_loan(session, member.id, loan_id)
    await reconcile_items(session, [loan.item_id], today)
    # A return or a new hold can commit while this request waits for the item lock.
    loan, is_reserved = await get_open_loan(session, member.id, loan_id)
    if refusal := find_renewal_refusal(loan, member, today, time_zone, is_reserved=is_reserved):
        raise refusal

    proposal = Renewal(due_date=calculate_due_date(today), renew_count=loan.renew_count + 1)
    renewal = await library_system.renew_loan(loan.external_id, proposal)
    loan.due_date = renewal.due_date
    loan.renew_count = renewal.renew_count
    loan.renewed_at = now
    await session.exec(
        update(Copy)
        .where(col(Copy.id) == loan.copy_id, col(Copy.status) == CopyStatus.ON_LOAN)
        .values(due_date=renewal.due_date)
    )
    await session.flush()
    return build_loan_response(loan, member, today, time_zone, is_reserved=is_reserved)


async def get_open_loan(session: AsyncSession, member_id: int, loan_id: int) -> tuple[Loan, bool]:
    """Return the member's open loan, and whether others have reserved its item."""
    rows = await session.exec(
        select(Loan, is_reserved_by_others())
        .where(Loan.id == loan_id, Loan.member_id == member_id, is_loan_open())
        .execution_options(populate_existing=True)
    )
    row = rows.one_or_none()
    if row is None:
        raise LoanNotFoundError
    return row
