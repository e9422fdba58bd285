from celery import shared_task

from carrel.admin import retention
from carrel.admin.upload_runner import run_upload
from carrel.admin.uploads import IMPORT_TASK_NAME
from carrel.core.context import AppContext, run_job


@shared_task(name=IMPORT_TASK_NAME)
def run_import(upload_id: int) -> None:
    run_job(lambda context: run_upload(context, upload_id))


@shared_task(name="admin.apply_retention")
def apply_retention() -> None:
    async def run_in_transaction(context: AppContext) -> None:
        async with context.session_factory.begin() as session:
            await retention.apply_retention(session, context.settings, context.clock.now())

    run_job(run_in_transaction)
