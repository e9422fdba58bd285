"""Probes for `carrel check-library-system`. None changes any data."""

from collections.abc import Awaitable, Callable
from contextlib import aclosing
from dataclasses import dataclass
from functools import partial
from urllib.parse import quote
from uuid import uuid4

import httpx
from pydantic import ValidationError

from carrel.core.settings import Settings
from carrel.library_system.errors import LibrarySystemUnavailableError, translate_failures
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.replies import Library, Patron
from carrel.library_system.protocol import CALL_TIMEOUT_SECONDS
from carrel.library_system.standalone import StandaloneLibrarySystem

# Koha checks the permission first, so a request that names no record proves it.
UNUSED_ID = 0
PATRON_SAMPLE_SIZE = 50
KOHA_LIST_PROBES = {
    "Read loans": "/checkouts",
    "Read holds": "/holds",
    "Read records": "/biblios",
    "Read deleted records": "/deleted/biblios",
    "Read copies": "/items",
    "Read public copies": "/public/items",
}
STATUS_REMEDIES = {
    401: "Koha ignores the token. Check that its web server passes the Authorization header",
    403: "turn on the Koha preference RESTPublicAPI",
    404: "the route is missing. Koha 24.05 or newer is required",
}


@dataclass(frozen=True)
class CheckResult:
    name: str
    # None if the check passed.
    failure: str | None


async def check_library_system(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> list[CheckResult]:
    if settings.library_system_backend == "koha":
        async with aclosing(KohaApi(settings, transport)) as api:
            return await check_koha(api, settings)
    async with aclosing(StandaloneLibrarySystem(settings, transport)) as library_system:
        probe = partial(library_system.verify_credentials, uuid4().hex, uuid4().hex)
        return [await run_check("Verify credentials", probe)]


async def check_koha(api: KohaApi, settings: Settings) -> list[CheckResult]:
    token_result = await run_check("Get a service token", api.fetch_access_token)
    if token_result.failure:
        return [token_result]
    probes: dict[str, Callable[[], Awaitable[object]]] = {
        "Verify credentials": partial(
            probe_refusal,
            api,
            "/auth/password/validation",
            {"identifier": uuid4().hex, "password": uuid4().hex},
        ),
        "Read patrons": partial(probe_patrons, api),
        **{name: partial(probe_list, api, path) for name, path in KOHA_LIST_PROBES.items()},
        "Place holds": partial(
            probe_refusal, api, "/holds", {"patron_id": UNUSED_ID, "pickup_library_id": ""}
        ),
    }
    if settings.koha_pickup_library_id:
        probes["Pickup library"] = partial(probe_pickup, api, settings.koha_pickup_library_id)
    return [token_result, *[await run_check(name, probe) for name, probe in probes.items()]]


async def run_check(name: str, probe: Callable[[], Awaitable[object]]) -> CheckResult:
    try:
        async with translate_failures(CALL_TIMEOUT_SECONDS):
            await probe()
    except LibrarySystemUnavailableError as error:
        return CheckResult(name, error.cause)
    return CheckResult(name, None)


async def probe_list(api: KohaApi, path: str) -> None:
    raise_with_remedy(await api.send_request("GET", path, params={"_per_page": 1}))


async def probe_patrons(api: KohaApi) -> None:
    try:
        await api.list_rows("/patrons", Patron, {}, params={"_per_page": PATRON_SAMPLE_SIZE})
    except ValidationError:
        raise LibrarySystemUnavailableError(
            "Koha withholds patrons' fields. Grant view_borrower_infos_from_any_libraries"
        ) from None


async def probe_refusal(api: KohaApi, path: str, body: object) -> None:
    """Send a request that Koha must refuse with its own 400."""
    response = await api.send_request("POST", path, body=body)
    if response.status_code != httpx.codes.BAD_REQUEST:
        raise_with_remedy(response)


async def probe_pickup(api: KohaApi, library_id: str) -> None:
    response = await api.send_request("GET", f"/libraries/{quote(library_id, safe='')}")
    if (
        response.status_code == httpx.codes.NOT_FOUND
        or not Library.model_validate_json(response.raise_for_status().content).pickup_location
    ):
        raise LibrarySystemUnavailableError(
            f"KOHA_PICKUP_LIBRARY_ID={library_id} is not a pickup location in Koha"
        )


def raise_with_remedy(response: httpx.Response) -> None:
    if remedy := STATUS_REMEDIES.get(response.status_code):
        raise LibrarySystemUnavailableError(remedy)
    response.raise_for_status()
