"""Seats as CSV. Seats that the file does not list stay as they are."""

from collections import defaultdict
from typing import Annotated, ClassVar

from pydantic import BeforeValidator, Field

from carrel.core.errors import ApiError
from carrel.imports.csv.cells import Boolean, Integer, split_values
from carrel.imports.csv.rooms import describe_unknown_room, load_rooms_by_name
from carrel.imports.csv.rows import Row, read_unique_rows
from carrel.imports.job import ImportJob
from carrel.models.room import Room, Seat, SeatFeature
from carrel.rooms.seat_editing import (
    MAX_LABEL_LENGTH,
    MAX_POSITION,
    SeatInput,
    check_position,
    load_seats_by_label,
    save_seats,
)

NO_FEATURES = "none"


def parse_features(cell: str) -> set[SeatFeature]:
    names = set(split_values(cell.casefold().replace(",", "|"))) - {NO_FEATURES}
    if not names <= set(SeatFeature):
        raise ValueError(f"has an unknown feature. Use {', '.join(SeatFeature)} or {NO_FEATURES}")
    return {SeatFeature(name) for name in names}


Position = Annotated[Integer, Field(ge=1, le=MAX_POSITION)]


class SeatRow(Row):
    room: str
    label: Annotated[str, Field(max_length=MAX_LABEL_LENGTH)]
    row: Position | None = None
    column: Position | None = None
    features: Annotated[set[SeatFeature], BeforeValidator(parse_features)] | None = None
    closed: Boolean | None = None

    examples: ClassVar = [
        ["Main Reading Room", "A1", "1", "1", "power|window", "no"],
        ["Main Reading Room", "A2", "1", "2", "accessible", "no"],
    ]


async def import_seats(job: ImportJob) -> None:
    rows = read_unique_rows(
        job, SeatRow, lambda row: (row.room.casefold(), row.label), "room and label"
    )
    rooms = await load_rooms_by_name(job.session)
    rows_by_room: dict[str, dict[int, SeatRow]] = defaultdict(dict)
    for row_number, row in rows.items():
        if row.room.casefold() in rooms:
            rows_by_room[row.room.casefold()][row_number] = row
        else:
            job.result.add_error(describe_unknown_room(row.room), row_number, "room")
    for name, room_rows in rows_by_room.items():
        await import_room_seats(job, rooms[name], room_rows)


async def import_room_seats(job: ImportJob, room: Room, rows: dict[int, SeatRow]) -> None:
    seats = await load_seats_by_label(job.session, room.id)
    changed_inputs = []
    for row_number, row in rows.items():
        stored_input = read_seat(seats[row.label]) if row.label in seats else None
        seat_input = merge_row(row, stored_input or SeatInput(row.label))
        try:
            check_position(seat_input)
        except ApiError as error:
            job.result.add_error(error.message, row_number, "column" if row.row else "row")
            continue
        if seat_input != stored_input:
            changed_inputs.append(seat_input)

    created_count = sum(seat_input.label not in seats for seat_input in changed_inputs)
    job.result.get_counts("seats").add(
        total=len(rows), created=created_count, updated=len(changed_inputs) - created_count
    )
    try:
        if changed_inputs:
            await save_seats(job.session, room.id, changed_inputs)
    except ApiError as error:
        job.result.add_error(f"{room.name}: {error.message}")


def read_seat(seat: Seat) -> SeatInput:
    return SeatInput(seat.label, seat.row, seat.column, set(seat.features), seat.is_closed)


def merge_row(row: SeatRow, stored: SeatInput) -> SeatInput:
    """A blank cell keeps the stored value."""
    return SeatInput(
        label=row.label,
        row=row.row or stored.row,
        column=row.column or stored.column,
        features=stored.features if row.features is None else row.features,
        is_closed=stored.is_closed if row.closed is None else row.closed,
    )
