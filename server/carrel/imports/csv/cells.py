"""Column types. A `ValueError`'s text completes a sentence that starts with the cell's value."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from stdnum import isbn

from carrel.imports.text import MAX_KEY_LENGTH

VALUE_SEPARATOR_PATTERN = re.compile(r"[|;]")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+|\d[.,]\d+E\d+", re.IGNORECASE)
# How exports keep a spreadsheet from reading digits as a number: ="007" and '007.
TEXT_GUARD_PATTERN = re.compile(r"""="(.*)"|'(\d+)""")
ZERO_DECIMALS_PATTERN = re.compile(r"(\d+)[.,]00?")
GROUPED_DIGITS_PATTERN = re.compile(r"[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*")
PLACEHOLDER_PATTERN = re.compile(r"n/a|nan|inf|null|none|[-–—?]+|#[a-z/0]+[!?]?", re.IGNORECASE)
ISBN_QUALIFIER_PATTERN = re.compile(r"^ISBN(?:-1[03])?:?|\(.*\)", re.IGNORECASE)

SCIENTIFIC_NOTATION_ADVICE = (
    "a spreadsheet rounded it. Format the column as text and enter it again"
)
TRUE_WORDS = frozenset({"yes", "y", "true", "t", "1", "x", "✓", "closed"})
FALSE_WORDS = frozenset({"no", "n", "false", "f", "0", "open"})


def split_values(cell: str) -> list[str]:
    values = (value.strip() for value in VALUE_SEPARATOR_PATTERN.split(cell))
    return list(dict.fromkeys(filter(None, values)))


def remove_number_format(cell: str) -> str:
    """Undo a spreadsheet's display of digits. No column has fractions, so 1.234 is 1234."""
    cell = unicodedata.normalize("NFKC", cell)
    if GROUPED_DIGITS_PATTERN.fullmatch(cell):
        return "".join(filter(str.isdigit, cell))
    match = TEXT_GUARD_PATTERN.fullmatch(cell) or ZERO_DECIMALS_PATTERN.fullmatch(cell)
    return "".join(match.groups("")) if match else cell


def parse_identifier(cell: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(cell):
        raise ValueError(f"has lost its digits: {SCIENTIFIC_NOTATION_ADVICE}")
    if PLACEHOLDER_PATTERN.fullmatch(cell):
        raise ValueError("is not an identifier. Enter one, or leave the cell blank")
    return remove_number_format(cell)


def parse_integer(cell: str) -> int:
    digits = remove_number_format(cell)
    if not digits.isdecimal():
        raise ValueError("is not a whole number")
    return int(digits)


def parse_boolean(cell: str) -> bool:
    if cell.casefold() not in TRUE_WORDS | FALSE_WORDS:
        raise ValueError("is neither yes nor no")
    return cell.casefold() in TRUE_WORDS


def parse_isbn(value: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(value):
        raise ValueError(f"is not an ISBN: {SCIENTIFIC_NOTATION_ADVICE}")
    number = isbn.compact(ISBN_QUALIFIER_PATTERN.sub("", remove_number_format(value)))
    # A spreadsheet drops up to two leading zeros of an ISBN-10.
    number = number.zfill(10) if len(number) >= 8 else number
    if not isbn.is_valid(number):
        raise ValueError("is not an ISBN: its length or check digit is wrong")
    return number


Name = Annotated[str, Field(max_length=MAX_KEY_LENGTH)]
Identifier = Annotated[
    str, Field(min_length=1, max_length=MAX_KEY_LENGTH), BeforeValidator(parse_identifier)
]
Integer = Annotated[int, BeforeValidator(parse_integer)]
Boolean = Annotated[bool, BeforeValidator(parse_boolean)]
Values = Annotated[list[str], BeforeValidator(split_values)]
Isbns = Annotated[list[Annotated[str, AfterValidator(parse_isbn)]], BeforeValidator(split_values)]
