from typing import Annotated

from fastapi import Depends, Request

from carrel.library_system.protocol import LibrarySystem


async def get_library_system(request: Request) -> LibrarySystem:
    library_system: LibrarySystem = request.app.state.library_system
    return library_system


LibrarySystemDep = Annotated[LibrarySystem, Depends(get_library_system)]
