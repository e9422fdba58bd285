"""Creates, empties and drops the storage of the dev server, tests and benchmarks."""

import asyncio
from contextlib import suppress

from asyncpg import DuplicateDatabaseError
from redis.asyncio import Redis
from sqlalchemy import text
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

import carrel.models  # noqa: F401  # registers every table
from carrel.core.database import open_connection
from carrel.core.settings import DatabaseSettings, Settings
from carrel.migrations import apply_migrations
from dev.settings import build_database_url


async def execute_maintenance_statement(statement: str) -> None:
    connection = await open_connection(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def drop_database(database_name: str) -> None:
    await execute_maintenance_statement(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)')


async def create_database_if_absent(database_name: str) -> None:
    with suppress(DuplicateDatabaseError):
        await execute_maintenance_statement(f'CREATE DATABASE "{database_name}"')


async def recreate_database(database_name: str) -> None:
    """Leave an empty, migrated database named `database_name`."""
    await drop_database(database_name)
    await create_database_if_absent(database_name)
    await migrate_database(build_database_url(database_name))


async def migrate_database(database_url: str) -> None:
    await asyncio.to_thread(apply_migrations, DatabaseSettings(database_url=database_url))


async def delete_all_rows(session: AsyncSession) -> None:
    """Empty every table and restart its ids. DELETE is far faster than TRUNCATE on small tables."""
    connection = await session.connection()
    for table in reversed(SQLModel.metadata.sorted_tables):
        await connection.execute(table.delete())
    await connection.execute(text("SELECT setval(oid, 1, false) FROM pg_class WHERE relkind = 'S'"))


async def delete_redis_keys(settings: Settings, namespace: str = "") -> None:
    async with Redis.from_url(settings.redis_url) as redis:
        pattern = f"{settings.redis_key_prefix}:{namespace}*"
        async for key in redis.scan_iter(pattern, count=1000):
            await redis.delete(key)
