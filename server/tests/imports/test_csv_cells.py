from datetime import time

import pytest

from carrel.imports.csv.cells import parse_identifier, parse_isbn
from carrel.imports.csv.dates import parse_time


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("00123", "00123"),
        ('="00123"', "00123"),
        ("'00123", "00123"),
        ("123.0", "123"),
        ("31,234,000", "31234000"),
        ("31 234 000", "31234000"),
        ("１２３", "123"),
        ("12E4", "12E4"),
    ],
)
def test_identifier_loses_only_spreadsheet_formatting(cell, expected):
    assert parse_identifier(cell) == expected


@pytest.mark.parametrize("cell", ["3.12E+13", "3,12E+13", "#N/A", "n/a", "-"])
def test_identifier_rejects_rounded_numbers_and_placeholders(cell):
    with pytest.raises(ValueError, match=r"lost its digits|not an identifier"):
        parse_identifier(cell)


@pytest.mark.parametrize("cell", ["0-8065-1328-4", "806513284", "ISBN 0806513284 (pbk.)"])
def test_isbn_accepts_common_spellings(cell):
    assert parse_isbn(cell) == "0806513284"


def test_isbn_rejects_a_wrong_check_digit():
    with pytest.raises(ValueError, match="check digit"):
        parse_isbn("0806513285")


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("9:00", time(9)),
        ("09:30:00", time(9, 30)),
        ("9pm", time(21)),
        ("12:00 AM", time(0)),
        ("12:15 PM", time(12, 15)),
        ("24:00", time(0)),
    ],
)
def test_time_accepts_both_clocks(cell, expected):
    assert parse_time(cell) == expected


@pytest.mark.parametrize("cell", ["9", "0.375", "24:30", "9:60", "13:00 PM"])
def test_time_rejects_ambiguous_and_impossible_values(cell):
    with pytest.raises(ValueError, match="not a time"):
        parse_time(cell)
