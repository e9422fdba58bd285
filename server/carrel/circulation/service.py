"""Check-out, check-in and copy status changes, for copies that circulate in Carrel."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.circulation.errors import (
    BorrowerSuspendedError,
    CopyHeldError,
    CopyNotForLoanError,
    CopyNotFoundError,
    CopyOnLoanError,
    MirroredCopyError,
)
from carrel.core.enums import MemberStatus
from carrel.holds.queue import reconcile_items
from carrel.loans.rules import calculate_due_date
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.hold import Hold, HoldStatus
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member


@dataclass(frozen=True)
class ReadyHold:
    hold: Hold
    member: Member


@dataclass(frozen=True)
class CheckInResult:
    item_title: str
    # None if the copy was not on loan.
    loan: Loan | None
    # Set if the copy goes to the hold shelf.
    ready_hold: ReadyHold | None


async def check_out_copy(
    session: AsyncSession,
    barcode: str,
    member: Member,
    now: datetime,
    time_zone: ZoneInfo,
    *,
    override_hold: bool = False,
) -> Loan:
    """Lend a copy. With `override_hold`, another member's ready hold on it waits again."""
    today = now.astimezone(time_zone).date()
    copy, title = await lock_copy(session, barcode, today)
    if member.status == MemberStatus.SUSPENDED:
        raise BorrowerSuspendedError
    if await find_open_loan(session, copy.id):
        raise CopyOnLoanError
    if copy.status == CopyStatus.UNAVAILABLE:
        raise CopyNotForLoanError
    ready_hold = await find_ready_hold(session, copy.id)
    if ready_hold and ready_hold.member.id != member.id and not override_hold:
        raise CopyHeldError(ready_hold.member.name, ready_hold.member.library_id)

    loan = Loan(
        member_id=member.id,
        copy_id=copy.id,
        item_id=copy.item_id,
        item_title=title,
        loaned_at=now,
        due_date=calculate_due_date(today),
    )
    session.add(loan)
    # Scanning a missing copy shows that it was found.
    copy.status = CopyStatus.ON_LOAN
    await reconcile_items(session, [copy.item_id], today)
    return loan


async def check_in_copy(
    session: AsyncSession, barcode: str, now: datetime, time_zone: ZoneInfo
) -> CheckInResult:
    """End the copy's loan, if it has one. Scanning a copy twice gives the same destination."""
    today = now.astimezone(time_zone).date()
    copy, title = await lock_copy(session, barcode, today)
    loan = await find_open_loan(session, copy.id)
    if loan:
        loan.returned_at = now
    if copy.status == CopyStatus.MISSING:
        copy.status = CopyStatus.AVAILABLE
    await reconcile_items(session, [copy.item_id], today)
    return CheckInResult(title, loan, await find_ready_hold(session, copy.id))


async def set_copy_status(
    session: AsyncSession,
    barcode: str,
    status: Literal[CopyStatus.AVAILABLE, CopyStatus.MISSING, CopyStatus.UNAVAILABLE],
    today: date,
) -> Copy:
    """Take a copy out of circulation or, with AVAILABLE, put it back. An open loan stays open."""
    copy, _ = await lock_copy(session, barcode, today)
    if copy.is_withdrawn:
        raise CopyNotFoundError(barcode)
    copy.status = status
    copy.due_date = None
    await reconcile_items(session, [copy.item_id], today)
    return copy


async def lock_copy(session: AsyncSession, barcode: str, today: date) -> tuple[Copy, str]:
    """Return the copy and its title, with its item locked and pickup deadlines applied."""
    rows = await session.exec(
        select(Copy, CatalogItem.title).join(CatalogItem).where(Copy.barcode == barcode)
    )
    row = rows.one_or_none()
    if row is None:
        raise CopyNotFoundError(barcode)
    copy, title = row
    if copy.external_id is not None:
        raise MirroredCopyError
    await reconcile_items(session, [copy.item_id], today)
    return copy, title


async def find_open_loan(session: AsyncSession, copy_id: int) -> Loan | None:
    loans = await session.exec(select(Loan).where(Loan.copy_id == copy_id, is_loan_open()))
    return loans.one_or_none()


async def find_ready_hold(session: AsyncSession, copy_id: int) -> ReadyHold | None:
    rows = await session.exec(
        select(Hold, Member)
        .join(Member)
        .where(Hold.copy_id == copy_id, Hold.status == HoldStatus.READY)
    )
    row = rows.one_or_none()
    return ReadyHold(*row) if row else None
