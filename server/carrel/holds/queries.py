"""Reads holds with their derived queue positions."""

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.enums import MemberStatus
from carrel.holds.rules import HoldContext
from carrel.holds.schemas import HoldResponse
from carrel.models.catalog import Copy, CopyStatus
from carrel.models.hold import Hold, HoldStatus, is_hold_active
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member


async def list_active_holds(session: AsyncSession, member_id: int) -> list[HoldResponse]:
    return await load_holds(session, (col(Hold.member_id) == member_id) & is_hold_active())


async def get_hold(session: AsyncSession, hold_id: int) -> HoldResponse:
    (hold,) = await load_holds(session, col(Hold.id) == hold_id)
    return hold


async def load_holds(session: AsyncSession, condition: ColumnElement[bool]) -> list[HoldResponse]:
    """Return ready holds by pickup date, then waiting holds by queue position."""
    earlier = aliased(Hold)
    local_position = (
        select(func.count() + 1)
        .where(
            earlier.item_id == Hold.item_id,
            earlier.status == HoldStatus.WAITING,
            tuple_(earlier.placed_at, earlier.id) < tuple_(Hold.placed_at, Hold.id),
        )
        .scalar_subquery()
    )
    position = func.coalesce(Hold.external_queue_position, local_position).label("position")
    rows = await session.exec(
        select(Hold, position)
        .where(condition)
        .order_by(col(Hold.status) != HoldStatus.READY, col(Hold.pickup_by), position, col(Hold.id))
    )
    return [
        HoldResponse(
            **hold.model_dump(),
            queue_position=position if hold.status == HoldStatus.WAITING else None,
        )
        for hold, position in rows
    ]


async def load_hold_context(
    session: AsyncSession, item_id: int, member: Member | None
) -> HoldContext:
    status_rows = await session.exec(select(Copy.status).where(Copy.item_id == item_id))
    statuses = {CopyStatus(status) for status in status_rows}
    if member is None:
        return HoldContext(copy_statuses=statuses)
    loans = await session.exec(
        select(Loan).where(Loan.member_id == member.id, Loan.item_id == item_id, is_loan_open())
    )
    holds = await session.exec(
        select(Hold).where(Hold.member_id == member.id, Hold.item_id == item_id, is_hold_active())
    )
    return HoldContext(
        copy_statuses=statuses,
        loan=loans.first(),
        hold=holds.first(),
        is_suspended=member.status == MemberStatus.SUSPENDED,
    )


async def predict_queue_position(session: AsyncSession, item_id: int) -> int | None:
    """Return None for mirrored copies, whose queue includes patrons unknown to Carrel."""
    is_mirrored = select(Copy).where(Copy.item_id == item_id, col(Copy.external_id).is_not(None))
    result = await session.exec(
        select(func.count(), is_mirrored.exists()).where(
            Hold.item_id == item_id, Hold.status == HoldStatus.WAITING
        )
    )
    waiting_count, has_external_queue = result.one()
    return None if has_external_queue else waiting_count + 1
