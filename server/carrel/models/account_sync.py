from datetime import datetime
from enum import StrEnum

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from carrel.models.base import build_enum_type


class AccountSection(StrEnum):
    CURRENT = "current"
    HISTORY = "history"


class AccountSync(SQLModel, table=True):
    """When one section of a member's account was last copied from the library system."""

    __tablename__ = "account_syncs"

    member_id: int = Field(foreign_key="members.id", ondelete="CASCADE", primary_key=True)
    section: AccountSection = Field(
        sa_column=Column(build_enum_type(AccountSection), primary_key=True)
    )
    # None until the first success.
    synced_at: datetime | None = None
    # Reads do not call the library system before this instant.
    expires_at: datetime
    has_failed: bool = False
