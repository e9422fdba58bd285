"""A real worker process, reached through the Redis broker."""

from datetime import date

from carrel.core.task_queue import create_task_queue
from dev.processes import start_module, wait_until
from dev.settings import build_dev_environment
from tests.factories.circulation import create_loan
from tests.factories.members import create_member
from tests.fakes.smtp import serve_mailbox

WORKER_ARGUMENTS = ["celery", "--quiet", "--app", "carrel.worker", "worker", "--concurrency", "1"]


async def test_worker_mails_overdue_notice(session, settings, database_name):
    member = await create_member(session, email="mina@example.edu")
    await create_loan(session, member, due_date=date(2020, 1, 1))

    async with serve_mailbox() as mailbox:

        async def has_message():
            return bool(mailbox.messages)

        environment = build_dev_environment(database_name) | {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(mailbox.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "library@example.edu",
        }
        with start_module(WORKER_ARGUMENTS, environment), create_task_queue(settings) as task_queue:
            task_queue.send_task("circulation.send_notices")
            await wait_until(has_message)

    assert mailbox.list_subjects() == ["Library items overdue"]
