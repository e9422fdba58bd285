"""The `carrel` command."""

import typer

app = typer.Typer(
    help="Manage a Carrel installation.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
