"""Arranges a room's seats for the two seat grids."""

from collections.abc import Sequence
from dataclasses import dataclass

from carrel.rooms.schemas import SeatResponse

SEAT_TRACK = "var(--seat-size)"
AISLE_TRACK = "var(--aisle-size)"


@dataclass(frozen=True)
class SeatLayout:
    placed_seats: list[SeatResponse]
    unplaced_seats: list[SeatResponse]
    # CSS track sizes. A row or column without a seat is an aisle.
    row_tracks: list[str]
    column_tracks: list[str]


def build_tracks(positions: set[int]) -> list[str]:
    return [
        SEAT_TRACK if position in positions else AISLE_TRACK
        for position in range(1, max(positions, default=0) + 1)
    ]


def build_seat_layout(seats: Sequence[SeatResponse]) -> SeatLayout:
    return SeatLayout(
        placed_seats=[seat for seat in seats if seat.row],
        unplaced_seats=[seat for seat in seats if not seat.row],
        row_tracks=build_tracks({seat.row for seat in seats if seat.row}),
        column_tracks=build_tracks({seat.column for seat in seats if seat.column}),
    )
