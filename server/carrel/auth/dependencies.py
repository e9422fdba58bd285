"""Identifies the member who sent a request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from carrel.auth.errors import InvalidTokenError, MemberSuspendedError
from carrel.auth.tokens import verify_access_token
from carrel.core.dependencies import SessionDep, get_context
from carrel.core.enums import MemberStatus
from carrel.models.member import Member

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_member_id(request: Request, bearer: BearerDep) -> int:
    if bearer is None:
        raise InvalidTokenError
    context = await get_context(request)
    return verify_access_token(bearer.credentials, context.clock.now(), context.settings)


# Costs no query.
MemberIdDep = Annotated[int, Depends(get_member_id)]


async def get_member(member_id: MemberIdDep, session: SessionDep) -> Member:
    member = await session.get(Member, member_id)
    if member is None:
        raise InvalidTokenError
    return member


MemberDep = Annotated[Member, Depends(get_member)]


async def get_active_member(member: MemberDep) -> Member:
    if member.status == MemberStatus.SUSPENDED:
        raise MemberSuspendedError
    return member


async def get_optional_member(
    request: Request, bearer: BearerDep, session: SessionDep
) -> Member | None:
    """Return None for a guest. An invalid token is still a 401, so that the app refreshes it."""
    if bearer is None:
        return None
    return await get_member(await get_member_id(request, bearer), session)


ActiveMemberDep = Annotated[Member, Depends(get_active_member)]
OptionalMemberDep = Annotated[Member | None, Depends(get_optional_member)]
