"""Refreshes accounts from the library system on a schedule, so that mail reflects them."""

from datetime import date, datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.accounts.service import refresh_expired_section
from carrel.circulation.notice_events import DUE_SOON_PERIOD
from carrel.core.context import AppContext
from carrel.library_system.protocol import LibrarySystem
from carrel.models.account_sync import AccountSection, AccountSync
from carrel.models.hold import Hold, is_hold_active
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member, MemberSession

# For a member with an active hold, or a loan that is due soon or overdue.
SHORT_INTERVAL = timedelta(hours=1)
LONG_INTERVAL = timedelta(hours=24)
BATCH_SIZE = 300
MAX_FAILURES = 5


async def refresh_accounts(context: AppContext, library_system: LibrarySystem) -> None:
    """Refresh one batch, oldest first. Stop early when the library system keeps failing."""
    if context.settings.smtp_host is None:
        return
    now = context.clock.now()
    today = now.astimezone(context.settings.library_time_zone).date()
    async with context.session_factory() as session:
        member_ids = await find_outdated_member_ids(session, today, now)

    failure_count = 0
    for member_id in member_ids:
        async with context.session_factory.begin() as session:
            member = await session.get_one(Member, member_id)
            sync = await refresh_expired_section(
                session, library_system, member, AccountSection.CURRENT, context.clock.now()
            )
        failure_count += sync.has_failed
        if failure_count >= MAX_FAILURES:
            return


async def find_outdated_member_ids(session: AsyncSession, today: date, now: datetime) -> list[int]:
    """Return members who are signed in on a device and have a mail address."""
    device_session = select(MemberSession).where(
        MemberSession.member_id == Member.id, MemberSession.expires_at > now
    )
    active_hold = select(Hold).where(Hold.member_id == Member.id, is_hold_active())
    due_loan = select(Loan).where(
        Loan.member_id == Member.id, is_loan_open(), Loan.due_date <= today + DUE_SOON_PERIOD
    )
    expires_at = col(AccountSync.expires_at)
    member_ids = await session.exec(
        select(Member.id)
        .outerjoin(
            AccountSync,
            (col(AccountSync.member_id) == Member.id)
            & (col(AccountSync.section) == AccountSection.CURRENT),
        )
        .where(col(Member.external_id).is_not(None), col(Member.email).is_not(None))
        .where(device_session.exists())
        .where(
            expires_at.is_(None)
            | (expires_at <= now - LONG_INTERVAL)
            | ((expires_at <= now - SHORT_INTERVAL) & (active_hold.exists() | due_loan.exists()))
        )
        .order_by(expires_at.nulls_first())
        .limit(BATCH_SIZE)
    )
    return list(member_ids)
