"""Routes through which the control panel and the app's tests steer the dev server."""

from datetime import datetime, timedelta

from fastapi import APIRouter, Request
from pydantic import AwareDatetime
from sqlmodel import col, select, update

from carrel.core.dependencies import ContextDep, SessionDep
from carrel.core.enums import MemberStatus
from carrel.core.schemas import ApiModel
from carrel.models.member import Member
from carrel.models.room import Beacon
from dev.clock import AdjustableClock
from dev.demo.members import DEMO_LOGINS, DEMO_PASSWORD
from dev.demo.seed import seed_demo_data, seed_seat_data
from dev.library_system import LibrarySystemState
from dev.storage import delete_all_rows, delete_redis_keys

router = APIRouter()


class Login(ApiModel):
    key: str
    description: str
    name: str
    library_id: str
    password: str


class SetupResponse(ApiModel):
    logins: list[Login]
    beacon_key: str
    now: datetime


class ClockChange(ApiModel):
    now: AwareDatetime | None = None
    frozen: bool = True
    advance_ms: float = 0


class ResetRequest(ClockChange):
    seats_only: bool = False


class ClockResponse(ApiModel):
    now: datetime


class LibrarySystemChange(ApiModel):
    is_down: bool


class MemberStatusChange(ApiModel):
    status: MemberStatus


@router.get("/setup")
async def get_setup(context: ContextDep, session: SessionDep) -> SetupResponse:
    beacon = (await session.exec(select(Beacon).order_by(col(Beacon.id)).limit(1))).one()
    return SetupResponse(
        logins=[
            Login.model_validate(vars(login) | {"password": DEMO_PASSWORD}) for login in DEMO_LOGINS
        ],
        beacon_key=f"{beacon.uuid}:{beacon.major}:{beacon.minor}",
        now=context.clock.now(),
    )


@router.post("/clock")
async def change_clock(request: Request, change: ClockChange) -> ClockResponse:
    clock: AdjustableClock = request.app.state.context.clock
    if change.now:
        clock.set_time(change.now, frozen=change.frozen)
    clock.advance_time(timedelta(milliseconds=change.advance_ms))
    return ClockResponse(now=clock.now())


@router.post("/reset")
async def reset_data(
    request: Request, change: ResetRequest, context: ContextDep, session: SessionDep
) -> SetupResponse:
    """Apply `change` to the clock, then replace all data with new demo data."""
    await change_clock(request, change)
    state: LibrarySystemState = request.app.state.library_system_state
    state.is_down = False
    state.status_overrides.clear()
    await delete_redis_keys(context.settings, "limits")
    await delete_all_rows(session)
    if change.seats_only:
        await seed_seat_data(session)
    else:
        await seed_demo_data(session, context.clock.now(), context.settings)
    return await get_setup(context, session)


@router.post("/library-system", status_code=204)
async def change_library_system(request: Request, change: LibrarySystemChange) -> None:
    request.app.state.library_system_state.is_down = change.is_down


@router.post("/members/{library_id}/status", status_code=204)
async def change_member_status(
    request: Request, library_id: str, change: MemberStatusChange, session: SessionDep
) -> None:
    request.app.state.library_system_state.status_overrides[library_id] = change.status
    await session.exec(
        update(Member).where(col(Member.library_id) == library_id).values(status=change.status)
    )
