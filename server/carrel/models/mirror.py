from datetime import datetime

from sqlmodel import Field, SQLModel

MIRROR_STATE_ID = 1


class MirrorState(SQLModel, table=True):
    """The progress of the Koha catalog mirror. The table has one row."""

    __tablename__ = "mirror_state"

    id: int = Field(default=MIRROR_STATE_ID, primary_key=True)
    # Every change before this instant is applied or in `mirror_queue`.
    changes_queued_until: datetime
    # The last biblio id of the full pass in progress. None between passes.
    full_pass_cursor: int | None = None
    full_pass_finished_at: datetime | None = None
    last_run_at: datetime | None = None
    last_success_at: datetime | None = None
    # None if the last run succeeded.
    last_error: str | None = None


class QueuedRecord(SQLModel, table=True):
    """A Koha record that changed, or whose copies did, and that is not yet mirrored."""

    __tablename__ = "mirror_queue"

    biblio_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})


class UnreadableRecord(SQLModel, table=True):
    """A Koha record that could not be mirrored. A change or the next full pass retries it."""

    __tablename__ = "mirror_unreadable_records"

    biblio_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
