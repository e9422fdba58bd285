"""The server's dev entry: `python -m dev --help`."""

import asyncio
import os
import sys
from contextlib import suppress
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.demo.seed import seed_demo_data
from dev.settings import DEV_DATABASE_NAME, DEV_PORT, build_dev_environment, build_dev_settings
from dev.storage import delete_redis_keys, drop_database, recreate_database

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command("serve")
def serve_api(
    database: str = DEV_DATABASE_NAME,
    host: str = "127.0.0.1",
    port: int = DEV_PORT,
    test: Annotated[bool, typer.Option(help="Drop the database at exit.")] = False,
) -> None:
    """Serve the API with demo data."""
    asyncio.run(serve_test_api(database, host, port))


async def serve_test_api(database_name: str, host: str, port: int) -> None:
    settings = build_dev_settings(database_name, port, cors_allowed_origins="*")
    await recreate_database(database_name)
    api = create_dev_app(settings)
    context = api.state.context
    async with context.session_factory.begin() as session:
        await seed_demo_data(session, context.clock.now(), settings)
    server = uvicorn.Server(uvicorn.Config(api, host, port, log_level="warning"))
    import signal

    signal.signal(signal.SIGTERM, lambda *_: None)
    try:
        await server.serve()
    finally:
        await drop_database(database_name)
        await delete_redis_keys(settings)


@app.command("run", context_settings={"allow_extra_args": True, "ignore_unknown_options": True})
def run_program(context: typer.Context, program: str) -> None:
    """Run one of the server's programs, such as carrel or celery, with the dev settings."""
    executable = Path(sys.executable).with_name(program)
    os.execve(executable, [executable, *context.args], os.environ | build_dev_environment())


app()
