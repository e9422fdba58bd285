import pytest

from carrel.catalog.records import CopyRecord
from carrel.catalog.upsert import upsert_copies, upsert_records
from tests.factories.catalog import build_record, create_item

# One record for each tier, with the older records in the higher tiers.
TIER_RECORDS = [
    {"title": "Art", "year": 1950},
    {"title": "Art and Illusion", "year": 1960},
    {"title": "The Story of Art", "year": 1970},
    {"title": "Ways of Seeing", "year": 1980, "subjects": ["Art"]},
    {"title": "Artificial Intelligence", "year": 1990},
]


async def create_records(session, records):
    await upsert_records(session, records)
    await session.commit()


async def list_all_ids(search, query, **parameters):
    item_ids = []
    for page in range(1, 51):
        results = await search(query, page=page, **parameters)
        item_ids += [int(item["id"]) for item in results["items"]]
        if not results["hasNextPage"]:
            return item_ids
    raise AssertionError("page 50 has hasNextPage=true")


@pytest.mark.parametrize("extra_count", [0, 1200], ids=["few matches", "many matches"])
async def test_search_ranks_by_tier_before_year(session, search_titles, extra_count):
    extra_records = [build_record("Artists", year=1900) for _ in range(extra_count)]
    await create_records(session, extra_records + [build_record(**row) for row in TIER_RECORDS])

    assert (await search_titles("art"))[:5] == [row["title"] for row in TIER_RECORDS]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("It", "It"),
        ("It", "It: a novel"),
        ("To be or not to be", "To Be or Not to Be"),
        ("hobbit", "The Hobbit"),
        ("자료 구조", "자료구조"),
    ],
)
async def test_search_ranks_exact_title_first(session, search_titles, query, title):
    await create_item(session, f"{query} explained", year=2020)
    await create_item(session, title, year=1986)

    assert await search_titles(query) == [title, f"{query} explained"]


async def test_search_ranks_newest_first_and_undated_last(session, search):
    for year in (1990, None, 2020):
        await create_item(session, "Calculus", year=year)

    assert [item["year"] for item in (await search("calculus"))["items"]] == [2020, 1990, None]


@pytest.mark.parametrize("record_count", [45, 1000, 1300])
async def test_pages_have_no_gaps_or_repeats(session, search, record_count):
    titles = ["History", "History of Rome", "A short history"]
    await create_records(
        session,
        [build_record(titles[index % 3], year=2000 + index % 7) for index in range(record_count)],
    )

    item_ids = await list_all_ids(search, "history")

    assert len(item_ids) == len(set(item_ids)) == min(record_count, 1000)


async def test_search_finds_many_matches_that_are_all_old(session, search):
    newer_records = [build_record("Physics", year=2020) for _ in range(1000)]
    old_records = [build_record("Alchemy notes", year=500 + index) for index in range(1100)]
    await create_records(session, newer_records + old_records)

    results = await search("alchemy")

    assert [item["year"] for item in results["items"]] == list(range(1599, 1579, -1))


@pytest.mark.parametrize(("record_count", "is_capped"), [(1000, False), (1001, True)])
async def test_count_stops_at_one_thousand(session, search, record_count, is_capped):
    await create_records(session, [build_record("History") for _ in range(record_count)])

    results = await search("history")

    assert (results["totalCount"], results["isCountCapped"]) == (1000, is_capped)


@pytest.mark.parametrize("record_count", [40, 2400])
async def test_available_only_filters_results_and_count(session, search, record_count):
    records = [build_record("History") for _ in range(record_count)]
    await upsert_records(session, records)
    await upsert_copies(
        session,
        [
            CopyRecord(record.record_id, str(index), status=("available", "onLoan")[index % 2])
            for index, record in enumerate(records)
        ],
    )
    await session.commit()

    results = await search("history", availableOnly=True)

    assert results["totalCount"] == min(record_count // 2, 1000)
    assert [item["availability"]["availableCount"] for item in results["items"]] == [1] * 20


async def test_page_past_the_end_is_empty(session, search):
    await create_item(session, "Calculus")

    results = await search("calculus", page=2)

    assert (results["items"], results["totalCount"], results["hasNextPage"]) == ([], 1, False)


@pytest.mark.parametrize(
    "parameters", [{"q": "a"}, {"q": "a" * 101}, {"page": 0}, {"page": 51}, {"field": "year"}]
)
async def test_search_rejects_parameters_past_their_limits(client, parameters):
    response = await client.get("/catalog", params={"q": "history"} | parameters)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
