from typing import Annotated

from pydantic import Field, Secret, StringConstraints

from carrel.core.enums import MemberStatus, MemberType
from carrel.core.schemas import PRINTABLE_TEXT_PATTERN, ApiModel, EntityId


class LoginRequest(ApiModel):
    library_id: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=1, max_length=64, pattern=PRINTABLE_TEXT_PATTERN
        ),
    ]
    password: Secret[Annotated[str, StringConstraints(min_length=1, max_length=256)]]


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(max_length=1024)


class MemberResponse(ApiModel):
    id: EntityId
    library_id: str
    name: str
    type: MemberType
    status: MemberStatus
    max_renewals: int


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    member: MemberResponse
