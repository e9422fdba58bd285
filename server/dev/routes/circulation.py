"""The circulation desk for the app's tests. Items are named by their exact title."""

from fastapi import APIRouter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.auth.members import get_or_create_member
from carrel.circulation.service import check_in_copy, check_out_copy
from carrel.core.dependencies import NowDep, SessionDep, SettingsDep
from carrel.core.errors import NotFoundError
from carrel.core.schemas import ApiModel
from carrel.holds.queries import load_holds
from carrel.holds.schemas import HoldResponse
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.hold import Hold
from carrel.models.loan import Loan, is_loan_open
from carrel.models.member import Member

router = APIRouter()


class CheckOutRequest(ApiModel):
    title: str
    library_id: str


class CheckInRequest(ApiModel):
    title: str
    library_id: str | None = None


@router.post("/check-out", status_code=204)
async def check_out_title(
    body: CheckOutRequest, session: SessionDep, now: NowDep, settings: SettingsDep
) -> None:
    """Lend the member any copy that is not on loan, even one held for another member."""
    member = await get_or_create_member(session, body.library_id)
    barcodes = await session.exec(
        select(Copy.barcode)
        .join(CatalogItem)
        .where(
            CatalogItem.title == body.title,
            col(Copy.status).in_([CopyStatus.AVAILABLE, CopyStatus.ON_HOLD]),
        )
    )
    barcode = barcodes.first()
    if barcode is None:
        raise NotFoundError(f"No copy of title={body.title!r} can be lent")
    await check_out_copy(
        session, barcode, member, now, settings.library_time_zone, override_hold=True
    )


@router.post("/check-in", status_code=204)
async def check_in_title(
    body: CheckInRequest, session: SessionDep, now: NowDep, settings: SettingsDep
) -> None:
    """Return the member's copy or, without `libraryId`, the copy that is due first."""
    barcode = await find_lent_barcode(session, body)
    if barcode is None:
        raise NotFoundError(f"No matching loan of title={body.title!r}")
    await check_in_copy(session, barcode, now, settings.library_time_zone)


@router.get("/members/{library_id}/holds")
async def list_all_holds(library_id: str, session: SessionDep) -> list[HoldResponse]:
    """List the member's holds in every status."""
    member = await get_or_create_member(session, library_id)
    return await load_holds(session, col(Hold.member_id) == member.id)


async def find_lent_barcode(session: AsyncSession, body: CheckInRequest) -> str | None:
    statement = select(Copy.barcode).join(Loan).where(Loan.item_title == body.title, is_loan_open())
    if body.library_id:
        statement = statement.join(Member).where(Member.library_id == body.library_id)
    return (await session.exec(statement.order_by(col(Loan.due_date)))).first()
