"""A room's layout: adds blocks of seats, and changes or deletes the selected ones."""

from sqladmin import BaseView, expose
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.formatting import format_count
from carrel.admin.forms import SeatBlockForm
from carrel.admin.seat_layout import build_seat_layout
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.core.errors import InvalidRequestError
from carrel.models.room import SeatFeature
from carrel.rooms.queries import get_room, list_room_seats
from carrel.rooms.seat_editing import (
    SeatBlock,
    SeatInput,
    add_seat_block,
    delete_seats,
    save_seats,
    set_seats_closed,
)

CHANGE_VERBS = {
    "close": "Closed",
    "reopen": "Reopened",
    "delete": "Deleted",
    "features": "Changed the features of",
}
MAX_LOGGED_LABELS = 8


class SeatsView(BaseView):
    @expose("/rooms/{room_id:int}/seats", methods=["GET", "POST"])
    async def edit_seats(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room_id = staff.get_path_id("room_id")
            seats = await list_room_seats(staff.session, room_id, staff.now)
            layout = build_seat_layout(seats)
            # The suggested block starts below the others, after an aisle.
            first_row = len(layout.row_tracks) + 2 if layout.row_tracks else 1
            form = SeatBlockForm(staff.form_data, first_row=first_row, first_number=len(seats) + 1)
            if staff.is_post and form.validate():
                async with staff.report_refusal():
                    await add_block(staff, room_id, SeatBlock(**form.data))
                    return staff.redirect("edit_seats", room_id=room_id)
            room = await get_room(staff.session, room_id)
            return await staff.render(
                "rooms/seats.html", room=room, seats=seats, layout=layout, form=form
            )

    @expose("/rooms/{room_id:int}/seats/selection", methods=["POST"])
    async def change_seats(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            room_id = staff.get_path_id("room_id")
            async with staff.report_refusal():
                await change_selected_seats(staff, room_id, staff.get_form_text("change"))
            return staff.redirect("edit_seats", room_id=room_id)


async def add_block(staff: StaffRequest, room_id: int, block: SeatBlock) -> None:
    room = await get_room(staff.session, room_id)
    seats = await add_seat_block(staff.session, room_id, block)
    labels = format_labels([seat.label for seat in seats])
    await staff.commit(f"Added {format_count(len(seats), 'seat')} to {room.name}: {labels}")


async def change_selected_seats(staff: StaffRequest, room_id: int, change: str) -> None:
    room = await get_room(staff.session, room_id)
    selected_ids = set(staff.form_data.getlist("seat"))
    room_seats = await list_room_seats(staff.session, room_id, staff.now)
    seats = [seat for seat in room_seats if str(seat.id) in selected_ids]
    if not seats or change not in CHANGE_VERBS:
        raise InvalidRequestError("Select seats, then choose what to do with them")
    seat_ids = [seat.id for seat in seats]
    if change == "delete":
        await delete_seats(staff.session, room_id, seat_ids, staff.now)
    elif change == "features":
        submitted = staff.form_data.getlist("features")
        features = [feature for feature in SeatFeature if feature in submitted]
        inputs = [SeatInput(seat.label, seat.row, seat.column, features) for seat in seats]
        await save_seats(staff.session, room_id, inputs)
    else:
        await set_seats_closed(staff.session, room_id, seat_ids, is_closed=change == "close")
    labels = format_labels([seat.label for seat in seats])
    await staff.commit(
        f"{CHANGE_VERBS[change]} {format_count(len(seats), 'seat')} in {room.name}: {labels}"
    )


def format_labels(labels: list[str]) -> str:
    if len(labels) <= MAX_LOGGED_LABELS:
        return ", ".join(labels)
    return f"{labels[0]}, {labels[1]} … {labels[-1]}"
