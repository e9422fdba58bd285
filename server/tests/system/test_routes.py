import pytest


async def test_health_reports_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_config_gives_the_library_time_zone(client):
    assert (await client.get("/config")).json()["timeZone"] == "Asia/Seoul"


@pytest.mark.parametrize(
    "settings_overrides", [{"geofence_latitude": 37.5, "geofence_longitude": 127.0}]
)
async def test_config_gives_the_geofence_when_it_is_set(client):
    geofence = (await client.get("/config")).json()["geofence"]

    assert geofence == {"latitude": 37.5, "longitude": 127.0, "radiusMeters": 200}
