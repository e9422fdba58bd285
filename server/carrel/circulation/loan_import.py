"""Stores the rows of a loans import. A loan's key is its copy and `loaned_at`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.circulation.errors import CopyNotFoundError, MirroredCopyError
from carrel.holds.queue import lock_items, reconcile_items
from carrel.models.catalog import CatalogItem, Copy
from carrel.models.loan import Loan
from carrel.models.member import Member
from carrel.models.predicates import is_any_of


@dataclass(frozen=True, kw_only=True)
class ImportedLoan:
    library_id: str
    barcode: str
    loaned_at: datetime
    due_date: date
    renew_count: int = 0
    returned_at: datetime | None = None


@dataclass(frozen=True)
class LoanRowError:
    row_index: int
    column: str
    message: str


@dataclass
class LoanImportResult:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    errors: list[LoanRowError] = field(default_factory=list)


async def store_imported_loans(
    session: AsyncSession, rows: Sequence[ImportedLoan], today: date
) -> LoanImportResult:
    """Create or update loans. If the result has errors, the caller must roll back."""
    result = LoanImportResult()
    copies = await load_copies(session, {row.barcode for row in rows})
    item_ids = {copy.item_id for copy, _ in copies.values()}
    await lock_items(session, item_ids)
    member_ids = await ensure_members(session, {row.library_id for row in rows})
    stored_loans = await session.exec(
        select(Loan)
        .where(is_any_of(col(Loan.copy_id), (copy.id for copy, _ in copies.values())))
        .execution_options(populate_existing=True)
    )
    loans = {(loan.copy_id, loan.loaned_at): loan for loan in stored_loans}
    lent_copy_ids = {loan.copy_id for loan in loans.values() if loan.returned_at is None}

    # Returns go first, so that a copy is free for its next loan in any row order.
    for index, row in sorted(enumerate(rows), key=lambda entry: entry[1].returned_at is None):
        if row.barcode not in copies:
            message = CopyNotFoundError(row.barcode).message
            result.errors.append(LoanRowError(index, "barcode", message))
            continue
        copy, title = copies[row.barcode]
        member_id = member_ids[row.library_id]
        loan = loans.get((copy.id, row.loaned_at))
        if error := find_conflict(index, row, copy, loan, member_id, copy.id in lent_copy_ids):
            result.errors.append(error)
        elif loan is None:
            loan = build_loan(row, copy, title, member_id)
            session.add(loan)
            loans[copy.id, row.loaned_at] = loan
            result.created_count += 1
            if loan.returned_at is None:
                lent_copy_ids.add(copy.id)
        elif advance_loan(loan, row):
            result.updated_count += 1
            if loan.returned_at is not None:
                lent_copy_ids.discard(copy.id)
        else:
            result.unchanged_count += 1

    result.errors.sort(key=lambda error: error.row_index)
    await reconcile_items(session, item_ids, today)
    return result


def find_conflict(
    index: int, row: ImportedLoan, copy: Copy, loan: Loan | None, member_id: int, is_lent: bool
) -> LoanRowError | None:
    if copy.external_id is not None:
        return LoanRowError(index, "barcode", MirroredCopyError.message)
    if loan and loan.member_id != member_id:
        return LoanRowError(index, "library_id", "Another member borrowed this copy at that time")
    if loan is None and row.returned_at is None and is_lent:
        return LoanRowError(index, "barcode", "This copy has another loan that is not returned")
    return None


def build_loan(row: ImportedLoan, copy: Copy, title: str, member_id: int) -> Loan:
    return Loan(
        member_id=member_id,
        copy_id=copy.id,
        item_id=copy.item_id,
        item_title=title,
        loaned_at=row.loaned_at,
        due_date=row.due_date,
        renew_count=row.renew_count,
        returned_at=row.returned_at,
    )


def advance_loan(loan: Loan, row: ImportedLoan) -> bool:
    """Apply the row's renewals and return, never undoing one. Return whether `loan` changed."""
    is_renewed = row.due_date > loan.due_date or row.renew_count > loan.renew_count
    if loan.returned_at is not None or not (is_renewed or row.returned_at):
        return False
    loan.due_date = max(loan.due_date, row.due_date)
    loan.renew_count = max(loan.renew_count, row.renew_count)
    loan.returned_at = row.returned_at
    return True


async def load_copies(
    session: AsyncSession, barcodes: set[str]
) -> dict[str | None, tuple[Copy, str]]:
    """Return each copy and its title by barcode."""
    rows = await session.exec(
        select(Copy, CatalogItem.title)
        .join(CatalogItem)
        .where(is_any_of(col(Copy.barcode), barcodes))
    )
    return {copy.barcode: (copy, title) for copy, title in rows}


async def ensure_members(session: AsyncSession, library_ids: set[str]) -> dict[str, int]:
    """Return member ids by library ID. A new member is named by that ID until they sign in."""
    stored_members = await session.exec(
        select(Member).where(is_any_of(col(Member.library_id), library_ids))
    )
    members = {member.library_id: member for member in stored_members}
    for library_id in library_ids - members.keys():
        members[library_id] = Member(library_id=library_id, name=library_id)
        session.add(members[library_id])
    await session.flush()
    return {library_id: member.id for library_id, member in members.items()}
