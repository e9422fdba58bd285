"""How common a search term is, from the statistics that ANALYZE keeps on `search_vector`."""

import time
from bisect import bisect_left
from collections.abc import Iterable
from dataclasses import dataclass
from math import prod

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from carrel.catalog.query import Term

CACHE_KEY = "lexeme_statistics"
CACHE_SECONDS = 60
LAST_CHARACTER = "\U0010ffff"

SELECT_STATISTICS = text("""
    SELECT reltuples, most_common_elems::text::text[], most_common_elem_freqs
    FROM pg_class
    LEFT JOIN pg_stats ON schemaname = relnamespace::regnamespace::text
        AND tablename = 'catalog_items' AND attname = 'search_vector'
    WHERE pg_class.oid = 'catalog_items'::regclass
""")


@dataclass(frozen=True)
class LexemeStatistics:
    """A share is a fraction of all records. Only the commonest 1,000 lexemes have a known one."""

    record_count: int
    shares: dict[str, float]
    sorted_lexemes: list[str]
    # No lexeme outside `shares` is commoner than this.
    max_unknown_share: float
    loaded_at: float

    def list_known_shares(self, term: Term) -> list[float]:
        lexemes = [lexeme for lexeme in term.lexemes if lexeme in self.shares]
        for prefix in term.prefixes:
            start = bisect_left(self.sorted_lexemes, prefix)
            end = bisect_left(self.sorted_lexemes, prefix + LAST_CHARACTER)
            lexemes += self.sorted_lexemes[start:end]
        return [self.shares[lexeme] for lexeme in lexemes]

    def estimate_share(self, terms: Iterable[Term]) -> float:
        """Estimate the share that matches all `terms`, as if they were independent."""
        return prod(
            min(sum(self.list_known_shares(term)), 1) or self.max_unknown_share / 2
            for term in terms
        )

    def estimate_min_share(self, term: Term) -> float:
        return max(self.list_known_shares(term), default=0)

    def estimate_max_share(self, term: Term) -> float:
        # A prefix can cover any number of rare lexemes.
        if term.prefixes:
            return 1
        return sum(self.list_known_shares(term)) + self.max_unknown_share


async def get_statistics(connection: AsyncConnection) -> LexemeStatistics:
    """Each pooled connection keeps its own copy."""
    statistics: LexemeStatistics | None = connection.info.get(CACHE_KEY)
    if statistics is None or time.monotonic() - statistics.loaded_at > CACHE_SECONDS:
        statistics = connection.info[CACHE_KEY] = await load_statistics(connection)
    return statistics


async def load_statistics(connection: AsyncConnection) -> LexemeStatistics:
    record_count, lexemes, frequencies = (await connection.execute(SELECT_STATISTICS)).one()
    # Both are NULL until the first ANALYZE. The frequencies end with summary values.
    shares = dict(zip(lexemes or [], frequencies or [], strict=False))
    return LexemeStatistics(
        record_count=max(int(record_count), 1),
        shares=shares,
        sorted_lexemes=sorted(shares),
        max_unknown_share=min(shares.values(), default=0),
        loaded_at=time.monotonic(),
    )
