"""Reads the routes from the OpenAPI document, so a new route is covered without an edit here."""

import re

import pytest

from carrel.main import create_app
from dev.settings import build_dev_settings
from tests.factories.catalog import create_item
from tests.factories.circulation import create_hold, create_loan
from tests.factories.members import create_member
from tests.factories.rooms import create_assignment, create_beacon, create_seat, format_beacon_key

PUBLIC_ROUTES = {
    "GET /health",
    "GET /config",
    "GET /beacons",
    "GET /catalog",
    "GET /catalog/highlights",
    "GET /items/{item_id}",
    "GET /items/{item_id}/hold-state",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
}
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_app(build_dev_settings()).openapi()["paths"].items()
    for method in operations
]
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
OWNED_ROUTES = [route for route in ROUTES if re.search(r"{(assignment|loan|hold)_id}", route)]
OWN_DATA_ROUTES = [route for route in ROUTES if route.startswith("GET /me/")]


@pytest.fixture
async def owned_ids(session, clock):
    owner = await create_member(session)
    await create_loan(session, owner, returned_at=clock.now())
    return {
        "assignment_id": (await create_assignment(session, clock.now(), member=owner)).id,
        "loan_id": (await create_loan(session, owner)).id,
        "hold_id": (await create_hold(session, await create_item(session), owner)).id,
    }


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_private_route_requires_a_token(client, route):
    method, path = route.split()

    response = await client.request(method, re.sub(r"{\w+}", "1", path), json={})

    assert response.status_code == 401


@pytest.mark.parametrize("route", OWNED_ROUTES)
async def test_another_members_resource_is_not_found(
    client, session, clock, build_auth_headers, owned_ids, route
):
    method, path = route.split()
    body = {
        "seatId": str((await create_seat(session)).id),
        "beaconKey": format_beacon_key(await create_beacon(session)),
        "inLibrary": False,
        "lastBeaconAt": clock.now().isoformat(),
    }
    headers = build_auth_headers(await create_member(session))

    response = await client.request(method, path.format(**owned_ids), json=body, headers=headers)

    assert response.status_code == 404


@pytest.mark.usefixtures("owned_ids")
@pytest.mark.parametrize("route", OWN_DATA_ROUTES)
async def test_own_data_excludes_other_members(client, session, build_auth_headers, route):
    _, path = route.split()

    response = await client.get(path, headers=build_auth_headers(await create_member(session)))

    body = response.json()
    assert (body["items"] if isinstance(body, dict) else body) in ([], None)
