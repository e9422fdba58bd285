"""Private PostgreSQL and Redis instances that a test may stop."""

import asyncio
import os
import shutil
import subprocess
import tempfile

from dev.processes import find_free_port


class PostgresInstance:
    def __init__(self):
        self._port = find_free_port()
        self.url = f"postgresql://carrel@127.0.0.1:{self._port}/postgres"
        self._directory = tempfile.mkdtemp(prefix="carrel-postgres-")
        self._binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True)
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None

    async def create(self):
        if self._user:
            shutil.chown(self._directory, self._user)
        await self._run_program("initdb", "--username=carrel", "--auth=trust", "--encoding=UTF8")
        await self.start()

    async def start(self):
        options = f"-p {self._port} -h 127.0.0.1 -k {self._directory}"
        await self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    async def crash(self):
        await self._run_program("pg_ctl", "stop", "--mode=immediate")

    async def remove(self):
        await self.crash()
        shutil.rmtree(self._directory)

    async def _run_program(self, name, *arguments):
        await asyncio.to_thread(
            subprocess.run,
            [f"{self._binary_directory.strip()}/{name}", "--pgdata", self._directory, *arguments],
            cwd=self._directory,
            user=self._user,
            stdout=subprocess.DEVNULL,
            check=True,
        )


class RedisInstance:
    def __init__(self):
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}/0"
        self._process = None

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            stdout=subprocess.DEVNULL,
        )

    def stop(self):
        self._process.kill()
        self._process.wait()
