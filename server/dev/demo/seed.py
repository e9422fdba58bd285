"""Fills the database with a library that looks in use at `now`."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.settings import Settings
from carrel.models.member import Member
from dev.demo.catalog import seed_catalog
from dev.demo.circulation import seed_circulation
from dev.demo.members import seed_members
from dev.demo.occupants import refresh_occupants
from dev.demo.rooms import seed_empty_rooms, seed_rooms
from dev.demo.staff import seed_staff


async def seed_demo_data(session: AsyncSession, now: datetime, settings: Settings) -> None:
    await seed_members(session)
    await seed_staff(session)
    await seed_catalog(session, now, settings)
    await seed_circulation(session, now, settings)
    await seed_rooms(session, now, settings)


async def seed_seat_data(session: AsyncSession) -> None:
    """Seed the members and unoccupied rooms alone, which is all that presence tests need."""
    await seed_members(session)
    await seed_empty_rooms(session)


async def refresh_demo_data(session: AsyncSession, now: datetime, settings: Settings) -> None:
    """Bring the demo data to `now`. Imported records, rooms and staff accounts stay."""
    if (await session.exec(select(Member).limit(1))).first() is None:
        await seed_demo_data(session, now, settings)
        return
    await seed_staff(session)
    await seed_circulation(session, now, settings)
    await refresh_occupants(session, now, settings)
