from datetime import date
from enum import StrEnum

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from carrel.models.base import build_enum_type


class NoticeKind(StrEnum):
    HOLD_READY = "holdReady"
    DUE_SOON = "dueSoon"
    OVERDUE = "overdue"


class SentNotice(SQLModel, table=True):
    """An event that has been mailed. A renewal changes `event_date`, so it is a new event."""

    __tablename__ = "sent_notices"

    kind: NoticeKind = Field(sa_column=Column(build_enum_type(NoticeKind), primary_key=True))
    # The id of the hold or the loan.
    source_id: int = Field(primary_key=True)
    # The pickup date or the due date.
    event_date: date = Field(primary_key=True)
