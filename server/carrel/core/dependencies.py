"""FastAPI dependencies. All are async: a synchronous one costs a thread switch per request."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.core.context import AppContext
from carrel.core.settings import Settings


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_context(connection)).settings


async def get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).clock.now()


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session, which takes a pooled connection at its first query."""
    session = (await get_context(connection)).session_factory()
    try:
        yield session
        await session.commit()
    finally:
        await session.close()


ContextDep = Annotated[AppContext, Depends(get_context)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
NowDep = Annotated[datetime, Depends(get_now)]
# The function scope commits before the response starts.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
