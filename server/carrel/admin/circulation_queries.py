"""Reads the loans, holds and copies that the desk's pages show."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.errors import NotFoundError
from carrel.holds.queries import load_holds
from carrel.holds.schemas import HoldResponse
from carrel.models.catalog import Copy
from carrel.models.hold import Hold, is_hold_active
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member


async def get_member(session: AsyncSession, member_id: int) -> Member:
    member = await session.get(Member, member_id)
    if member is None:
        raise NotFoundError("This member no longer exists")
    return member


async def find_copy(session: AsyncSession, barcode: str) -> Copy | None:
    return (await session.exec(select(Copy).where(Copy.barcode == barcode))).first()


async def list_member_loans(
    session: AsyncSession, member_id: int
) -> Sequence[tuple[Loan, str | None]]:
    """Return the open loans with their barcodes, newest first."""
    rows = await session.exec(
        select(Loan, Copy.barcode)
        .outerjoin(Copy, col(Copy.id) == Loan.copy_id)
        .where(Loan.member_id == member_id, is_loan_open())
        .order_by(col(Loan.loaned_at).desc(), col(Loan.id).desc())
    )
    return rows.all()


async def list_item_copies(session: AsyncSession, item_id: int) -> Sequence[Copy]:
    query = select(Copy).where(Copy.item_id == item_id, ~col(Copy.is_withdrawn))
    return (await session.exec(query.order_by(col(Copy.barcode), col(Copy.id)))).all()


async def get_borrowers_by_copy(session: AsyncSession, item_id: int) -> dict[int | None, Member]:
    rows = await session.exec(
        select(Loan.copy_id, Member)
        .join(Member)
        .where(Loan.item_id == item_id, is_loan_open())
        # A mirrored copy can have a stale open loan, which the later one replaces in the dict.
        .order_by(col(Loan.loaned_at))
    )
    return dict(rows.all())


async def list_item_queue(
    session: AsyncSession, item_id: int
) -> list[tuple[HoldResponse, int | None, Member]]:
    """Return each active hold with the id of its shelved copy and its member, in queue order."""
    condition: ColumnElement[bool] = (col(Hold.item_id) == item_id) & is_hold_active()
    holds = await load_holds(session, condition)
    rows = await session.exec(select(Hold.id, Hold.copy_id, Member).join(Member).where(condition))
    details = {hold_id: (copy_id, member) for hold_id, copy_id, member in rows}
    return [(hold, *details[hold.id]) for hold in holds if hold.id in details]
