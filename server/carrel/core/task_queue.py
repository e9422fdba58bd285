"""The Celery client. `carrel.worker` adds the tasks and the schedule."""

from celery import Celery

from carrel.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2


def create_task_queue(settings: Settings) -> Celery:
    task_queue = Celery("carrel", broker=settings.redis_url)
    task_queue.conf.update(
        timezone=settings.library_time_zone.key,
        task_ignore_result=True,
        # A task whose worker died is delivered again, so every task must be idempotent.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    return task_queue
