"""Locks a member's account and refreshes it from the library system.

A member without `external_id` has no account there, and the refresh functions skip them.
"""

from datetime import datetime, timedelta

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.accounts.store import store_holds, store_loans
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.protocol import LibrarySystem
from carrel.models.account_sync import AccountSection, AccountSync
from carrel.models.member import Member

# The first key of PostgreSQL's two-key advisory lock. The second is the member id.
ACCOUNT_LOCK_NAMESPACE = 7001
MAX_AGES = {
    AccountSection.CURRENT: timedelta(minutes=1),
    AccountSection.HISTORY: timedelta(minutes=10),
}
RETRY_INTERVAL = timedelta(seconds=15)


async def lock_account(session: AsyncSession, member_id: int) -> None:
    """Lock until the transaction ends. Take this lock before any item lock.

    The lock is advisory: one on the member's row would delay sign-in and seat booking.
    """
    await session.exec(select(func.pg_advisory_xact_lock(ACCOUNT_LOCK_NAMESPACE, member_id)))


async def begin_account_change(
    session: AsyncSession, library_system: LibrarySystem, member: Member, now: datetime
) -> None:
    """Lock and refresh the account, so that rules see an earlier write that timed out."""
    await lock_account(session, member.id)
    await refresh_section(session, library_system, member, AccountSection.CURRENT, now)


async def refresh_expired_section(
    session: AsyncSession,
    library_system: LibrarySystem,
    member: Member,
    section: AccountSection,
    now: datetime,
) -> AccountSync:
    """Refresh `section` unless another request just did. An outage is recorded, not raised."""
    await lock_account(session, member.id)
    sync = await get_sync(session, member.id, section, now)
    if sync.expires_at > now:
        return sync
    session.add(sync)
    try:
        await refresh_section(session, library_system, member, section, now)
    except LibrarySystemUnavailableError:
        sync.has_failed = True
        sync.expires_at = now + RETRY_INTERVAL
        await session.flush()
    return sync


async def refresh_section(
    session: AsyncSession,
    library_system: LibrarySystem,
    member: Member,
    section: AccountSection,
    now: datetime,
) -> None:
    """Copy `section` from the library system. The caller holds the account lock."""
    if member.external_id is None:
        return
    if section == AccountSection.HISTORY:
        history = await library_system.get_loan_history(member.external_id)
        if history is not None:
            await store_loans(session, member.id, history, is_history=True)
    elif snapshot := await library_system.get_account(member.external_id):
        member.status = snapshot.status
        await store_holds(session, member.id, snapshot.holds)
        if await store_loans(session, member.id, snapshot.loans, is_history=False):
            await expire_section(session, member.id, AccountSection.HISTORY, now)

    sync = await get_sync(session, member.id, section, now)
    sync.synced_at = now
    sync.expires_at = now + MAX_AGES[section]
    sync.has_failed = False
    session.add(sync)
    await session.flush()


async def get_sync(
    session: AsyncSession, member_id: int, section: AccountSection, now: datetime
) -> AccountSync:
    """Return the stored row, or an expired one that is not yet added to the session."""
    sync = await session.get(AccountSync, (member_id, section), populate_existing=True)
    return sync or AccountSync(member_id=member_id, section=section, expires_at=now)


async def expire_section(
    session: AsyncSession, member_id: int, section: AccountSection, now: datetime
) -> None:
    """Make the next read refresh `section`. A row that a refresh has locked is skipped."""
    key = (col(AccountSync.member_id) == member_id) & (col(AccountSync.section) == section)
    unlocked_row = select(AccountSync.member_id).where(key).with_for_update(skip_locked=True)
    await session.exec(
        update(AccountSync)
        .where(key, col(AccountSync.member_id).in_(unlocked_row))
        .values(expires_at=now)
    )
