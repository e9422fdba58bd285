"""A test that uses `library` runs on both backends, unless its module overrides `backend`."""

from contextlib import AsyncExitStack, aclosing

import pytest

from carrel.library_system.factory import create_library_system
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.catalog import KohaCatalog
from tests.circulation.libraries import KohaLibrary, StandaloneLibrary
from tests.circulation.member_api import MemberApi
from tests.fakes.koha.server import CLIENT_ID, CLIENT_SECRET, FakeKoha

KOHA_SETTINGS = {
    "library_system_backend": "koha",
    "koha_client_id": CLIENT_ID,
    "koha_client_secret": CLIENT_SECRET,
}


@pytest.fixture(params=["standalone", "koha"])
def backend(request):
    return request.param


@pytest.fixture
def extra_settings():
    return {}


@pytest.fixture
def settings_overrides(backend, extra_settings):
    return (KOHA_SETTINGS if backend == "koha" else {}) | extra_settings


@pytest.fixture
def koha(settings, clock):
    return FakeKoha(clock, settings.library_time_zone)


@pytest.fixture
async def library(backend, app, context, session, settings, clock, koha):
    if backend == "standalone":
        yield StandaloneLibrary(context, session)
        return
    async with (
        aclosing(create_library_system(settings, koha, clock=clock)) as app.state.library_system,
        aclosing(KohaApi(settings, koha)) as api,
    ):
        yield KohaLibrary(context, session, koha, KohaCatalog(api))


@pytest.fixture
async def member(library):
    return await library.add_member()


@pytest.fixture
def build_api(client, build_auth_headers):
    """Return a function that gives a member's `MemberApi`, or a guest's for None."""
    return lambda member: MemberApi(client, member, build_auth_headers)


@pytest.fixture
def api(build_api, member):
    return build_api(member)


@pytest.fixture
def time_zone(settings):
    return settings.library_time_zone


@pytest.fixture
async def idle_connections(context):
    """Fill the pool. Otherwise the first of two racing requests ends while the second connects."""
    async with AsyncExitStack() as stack:
        for _ in range(5):
            await stack.enter_async_context(context.engine.connect())
