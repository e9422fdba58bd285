from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Column, ColumnElement, Index, func, text
from sqlmodel import Field, col

from carrel.models.base import Entity, build_enum_type


class AssignmentState(StrEnum):
    ACTIVE = "active"
    AWAY = "away"
    RELEASED = "released"
    EXPIRED = "expired"
    AUTO_RELEASED = "autoReleased"


class EndReason(StrEnum):
    RELEASED_BY_MEMBER = "releasedByMember"
    RELEASED_BY_STAFF = "releasedByStaff"
    TIME_EXPIRED = "timeExpired"
    ROOM_CLOSED = "roomClosed"
    LEFT_LIBRARY = "leftLibrary"
    STEP_OUT_EXPIRED = "stepOutExpired"


IS_OPEN_SQL = text("ended_at IS NULL")


class SeatAssignment(Entity, table=True):
    """A row is open until `ended_at` is set, and current while open and before its deadline."""

    __tablename__ = "seat_assignments"
    __table_args__ = (
        Index(
            "seat_assignments_open_seat_key", "seat_id", unique=True, postgresql_where=IS_OPEN_SQL
        ),
        Index(
            "seat_assignments_open_member_key",
            "member_id",
            unique=True,
            postgresql_where=IS_OPEN_SQL,
        ),
        Index(None, "member_id", "id"),
        Index(None, "beacon_id", "started_at"),
        CheckConstraint("(ended_at IS NULL) = (state IN ('active', 'away'))", name="ended_at"),
    )

    # None once the retention period has passed.
    member_id: int | None = Field(default=None, foreign_key="members.id", ondelete="SET NULL")
    seat_id: int = Field(foreign_key="seats.id", ondelete="CASCADE", index=True)
    # The beacon that the booking named. None if staff assigned the seat.
    beacon_id: int | None = Field(default=None, foreign_key="beacons.id", ondelete="SET NULL")
    state: AssignmentState = Field(
        default=AssignmentState.ACTIVE,
        sa_column=Column(build_enum_type(AssignmentState), nullable=False),
    )
    started_at: datetime = Field(index=True)
    ends_at: datetime
    extensions: int = 0
    away_since: datetime | None = None
    step_out_ends_at: datetime | None = None
    auto_release_at: datetime | None = None
    last_beacon_at: datetime
    # Presence reports count only from this device, and only above this sequence number.
    reporting_device_id: str | None = None
    last_sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger))
    ended_at: datetime | None = None
    end_reason: EndReason | None = Field(default=None, sa_column=Column(build_enum_type(EndReason)))
    # What staff told the member when they released the seat.
    staff_note: str | None = None

    @property
    def deadline(self) -> datetime:
        return min(self.ends_at, self.auto_release_at or self.ends_at)


def is_assignment_open() -> ColumnElement[bool]:
    return col(SeatAssignment.ended_at).is_(None)


def build_deadline_expression() -> ColumnElement[datetime]:
    """`SeatAssignment.deadline` in SQL. LEAST ignores NULL."""
    return func.least(SeatAssignment.ends_at, SeatAssignment.auto_release_at)


def is_assignment_current(now: datetime) -> ColumnElement[bool]:
    return is_assignment_open() & (build_deadline_expression() > now)


def is_assignment_past_deadline(now: datetime) -> ColumnElement[bool]:
    return is_assignment_open() & (build_deadline_expression() <= now)
