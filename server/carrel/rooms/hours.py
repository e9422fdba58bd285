"""Opening hours. A day's hours belong to the date on which they start."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from carrel.models.room import DailyHours, Room

ASSIGNMENT_DURATION = timedelta(hours=4)
ONE_DAY = timedelta(days=1)
# A room that stays open this long counts as open all day. No assignment reaches further.
CLOSING_LOOKAHEAD = timedelta(hours=24)
OPENING_LOOKAHEAD_DAYS = 366


class OpeningPeriod(NamedTuple):
    opens_at: datetime
    closes_at: datetime


class OpeningState(NamedTuple):
    is_open: bool
    # Set while the room is open and closes within CLOSING_LOOKAHEAD.
    next_closing_at: datetime | None = None
    # Set while the room is closed and opens within OPENING_LOOKAHEAD_DAYS.
    next_opening_at: datetime | None = None

    def cap_at_closing(self, instant: datetime) -> datetime:
        return min(instant, self.next_closing_at or instant)

    def calculate_booking_end(self, now: datetime) -> datetime | None:
        """Return the end of a booking made at `now`, or None while the room is closed."""
        # `now` is in UTC: local arithmetic is off by 1 h across a DST transition.
        return self.cap_at_closing(now + ASSIGNMENT_DURATION) if self.is_open else None


def get_daily_hours(room: Room, day: date) -> DailyHours | None:
    """Return the hours that start on `day`, or None if the room does not open."""
    if day in room.dated_hours:
        return room.dated_hours[day]
    return room.weekday_hours.get(day.weekday(), DailyHours(room.opens_at, room.closes_at))


def iterate_periods(room: Room, first_day: date, time_zone: ZoneInfo) -> Iterator[OpeningPeriod]:
    for offset in range(OPENING_LOOKAHEAD_DAYS):
        day = first_day + timedelta(days=offset)
        if hours := get_daily_hours(room, day):
            closing_day = day if hours.closes_at > hours.opens_at else day + ONE_DAY
            yield OpeningPeriod(
                datetime.combine(day, hours.opens_at, time_zone).astimezone(UTC),
                datetime.combine(closing_day, hours.closes_at, time_zone).astimezone(UTC),
            )


def calculate_opening_state(room: Room, now: datetime, time_zone: ZoneInfo) -> OpeningState:
    yesterday = now.astimezone(time_zone).date() - ONE_DAY
    # Extended by each period that starts before the previous one has ended.
    open_until = now
    next_opening_at = None
    for period in iterate_periods(room, yesterday, time_zone):
        if period.opens_at > open_until:
            next_opening_at = period.opens_at
            break
        open_until = max(open_until, period.closes_at)
        if open_until - now >= CLOSING_LOOKAHEAD:
            return OpeningState(is_open=True)
    if open_until > now:
        return OpeningState(is_open=True, next_closing_at=open_until)
    return OpeningState(is_open=False, next_opening_at=next_opening_at)
