import asyncio
from contextlib import aclosing

from celery import shared_task

from carrel.circulation import account_refresh, notices
from carrel.core.context import open_job_context
from carrel.holds import queue
from carrel.library_system.factory import create_library_system


@shared_task(name="circulation.expire_holds")
def expire_holds() -> None:
    async def run_expiry() -> None:
        async with open_job_context() as context, context.session_factory.begin() as session:
            local_now = context.clock.now().astimezone(context.settings.library_time_zone)
            await queue.expire_holds(session, local_now.date())

    asyncio.run(run_expiry())


@shared_task(name="circulation.send_notices")
def send_notices() -> None:
    async def run_delivery() -> None:
        async with open_job_context() as context:
            await notices.send_notices(context)

    asyncio.run(run_delivery())


@shared_task(name="circulation.refresh_accounts")
def refresh_accounts() -> None:
    async def run_refresh() -> None:
        async with (
            open_job_context() as context,
            aclosing(create_library_system(context.settings)) as library_system,
        ):
            await account_refresh.refresh_accounts(context, library_system)

    asyncio.run(run_refresh())
