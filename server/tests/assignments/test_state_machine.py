"""Random sequences of requests and clock changes, against the real API and database."""

import asyncio
from datetime import time, timedelta
from itertools import combinations

from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from sqlmodel import delete, select

from carrel.assignments.deadlines import end_assignments_past_deadline
from carrel.assignments.rules import MAX_EXTENSIONS
from carrel.models.assignment import SeatAssignment
from dev.storage import delete_redis_keys
from tests.factories.rooms import create_room, create_seat
from tests.factories.seat_client import SEOUL, parse_time

MEMBER_INDEXES = st.integers(0, 2)
SEAT_INDEXES = st.integers(0, 2)
ACTIONS = ["extend", "step-out", "resume", "release", "presence", "move", "book"]
REQUESTS = st.tuples(MEMBER_INDEXES, st.sampled_from(ACTIONS), SEAT_INDEXES, st.booleans())
SETTINGS = hypothesis_settings(
    max_examples=20, stateful_step_count=25, derandomize=True, deadline=None, database=None
)


class SeatMachine(RuleBasedStateMachine):
    """Runs in a thread, since Hypothesis is synchronous, and sends its work to `loop`."""

    def __init__(self, loop, context, readers, seats):
        super().__init__()
        self.loop, self.context, self.readers, self.seats = loop, context, readers, seats
        self.ended_assignments = {}
        self.run_coroutine(self.reset_library())

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def reset_library(self):
        self.context.clock.set_time(parse_time("10:00"))
        await delete_redis_keys(self.context.settings)
        async with self.context.session_factory.begin() as session:
            await session.exec(delete(SeatAssignment))
        for reader in self.readers:
            reader.assignment_id = None

    async def send_request(self, member_index, action, seat_index, in_library):
        reader, seat = self.readers[member_index], self.seats[seat_index]
        if action == "book" or reader.assignment_id is None:
            response = await reader.book_seat(seat)
        else:
            response = await reader.post_action(action, seatId=str(seat.id), inLibrary=in_library)
        assert response.status_code in (200, 409)

    @rule(requests=st.lists(REQUESTS, min_size=1, max_size=3))
    def send_concurrent_requests(self, requests):
        async def send_all():
            await asyncio.gather(*(self.send_request(*request) for request in requests))

        self.run_coroutine(send_all())

    @rule(minutes=st.sampled_from([2, 10, 60, 215]))
    def advance_clock(self, minutes):
        self.context.clock.advance_time(timedelta(minutes=minutes))

    @rule()
    def run_worker(self):
        async def apply_deadlines():
            async with self.context.session_factory.begin() as session:
                await end_assignments_past_deadline(session, self.context.clock.now(), SEOUL)

        self.run_coroutine(apply_deadlines())

    async def load_assignments(self):
        async with self.context.session_factory() as session:
            return (await session.exec(select(SeatAssignment))).all()

    @invariant()
    def check_assignments(self):
        assignments = self.run_coroutine(self.load_assignments())
        for first, second in combinations(assignments, 2):
            if first.ended_at is None and second.ended_at is None:
                assert first.seat_id != second.seat_id
                assert first.member_id != second.member_id
        for assignment in assignments:
            assert assignment.extensions <= MAX_EXTENSIONS
            if assignment.ended_at or assignment.id in self.ended_assignments:
                values = assignment.model_dump()
                assert self.ended_assignments.setdefault(assignment.id, values) == values
                assert assignment.started_at <= assignment.ended_at <= assignment.ends_at


async def test_no_seat_has_two_holders_and_no_member_two_seats(
    context, session, create_seat_client, room
):
    all_day_room = await create_room(session, opens_at=time(0), closes_at=time(0))
    seats = [await create_seat(session, each) for each in (room, all_day_room, all_day_room)]
    readers = [await create_seat_client() for _ in range(3)]
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: SeatMachine(loop, context, readers, seats),
        settings=SETTINGS,
    )
