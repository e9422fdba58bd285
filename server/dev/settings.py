"""Settings that work on a developer's machine unedited. The environment overrides them."""

import os
from tempfile import gettempdir
from urllib.parse import urlsplit

from tzlocal import get_localzone_name

from carrel.core.settings import Settings

DEV_DATABASE_NAME = "carrel_dev"
DEV_PORT = 8000
LIBRARY_SYSTEM_PATH = "/library-system"


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    url = urlsplit(os.environ.get("DATABASE_URL") or "postgresql://")
    query = f"?{url.query}" if url.query else ""
    return f"{url.scheme}://{url.netloc}/{database_name}{query}"


def build_dev_environment(
    database_name: str = DEV_DATABASE_NAME, port: int = DEV_PORT
) -> dict[str, str]:
    defaults = {
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "JWT_SECRET": "development-only-secret-0123456789abcdef",
        "LIBRARY_NAME": "Central Library",
        "LIBRARY_TIME_ZONE": get_localzone_name(),
        "LIBRARY_SYSTEM_URL": f"http://127.0.0.1:{port}{LIBRARY_SYSTEM_PATH}",
        "E_LEARNING_URL": "https://example.org/e-learning",
        "ADMIN_COOKIE_SECURE": "false",
        "UPLOAD_DIRECTORY": f"{gettempdir()}/{database_name}-uploads",
        "CORS_ALLOWED_ORIGINS": "http://localhost:8081,http://127.0.0.1:8081",
    }
    return {
        **{name: os.environ.get(name) or value for name, value in defaults.items()},
        # The dev server erases its database, so DATABASE_URL chooses only the PostgreSQL server.
        "DATABASE_URL": build_database_url(database_name),
        "REDIS_KEY_PREFIX": database_name,
    }


def build_dev_settings(
    database_name: str = DEV_DATABASE_NAME, port: int = DEV_PORT, **overrides: object
) -> Settings:
    environment = build_dev_environment(database_name, port)
    return Settings.model_validate(
        {**{name.lower(): value for name, value in environment.items()}, **overrides}
    )
