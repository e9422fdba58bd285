from dev.processes import wait_until


async def wait_until_blocked(context):
    """Wait until a connection to the test's database is waiting for a lock."""

    async def is_blocked():
        async with context.engine.connect() as connection:
            result = await connection.exec_driver_sql(
                "SELECT 1 FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
            return result.first() is not None

    await wait_until(is_blocked)
