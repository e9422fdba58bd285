"""The API process: `uvicorn carrel.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from carrel.accounts.dependencies import DATA_AS_OF_HEADER
from carrel.accounts.limiter import create_library_system_limiter
from carrel.admin.app import mount_back_office
from carrel.assignments.router import router as assignments_router
from carrel.auth.router import router as auth_router
from carrel.catalog.router import router as catalog_router
from carrel.core.clock import Clock, SystemClock
from carrel.core.context import create_context
from carrel.core.error_handlers import add_error_handlers
from carrel.core.logs import configure_logging
from carrel.core.middleware import SERVER_TIME_HEADER, BodyLimitMiddleware, ServerTimeMiddleware
from carrel.core.schemas import ErrorResponse
from carrel.core.settings import Settings, load_settings
from carrel.holds.dependencies import apply_pickup_deadlines
from carrel.holds.router import router as holds_router
from carrel.library_system.factory import create_library_system
from carrel.loans.router import router as loans_router
from carrel.rooms.polling import STAMP_HEADER, SeatPollMiddleware
from carrel.rooms.router import router as rooms_router
from carrel.system.router import router as system_router

# The app stops waiting after 10 s, so a slower statement only blocks a connection.
STATEMENT_TIMEOUT_MS = 9000
# At the default of 700, thousands of open sockets cause collector pauses of up to 1 s.
GC_THRESHOLD = 50_000


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(app.state.context), aclosing(app.state.library_system):
        yield


def add_routes(app: FastAPI) -> None:
    # Routes are matched in order, so the most frequent ones come first.
    app.include_router(rooms_router)
    app.include_router(assignments_router)
    # A missed pickup frees its copy even while the worker is stopped.
    app.include_router(catalog_router, dependencies=[Depends(apply_pickup_deadlines)])
    app.include_router(loans_router)
    app.include_router(holds_router)
    app.include_router(auth_router)
    app.include_router(system_router)
    mount_back_office(app)


def create_app(settings: Settings | None = None, clock: Clock | None = None) -> FastAPI:
    settings = settings or load_settings()
    clock = clock or SystemClock()
    configure_logging()
    gc.set_threshold(GC_THRESHOLD)
    app = FastAPI(
        title="Carrel",
        version=version("carrel"),
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a CDN.
        docs=None,
        # Looking for an OpenTelemetry provider costs 4% of the CPU time at peak load.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = create_context(settings, clock, statement_timeout_ms=STATEMENT_TIMEOUT_MS)
    app.state.library_system = create_library_system(settings, clock=clock)
    app.state.library_system_limiter = create_library_system_limiter(settings)
    add_routes(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SeatPollMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    if settings.cors_allowed_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_allowed_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=[SERVER_TIME_HEADER, STAMP_HEADER, "ETag", DATA_AS_OF_HEADER],
        )
    return app
