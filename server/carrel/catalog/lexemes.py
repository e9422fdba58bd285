"""The lexemes of a record's `search_vector`.

A lexeme is a capital letter that names the field, followed by normalized text. It contains no
space, quote, colon or backslash, so it needs no escaping in a `tsvector` or `tsquery`.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from carrel.catalog.records import CatalogRecord
from carrel.catalog.text import (
    UNSEGMENTED,
    fold_text,
    is_unsegmented,
    split_bigrams,
    split_words,
)

TITLE_WORD = "T"
AUTHOR_WORD = "A"
SUBJECT_WORD = "S"
WHOLE_TITLE = "W"
ISBN = "I"

# These keep a vector below PostgreSQL's limits of 2 kB a lexeme and 1 MB in total.
MAX_TITLE_KEY_LENGTH = 120
MAX_FIELD_LENGTH = 10_000

SUBTITLE_SEPARATOR = ": "
LEADING_ARTICLES = frozenset({"the", "a", "an"})
CONTRACTION_PATTERN = re.compile(r"\w+(?:'\w+)+")
UNSEGMENTED_SPACE_PATTERN = re.compile(f"(?<=[{UNSEGMENTED}]) +(?=[{UNSEGMENTED}])")


@dataclass(slots=True)
class SearchDocument:
    vector: str
    words: list[str]


def build_search_document(record: CatalogRecord) -> SearchDocument:
    titles = [record.title, record.original_title] if record.original_title else [record.title]
    words_by_field = {
        TITLE_WORD: extract_words([*titles, *record.other_titles]),
        AUTHOR_WORD: extract_words([*record.authors, *record.original_authors]),
        SUBJECT_WORD: extract_words([*record.subjects, *record.other_subjects]),
    }
    lexemes = [field + word for field, words in words_by_field.items() for word in words]
    lexemes += [lexeme for title in titles for lexeme in build_title_lexemes(title)]
    lexemes += map(build_isbn_lexeme, record.isbns)
    all_words = [word for words in words_by_field.values() for word in words]
    return SearchDocument(" ".join(lexemes), all_words)


def extract_words(values: Iterable[str]) -> list[str]:
    text = fold_text("\n".join(values))[:MAX_FIELD_LENGTH]
    if "'" in text:
        # "O'Brien" is found by "brien" and by "obrien".
        text += "\n" + "\n".join(CONTRACTION_PATTERN.findall(text)).replace("'", "")
    if text.isascii():
        return split_words(text)

    # Spacing in unsegmented scripts varies by writer, so bigrams span spaces.
    words: list[str] = []
    for word in split_words(UNSEGMENTED_SPACE_PATTERN.sub("", text)):
        words += [*word, *split_bigrams(word)] if is_unsegmented(word) else [word]
    return words


def build_title_lexemes(title: str) -> list[str]:
    """Return the forms of an exact match: with and without the subtitle and the article."""
    main_title, separator, _ = title.partition(SUBTITLE_SEPARATOR)
    lexemes = []
    for form in (title, main_title) if separator else (title,):
        words = split_words(fold_text(form))
        lexemes.append(build_title_lexeme(words))
        if len(words) > 1 and words[0] in LEADING_ARTICLES:
            lexemes.append(build_title_lexeme(words[1:]))
    return lexemes


def build_title_lexeme(words: list[str]) -> str:
    """End each word with `_`, so that a prefix match on the lexeme stops at a word boundary."""
    key = "_".join(words)
    if not key.isascii():
        key = "_".join("_".join(word) if is_unsegmented(word) else word for word in words)
    return f"{WHOLE_TITLE}{key}_"[:MAX_TITLE_KEY_LENGTH]


def build_isbn_lexeme(isbn: str) -> str:
    """Drop the check digit, which is all that differs between an ISBN-10 and its ISBN-13."""
    return ISBN + (f"978{isbn[:9]}" if len(isbn) == 10 else isbn[:12])
