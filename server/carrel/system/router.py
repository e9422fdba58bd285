"""Public routes that describe the installation."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from carrel.core.dependencies import SessionDep, SettingsDep
from carrel.core.schemas import ApiModel
from carrel.models.hold import MAX_ACTIVE_HOLDS

router = APIRouter(tags=["system"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


class Geofence(ApiModel):
    latitude: float
    longitude: float
    radius_meters: float


class ConfigResponse(ApiModel):
    library_name: str
    time_zone: str
    e_learning_url: str | None
    max_active_holds: int
    geofence: Geofence | None


@router.get("/health")
async def check_health(session: SessionDep) -> HealthResponse:
    """Answer 200 if PostgreSQL does. The API serves requests without its other dependencies."""
    await session.exec(select(1))
    return HealthResponse(status="ok")


@router.get("/config")
async def get_config(settings: SettingsDep) -> ConfigResponse:
    geofence = None
    if settings.geofence_latitude is not None and settings.geofence_longitude is not None:
        geofence = Geofence(
            latitude=settings.geofence_latitude,
            longitude=settings.geofence_longitude,
            radius_meters=settings.geofence_radius_meters,
        )
    return ConfigResponse(
        library_name=settings.library_name,
        time_zone=settings.library_time_zone.key,
        e_learning_url=str(settings.e_learning_url) if settings.e_learning_url else None,
        geofence=geofence,
        max_active_holds=MAX_ACTIVE_HOLDS,
    )
