from datetime import datetime, time
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from carrel.core.schemas import ApiModel, EntityId
from carrel.models.room import BeaconZone, SeatFeature

TimeOfDay = Annotated[time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str)]
Stamp = Annotated[
    int, Field(description="Seat data includes every write whose stamp is not greater.")
]


class SeatState(StrEnum):
    FREE = "free"
    ASSIGNED = "assigned"
    AWAY = "away"
    CLOSED = "closed"


class RoomResponse(ApiModel):
    id: EntityId
    name: str
    opens_at: TimeOfDay = Field(description="Today's hours, or the default on a closed day.")
    closes_at: TimeOfDay
    seat_count: int
    free_count: int
    is_open: bool
    is_open_all_day: bool = Field(description="Open now and for the next 24 hours.")
    next_closing_at: datetime | None = Field(description="Null if closed or open all day.")
    next_opening_at: datetime | None = Field(description="Null if open, or closed for a year.")
    next_free_at: datetime | None = Field(description="The first end time, if the room is full.")
    booking_ends_at: datetime | None = Field(description="For a booking now. Null if closed.")


class SeatResponse(ApiModel):
    id: EntityId
    room_id: EntityId
    label: str
    state: SeatState
    row: int | None = Field(description="From 1. Null, like `column`, if the seat is unplaced.")
    column: int | None
    features: list[SeatFeature]
    occupied_until: datetime | None


class SeatDetailResponse(SeatResponse):
    room_name: str
    booking_ends_at: datetime | None = Field(description="Null while the room is closed.")


class SeatSubscription(ApiModel):
    """The client's first and only WebSocket message."""

    access_token: str


class SeatUpdate(ApiModel):
    """A WebSocket message from the server."""

    stamp: Stamp
    is_complete: bool = Field(description="Whether `seats` is the whole grid or only changes.")
    seats: list[SeatResponse]


class BeaconResponse(ApiModel):
    uuid: UUID
    zone: BeaconZone
    room_id: EntityId | None


class HourOccupancy(ApiModel):
    hour: int
    occupancy: float = Field(description="The mean share of seats in use, from 0 to 1.")


class OccupancyResponse(ApiModel):
    weekday: int = Field(description="Today in the library's time zone. 0 is Monday.")
    hours: list[HourOccupancy] = Field(description="From the first hour with use to the last.")
