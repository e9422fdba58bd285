"""Check-out and check-in. Each page has one focused field, so a scanner needs no mouse."""

from sqladmin import BaseView, expose
from sqladmin.flash import FlashLevel
from sqlmodel import col, select
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.circulation_queries import find_copy, get_member, list_member_loans
from carrel.admin.formatting import format_count, format_day
from carrel.admin.forms import BarcodeForm, LibraryIdForm
from carrel.admin.member_lookup import refresh_member
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.admin.template_helpers import has_circulation_desk
from carrel.circulation.errors import CopyHeldError, CopyNotFoundError
from carrel.circulation.service import CheckInResult, check_in_copy, check_out_copy
from carrel.core.errors import NotFoundError
from carrel.holds.queries import list_active_holds
from carrel.library_system.dependencies import get_library_system
from carrel.models.staff import StaffAction

CHECK_IN_PREFIX = "Checked in "
RECENT_CHECK_IN_COUNT = 8


class DeskView(BaseView):
    category = "Desk"

    def is_accessible(self, request: Request) -> bool:
        return has_circulation_desk(request.app.state.context.settings)


class CheckOutView(DeskView):
    name = "Check out"
    icon = "book-upload"

    @expose("/check-out", methods=["GET", "POST"])
    async def choose_borrower(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = LibraryIdForm(staff.form_data)
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    return await start_check_out(staff, form.data["library_id"])
            return await staff.render("desk/borrower.html", form=form)

    @expose("/check-out/{member_id:int}", methods=["GET", "POST"])
    async def lend_copies(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            member_id = staff.get_path_id("member_id")
            form = BarcodeForm(staff.form_data)
            held_barcode = None
            if staff.is_post and not form.barcode.data:
                return staff.redirect("choose_borrower")
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    try:
                        return await handle_check_out_scan(staff, member_id, form)
                    except CopyHeldError:
                        held_barcode = form.barcode.data
                        raise
            return await staff.render(
                "desk/check_out.html",
                form=form,
                held_barcode=held_barcode,
                member=await get_member(staff.session, member_id),
                loans=await list_member_loans(staff.session, member_id),
                holds=await list_active_holds(staff.session, member_id),
            )


class CheckInView(DeskView):
    name = "Check in"
    icon = "book-download"

    @expose("/check-in", methods=["GET", "POST"])
    async def return_copies(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = BarcodeForm(staff.form_data)
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    await handle_check_in_scan(staff, form.data["barcode"])
                    return staff.redirect("return_copies")
            recent_actions = await staff.session.exec(
                select(StaffAction)
                .where(
                    StaffAction.username == staff.username,
                    StaffAction.created_at >= staff.start_of_today,
                    col(StaffAction.description).startswith(CHECK_IN_PREFIX),
                )
                .order_by(col(StaffAction.id).desc())
                .limit(RECENT_CHECK_IN_COUNT)
            )
            return await staff.render("desk/check_in.html", form=form, actions=recent_actions.all())


async def start_check_out(staff: StaffRequest, library_id: str) -> Response:
    library_system = await get_library_system(staff.request)
    member = await refresh_member(staff.session, library_system, library_id)
    await staff.session.commit()
    return staff.redirect("lend_copies", member_id=member.id)


async def handle_check_out_scan(staff: StaffRequest, member_id: int, form: BarcodeForm) -> Response:
    """Lend the copy, or go to the next borrower if the scan is a library card."""
    session, barcode = staff.session, form.data["barcode"]
    if await find_copy(session, barcode) is None:
        # Release the connection before the request to the library system.
        await session.rollback()
        try:
            return await start_check_out(staff, barcode)
        except NotFoundError:
            raise CopyNotFoundError(barcode) from None
    member = await get_member(session, member_id)
    loan = await check_out_copy(
        session, barcode, member, staff.now, staff.time_zone, override_hold=form.override_hold.data
    )
    override = ", overriding a hold" if form.override_hold.data else ""
    await staff.commit(f"Checked out {barcode}, {loan.item_title}{override}", member_id=member.id)
    title = f"Checked out, due {format_day(loan.due_date, staff.today)}"
    staff.set_notice(FlashLevel.success, title, loan.item_title)
    return staff.redirect("lend_copies", member_id=member_id)


async def handle_check_in_scan(staff: StaffRequest, barcode: str) -> None:
    result = await check_in_copy(staff.session, barcode, staff.now, staff.time_zone)
    destination = ", to the hold shelf" if result.ready_hold else ""
    await staff.commit(
        f"{CHECK_IN_PREFIX}{barcode}, {result.item_title}{destination}",
        member_id=result.loan.member_id if result.loan else None,
    )
    detail = f"{describe_return(staff, result)}: {result.item_title}"
    if result.ready_hold:
        member, pickup_by = result.ready_hold.member, result.ready_hold.hold.pickup_by
        until = f" until {format_day(pickup_by, staff.today)}" if pickup_by else ""
        title = f"Hold shelf for {member.name} ({member.library_id}){until}"
        staff.set_notice(FlashLevel.warning, title, detail)
    else:
        staff.set_notice(FlashLevel.success, "Back to the shelves", detail)


def describe_return(staff: StaffRequest, result: CheckInResult) -> str:
    if result.loan is None:
        return "Was not on loan"
    late_day_count = (staff.today - result.loan.due_date).days
    if late_day_count > 0:
        return f"Returned {format_count(late_day_count, 'day')} late"
    return "Returned"
