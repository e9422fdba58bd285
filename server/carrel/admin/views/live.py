"""A room's live seat grid, where staff release and assign seats."""

from sqladmin import BaseView, expose
from sqladmin.flash import FlashLevel
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.forms import LibraryIdForm, ReleaseForm
from carrel.admin.member_lookup import refresh_member
from carrel.admin.seat_layout import build_seat_layout
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.assignments import staff as staff_actions
from carrel.library_system.dependencies import get_library_system
from carrel.rooms.beacons import set_beacons_failed
from carrel.rooms.hours import calculate_opening_state
from carrel.rooms.queries import get_room, list_room_seats


class LiveView(BaseView):
    @expose("/rooms/{room_id:int}")
    async def show_room(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            return await render_room(staff)

    @expose("/rooms/{room_id:int}/assignments", methods=["POST"])
    async def assign_seat(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = LibraryIdForm(staff.form_data)
            if form.validate():
                async with staff.report_refusal():
                    return await assign_selected_seat(staff, form.data["library_id"])
            return await render_room(staff, assign_form=form)

    @expose("/rooms/{room_id:int}/assignments/{assignment_id:int}/release", methods=["POST"])
    async def release_seat(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form, assignment_id = ReleaseForm(staff.form_data), staff.get_path_id("assignment_id")
            if not form.validate():
                return await render_room(staff, release_form=form)
            # After a refusal the seat can be another member's, so the reason is not kept.
            async with staff.report_refusal():
                assignment, seat, room = await staff_actions.release_assignment_by_staff(
                    staff.session,
                    assignment_id,
                    form.data["note"],
                    staff.now,
                    staff.time_zone,
                    expected_seat_id=staff.get_query_id("seat"),
                )
                await staff.commit(
                    f"Released seat {seat.label} in {room.name}",
                    member_id=assignment.member_id,
                    note=assignment.staff_note,
                )
            return staff.redirect("show_room", room_id=staff.get_path_id("room_id"))

    @expose("/rooms/{room_id:int}/beacon-state", methods=["POST"])
    async def mark_beacons(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room = await get_room(staff.session, staff.get_path_id("room_id"))
            has_failed = staff.get_form_text("state") == "failed"
            await set_beacons_failed(staff.session, room.id, has_failed, staff.now)
            state = "failed" if has_failed else "working"
            await staff.commit(f"Marked the beacons in {room.name} as {state}")
            return staff.redirect("show_room", room_id=room.id)


async def assign_selected_seat(staff: StaffRequest, library_id: str) -> Response:
    library_system = await get_library_system(staff.request)
    member = await refresh_member(staff.session, library_system, library_id)
    assignment, seat, room = await staff_actions.assign_seat_by_staff(
        staff.session, member.id, staff.get_query_id("seat") or 0, staff.now, staff.time_zone
    )
    await staff.commit(f"Assigned seat {seat.label} in {room.name}", member_id=member.id)
    ends_at = assignment.ends_at.astimezone(staff.time_zone)
    title = f"Assigned seat {seat.label} to {member.name} until {ends_at:%H:%M}"
    staff.set_notice(FlashLevel.success, title)
    return staff.redirect("show_room", room_id=room.id)


async def render_room(
    staff: StaffRequest,
    assign_form: LibraryIdForm | None = None,
    release_form: ReleaseForm | None = None,
) -> Response:
    """The `seat` query parameter selects the seat that the side panel shows."""
    room = await get_room(staff.session, staff.get_path_id("room_id"))
    seats = await list_room_seats(staff.session, room.id, staff.now)
    selected_id = staff.get_query_id("seat")
    return await staff.render(
        "rooms/live.html",
        room=room,
        opening=calculate_opening_state(room, staff.now, staff.time_zone),
        seats=seats,
        layout=build_seat_layout(seats),
        holders=await staff_actions.get_seat_holders(staff.session, room.id, staff.now),
        selected_seat=next((seat for seat in seats if seat.id == selected_id), None),
        assign_form=assign_form or LibraryIdForm(),
        release_form=release_form or ReleaseForm(),
    )
