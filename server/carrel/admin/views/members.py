"""One member's loans, holds and seat."""

from sqladmin import BaseView, expose
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.circulation_queries import get_member, list_member_loans
from carrel.admin.staff_request import open_staff_request
from carrel.assignments.queries import find_current_assignment
from carrel.holds.queries import list_active_holds


class MemberView(BaseView):
    @expose("/member/{member_id:int}")
    async def show_member(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            session, member_id = staff.session, staff.get_path_id("member_id")
            return await staff.render(
                "member.html",
                member=await get_member(session, member_id),
                loans=await list_member_loans(session, member_id),
                holds=await list_active_holds(session, member_id),
                seating=await find_current_assignment(session, member_id, staff.now),
            )
