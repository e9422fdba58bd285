"""Serves an ASGI app on loopback inside the running event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from starlette.types import ASGIApp


def create_listener(port: int = 0) -> socket.socket:
    listener = socket.create_server(("127.0.0.1", port))
    # Without this, Nagle's algorithm delays each response body by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


@asynccontextmanager
async def serve_app(app: ASGIApp) -> AsyncIterator[str]:
    """Yield the base URL of `app`. Its lifespan is not run."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_listener() as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
