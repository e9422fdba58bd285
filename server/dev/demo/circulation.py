"""Loans and holds on the demo catalog. Dates are relative to `now`."""

from collections import defaultdict
from datetime import datetime, timedelta
from itertools import cycle
from random import Random

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.settings import Settings
from carrel.holds.queue import reconcile_items
from carrel.loans.rules import LOAN_PERIOD
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.hold import Hold
from carrel.models.loan import Loan
from dev.demo.members import (
    ACTIVE_LOGIN,
    FIVE_HOLDS_LOGIN,
    SUSPENDED_LOGIN,
    get_background_member_ids,
    get_login_member,
)

IS_DEMO_RECORD = col(CatalogItem.record_id).startswith("demo-")
FULLY_LENT_TITLE = "Purely Functional Data Structures"
FIVE_HOLD_TITLES = [
    "We Do Not Part",
    "Orbital",
    "James",
    "Designing Data-Intensive Applications",
    "Seeing Like a State",
]
HISTORY_LOAN_COUNT = 46
HISTORY_INTERVAL_DAYS = 21
BACKGROUND_LOAN_PROBABILITY = 0.3
RANDOM_SEED = 7


class CirculationBuilder:
    """Collects loans and holds by title. `reconcile_items` derives the rest."""

    def __init__(self, copies: dict[str, list[Copy]], reader_ids: list[int], now: datetime) -> None:
        self.copies = copies
        self.rows: list[Loan | Hold] = []
        self._shelved_copies = {title: list(copies[title]) for title in copies}
        self._reader_ids = cycle(reader_ids)
        self._now = now

    def add_loan(
        self, title: str, member_id: int | None, *, due_in_days: int, renew_count: int = 0
    ) -> None:
        """Lend a shelved copy. Without `member_id`, a background member borrows it."""
        copy = self._shelved_copies[title].pop(0)
        self._append_loan(title, copy, member_id, due_in_days, renew_count)

    def add_past_loan(self, title: str, member_id: int, *, days_ago: int, renew_count: int) -> None:
        loan = self._append_loan(title, self.copies[title][0], member_id, -days_ago, renew_count)
        loan.returned_at = self._now - timedelta(days=days_ago + days_ago % 5)

    def lend_remaining_copies(self, title: str, *, due_in_days: int) -> None:
        for index in range(len(self._shelved_copies[title])):
            self.add_loan(title, None, due_in_days=due_in_days + index)

    def add_hold(self, title: str, member_id: int | None, *, days_ago: int) -> None:
        self.rows.append(
            Hold(
                member_id=member_id or next(self._reader_ids),
                item_id=self.copies[title][0].item_id,
                item_title=title,
                placed_at=self._now - timedelta(days=days_ago),
            )
        )

    def _append_loan(
        self, title: str, copy: Copy, member_id: int | None, due_in_days: int, renew_count: int
    ) -> Loan:
        due_at = self._now + timedelta(days=due_in_days)
        loan = Loan(
            member_id=member_id or next(self._reader_ids),
            copy_id=copy.id,
            item_id=copy.item_id,
            item_title=title,
            loaned_at=due_at - LOAN_PERIOD * (renew_count + 1),
            due_date=due_at.date(),
            renew_count=renew_count,
        )
        self.rows.append(loan)
        return loan


def add_active_member(builder: CirculationBuilder, member_id: int) -> None:
    builder.add_loan("Operating System Concepts", member_id, due_in_days=-3)
    builder.add_loan("Linear Algebra Done Right", member_id, due_in_days=2)
    builder.add_loan("Thinking, Fast and Slow", member_id, due_in_days=13, renew_count=1)

    # Reserved by another member.
    builder.add_loan("The Vegetarian", member_id, due_in_days=9)
    builder.lend_remaining_copies("The Vegetarian", due_in_days=11)
    builder.add_hold("The Vegetarian", None, days_ago=2)

    # Ready, because the only copy is not on loan.
    builder.add_hold("Clean Architecture", member_id, days_ago=8)

    # Fifth in the queue.
    builder.lend_remaining_copies("Human Acts", due_in_days=4)
    for days_ago in (20, 18, 17, 15):
        builder.add_hold("Human Acts", None, days_ago=days_ago)
    builder.add_hold("Human Acts", member_id, days_ago=13)


