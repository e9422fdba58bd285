"""The SQL that reads matches: by sample, by scan or by index.

Each `tsquery` and limit is passed as a subquery, which hides its value from the planner. The plan
is then the same for every search, and `ranking` chooses between the statements.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncConnection

from carrel.catalog.query import Tier, format_tsquery

# A scan starts only if a trial scan, sized to find this many matches, finds half of them.
TRIAL_MATCH_COUNT = 4
MAX_SAMPLED_MATCHES = 500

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


@cache
def build_sample_statement(available_only: bool) -> TextClause:
    # A ctid is (page, row).
    return text(f"""
        SELECT count(DISTINCT (ctid::text::point)[0]) FROM (
            SELECT ctid FROM catalog_items AS item TABLESAMPLE SYSTEM (:percent) REPEATABLE (0)
            WHERE {build_filter(available_only)} LIMIT {MAX_SAMPLED_MATCHES}
        ) AS matches
    """)


@cache
def build_newest_statement(available_only: bool) -> TextClause:
    def build_scan(row_limit: str, match_limit: str) -> str:
        return f"""ARRAY(
            SELECT id FROM (
                SELECT id, year, search_vector FROM catalog_items
                ORDER BY {NEWEST_FIRST} LIMIT {hide_parameter(row_limit)}
            ) AS item
            WHERE {build_filter(available_only)}
            ORDER BY {NEWEST_FIRST} LIMIT {hide_parameter(match_limit)}
        )"""

    return text(f"""
        SELECT {build_scan("scan_rows", "limit")}
        WHERE cardinality({build_scan("trial_rows", "trial_limit")}) = :trial_limit
    """)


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

    async def count_sampled_pages(self, tier: Tier, percent: float) -> int:
        """Count the pages that have a match, in a random `percent` of the table's pages."""
        result = await self.connection.execute(
            build_sample_statement(self.available_only),
            {"match": format_tsquery(tier), "percent": percent},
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
                "trial_limit": TRIAL_MATCH_COUNT // 2,
                "trial_rows": TRIAL_MATCH_COUNT * scan_rows // limit,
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
