"""Keeps the demo rooms in use for as long as the dev server runs."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from sqlalchemy.exc import SQLAlchemyError

from carrel.core.context import AppContext
from dev.demo.occupants import refresh_occupants

REFRESH_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


async def refresh_occupants_periodically(context: AppContext) -> None:
    while True:
        await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
        try:
            async with context.session_factory.begin() as session:
                await refresh_occupants(session, context.clock.now(), context.settings)
        except SQLAlchemyError as error:
            logger.warning("The demo occupants were not refreshed: %s", error)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(refresh_occupants_periodically(app.state.context))
    yield
    task.cancel()


router = APIRouter(lifespan=lifespan)
