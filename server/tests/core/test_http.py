import logging

import httpx

from carrel.core.logs import remove_query_string
from carrel.core.middleware import MAX_BODY_BYTES
from carrel.main import create_app
from dev.processes import find_free_port


async def test_unknown_route_has_the_error_shape(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/login", json={"password": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/login", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_deeply_nested_body_is_refused(client):
    response = await client.post(
        "/auth/login", content="[" * 8000, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error


async def test_response_carries_the_time_of_the_injected_clock(client):
    response = await client.get("/config")

    assert response.headers["X-Server-Time"] == "2027-03-01T01:00:00.000+00:00"


async def test_unreachable_database_gives_503(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/carrel"
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://carrel.test/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_access_log_omits_the_query_string():
    record = logging.makeLogRecord({"msg": "%s %s %d", "args": ("GET", "/catalog?q=private", 200)})

    remove_query_string(record)

    assert record.getMessage() == "GET /catalog 200"
