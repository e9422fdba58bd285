from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Column, ColumnElement, Index, UniqueConstraint, text
from sqlmodel import Field, col

from carrel.models.base import Entity, build_enum_type

MAX_ACTIVE_HOLDS = 5


class HoldStatus(StrEnum):
    WAITING = "waiting"
    READY = "ready"
    CANCELLED = "cancelled"
    FULFILLED = "fulfilled"
    EXPIRED = "expired"


ACTIVE_HOLD_STATUSES = (HoldStatus.WAITING, HoldStatus.READY)


class Hold(Entity, table=True):
    """A row with `external_id` is a copy of the library system's hold."""

    __tablename__ = "holds"
    __table_args__ = (
        # Mirrored holds are exempt: Koha can allow several holds on one record.
        Index(
            "holds_active_member_item_key",
            "member_id",
            "item_id",
            unique=True,
            postgresql_where=text("status IN ('waiting', 'ready') AND external_id IS NULL"),
        ),
        Index(None, "item_id", "status"),
        UniqueConstraint("member_id", "external_id"),
    )

    member_id: int = Field(foreign_key="members.id", ondelete="CASCADE")
    # None if the library system's record is not in the catalog.
    item_id: int | None = Field(default=None, foreign_key="catalog_items.id")
    item_title: str
    placed_at: datetime
    status: HoldStatus = Field(
        default=HoldStatus.WAITING, sa_column=Column(build_enum_type(HoldStatus), nullable=False)
    )
    # The copy on the hold shelf and the last day to collect it. Set only while the hold is ready.
    copy_id: int | None = Field(default=None, foreign_key="copies.id", index=True)
    pickup_by: date | None = Field(default=None, index=True)
    external_id: str | None = None
    external_queue_position: int | None = None


def is_hold_active() -> ColumnElement[bool]:
    return col(Hold.status).in_(ACTIVE_HOLD_STATUSES)


def is_hold_local() -> ColumnElement[bool]:
    """Match the holds whose queue Carrel runs."""
    return col(Hold.external_id).is_(None)


def is_pickup_missed(today: date) -> ColumnElement[bool]:
    return is_hold_local() & (col(Hold.status) == HoldStatus.READY) & (col(Hold.pickup_by) < today)
