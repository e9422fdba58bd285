from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response, WebSocket
from sqlmodel import col, select

from carrel.auth.dependencies import get_member_id
from carrel.core.dependencies import NowDep, SessionDep, SettingsDep
from carrel.core.schemas import EntityId
from carrel.models.room import Beacon
from carrel.rooms import occupancy, queries
from carrel.rooms.hub import get_seat_hub, run_seat_hub
from carrel.rooms.polling import STAMP_HEADER, build_grid_response
from carrel.rooms.schemas import (
    BeaconResponse,
    OccupancyResponse,
    RoomResponse,
    SeatDetailResponse,
    SeatResponse,
    SeatUpdate,
)
from carrel.rooms.websocket import serve_seat_updates

MAX_SEAT_IDS = 20
REQUIRE_MEMBER = [Depends(get_member_id)]

router = APIRouter(tags=["rooms"], lifespan=run_seat_hub)


@router.get(
    "/rooms/{room_id}/seats",
    dependencies=REQUIRE_MEMBER,
    response_model=list[SeatResponse],
    responses={
        200: {"headers": {STAMP_HEADER: {"schema": {"type": "integer"}}}},
        304: {"description": "The grid still matches `If-None-Match`."},
    },
)
async def list_room_seats(request: Request, room_id: EntityId) -> Response:
    """List seats by position, then unplaced ones by label."""
    # SeatPollMiddleware answers ordinary requests for this path before they get here.
    return await build_grid_response(request, room_id)


@router.get("/rooms", dependencies=REQUIRE_MEMBER, response_model=list[RoomResponse])
async def list_rooms(request: Request) -> Response:
    body = await get_seat_hub(request).cache.get_room_list_body()
    return Response(body, media_type="application/json")


@router.websocket("/rooms/{room_id}/seats/updates")
async def stream_seat_updates(websocket: WebSocket, room_id: EntityId) -> None:
    await serve_seat_updates(websocket, room_id)


@router.get(
    "/rooms/{room_id}/seats/updates",
    dependencies=REQUIRE_MEMBER,
)
async def get_seat_update(request: Request, room_id: EntityId) -> SeatUpdate:
    """As a WebSocket: send `{accessToken}`, then receive the whole grid and each change to it.

    As a plain GET: return that first message.
    """
    grid = await get_seat_hub(request).cache.get_grid(room_id)
    return SeatUpdate(stamp=grid.stamp, is_complete=True, seats=grid.seats)


@router.get("/seats", dependencies=REQUIRE_MEMBER)
async def list_seats(
    ids: Annotated[list[EntityId], Query(min_length=1, max_length=MAX_SEAT_IDS)],
    session: SessionDep,
    now: NowDep,
    settings: SettingsDep,
) -> list[SeatDetailResponse]:
    """List the given seats in the given order. Unknown ids are left out."""
    return await queries.list_seat_details(session, ids, now, settings.library_time_zone)


@router.get("/occupancy", dependencies=REQUIRE_MEMBER)
async def get_usual_occupancy(
    session: SessionDep,
    now: NowDep,
    settings: SettingsDep,
    room_id: Annotated[EntityId | None, Query(alias="roomId")] = None,
) -> OccupancyResponse | None:
    """Return today's usual occupancy of one room or all, or null until there is enough data."""
    today = now.astimezone(settings.library_time_zone).date()
    return await occupancy.get_usual_occupancy(session, today, room_id)


@router.get("/beacons")
async def list_beacons(session: SessionDep) -> list[BeaconResponse]:
    """Major and minor are left out: with them, a member could book from home."""
    columns = col(Beacon.uuid), col(Beacon.zone), col(Beacon.room_id)
    rows = await session.exec(select(*columns).distinct().order_by(*columns))
    return [BeaconResponse.model_validate(row) for row in rows]
