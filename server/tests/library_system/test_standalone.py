import asyncio
from contextlib import aclosing

import httpx
import pytest

from carrel.library_system import standalone
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.factory import create_library_system

MEMBER_BODY = {"libraryId": "0042", "name": "Mina Park", "type": "student", "status": "active"}


@pytest.fixture
def open_library_system(settings):
    return lambda handler: aclosing(create_library_system(settings, httpx.MockTransport(handler)))


@pytest.fixture
def get_sent_request(open_library_system):
    async def send_member_request(library_id):
        requests = []

        def record_request(request):
            requests.append(request)
            return httpx.Response(200, json=MEMBER_BODY)

        async with open_library_system(record_request) as library_system:
            await library_system.get_member(library_id)
        return requests[0]

    return send_member_request


@pytest.mark.parametrize(("extra_fields", "expected"), [({}, 1), ({"maxRenewals": 0}, 0)])
async def test_max_renewals_defaults_to_one(open_library_system, extra_fields, expected):
    response = httpx.Response(200, json=MEMBER_BODY | extra_fields)

    async with open_library_system(lambda request: response) as library_system:
        profile = await library_system.verify_credentials("0042", "password")

    assert profile.max_renewals == expected


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(403),
        httpx.Response(302, headers={"Location": "/sign-in"}),
        httpx.Response(200, text="<html>Sign in</html>"),
        httpx.Response(200, json=MEMBER_BODY | {"status": "unknown"}),
    ],
)
async def test_unexpected_reply_is_an_outage(open_library_system, response):
    async with open_library_system(lambda request: response) as library_system:
        with pytest.raises(LibrarySystemUnavailableError):
            await library_system.verify_credentials("0042", "password")


async def test_missing_reply_is_an_outage(open_library_system, monkeypatch):
    monkeypatch.setattr(standalone, "CALL_TIMEOUT_SECONDS", 0)

    async with open_library_system(lambda request: asyncio.Event().wait()) as library_system:
        with pytest.raises(LibrarySystemUnavailableError):
            await library_system.verify_credentials("0042", "password")


async def test_library_id_is_escaped_in_path(get_sent_request):
    request = await get_sent_request("A/1?x")

    assert request.url.raw_path == b"/members/A%2F1%3Fx"


@pytest.mark.parametrize("settings_overrides", [{"library_system_api_key": "key"}])
async def test_api_key_is_sent_as_bearer_token(get_sent_request):
    assert (await get_sent_request("0042")).headers["Authorization"] == "Bearer key"
