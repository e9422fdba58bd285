"""The beacons, with when each was last used for a booking."""

from collections.abc import Sequence
from uuid import UUID

from sqladmin import BaseView, expose
from starlette.requests import Request
from starlette.responses import Response

from carrel.admin.forms import BeaconForm, build_room_choices
from carrel.admin.staff_request import StaffRequest, open_staff_request
from carrel.core.errors import NotFoundError
from carrel.models.room import Beacon
from carrel.rooms.beacons import list_beacon_usage, save_beacon
from carrel.rooms.queries import load_rooms


class BeaconsView(BaseView):
    name = "Beacons"
    icon = "broadcast"
    category = "Seats"

    @expose("/beacons", methods=["GET", "POST"])
    async def edit_beacons(self, request: Request) -> Response:
        """The `beacon` query parameter fills the form with a beacon, to move it."""
        async with open_staff_request(request) as staff:
            rooms = await load_rooms(staff.session)
            usages = await list_beacon_usage(staff.session)
            beacons = {usage.beacon.id: usage.beacon for usage in usages}
            edited_beacon = beacons.get(staff.get_query_id("beacon") or 0)
            # A library's beacons share one UUID.
            known_uuid = str(usages[0].beacon.uuid) if usages else ""
            form = BeaconForm(staff.form_data, obj=edited_beacon, uuid=known_uuid)
            form.room_id.choices = build_room_choices(rooms, "No room")
            other_beacons = [beacon for beacon in beacons.values() if beacon is not edited_beacon]
            if staff.is_post and form.validate() and validate_unique_key(form, other_beacons):
                await save_beacon_form(staff, form)
                return staff.redirect("edit_beacons")
            return await staff.render(
                "beacons.html",
                form=form,
                usages=usages,
                rooms={room.id: room for room in rooms},
                edited_beacon=edited_beacon,
            )

    @expose("/beacons/{beacon_id:int}/removal", methods=["POST"])
    async def delete_beacon(self, request: Request) -> Response:
        async with open_staff_request(request) as staff:
            async with staff.report_refusal():
                beacon = await staff.session.get(Beacon, staff.get_path_id("beacon_id"))
                if beacon is None:
                    raise NotFoundError("This beacon has already been deleted")
                await staff.session.delete(beacon)
                await staff.commit(f"Deleted beacon {beacon.major} / {beacon.minor}")
            return staff.redirect("edit_beacons")


def validate_unique_key(form: BeaconForm, other_beacons: Sequence[Beacon]) -> bool:
    """`save_beacon` updates by key, so a mistyped number would otherwise move another beacon."""
    major, minor = form.data["major"], form.data["minor"]
    other_keys = {(beacon.uuid, beacon.major, beacon.minor) for beacon in other_beacons}
    if (UUID(form.data["uuid"]), major, minor) in other_keys:
        form.minor.errors = [f"Beacon {major} / {minor} is already registered"]
        return False
    return True


async def save_beacon_form(staff: StaffRequest, form: BeaconForm) -> None:
    data = form.data
    beacon = await save_beacon(
        staff.session,
        UUID(data["uuid"]),
        data["major"],
        data["minor"],
        data["zone"],
        data["room_id"] or None,
    )
    await staff.commit(f"Saved beacon {beacon.major} / {beacon.minor}")
