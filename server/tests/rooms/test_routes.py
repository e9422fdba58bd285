from datetime import time

import pytest

from carrel.core.database import DatabaseConnectionError
from carrel.models.room import DailyHours, SeatFeature
from carrel.rooms import cache
from tests.factories.rooms import BEACON_UUID, create_beacon, create_room, create_seat
from tests.factories.seat_client import format_time, get_refusal, parse_time


async def get_only_room(reader):
    (room,) = (await reader.get("/rooms")).json()
    return room


@pytest.mark.parametrize("path", ["/rooms", "/rooms/1/seats", "/seats?ids=1", "/occupancy"])
async def test_guest_is_refused(client, path):
    assert (await client.get(path)).status_code == 401


async def test_room_counts_only_open_unassigned_seats_as_free(session, holder, room):
    await create_seat(session, room)
    await create_seat(session, room, is_closed=True)

    entry = await get_only_room(holder)

    assert (entry["seatCount"], entry["freeCount"], entry["nextFreeAt"]) == (3, 1, None)


async def test_full_room_says_when_next_seat_frees(session, clock, holder, reader, room):
    clock.set_time(parse_time("11:00"))
    await reader.book_seat(await create_seat(session, room))

    assert format_time((await get_only_room(reader))["nextFreeAt"]) == "14:00"


async def test_room_shows_end_time_of_booking_made_now(clock, reader, room):
    clock.set_time(parse_time("20:00"))

    assert format_time((await get_only_room(reader))["bookingEndsAt"]) == "22:00"


async def test_closed_room_shows_next_opening(clock, reader, room):
    clock.set_time(parse_time("07:00"))

    entry = await get_only_room(reader)

    assert (entry["isOpen"], entry["bookingEndsAt"]) == (False, None)
    assert format_time(entry["nextOpeningAt"]) == "09:00"


async def test_room_shows_todays_hours(session, reader):
    await create_room(session, weekday_hours={0: DailyHours(time(8, 30), time(17))})

    entry = await get_only_room(reader)

    assert (entry["opensAt"], entry["closesAt"]) == ("08:30", "17:00")


async def test_taken_seat_shows_end_time_but_not_holder(session, holder, reader, seat):
    seat.features = [SeatFeature.POWER]
    await session.commit()

    assert await reader.get_seat(seat) == {
        "id": str(seat.id),
        "roomId": str(seat.room_id),
        "label": "A-1",
        "state": "assigned",
        "row": None,
        "column": None,
        "features": ["power"],
        "occupiedUntil": "2027-03-01T05:00:00Z",
    }


async def test_seats_sort_by_position_then_naturally(session, reader, room):
    for label in ("A-10", "10", "a-2", "2"):
        await create_seat(session, room, label=label)
    await create_seat(session, room, label="Y", row=2, column=1)
    await create_seat(session, room, label="Z", row=1, column=2)

    grid = (await reader.get(f"/rooms/{room.id}/seats")).json()

    assert [seat["label"] for seat in grid] == ["Z", "Y", "2", "10", "a-2", "A-10"]


async def test_closed_seat_stays_closed_when_assignment_ends(session, holder, seat):
    seat.is_closed = True
    await session.commit()

    await holder.post_action("release")

    assert (await holder.get_seat(seat))["state"] == "closed"


async def test_cached_grid_follows_expiry(clock, holder, seat):
    await holder.get_seat(seat)
    clock.set_time(parse_time("14:00"))

    assert (await holder.get_seat(seat))["state"] == "free"


async def test_member_sees_own_booking_at_once(reader, seat):
    await reader.get_seat(seat)

    await reader.book_seat(seat)

    assert (await reader.get_seat(seat))["state"] == "assigned"


async def test_write_stamp_lies_between_grid_stamps(reader, seat):
    async def get_grid_stamp():
        return int((await reader.get(f"/rooms/{seat.room_id}/seats")).headers["X-Seat-Stamp"])

    stamp_before = await get_grid_stamp()
    write_stamp = (await reader.book_seat(seat)).json()["stamp"]

    assert stamp_before < write_stamp <= await get_grid_stamp()


async def test_grid_is_sent_again_only_after_change(reader, seat):
    path = f"/rooms/{seat.room_id}/seats"
    headers = {"If-None-Match": (await reader.get(path)).headers["ETag"]}

    unchanged = await reader.get(path, headers)
    await reader.book_seat(seat)
    changed = await reader.get(path, headers)

    assert (unchanged.status_code, changed.status_code) == (304, 200)


async def test_grid_is_compressed_only_on_request(reader, seat):
    path = f"/rooms/{seat.room_id}/seats"

    compressed = await reader.get(path, {"Accept-Encoding": "gzip"})
    plain = await reader.get(path, {"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert compressed.json() == plain.json()


async def test_empty_room_has_empty_grid(reader, room):
    assert (await reader.get(f"/rooms/{room.id}/seats")).json() == []


async def test_unknown_room_is_not_found(reader):
    assert get_refusal(await reader.get("/rooms/999/seats")) == (404, "room_not_found")


@pytest.mark.parametrize("room_id", ["0", "abc", "99999999999"])
async def test_malformed_room_id_is_refused(reader, room_id):
    assert get_refusal(await reader.get(f"/rooms/{room_id}/seats")) == (422, "invalid_request")


async def test_grid_refuses_expired_token(clock, client, build_auth_headers, reader, room):
    headers = build_auth_headers(reader.member)
    clock.set_time(parse_time("11:00"))

    response = await client.get(f"/rooms/{room.id}/seats", headers=headers)

    assert get_refusal(response) == (401, "invalid_token")


async def test_grid_is_unavailable_during_database_outage(monkeypatch, reader, room):
    async def fail_to_connect(*arguments):
        raise DatabaseConnectionError

    monkeypatch.setattr(cache, "list_room_seats", fail_to_connect)

    assert get_refusal(await reader.get(f"/rooms/{room.id}/seats")) == (503, "service_unavailable")


async def test_given_seats_keep_order_and_skip_unknown_ids(session, holder, seat, room):
    other_seat = await create_seat(session, await create_room(session, name="Quiet Study"))

    seats = (await holder.get(f"/seats?ids={other_seat.id}&ids=999&ids={seat.id}")).json()

    assert [(entry["roomName"], entry["state"]) for entry in seats] == [
        ("Quiet Study", "free"),
        (room.name, "assigned"),
    ]


async def test_too_many_seat_ids_are_refused(reader):
    assert (await reader.get("/seats?" + "&".join(["ids=1"] * 21))).status_code == 422


async def test_beacons_omit_major_and_minor(session, client):
    await create_beacon(session)

    expected = [{"uuid": str(BEACON_UUID), "zone": "entrance", "roomId": None}]
    assert (await client.get("/beacons")).json() == expected
