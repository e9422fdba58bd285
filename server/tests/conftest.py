"""Each test gets the real app on an empty, migrated database whose commits are real."""

from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from carrel.auth.tokens import create_access_token
from carrel.main import create_app
from dev.clock import AdjustableClock
from dev.library_system import LibrarySystemState, create_library_system_app
from dev.serving import serve_app
from dev.settings import build_dev_settings
from dev.storage import delete_all_rows, delete_redis_keys, drop_database, recreate_database

# Monday 10:00 in Asia/Seoul.
START_TIME = datetime(2027, 3, 1, 1, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
async def database_name():
    name = f"carrel_test_{uuid4().hex[:12]}"
    await recreate_database(name)
    yield name
    await drop_database(name)


@pytest.fixture(scope="session")
async def library_system_server():
    state = LibrarySystemState()
    async with serve_app(create_library_system_app(state)) as url:
        yield url, state


@pytest.fixture
def library_system_state(library_system_server):
    _, state = library_system_server
    yield state
    state.is_down = False
    state.status_overrides.clear()


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_name, library_system_server, settings_overrides):
    library_system_url, _ = library_system_server
    defaults = {"library_time_zone": "Asia/Seoul", "library_system_url": library_system_url}
    return build_dev_settings(database_name, **(defaults | settings_overrides))


@pytest.fixture
def clock():
    clock = AdjustableClock()
    clock.set_time(START_TIME)
    return clock


@pytest.fixture
async def app(database_name, settings, clock):
    app = create_app(settings, clock)
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.context.session_factory.begin() as session:
            await delete_all_rows(session)
    await delete_redis_keys(build_dev_settings(database_name))


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://carrel.test") as client:
        yield client


@pytest.fixture
def build_auth_headers(settings, clock):
    """Return a function that gives a member's headers, valid at the clock's current time."""

    def build_headers(member):
        return {"Authorization": f"Bearer {create_access_token(member.id, clock.now(), settings)}"}

    return build_headers
