"""Spelling corrections: the catalog's words that are one edit away from an unknown word."""

from collections.abc import Iterable
from itertools import islice, product
from string import ascii_lowercase

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

MIN_WORD_LENGTH = 3
MAX_WORD_LENGTH = 30
MAX_UNKNOWN_WORDS = 2
MAX_CORRECTIONS = 8

INSERT_WORDS = text("""
    INSERT INTO search_words SELECT unnest(CAST(:words AS text[])) ON CONFLICT DO NOTHING
""")
SELECT_WORDS = text("SELECT word FROM search_words WHERE word = ANY(CAST(:words AS text[]))")


def is_correctable(word: str) -> bool:
    return MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH and word.isalpha()


async def add_words(connection: AsyncConnection, words: Iterable[str]) -> None:
    # One insertion order for all writers prevents deadlocks.
    await connection.execute(INSERT_WORDS, {"words": sorted(filter(is_correctable, words))})


async def find_known_words(connection: AsyncConnection, words: list[str]) -> list[str]:
    known_words = set(await connection.scalars(SELECT_WORDS, {"words": words}))
    return [word for word in words if word in known_words]


def list_edits(word: str) -> list[str]:
    """Return the strings one edit away from `word`, the commonest kinds of typo first."""
    letters = ascii_lowercase if word.isascii() else sorted(set(word))
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    transpositions = [head + tail[1] + tail[0] + tail[2:] for head, tail in splits[:-2]]
    insertions = [head + letter + tail for head, tail in splits for letter in letters]
    deletions = [head + tail[1:] for head, tail in splits[:-1]]
    replacements = [head + letter + tail[1:] for head, tail in splits[:-1] for letter in letters]
    return list(dict.fromkeys(transpositions + insertions + deletions + replacements))


async def list_corrections(connection: AsyncConnection, words: list[str]) -> list[str]:
    """Return queries in which each unknown word of `words` is replaced by a known one."""
    correctable_words = [word for word in words if is_correctable(word)]
    unknown_words = set(correctable_words) - set(
        await find_known_words(connection, correctable_words)
    )
    if not 1 <= len(unknown_words) <= MAX_UNKNOWN_WORDS:
        return []
    replacements = {
        word: await find_known_words(connection, list_edits(word)) for word in unknown_words
    }
    combinations = product(*(replacements.get(word) or [word] for word in words))
    return [" ".join(combination) for combination in islice(combinations, MAX_CORRECTIONS)]
