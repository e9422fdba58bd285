"""Rate limits, shared by all API processes through Redis."""

import logging
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TypeVar

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import BlockingConnectionPool
from redis.exceptions import RedisError

from carrel.core.errors import RateLimitedError
from carrel.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 5
REDIS_POOL_SIZE = 20

ResultT = TypeVar("ResultT")
logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: RateLimitItem


class RateLimiter:
    """Counts in Redis. While Redis is down, each process counts in its own memory."""

    def __init__(self, settings: Settings) -> None:
        self._pool = BlockingConnectionPool.from_url(
            settings.redis_url,
            max_connections=REDIS_POOL_SIZE,
            timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._shared_counter = FixedWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=f"{settings.redis_key_prefix}:limits",
                connection_pool=self._pool,  # type: ignore[arg-type]  # documented but not typed
            )
        )
        self._local_counter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_at = 0.0

    async def count_attempt(self, limit: RateLimit, key: str, cost: int = 1) -> None:
        """Count `cost` attempts for `key`; raise `RateLimitedError` if it exceeds `limit`."""
        if not await self._use_counter(
            lambda counter: counter.hit(limit.rate, limit.name, key, cost=cost)
        ):
            raise await self._build_error(limit, key)

    async def check_limit(self, limit: RateLimit, key: str) -> None:
        """Raise `RateLimitedError` if `key` has used up `limit`, without counting."""
        if not await self._use_counter(lambda counter: counter.test(limit.rate, limit.name, key)):
            raise await self._build_error(limit, key)

    async def clear_attempts(self, limit: RateLimit, key: str) -> None:
        await self._use_counter(lambda counter: counter.clear(limit.rate, limit.name, key))

    async def aclose(self) -> None:
        await self._pool.aclose()

    async def _build_error(self, limit: RateLimit, key: str) -> RateLimitedError:
        window = await self._use_counter(
            lambda counter: counter.get_window_stats(limit.rate, limit.name, key)
        )
        return RateLimitedError(window.reset_time - time.time())

    async def _use_counter(
        self, operation: Callable[[FixedWindowRateLimiter], Awaitable[ResultT]]
    ) -> ResultT:
        if time.monotonic() >= self._redis_retry_at:
            try:
                return await operation(self._shared_counter)
            except RedisError as error:
                self._suspend_redis(error)
        return await operation(self._local_counter)

    def _suspend_redis(self, error: RedisError) -> None:
        # Concurrent calls fail together, and only the first needs a log line.
        if time.monotonic() >= self._redis_retry_at:
            logger.warning("Redis is unavailable, counting rates locally: %s", error)
            self._redis_retry_at = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
