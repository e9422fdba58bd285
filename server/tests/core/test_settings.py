import pytest

from carrel.core.settings import load_settings
from dev.settings import build_dev_environment


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in build_dev_environment().items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "LIBRARY_TIME_ZONE", "LIBRARY_SYSTEM_URL"]
)
def test_load_settings_names_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name}: Field required$"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/carrel"),
        ("JWT_SECRET", "short"),
        ("LIBRARY_TIME_ZONE", "Mars/Olympus"),
        ("LIBRARY_SYSTEM_BACKEND", "alma"),
    ],
)
def test_load_settings_names_an_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: "):
        load_settings()


def test_koha_backend_requires_its_credentials(monkeypatch):
    monkeypatch.setenv("LIBRARY_SYSTEM_BACKEND", "koha")

    with pytest.raises(SystemExit, match="KOHA_CLIENT_ID"):
        load_settings()


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ALLOWED_ORIGINS", "https://a.example, https://b.example")

    assert load_settings().cors_allowed_origins == ["https://a.example", "https://b.example"]
