import httpx

from carrel.core.settings import Settings
from carrel.library_system.protocol import LibrarySystem
from carrel.library_system.standalone import StandaloneLibrarySystem


def create_library_system(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> LibrarySystem:
    """Build the client of LIBRARY_SYSTEM_BACKEND. `transport` replaces httpx's network layer."""
    return StandaloneLibrarySystem(settings, transport)
