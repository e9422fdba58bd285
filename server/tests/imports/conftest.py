import pytest
from sqlmodel import select

from carrel.imports.options import ImportKind, ImportOptions
from carrel.imports.service import run_import


@pytest.fixture
def import_content(context, tmp_path):
    async def write_and_import(kind, content, on_progress=None, **options):
        path = tmp_path / "upload"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return await run_import(
            context, ImportKind(kind), path, ImportOptions(**options), on_progress
        )

    return write_and_import


@pytest.fixture
def read_columns(context):
    """Return the committed values of one column, or tuples of several, in id order."""

    async def read(*columns):
        async with context.session_factory() as session:
            return (await session.exec(select(*columns).order_by(columns[0].class_.id))).all()

    return read
