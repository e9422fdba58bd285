"""The SQL that reads matches, by scan or by index.

Each `tsquery` and limit is passed as a subquery, which hides its value from the planner. The plan
is then the same for every search, and `ranking` chooses between the statements.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncConnection

from carrel.catalog.query import Tier, format_tsquery

# A scan starts only if a sample, sized to hold this many matches at break-even, holds half of them.
SAMPLE_MATCH_COUNT = 4

NEWEST_FIRST = "year DESC NULLS LAST, id"
IS_AVAILABLE = "(SELECT true FROM copies WHERE item_id = item.id AND status = 'available' LIMIT 1)"


@dataclass(frozen=True)
class Ranking:
    item_ids: list[int]
    match_count: int


def hide_parameter(name: str, sql_type: str = "int") -> str:
    return f"(SELECT CAST(:{name} AS {sql_type}))"


def build_filter(available_only: bool) -> str:
    # ts_match_vq is `@@` as a function, which the planner cannot turn into an index condition.
    is_match = f"ts_match_vq(search_vector, {hide_parameter('match', 'tsquery')})"
    return f"{is_match} AND {IS_AVAILABLE}" if available_only else is_match


def build_scan(available_only: bool, order_by: str, row_limit: str, match_limit: str) -> str:
    return f"""
        ARRAY(
            SELECT id FROM (
                SELECT id, year, search_vector FROM catalog_items
                {order_by} LIMIT {hide_parameter(row_limit)}
            ) AS item
            WHERE {build_filter(available_only)} {order_by} LIMIT {hide_parameter(match_limit)}
        )
    """


@cache
def build_count_statement(available_only: bool) -> TextClause:
    return text(f"SELECT cardinality({build_scan(available_only, '', 'scan_rows', 'limit')})")


@cache
def build_newest_statement(available_only: bool) -> TextClause:
    order_by = f"ORDER BY {NEWEST_FIRST}"
    sample = build_scan(available_only, order_by, "sample_rows", "sample_limit")
    scan = build_scan(available_only, order_by, "scan_rows", "limit")
    return text(f"SELECT {scan} WHERE cardinality({sample}) = :sample_limit")


@cache
def build_index_statement(available_only: bool, tier_count: int) -> TextClause:
    tier_order = "".join(
        f"search_vector @@ CAST(:tier_{index} AS tsquery) DESC, " for index in range(tier_count)
    )
    return text(f"""
        WITH matches AS MATERIALIZED (
            SELECT id, year {", search_vector" if tier_count else ""} FROM catalog_items AS item
            WHERE search_vector @@ {hide_parameter("index_condition", "tsquery")}
                AND {build_filter(available_only)}
            LIMIT {hide_parameter("read_limit")}
        )
        SELECT ARRAY(SELECT id FROM matches ORDER BY {tier_order} {NEWEST_FIRST} LIMIT :limit),
            (SELECT count(*) FROM matches)
    """)


@dataclass(frozen=True)
class MatchReader:
    connection: AsyncConnection
    available_only: bool

    async def count_by_scan(self, tier: Tier, limit: int, scan_rows: int) -> int:
        """Count up to `limit` matches among `scan_rows` records, in storage order."""
        result = await self.connection.execute(
            build_count_statement(self.available_only),
            {"match": format_tsquery(tier), "limit": limit, "scan_rows": scan_rows},
        )
        return int(result.scalar_one())

    async def scan_newest(self, tier: Tier, limit: int, scan_rows: int) -> list[int] | None:
        """Return the newest `limit` matches, or None if `scan_rows` records have fewer."""
        item_ids: list[int] | None = await self.connection.scalar(
            build_newest_statement(self.available_only),
            {
                "match": format_tsquery(tier),
                "limit": limit,
                "scan_rows": scan_rows,
                "sample_limit": SAMPLE_MATCH_COUNT // 2,
                "sample_rows": SAMPLE_MATCH_COUNT * scan_rows // limit,
            },
        )
        return item_ids if item_ids and len(item_ids) == limit else None

    async def read_index(
        self, tiers: Sequence[Tier], index_terms: Tier, limit: int, read_limit: int | None
    ) -> Ranking:
        """Read up to `read_limit` matches of the last tier, and rank the first `limit` of them."""
        *higher_tiers, match = map(format_tsquery, tiers)
        result = await self.connection.execute(
            build_index_statement(self.available_only, len(higher_tiers)),
            {
                "match": match,
                "index_condition": format_tsquery(index_terms),
                "limit": limit,
                "read_limit": read_limit,
                **{f"tier_{index}": tier for index, tier in enumerate(higher_tiers)},
            },
        )
        return Ranking(*result.one())
