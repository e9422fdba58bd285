import asyncio

from celery import shared_task

from carrel.auth.sessions import delete_expired_sessions
from carrel.core.context import open_job_context


@shared_task(name="auth.purge_sessions")
def purge_sessions() -> None:
    async def run_purge() -> None:
        async with open_job_context() as context, context.session_factory.begin() as session:
            await delete_expired_sessions(session, context.clock.now())

    asyncio.run(run_purge())
