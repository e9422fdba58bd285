"""Turns the text of a search into one `tsquery` per ranking tier."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum

from carrel.catalog.lexemes import (
    AUTHOR_WORD,
    SUBJECT_WORD,
    TITLE_WORD,
    build_isbn_lexeme,
    build_title_lexeme,
)
from carrel.catalog.text import fold_text, is_unsegmented, split_bigrams, split_words


class SearchField(StrEnum):
    ALL = "all"
    TITLE = "title"
    AUTHOR = "author"
    ISBN = "isbn"
    SUBJECT = "subject"


WORD_FIELDS = {
    SearchField.ALL: (TITLE_WORD, AUTHOR_WORD, SUBJECT_WORD),
    SearchField.TITLE: (TITLE_WORD,),
    SearchField.AUTHOR: (AUTHOR_WORD,),
    SearchField.SUBJECT: (SUBJECT_WORD,),
}

MIN_STEM_LENGTH = 3
# A prefix match reads every posting of every word it covers, which for these is most of the index.
UNSELECTIVE_PREFIXES = frozenset({"the", "and", "for"})
SIBILANT_ENDINGS = ("s", "x", "z", "ch", "sh", "o")
ISBN_PATTERN = re.compile(r"(?:isbn(?:1[03])?)?(\d{9}[\dx]|97[89]\d{10})", re.ASCII)


@dataclass(frozen=True)
class SearchQuery:
    """`tiers` are in rank order. Each contains the ones before it, so the last is the result."""

    tiers: tuple[str, ...]

    @property
    def match(self) -> str:
        return self.tiers[-1]


def parse_query(text: str, field: SearchField) -> SearchQuery | None:
    """Return None if `text` contains nothing that `field` can match."""
    if field in (SearchField.ALL, SearchField.ISBN) and (isbn := parse_isbn(text)):
        return SearchQuery((build_isbn_lexeme(isbn),))
    words = split_words(fold_text(text))
    if field is SearchField.ISBN or not words:
        return None

    fields = WORD_FIELDS[field]
    tiers = []
    if TITLE_WORD in fields:
        title = build_title_lexeme(words)
        tiers += [title, f"{title}:*", match_words(words, (TITLE_WORD,))]
    tiers += [match_words(words, fields), match_unfinished_words(words, fields)]
    return SearchQuery(tuple(dict.fromkeys(tiers)))


def parse_isbn(text: str) -> str | None:
    characters = "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).lower()))
    match = ISBN_PATTERN.fullmatch(characters)
    return match[1] if match else None


def match_words(words: list[str], fields: tuple[str, ...]) -> str:
    terms = [
        term for word in words for term in (split_bigrams(word) if is_unsegmented(word) else [word])
    ]
    return " & ".join(match_term(term, fields) for term in dict.fromkeys(terms))


def match_term(term: str, fields: tuple[str, ...], *, is_prefix: bool = False) -> str:
    lexemes = [f"{field}{term}:*" for field in fields] if is_prefix else []
    for field in fields:
        # Names have no plural: Williams is not William.
        forms = [term] if field == AUTHOR_WORD else list_word_forms(term)
        lexemes += [field + form for form in forms if not (is_prefix and form.startswith(term))]
    return f"({' | '.join(lexemes)})"


def match_unfinished_words(words: list[str], fields: tuple[str, ...]) -> str:
    """Match `words` with the last one taken as the beginning of a word."""
    *finished_words, last_word = words
    if is_unsegmented(last_word):
        return match_words(words, fields)
    if len(last_word) >= MIN_STEM_LENGTH and last_word not in UNSELECTIVE_PREFIXES:
        prefix = match_term(last_word, fields, is_prefix=True)
        return f"{match_words(finished_words, fields)} & {prefix}" if finished_words else prefix
    if finished_words and len(last_word) > 1 and TITLE_WORD in fields:
        # An unselective prefix still completes the beginning of a title: "data st".
        return f"{match_words(words, fields)} | {build_title_lexeme(words).removesuffix('_')}:*"
    return match_words(words, fields)


def list_word_forms(word: str) -> list[str]:
    """Return `word` with its regular English singular or plural."""
    if len(word) < MIN_STEM_LENGTH or not (word.isascii() and word.isalpha()):
        return [word]
    forms = [word]
    if word.endswith("ies"):
        forms.append(word.removesuffix("ies") + "y")
    if word.endswith("es") and word.removesuffix("es").endswith(SIBILANT_ENDINGS):
        forms.append(word.removesuffix("es"))
    if word.endswith("s") and not word.endswith("ss"):
        forms.append(word.removesuffix("s"))
    if word.endswith(SIBILANT_ENDINGS) and not word.endswith("es"):
        forms.append(word + "es")
    if word.endswith("y"):
        forms.append(word.removesuffix("y") + "ies")
    if not word.endswith("s"):
        forms.append(word + "s")
    return [form for form in forms if len(form) >= MIN_STEM_LENGTH]
