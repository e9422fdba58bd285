from contextlib import suppress

from fastapi import APIRouter, status

from carrel.accounts.dependencies import (
    STORED_COPY_RESPONSES,
    AccountRefresherDep,
    AdmittedMemberDep,
)
from carrel.auth.dependencies import MemberDep, OptionalMemberDep
from carrel.core.dependencies import NowDep, SessionDep, SettingsDep
from carrel.core.schemas import EntityId
from carrel.holds import queries, service, state
from carrel.holds.dependencies import TodayDep
from carrel.holds.queue import expire_member_holds
from carrel.holds.schemas import HoldResponse, HoldStateResponse, PlaceHoldRequest
from carrel.library_system.dependencies import LibrarySystemDep
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.models.account_sync import AccountSection

router = APIRouter(tags=["holds"])


@router.get("/me/holds", responses=STORED_COPY_RESPONSES)
async def list_holds(
    member: MemberDep, session: SessionDep, refresher: AccountRefresherDep, today: TodayDep
) -> list[HoldResponse]:
    """List the member's ready holds, then their waiting holds."""
    await refresher.refresh(member, AccountSection.CURRENT)
    await expire_member_holds(session, member.id, today)
    return await queries.list_active_holds(session, member.id)


@router.get("/items/{item_id}/hold-state", responses=STORED_COPY_RESPONSES)
async def get_hold_state(
    item_id: EntityId,
    member: OptionalMemberDep,
    session: SessionDep,
    refresher: AccountRefresherDep,
    today: TodayDep,
) -> HoldStateResponse:
    """Tell the caller, who may be a guest, whether they can place a hold on the item."""
    if member:
        # The copies still give an answer when the member's account has never been read.
        with suppress(LibrarySystemUnavailableError):
            await refresher.refresh(member, AccountSection.CURRENT)
    return await state.get_hold_state(session, item_id, member, today)


@router.post("/holds", status_code=status.HTTP_201_CREATED)
async def place_hold(
    body: PlaceHoldRequest,
    member: AdmittedMemberDep,
    session: SessionDep,
    library_system: LibrarySystemDep,
    now: NowDep,
    settings: SettingsDep,
) -> HoldResponse:
    hold = await service.place_hold(
        session, library_system, member, body.item_id, now, settings.library_time_zone
    )
    return await queries.get_hold(session, hold.id)


@router.delete("/holds/{hold_id}")
async def cancel_hold(
    hold_id: EntityId,
    member: AdmittedMemberDep,
    session: SessionDep,
    library_system: LibrarySystemDep,
    now: NowDep,
    settings: SettingsDep,
) -> HoldResponse:
    hold = await service.cancel_hold(
        session, library_system, member, hold_id, now, settings.library_time_zone
    )
    return await queries.get_hold(session, hold.id)
