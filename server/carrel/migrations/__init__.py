"""Alembic migrations. They are part of the package, so that an installed wheel has them."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from carrel.core.settings import DatabaseSettings


def apply_migrations(settings: DatabaseSettings) -> None:
    """Upgrade the database to the newest revision. Starts its own event loop."""
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", str(Path(__file__).parent))
    command.upgrade(config, "head")
