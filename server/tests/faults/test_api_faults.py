import asyncio

import httpx
import pytest

from dev.processes import kill_process_group, start_api
from tests.faults.load import CONNECTION_FAILURE, run_load

pytestmark = pytest.mark.faults

BOOKED, TAKEN, UNAVAILABLE = 200, 409, 503


@pytest.fixture
async def base_url(environment):
    async with start_api(environment) as (base_url, _):
        yield base_url


async def test_api_answers_503_and_recovers_when_postgresql_crashes(
    context, postgres, base_url, beacon_key
):
    async with run_load(context, [base_url], beacon_key) as load:
        await load.wait_for_bookings()
        await postgres.crash()
        await load.wait_for_outcome(UNAVAILABLE)
        await postgres.start()
        await load.wait_for_bookings()

    await load.assert_consistent({BOOKED, TAKEN, UNAVAILABLE})


async def test_booking_and_search_continue_without_redis(context, redis, base_url, beacon_key):
    async with run_load(context, [base_url], beacon_key) as load:
        await load.wait_for_bookings()
        redis.stop()
        await load.wait_for_bookings(300)
        redis.start()
        await load.wait_for_bookings()

    await load.assert_consistent({BOOKED, TAKEN})


async def test_booking_continues_when_one_api_process_is_killed(
    context, environment, base_url, beacon_key
):
    async with (
        start_api(environment) as (second_url, second_process),
        run_load(context, [base_url, second_url], beacon_key) as load,
    ):
        await load.wait_for_bookings()
        kill_process_group(second_process)
        await load.wait_for_bookings(30)

    await load.assert_consistent({BOOKED, TAKEN, CONNECTION_FAILURE})


async def test_seats_continue_while_sign_ins_wait_for_a_hung_library_system(
    context, base_url, beacon_key
):
    async with (
        httpx.AsyncClient(base_url=base_url, timeout=10) as client,
        run_load(context, [base_url], beacon_key) as load,
    ):
        responses = await asyncio.gather(
            *(
                client.post("/auth/login", json={"libraryId": str(number), "password": "secret"})
                for number in range(50)
            )
        )
        await load.wait_for_bookings()

    assert {response.status_code for response in responses} == {UNAVAILABLE}
    await load.assert_consistent({BOOKED, TAKEN})
