"""Member sessions and the rotation of their refresh tokens."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.auth.errors import InvalidTokenError
from carrel.auth.tokens import RefreshClaims
from carrel.models.member import MemberSession

# Counted from the last refresh; long enough to span a summer break.
SESSION_IDLE_TIMEOUT = timedelta(days=120)


async def create_member_session(
    session: AsyncSession, member_id: int, now: datetime
) -> MemberSession:
    member_session = MemberSession(member_id=member_id, expires_at=now + SESSION_IDLE_TIMEOUT)
    session.add(member_session)
    await session.flush()
    return member_session


async def lock_member_session(
    session: AsyncSession, claims: RefreshClaims, now: datetime
) -> MemberSession:
    """Return the session if `claims` names its current or its previous generation."""
    query = select(MemberSession).where(
        MemberSession.id == claims.session_id,
        MemberSession.expires_at > now,
        col(MemberSession.generation).in_([claims.generation, claims.generation + 1]),
    )
    member_session = (await session.exec(query.with_for_update())).first()
    if member_session is None:
        raise InvalidTokenError
    return member_session


async def rotate_member_session(
    session: AsyncSession, claims: RefreshClaims, now: datetime
) -> MemberSession:
    """Advance to the successor of `claims`. A repeated call gives the same successor."""
    member_session = await lock_member_session(session, claims, now)
    member_session.generation = claims.generation + 1
    member_session.expires_at = now + SESSION_IDLE_TIMEOUT
    await session.flush()
    return member_session


async def revoke_member_session(session: AsyncSession, claims: RefreshClaims) -> None:
    await session.exec(delete(MemberSession).where(col(MemberSession.id) == claims.session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(MemberSession).where(col(MemberSession.expires_at) <= now))
