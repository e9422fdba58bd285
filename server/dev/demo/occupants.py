"""The background members' assignments, past and current."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from random import Random

from sqlalchemy import text
from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments.deadlines import end_assignments_past_deadline
from carrel.assignments.rules import STEP_OUT_DURATION
from carrel.core.settings import Settings
from carrel.models.assignment import AssignmentState, SeatAssignment, is_assignment_open
from carrel.models.room import Beacon, Room
from carrel.rooms.changes import announce_room_change
from carrel.rooms.hours import ASSIGNMENT_DURATION, OpeningState, calculate_opening_state
from carrel.rooms.occupancy import MIN_DAY_COUNT, summarize_occupancy
from carrel.rooms.queries import list_room_seats
from carrel.rooms.schemas import SeatState
from dev.demo.members import get_background_member_ids

# The share of seats in use, by room in turn.
OCCUPIED_SHARES = (0.45, 0.85, 0.6)
AWAY_SHARE = 0.08
# Each past day repeats these (start hour, end hour, percentage of seats) in every room.
PAST_VISITS = ((8, 13, 15), (10, 15, 22), (12, 18, 26), (14, 20, 34), (16, 22, 18))
# Scales those percentages, from Monday to Sunday.
WEEKDAY_FACTORS = (0.9, 1.0, 0.95, 0.85, 0.7, 0.45, 0.6)

INSERT_PAST_ASSIGNMENTS = text("""
    INSERT INTO seat_assignments
        (seat_id, state, end_reason, extensions, started_at, last_beacon_at, ends_at, ended_at)
    SELECT id, 'expired', 'timeExpired', 0, started_at, started_at, ended_at, ended_at
    FROM (
        SELECT seats.id,
            start_time + seats.id % 4 * interval '25 min' AS started_at,
            end_time - seats.id % 3 * interval '35 min' AS ended_at
        FROM unnest(
            CAST(:start_times AS timestamptz[]),
            CAST(:end_times AS timestamptz[]),
            CAST(:percentages AS int[]),
            CAST(:offsets AS int[])
        ) AS visits(start_time, end_time, percentage, seat_offset)
        JOIN seats ON (seats.id * 37 + 100 - seat_offset) % 100 < percentage
    ) AS visits
""")


async def seed_past_assignments(session: AsyncSession, now: datetime, settings: Settings) -> None:
    time_zone = settings.library_time_zone
    today = now.astimezone(time_zone).date()
    days = [today - timedelta(days=offset + 1) for offset in range(7 * MIN_DAY_COUNT)]
    visits = []
    for day in days:
        # Successive visits take successive ranges of seats, so overlapping ones share none.
        seat_offset = 0
        for start_hour, end_hour, base_percentage in PAST_VISITS:
            percentage = round(base_percentage * WEEKDAY_FACTORS[day.weekday()])
            start_time = datetime.combine(day, time(start_hour), time_zone).astimezone(UTC)
            end_time = start_time + timedelta(hours=end_hour - start_hour)
            visits.append((start_time, end_time, percentage, seat_offset % 100))
            seat_offset += percentage
    names = ("start_times", "end_times", "percentages", "offsets")
    parameters = dict(zip(names, zip(*visits, strict=True), strict=True))
    await (await session.connection()).execute(INSERT_PAST_ASSIGNMENTS, parameters)
    await summarize_occupancy(session, now, time_zone)


async def refresh_occupants(session: AsyncSession, now: datetime, settings: Settings) -> None:
    """Replace the background members whose time has run out, so that open rooms stay in use."""
    time_zone = settings.library_time_zone
    await end_assignments_past_deadline(session, now, time_zone)
    rooms = await session.exec(select(Room).order_by(col(Room.id)))
    for room, share in zip(rooms.all(), OCCUPIED_SHARES, strict=False):
        opening = calculate_opening_state(room, now, time_zone)
        if not opening.is_open:
            continue
        seats = await list_room_seats(session, room.id, now)
        free_ids = [seat.id for seat in seats if seat.state == SeatState.FREE]
        missing_count = max(len(free_ids) - round(len(seats) * (1 - share)), 0)
        seat_ids = Random(room.id).sample(free_ids, missing_count)
        await occupy_seats(session, room.id, seat_ids, opening, now)


async def occupy_seats(
    session: AsyncSession,
    room_id: int,
    seat_ids: Sequence[int],
    opening: OpeningState,
    now: datetime,
    away_share: float = AWAY_SHARE,
) -> None:
    """Seat idle background members, as far as there are any, as if they had come over 3 h."""
    busy_ids = set(await session.exec(select(SeatAssignment.member_id).where(is_assignment_open())))
    idle_ids = [id_ for id_ in await get_background_member_ids(session) if id_ not in busy_ids]
    beacon_ids = (await session.exec(select(Beacon.id).where(Beacon.room_id == room_id))).all()
    random = Random(room_id)
    assignments = []
    for seat_id, member_id in zip(seat_ids, idle_ids, strict=False):
        started_at = now - timedelta(minutes=random.randrange(1, 180))
        is_away = random.random() < away_share
        step_out_ends_at = now + STEP_OUT_DURATION if is_away else None
        assignments.append(
            {
                "member_id": member_id,
                "seat_id": seat_id,
                "beacon_id": beacon_ids[seat_id % len(beacon_ids)] if beacon_ids else None,
                "state": AssignmentState.AWAY if is_away else AssignmentState.ACTIVE,
                "started_at": started_at,
                "ends_at": opening.cap_at_closing(started_at + ASSIGNMENT_DURATION),
                "last_beacon_at": started_at,
                "away_since": now if is_away else None,
                "step_out_ends_at": step_out_ends_at,
                "auto_release_at": step_out_ends_at,
            }
        )
    if assignments:
        statement = insert(SeatAssignment).execution_options(render_nulls=True)
        await session.exec(statement, params=assignments)
        await announce_room_change(session, room_id)
