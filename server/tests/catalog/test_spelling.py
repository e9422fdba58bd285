import pytest

from tests.factories.catalog import create_item


@pytest.mark.parametrize("query", ["algoritms", "algorihtms", "algorrithms", "Algorythms"])
async def test_search_suggests_the_word_one_edit_away(session, search, query):
    await create_item(session, "Introduction to Algorithms")

    results = await search(query)

    assert (results["items"], results["suggestion"]) == ([], "algorithms")


async def test_suggestion_corrects_two_words_and_keeps_the_rest(session, search):
    await create_item(session, "Introduction to Algorithms")

    results = await search("introdution to algoritms")

    assert results["suggestion"] == "introduction to algorithms"


async def test_suggestion_prefers_the_word_with_more_matches(session, search):
    for title in ("Hose repair", "House design", "House prices"):
        await create_item(session, title)

    assert (await search("hoise"))["suggestion"] == "house"


async def test_suggestion_is_omitted_when_it_finds_nothing_in_the_field(session, search):
    await create_item(session, "Introduction to Algorithms")

    assert (await search("algoritms", field="author"))["suggestion"] is None


async def test_suggestion_is_omitted_when_the_query_matches(session, search):
    await create_item(session, "Colour")
    await create_item(session, "Color")

    assert (await search("colour"))["suggestion"] is None
