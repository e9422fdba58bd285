import asyncio

import jwt
import pytest
from sqlmodel import select

from carrel.auth.sessions import SESSION_IDLE_TIMEOUT, delete_expired_sessions
from carrel.auth.tokens import ACCESS_TOKEN_LIFETIME
from carrel.core.enums import MemberStatus
from carrel.models.member import MemberSession
from dev.demo.members import ACTIVE_LOGIN


@pytest.fixture
async def tokens(sign_in):
    return (await sign_in()).json()


async def send_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_me(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_access_token_expires_by_the_injected_clock(client, clock, tokens):
    assert (await get_me(client, tokens["accessToken"])).status_code == 200

    clock.advance_time(ACCESS_TOKEN_LIFETIME)

    assert (await get_me(client, tokens["accessToken"])).status_code == 401


async def test_access_token_with_another_signature_is_rejected(client, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = await get_me(client, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256")))

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert (await get_me(client, tokens["refreshToken"])).status_code == 401


async def test_refresh_returns_a_valid_access_token(client, clock, tokens):
    clock.advance_time(ACCESS_TOKEN_LIFETIME)

    successor = (await send_refresh(client, tokens)).json()

    assert (await get_me(client, successor["accessToken"])).status_code == 200


async def test_previous_refresh_token_returns_the_same_successor(client, tokens):
    responses = await asyncio.gather(*(send_refresh(client, tokens) for _ in range(4)))

    successors = {response.json()["refreshToken"] for response in responses}
    assert len(successors) == 1
    assert tokens["refreshToken"] not in successors


async def test_presenting_the_successor_revokes_the_previous_token(client, tokens):
    successor = (await send_refresh(client, tokens)).json()
    await send_refresh(client, successor)

    assert (await send_refresh(client, tokens)).status_code == 401


async def test_logout_revokes_the_token_and_its_successor(client, tokens):
    successor = (await send_refresh(client, tokens)).json()

    await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await send_refresh(client, tokens)).status_code == 401
    assert (await send_refresh(client, successor)).status_code == 401


async def test_logout_keeps_the_session_of_another_device(client, sign_in, tokens):
    tablet_tokens = (await sign_in()).json()

    await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await send_refresh(client, tablet_tokens)).status_code == 200


async def test_refresh_rejects_an_idle_session(client, clock, tokens):
    clock.advance_time(SESSION_IDLE_TIMEOUT)

    assert (await send_refresh(client, tokens)).status_code == 401


async def test_refresh_reports_a_suspension(client, tokens, library_system_state):
    library_system_state.status_overrides[ACTIVE_LOGIN.library_id] = MemberStatus.SUSPENDED

    response = await send_refresh(client, tokens)

    assert response.json()["member"]["status"] == "suspended"


async def test_refresh_keeps_the_stored_status_in_an_outage(client, tokens, library_system_state):
    library_system_state.is_down = True

    response = await send_refresh(client, tokens)

    assert response.json()["member"]["status"] == "active"


async def test_delete_expired_sessions_keeps_live_sessions(session, clock, sign_in, tokens):
    clock.advance_time(SESSION_IDLE_TIMEOUT)
    await sign_in()

    await delete_expired_sessions(session, clock.now())

    expiries = (await session.exec(select(MemberSession.expires_at))).all()
    assert expiries == [clock.now() + SESSION_IDLE_TIMEOUT]
