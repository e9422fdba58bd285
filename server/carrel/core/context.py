"""The resources that one API process, task or command works with."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncEngine

from carrel.core.clock import Clock, SystemClock
from carrel.core.database import SessionFactory, create_database_engine, create_session_factory
from carrel.core.rate_limit import RateLimiter
from carrel.core.settings import Settings, load_settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    session_factory: SessionFactory
    rate_limiter: RateLimiter

    async def aclose(self) -> None:
        await self.rate_limiter.aclose()
        await self.engine.dispose()


def create_context(
    settings: Settings, clock: Clock, *, pooled: bool = True, statement_timeout_ms: int = 0
) -> AppContext:
    """Build the context. Connections open on first use."""
    engine = create_database_engine(
        settings, pooled=pooled, statement_timeout_ms=statement_timeout_ms
    )
    return AppContext(
        settings, clock, engine, create_session_factory(engine), RateLimiter(settings)
    )


def run_job(job: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    """Run a Celery task or a command in its own event loop, with settings from the environment."""

    async def run_in_context() -> ResultT:
        context = create_context(load_settings(), SystemClock(), pooled=False)
        async with aclosing(context):
            return await job(context)

    return asyncio.run(run_in_context())
