"""The `carrel` command."""

import asyncio
import logging

import typer

from carrel.admin.commands import app as admin_app
from carrel.core.database import DatabaseConnectionError
from carrel.core.settings import DatabaseSettings, load_settings, read_environment
from carrel.imports.commands import app as import_app
from carrel.library_system.checks import check_library_system
from carrel.migrations import apply_migrations

app = typer.Typer(
    help="Manage a Carrel installation.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(import_app, name="import")
app.add_typer(admin_app)


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    apply_migrations(read_environment(DatabaseSettings))
    print("The database is up to date.")


@app.command("check-library-system")
def report_library_system_checks() -> None:
    """Check the connection to the library system, and name a missing permission or setting."""
    # Each failure is printed below, so its log line would repeat it.
    logging.getLogger("carrel.library_system").setLevel(logging.ERROR)
    results = asyncio.run(check_library_system(load_settings()))
    for result in results:
        print(f"FAIL {result.name}: {result.failure}" if result.failure else f"ok   {result.name}")
    if any(result.failure for result in results):
        raise typer.Exit(1)


def main() -> None:
    try:
        app()
    except DatabaseConnectionError as error:
        raise SystemExit(f"{error}. Check DATABASE_URL.") from None
