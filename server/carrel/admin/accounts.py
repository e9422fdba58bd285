"""Staff accounts and their sessions."""

import asyncio
import re
from datetime import datetime, timedelta
from uuid import UUID

from pwdlib import PasswordHash
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.database import SessionFactory
from carrel.core.errors import InvalidRequestError, NotFoundError
from carrel.models.staff import StaffAccount, StaffSession

USERNAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9.@_+-]{1,63}")
MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256
SESSION_DURATION = timedelta(hours=12)

password_hasher = PasswordHash.recommended()


def normalize_username(username: str) -> str:
    return username.strip().lower()


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidRequestError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    return password_hasher.hash(password)


async def find_account(session: AsyncSession, username: str) -> StaffAccount | None:
    query = select(StaffAccount).where(StaffAccount.username == normalize_username(username))
    return (await session.exec(query)).first()


async def get_account(session: AsyncSession, username: str) -> StaffAccount:
    account = await find_account(session, username)
    if account is None:
        raise NotFoundError(f"There is no staff account named {username}")
    return account


async def create_account(session: AsyncSession, username: str, password_hash: str) -> StaffAccount:
    username = normalize_username(username)
    if not USERNAME_PATTERN.fullmatch(username):
        raise InvalidRequestError("A username has 2 to 64 letters, digits or the signs . @ _ + -")
    if await find_account(session, username):
        raise InvalidRequestError(f"There is already a staff account named {username}")
    account = StaffAccount(username=username, password_hash=password_hash)
    session.add(account)
    await session.flush()
    return account


async def reset_password(session: AsyncSession, username: str, password_hash: str) -> None:
    """Set the password and end the account's sessions."""
    account = await get_account(session, username)
    account.password_hash = password_hash
    await session.exec(delete(StaffSession).where(col(StaffSession.account_id) == account.id))


async def remove_account(session: AsyncSession, username: str) -> None:
    """Delete the account. Its sessions cascade, and its log entries stay."""
    await session.delete(await get_account(session, username))
    await session.flush()


async def verify_credentials(
    session_factory: SessionFactory, username: str, password: str
) -> StaffAccount | None:
    async with session_factory() as session:
        account = await find_account(session, username)
    if account is None:
        # Hashing takes as long as verifying, so the response time does not reveal usernames.
        await asyncio.to_thread(password_hasher.hash, password)
        return None
    is_correct = await asyncio.to_thread(password_hasher.verify, password, account.password_hash)
    return account if is_correct else None


async def start_session(session: AsyncSession, account_id: int, now: datetime) -> UUID:
    await session.exec(delete(StaffSession).where(col(StaffSession.expires_at) <= now))
    staff_session = StaffSession(account_id=account_id, expires_at=now + SESSION_DURATION)
    session.add(staff_session)
    await session.flush()
    return staff_session.id


async def find_session_username(
    session: AsyncSession, session_id: UUID, now: datetime
) -> str | None:
    query = (
        select(StaffAccount.username)
        .join(StaffSession)
        .where(StaffSession.id == session_id, StaffSession.expires_at > now)
    )
    return (await session.exec(query)).first()


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(StaffSession).where(col(StaffSession.id) == session_id))
