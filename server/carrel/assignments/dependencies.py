"""What the assignment routes share: the caller, the rate limits and the response."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItemPerMinute
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.assignments.deadlines import lock_assignment
from carrel.assignments.errors import UnknownBeaconError
from carrel.assignments.queries import AssignmentDetail
from carrel.assignments.responses import build_assignment_response
from carrel.assignments.schemas import AssignmentResponse
from carrel.auth.dependencies import BearerDep, get_member_id
from carrel.core.context import AppContext
from carrel.core.dependencies import SessionDep
from carrel.core.rate_limit import RateLimit
from carrel.rooms.cache import create_stamp
from carrel.rooms.changes import get_changed_room_ids
from carrel.rooms.hub import get_seat_hub

BOOKING_LIMIT = RateLimit("booking", RateLimitItemPerMinute(100, 15))
# A wrong key counts as this many attempts. A limit of its own would cost a second Redis call.
WRONG_BEACON_COST = 10


class MemberRequest:
    """One member's request about an assignment."""

    def __init__(self, request: Request, member_id: int, session: AsyncSession) -> None:
        self._context: AppContext = request.app.state.context
        self._hub = get_seat_hub(request)
        self.member_id = member_id
        self.session = session
        self.now: datetime = self._context.clock.now()
        self.time_zone = self._context.settings.library_time_zone

    async def lock_assignment(self, assignment_id: int) -> AssignmentDetail:
        return await lock_assignment(
            self.session, assignment_id, self.member_id, self.now, self.time_zone
        )

    @asynccontextmanager
    async def limit_attempts(self) -> AsyncIterator[None]:
        """Guard an action that takes a beacon key, so that keys cannot be guessed."""
        rate_limiter, key = self._context.rate_limiter, str(self.member_id)
        await rate_limiter.count_attempt(BOOKING_LIMIT, key)
        try:
            yield
        except UnknownBeaconError:
            await rate_limiter.count_attempt(BOOKING_LIMIT, key, cost=WRONG_BEACON_COST - 1)
            raise

    async def commit_and_respond(self, detail: AssignmentDetail) -> AssignmentResponse:
        """The stamp and the cache invalidation are valid only after the commit."""
        await self.session.commit()
        for room_id in get_changed_room_ids(self.session):
            self._hub.handle_room_change(room_id)
        return build_assignment_response(
            detail, self.member_id, create_stamp(), self.now, self.time_zone
        )


async def get_member_request(
    request: Request, bearer: BearerDep, session: SessionDep
) -> MemberRequest:
    return MemberRequest(request, await get_member_id(request, bearer), session)


MemberRequestDep = Annotated[MemberRequest, Depends(get_member_request, scope="function")]
