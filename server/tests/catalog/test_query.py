import re

from hypothesis import given
from hypothesis import strategies as st

from carrel.catalog.lexemes import build_search_document
from carrel.catalog.query import SearchField, parse_query
from carrel.catalog.text import ASCII_WORD_PATTERN, WORD_PATTERN
from tests.factories.catalog import build_record


@given(st.text())
def test_lexemes_contain_no_tsvector_syntax(title):
    vector = build_search_document(build_record(title)).vector

    assert not re.search(r"""['":\\&|!()<*\0]|[^\S ]""", vector)


@given(st.text(min_size=2, max_size=100))
def test_title_is_an_exact_match_for_its_own_record(title):
    tiers = parse_query(title, SearchField.TITLE)
    lexemes = build_search_document(build_record(title)).vector.split(" ")

    assert not tiers or tiers[0][0].lexemes[0] in lexemes


@given(st.text(st.characters(codec="ascii")).map(str.lower))
def test_both_word_patterns_agree_on_ascii_text(text):
    assert ASCII_WORD_PATTERN.findall(text) == WORD_PATTERN.findall(text)
