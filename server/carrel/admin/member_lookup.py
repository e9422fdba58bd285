"""Finds the member whose card is at the desk."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.auth.members import save_member
from carrel.core.errors import NotFoundError
from carrel.library_system.errors import LibrarySystemUnavailableError, MemberNotFoundError
from carrel.library_system.protocol import LibrarySystem
from carrel.models.member import Member


async def find_stored_member(session: AsyncSession, library_id: str) -> Member | None:
    return (await session.exec(select(Member).where(Member.library_id == library_id))).first()


async def refresh_member(
    session: AsyncSession, library_system: LibrarySystem, library_id: str
) -> Member:
    """Ask the library system, which also knows members who have never opened the app.

    Call before `session` has run a query, so that no connection is held during the request.
    """
    try:
        profile = await library_system.get_member(library_id)
    except MemberNotFoundError:
        raise NotFoundError(f"No member found with the library ID {library_id}") from None
    except LibrarySystemUnavailableError:
        # The standalone backend raises this for an unknown library ID too.
        member = await find_stored_member(session, library_id)
        if member is None:
            raise NotFoundError(
                f"No member found with the library ID {library_id}. "
                "Check the number, and that the library system is running"
            ) from None
        return member
    return await save_member(session, profile)
