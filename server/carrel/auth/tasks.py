from celery import shared_task

from carrel.auth.sessions import delete_expired_sessions
from carrel.core.context import AppContext, run_job


@shared_task(name="auth.purge_sessions")
def purge_sessions() -> None:
    async def run_purge(context: AppContext) -> None:
        async with context.session_factory.begin() as session:
            await delete_expired_sessions(session, context.clock.now())

    run_job(run_purge)
