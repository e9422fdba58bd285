from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from carrel.core.enums import DEFAULT_MAX_RENEWALS, MemberStatus, MemberType
from carrel.models.base import Entity, build_enum_type


class Member(Entity, table=True):
    __tablename__ = "members"

    library_id: str = Field(unique=True)
    # The library system's own key, where it differs from library_id.
    external_id: str | None = Field(default=None, unique=True)
    name: str
    email: str | None = None
    type: MemberType = Field(
        default=MemberType.STUDENT, sa_column=Column(build_enum_type(MemberType), nullable=False)
    )
    status: MemberStatus = Field(
        default=MemberStatus.ACTIVE, sa_column=Column(build_enum_type(MemberStatus), nullable=False)
    )
    max_renewals: int = DEFAULT_MAX_RENEWALS


class MemberSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes its refresh tokens."""

    __tablename__ = "member_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: int = Field(foreign_key="members.id", ondelete="CASCADE", index=True)
    # Incremented at each rotation of the refresh token.
    generation: int = 0
    expires_at: datetime
