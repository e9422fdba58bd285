"""Answers the seat grid's polls, which outnumber all other requests together."""

import re

from fastapi import Request, Response, status
from fastapi.security import HTTPBearer
from sqlalchemy.exc import SQLAlchemyError
from starlette.types import ASGIApp, Receive, Scope, Send

from carrel.auth.dependencies import get_member_id
from carrel.core.errors import ApiError
from carrel.rooms.hub import get_seat_hub

STAMP_HEADER = "X-Seat-Stamp"
# Nine digits always fit an id. The route validates anything else.
GRID_PATH_PATTERN = re.compile(r"/rooms/([1-9][0-9]{0,8})/seats")

read_bearer = HTTPBearer(auto_error=False)


async def build_grid_response(request: Request, room_id: int) -> Response:
    grid = await get_seat_hub(request).cache.get_grid(room_id)
    headers = {STAMP_HEADER: str(grid.stamp), "ETag": grid.etag, "Cache-Control": "no-cache"}
    if request.headers.get("If-None-Match") == grid.etag:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    headers["Vary"] = "Accept-Encoding"
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(grid.gzip_body, headers=headers, media_type="application/json")
    return Response(grid.body, headers=headers, media_type="application/json")


async def answer_poll(request: Request, room_id: int) -> Response:
    """Do what the grid's route, its dependency and the app's error handlers do."""
    handlers = request.app.exception_handlers
    response: Response
    try:
        await get_member_id(request, await read_bearer(request))
        response = await build_grid_response(request, room_id)
    except ApiError as error:
        response = await handlers[ApiError](request, error)
    except SQLAlchemyError as error:
        response = await handlers[SQLAlchemyError](request, error)
    return response


class SeatPollMiddleware:
    """Skips routing and dependency resolution, which are most of the cost of a cached grid."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "GET" and (match := GRID_PATH_PATTERN.fullmatch(scope["path"])):
            response = await answer_poll(Request(scope), int(match[1]))
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send)
