"""Uploads. `run_upload` is called in place of the worker, which test_import_worker.py starts."""

from datetime import UTC, datetime, timedelta

import pytest
from pymarc import Field, Indicators, Record, Subfield
from sqlmodel import select

from carrel.admin.retention import apply_retention
from carrel.admin.upload_runner import run_upload
from carrel.imports.options import ImportKind
from carrel.models.catalog import Copy
from carrel.models.loan import Loan
from carrel.models.room import Room
from tests.admin.staff_client import get_rows, get_text
from tests.factories.catalog import create_copy

ROOMS_CSV = "name,opens_at,closes_at\n열람실,09:00,22:00\n"


@pytest.fixture
def finish_run(staff, context):
    """Return a function that runs an upload and gives its page."""

    async def run_and_show(upload_id=1):
        await run_upload(context, upload_id)
        return await staff.get(f"/imports/{upload_id}")

    return run_and_show


@pytest.fixture
def import_file(staff, finish_run):
    """Return a function that uploads, previews and imports a file, and gives the last page."""

    async def run_steps(kind, content, **fields):
        upload_id = int((await staff.upload(kind, content, **fields)).url.path.split("/")[-1])
        await finish_run(upload_id)
        await staff.post(f"/imports/{upload_id}/run", mode="import")
        return await finish_run(upload_id)

    return run_steps


async def list_room_names(session):
    return (await session.exec(select(Room.name))).all()


async def test_preview_counts_and_saves_nothing(staff, session, finish_run):
    await staff.upload("rooms", ROOMS_CSV)

    assert "To add 1" in get_text(await finish_run())
    assert await list_room_names(session) == []


async def test_import_saves_the_rows(session, import_file):
    assert "Added 1" in get_text(await import_file("rooms", ROOMS_CSV))
    assert await list_room_names(session) == ["열람실"]


async def test_import_deletes_its_file(settings, import_file):
    await import_file("rooms", ROOMS_CSV)

    assert list(settings.upload_directory.iterdir()) == []


async def test_second_confirmation_does_not_import_again(staff, import_file):
    await import_file("rooms", ROOMS_CSV)

    text = get_text(await staff.post("/imports/1/run", mode="import"))

    assert "no longer on the server" in text
    assert "Added 1" in text


async def test_downloaded_templates_import_in_order(staff, import_file):
    for kind in ImportKind:
        template = await staff.get(f"/imports/templates/{kind}.csv")

        response = await import_file(kind, template.content)

        assert "Imported The changes apply" in get_text(response), kind


async def test_errors_are_listed_by_row_and_column(staff, finish_run):
    await staff.upload("rooms", f"{ROOMS_CSV}South,noon-ish,22:00\n")

    response = await finish_run()

    assert get_rows(response)[0].startswith('3 opens_at "noon-ish"')
    assert "Import this file" not in get_text(response)


async def test_file_without_rows_cannot_be_imported(staff, finish_run):
    await staff.upload("rooms", "name,opens_at,closes_at\n")

    assert "Import this file" not in get_text(await finish_run())


async def test_preview_can_be_repeated_with_another_encoding(staff, finish_run):
    await staff.upload("rooms", ROOMS_CSV.encode("cp949"))
    assert "encoding is not utf-8" in get_text(await finish_run())

    await staff.post("/imports/1/preview", encoding="cp949")

    assert "To add 1" in get_text(await finish_run())


async def test_date_order_reaches_the_import(session, import_file):
    await create_copy(session, barcode="B1")
    content = "library_id,barcode,loaned_at,due_date\n1,B1,01/02/2027 09:00,03/04/2027\n"

    await import_file("loans", content, date_order="day-first")

    loaned_at = (await session.exec(select(Loan.loaned_at))).one()
    assert loaned_at == datetime(2027, 2, 1, tzinfo=UTC)


async def test_copy_field_reaches_the_import(session, import_file):
    fields = [
        Field("245", Indicators("0", "0"), [Subfield("a", "Human Acts")]),
        Field("949", Indicators(" ", " "), [Subfield("i", "B1"), Subfield("l", "Stacks")]),
    ]

    await import_file("catalog", Record(fields=fields).as_marc(), copy_field="949:i:l:a")

    assert (await session.exec(select(Copy.barcode, Copy.location))).all() == [("B1", "Stacks")]


async def test_malformed_copy_field_gets_an_error_at_its_field(staff):
    response = await staff.upload("catalog", "text", copy_field="949")

    assert "Write the copy field as" in get_text(response)


async def test_upload_needs_a_file(staff):
    assert "Choose a file" in get_text(await staff.post("/imports/new", kind="rooms"))


async def test_file_name_does_not_choose_where_the_file_is_stored(staff, settings, tmp_path):
    await staff.upload("rooms", ROOMS_CSV, "../rooms.csv")

    assert list(tmp_path.iterdir()) == [settings.upload_directory]


@pytest.mark.parametrize("settings_overrides", [{"max_upload_megabytes": 1}])
@pytest.mark.parametrize(("size", "status_code"), [(1_000_000, 200), (1_100_000, 413)])
async def test_upload_is_limited_to_the_stated_size(staff, size, status_code):
    assert "Up to 1 MB" in get_text(await staff.get("/imports"))

    assert (await staff.upload("rooms", b"x" * size)).status_code == status_code


async def test_other_forms_keep_a_small_limit(staff):
    assert (await staff.post("/check-in", barcode="x" * 100_000)).status_code == 413


async def test_body_of_a_signed_out_upload_is_not_read(client):
    chunks = [b"--boundary"]

    async def stream_body():
        yield chunks.pop()

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await client.post("/admin/imports/new", content=stream_body(), headers=headers)

    assert (response.status_code, len(chunks)) == (303, 1)


async def test_unwritable_upload_directory_gets_a_clear_message(staff, settings):
    settings.upload_directory.write_text("a file where the directory should be")

    assert "couldn't store the file" in get_text(await staff.upload("rooms", ROOMS_CSV))


async def test_unconfirmed_file_is_deleted_after_a_week(staff, session, settings, clock):
    await staff.upload("rooms", ROOMS_CSV)

    await apply_retention(session, settings, clock.now() + timedelta(days=7))
    await session.commit()

    assert list(settings.upload_directory.iterdir()) == []
    assert "No worker finished this file" in get_text(await staff.get("/imports/1"))
