"""Sign-in and refresh.

Both wait for the library system, so they open their own short transactions: a hung library
system must not hold database connections that seats need.
"""

from contextlib import suppress

from carrel.auth.errors import MemberSuspendedError, WrongCredentialsError
from carrel.auth.members import save_member
from carrel.auth.schemas import MemberResponse, SessionResponse
from carrel.auth.sessions import create_member_session, lock_member_session, rotate_member_session
from carrel.auth.throttle import verify_with_throttle
from carrel.auth.tokens import create_access_token, create_refresh_token, verify_refresh_token
from carrel.core.context import AppContext
from carrel.core.enums import MemberStatus
from carrel.library_system.errors import LibrarySystemUnavailableError, MemberNotFoundError
from carrel.library_system.protocol import LibrarySystem
from carrel.models.member import Member, MemberSession


async def sign_in(
    context: AppContext, library_system: LibrarySystem, library_id: str, password: str
) -> SessionResponse:
    profile = await verify_with_throttle(
        context.rate_limiter,
        f"member:{library_id}",
        lambda: library_system.verify_credentials(library_id, password),
    )
    if profile is None:
        raise WrongCredentialsError
    async with context.session_factory.begin() as session:
        member = await save_member(session, profile)
        if member.status == MemberStatus.ACTIVE:
            member_session = await create_member_session(session, member.id, context.clock.now())
            return build_session_response(context, member, member_session)
    # Raised after the commit, so that the suspension also reaches the member's other devices.
    raise MemberSuspendedError


async def refresh_session(
    context: AppContext, library_system: LibrarySystem, refresh_token: str
) -> SessionResponse:
    claims = verify_refresh_token(refresh_token, context.settings)
    async with context.session_factory.begin() as session:
        member_session = await lock_member_session(session, claims, context.clock.now())
        member = await session.get_one(Member, member_session.member_id)

    profile = None
    # An outage keeps the stored status.
    with suppress(LibrarySystemUnavailableError):
        profile = await library_system.get_member(member.library_id)
    # The library system has given the member's library ID to another patron.
    if profile and member.external_id and profile.external_id != member.external_id:
        raise MemberNotFoundError

    async with context.session_factory.begin() as session:
        member_session = await rotate_member_session(session, claims, context.clock.now())
        if profile is not None:
            await save_member(session, profile)
        member = await session.get_one(Member, member_session.member_id)
    return build_session_response(context, member, member_session)


def build_session_response(
    context: AppContext, member: Member, member_session: MemberSession
) -> SessionResponse:
    return SessionResponse(
        access_token=create_access_token(member.id, context.clock.now(), context.settings),
        refresh_token=create_refresh_token(member_session, context.settings),
        member=MemberResponse.model_validate(member),
    )
