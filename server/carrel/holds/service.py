"""Places and cancels holds."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.accounts.service import begin_account_change
from carrel.auth.errors import MemberSuspendedError
from carrel.catalog.items import ItemNotFoundError
from carrel.core.errors import ApiError
from carrel.holds.errors import (
    AlreadyOnLoanError,
    CopyAvailableError,
    DuplicateHoldError,
    HoldLimitError,
    HoldNotCancellableError,
    HoldNotFoundError,
    NotHoldableError,
)
from carrel.holds.queries import load_hold_context
from carrel.holds.queue import reconcile_items
from carrel.holds.rules import HoldState, determine_hold_state, set_hold_status
from carrel.library_system.protocol import LibrarySystem
from carrel.models.catalog import CatalogItem
from carrel.models.hold import (
    ACTIVE_HOLD_STATUSES,
    MAX_ACTIVE_HOLDS,
    Hold,
    HoldStatus,
    is_hold_active,
    is_pickup_missed,
)
from carrel.models.member import Member

REFUSALS: dict[HoldState, type[ApiError]] = {
    HoldState.COPY_AVAILABLE: CopyAvailableError,
    HoldState.ON_LOAN: AlreadyOnLoanError,
    HoldState.ON_HOLD: DuplicateHoldError,
    HoldState.NOT_HOLDABLE: NotHoldableError,
    HoldState.SUSPENDED: MemberSuspendedError,
}


async def place_hold(
    session: AsyncSession,
    library_system: LibrarySystem,
    member: Member,
    item_id: int,
    now: datetime,
    time_zone: ZoneInfo,
) -> Hold:
    today = now.astimezone(time_zone).date()
    item = await get_item(session, item_id)
    await begin_account_change(session, library_system, member, now)
    await reconcile_items(session, [item_id], today)

    state = determine_hold_state(await load_hold_context(session, item_id, member))
    if state in REFUSALS:
        raise REFUSALS[state]
    if await count_active_holds(session, member.id, today) >= MAX_ACTIVE_HOLDS:
        raise HoldLimitError

    placement = await library_system.create_hold(member.external_id, item.record_id)
    hold = Hold(
        member_id=member.id,
        item_id=item_id,
        item_title=item.title,
        placed_at=now,
        external_id=placement.external_id,
        external_queue_position=placement.queue_position,
    )
    session.add(hold)
    await session.flush()
    return hold


async def cancel_hold(
    session: AsyncSession,
    library_system: LibrarySystem,
    member: Member,
    hold_id: int,
    now: datetime,
    time_zone: ZoneInfo,
) -> Hold:
    today = now.astimezone(time_zone).date()
    await begin_account_change(session, library_system, member, now)
    hold = await session.get(Hold, hold_id)
    if hold is None or hold.member_id != member.id:
        raise HoldNotFoundError
    await reconcile_items(session, [hold.item_id], today)
    # A check-out can fulfill the hold while this request waits for the item lock.
    await session.refresh(hold)
    if hold.status not in ACTIVE_HOLD_STATUSES:
        raise HoldNotCancellableError

    await library_system.cancel_hold(hold.external_id)
    set_hold_status(hold, HoldStatus.CANCELLED)
    await reconcile_items(session, [hold.item_id], today)
    return hold


async def get_item(session: AsyncSession, item_id: int) -> CatalogItem:
    item = await session.get(CatalogItem, item_id)
    if item is None:
        raise ItemNotFoundError
    return item


async def count_active_holds(session: AsyncSession, member_id: int, today: date) -> int:
    result = await session.exec(
        select(func.count()).where(
            Hold.member_id == member_id, is_hold_active(), ~is_pickup_missed(today)
        )
    )
    return result.one()
