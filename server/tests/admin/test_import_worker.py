"""Uploads with a real, stopped, killed or unreachable worker."""

import shutil
import socket
from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlmodel import update

from carrel.admin import upload_runner
from carrel.admin.upload_runner import MAX_ATTEMPTS, run_upload, try_lock_upload
from carrel.models.staff import Upload, UploadStatus
from dev.processes import start_module, wait_until
from tests.admin.staff_client import get_text

ROOMS_CSV = "name,opens_at,closes_at\nNorth,09:00,22:00\n"
WORKER_ARGUMENTS = ["celery", "--quiet", "--app", "carrel.worker", "worker", "--pool", "solo"]


@pytest.fixture(params=["refusing", "silent"])
def broken_redis_url(request):
    """The address of a loopback port that this test has bound and that never answers."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if request.param == "silent":
            server_socket.listen()
        yield f"redis://127.0.0.1:{server_socket.getsockname()[1]}/0"


async def get_upload_text(staff):
    return get_text(await staff.get("/imports/1"))


async def wait_for_text(staff, expected):
    async def has_text():
        return expected in await get_upload_text(staff)

    await wait_until(has_text)


async def test_killed_worker_shows_as_interrupted_and_the_file_runs_again(
    staff, session, environment
):
    await staff.upload("rooms", ROOMS_CSV)
    # The lock stops the first worker in the middle of the file.
    await session.exec(text("LOCK TABLE rooms"))
    with start_module(WORKER_ARGUMENTS, environment):
        await wait_for_text(staff, "Checking the file")
    await session.rollback()
    await wait_for_text(staff, "The worker stopped during the preview")

    await staff.post("/imports/1/run", mode="preview")
    with start_module(WORKER_ARGUMENTS, environment):
        await wait_for_text(staff, "Import this file")

    assert "To add 1" in await get_upload_text(staff)


async def test_upload_with_redis_down_says_so_and_can_run_later(
    staff, settings, context, broken_redis_url
):
    working_redis_url, settings.redis_url = settings.redis_url, broken_redis_url

    response = await staff.upload("rooms", ROOMS_CSV)
    settings.redis_url = working_redis_url
    await staff.post("/imports/1/run", mode="preview")
    await run_upload(context, 1)

    assert "The job queue (Redis) can't be reached" in get_text(response)
    assert "To add 1" in await get_upload_text(staff)


async def test_long_wait_points_at_the_worker(staff, clock):
    await staff.upload("rooms", ROOMS_CSV)

    clock.set_time(clock.now() + timedelta(minutes=1))

    assert "The worker hasn't started on this yet" in await get_upload_text(staff)


@pytest.mark.parametrize(
    ("attempt_count", "expected"), [(1, "To add 1"), (MAX_ATTEMPTS, "The worker stopped 3 times")]
)
async def test_redelivered_task_runs_until_the_attempt_limit(
    staff, session, context, attempt_count, expected
):
    await staff.upload("rooms", ROOMS_CSV)
    await session.exec(
        update(Upload).values(status=UploadStatus.RUNNING, attempt_count=attempt_count)
    )
    await session.commit()

    await run_upload(context, 1)

    assert expected in await get_upload_text(staff)


async def test_duplicate_task_leaves_a_locked_upload_alone(staff, session, context):
    await staff.upload("rooms", ROOMS_CSV)
    await try_lock_upload(session, 1)

    await run_upload(context, 1)

    assert "Waiting to start" in await get_upload_text(staff)


async def test_running_upload_cannot_be_started_again(staff, session):
    await staff.upload("rooms", ROOMS_CSV)
    await try_lock_upload(session, 1)

    response = await staff.post("/imports/1/run", mode="import")

    assert "This file is being processed" in get_text(response)


async def test_page_shows_the_reported_progress(staff, context, monkeypatch):
    page_texts = []
    run_import = upload_runner.run_import

    async def run_import_and_capture_page(context, kind, path, options, on_progress):
        await on_progress(0.4)
        page_texts.append(await get_upload_text(staff))
        return await run_import(context, kind, path, options, on_progress)

    monkeypatch.setattr(upload_runner, "run_import", run_import_and_capture_page)
    await staff.upload("rooms", ROOMS_CSV)

    await run_upload(context, 1)

    assert "Checking the file 40%" in page_texts[0]


async def test_unexpected_error_shows_as_failed(staff, context, monkeypatch):
    async def raise_error(*_):
        raise RuntimeError

    monkeypatch.setattr(upload_runner, "run_import", raise_error)
    await staff.upload("rooms", ROOMS_CSV)

    with pytest.raises(RuntimeError):
        await run_upload(context, 1)

    assert "The preview failed" in await get_upload_text(staff)


async def test_worker_without_the_file_names_the_cause(staff, context, settings):
    await staff.upload("rooms", ROOMS_CSV)
    shutil.rmtree(settings.upload_directory)

    await run_upload(context, 1)

    assert "must share the server's upload directory" in await get_upload_text(staff)
