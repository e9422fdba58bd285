"""Route dependencies for reading and changing an account that the library system owns.

They commit, which returns the request's connection to the pool before it waits for a slot.
"""

from collections.abc import AsyncIterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.accounts.limiter import LibrarySystemLimiter
from carrel.accounts.service import expire_section, get_sync, refresh_expired_section
from carrel.auth.dependencies import MemberDep
from carrel.core.dependencies import NowDep, SessionDep
from carrel.library_system.dependencies import LibrarySystemDep
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.protocol import LibrarySystem
from carrel.models.account_sync import AccountSection, AccountSync
from carrel.models.member import Member

DATA_AS_OF_HEADER = "X-Data-As-Of"
# FastAPI types `responses` with Any.
STORED_COPY_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "headers": {
            DATA_AS_OF_HEADER: {
                "description": "Sent only while the library system is down: when this was read.",
                "schema": {"type": "string", "format": "date-time"},
            }
        }
    }
}


def get_limiter(request: Request) -> LibrarySystemLimiter:
    limiter: LibrarySystemLimiter = request.app.state.library_system_limiter
    return limiter


@dataclass
class AccountRefresher:
    request: Request
    response: Response
    session: AsyncSession
    library_system: LibrarySystem
    now: datetime

    async def refresh(self, member: Member, section: AccountSection) -> None:
        """Refresh an expired section, or date the stored copy in `DATA_AS_OF_HEADER`."""
        if member.external_id is None:
            return
        sync = await self._refresh_if_expired(member, section)
        if sync.synced_at is None:
            raise LibrarySystemUnavailableError(f"member_id={member.id} has no stored copy")
        if sync.has_failed or sync.expires_at <= self.now:
            self.response.headers[DATA_AS_OF_HEADER] = sync.synced_at.isoformat()

    async def _refresh_if_expired(self, member: Member, section: AccountSection) -> AccountSync:
        sync = await get_sync(self.session, member.id, section, self.now)
        if sync.expires_at > self.now:
            return sync
        await self.session.commit()
        with suppress(LibrarySystemUnavailableError):
            async with get_limiter(self.request).acquire_slot():
                sync = await refresh_expired_section(
                    self.session, self.library_system, member, section, self.now
                )
                await self.session.commit()
        return sync


async def get_account_refresher(
    request: Request,
    response: Response,
    session: SessionDep,
    library_system: LibrarySystemDep,
    now: NowDep,
) -> AccountRefresher:
    return AccountRefresher(request, response, session, library_system, now)


async def admit_account_change(
    request: Request, member: MemberDep, session: SessionDep, now: NowDep
) -> AsyncIterator[Member]:
    """Yield the member once the request may wait for the library system."""
    if member.external_id is None:
        yield member
        return
    # A refused or unconfirmed change rolls back its own refresh, so the next read needs one.
    await expire_section(session, member.id, AccountSection.CURRENT, now)
    await session.commit()
    async with get_limiter(request).acquire_slot():
        yield member


AccountRefresherDep = Annotated[AccountRefresher, Depends(get_account_refresher)]
AdmittedMemberDep = Annotated[Member, Depends(admit_account_change, scope="function")]
