from contextlib import aclosing

from celery import shared_task

from carrel.circulation import account_refresh, notices
from carrel.core.context import AppContext, run_job
from carrel.holds import queue
from carrel.library_system.factory import create_library_system


@shared_task(name="circulation.expire_holds")
def expire_holds() -> None:
    async def run_expiry(context: AppContext) -> None:
        today = context.clock.now().astimezone(context.settings.library_time_zone).date()
        async with context.session_factory.begin() as session:
            await queue.expire_holds(session, today)

    run_job(run_expiry)


@shared_task(name="circulation.send_notices")
def send_notices() -> None:
    run_job(notices.send_notices)


@shared_task(name="circulation.refresh_accounts")
def refresh_accounts() -> None:
    async def run_refresh(context: AppContext) -> None:
        async with aclosing(create_library_system(context.settings)) as library_system:
            await account_refresh.refresh_accounts(context, library_system)

    run_job(run_refresh)
