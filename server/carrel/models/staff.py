from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from carrel.models.base import Entity, build_enum_type


class StaffAccount(Entity, table=True):
    """A back-office login. It is unrelated to members, including those of the type `staff`."""

    __tablename__ = "staff_accounts"

    username: str = Field(unique=True)
    password_hash: str = Field(repr=False)


class StaffSession(SQLModel, table=True):
    """One sign-in in one browser. Deleting the row signs that browser out."""

    __tablename__ = "staff_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: int = Field(foreign_key="staff_accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class StaffAction(Entity, table=True):
    """One change made in the back office."""

    __tablename__ = "staff_actions"

    created_at: datetime = Field(index=True)
    # Not a foreign key, so that the entry outlives the account.
    username: str
    # Never names a member: only the next two fields do, and they are cleared after the retention.
    description: str
    member_id: int | None = Field(
        default=None, foreign_key="members.id", ondelete="SET NULL", index=True
    )
    note: str | None = None


class UploadStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    FINISHED = "finished"
    FAILED = "failed"


class Upload(Entity, table=True):
    """An uploaded import file and its latest run, which is a preview or the import itself."""

    __tablename__ = "uploads"

    created_at: datetime
    username: str
    kind: str
    file_name: str
    size_bytes: int = Field(sa_column=Column(BigInteger, nullable=False))
    # The file's name in UPLOAD_DIRECTORY. None once the file is deleted.
    storage_key: UUID | None
    # `ImportOptions` and `ImportResult` as JSON.
    options: dict[str, object] = Field(sa_column=Column(JSONB, nullable=False))
    result: dict[str, object] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    status: UploadStatus = Field(
        default=UploadStatus.QUEUED, sa_column=Column(build_enum_type(UploadStatus), nullable=False)
    )
    queued_at: datetime
    # The number of times a worker has started the current run.
    attempt_count: int = 0
    progress: float = 0
    # Why the status is FAILED, in words for staff.
    failure: str | None = None
