"""The server's dev entry: `python -m dev --help`."""

import asyncio
import os
import sys
from contextlib import aclosing
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from carrel.core.clock import SystemClock
from carrel.core.context import create_context
from dev.app import create_dev_app
from dev.demo import activity
from dev.demo.members import DEMO_LOGINS, DEMO_PASSWORD
from dev.demo.seed import refresh_demo_data
from dev.demo.staff import STAFF_PASSWORD, STAFF_USERNAME
from dev.disposable_server import serve_until_stopped
from dev.prerequisites import check_services
from dev.settings import DEV_DATABASE_NAME, DEV_PORT, build_dev_environment, build_dev_settings
from dev.storage import create_database_if_absent, migrate_database

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command("check")
def check_prerequisites() -> None:
    """Check that PostgreSQL and Redis are usable."""
    asyncio.run(check_services())


@app.command("prepare")
def prepare_database() -> None:
    """Create the dev database if it is absent, migrate it and refresh the demo data."""

    async def run_steps() -> None:
        await check_services()
        settings = build_dev_settings()
        await create_database_if_absent(DEV_DATABASE_NAME)
        await migrate_database(settings.database_url)
        context = create_context(settings, SystemClock())
        async with aclosing(context), context.session_factory.begin() as session:
            await refresh_demo_data(session, context.clock.now(), settings)

    asyncio.run(run_steps())
    print(f"Test logins (password {DEMO_PASSWORD}):")
    for login in DEMO_LOGINS:
        print(f"  {login.library_id}  {login.description}")
    print(f"Back office login: {STAFF_USERNAME} / {STAFF_PASSWORD}")


@app.command("serve")
def serve_api(
    database: str = DEV_DATABASE_NAME,
    port: int = DEV_PORT,
    test: Annotated[bool, typer.Option(help="Create the database, and drop it at exit.")] = False,
) -> None:
    """Serve the API with the dev routes and the stand-in library system."""
    if test:
        asyncio.run(serve_until_stopped(database, port))
        return
    api = create_dev_app(build_dev_settings(database, port))
    api.include_router(activity.router)
    # Every interface, so that a phone on the same network reaches it.
    uvicorn.run(api, host="0.0.0.0", port=port, access_log=False)


@app.command(
    "run",
    add_help_option=False,
    context_settings={"allow_extra_args": True, "ignore_unknown_options": True},
)
def run_program(context: typer.Context, program: str) -> None:
    """Run one of the server's programs, such as carrel or celery, with the dev settings."""
    executable = Path(sys.executable).with_name(program)
    # npm runs scripts in the project root; file arguments are relative to the caller's directory.
    os.chdir(os.environ.get("INIT_CWD", "."))
    os.execve(executable, [str(executable), *context.args], os.environ | build_dev_environment())


app()
