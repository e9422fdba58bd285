"""Turns the text of a search into ranking tiers."""

import re
import unicodedata
from enum import StrEnum
from typing import NamedTuple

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


class Term(NamedTuple):
    """Matches a record with any of `lexemes`, or with a lexeme that has any of `prefixes`."""

    lexemes: tuple[str, ...] = ()
    prefixes: tuple[str, ...] = ()


# Matches a record that matches all of its terms.
Tier = tuple[Term, ...]


def format_tsquery(tier: Tier) -> str:
    alternatives = ([*term.lexemes, *(f"{prefix}:*" for prefix in term.prefixes)] for term in tier)
    return " & ".join(f"({' | '.join(lexemes)})" for lexemes in alternatives)


def parse_query(text: str, field: SearchField) -> list[Tier]:
    """Return the tiers in rank order, or none if `text` has nothing that `field` can match.

    Each tier contains the ones before it, so the last is the whole result.
    """
    if field in (SearchField.ALL, SearchField.ISBN) and (isbn := parse_isbn(text)):
        return [(Term(lexemes=(build_isbn_lexeme(isbn),)),)]
    words = split_words(fold_text(text))
    if field is SearchField.ISBN or not words:
        return []

    fields = WORD_FIELDS[field]
    tiers: list[Tier] = []
    if TITLE_WORD in fields:
        title = (build_title_lexeme(words),)
        tiers += [
            (Term(lexemes=title),),
            (Term(prefixes=title),),
            match_words(words, (TITLE_WORD,)),
        ]
    tiers += [match_words(words, fields), match_unfinished_words(words, fields)]
    return list(dict.fromkeys(tiers))


def parse_isbn(text: str) -> str | None:
    characters = "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).lower()))
    match = ISBN_PATTERN.fullmatch(characters)
    return match[1] if match else None


def match_words(words: list[str], fields: tuple[str, ...]) -> Tier:
    tokens = [
        token
        for word in words
        for token in (split_bigrams(word) if is_unsegmented(word) else [word])
    ]
    return tuple(Term(list_lexemes(token, fields)) for token in dict.fromkeys(tokens))


def match_unfinished_words(words: list[str], fields: tuple[str, ...]) -> Tier:
    """Match `words` with the last one taken as the beginning of a word."""
    *finished_words, last_word = words
    if is_unsegmented(last_word):
        return match_words(words, fields)
    if len(last_word) >= MIN_STEM_LENGTH and last_word not in UNSELECTIVE_PREFIXES:
        prefixes = tuple(field + last_word for field in fields)
    elif finished_words and len(last_word) > 1 and TITLE_WORD in fields:
        # An unselective prefix still completes the beginning of a title: "data st".
        prefixes = (build_title_lexeme(words).removesuffix("_"),)
    else:
        return match_words(words, fields)
    lexemes = [
        lexeme for lexeme in list_lexemes(last_word, fields) if not lexeme.startswith(prefixes)
    ]
    return (*match_words(finished_words, fields), Term(tuple(lexemes), prefixes))


def list_lexemes(word: str, fields: tuple[str, ...]) -> tuple[str, ...]:
    forms = list_word_forms(word)
    # Names have no plural: Williams is not William.
    return tuple(
        field + form for field in fields for form in ([word] if field == AUTHOR_WORD else forms)
    )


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
