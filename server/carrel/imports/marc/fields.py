"""Reads display text from MARC fields."""

import re
from collections.abc import Iterable, Mapping

from pymarc import Field, Record

from carrel.imports.text import clean_text

FieldsByTag = Mapping[str, list[Field]]

TRAILING_PUNCTUATION = " /:;,=،؛"
# An initial, an ellipsis or an abbreviation, whose period is part of the text.
FINAL_PERIOD_PATTERN = re.compile(
    r"(?:(?<![^\s.-])[^\W\d_]|\.\.|\b(?:Jr|Sr|Inc|Ltd|Co|Corp|Bros|Dept|etc|ed|rev))\.$"
)
FINAL_PERIOD_CONTEXT_LENGTH = 6


def group_fields(record: Record) -> dict[str, list[Field]]:
    fields: dict[str, list[Field]] = {}
    for field in record.fields:
        fields.setdefault(field.tag, []).append(field)
    return fields


def list_fields(fields: FieldsByTag, *tags: str) -> list[Field]:
    return [field for tag in tags if tag in fields for field in fields[tag]]


def get_control_value(fields: FieldsByTag, tag: str) -> str:
    return (fields[tag][0].data or "") if tag in fields else ""


def strip_punctuation(text: str) -> str:
    """Remove the cataloging punctuation that ends a subfield."""
    text = text.rstrip(TRAILING_PUNCTUATION)
    if text.endswith(".") and not FINAL_PERIOD_PATTERN.search(
        text, max(len(text) - FINAL_PERIOD_CONTEXT_LENGTH, 0)
    ):
        return text[:-1].rstrip(TRAILING_PUNCTUATION)
    return text


def join_subfields(field: Field, codes: str, separator: str = " ") -> str:
    values = [value for code, value in field.subfields if code in codes]
    return clean_text(separator.join(values)) if values else ""


def format_subfields(field: Field, codes: str) -> str:
    return strip_punctuation(join_subfields(field, codes))


def format_parts(field: Field, separators: Mapping[str, str]) -> str:
    """Join the subfields named in `separators`, each after its separator instead of its own."""
    text = ""
    for code, value in field.subfields:
        if code in separators and (part := strip_punctuation(clean_text(value))):
            text = f"{text}{separators[code]}{part}" if text else part
    return text


def format_first(fields: Iterable[Field], codes: str) -> str:
    """Return the text of the first of `fields` that has any."""
    for field in fields:
        if text := format_subfields(field, codes):
            return text
    return ""
