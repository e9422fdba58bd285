from fastapi import APIRouter, Depends

from carrel.assignments import booking, queries, service
from carrel.assignments.dependencies import MemberRequestDep
from carrel.assignments.schemas import (
    AssignmentResponse,
    PresenceProof,
    PresenceReport,
    SeatRequest,
)
from carrel.auth.dependencies import get_active_member
from carrel.core.schemas import EntityId

REQUIRE_ACTIVE_MEMBER = [Depends(get_active_member)]

router = APIRouter(tags=["assignments"])


@router.post("/assignments")
async def create_assignment(body: SeatRequest, request: MemberRequestDep) -> AssignmentResponse:
    """Book a seat. Repeating one's own booking returns that assignment."""
    async with request.limit_attempts():
        detail = await booking.book_seat(
            request.session, request.member_id, body.seat_id, body, request.now, request.time_zone
        )
    return await request.commit_and_respond(detail)


@router.get("/me/assignment")
async def get_current_assignment(request: MemberRequestDep) -> AssignmentResponse | None:
    """Return the active or away assignment."""
    detail = await queries.find_current_assignment(request.session, request.member_id, request.now)
    return await request.commit_and_respond(detail) if detail else None


@router.get("/me/assignment/latest")
async def get_latest_assignment(request: MemberRequestDep) -> AssignmentResponse | None:
    """Return the most recent assignment, whether or not it has ended."""
    assignment_id = await queries.find_latest_assignment_id(request.session, request.member_id)
    return await get_assignment(assignment_id, request) if assignment_id else None


@router.get("/assignments/{assignment_id}")
async def get_assignment(assignment_id: EntityId, request: MemberRequestDep) -> AssignmentResponse:
    return await request.commit_and_respond(await request.lock_assignment(assignment_id))


@router.post("/assignments/{assignment_id}/extend", dependencies=REQUIRE_ACTIVE_MEMBER)
async def extend_assignment(
    assignment_id: EntityId, body: PresenceProof, request: MemberRequestDep
) -> AssignmentResponse:
    async with request.limit_attempts():
        detail = await request.lock_assignment(assignment_id)
        await service.extend_assignment(
            request.session, detail, body, request.now, request.time_zone
        )
    return await request.commit_and_respond(detail)


@router.post("/assignments/{assignment_id}/step-out", dependencies=REQUIRE_ACTIVE_MEMBER)
async def start_step_out(assignment_id: EntityId, request: MemberRequestDep) -> AssignmentResponse:
    detail = await request.lock_assignment(assignment_id)
    await service.start_step_out(request.session, detail, request.now)
    return await request.commit_and_respond(detail)


@router.post("/assignments/{assignment_id}/resume", dependencies=REQUIRE_ACTIVE_MEMBER)
async def resume_assignment(
    assignment_id: EntityId, body: PresenceProof, request: MemberRequestDep
) -> AssignmentResponse:
    """End a step-out or a pending check-out."""
    async with request.limit_attempts():
        detail = await request.lock_assignment(assignment_id)
        await service.resume_assignment(request.session, detail, body, request.now)
    return await request.commit_and_respond(detail)


@router.post("/assignments/{assignment_id}/move")
async def move_assignment(
    assignment_id: EntityId, body: SeatRequest, request: MemberRequestDep
) -> AssignmentResponse:
    """Change seats. The assignment keeps its id and its end time, capped at the room's closing."""
    async with request.limit_attempts():
        detail = await request.lock_assignment(assignment_id)
        detail = await booking.move_assignment(
            request.session, detail, request.member_id, body, request.now, request.time_zone
        )
    return await request.commit_and_respond(detail)


@router.post("/assignments/{assignment_id}/release")
async def release_assignment(
    assignment_id: EntityId, request: MemberRequestDep
) -> AssignmentResponse:
    detail = await request.lock_assignment(assignment_id)
    await service.release_assignment(request.session, detail, request.now)
    return await request.commit_and_respond(detail)


@router.post("/assignments/{assignment_id}/presence")
async def report_presence(
    assignment_id: EntityId, body: PresenceReport, request: MemberRequestDep
) -> AssignmentResponse:
    """A report that is stale, from another device or for an ended assignment is ignored."""
    detail = await request.lock_assignment(assignment_id)
    await service.record_presence(request.session, detail, body, request.now)
    return await request.commit_and_respond(detail)
