"""Properties of all routes. The routes are read from the app, so a new one is covered too."""

import re
from datetime import date, timedelta
from unittest.mock import patch

import pytest
from lxml import html
from sqlmodel import func, select
from starlette.routing import Route

from carrel.admin.upload_runner import run_upload
from carrel.admin.views.lists import ReadOnlyList
from carrel.core.database import DatabaseConnectionError
from carrel.core.enums import MemberType
from carrel.models.catalog import CatalogItem
from carrel.models.member import Member
from carrel.models.room import DailyOccupancy, Room
from carrel.models.staff import StaffAction
from tests.admin.staff_client import get_text
from tests.factories.catalog import create_copy, create_item
from tests.factories.circulation import create_hold, create_loan
from tests.factories.members import create_member
from tests.factories.rooms import create_assignment, create_beacon, create_room, create_seat
from tests.query_counter import count_statements

MARKUP = '"><b id="injected">'
LIST_PATHS = [f"/{view.identity}/list" for view in ReadOnlyList.__subclasses__()]


def list_paths(app, method, entity_id=1):
    (mount,) = [route for route in app.routes if getattr(route, "name", None) == "admin"]
    return [
        re.sub(r"{\w+:int}", str(entity_id), route.path).replace("{kind}", "rooms")
        for route in mount.routes
        if isinstance(route, Route) and route.name.startswith("view-") and method in route.methods
    ]


def list_pages(app):
    pages = [path for path in list_paths(app, "GET") if not path.endswith(".csv")]
    return ["/", *pages, *LIST_PATHS, "/catalog?search=acts", "/rooms/1?seat=1"]


async def add_rows(session, staff, context, text):
    """Add a row to each list. The first member, item and room also gain loans, holds and seats."""
    member = await create_member(session, name=text, email=text)
    item = await create_item(session, f"Acts {text}", authors=[text])
    room = await create_room(session, name=f"{text} {member.id}")
    first_member, first_item = await session.get(Member, 1), await session.get(CatalogItem, 1)
    await create_loan(session, first_member, await create_copy(session, item, location=text))
    await create_copy(session, first_item)
    await create_hold(session, first_item, await create_member(session, name=text))
    seat = await create_seat(session, await session.get(Room, 1), label=f"{text}{member.id}")
    await create_assignment(session, context.clock.now(), seat, member)
    await create_beacon(session, room_id=room.id)
    day = date(2027, 3, 1) - timedelta(days=room.id)
    session.add(DailyOccupancy(room_id=room.id, day=day, seat_count=4, occupied_counts=[1] * 24))
    await session.commit()
    await staff.post(f"/rooms/{room.id}/beacon-state", state="failed")
    await staff.upload("rooms", f"name,opens_at,closes_at\nNorth,x{text},22:00\n", text)


async def count_queries(engine, staff, path):
    async def get_page():
        (await staff.get(path)).raise_for_status()

    return await count_statements(engine, get_page())


async def test_member_token_opens_no_route(app, client, session, build_auth_headers):
    headers = build_auth_headers(await create_member(session, type=MemberType.STAFF))
    requests = [("GET", path) for path in ["/", *LIST_PATHS]]
    requests += [(method, path) for method in ("GET", "POST") for path in list_paths(app, method)]

    responses = [
        await client.request(method, f"/admin{path}", headers=headers) for method, path in requests
    ]

    assert len(responses) > 30
    assert {response.next_request.url.path for response in responses} == {"/admin/login"}


@pytest.mark.parametrize("token", ["", "wrong", "토큰"])
async def test_post_without_the_csrf_token_is_refused(app, staff, token):
    staff.csrf_token = token

    responses = [await staff.post(path) for path in [*list_paths(app, "POST"), "/login", "/logout"]]

    assert {response.status_code for response in responses} == {403}


async def test_get_changes_nothing(app, staff, session, context):
    await add_rows(session, staff, context, "text")
    count_query = select(func.count()).select_from(StaffAction)
    action_count = (await session.exec(count_query)).one()
    fields = {"change": "delete", "seat": 1, "name": "North", "csrf_token": staff.csrf_token}

    for path in list_paths(app, "POST"):
        await staff.get(path, **fields)

    assert (await session.exec(count_query)).one() == action_count


@pytest.mark.parametrize("path", ["/member/create", "/member/edit/1", "/member/export/csv"])
async def test_sqladmin_editing_is_off(staff, session, path):
    await create_member(session)

    assert (await staff.get(path)).status_code == 403


async def test_markup_in_stored_text_stays_text(app, staff, session, context):
    await add_rows(session, staff, context, MARKUP)
    await run_upload(context, 1)

    responses = [(await staff.get(path)).raise_for_status() for path in list_pages(app)]

    assert not any(html.fromstring(page.text).xpath("//b[@id]") for page in responses)
    assert f"Acts {MARKUP}" in get_text(await staff.get("/catalog/1"))


async def test_query_count_does_not_grow_with_rows(app, staff, session, context):
    paths = [*list_pages(app), "/reports/occupancy.csv"]
    await add_rows(session, staff, context, "text")
    first_counts = {path: await count_queries(context.engine, staff, path) for path in paths}

    for _ in range(3):
        await add_rows(session, staff, context, "text")

    counts = {path: await count_queries(context.engine, staff, path) for path in paths}
    assert [path for path in paths if counts[path] > first_counts[path]] == []


@pytest.mark.parametrize("entity_id", [0, 7, 2**63])
async def test_unknown_id_never_causes_a_server_error(app, staff, entity_id):
    responses = [await staff.get(path) for path in list_paths(app, "GET", entity_id)]
    responses += [await staff.post(path) for path in list_paths(app, "POST", entity_id)]

    assert {response.status_code for response in responses} <= {200, 400, 404, 422}


async def test_empty_form_never_causes_a_server_error(app, staff, session, context):
    await add_rows(session, staff, context, "text")

    responses = [await staff.post(path) for path in list_paths(app, "POST")]

    assert {response.status_code for response in responses} <= {200, 400, 404, 422}


@pytest.mark.parametrize(
    "query",
    [
        {"page": 0},
        {"page": -1},
        {"page": "x"},
        {"page": 2**63},
        {"pageSize": 0},
        {"pageSize": -1},
        {"sortBy": "unknown"},
        {"sortBy": "name.unknown", "sort": "sideways"},
    ],
    ids=str,
)
async def test_malformed_list_query_never_causes_a_server_error(staff, session, query):
    await create_member(session)

    responses = [await staff.get(path, **query) for path in [*LIST_PATHS, "/catalog"]]

    assert {response.status_code for response in responses} <= {200, 400, 404}


async def test_database_outage_gets_a_page(staff, context):
    def refuse_connection(*_):
        raise DatabaseConnectionError("cannot connect to PostgreSQL")

    with patch.object(context.engine.sync_engine, "connect", refuse_connection):
        response = await staff.get("/rooms")

    assert response.status_code == 503
    assert "The database can't be reached" in get_text(response)


async def test_nul_character_is_refused(staff):
    assert (await staff.get("/member/list", search="a\x00")).status_code == 400
    assert (await staff.post("/check-in", barcode="a\x00")).status_code == 400


async def test_page_forbids_outside_content_framing_and_caching(staff):
    headers = (await staff.get("/")).headers

    assert "default-src 'self'" in headers["content-security-policy"]
    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert headers["cache-control"] == "no-store"
