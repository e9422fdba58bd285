import asyncio

from celery import shared_task

from carrel.admin import retention
from carrel.admin.upload_runner import run_upload
from carrel.admin.uploads import IMPORT_TASK_NAME
from carrel.core.context import open_job_context


@shared_task(name=IMPORT_TASK_NAME)
def run_import(upload_id: int) -> None:
    async def run_in_context() -> None:
        async with open_job_context() as context:
            await run_upload(context, upload_id)

    asyncio.run(run_in_context())


@shared_task(name="admin.apply_retention")
def apply_retention() -> None:
    async def run_in_context() -> None:
        async with open_job_context() as context, context.session_factory.begin() as session:
            await retention.apply_retention(session, context.settings, context.clock.now())

    asyncio.run(run_in_context())
