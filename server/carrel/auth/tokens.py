"""Signed access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from carrel.auth.errors import InvalidTokenError
from carrel.core.settings import Settings
from carrel.models.member import MemberSession

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "carrel:access"
REFRESH_AUDIENCE = "carrel:refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
VERIFIED_TOKEN_CACHE_SIZE = 20_000


@dataclass(frozen=True)
class RefreshClaims:
    session_id: UUID
    generation: int


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def create_access_token(member_id: int, now: datetime, settings: Settings) -> str:
    claims = {"aud": ACCESS_AUDIENCE, "sub": str(member_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_key(settings.jwt_secret), ALGORITHM)


def create_refresh_token(member_session: MemberSession, settings: Settings) -> str:
    """Return the token of the current generation. The row, not the token, holds the expiry."""
    claims = {
        "aud": REFRESH_AUDIENCE,
        "sub": str(member_session.id),
        "generation": member_session.generation,
    }
    return jwt.encode(claims, load_key(settings.jwt_secret), ALGORITHM)


def verify_access_token(token: str, now: datetime, settings: Settings) -> int:
    """Return the member id."""
    claims = decode_token(token, settings.jwt_secret, ACCESS_AUDIENCE)
    if now.timestamp() >= int(claims["exp"]):
        raise InvalidTokenError
    return int(claims["sub"])


def verify_refresh_token(token: str, settings: Settings) -> RefreshClaims:
    claims = decode_token(token, settings.jwt_secret, REFRESH_AUDIENCE)
    return RefreshClaims(UUID(str(claims["sub"])), int(claims["generation"]))


# An open seat grid presents the same token every 2 s.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret: SecretStr, audience: str) -> dict[str, str | int]:
    """Check the signature and audience. The caller checks expiry against the injected clock."""
    try:
        return jwt.decode(
            token, load_key(secret), [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
