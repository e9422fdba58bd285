import asyncio

import pytest

from carrel.auth.throttle import ATTEMPT_LIMIT, FAILURE_LIMIT
from dev.demo.members import ACTIVE_LOGIN, NEW_LOGIN
from dev.processes import find_free_port

MAX_FAILURES = FAILURE_LIMIT.rate.amount


async def fail_sign_in(sign_in, count):
    for _ in range(count):
        await sign_in(password="wrong")


async def test_throttle_refuses_even_the_right_password_after_repeated_failures(sign_in):
    await fail_sign_in(sign_in, MAX_FAILURES)

    response = await sign_in()

    assert response.status_code == 429
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes"


async def test_throttle_spares_other_members_at_the_same_address(sign_in):
    await fail_sign_in(sign_in, MAX_FAILURES)

    assert (await sign_in(NEW_LOGIN.library_id)).status_code == 200


async def test_successful_sign_in_clears_the_failures(sign_in):
    await fail_sign_in(sign_in, MAX_FAILURES - 1)
    await sign_in()
    await fail_sign_in(sign_in, MAX_FAILURES - 1)

    assert (await sign_in()).status_code == 200


async def test_parallel_guesses_cannot_exceed_the_limit(sign_in):
    responses = await asyncio.gather(*(sign_in(password="wrong") for _ in range(12)))

    assert [response.status_code for response in responses].count(401) == MAX_FAILURES


async def test_outage_does_not_count_as_a_failure(context, sign_in, library_system_state):
    library_system_state.is_down = True
    await fail_sign_in(sign_in, MAX_FAILURES)
    library_system_state.is_down = False
    await context.rate_limiter.clear_attempts(ATTEMPT_LIMIT, f"member:{ACTIVE_LOGIN.library_id}")

    assert (await sign_in()).status_code == 200


@pytest.mark.parametrize(
    "settings_overrides", [{"redis_url": f"redis://127.0.0.1:{find_free_port()}"}], ids=["no-redis"]
)
async def test_throttle_works_while_redis_is_down(sign_in):
    await fail_sign_in(sign_in, MAX_FAILURES)

    assert (await sign_in()).status_code == 429
