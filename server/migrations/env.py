import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import carrel.models  # noqa: F401  # registers every table
from carrel.core.database import create_database_engine
from carrel.core.settings import DatabaseSettings, read_environment


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or read_environment(DatabaseSettings)
    async with create_database_engine(settings, pooled=False).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
