"""Text normalization, shared by records and queries."""

import re
import unicodedata

MAX_WORD_LENGTH = 64

# Scripts written without reliable spaces: Thai, Lao, kana, Han and Hangul.
UNSEGMENTED = (
    "\u0e01-\u0e4e\u0e81-\u0ece\u3005\u3041-\u3096\u30a1-\u30fa\u30fc"
    "\u3400-\u4dbf\u4e00-\u9fff\uac00-\ud7a3\U00020000-\U0003134f"
)
# `\w` omits the vowel signs of Indic scripts, which belong to the word.
INDIC = "\u0900-\u0963\u0971-\u0df3"

UNSEGMENTED_PATTERN = re.compile(f"[{UNSEGMENTED}]")
WORD_PATTERN = re.compile(
    rf"[{UNSEGMENTED}]+|(?:[^\W_{UNSEGMENTED}]|[{INDIC}]){{1,{MAX_WORD_LENGTH}}}(?:\+\+|#)?"
)
# The same words as WORD_PATTERN on ASCII text, several times faster.
ASCII_WORD_PATTERN = re.compile(rf"[a-z0-9]{{1,{MAX_WORD_LENGTH}}}(?:\+\+|#)?")

# Accents, Hebrew points, Arabic vowels and tatweel, ligature halves, soft hyphens, direction marks.
IGNORED_PATTERN = re.compile(
    "[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\ufe20-\ufe2f"
    "\u00ad\u200b-\u200f\u202a-\u202e]"
)
# Letters that Unicode does not decompose, and the apostrophes of typesetting and romanization.
REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "þ": "th", "æ": "ae", "œ": "oe"}
    | {"♯": "#"}
    | dict.fromkeys("‘’ʹʺʻʼʾʿ", "'")
)


def fold_text(text: str) -> str:
    """Remove the differences of case, accents and Unicode form, and spell `&` as `and`."""
    text = text.replace("&", " and ")
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    # Composing again restores Hangul syllables and voiced kana.
    return unicodedata.normalize("NFC", IGNORED_PATTERN.sub("", decomposed).translate(REPLACEMENTS))


def split_words(folded_text: str) -> list[str]:
    """Split the output of `fold_text`. A run of an unsegmented script is one word."""
    pattern = ASCII_WORD_PATTERN if folded_text.isascii() else WORD_PATTERN
    return pattern.findall(folded_text)


def is_unsegmented(word: str) -> bool:
    return UNSEGMENTED_PATTERN.match(word) is not None


def split_bigrams(word: str) -> list[str]:
    """Return the overlapping character pairs of `word`, or its only character."""
    return [word[index : index + 2] for index in range(max(len(word) - 1, 1))]
