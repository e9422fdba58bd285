"""The list of rooms, and each room's name and usual hours."""

from typing import NamedTuple

from sqladmin import BaseView, expose
from sqlmodel import col, func, select
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.formatting import format_hours
from carrel.admin.forms import RoomForm
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.models.assignment import SeatAssignment, is_assignment_current
from carrel.models.room import DailyHours, Room, Seat
from carrel.rooms import room_editing
from carrel.rooms.queries import get_room, list_rooms, load_rooms
from carrel.rooms.schemas import RoomResponse


class RoomCard(NamedTuple):
    room: RoomResponse
    in_use_count: int
    has_failed_beacons: bool


class RoomsView(BaseView):
    name = "Rooms"
    icon = "armchair"
    category = "Seats"

    @expose("/rooms")
    async def show_rooms(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            return await staff.render("rooms/list.html", cards=await load_room_cards(staff))

    @expose("/rooms/new", methods=["GET", "POST"])
    async def add_room(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            form = RoomForm(staff.form_data)
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    room = await save_room(staff, None, form)
                    return staff.redirect("edit_seats", room_id=room.id)
            return await staff.render("rooms/new.html", form=form)

    @expose("/rooms/{room_id:int}/settings", methods=["GET", "POST"])
    async def edit_room(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room_id = staff.get_path_id("room_id")
            form = RoomForm(staff.form_data, obj=await get_room(staff.session, room_id))
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    await save_room(staff, room_id, form)
                    return staff.redirect("edit_room", room_id=room_id)
            room = await get_room(staff.session, room_id)
            return await staff.render("rooms/settings.html", room=room, form=form)

    @expose("/rooms/{room_id:int}/removal", methods=["POST"])
    async def delete_room(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room_id = staff.get_path_id("room_id")
            async with staff.report_refusal():
                room = await get_room(staff.session, room_id)
                await room_editing.delete_room(staff.session, room_id, staff.now)
                await staff.commit(f"Deleted the room {room.name}")
                return staff.redirect("show_rooms")
            return staff.redirect("edit_room", room_id=room_id)


async def save_room(staff: StaffRequest, room_id: int | None, form: RoomForm) -> Room:
    hours = DailyHours(form.data["opens_at"], form.data["closes_at"])
    room = await room_editing.save_room(
        staff.session, room_id, form.data["name"], hours, staff.now, staff.time_zone
    )
    verb = "Saved" if room_id else "Added"
    await staff.commit(f"{verb} the room {room.name} ({format_hours(hours)})")
    return room


async def load_room_cards(staff: StaffRequest) -> list[RoomCard]:
    session = staff.session
    count_rows = await session.exec(
        select(Seat.room_id, func.count())
        .join(SeatAssignment)
        .where(is_assignment_current(staff.now))
        .group_by(col(Seat.room_id))
    )
    in_use_counts = dict(count_rows.all())
    failed_room_ids = {room.id for room in await load_rooms(session) if room.beacons_failed_at}
    return [
        RoomCard(room, in_use_counts.get(room.id, 0), room.id in failed_room_ids)
        for room in await list_rooms(session, staff.now, staff.time_zone)
    ]
