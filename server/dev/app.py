"""The production app, with an adjustable clock, the dev routes and the stand-in library system."""

from fastapi import FastAPI

from carrel.core.settings import Settings
from carrel.main import create_app
from dev.clock import AdjustableClock
from dev.library_system import LibrarySystemState, create_library_system_app
from dev.routes import circulation, control, seats
from dev.settings import LIBRARY_SYSTEM_PATH


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, AdjustableClock())
    app.state.library_system_state = LibrarySystemState()
    app.mount(LIBRARY_SYSTEM_PATH, create_library_system_app(app.state.library_system_state))
    for router in (control.router, circulation.router, seats.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
