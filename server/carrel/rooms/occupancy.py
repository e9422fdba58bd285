"""Usual occupancy by weekday and hour, from daily summaries of the assignments."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.models.assignment import SeatAssignment, build_deadline_expression
from carrel.models.room import DailyOccupancy, Seat
from carrel.rooms.hours import ONE_DAY
from carrel.rooms.schemas import HourOccupancy, OccupancyResponse

HISTORY_DURATION = timedelta(weeks=8)
HOURS = range(24)
# A chart needs this many dates of its weekday, and this much use across them.
MIN_DAY_COUNT = 2
MIN_SEAT_HOURS = 50


async def summarize_occupancy(session: AsyncSession, now: datetime, time_zone: ZoneInfo) -> None:
    """Summarize each finished day since the last summary, at most HISTORY_DURATION back."""
    today = now.astimezone(time_zone).date()
    last_day = (await session.exec(select(func.max(DailyOccupancy.day)))).one() or date.min
    first_day = max(last_day + ONE_DAY, today - HISTORY_DURATION)
    days = [first_day + timedelta(days=offset) for offset in range((today - first_day).days)]
    if not days:
        return
    seat_counts = dict(
        (await session.exec(select(Seat.room_id, func.count()).group_by(col(Seat.room_id)))).all()
    )
    # No assignment lasts a whole day.
    started_after = datetime.combine(first_day - ONE_DAY, time.min, time_zone)
    end_time = func.coalesce(SeatAssignment.ended_at, build_deadline_expression())
    intervals = await session.exec(
        select(Seat.room_id, func.array_agg(SeatAssignment.started_at), func.array_agg(end_time))
        .join(SeatAssignment)
        .where(SeatAssignment.started_at >= started_after)
        .group_by(col(Seat.room_id))
    )
    summaries = [
        {
            "room_id": room_id,
            "day": day,
            "seat_count": seat_counts[room_id],
            "occupied_counts": counts,
        }
        for room_id, start_times, end_times in intervals
        for day, counts in count_occupied_seats(start_times, end_times, days, time_zone).items()
        # A day on which the room stayed empty was most likely a closed day.
        if any(counts)
    ]
    if summaries:
        await session.exec(insert(DailyOccupancy).on_conflict_do_nothing(), params=summaries)


def count_occupied_seats(
    start_times: Sequence[datetime],
    end_times: Sequence[datetime],
    days: Sequence[date],
    time_zone: ZoneInfo,
) -> dict[date, list[int]]:
    """Count the assignments that had started and not ended at half past each hour of `days`."""
    start_times, end_times = sorted(start_times), sorted(end_times)

    def count_at(instant: datetime) -> int:
        return bisect_right(start_times, instant) - bisect_right(end_times, instant)

    return {
        day: [count_at(datetime.combine(day, time(hour, 30), time_zone)) for hour in HOURS]
        for day in days
    }


async def load_summaries_by_weekday(
    session: AsyncSession, today: date, room_id: int | None, weekdays: Sequence[int]
) -> dict[int, list[DailyOccupancy]]:
    days = [today - timedelta(days=offset) for offset in range(1, HISTORY_DURATION.days + 1)]
    query = select(DailyOccupancy).where(
        col(DailyOccupancy.day).in_([day for day in days if day.weekday() in weekdays])
    )
    if room_id is not None:
        query = query.where(DailyOccupancy.room_id == room_id)
    summaries = defaultdict(list)
    for summary in await session.exec(query):
        summaries[summary.day.weekday()].append(summary)
    return summaries


def calculate_hourly_shares(summaries: Sequence[DailyOccupancy]) -> list[float]:
    capacity = sum(summary.seat_count for summary in summaries)
    totals = [sum(summary.occupied_counts[hour] for summary in summaries) for hour in HOURS]
    return [round(total / capacity, 3) for total in totals]


async def get_weekly_occupancy(
    session: AsyncSession, today: date, room_id: int | None = None
) -> dict[int, list[float]]:
    """Map each weekday with data (0 is Monday) to its 24 mean shares of seats in use."""
    summaries = await load_summaries_by_weekday(session, today, room_id, range(7))
    return {weekday: calculate_hourly_shares(summaries[weekday]) for weekday in sorted(summaries)}


async def get_usual_occupancy(
    session: AsyncSession, today: date, room_id: int | None = None
) -> OccupancyResponse | None:
    """Return the chart for the weekday of `today`, or None while there is too little data."""
    weekday = today.weekday()
    summaries = (await load_summaries_by_weekday(session, today, room_id, [weekday]))[weekday]
    day_count = len({summary.day for summary in summaries})
    seat_hours = sum(sum(summary.occupied_counts) for summary in summaries)
    if day_count < MIN_DAY_COUNT or seat_hours < MIN_SEAT_HOURS:
        return None
    shares = calculate_hourly_shares(summaries)
    used_hours = [hour for hour in HOURS if any(row.occupied_counts[hour] for row in summaries)]
    hours = range(used_hours[0], used_hours[-1] + 1)
    return OccupancyResponse(
        weekday=weekday, hours=[HourOccupancy(hour=hour, occupancy=shares[hour]) for hour in hours]
    )
