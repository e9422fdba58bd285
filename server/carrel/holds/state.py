"""What Item Detail shows about holds."""

from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.auth.errors import MemberSuspendedError
from carrel.holds.errors import NotHoldableError
from carrel.holds.formatting import format_ordinal, format_short_date
from carrel.holds.queries import get_hold, load_hold_context, predict_queue_position
from carrel.holds.queue import expire_item_holds
from carrel.holds.rules import HoldContext, HoldState, determine_hold_state
from carrel.holds.schemas import HoldStateResponse
from carrel.holds.service import get_item
from carrel.models.member import Member

FIXED_STATUS_LINES = {
    HoldState.ON_HOLD: "Your hold is ready for pickup",
    HoldState.SUSPENDED: MemberSuspendedError.message,
    HoldState.NOT_HOLDABLE: NotHoldableError.message,
}


async def get_hold_state(
    session: AsyncSession, item_id: int, member: Member | None, today: date
) -> HoldStateResponse:
    await get_item(session, item_id)
    await expire_item_holds(session, item_id, today)
    context = await load_hold_context(session, item_id, member)
    state = determine_hold_state(context)
    queue_position = None
    if state == HoldState.CAN_PLACE:
        queue_position = await predict_queue_position(session, item_id)
    elif context.hold and state == HoldState.ON_HOLD:
        queue_position = (await get_hold(session, context.hold.id)).queue_position
    return HoldStateResponse(
        state=state,
        queue_position=queue_position,
        status_line=build_status_line(state, context, queue_position),
    )


def build_status_line(
    state: HoldState, context: HoldContext, queue_position: int | None
) -> str | None:
    if context.loan:
        return f"You have this on loan, due {format_short_date(context.loan.due_date)}"
    if context.hold and context.hold.pickup_by:
        return f"Your hold is ready. Pick up by {format_short_date(context.hold.pickup_by)}"
    if context.hold and queue_position:
        return f"You're {format_ordinal(queue_position)} in line"
    if queue_position:
        return f"You'd be {format_ordinal(queue_position)} in line"
    return FIXED_STATUS_LINES.get(state)
