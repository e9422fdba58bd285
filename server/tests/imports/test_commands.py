import asyncio

import pytest
from typer.testing import CliRunner

from carrel.cli import app as cli
from dev.settings import build_dev_environment
from tests.factories.marc import build_titled_record, encode_marc21


@pytest.fixture
def run_command(app, database_name, tmp_path):
    async def write_and_run(kind, content, *options):
        path = tmp_path / "file"
        path.write_bytes(content)
        # The command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            ["import", kind, str(path), *options],
            env=build_dev_environment(database_name),
        )

    return write_and_run


async def test_command_prints_a_summary(run_command):
    content = encode_marc21(build_titled_record("1", "A", "945 $iB1$lMain"))

    result = await run_command("catalog", content, "--copy-field", "945:i:l:")

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "Records: 1 created, 0 updated, 0 unchanged",
        "Copies: 1 created, 0 updated, 0 unchanged",
    ]


async def test_command_lists_errors_and_fails(run_command):
    result = await run_command("rooms", b"name,opens_at,closes_at\nHall,,22:00\n")

    assert result.exit_code == 1
    assert result.stderr == "Error in row 2, opens_at: A value is required\n"
    assert result.stdout == "Nothing was imported.\n"


async def test_dry_run_says_that_nothing_was_saved(run_command):
    result = await run_command("rooms", b"name,opens_at,closes_at\nHall,9:00,22:00\n", "--dry-run")

    assert result.stdout.endswith("Dry run: nothing was saved.\n")


async def test_command_rejects_a_malformed_copy_field(run_command):
    assert (await run_command("catalog", b"", "--copy-field", "999")).exit_code == 2
