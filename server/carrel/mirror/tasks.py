from contextlib import aclosing

from celery import shared_task

from carrel.core.context import AppContext, run_job
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.catalog import KohaCatalog
from carrel.mirror import service


@shared_task(name="mirror.sync_catalog")
def sync_catalog() -> None:
    async def run_sync(context: AppContext) -> None:
        if context.settings.library_system_backend != "koha":
            return
        async with aclosing(KohaApi(context.settings)) as api:
            await service.sync_catalog(context, KohaCatalog(api))

    run_job(run_sync)
