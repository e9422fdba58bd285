import asyncio

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from carrel.cli import app as cli
from carrel.models.staff import StaffAccount
from dev.demo.staff import STAFF_USERNAME

PASSWORD = "correct horse battery"


@pytest.fixture
def run_command(environment):
    async def invoke(*arguments, password=PASSWORD):
        typed_text = f"{password}\n{password}\n"
        # The command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, typed_text, environment)

    return invoke


async def test_created_account_can_sign_in(run_command, visitor):
    await run_command("create-admin-user", "Hana")

    response = await visitor.sign_in("hana", PASSWORD)

    assert response.url.path == "/admin/"


async def test_password_is_stored_as_an_argon2_hash(run_command, session):
    await run_command("create-admin-user", "hana")

    account = (await session.exec(select(StaffAccount))).one()
    assert account.password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    ("command", "username", "password", "message"),
    [
        ("create-admin-user", "hana", "too short", "must have 12 to 256 characters"),
        ("create-admin-user", "hana lee", PASSWORD, "A username has 2 to 64"),
        ("create-admin-user", STAFF_USERNAME, PASSWORD, "already a staff account"),
        ("reset-admin-password", "hana", PASSWORD, "no staff account named hana"),
        ("remove-admin-user", "hana", PASSWORD, "no staff account named hana"),
    ],
)
async def test_refusal_names_the_cause(run_command, account, command, username, password, message):
    result = await run_command(command, username, password=password)

    assert result.exit_code == 1
    assert message in result.output


async def test_reset_password_signs_in(run_command, visitor):
    await run_command("reset-admin-password", STAFF_USERNAME)

    response = await visitor.sign_in(STAFF_USERNAME, PASSWORD)

    assert response.url.path == "/admin/"


async def test_removed_account_cannot_sign_in(run_command, visitor):
    await run_command("remove-admin-user", STAFF_USERNAME)

    assert (await visitor.sign_in()).status_code == 401
