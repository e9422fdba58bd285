from datetime import timedelta

import httpx
import pytest

from carrel.admin import accounts
from dev.demo.staff import STAFF_USERNAME
from tests.admin.staff_client import StaffClient, get_field_value, get_text


async def is_signed_in(client):
    return (await client.get("/")).url.path == "/admin/"


async def test_sign_in_ignores_the_case_of_the_username(visitor):
    await visitor.sign_in(f" {STAFF_USERNAME.upper()} ")

    assert await is_signed_in(visitor)


@pytest.mark.parametrize("username", [STAFF_USERNAME, "nobody"])
async def test_wrong_credentials_get_one_message_and_keep_the_username(visitor, username):
    response = await visitor.sign_in(username, "not-the-password")

    assert response.status_code == 401
    assert "Wrong username or password" in get_text(response)
    assert get_field_value(response, "username") == username


async def test_repeated_failures_block_the_right_password(visitor):
    for _ in range(4):
        await visitor.sign_in(password="not-the-password")

    response = await visitor.sign_in()

    assert response.status_code == 429
    assert not await is_signed_in(visitor)


async def test_migrated_database_has_no_account(client):
    response = await StaffClient(client).sign_in()

    assert response.status_code == 401


async def test_sign_in_returns_to_the_requested_page(visitor):
    login_url = (await visitor.get("/beacons")).url

    response = await visitor.sign_in(query=f"?{login_url.query.decode()}")

    assert response.url.path == "/admin/beacons"


async def test_sign_in_never_returns_to_a_page_outside_the_back_office(visitor):
    response = await visitor.sign_in(query="?next=/config")

    assert response.url.path == "/admin/"


async def test_sign_in_replaces_the_csrf_token(visitor):
    first_token = get_field_value(await visitor.get("/login"), "csrf_token")

    await visitor.sign_in()

    assert visitor.csrf_token != first_token


@pytest.mark.parametrize("settings_overrides", [{"admin_cookie_secure": True}])
async def test_cookie_is_limited_to_https_and_the_back_office(client):
    response = await client.get("/admin/login")

    attributes = set(response.headers["set-cookie"].split("; "))
    assert {"secure", "httponly", "samesite=lax", "path=/admin"} <= attributes


async def test_sign_out_revokes_a_copy_of_the_cookie(staff):
    copied_cookies = httpx.Cookies(staff.client.cookies)
    await staff.post("/logout")

    staff.client.cookies = copied_cookies

    assert not await is_signed_in(staff)


async def test_get_does_not_sign_out(staff):
    response = await staff.get("/logout")

    assert response.status_code == 405
    assert await is_signed_in(staff)


async def test_session_ends_after_twelve_hours(staff, clock):
    clock.set_time(clock.now() + timedelta(hours=12))

    assert not await is_signed_in(staff)


async def test_removing_the_account_ends_its_session(staff, session):
    await accounts.remove_account(session, STAFF_USERNAME)
    await session.commit()

    assert not await is_signed_in(staff)


async def test_resetting_the_password_ends_the_session(staff, session):
    await accounts.reset_password(session, STAFF_USERNAME, accounts.hash_password("x" * 12))
    await session.commit()

    assert not await is_signed_in(staff)
