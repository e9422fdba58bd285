"""What Search shows before anything is typed."""

from collections import Counter

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.items import list_summaries
from carrel.catalog.records import SUBDIVISION_SEPARATOR
from carrel.catalog.schemas import CatalogHighlights
from carrel.models.catalog import CatalogItem

RECENT_RECORD_COUNT = 300
NEW_ARRIVAL_COUNT = 10
SUBJECT_COUNT = 12
MAX_SUBJECT_LENGTH = 40


async def get_highlights(session: AsyncSession) -> CatalogHighlights:
    """Return the newest publications and commonest subjects among the records added last."""
    result = await session.exec(
        select(CatalogItem.id, CatalogItem.year, CatalogItem.subjects)
        .where(~col(CatalogItem.is_withdrawn))
        .order_by(col(CatalogItem.id).desc())
        .limit(RECENT_RECORD_COUNT)
    )
    records = result.all()
    years_by_id = {item_id: year or 0 for item_id, year, _ in records}
    newest_ids = sorted(years_by_id, key=years_by_id.__getitem__, reverse=True)
    headings = (
        subject.partition(SUBDIVISION_SEPARATOR)[0]
        for _, _, subjects in records
        for subject in subjects
    )
    heading_counts = Counter(heading for heading in headings if len(heading) <= MAX_SUBJECT_LENGTH)
    return CatalogHighlights(
        new_arrivals=await list_summaries(
            await session.connection(), newest_ids[:NEW_ARRIVAL_COUNT]
        ),
        subjects=[heading for heading, _ in heading_counts.most_common(SUBJECT_COUNT)],
    )
