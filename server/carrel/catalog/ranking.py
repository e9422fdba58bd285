"""Finds the ids of the best matches without reading all matches.

A record's rank is its tier, then its year (newest first), then its id. There are two access paths:

- The GIN index reads every match, so it is fast when matches are rare.
- A scan in rank order stops at the last match it needs, so it is fast when matches are common.

The planner's statistics cover too few lexemes to choose between them, and a wrong choice reads the
whole table. So each `tsquery` is passed as a subquery, which hides it from the planner, and this
module chooses: it tries a bounded scan and falls back to the index.
"""

from dataclasses import dataclass
from functools import cache
from math import ceil, sqrt

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncConnection

from carrel.catalog.lexemes import WHOLE_TITLE
from carrel.catalog.query import SearchQuery

MAX_COUNTED_MATCHES = 1000
# Counting by index reads no more rows than it counts, so a scan wins only for very common words.
COUNT_SCAN_ROWS = 8000
# Scanning for k of m matches among n rows reads k * n / m rows, and the index reads m. They are
# equal at sqrt(k * n) rows. This is sqrt(n) for a catalog of a million records.
RANK_SCAN_FACTOR = 1000
# A scan starts only if a sample, sized to hold this many matches at break-even, holds half of them.
SAMPLE_MATCH_COUNT = 4

NEWEST_FIRST = "year DESC NULLS LAST, id"
IS_MATCH = "search_vector @@ (SELECT CAST(:match AS tsquery))"
IS_AVAILABLE = "(SELECT true FROM copies WHERE item_id = item.id AND status = 'available' LIMIT 1)"


@dataclass(frozen=True)
class Ranking:
    item_ids: list[int]
    # At most MAX_COUNTED_MATCHES + 1.
    match_count: int


def build_filter(available_only: bool) -> str:
    return f"{IS_MATCH} AND {IS_AVAILABLE}" if available_only else IS_MATCH


@cache
def build_scan_statement(available_only: bool) -> TextClause:
    def select_matches(row_limit: str, match_limit: str) -> str:
        return f"""
            SELECT id FROM (
                SELECT id, year, search_vector FROM catalog_items
                ORDER BY {NEWEST_FIRST} LIMIT (SELECT CAST({row_limit} AS int))
            ) AS item
            WHERE {build_filter(available_only)}
            ORDER BY {NEWEST_FIRST} LIMIT (SELECT CAST({match_limit} AS int))
        """

    return text(f"""
        SELECT ARRAY({select_matches(":scan_rows", ":limit")})
        WHERE cardinality(ARRAY({select_matches(":sample_rows", ":sample_limit")})) = :sample_limit
    """)


@cache
def build_index_statement(available_only: bool, tier_count: int) -> TextClause:
    """Select the first `:limit` of up to `:read_limit` matches, in rank order, and their count."""
    tier_order = "".join(
        f"search_vector @@ CAST(:tier_{index} AS tsquery) DESC, " for index in range(tier_count)
    )
    return text(f"""
        WITH matches AS MATERIALIZED (
            SELECT id, year {", search_vector" if tier_count else ""} FROM catalog_items AS item
            WHERE {build_filter(available_only)} LIMIT (SELECT CAST(:read_limit AS int))
        )
        SELECT ARRAY(SELECT id FROM matches ORDER BY {tier_order} {NEWEST_FIRST} LIMIT :limit),
            (SELECT count(*) FROM matches)
    """)


async def rank_matches(
    connection: AsyncConnection, query: SearchQuery, limit: int, *, available_only: bool
) -> Ranking:
    """Return the first `limit` matches of `query` and a capped count of all matches."""
    count_limit = MAX_COUNTED_MATCHES + 1
    if not await scan_matches(
        connection, query.match, count_limit, COUNT_SCAN_ROWS, available_only
    ):
        ranking = await read_index(connection, query, limit, count_limit, available_only)
        if ranking.match_count < count_limit:
            return ranking

    # A tier contains the tiers before it, so its first `limit` ids are enough to fill the rest.
    item_ids: list[int] = []
    for tier in query.tiers:
        if len(item_ids) >= limit:
            break
        tier_ids = await find_newest_matches(connection, tier, limit, available_only)
        item_ids = list(dict.fromkeys(item_ids + tier_ids))
    return Ranking(item_ids[:limit], count_limit)


async def find_newest_matches(
    connection: AsyncConnection, match: str, limit: int, available_only: bool
) -> list[int]:
    is_exact_title = match.startswith(WHOLE_TITLE) and not match.endswith(":*")
    scan_rows = ceil(RANK_SCAN_FACTOR * sqrt(limit))
    if not is_exact_title and (
        item_ids := await scan_matches(connection, match, limit, scan_rows, available_only)
    ):
        return item_ids
    ranking = await read_index(connection, SearchQuery((match,)), limit, None, available_only)
    return ranking.item_ids


async def scan_matches(
    connection: AsyncConnection, match: str, limit: int, scan_rows: int, available_only: bool
) -> list[int] | None:
    """Return the newest `limit` matches, or None if the newest `scan_rows` records hold fewer."""
    item_ids: list[int] | None = await connection.scalar(
        build_scan_statement(available_only),
        {
            "match": match,
            "limit": limit,
            "scan_rows": scan_rows,
            "sample_limit": SAMPLE_MATCH_COUNT // 2,
            "sample_rows": SAMPLE_MATCH_COUNT * scan_rows // limit,
        },
    )
    return item_ids if item_ids and len(item_ids) == limit else None


async def read_index(
    connection: AsyncConnection,
    query: SearchQuery,
    limit: int,
    read_limit: int | None,
    available_only: bool,
) -> Ranking:
    tiers = {f"tier_{index}": tier for index, tier in enumerate(query.tiers[:-1])}
    result = await connection.execute(
        build_index_statement(available_only, len(tiers)),
        {"match": query.match, "limit": limit, "read_limit": read_limit, **tiers},
    )
    item_ids, match_count = result.one()
    return Ranking(item_ids, match_count)
