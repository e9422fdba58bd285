import pytest

from dev.demo.members import ACTIVE_LOGIN, DEMO_PASSWORD


@pytest.fixture
def sign_in(client):
    async def send_request(library_id=ACTIVE_LOGIN.library_id, password=DEMO_PASSWORD):
        return await client.post(
            "/auth/login", json={"libraryId": library_id, "password": password}
        )

    return send_request
