from typing import Annotated

from fastapi import APIRouter, Query

from carrel.accounts.dependencies import (
    STORED_COPY_RESPONSES,
    AccountRefresherDep,
    AdmittedMemberDep,
)
from carrel.auth.dependencies import MemberDep
from carrel.core.dependencies import NowDep, SessionDep, SettingsDep
from carrel.core.schemas import EntityId
from carrel.holds.dependencies import TodayDep
from carrel.holds.queue import expire_holds
from carrel.library_system.dependencies import LibrarySystemDep
from carrel.loans import queries, service
from carrel.loans.schemas import HistoryPage, LoanResponse
from carrel.models.account_sync import AccountSection

MAX_HISTORY_PAGE = 1000

router = APIRouter(tags=["loans"])


@router.get("/me/loans", responses=STORED_COPY_RESPONSES)
async def list_loans(
    member: MemberDep,
    session: SessionDep,
    refresher: AccountRefresherDep,
    today: TodayDep,
    settings: SettingsDep,
) -> list[LoanResponse]:
    """List the member's open loans, soonest due first."""
    await refresher.refresh(member, AccountSection.CURRENT)
    await expire_holds(session, today)
    return await queries.list_open_loans(session, member, today, settings.library_time_zone)


@router.get("/me/history", responses=STORED_COPY_RESPONSES)
async def get_history(
    member: MemberDep,
    session: SessionDep,
    refresher: AccountRefresherDep,
    settings: SettingsDep,
    year: Annotated[int | None, Query(ge=1, le=9999)] = None,
    page: Annotated[int, Query(ge=1, le=MAX_HISTORY_PAGE)] = 1,
) -> HistoryPage:
    """List the member's returned loans, newest first. `year` is the year of the check-out."""
    await refresher.refresh(member, AccountSection.HISTORY)
    return await queries.get_history_page(
        session, member.id, year, page, settings.library_time_zone
    )


@router.post("/loans/{loan_id}/extend")
async def extend_loan(
    loan_id: EntityId,
    member: AdmittedMemberDep,
    session: SessionDep,
    library_system: LibrarySystemDep,
    now: NowDep,
    settings: SettingsDep,
) -> LoanResponse:
    return await service.extend_loan(
        session, library_system, member, loan_id, now, settings.library_time_zone
    )
