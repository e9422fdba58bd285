"""Loans and holds that circulate in Carrel. Each factory updates the copies and commits."""

from datetime import UTC, date, datetime, timedelta
from itertools import count

from carrel.holds.queue import reconcile_items
from carrel.models.catalog import CatalogItem
from carrel.models.hold import Hold
from carrel.models.loan import Loan
from tests.factories.catalog import create_copy
from tests.factories.members import create_member

# The date of the `clock` fixture.
TODAY = date(2027, 3, 1)
LOANED_AT = datetime(2027, 2, 19, 3, 0, tzinfo=UTC)
hold_sequence = count(1)


async def create_loan(session, member=None, copy=None, **overrides):
    """Lend `copy`, or a copy of a new item, to `member` or a new member."""
    member = member or await create_member(session)
    copy = copy or await create_copy(session)
    item = await session.get(CatalogItem, copy.item_id)
    defaults = {"item_title": item.title, "loaned_at": LOANED_AT, "due_date": date(2027, 3, 5)}
    loan = Loan(member_id=member.id, copy_id=copy.id, item_id=item.id, **defaults | overrides)
    session.add(loan)
    await reconcile_items(session, [item.id], TODAY)
    await session.commit()
    return loan


async def create_hold(session, item, member=None, **overrides):
    """Join the end of the item's queue. The hold is ready at once if a copy is free."""
    member = member or await create_member(session)
    placed_at = LOANED_AT + timedelta(seconds=next(hold_sequence))
    defaults = {"item_title": item.title, "placed_at": placed_at}
    hold = Hold(member_id=member.id, item_id=item.id, **defaults | overrides)
    session.add(hold)
    await reconcile_items(session, [item.id], TODAY)
    await session.commit()
    return hold
