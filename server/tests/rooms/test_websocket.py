"""The socket connects to a second app instance, while requests go to the first."""

import asyncio
import json
from contextlib import AsyncExitStack, suppress

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from carrel.auth.tokens import create_access_token
from carrel.main import create_app
from carrel.rooms import changes, feed, websocket
from carrel.rooms.seat_editing import SeatInput, save_seats
from dev.processes import wait_until
from dev.serving import serve_app
from tests.factories.rooms import create_seat
from tests.factories.seat_client import parse_time

TIMEOUT_SECONDS = 20
# A listener's last statement is its LISTEN or its ping.
LISTENER_CONDITION = "datname = current_database() AND query SIMILAR TO 'LISTEN%|SELECT 1'"


@pytest.fixture
def notifications_only(monkeypatch):
    monkeypatch.setattr(feed, "REFRESH_INTERVAL_SECONDS", 3600)


@pytest.fixture
async def open_socket(settings, clock, reader, room):
    second_app = create_app(settings, clock)
    async with AsyncExitStack() as stack:
        await stack.enter_async_context(second_app.router.lifespan_context(second_app))
        base_url = await stack.enter_async_context(serve_app(second_app))

        async def open_connection(room_id=room.id, first_message=None):
            url = f"{base_url.replace('http', 'ws')}/rooms/{room_id}/seats/updates"
            socket = await stack.enter_async_context(connect(url, proxy=None))
            token = create_access_token(reader.member.id, clock.now(), settings)
            # A full process refuses the socket before this message.
            with suppress(ConnectionClosed):
                await socket.send(first_message or json.dumps({"accessToken": token}))
            return socket

        yield open_connection


async def receive_update(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def subscribe_to_changes(open_socket):
    socket = await open_socket()
    await receive_update(socket)
    return socket


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as error:
        await receive_update(socket)
    return error.value.rcvd.code


def summarize_update(update):
    return update["isComplete"], [(seat["label"], seat["state"]) for seat in update["seats"]]


async def test_first_message_is_whole_grid(open_socket, seat):
    update = await receive_update(await open_socket())

    assert summarize_update(update) == (True, [("A-1", "free")])


async def test_booking_on_another_instance_pushes_only_that_seat(
    notifications_only, session, open_socket, reader, room, seat
):
    await create_seat(session, room)
    socket = await subscribe_to_changes(open_socket)

    await reader.book_seat(seat)

    assert summarize_update(await receive_update(socket)) == (False, [("A-1", "assigned")])


async def test_step_out_is_pushed(notifications_only, open_socket, holder):
    socket = await subscribe_to_changes(open_socket)

    await holder.post_action("step-out")

    assert summarize_update(await receive_update(socket)) == (False, [("A-1", "away")])


async def test_expiry_is_pushed_without_a_write(clock, open_socket, holder):
    socket = await subscribe_to_changes(open_socket)

    clock.set_time(parse_time("14:00"))

    assert summarize_update(await receive_update(socket)) == (False, [("A-1", "free")])


async def test_added_seat_pushes_whole_grid(notifications_only, session, open_socket, room, seat):
    socket = await subscribe_to_changes(open_socket)

    await save_seats(session, room.id, [SeatInput("A-2")])
    await session.commit()

    expected = (True, [("A-1", "free"), ("A-2", "free")])
    assert summarize_update(await receive_update(socket)) == expected


async def test_listener_reconnects_after_losing_its_connection(
    notifications_only, monkeypatch, context, open_socket, reader, seat
):
    async def select_from_listeners(expression):
        async with context.engine.connect() as connection:
            query = f"SELECT {expression} FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
            return set(await connection.scalars(text(query)))

    async def has_reconnected():
        return len(await select_from_listeners("pid") - old_pids) == 2

    monkeypatch.setattr(changes, "RECONNECT_DELAY_SECONDS", 0)
    socket = await subscribe_to_changes(open_socket)
    old_pids = await select_from_listeners("pid")
    await select_from_listeners("pg_terminate_backend(pid)")
    await wait_until(has_reconnected, TIMEOUT_SECONDS)

    await reader.book_seat(seat)

    assert summarize_update(await receive_update(socket)) == (False, [("A-1", "assigned")])


@pytest.mark.parametrize("first_message", ['{"accessToken": "wrong"}', "not json", b"\x00"])
async def test_invalid_first_message_closes_socket(open_socket, first_message):
    assert await receive_close_code(await open_socket(first_message=first_message)) == 4401


async def test_unknown_room_closes_socket(open_socket):
    assert await receive_close_code(await open_socket(room_id=999)) == 4404


@pytest.mark.parametrize("limit_name", ["MAX_SOCKETS_PER_MEMBER", "MAX_SOCKETS_PER_PROCESS"])
async def test_socket_past_limit_is_closed(monkeypatch, open_socket, limit_name):
    monkeypatch.setattr(websocket, limit_name, 1)
    await subscribe_to_changes(open_socket)

    assert await receive_close_code(await open_socket()) == 4429


async def test_closed_socket_no_longer_counts(monkeypatch, open_socket):
    monkeypatch.setattr(websocket, "MAX_SOCKETS_PER_MEMBER", 1)
    await (await subscribe_to_changes(open_socket)).close()

    assert (await receive_update(await open_socket()))["isComplete"]
