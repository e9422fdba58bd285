"""The commands that manage staff accounts."""

from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.admin import accounts
from carrel.core.context import AppContext, run_job
from carrel.core.errors import ApiError

app = typer.Typer()

PasswordOption = Annotated[
    str,
    typer.Option(
        prompt=True,
        confirmation_prompt=True,
        hide_input=True,
        help=f"At least {accounts.MIN_PASSWORD_LENGTH} characters. Asked for if left out.",
    ),
]


@app.command("create-admin-user")
def create_admin_user(username: str, password: PasswordOption) -> None:
    """Create a staff account for the back office."""
    run_change(
        lambda session: accounts.create_account(session, username, accounts.hash_password(password))
    )
    typer.echo(f"Created {username}. Sign in at /admin.")


@app.command("reset-admin-password")
def reset_admin_password(username: str, password: PasswordOption) -> None:
    """Give a staff account a new password and sign it out everywhere."""
    run_change(
        lambda session: accounts.reset_password(session, username, accounts.hash_password(password))
    )
    typer.echo(f"Changed the password of {username}.")


@app.command("remove-admin-user")
def remove_admin_user(username: str) -> None:
    """Remove a staff account and sign it out everywhere."""
    run_change(lambda session: accounts.remove_account(session, username))
    typer.echo(f"Removed {username}.")


def run_change(change: Callable[[AsyncSession], Awaitable[object]]) -> None:
    async def run_in_transaction(context: AppContext) -> None:
        async with context.session_factory.begin() as session:
            await change(session)

    try:
        run_job(run_in_transaction)
    except ApiError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from None
