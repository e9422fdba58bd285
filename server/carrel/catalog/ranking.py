"""Finds the ids of the best matches without reading all matches.

A record's rank is its tier, then its year (newest first), then its id. There are two access paths:

- The GIN index reads every match, so it is fast when matches are rare.
- A scan stops at the last match it needs, so it is fast when matches are common.

When the planner wrongly chooses a scan, it reads the whole table. The scans here are bounded and
fall back to the index, so a wrong estimate costs a few milliseconds.
"""

from collections.abc import Sequence
from math import ceil, sqrt

from sqlalchemy.ext.asyncio import AsyncConnection

from carrel.catalog.matches import MatchReader, Ranking
from carrel.catalog.query import Tier
from carrel.catalog.statistics import LexemeStatistics, get_statistics

MAX_COUNTED_MATCHES = 1000
COUNT_LIMIT = MAX_COUNTED_MATCHES + 1
# A lexeme that the statistics find in this many records is certain to exceed COUNT_LIMIT.
CERTAIN_MATCH_COUNT = 3 * COUNT_LIMIT
# 1,000 matches are on at most 1,000 pages, of which a 1% sample has 10. It has 30 with a
# probability of 3e-7, however the matches are clustered.
SAMPLE_PERCENT = 1
CERTAIN_PAGE_COUNT = 30
# Reading a record takes as long as reading this many postings of the index.
POSTINGS_PER_RECORD = 16


async def rank_matches(
    connection: AsyncConnection, tiers: Sequence[Tier], limit: int, *, available_only: bool
) -> Ranking:
    """Return the first `limit` matches (0 only counts), and their number up to COUNT_LIMIT."""
    reader = MatchReader(connection, available_only)
    statistics = await get_statistics(connection)
    if not await exceeds_count_limit(reader, statistics, tiers[-1]):
        index_terms = choose_index_terms(statistics, tiers[-1])
        ranking = await reader.read_index(tiers, index_terms, limit, COUNT_LIMIT)
        if ranking.match_count < COUNT_LIMIT:
            return ranking

    if limit == 0:
        return Ranking([], COUNT_LIMIT)

    # A tier contains the tiers before it, so its first `limit` ids are enough to fill the rest.
    item_ids: list[int] = []
    for tier in tiers:
        tier_ids = await find_newest_matches(reader, statistics, tier, limit)
        item_ids = list(dict.fromkeys(item_ids + tier_ids))
        if len(item_ids) >= limit:
            return Ranking(item_ids[:limit], COUNT_LIMIT)
    # Most matches were deleted after the statistics were taken.
    return Ranking(item_ids, len(item_ids))


async def exceeds_count_limit(
    reader: MatchReader, statistics: LexemeStatistics, tier: Tier
) -> bool:
    """Return whether statistics or a sample show that counting would reach COUNT_LIMIT."""
    if len(tier) == 1 and not reader.available_only:
        min_count = statistics.estimate_min_share(tier[0]) * statistics.record_count
        if min_count >= CERTAIN_MATCH_COUNT:
            return True
    if statistics.estimate_share(tier) * statistics.record_count < CERTAIN_MATCH_COUNT:
        return False
    return await reader.count_sampled_pages(tier, SAMPLE_PERCENT) >= CERTAIN_PAGE_COUNT


def choose_index_terms(statistics: LexemeStatistics, tier: Tier) -> Tier:
    """Leave out a common prefix if the other terms narrow the search enough.

    The index skips through the postings of a whole word, but reads all those of a prefix.
    """
    other_terms, last_term = tier[:-1], tier[-1]
    if not (other_terms and last_term.prefixes):
        return tier
    record_cost = statistics.estimate_share(other_terms) * POSTINGS_PER_RECORD
    return other_terms if record_cost < sum(statistics.list_known_shares(last_term)) else tier


async def find_newest_matches(
    reader: MatchReader, statistics: LexemeStatistics, tier: Tier, limit: int
) -> list[int]:
    # A scan for k of m matches among n records reads k * n / m of them, and the index reads m.
    # They break even at sqrt(k * n). The scan may go twice as far, as its records stay cached.
    break_even_count = sqrt(limit * statistics.record_count)
    max_share = min(map(statistics.estimate_max_share, tier))
    if max_share * statistics.record_count >= break_even_count / 2:
        item_ids = await reader.scan_newest(tier, limit, ceil(2 * break_even_count))
        if item_ids:
            return item_ids
    ranking = await reader.read_index([tier], choose_index_terms(statistics, tier), limit, None)
    return ranking.item_ids
