import httpx

from carrel.core.clock import Clock, SystemClock
from carrel.core.settings import Settings
from carrel.library_system.koha.api import KohaApi
from carrel.library_system.koha.client import KohaLibrarySystem
from carrel.library_system.protocol import LibrarySystem
from carrel.library_system.standalone import StandaloneLibrarySystem


def create_library_system(
    settings: Settings,
    transport: httpx.AsyncBaseTransport | None = None,
    *,
    clock: Clock | None = None,
) -> LibrarySystem:
    """Build the client of LIBRARY_SYSTEM_BACKEND. `transport` replaces httpx's network layer."""
    if settings.library_system_backend == "koha":
        return KohaLibrarySystem(KohaApi(settings, transport), settings, clock or SystemClock())
    return StandaloneLibrarySystem(settings, transport)
