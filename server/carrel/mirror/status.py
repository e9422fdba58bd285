"""The mirror's progress, for the back office."""

from dataclasses import dataclass

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.mirror import MIRROR_STATE_ID, MirrorState, QueuedRecord, UnreadableRecord

MAX_LISTED_RECORDS = 50


@dataclass(frozen=True)
class MirrorStatus:
    state: MirrorState
    queued_count: int
    # The first `MAX_LISTED_RECORDS` biblio ids.
    unreadable_ids: list[int]


async def get_mirror_status(session: AsyncSession) -> MirrorStatus | None:
    """Return None before the first run."""
    state = await session.get(MirrorState, MIRROR_STATE_ID, populate_existing=True)
    if state is None:
        return None
    queued_count = await session.exec(select(func.count()).select_from(QueuedRecord))
    unreadable_ids = await session.exec(
        select(UnreadableRecord.biblio_id)
        .order_by(col(UnreadableRecord.biblio_id))
        .limit(MAX_LISTED_RECORDS)
    )
    return MirrorStatus(state, queued_count.one(), list(unreadable_ids))
