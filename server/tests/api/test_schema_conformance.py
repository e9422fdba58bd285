"""Runs Schemathesis against the demo library. Set FUZZ_EXAMPLES for a longer run."""

import asyncio
import os
import sys

from dev.demo.members import ACTIVE_LOGIN, get_login_member
from dev.demo.seed import seed_demo_data
from dev.export_openapi import OPENAPI_PATH
from dev.serving import serve_app

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]


async def test_generated_requests_cause_no_500_or_schema_mismatch(
    app, session, clock, settings, build_auth_headers, tmp_path
):
    await seed_demo_data(session, clock.now(), settings)
    headers = build_auth_headers(await get_login_member(session, ACTIVE_LOGIN))
    await session.commit()

    async with serve_app(app) as url:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH, "--url", url),
            *("--header", f"Authorization: {headers['Authorization']}"),
            *("--checks", ",".join(CHECKS), "--phases", "coverage,fuzzing"),
            *("--max-examples", os.environ.get("FUZZ_EXAMPLES", "10"), "--seed", "1"),
            cwd=tmp_path,
            stdout=asyncio.subprocess.PIPE,
        )
        report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
