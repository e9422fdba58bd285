"""Stores uploaded import files and queues their runs."""

import asyncio
import logging
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from kombu.exceptions import OperationalError
from pydantic import TypeAdapter
from redis.exceptions import RedisError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from carrel.core.errors import ServiceUnavailableError
from carrel.core.settings import Settings
from carrel.core.task_queue import BROKER_TIMEOUT_SECONDS, create_task_queue
from carrel.imports.options import ImportOptions
from carrel.models.staff import Upload, UploadStatus

IMPORT_TASK_NAME = "admin.run_import"
BYTES_PER_MEGABYTE = 1_000_000
CHUNK_BYTES = 1024 * 1024
FILE_RETENTION = timedelta(days=7)
OPTIONS_ADAPTER = TypeAdapter(ImportOptions)
QUEUE_DOWN_MESSAGE = (
    "The job queue (Redis) can't be reached, so nothing was started. "
    "Your file is kept: run it again once the queue is back."
)

logger = logging.getLogger(__name__)


def get_file_path(settings: Settings, storage_key: UUID) -> Path:
    return settings.upload_directory / str(storage_key)


def get_options(upload: Upload) -> ImportOptions:
    return OPTIONS_ADAPTER.validate_python(upload.options)


async def store_file(settings: Settings, file: UploadFile) -> UUID:
    """Copy `file` to UPLOAD_DIRECTORY and return its storage key."""
    storage_key = uuid4()
    path = get_file_path(settings, storage_key)
    try:
        await aiofiles.os.makedirs(settings.upload_directory, mode=0o700, exist_ok=True)
        async with aiofiles.open(path, "wb") as output:
            while chunk := await file.read(CHUNK_BYTES):
                await output.write(chunk)
    except OSError as error:
        logger.error("Cannot write to UPLOAD_DIRECTORY: %s", error)
        with suppress(OSError):
            await aiofiles.os.remove(path)
        raise ServiceUnavailableError(
            "The server couldn't store the file. Ask IT to check its upload directory"
        ) from error
    return storage_key


def delete_file(settings: Settings, upload: Upload) -> None:
    if upload.storage_key:
        get_file_path(settings, upload.storage_key).unlink(missing_ok=True)
        upload.storage_key = None


def prepare_run(upload: Upload, options: ImportOptions, now: datetime) -> None:
    upload.options = OPTIONS_ADAPTER.dump_python(options, mode="json")
    upload.status = UploadStatus.QUEUED
    upload.queued_at = now
    upload.attempt_count = 0
    upload.progress = 0
    upload.result = upload.failure = None


def fail_run(upload: Upload, failure: str) -> None:
    upload.status = UploadStatus.FAILED
    upload.failure = failure


def send_import_task(settings: Settings, upload_id: int) -> None:
    # Without a read timeout, a Redis that accepts connections and hangs would block the request.
    options = {"socket_timeout": BROKER_TIMEOUT_SECONDS}
    with (
        create_task_queue(settings) as task_queue,
        task_queue.connection_for_write(transport_options=options) as connection,
    ):
        connection.ensure_connection(max_retries=0)
        task_queue.send_task(IMPORT_TASK_NAME, args=[upload_id], connection=connection)


async def enqueue_run(session: AsyncSession, settings: Settings, upload: Upload) -> None:
    """Call after committing `prepare_run`. A broker failure is committed as a failed run."""
    try:
        await asyncio.to_thread(send_import_task, settings, upload.id)
    except (OperationalError, RedisError) as error:
        logger.warning("Cannot queue upload_id=%d: %s", upload.id, type(error).__name__)
        fail_run(upload, QUEUE_DOWN_MESSAGE)
        await session.commit()


async def delete_expired_files(session: AsyncSession, settings: Settings, now: datetime) -> None:
    """Delete the files that were last queued FILE_RETENTION ago. A file can name members."""
    uploads = await session.exec(
        select(Upload).where(
            col(Upload.storage_key).is_not(None), Upload.queued_at <= now - FILE_RETENTION
        )
    )
    for upload in uploads:
        delete_file(settings, upload)
        if upload.status in (UploadStatus.QUEUED, UploadStatus.RUNNING):
            fail_run(upload, "No worker finished this file within a week.")
    await session.flush()
