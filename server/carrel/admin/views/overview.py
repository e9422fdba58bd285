"""The first page: what is in use now, what is left to set up, and the state of the Koha sync."""

from datetime import timedelta

from sqlmodel import col, func, select
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.staff_request import open_staff_request
from carrel.admin.views.rooms import load_room_cards
from carrel.mirror.status import get_mirror_status
from carrel.models.catalog import CatalogItem
from carrel.models.hold import Hold, HoldStatus
from carrel.models.loan import Loan, is_loan_open
from carrel.models.room import Beacon
from carrel.models.staff import StaffAction
from carrel.rooms.occupancy import get_usual_occupancy

RECENT_ACTION_COUNT = 3
# The worker starts a sync every few minutes.
MIRROR_WARNING_DELAY = timedelta(hours=1)


async def render_overview(request: Request) -> Response:
    async with open_staff_request(request) as staff:
        session = staff.session
        loan_counts = await session.exec(
            select(func.count(), func.count().filter(col(Loan.due_date) < staff.today)).where(
                is_loan_open()
            )
        )
        loan_count, overdue_count = loan_counts.one()
        shelf_count = await session.exec(
            select(func.count()).where(
                Hold.status == HoldStatus.READY, col(Hold.copy_id).is_not(None)
            )
        )
        existence = await session.exec(
            select(select(Beacon).exists(), select(CatalogItem).exists())
        )
        has_beacons, has_catalog = existence.one()
        actions = await session.exec(
            select(StaffAction).order_by(col(StaffAction.id).desc()).limit(RECENT_ACTION_COUNT)
        )
        mirror = await get_mirror_status(session)
        last_run_at = mirror.state.last_run_at if mirror else None
        return await staff.render(
            "overview.html",
            cards=await load_room_cards(staff),
            loan_count=loan_count,
            overdue_count=overdue_count,
            shelf_count=shelf_count.one(),
            has_beacons=has_beacons,
            has_catalog=has_catalog,
            usual_occupancy=await get_usual_occupancy(session, staff.today),
            actions=actions.all(),
            mirror=mirror,
            is_mirror_stalled=last_run_at and staff.now - last_run_at >= MIRROR_WARNING_DELAY,
        )
