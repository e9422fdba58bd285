"""With statistics, search takes shortcuts. None of them may change a result."""

import pytest
from sqlalchemy import text

from carrel.catalog.matches import MatchReader
from carrel.catalog.query import SearchField, parse_query
from carrel.catalog.ranking import COUNT_LIMIT, rank_matches
from carrel.catalog.upsert import upsert_records
from carrel.catalog.withdrawal import withdraw_records
from tests.factories.catalog import build_record

RECORD_COUNT = 3600


def build_title(index):
    words = ["Histories", "history of", "the history", "Historical"][index % 4].split()
    words += ["art"] * (index % 3 == 0) + ["rome"] * (index % 7 == 0)
    return " ".join(words + ["zebra"] * (index % 400 == 0))


@pytest.fixture
async def records(session):
    """The transaction is never committed, so the statistics do not outlive the test."""
    records = [
        build_record(build_title(index), year=1900 + index * 37 % 120, subjects=["History"])
        for index in range(RECORD_COUNT)
    ]
    await upsert_records(session, records)
    await (await session.connection()).execute(text("ANALYZE catalog_items"))
    return records


async def test_ranking_equals_a_sort_of_all_matches(session, records):
    connection = await session.connection()
    queries = ["history", "hist", "history of", "art history", "rome hist", "zebra hist", "the art"]

    for query in queries:
        tiers = parse_query(query, SearchField.ALL)
        for limit in (20, 1000):
            expected = await MatchReader(connection, False).read_index(
                tiers, tiers[-1], limit, None
            )

            ranking = await rank_matches(connection, tiers, limit, available_only=False)

            assert ranking.item_ids == expected.item_ids, query
            assert ranking.match_count == min(expected.match_count, COUNT_LIMIT), query


async def test_count_is_exact_when_statistics_outlive_the_matches(session, records):
    await withdraw_records(session, [record.record_id for record in records[5:]])
    tiers = parse_query("history", SearchField.ALL)

    ranking = await rank_matches(await session.connection(), tiers, 20, available_only=False)

    assert ranking.match_count == 5


async def test_sample_counts_only_pages_with_a_match(session, records):
    reader = MatchReader(await session.connection(), available_only=False)
    tiers = parse_query("zebra", SearchField.ALL)

    assert await reader.count_sampled_pages(tiers[-1], percent=100) == RECORD_COUNT // 400
