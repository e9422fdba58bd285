import asyncio

import pytest
from sqlmodel import select

from carrel.auth.members import save_member
from carrel.core.enums import MemberStatus, MemberType
from carrel.library_system.protocol import MemberProfile
from carrel.models.member import Member
from dev.demo.members import ACTIVE_LOGIN, NEW_LOGIN, SUSPENDED_LOGIN
from tests.factories.members import create_member


async def test_sign_in_returns_a_token_that_identifies_the_member(client, sign_in):
    body = (await sign_in()).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {body['accessToken']}"})

    assert response.json() == body["member"]
    assert body["member"]["name"] == "Mina Park"


async def test_sign_in_trims_the_library_id_and_keeps_leading_zeros(sign_in):
    response = await sign_in(f"  {NEW_LOGIN.library_id} ")

    assert response.json()["member"]["libraryId"] == "00270001"


async def test_sign_in_updates_the_existing_member(session, sign_in):
    member = await create_member(session, library_id=ACTIVE_LOGIN.library_id, name="Old Name")

    body = (await sign_in()).json()

    assert (body["member"]["id"], body["member"]["name"]) == (str(member.id), "Mina Park")


async def test_parallel_first_sign_ins_create_one_member(session, sign_in):
    responses = await asyncio.gather(sign_in(), sign_in(), sign_in())

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert len((await session.exec(select(Member))).all()) == 1


async def test_save_member_keeps_the_member_of_a_replaced_card(session):
    member = await create_member(session, library_id="old-card", external_id="12")
    profile = MemberProfile(
        library_id="new-card",
        external_id="12",
        name="Mina Park",
        type=MemberType.STUDENT,
        status=MemberStatus.ACTIVE,
    )

    saved = await save_member(session, profile)

    assert (saved.id, saved.library_id) == (member.id, "new-card")


async def test_sign_in_rejects_a_wrong_password(sign_in):
    response = await sign_in(password="wrong")

    assert response.status_code == 401
    assert response.json() == {
        "code": "wrong_credentials",
        "message": "Wrong library ID or password",
    }


async def test_sign_in_rejects_a_suspended_member(sign_in):
    response = await sign_in(SUSPENDED_LOGIN.library_id)

    assert (response.status_code, response.json()["code"]) == (403, "member_suspended")


async def test_sign_in_reports_an_outage_as_service_down(sign_in, library_system_state):
    library_system_state.is_down = True

    response = await sign_in()

    assert (response.status_code, response.json()["code"]) == (503, "library_system_unavailable")


@pytest.mark.parametrize("library_id", ["", "   ", "a\x00b", "1" * 65])
async def test_sign_in_rejects_a_malformed_library_id(sign_in, library_id):
    response = await sign_in(library_id)

    assert response.status_code == 422
    assert response.json()["message"].startswith("libraryId: ")


async def test_validation_error_does_not_repeat_the_password(sign_in):
    response = await sign_in(password="secret" * 100)

    assert response.status_code == 422
    assert "secret" not in response.text


async def test_sign_in_rejects_a_password_with_a_lone_surrogate(client):
    body = r'{"libraryId": "20270142", "password": "\ud800"}'

    response = await client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
