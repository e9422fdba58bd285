"""Changes that staff and imports make to seats."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.errors import InvalidRequestError
from carrel.models.assignment import SeatAssignment, is_assignment_current
from carrel.models.room import Seat, SeatFeature
from carrel.rooms.changes import announce_room_change
from carrel.rooms.errors import DuplicateError, SeatInUseError
from carrel.rooms.names import clean_name
from carrel.rooms.queries import lock_room

MAX_LABEL_LENGTH = 12
MAX_POSITION = 200
MAX_SEATS_PER_ROOM = 2000


@dataclass(frozen=True)
class SeatInput:
    label: str
    row: int | None = None
    column: int | None = None
    features: Collection[SeatFeature] = ()
    # None keeps an existing seat as it is, and leaves a new one open.
    is_closed: bool | None = None


@dataclass(frozen=True)
class SeatBlock:
    """Seats are numbered row by row: `label_prefix` followed by `first_number` and up."""

    row_count: int
    column_count: int
    first_row: int = 1
    first_column: int = 1
    label_prefix: str = ""
    first_number: int = 1
    features: Collection[SeatFeature] = ()


def clean_label(label: str) -> str:
    return clean_name(label, "A seat's label", MAX_LABEL_LENGTH)


def check_position(seat: SeatInput) -> None:
    if seat.row is None and seat.column is None:
        return
    if not all(value and 1 <= value <= MAX_POSITION for value in (seat.row, seat.column)):
        raise InvalidRequestError(
            f"Seat {seat.label} needs both a row and a column, from 1 to {MAX_POSITION}"
        )


def check_layout(seats: Collection[Seat]) -> None:
    if len(seats) > MAX_SEATS_PER_ROOM:
        raise InvalidRequestError(f"A room can have at most {MAX_SEATS_PER_ROOM:,} seats")
    labels_by_position: dict[tuple[int | None, int | None], str] = {}
    for seat in seats:
        first_label = labels_by_position.setdefault((seat.row, seat.column), seat.label)
        if seat.row and first_label != seat.label:
            raise DuplicateError(
                f"Seats {first_label} and {seat.label} are both at "
                f"row {seat.row}, column {seat.column}"
            )


async def load_seats_by_label(session: AsyncSession, room_id: int) -> dict[str, Seat]:
    seats = await session.exec(select(Seat).where(Seat.room_id == room_id))
    return {seat.label: seat for seat in seats}


async def save_seats(
    session: AsyncSession, room_id: int, inputs: Sequence[SeatInput]
) -> list[Seat]:
    """Create or update seats by label. Other seats of the room stay."""
    await lock_room(session, room_id)
    seats_by_label = await load_seats_by_label(session, room_id)
    saved_seats = []
    for seat_input in inputs:
        check_position(seat_input)
        label = clean_label(seat_input.label)
        seat = seats_by_label.setdefault(label, Seat(room_id=room_id, label=label))
        seat.row, seat.column = seat_input.row, seat_input.column
        seat.features = [feature for feature in SeatFeature if feature in seat_input.features]
        if seat_input.is_closed is not None:
            seat.is_closed = seat_input.is_closed
        saved_seats.append(seat)
    check_layout(seats_by_label.values())
    session.add_all(saved_seats)
    await session.flush()
    await announce_room_change(session, room_id)
    return saved_seats


async def add_seat_block(session: AsyncSession, room_id: int, block: SeatBlock) -> list[Seat]:
    """Add new seats only: a label or position that is in use refuses the whole block."""
    if not (1 <= block.row_count <= MAX_POSITION and 1 <= block.column_count <= MAX_POSITION):
        raise InvalidRequestError(f"A block has 1 to {MAX_POSITION} rows and columns")
    inputs = [
        SeatInput(
            label=clean_label(f"{block.label_prefix}{block.first_number + index}"),
            row=block.first_row + index // block.column_count,
            column=block.first_column + index % block.column_count,
            features=block.features,
        )
        for index in range(block.row_count * block.column_count)
    ]
    await lock_room(session, room_id)
    seats_by_label = await load_seats_by_label(session, room_id)
    for seat_input in inputs:
        if seat_input.label in seats_by_label:
            raise DuplicateError(f"This room already has a seat {seat_input.label}")
    return await save_seats(session, room_id, inputs)


async def set_seats_closed(
    session: AsyncSession, room_id: int, seat_ids: Collection[int], is_closed: bool
) -> None:
    """A member keeps a seat that closes until their assignment ends, but cannot extend it."""
    condition = (col(Seat.room_id) == room_id) & col(Seat.id).in_(seat_ids)
    await session.exec(update(Seat).where(condition).values(is_closed=is_closed))
    await announce_room_change(session, room_id)


async def delete_seats(
    session: AsyncSession, room_id: int, seat_ids: Collection[int], now: datetime
) -> None:
    """Delete the seats with their history, unless one is in use."""
    condition = (col(Seat.room_id) == room_id) & col(Seat.id).in_(seat_ids)
    await require_unused(session, condition, now)
    await session.exec(delete(Seat).where(condition))
    await announce_room_change(session, room_id)


async def require_unused(
    session: AsyncSession, seat_condition: ColumnElement[bool], now: datetime
) -> None:
    # The row locks conflict with a booking's foreign key check, so no booking slips in.
    await session.exec(select(Seat.id).where(seat_condition).with_for_update())
    holders = select(SeatAssignment.id).join(Seat).where(seat_condition, is_assignment_current(now))
    if (await session.exec(holders.limit(1))).first():
        raise SeatInUseError
