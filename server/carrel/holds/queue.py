"""Keeps copies and hold queues consistent. Rows mirrored from the library system are left alone.

Every change to an item's copies, loans or holds calls `lock_items` first and `reconcile_items`
last. The query count does not depend on the number of items.
"""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from carrel.holds.rules import allocate_copies, set_hold_status
from carrel.models.catalog import CatalogItem, Copy
from carrel.models.hold import Hold, HoldStatus, is_hold_active, is_hold_local, is_pickup_missed
from carrel.models.loan import Loan, is_loan_open
from carrel.models.predicates import is_any_of

RowT = TypeVar("RowT", Copy, Loan, Hold)


async def lock_items(session: AsyncSession, item_ids: Collection[int | None]) -> set[int]:
    """Lock until the transaction ends, and return the ids of the withdrawn items.

    Locks are taken in id order, so that two callers cannot deadlock.
    """
    rows = await session.exec(
        select(CatalogItem.id, CatalogItem.is_withdrawn)
        .where(is_any_of(col(CatalogItem.id), item_ids))
        .order_by(col(CatalogItem.id))
        .with_for_update(key_share=True)
    )
    return {item_id for item_id, is_withdrawn in rows if is_withdrawn}


async def reconcile_items(
    session: AsyncSession, item_ids: Collection[int | None], today: date
) -> None:
    """Fulfill, expire and ready the items' holds, and set each copy's status and due date.

    Holds on a withdrawn item are cancelled. None, the `item_id` of a loan or hold that is not
    in the catalog, matches no item.
    """
    if not item_ids:
        return
    withdrawn_item_ids = await lock_items(session, item_ids)
    copies = await load_by_item(
        session,
        select(Copy)
        .where(is_any_of(col(Copy.item_id), item_ids), col(Copy.external_id).is_(None))
        .order_by(col(Copy.id)),
    )
    loans = await load_by_item(
        session, select(Loan).where(is_any_of(col(Loan.item_id), item_ids), is_loan_open())
    )
    holds = await load_by_item(
        session,
        select(Hold)
        .where(is_any_of(col(Hold.item_id), item_ids), is_hold_active(), is_hold_local())
        .order_by(col(Hold.placed_at), col(Hold.id)),
    )
    for withdrawn_item_id in withdrawn_item_ids:
        for hold in holds.pop(withdrawn_item_id, []):
            set_hold_status(hold, HoldStatus.CANCELLED)
    for item_id in set(item_ids):
        allocate_copies(copies[item_id], loans[item_id], holds[item_id], today)
    await session.flush()


async def expire_holds(session: AsyncSession, today: date) -> None:
    """Expire the holds that were not collected in time, and pass their copies on.

    Locked items are skipped: an import can keep its locks for minutes, and every search would wait.
    """
    item_ids = await session.exec(
        select(CatalogItem.id)
        .where(col(CatalogItem.id).in_(select(Hold.item_id).where(is_pickup_missed(today))))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await reconcile_items(session, item_ids.all(), today)


async def expire_item_holds(session: AsyncSession, item_id: int, today: date) -> None:
    """Like `expire_holds` for one item, but wait for its lock."""
    await expire_matching_holds(session, col(Hold.item_id) == item_id, today)


async def expire_member_holds(session: AsyncSession, member_id: int, today: date) -> None:
    """Like `expire_holds` for the queues that the member is in, but wait for their locks."""
    item_ids = select(Hold.item_id).where(Hold.member_id == member_id, is_hold_active())
    await expire_matching_holds(session, col(Hold.item_id).in_(item_ids), today)


async def expire_matching_holds(
    session: AsyncSession, condition: ColumnElement[bool], today: date
) -> None:
    item_ids = await session.exec(select(Hold.item_id).where(condition, is_pickup_missed(today)))
    await reconcile_items(session, item_ids.all(), today)


async def load_by_item(
    session: AsyncSession, statement: SelectOfScalar[RowT]
) -> defaultdict[int | None, list[RowT]]:
    rows_by_item: defaultdict[int | None, list[RowT]] = defaultdict(list)
    # Rows that the session loaded before it had the lock can be out of date.
    for row in await session.exec(statement.execution_options(populate_existing=True)):
        rows_by_item[row.item_id].append(row)
    return rows_by_item