def add_fully_lent_item(builder: CirculationBuilder) -> None:
    """One copy is on loan, one is on the hold shelf, and one member is waiting."""
    builder.add_loan(FULLY_LENT_TITLE, None, due_in_days=8)
    builder.add_hold(FULLY_LENT_TITLE, None, days_ago=9)
    builder.add_hold(FULLY_LENT_TITLE, None, days_ago=4)


def add_five_holds(builder: CirculationBuilder, member_id: int) -> None:
    for index, title in enumerate(FIVE_HOLD_TITLES):
        builder.lend_remaining_copies(title, due_in_days=3 + index)
        for _ in range(index % 3):
            builder.add_hold(title, None, days_ago=8)
        builder.add_hold(title, member_id, days_ago=1 + index)


def add_suspended_member(builder: CirculationBuilder, member_id: int) -> None:
    builder.add_loan("Principles of Economics", member_id, due_in_days=-41)
    builder.add_loan("Why Nations Fail", member_id, due_in_days=5)
    builder.lend_remaining_copies("Bad Samaritans", due_in_days=6)
    builder.add_hold("Bad Samaritans", member_id, days_ago=3)


def add_background_activity(builder: CirculationBuilder, history_member_id: int) -> None:
    """Lend some copies of the titles not used so far, and give one member a history."""
    random = Random(RANDOM_SEED)
    titles = sorted(builder.copies.keys() - {row.item_title for row in builder.rows})
    for title in titles:
        # One copy stays on the shelf, so the fully lent titles are only those named above.
        for _ in builder.copies[title][1:]:
            if random.random() < BACKGROUND_LOAN_PROBABILITY:
                builder.add_loan(title, None, due_in_days=random.randint(1, 14))
    for number, title in enumerate(random.sample(titles, HISTORY_LOAN_COUNT), start=1):
        builder.add_past_loan(
            title,
            history_member_id,
            days_ago=number * HISTORY_INTERVAL_DAYS,
            renew_count=int(number % 4 == 0),
        )


async def clear_circulation(session: AsyncSession) -> None:
    item_ids = select(CatalogItem.id).where(IS_DEMO_RECORD)
    await session.exec(delete(Hold).where(col(Hold.item_id).in_(item_ids)))
    await session.exec(delete(Loan).where(col(Loan.item_id).in_(item_ids)))
    await session.exec(
        update(Copy)
        .where(col(Copy.item_id).in_(item_ids), col(Copy.status) != CopyStatus.AVAILABLE)
        .values(status=CopyStatus.AVAILABLE, due_date=None)
    )


async def seed_circulation(session: AsyncSession, now: datetime, settings: Settings) -> None:
    """Replace the loans and holds of the demo records. Imported records are left alone."""
    local_now = now.astimezone(settings.library_time_zone)
    await clear_circulation(session)
    copies: dict[str, list[Copy]] = defaultdict(list)
    for title, copy in await session.exec(
        select(CatalogItem.title, Copy).join(Copy).where(IS_DEMO_RECORD).order_by(col(Copy.id))
    ):
        copies[title].append(copy)

    builder = CirculationBuilder(copies, await get_background_member_ids(session), local_now)
    active_member = await get_login_member(session, ACTIVE_LOGIN)
    add_active_member(builder, active_member.id)
    add_fully_lent_item(builder)
    add_five_holds(builder, (await get_login_member(session, FIVE_HOLDS_LOGIN)).id)
    add_suspended_member(builder, (await get_login_member(session, SUSPENDED_LOGIN)).id)
    add_background_activity(builder, active_member.id)

    session.add_all(builder.rows)
    await reconcile_items(session, {row.item_id for row in builder.rows}, local_now.date())
