"""Runs an upload in the worker, which holds an advisory lock for as long as it is alive."""

from pathlib import Path

from sqlalchemy import text
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.admin import uploads
from carrel.core.context import AppContext
from carrel.imports.options import ImportKind
from carrel.imports.service import run_import
from carrel.models.staff import Upload, UploadStatus

# The first key of PostgreSQL's two-key advisory lock. The second is the upload id.
UPLOAD_LOCK_NAMESPACE = 7003
# Celery delivers a task again when its process dies, which a file can cause every time.
MAX_ATTEMPTS = 3
MIN_PROGRESS_STEP = 0.01

LOCKED_IDS_QUERY = text("""
    SELECT objid::integer FROM pg_locks
    WHERE locktype = 'advisory' AND classid = :namespace AND objsubid = 2 AND granted
      AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
""")


async def get_locked_upload_ids(session: AsyncSession) -> set[int]:
    """An upload that is RUNNING and not among these ids has lost its worker."""
    connection = await session.connection()
    return set(await connection.scalars(LOCKED_IDS_QUERY, {"namespace": UPLOAD_LOCK_NAMESPACE}))


async def try_lock_upload(session: AsyncSession, upload_id: int) -> bool:
    """Lock until the transaction of `session` ends. Return False if another one has the lock."""
    lock = func.pg_try_advisory_xact_lock(UPLOAD_LOCK_NAMESPACE, upload_id)
    return bool((await session.exec(select(lock))).one())


async def run_upload(context: AppContext, upload_id: int) -> None:
    """Safe to call twice for one run: the second call finds the lock held or the run ended."""
    async with context.session_factory() as lock_session, context.session_factory() as session:
        if not await try_lock_upload(lock_session, upload_id):
            return
        upload = await session.get(Upload, upload_id)
        if upload is None or upload.status not in (UploadStatus.QUEUED, UploadStatus.RUNNING):
            return
        try:
            await attempt_run(context, session, upload)
        except Exception:
            await session.rollback()
            failure = "The import stopped on an unexpected error. The worker's log has the cause."
            await session.exec(
                update(Upload)
                .where(col(Upload.id) == upload_id)
                .values(status=UploadStatus.FAILED, failure=failure)
            )
            raise
        finally:
            await session.commit()


async def attempt_run(context: AppContext, session: AsyncSession, upload: Upload) -> None:
    path = upload.storage_key and uploads.get_file_path(context.settings, upload.storage_key)
    if not path or not path.is_file():
        failure = "The worker can't find the file. It must share the server's upload directory."
        uploads.fail_run(upload, failure)
    elif upload.attempt_count >= MAX_ATTEMPTS:
        uploads.fail_run(upload, f"The worker stopped {MAX_ATTEMPTS} times on this file.")
    else:
        await import_file(context, session, upload, path)


async def import_file(
    context: AppContext, session: AsyncSession, upload: Upload, path: Path
) -> None:
    upload.status = UploadStatus.RUNNING
    upload.attempt_count += 1
    upload.progress = 0
    await session.commit()

    async def save_progress(fraction: float) -> None:
        if fraction - upload.progress >= MIN_PROGRESS_STEP:
            upload.progress = fraction
            await session.commit()

    options = uploads.get_options(upload)
    result = await run_import(context, ImportKind(upload.kind), path, options, save_progress)
    upload.status = UploadStatus.FINISHED
    upload.result = result.model_dump(mode="json")
    await session.commit()
    if result.is_saved:
        uploads.delete_file(context.settings, upload)
