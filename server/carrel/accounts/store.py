"""Makes a member's mirrored loans and holds match the library system's records."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.library_system.protocol import HoldRecord, LoanRecord
from carrel.models.catalog import CatalogItem, Copy
from carrel.models.hold import Hold, HoldStatus
from carrel.models.loan import Loan
from carrel.models.predicates import is_any_of

UNKNOWN_TITLE = "Title not in the catalog"


async def store_loans(
    session: AsyncSession, member_id: int, records: list[LoanRecord], *, is_history: bool
) -> int:
    """Replace the member's returned (`is_history`) or open loans. Return the deleted row count."""
    loans = await session.exec(
        select(Loan)
        .where(Loan.member_id == member_id, col(Loan.external_id).is_not(None))
        .execution_options(populate_existing=True)
    )
    stored_loans = {loan.external_id: loan for loan in loans}
    copy_rows = await session.exec(
        select(Copy.external_id, Copy.id, Copy.item_id, CatalogItem.title)
        .join(CatalogItem)
        .where(is_any_of(col(Copy.external_id), (record.copy_external_id for record in records)))
    )
    copies = {
        external_id: (copy_id, item_id, title) for external_id, copy_id, item_id, title in copy_rows
    }

    for record in records:
        loan = stored_loans.pop(record.external_id, None) or Loan(
            member_id=member_id,
            external_id=record.external_id,
            item_title=UNKNOWN_TITLE,
            loaned_at=record.loaned_at,
            due_date=record.due_date,
        )
        loan.copy_id, loan.item_id, title = copies.get(record.copy_external_id, (None, None, None))
        loan.item_title = title or record.title or loan.item_title
        loan.due_date = record.due_date
        loan.renew_count = record.renew_count
        loan.renewed_at = record.renewed_at
        loan.returned_at = record.returned_at
        loan.is_reserved_externally = record.is_reserved
        if record.max_renewals is not None:
            loan.max_renewals = record.max_renewals
        session.add(loan)

    obsolete_loans = [
        loan for loan in stored_loans.values() if (loan.returned_at is not None) == is_history
    ]
    for loan in obsolete_loans:
        await session.delete(loan)
    await session.flush()
    return len(obsolete_loans)


async def store_holds(session: AsyncSession, member_id: int, records: list[HoldRecord]) -> None:
    """Replace the member's active holds."""
    holds = await session.exec(
        select(Hold)
        .where(Hold.member_id == member_id, col(Hold.external_id).is_not(None))
        .execution_options(populate_existing=True)
    )
    stored_holds = {hold.external_id: hold for hold in holds}
    item_rows = await session.exec(
        select(CatalogItem.record_id, CatalogItem.id, CatalogItem.title).where(
            is_any_of(col(CatalogItem.record_id), (record.record_id for record in records))
        )
    )
    items = {record_id: (item_id, title) for record_id, item_id, title in item_rows}

    for record in records:
        hold = stored_holds.pop(record.external_id, None) or Hold(
            member_id=member_id,
            external_id=record.external_id,
            item_title=UNKNOWN_TITLE,
            placed_at=record.placed_at,
        )
        # A cancelled hold stays in the library system's list until staff clear the hold shelf.
        if hold.status == HoldStatus.CANCELLED:
            continue
        hold.item_id, title = items.get(record.record_id, (None, None))
        hold.item_title = title or record.title or hold.item_title
        hold.status = HoldStatus.READY if record.is_ready else HoldStatus.WAITING
        hold.external_queue_position = record.queue_position
        hold.pickup_by = record.pickup_by
        session.add(hold)

    for hold in stored_holds.values():
        if hold.status != HoldStatus.CANCELLED:
            await session.delete(hold)
    await session.flush()
