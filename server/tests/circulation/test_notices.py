import asyncio
from datetime import date, timedelta

import pytest

from carrel.auth.sessions import create_member_session
from carrel.circulation.account_refresh import refresh_accounts
from carrel.circulation.notices import send_notices
from carrel.mail.sender import MailServerError
from tests.fakes.smtp import serve_mailbox

ADDRESS = "mina@example.edu"
DUE_SOON_DATE = date(2027, 3, 4)


@pytest.fixture
async def mailbox():
    async with serve_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def extra_settings(mailbox):
    return {
        "smtp_host": "127.0.0.1",
        "smtp_port": mailbox.port,
        "smtp_security": "none",
        "mail_from": "library@example.edu",
    }


@pytest.fixture
def add_recipient(library, session, clock):
    async def add_signed_in_member(email):
        member = await library.add_member(name="Mina Park", email=email)
        await create_member_session(session, member.id, clock.now())
        await session.commit()
        return member

    return add_signed_in_member


@pytest.fixture
async def member(add_recipient):
    return await add_recipient(ADDRESS)


@pytest.fixture
def run_tasks(app, context):
    async def run_scheduled_tasks():
        await refresh_accounts(context, app.state.library_system)
        await send_notices(context)

    return run_scheduled_tasks


def get_text(message):
    return message.get_body().get_content()


async def test_ready_hold_is_mailed_with_pickup_date(library, member, mailbox, run_tasks):
    item = await library.add_lent_item("소년이 온다")
    await library.add_hold(item, member)
    await library.return_copy(item)

    await run_tasks()

    (message,) = mailbox.messages
    assert message["To"].addresses[0].addr_spec == ADDRESS
    assert message["Subject"] == "Your hold is ready for pickup"
    assert "- 소년이 온다 (pick up by Thu 4 Mar)" in get_text(message)


async def test_sender_is_named_after_library(library, member, mailbox, settings, run_tasks):
    settings.library_name = "중앙도서관, Main Campus"
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)

    await run_tasks()

    (sender,) = mailbox.messages[0]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (settings.library_name, settings.mail_from)


async def test_loans_due_within_three_days_share_one_mail(library, member, mailbox, run_tasks):
    await library.add_lent_item("Cosmos", member, due_date=date(2027, 3, 1))
    await library.add_lent_item("Calculus", member, due_date=DUE_SOON_DATE)
    await library.add_lent_item("Beloved", member, due_date=date(2027, 3, 5))

    await run_tasks()

    (message,) = mailbox.messages
    titles = [line for line in get_text(message).splitlines() if line.startswith("- ")]
    assert titles == ["- Cosmos (due Mon 1 Mar)", "- Calculus (due Thu 4 Mar)"]


async def test_each_event_is_mailed_once(library, member, mailbox, clock, run_tasks):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 2))

    for _ in range(4):
        await run_tasks()
        clock.advance_time(timedelta(days=1))

    assert mailbox.list_subjects() == ["Library items due soon", "Library items overdue"]


@pytest.mark.usefixtures("idle_connections")
async def test_parallel_runs_send_one_mail(library, member, mailbox, run_tasks):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)

    await asyncio.gather(run_tasks(), run_tasks())

    assert len(mailbox.messages) == 1


async def test_new_due_date_gets_its_own_mail(library, member, api, mailbox, clock, run_tasks):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    await run_tasks()
    await api.extend_only_loan()
    clock.advance_time(timedelta(days=11))

    await run_tasks()

    assert mailbox.list_subjects() == ["Library items due soon"] * 2


@pytest.mark.parametrize(
    "reply", ["451 Try again later", "530 Authentication required", "554 5.7.1 Relay access denied"]
)
async def test_deferred_mail_is_retried(library, member, mailbox, run_tasks, reply):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    mailbox.refusals[ADDRESS] = reply
    await run_tasks()
    assert mailbox.messages == []
    mailbox.refusals.clear()

    await run_tasks()

    assert len(mailbox.messages) == 1


async def test_deferred_mail_is_dropped_after_return(library, member, mailbox, clock, run_tasks):
    item = await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    mailbox.refusals[ADDRESS] = "451 Try again later"
    await run_tasks()
    mailbox.refusals.clear()
    await library.return_copy(item)
    clock.advance_time(timedelta(hours=1))

    await run_tasks()

    assert mailbox.messages == []


async def test_permanently_refused_mail_is_not_retried(library, member, mailbox, run_tasks):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    mailbox.refusals[ADDRESS] = "550 No such user"
    await run_tasks()
    mailbox.refusals.clear()

    await run_tasks()

    assert mailbox.messages == []


@pytest.mark.parametrize("address", [None, "not an address", "a@example.edu\r\nBcc: b@example.edu"])
async def test_unusable_address_does_not_block_other_members(
    library, add_recipient, member, mailbox, run_tasks, address
):
    await library.add_lent_item(member=await add_recipient(address), due_date=date(2027, 3, 2))
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)

    await run_tasks()

    assert [message["To"].addresses[0].addr_spec for message in mailbox.messages] == [ADDRESS]


async def test_unreachable_server_leaves_mail_unsent(library, member, mailbox, settings, run_tasks):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    mailbox.stop_server()
    with pytest.raises(MailServerError):
        await run_tasks()

    async with serve_mailbox() as new_mailbox:
        settings.smtp_port = new_mailbox.port
        await run_tasks()

    assert len(new_mailbox.messages) == 1


async def test_mail_is_off_without_smtp_host(library, member, mailbox, settings, run_tasks):
    await library.add_lent_item(member=member, due_date=DUE_SOON_DATE)
    settings.smtp_host = None

    await run_tasks()

    assert mailbox.messages == []


@pytest.mark.parametrize("backend", ["koha"])
async def test_outdated_copy_is_not_mailed(library, member, koha, mailbox, clock, api, run_tasks):
    await library.add_lent_item(member=member, due_date=date(2027, 3, 5))
    await api.list_loans()
    koha.is_down = True
    clock.advance_time(timedelta(days=1))

    await run_tasks()

    assert mailbox.messages == []
