from datetime import date, datetime, time
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Column, Dialect, Integer, TypeDecorator, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from carrel.models.base import Entity, build_enum_type


class DailyHours(NamedTuple):
    """Local times. `closes_at` at or before `opens_at` falls on the next day."""

    opens_at: time
    closes_at: time


# None means closed. Weekday 0 is Monday.
WeekdayHours = dict[int, DailyHours | None]
DatedHours = dict[date, DailyHours | None]


class ValidatedJson(TypeDecorator[Any]):  # Any: the Python type is the adapter's
    """A JSONB column that pydantic converts. Assign a new value to change it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[Any]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_python(value)


class Room(Entity, table=True):
    __tablename__ = "rooms"

    name: str = Field(unique=True)
    opens_at: time
    closes_at: time
    # The overrides are columns, not tables, so that a booking reads a room's hours in one row.
    weekday_hours: WeekdayHours = Field(
        default={}, sa_column=Column(ValidatedJson(TypeAdapter(WeekdayHours)), nullable=False)
    )
    dated_hours: DatedHours = Field(
        default={}, sa_column=Column(ValidatedJson(TypeAdapter(DatedHours)), nullable=False)
    )
    # While set, an absence report for a seat in this room sets no deadline.
    beacons_failed_at: datetime | None = None


class SeatFeature(StrEnum):
    POWER = "power"
    WINDOW = "window"
    ACCESSIBLE = "accessible"


class Seat(Entity, table=True):
    __tablename__ = "seats"
    __table_args__ = (UniqueConstraint("room_id", "label"),)

    room_id: int = Field(foreign_key="rooms.id", ondelete="CASCADE")
    label: str
    # The position in the room's grid, from 1. Both are set or neither.
    row: int | None = None
    column: int | None = None
    features: list[SeatFeature] = Field(
        default=[], sa_column=Column(ARRAY(build_enum_type(SeatFeature)), nullable=False)
    )
    is_closed: bool = False


class BeaconZone(StrEnum):
    ENTRANCE = "entrance"
    ROOM = "room"


class Beacon(Entity, table=True):
    __tablename__ = "beacons"
    __table_args__ = (UniqueConstraint("uuid", "major", "minor"),)

    uuid: UUID
    major: int
    minor: int
    zone: BeaconZone = Field(sa_column=Column(build_enum_type(BeaconZone), nullable=False))
    room_id: int | None = Field(default=None, foreign_key="rooms.id", ondelete="SET NULL")


class DailyOccupancy(SQLModel, table=True):
    """One room's assignments on one local date, summarized so that charts read few rows."""

    __tablename__ = "daily_occupancy"

    room_id: int = Field(foreign_key="rooms.id", ondelete="CASCADE", primary_key=True)
    day: date = Field(primary_key=True)
    seat_count: int
    # Index h holds the number of seats that were assigned at h:30.
    occupied_counts: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
