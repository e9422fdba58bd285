import asyncio
from contextlib import aclosing

from celery import shared_task

from carrel.core.context import open_job_context
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.catalog import KohaCatalog
from carrel.mirror import service


@shared_task(name="mirror.sync_catalog")
def sync_catalog() -> None:
    async def run_sync() -> None:
        async with open_job_context() as context:
            if context.settings.library_system_backend != "koha":
                return
            async with aclosing(KohaApi(context.settings)) as api:
                await service.sync_catalog(context, KohaCatalog(api))

    asyncio.run(run_sync())
