"""Starts the production programs as child processes, for benchmarks and fault tests."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def wait_until(condition: Callable[[], Awaitable[bool]], timeout_seconds: float = 60) -> None:
    async with asyncio.timeout(timeout_seconds):
        while not await condition():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def start_module(
    arguments: Sequence[str], environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m arguments` in its own process group, which is killed on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process_group(process)


async def is_healthy(base_url: str) -> bool:
    async with httpx.AsyncClient() as client:
        try:
            return (await client.get(f"{base_url}/health")).is_success
        except httpx.TransportError:
            return False


@asynccontextmanager
async def start_api(
    environment: Mapping[str, str], factory: str = "carrel.main:create_app"
) -> AsyncIterator[tuple[str, subprocess.Popen[bytes]]]:
    """Yield the base URL and the process of one API, once its /health answers."""
    port = find_free_port()
    arguments = ["uvicorn", factory, "--factory", "--port", str(port), "--log-level", "warning"]
    with start_module([*arguments, "--timeout-keep-alive", "75"], environment) as process:
        base_url = f"http://127.0.0.1:{port}"
        await wait_until(lambda: is_healthy(base_url))
        yield base_url, process
