"""A room's weekday hours and dated exceptions."""

from collections.abc import Mapping
from datetime import date

from sqladmin import BaseView, expose
from starlette import status
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.formatting import format_day, format_hours
from carrel.admin.forms import DatedHoursForm, DayForm, WeekdayHoursForm
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.models.room import DailyHours, Room
from carrel.rooms import room_editing
from carrel.rooms.hours import ONE_DAY
from carrel.rooms.queries import get_room


class HoursView(BaseView):
    @expose("/rooms/{room_id:int}/hours", methods=["GET", "POST"])
    async def edit_hours(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            if not staff.is_post:
                return await render_hours(staff)
            room = await get_room(staff.session, staff.get_path_id("room_id"))
            form = WeekdayHoursForm(staff.form_data)
            if not form.validate():
                return await render_hours(staff, weekday_form=form)
            hours = {
                weekday: entry.form.get_hours()
                for weekday, entry in enumerate(form.days)
                if entry.form.mode.data != "usual"
            }
            await room_editing.set_weekday_hours(
                staff.session, room.id, hours, staff.now, staff.time_zone
            )
            await staff.commit(f"Saved the weekday hours of {room.name}")
            return staff.redirect("edit_hours", room_id=room.id)

    @expose("/rooms/{room_id:int}/hours/exceptions", methods=["POST"])
    async def add_exception(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room = await get_room(staff.session, staff.get_path_id("room_id"))
            form = DatedHoursForm(staff.form_data)
            if form.validate():
                async with staff.report_refusal():
                    await save_exception(staff, room, form)
                    return staff.redirect("edit_hours", room_id=room.id)
            return await render_hours(staff, dated_form=form)

    @expose("/rooms/{room_id:int}/hours/exceptions/removal", methods=["POST"])
    async def remove_exception(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room = await get_room(staff.session, staff.get_path_id("room_id"))
            form = DayForm(staff.form_data)
            if not form.validate():
                raise HTTPException(status.HTTP_400_BAD_REQUEST)
            day = form.data["day"]
            await room_editing.remove_dated_hours(
                staff.session, room.id, day, staff.now, staff.time_zone
            )
            await staff.commit(
                f"Removed the exception for {room.name} on {format_day(day, staff.today)}"
            )
            return staff.redirect("edit_hours", room_id=room.id)


async def save_exception(staff: StaffRequest, room: Room, form: DatedHoursForm) -> None:
    first_day: date = form.data["first_day"]
    last_day, hours = form.last_day.data or first_day, form.get_hours()
    await room_editing.set_dated_hours(
        staff.session, room.id, first_day, last_day, hours, staff.now, staff.time_zone
    )
    days = " to ".join(format_day(day, staff.today) for day in sorted({first_day, last_day}))
    await staff.commit(f"Set an exception for {room.name}, {days}: {format_hours(hours)}")


def build_weekday_data(room: Room, weekday: int) -> Mapping[str, object]:
    usual_times = DailyHours(room.opens_at, room.closes_at)._asdict()
    if weekday not in room.weekday_hours:
        return {"mode": "usual", **usual_times}
    if hours := room.weekday_hours[weekday]:
        return {"mode": "other", **hours._asdict()}
    return {"mode": "closed", **usual_times}


async def render_hours(
    staff: StaffRequest,
    weekday_form: WeekdayHoursForm | None = None,
    dated_form: DatedHoursForm | None = None,
) -> Response:
    """Pass a form to show it as it was submitted."""
    room = await get_room(staff.session, staff.get_path_id("room_id"))
    if weekday_form is None:
        weekday_form = WeekdayHoursForm(days=[build_weekday_data(room, day) for day in range(7)])
    # Yesterday's hours can run past midnight.
    yesterday = staff.today - ONE_DAY
    return await staff.render(
        "rooms/hours.html",
        room=room,
        usual_hours=DailyHours(room.opens_at, room.closes_at),
        exceptions=[
            (day, room.dated_hours[day]) for day in sorted(room.dated_hours) if day >= yesterday
        ],
        weekday_form=weekday_form,
        dated_form=dated_form or DatedHoursForm(obj=room),
    )
