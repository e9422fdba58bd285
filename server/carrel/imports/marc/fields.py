"""MARC fields and their display text."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from pymarc import Record

from carrel.imports.text import clean_text

TRAILING_PUNCTUATION = " /:;,=،؛"
# An initial, an ellipsis or an abbreviation, whose period is part of the text.
FINAL_PERIOD_PATTERN = re.compile(
    r"(?:(?<![^\s.-])[^\W\d_]|\.\.|\b(?:Jr|Sr|Inc|Ltd|Co|Corp|Bros|Dept|etc|ed|rev))\.$"
)
FINAL_PERIOD_CONTEXT_LENGTH = 6


@dataclass(slots=True)
class Field:
    """Several times cheaper to create than pymarc's `Field`, which dominated an import's time."""

    # The value of a control field, or the indicators of a data field.
    data: str
    # Pairs of a code and its value.
    subfields: Sequence[tuple[str, str]]

    def get_value(self, subfield_code: str) -> str:
        """Return the first subfield with `subfield_code`, or an empty string."""
        for code, value in self.subfields:
            if code == subfield_code:
                return value
        return ""


FieldsByTag = Mapping[str, list[Field]]


@dataclass(slots=True)
class MarcRecord:
    leader: str
    fields: FieldsByTag


def group_fields(record: Record) -> FieldsByTag:
    fields: dict[str, list[Field]] = {}
    for field in record.fields:
        data = field.data or "".join(field.indicators or ())
        fields.setdefault(field.tag, []).append(Field(data, field.subfields))
    return fields


def list_fields(fields: FieldsByTag, *tags: str) -> list[Field]:
    return [field for tag in tags if tag in fields for field in fields[tag]]


def get_control_value(fields: FieldsByTag, tag: str) -> str:
    return fields[tag][0].data if tag in fields else ""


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
