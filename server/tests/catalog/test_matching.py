import unicodedata

import pytest

from tests.factories.catalog import create_item


@pytest.mark.parametrize("field", ["all", "isbn"])
@pytest.mark.parametrize(
    "query", ["0-8065-1328-4", "9780806513287", "ISBN 978 0 8065 1328 7", "043942089x"]
)
async def test_search_finds_any_isbn_of_a_record_in_either_form(
    session, search_titles, query, field
):
    await create_item(session, "Expected", isbns=["043942089X", "0806513284"])
    await create_item(session, "Other", isbns=["9780521631242"])

    assert await search_titles(query, field=field) == ["Expected"]


@pytest.mark.parametrize("form", ["NFC", "NFD"])
@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Frühwirth", "fruhwirth"),
        ("Fruhwirth", "Frühwirth"),
        ("Stanisław Lem", "stanislaw"),
        ("Chopin's letters", "Chopin’s"),
        ("Chopin’s letters", "chopin"),
        ("O'Brien", "obrien"),
        ("L'étranger", "etranger"),
        ("Die Straße", "STRASSE"),
        ("Hanʼguk munhak", "hanguk"),
        ("Hanʼguk munhak", "han'guk"),
        ("Istorii︠a︡ Rossii", "istoriia"),
        ("Война и мир", "ВОЙНА"),
        ("בְּרֵאשִׁית", "בראשית"),
        ("हिन्दी साहित्य", "साहित्य"),
        ("ＳＱＬ入門", "sql"),
        ("한국 문학", "문학"),
    ],
)
async def test_search_ignores_case_accents_and_unicode_form(
    session, search_titles, title, query, form
):
    stored_title = unicodedata.normalize(form, title)
    await create_item(session, stored_title)

    assert await search_titles(query) == [stored_title]


@pytest.mark.parametrize("language", ["C++", "C#"])
async def test_search_distinguishes_language_symbols(session, search_titles, language):
    for name in ("C", "C++", "C#"):
        await create_item(session, f"The {name} Programming Language")

    assert await search_titles(language) == [f"The {language} Programming Language"]


@pytest.mark.parametrize("query", ["data structure", "data struc", "data st", "structures data"])
async def test_search_matches_singular_and_unfinished_words(session, search_titles, query):
    await create_item(session, "Data Structures")
    await create_item(session, "Data Mining")

    assert await search_titles(query) == ["Data Structures"]


@pytest.mark.parametrize(
    ("singular", "plural"),
    [("library", "libraries"), ("class", "classes"), ("movie", "movies"), ("war", "wars")],
)
async def test_search_treats_singular_and_plural_alike(session, search, singular, plural):
    await create_item(session, f"{singular} history")
    await create_item(session, f"{plural} history")

    assert (await search(f"{singular} history"))["totalCount"] == 2
    assert (await search(f"{plural} history"))["totalCount"] == 2


async def test_search_treats_ampersand_as_and(session, search_titles):
    await create_item(session, "War and Peace", year=2007)
    await create_item(session, "War & Peace", year=2016)

    assert await search_titles("war and peace") == ["War & Peace", "War and Peace"]
    assert await search_titles("war & peace") == ["War & Peace", "War and Peace"]


async def test_search_matches_words_across_fields(session, search_titles):
    await create_item(session, "The Art of Computer Programming", authors=["Donald E. Knuth"])
    await create_item(session, "The Art of Unix Programming", authors=["Eric S. Raymond"])

    assert await search_titles("knuth art programming") == ["The Art of Computer Programming"]


@pytest.mark.parametrize(
    ("field", "expected_titles"),
    [("title", ["Darwin"]), ("author", ["By him"]), ("subject", ["About him"]), ("isbn", [])],
)
async def test_search_looks_only_in_the_chosen_field(
    session, search_titles, field, expected_titles
):
    await create_item(session, "Darwin")
    await create_item(session, "By him", authors=["Darwin, Charles"])
    await create_item(session, "About him", subjects=["Darwin, Charles"])

    assert await search_titles("darwin", field=field) == expected_titles


@pytest.mark.parametrize("title", ["쉽게 배우는 자료구조", "쉽게 배우는 자료 구조"])
@pytest.mark.parametrize("query", ["구조", "자료구조", "자료 구조", "쉽 구조"])
async def test_search_matches_korean_regardless_of_spacing(session, search_titles, title, query):
    await create_item(session, title)
    await create_item(session, "조선 구비 자료")

    assert await search_titles(query) == [title]


async def test_search_matches_original_script_fields(session, search):
    await create_item(
        session, "Noruwei no mori", original_title="ノルウェイの森", original_authors=["村上春樹"]
    )

    results = await search("村上 ノルウェイ")

    assert [item["originalTitle"] for item in results["items"]] == ["ノルウェイの森"]


@pytest.mark.parametrize(
    "query", ["Can You Forgive Her?", '"can you forgive', "forgive\0her", "!forgive | her:*\\"]
)
async def test_search_treats_punctuation_as_text(session, search_titles, query):
    await create_item(session, "Can You Forgive Her?")
    await create_item(session, "Her Story")

    assert await search_titles(query) == ["Can You Forgive Her?"]


@pytest.mark.parametrize("query", ["%%", "__", "''", "  ", "\0\0", ":*", "++", "📚📚"])
async def test_search_without_words_finds_nothing(session, search_titles, query):
    await create_item(session)

    assert await search_titles(query) == []
