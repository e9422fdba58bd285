"""Date and time column types. Values without an offset are in the library's time zone."""

import re
from datetime import UTC, date, datetime, time
from typing import Annotated

from dateutil import parser
from pydantic import BeforeValidator, ValidationInfo

from carrel.imports.job import ImportJob
from carrel.imports.options import DateOrder

YEAR_RANGE = range(1900, 2100)
DATE_ADVICE = "Write it like 2027-03-25"

# Year first; day and month as numbers; the month as a word. Each has all three parts, because
# dateutil fills a missing one from today's date.
YEAR_FIRST_PATTERN = re.compile(r"\d{4}([-/.] ?)\d\d?\1\d\d?(?!\d)|\d{8}(?!\d)")
NUMERIC_PATTERN = re.compile(r"(\d\d?)([-/.] ?)(\d\d?)\2(?:\d{4}|\d\d)(?!\d)")
NAMED_MONTH_PATTERN = re.compile(
    r"(?:[a-z]+,? )?(?:\d\d?[a-z.]{0,2}[ -][a-z]{3,}\.?|[a-z]{3,}\.? \d\d?[a-z]{0,2}),?[ -]"
    r"(?:\d{4}|\d\d)(?![\d:])",
    re.IGNORECASE,
)
TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?::(?P<minute>\d\d)(?::00)?)? ?(?:(?P<meridiem>[ap])\.?m\.?)?", re.IGNORECASE
)


def resolve_offset(name: str | None, offset_seconds: int | None) -> int | None:
    if name and offset_seconds is None:
        raise ValueError(f"time zone abbreviation {name} is ambiguous")
    return offset_seconds


def is_day_first(cell: str, date_order: DateOrder | None) -> bool:
    if YEAR_FIRST_PATTERN.match(cell) or NAMED_MONTH_PATTERN.match(cell):
        return False
    match = NUMERIC_PATTERN.match(cell)
    if match is None:
        raise ValueError(f"is not a date. {DATE_ADVICE}")
    first, second = int(match[1]), int(match[3])
    if date_order is None:
        if first != second and max(first, second) <= 12:
            raise ValueError(
                f"can be read with the day or the month first. {DATE_ADVICE}, "
                "or choose the date order"
            )
        return first > 12
    if (second if date_order is DateOrder.DAY_FIRST else first) > 12:
        raise ValueError(f"is not a {date_order} date")
    return date_order is DateOrder.DAY_FIRST


def parse_local_datetime(cell: str, job: ImportJob) -> datetime:
    day_first = is_day_first(cell, job.options.date_order)
    try:
        value = parser.parse(cell, dayfirst=day_first, tzinfos=resolve_offset)
        local_value = (
            value.astimezone(job.time_zone) if value.tzinfo else value.replace(tzinfo=job.time_zone)
        )
    except (ValueError, OverflowError) as error:
        raise ValueError(f"is not a valid date or time. {DATE_ADVICE} 14:30") from error
    if local_value.year not in YEAR_RANGE:
        raise ValueError(f"has an implausible year. {DATE_ADVICE}")
    return local_value


def parse_instant(cell: str, info: ValidationInfo[ImportJob]) -> datetime:
    return parse_local_datetime(cell, info.context).astimezone(UTC)


def parse_date(cell: str, info: ValidationInfo[ImportJob]) -> date:
    return parse_local_datetime(cell, info.context).date()


def parse_time(cell: str) -> time:
    match = TIME_PATTERN.fullmatch(cell)
    if match and (match["minute"] or match["meridiem"]):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["meridiem"] and 1 <= hour <= 12 and minute < 60:
            return time(hour % 12 + (12 if match["meridiem"].lower() == "p" else 0), minute)
        if not match["meridiem"] and (hour, minute) <= (24, 0) and minute < 60:
            return time(hour % 24, minute)
    raise ValueError("is not a time. Write it like 09:00 or 9:00 PM")


Instant = Annotated[datetime, BeforeValidator(parse_instant)]
CalendarDate = Annotated[date, BeforeValidator(parse_date)]
TimeOfDay = Annotated[time, BeforeValidator(parse_time)]
