"""Routes that put rooms and seats into the states that the app's tests and screenshots need."""

from collections.abc import Sequence

from fastapi import APIRouter, Request
from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments.deadlines import end_assignments_past_deadline
from carrel.assignments.staff import release_assignment_by_staff
from carrel.core.dependencies import SessionDep, get_context
from carrel.core.schemas import ApiModel, EntityId
from carrel.models.room import Seat
from carrel.rooms.hours import ONE_DAY, calculate_opening_state
from carrel.rooms.hub import get_seat_hub
from carrel.rooms.queries import get_room, list_room_seats
from carrel.rooms.room_editing import set_dated_hours
from carrel.rooms.schemas import SeatState
from carrel.rooms.seat_editing import MAX_SEATS_PER_ROOM
from dev.demo.occupants import occupy_seats
from dev.demo.rooms import DemoRoom, create_demo_room

router = APIRouter()


class NewRoom(ApiModel):
    name: str = "Grand Hall"
    seat_count: int = Field(ge=0, le=MAX_SEATS_PER_ROOM)
    tables_per_row: int = Field(default=4, ge=1)


class CreatedRoom(ApiModel):
    id: EntityId


class StaffRelease(ApiModel):
    reason: str


async def commit_room_change(request: Request, session: AsyncSession, room_id: int) -> None:
    """The next request must see the change, even if it overtakes the notification."""
    await session.commit()
    get_seat_hub(request).handle_room_change(room_id)


async def take_seats(
    request: Request, session: AsyncSession, room_id: int, seat_ids: Sequence[int]
) -> None:
    context = await get_context(request)
    now, time_zone = context.clock.now(), context.settings.library_time_zone
    await end_assignments_past_deadline(session, now, time_zone)
    opening = calculate_opening_state(await get_room(session, room_id), now, time_zone)
    await occupy_seats(session, room_id, seat_ids, opening, now, away_share=0)
    await commit_room_change(request, session, room_id)


@router.post("/rooms")
async def create_room(request: Request, body: NewRoom, session: SessionDep) -> CreatedRoom:
    """Create an empty room that is open 24 hours."""
    demo_room = DemoRoom(body.name, "G", body.seat_count, body.tables_per_row)
    room = await create_demo_room(session, demo_room)
    await commit_room_change(request, session, room.id)
    return CreatedRoom(id=room.id)


@router.post("/rooms/{room_id}/fill", status_code=204)
async def fill_room(request: Request, room_id: int, session: SessionDep) -> None:
    seats = await list_room_seats(session, room_id, (await get_context(request)).clock.now())
    free_ids = [seat.id for seat in seats if seat.state == SeatState.FREE]
    await take_seats(request, session, room_id, free_ids)


@router.post("/rooms/{room_id}/close", status_code=204)
async def close_room(request: Request, room_id: int, session: SessionDep) -> None:
    """Close the room until tomorrow, which ends its assignments."""
    context = await get_context(request)
    now, time_zone = context.clock.now(), context.settings.library_time_zone
    today = now.astimezone(time_zone).date()
    await set_dated_hours(session, room_id, today - ONE_DAY, today, None, now, time_zone)
    await commit_room_change(request, session, room_id)


@router.post("/seats/{seat_id}/take", status_code=204)
async def take_seat(request: Request, seat_id: int, session: SessionDep) -> None:
    """Give a free seat to a background member."""
    seat = await session.get_one(Seat, seat_id)
    await take_seats(request, session, seat.room_id, [seat_id])


@router.post("/assignments/{assignment_id}/release", status_code=204)
async def release_by_staff(
    request: Request, assignment_id: int, body: StaffRelease, session: SessionDep
) -> None:
    context = await get_context(request)
    detail = await release_assignment_by_staff(
        session, assignment_id, body.reason, context.clock.now(), context.settings.library_time_zone
    )
    await commit_room_change(request, session, detail.room.id)
