"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from carrel.core.enums import MemberType


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=20, ge=2)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "carrel"
    jwt_secret: SecretStr = Field(min_length=32)
    cors_allowed_origins: Annotated[list[str], NoDecode] = []

    library_name: str = "University Library"
    library_time_zone: ZoneInfo
    e_learning_url: HttpUrl | None = None
    assignment_retention_days: int = Field(default=90, ge=1)

    # Read by both the API and the worker.
    upload_directory: Path = Path.home() / ".local/state/carrel/uploads"
    max_upload_megabytes: int = Field(default=500, ge=1)
    admin_cookie_secure: bool = True

    geofence_latitude: float | None = Field(default=None, ge=-90, le=90)
    geofence_longitude: float | None = Field(default=None, ge=-180, le=180)
    geofence_radius_meters: float = Field(default=200, ge=100)

    library_system_backend: Literal["standalone", "koha"] = "standalone"
    library_system_url: HttpUrl
    library_system_api_key: SecretStr | None = None
    koha_client_id: str | None = None
    koha_client_secret: SecretStr | None = None
    koha_pickup_library_id: str | None = None
    koha_member_types: dict[str, MemberType] = {}

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str | None = None

    @field_validator("cors_allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_dependent_settings(self) -> Self:
        has_koha_credentials = self.koha_client_id and self.koha_client_secret
        if self.library_system_backend == "koha" and not has_koha_credentials:
            raise ValueError("the koha backend requires KOHA_CLIENT_ID and KOHA_CLIENT_SECRET")
        if self.smtp_host and not self.mail_from:
            raise ValueError("SMTP_HOST requires MAIL_FROM")
        if (self.geofence_latitude is None) != (self.geofence_longitude is None):
            raise ValueError("GEOFENCE_LATITUDE and GEOFENCE_LONGITUDE must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def read_environment(settings_class: type[SettingsT]) -> SettingsT:
    """Build `settings_class`, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{str(detail['loc'][0]).upper() if detail['loc'] else 'Settings'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None


def load_settings() -> Settings:
    return read_environment(Settings)
