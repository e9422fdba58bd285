"""Connections to PostgreSQL."""

from functools import partial

import asyncpg
from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
# Connection exception, deadlock, insufficient resources, operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "40", "53", "57")

SessionFactory = async_sessionmaker[AsyncSession]


class DatabaseConnectionError(SQLAlchemyError):
    """No connection to DATABASE_URL could be opened."""


async def open_connection(
    database_url: str, statement_timeout_ms: int = 0
) -> "asyncpg.Connection[asyncpg.Record]":
    """Open a connection. A `statement_timeout_ms` of 0 means no limit."""
    # JIT compilation adds 10-100 ms to a plan with a high estimate, which no query here repays.
    server_settings = {"jit": "off", "statement_timeout": str(statement_timeout_ms)}
    # asyncpg parses the URL itself, so libpq parameters such as sslmode keep working.
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=server_settings
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseConnectionError(f"cannot connect to PostgreSQL: {error}") from error


def create_database_engine(
    settings: DatabaseSettings, *, pooled: bool = True, statement_timeout_ms: int = 0
) -> AsyncEngine:
    """Use `pooled=False` in a short-lived event loop, such as a task's or a command's."""
    pool_options = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
    }
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, settings.database_url, statement_timeout_ms),
        # Parameters include search text, which must stay out of logged exceptions.
        hide_parameters=True,
        **(pool_options if pooled else {"poolclass": NullPool}),
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


def is_database_outage(error: SQLAlchemyError) -> bool:
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES)
    return isinstance(error, DatabaseConnectionError | PoolTimeoutError)
