"""Members who search, book and release without pause, and a record of what they were told."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from random import Random

import aiohttp
from sqlmodel import select

from carrel.auth.tokens import create_access_token
from carrel.models.assignment import AssignmentState, SeatAssignment
from dev.processes import wait_until

MEMBER_COUNT = 20_000
SEAT_COUNT = 100
CONCURRENCY = 16
APP_TIMEOUT = aiohttp.ClientTimeout(total=10)
RETRY_DELAY_SECONDS = 0.05
CONNECTION_FAILURE = "connection failure"


class Load:
    def __init__(self, context, http, base_urls, beacon_key):
        # Counts HTTP statuses and CONNECTION_FAILURE. A timeout fails the test.
        self.outcome_counts = Counter()
        self.bookings = {}
        self.released_ids = set()
        self.double_booked_seat_ids = []
        self._held_seat_ids = set()
        self._context = context
        self._http = http
        self._base_urls = base_urls
        self._beacon_key = beacon_key
        self._member_ids = iter(range(1, MEMBER_COUNT + 1))
        self._random = Random(1)

    async def wait_for_bookings(self, count=100):
        expected_count = len(self.bookings) + count

        async def has_enough_bookings():
            return len(self.bookings) >= expected_count

        await wait_until(has_enough_bookings)

    async def wait_for_outcome(self, outcome, count=100):
        async def has_enough_outcomes():
            return self.outcome_counts[outcome] >= count

        await wait_until(has_enough_outcomes)

    async def assert_consistent(self, allowed_outcomes):
        assert set(self.outcome_counts) <= allowed_outcomes, self.outcome_counts
        assert self.double_booked_seat_ids == [], self.double_booked_seat_ids
        assert (lost_ids := await self.find_lost_writes()) == [], lost_ids

    async def find_lost_writes(self):
        """Return the ids of acknowledged bookings and releases that the database lacks."""
        async with self._context.session_factory() as session:
            rows = {row.id: row for row in await session.exec(select(SeatAssignment))}
        return [
            assignment_id
            for assignment_id, booking in self.bookings.items()
            if (row := rows.get(assignment_id)) is None
            or (row.member_id, row.seat_id) != booking
            or (assignment_id in self.released_ids and row.state != AssignmentState.RELEASED)
        ]

    async def simulate_members(self):
        for member_id in self._member_ids:
            token = create_access_token(
                member_id, self._context.clock.now(), self._context.settings
            )
            headers = {"Authorization": f"Bearer {token}"}
            seat_id = self._random.randint(1, SEAT_COUNT)
            body = {"seatId": str(seat_id), "beaconKey": self._beacon_key}
            if assignment := await self._send_request("POST", "/assignments", headers, body):
                await self._use_seat(int(assignment["id"]), member_id, seat_id, headers)

    async def _use_seat(self, assignment_id, member_id, seat_id, headers):
        self.bookings[assignment_id] = (member_id, seat_id)
        if seat_id in self._held_seat_ids:
            self.double_booked_seat_ids.append(seat_id)
        self._held_seat_ids.add(seat_id)
        await self._send_request("GET", "/rooms/1/seats", headers)
        await self._send_request("GET", "/catalog?q=data+structures", headers)
        self._held_seat_ids.discard(seat_id)
        if await self._send_request("POST", f"/assignments/{assignment_id}/release", headers):
            self.released_ids.add(assignment_id)

    async def _send_request(self, method, path, headers, body=None):
        """Return the body of a 200, or None."""
        url = self._random.choice(self._base_urls) + path
        try:
            async with self._http.request(method, url, headers=headers, json=body) as response:
                payload = await response.json()
                outcome = response.status
        except (
            aiohttp.ClientOSError,
            aiohttp.ClientPayloadError,
            aiohttp.ServerDisconnectedError,
            aiohttp.ClientConnectionResetError,
        ):
            outcome = CONNECTION_FAILURE
        self.outcome_counts[outcome] += 1
        if outcome == 200:
            return payload
        await asyncio.sleep(RETRY_DELAY_SECONDS)
        return None


@asynccontextmanager
async def run_load(context, base_urls, beacon_key):
    async with aiohttp.ClientSession(timeout=APP_TIMEOUT) as http, asyncio.TaskGroup() as group:
        load = Load(context, http, base_urls, beacon_key)
        tasks = [group.create_task(load.simulate_members()) for _ in range(CONCURRENCY)]
        yield load
        for task in tasks:
            task.cancel()
