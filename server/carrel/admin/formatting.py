"""Values as staff read them."""

from datetime import date, datetime, time

from carrel.holds.formatting import format_short_date
from carrel.models.room import DailyHours, SeatFeature

FEATURE_LABELS = {
    SeatFeature.POWER: "Power outlet",
    SeatFeature.WINDOW: "By the window",
    SeatFeature.ACCESSIBLE: "Accessible",
}


def shorten_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def format_count(count: int, noun: str, plural: str | None = None) -> str:
    return f"{count:,} {noun if count == 1 else plural or noun + 's'}"


def format_day(day: date, today: date) -> str:
    """Format as `Wed 13 Jan`, with the year unless it is that of `today`."""
    return format_short_date(day) + ("" if day.year == today.year else f" {day.year}")


def format_instant(instant: datetime, local_now: datetime) -> str:
    """Format as `today 09:41`, in the time zone of `local_now`."""
    local_instant = instant.astimezone(local_now.tzinfo)
    day, today = local_instant.date(), local_now.date()
    day_names = {-1: "yesterday", 0: "today", 1: "tomorrow"}
    return f"{day_names.get((day - today).days) or format_day(day, today)} {local_instant:%H:%M}"


def format_hours(hours: DailyHours | None) -> str:
    if hours is None:
        return "Closed"
    if hours.opens_at == hours.closes_at == time.min:
        return "Open 24 hours"
    suffix = " the next day" if time.min < hours.closes_at <= hours.opens_at else ""
    return f"{hours.opens_at:%H:%M} to {hours.closes_at:%H:%M}{suffix}"
