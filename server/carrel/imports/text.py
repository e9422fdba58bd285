"""Cleans imported text for storage."""

import re
import unicodedata

# Keys are indexed, and PostgreSQL limits the size of an index entry.
MAX_KEY_LENGTH = 200

# Control characters other than whitespace, zero-width spaces and direction marks.
INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)


def clean_text(text: str) -> str:
    """Compose accents, drop invisible characters and collapse whitespace."""
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
        # Few fonts have the two ligature halves of MARC-8. U+0361 is the whole ligature.
        text = text.replace("\ufe20", "\u0361").replace("\ufe21", "")
    return " ".join(text.split())
