from datetime import date, datetime

from sqlalchemy import ColumnElement, Index, UniqueConstraint, text
from sqlmodel import Field, col

from carrel.models.base import Entity


class Loan(Entity, table=True):
    """A row with `external_id` is a copy of the library system's loan."""

    __tablename__ = "loans"
    __table_args__ = (
        # Mirrored loans are exempt: the previous borrower's row can be out of date.
        Index(
            "loans_open_copy_key",
            "copy_id",
            unique=True,
            postgresql_where=text("returned_at IS NULL AND external_id IS NULL"),
        ),
        Index("loans_open_due_date_idx", "due_date", postgresql_where=text("returned_at IS NULL")),
        Index(None, "copy_id", "loaned_at"),
        UniqueConstraint("member_id", "external_id"),
    )

    member_id: int = Field(foreign_key="members.id", ondelete="CASCADE")
    # None if the library system lent a copy that is not in the catalog.
    copy_id: int | None = Field(default=None, foreign_key="copies.id")
    item_id: int | None = Field(default=None, foreign_key="catalog_items.id", index=True)
    item_title: str
    loaned_at: datetime
    due_date: date
    renew_count: int = 0
    renewed_at: datetime | None = None
    # None: the member's limit applies.
    max_renewals: int | None = None
    returned_at: datetime | None = None
    external_id: str | None = None
    # The library system reports a hold by a patron whose holds are not mirrored.
    is_reserved_externally: bool = False


def is_loan_open() -> ColumnElement[bool]:
    return col(Loan.returned_at).is_(None)
