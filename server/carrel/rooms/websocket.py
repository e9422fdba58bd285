"""Serves one WebSocket. The token comes in the first message, because URLs get logged."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from carrel.auth.errors import InvalidTokenError
from carrel.auth.tokens import ACCESS_TOKEN_LIFETIME, verify_access_token
from carrel.core.dependencies import get_context
from carrel.core.errors import ApiError
from carrel.rooms.feed import RoomFeed
from carrel.rooms.hub import get_seat_hub
from carrel.rooms.schemas import SeatSubscription

MAX_SOCKETS_PER_PROCESS = 5000
MAX_SOCKETS_PER_MEMBER = 5
AUTHENTICATION_TIMEOUT_SECONDS = 5
# An error's close code is this plus its HTTP status, such as 4401.
CLOSE_CODE_OFFSET = 4000


class TooManySocketsError(ApiError):
    status_code = 429
    code = "too_many_sockets"
    message = "Too many live connections"


async def serve_seat_updates(websocket: WebSocket, room_id: int) -> None:
    hub = get_seat_hub(websocket)
    await websocket.accept()
    hub.socket_count += 1
    try:
        if hub.socket_count > MAX_SOCKETS_PER_PROCESS:
            raise TooManySocketsError
        await serve_member(websocket, await authenticate_socket(websocket), room_id)
    except ApiError as error:
        await close_socket(websocket, CLOSE_CODE_OFFSET + error.status_code, error.code)
    except SQLAlchemyError:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except WebSocketDisconnect:
        return
    finally:
        hub.socket_count -= 1


async def close_socket(websocket: WebSocket, code: int, reason: str = "") -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code, reason)


async def receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary message gives an empty string."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def authenticate_socket(websocket: WebSocket) -> int:
    """Return the member id."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            subscription = SeatSubscription.model_validate_json(await receive_text(websocket))
    except (TimeoutError, ValidationError):
        raise InvalidTokenError from None
    context = await get_context(websocket)
    return verify_access_token(subscription.access_token, context.clock.now(), context.settings)


async def serve_member(websocket: WebSocket, member_id: int, room_id: int) -> None:
    hub = get_seat_hub(websocket)
    if hub.socket_counts_by_member[member_id] >= MAX_SOCKETS_PER_MEMBER:
        raise TooManySocketsError
    hub.socket_counts_by_member[member_id] += 1
    try:
        async with hub.subscribe_to_room(room_id) as feed:
            await forward_feed(websocket, feed)
    finally:
        hub.socket_counts_by_member[member_id] -= 1


async def forward_feed(websocket: WebSocket, feed: RoomFeed) -> None:
    """Send until the client disconnects, or for one token lifetime."""

    async def send_messages() -> None:
        with suppress(WebSocketDisconnect):
            async for message in feed.stream_messages():
                await websocket.send_text(message)

    sender = asyncio.create_task(send_messages())
    try:
        async with asyncio.timeout(ACCESS_TOKEN_LIFETIME.total_seconds()):
            while True:
                await receive_text(websocket)
    except TimeoutError:
        raise InvalidTokenError from None
    finally:
        sender.cancel()
