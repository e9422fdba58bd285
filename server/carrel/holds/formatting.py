"""Dates and positions as members read them."""

from datetime import date

ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}


def format_short_date(value: date) -> str:
    """Format as `Wed 13 Jan`."""
    return f"{value:%a} {value.day} {value:%b}"


def format_long_date(value: date) -> str:
    """Format as `12 March`."""
    return f"{value.day} {value:%B}"


def format_ordinal(number: int) -> str:
    if number % 100 in (11, 12, 13):
        return f"{number}th"
    return f"{number}{ORDINAL_SUFFIXES.get(number % 10, 'th')}"
