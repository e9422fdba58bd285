"""The Celery worker and its schedule: `celery --app carrel.worker worker --beat`."""

from datetime import timedelta

from carrel.core.settings import load_settings
from carrel.core.task_queue import create_task_queue

TASK_MODULES = [
    "carrel.admin.tasks",
    "carrel.assignments.tasks",
    "carrel.auth.tasks",
    "carrel.circulation.tasks",
    "carrel.mirror.tasks",
]
TASK_INTERVALS = {
    "admin.apply_retention": timedelta(hours=1),
    "assignments.apply_deadlines": timedelta(seconds=30),
    "assignments.maintain_history": timedelta(hours=1),
    "auth.purge_sessions": timedelta(hours=6),
    "circulation.expire_holds": timedelta(minutes=5),
    "circulation.refresh_accounts": timedelta(minutes=5),
    "circulation.send_notices": timedelta(minutes=1),
    "mirror.sync_catalog": timedelta(minutes=5),
}

app = create_task_queue(load_settings())
app.conf.include = TASK_MODULES
app.conf.beat_schedule = {
    # A run that is still queued when the next one is due is dropped.
    name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for name, interval in TASK_INTERVALS.items()
}
