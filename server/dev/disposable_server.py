"""The dev API on a database of its own, for the app's tests."""

import os
import signal
import sys
from threading import Thread

import uvicorn

from dev.app import create_dev_app
from dev.demo.seed import seed_demo_data
from dev.serving import create_listener
from dev.settings import build_dev_settings
from dev.storage import delete_redis_keys, drop_database, recreate_database

# Longer than any client's idle timeout, so that a reused connection is never closed under it.
KEEP_ALIVE_SECONDS = 600


async def serve_until_stopped(database_name: str, port: int) -> None:
    """Serve until SIGTERM, SIGINT or the end of stdin, then drop `database_name`."""
    listener = create_listener(port)
    port = listener.getsockname()[1]
    settings = build_dev_settings(database_name, port, cors_allowed_origins="*")
    app = create_dev_app(settings)
    server = uvicorn.Server(
        uvicorn.Config(
            app,
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=1,
        )
    )

    def request_exit(*_: object) -> None:
        server.should_exit = True

    # Uvicorn raises a signal again after shutdown, and the default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, request_exit)
    signal.signal(signal.SIGINT, request_exit)
    Thread(target=lambda: request_exit(os.read(sys.stdin.fileno(), 1)), daemon=True).start()
    try:
        await recreate_database(database_name)
        context = app.state.context
        async with context.session_factory.begin() as session:
            await seed_demo_data(session, context.clock.now(), settings)
        print(f"Listening on http://127.0.0.1:{port}", flush=True)
        await server.serve([listener])
    finally:
        await drop_database(database_name)
        await delete_redis_keys(settings)
