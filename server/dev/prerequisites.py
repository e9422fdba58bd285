"""Checks the services that development needs, with one line for each cause and its remedy."""

from redis.asyncio import Redis
from redis.exceptions import RedisError

from carrel.core.database import DatabaseConnectionError, open_connection
from dev.settings import build_database_url, build_dev_settings

CREATE_ROLE_COMMAND = 'sudo -u postgres createuser --createdb "$USER"'


async def check_services() -> None:
    await check_postgresql()
    await check_redis()


async def check_postgresql() -> None:
    try:
        connection = await open_connection(build_database_url("postgres"))
    except DatabaseConnectionError as error:
        if isinstance(error.__cause__, OSError):
            raise SystemExit(
                "PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address."
            ) from None
        raise SystemExit(
            f"PostgreSQL refused the connection ({error.__cause__}). "
            f"Create your role with: {CREATE_ROLE_COMMAND}"
        ) from None
    can_create_databases = await connection.fetchval(
        "SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user"
    )
    await connection.close()
    if not can_create_databases:
        raise SystemExit(
            "Your PostgreSQL role cannot create databases. "
            "As a superuser, run: ALTER ROLE <role> CREATEDB"
        )


async def check_redis() -> None:
    try:
        async with Redis.from_url(build_dev_settings().redis_url) as redis:
            await redis.ping()
    except RedisError:
        raise SystemExit(
            "Redis is not reachable. Start it with redis-server, or set REDIS_URL to its address."
        ) from None
