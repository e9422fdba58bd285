"""One page of search results."""

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.items import list_summaries
from carrel.catalog.matches import Ranking
from carrel.catalog.query import SearchField, parse_query
from carrel.catalog.ranking import MAX_COUNTED_MATCHES, rank_matches
from carrel.catalog.schemas import SearchResults
from carrel.catalog.spelling import list_corrections
from carrel.catalog.text import fold_text, split_words

PAGE_SIZE = 20
MAX_PAGE = MAX_COUNTED_MATCHES // PAGE_SIZE


async def search_catalog(
    session: AsyncSession,
    text: str,
    field: SearchField = SearchField.ALL,
    page: int = 1,
    *,
    available_only: bool = False,
) -> SearchResults:
    connection = await session.connection()
    end_index = page * PAGE_SIZE
    ranking = await rank_text(connection, text, field, end_index, available_only)
    total_count = min(ranking.match_count, MAX_COUNTED_MATCHES)
    suggestion = None
    if total_count == 0:
        suggestion = await suggest_query(connection, text, field, available_only)
    return SearchResults(
        items=await list_summaries(connection, ranking.item_ids[end_index - PAGE_SIZE :]),
        page=page,
        total_count=total_count,
        has_next_page=end_index < total_count,
        is_count_capped=ranking.match_count > total_count,
        suggestion=suggestion,
    )


async def rank_text(
    connection: AsyncConnection, text: str, field: SearchField, limit: int, available_only: bool
) -> Ranking:
    tiers = parse_query(text, field)
    if not tiers:
        return Ranking([], 0)
    return await rank_matches(connection, tiers, limit, available_only=available_only)


async def suggest_query(
    connection: AsyncConnection, text: str, field: SearchField, available_only: bool
) -> str | None:
    """Return the correction of `text` with the most matches, or None if none has any."""
    suggestion, best_count = None, 0
    for correction in await list_corrections(connection, split_words(fold_text(text))):
        ranking = await rank_text(connection, correction, field, 0, available_only)
        if ranking.match_count > best_count:
            suggestion, best_count = correction, ranking.match_count
    return suggestion
