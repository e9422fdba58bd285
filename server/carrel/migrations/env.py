import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel

import carrel.models  # noqa: F401  # registers every table
from carrel.core.database import create_database_engine
from carrel.core.settings import DatabaseSettings, read_environment


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render JSON columns as plain JSONB, so that a migration imports no application code."""
    if isinstance(item, TypeDecorator) and isinstance(item.impl, JSONB):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or read_environment(DatabaseSettings)
    async with create_database_engine(settings, pooled=False).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
