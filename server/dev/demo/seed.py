"""Fills the database with a library that looks in use at `now`."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.settings import Settings
from dev.demo.catalog import seed_catalog
from dev.demo.circulation import seed_circulation
from dev.demo.members import seed_members
from dev.storage import delete_all_rows


async def seed_demo_data(session: AsyncSession, now: datetime, settings: Settings) -> None:
    await seed_members(session)
    await seed_catalog(session, now, settings)
    await seed_circulation(session, now, settings)


async def refresh_demo_data(session: AsyncSession, now: datetime, settings: Settings) -> None:
    await delete_all_rows(session)
    await seed_demo_data(session, now, settings)
