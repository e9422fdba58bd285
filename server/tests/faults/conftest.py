"""An installation on private services, in place of the suite's `context`."""

import asyncio
from contextlib import aclosing
from datetime import time

import pytest
from sqlmodel import insert

from carrel.core.clock import SystemClock
from carrel.core.context import create_context
from carrel.models.member import Member
from dev.settings import build_dev_environment, build_dev_settings
from dev.storage import migrate_database
from tests.factories.catalog import create_item
from tests.factories.rooms import create_beacon, create_room, create_seat, format_beacon_key
from tests.faults.load import MEMBER_COUNT, SEAT_COUNT
from tests.faults.services import PostgresInstance, RedisInstance


@pytest.fixture
async def postgres():
    instance = PostgresInstance()
    await instance.create()
    await migrate_database(instance.url)
    yield instance
    await instance.remove()


@pytest.fixture
def redis():
    instance = RedisInstance()
    instance.start()
    yield instance
    instance.stop()


@pytest.fixture
async def hung_library_system_url():
    async def read_without_reply(reader, writer):
        await reader.read()
        writer.close()

    async with await asyncio.start_server(read_without_reply, "127.0.0.1", 0) as server:
        yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"


@pytest.fixture
def environment(postgres, redis, hung_library_system_url, tmp_path):
    return build_dev_environment() | {
        "DATABASE_URL": postgres.url,
        "REDIS_URL": redis.url,
        "LIBRARY_SYSTEM_URL": hung_library_system_url,
        "UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
    }


@pytest.fixture
async def context(environment):
    settings = build_dev_settings(**{name.lower(): value for name, value in environment.items()})
    async with aclosing(create_context(settings, SystemClock(), pooled=False)) as context:
        yield context


@pytest.fixture
async def beacon_key(context):
    """Fill the library that the load works on, and return its beacon's key."""
    async with context.session_factory() as session:
        members = [
            {"library_id": str(n), "name": "Member", "type": "student", "status": "active"}
            for n in range(MEMBER_COUNT)
        ]
        await session.exec(insert(Member), params=members)
        await create_item(session)
        room = await create_room(session, opens_at=time(0), closes_at=time(0))
        for _ in range(SEAT_COUNT):
            await create_seat(session, room)
        return format_beacon_key(await create_beacon(session))
