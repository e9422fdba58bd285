"""Limits password guesses per account. A campus shares one address, so addresses are not used."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

from limits import parse

from carrel.core.rate_limit import RateLimit, RateLimiter

# Counted before the check, to bound the parallel guesses that FAILURE_LIMIT has not yet counted.
ATTEMPT_LIMIT = RateLimit("sign-in-attempts", parse("4 per minute"))
# Counted after the check, so that an outage does not lock anyone out.
# The limit stays below the 5 failures at which library systems commonly lock an account.
FAILURE_LIMIT = RateLimit("sign-in-failures", parse("4 per 15 minutes"))

AccountT = TypeVar("AccountT")


async def verify_with_throttle(
    rate_limiter: RateLimiter,
    account_key: str,
    verify_credentials: Callable[[], Awaitable[AccountT | None]],
) -> AccountT | None:
    """Return the result of `verify_credentials`, where None means a wrong password."""
    key = account_key.casefold()
    await rate_limiter.check_limit(FAILURE_LIMIT, key)
    await rate_limiter.count_attempt(ATTEMPT_LIMIT, key)
    account = await verify_credentials()
    if account is None:
        await rate_limiter.count_attempt(FAILURE_LIMIT, key)
        return None
    await rate_limiter.clear_attempts(ATTEMPT_LIMIT, key)
    await rate_limiter.clear_attempts(FAILURE_LIMIT, key)
    return account
