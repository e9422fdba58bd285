"""Read-only classes mapped to joins, so that SQLAdmin pages and searches them in one query."""

from typing import Any

from sqlalchemy import Label, select
from sqlalchemy.orm import DeclarativeBase, Mapped
from sqlmodel import col

from carrel.models.catalog import Copy
from carrel.models.hold import Hold, HoldStatus
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member
from carrel.models.staff import StaffAction

# Any: the columns have different types.
MEMBER_COLUMNS: tuple[Mapped[Any] | Label[Any], ...] = (
    col(Member.id).label("member_id"),
    col(Member.name).label("member_name"),
    col(Member.library_id),
)


class ListRow(DeclarativeBase):
    """Has its own metadata, so migrations do not see these classes."""


class OpenLoan(ListRow):
    __table__ = (
        select(
            col(Loan.id),
            col(Loan.item_id),
            col(Loan.item_title),
            col(Loan.loaned_at),
            col(Loan.due_date),
            col(Copy.barcode),
            *MEMBER_COLUMNS,
        )
        .join_from(Loan, Member)
        .outerjoin(Copy, col(Copy.id) == Loan.copy_id)
        .where(is_loan_open())
        .subquery()
    )
    __mapper_args__ = {"primary_key": [__table__.c.id]}  # noqa: RUF012  # declared by SQLAlchemy


class ReadyHold(ListRow):
    __table__ = (
        select(
            col(Hold.id),
            col(Hold.item_id),
            col(Hold.item_title),
            col(Hold.pickup_by),
            col(Copy.barcode),
            *MEMBER_COLUMNS,
        )
        .join_from(Hold, Member)
        .join(Copy, col(Copy.id) == Hold.copy_id)
        .where(col(Hold.status) == HoldStatus.READY)
        .subquery()
    )
    __mapper_args__ = {"primary_key": [__table__.c.id]}  # noqa: RUF012  # declared by SQLAlchemy


class LogEntry(ListRow):
    __table__ = (
        select(
            col(StaffAction.id),
            col(StaffAction.created_at),
            col(StaffAction.username),
            col(StaffAction.description),
            col(StaffAction.note),
            *MEMBER_COLUMNS,
        )
        .outerjoin_from(StaffAction, Member)
        .subquery()
    )
    __mapper_args__ = {"primary_key": [__table__.c.id]}  # noqa: RUF012  # declared by SQLAlchemy
