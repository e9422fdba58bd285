"""A library system that only knows members. Carrel's database owns circulation."""

from urllib.parse import quote

import httpx
from pydantic import Field

from carrel.core.enums import DEFAULT_MAX_RENEWALS, MemberStatus, MemberType
from carrel.core.schemas import PRINTABLE_TEXT_PATTERN, ApiModel
from carrel.core.settings import Settings
from carrel.library_system.errors import translate_failures
from carrel.library_system.protocol import (
    CALL_TIMEOUT_SECONDS,
    HoldPlacement,
    MemberProfile,
    Renewal,
)


class MemberReply(ApiModel):
    library_id: str = Field(min_length=1, pattern=PRINTABLE_TEXT_PATTERN)
    name: str = Field(pattern=PRINTABLE_TEXT_PATTERN)
    type: MemberType
    status: MemberStatus
    max_renewals: int | None = Field(default=None, ge=0, le=1000)
    email: str | None = Field(default=None, pattern=PRINTABLE_TEXT_PATTERN)


def parse_profile(response: httpx.Response) -> MemberProfile:
    reply = MemberReply.model_validate_json(response.raise_for_status().content)
    return MemberProfile(
        library_id=reply.library_id,
        name=reply.name,
        type=reply.type,
        status=reply.status,
        max_renewals=DEFAULT_MAX_RENEWALS if reply.max_renewals is None else reply.max_renewals,
        email=reply.email or None,
    )


class StandaloneLibrarySystem:
    def __init__(
        self, settings: Settings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        api_key = settings.library_system_api_key
        self._client = httpx.AsyncClient(
            base_url=str(settings.library_system_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            # `translate_failures` limits the total time; httpx would limit each phase.
            timeout=None,
            transport=transport,
        )

    async def verify_credentials(self, library_id: str, password: str) -> MemberProfile | None:
        async with translate_failures(CALL_TIMEOUT_SECONDS):
            response = await self._client.post(
                "/credentials/verify", json={"libraryId": library_id, "password": password}
            )
            if response.status_code == httpx.codes.UNAUTHORIZED:
                return None
            return parse_profile(response)

    async def get_member(self, library_id: str) -> MemberProfile:
        async with translate_failures(CALL_TIMEOUT_SECONDS):
            return parse_profile(await self._client.get(f"/members/{quote(library_id, safe='')}"))

    async def get_account(self, member_external_id: str) -> None:
        return None

    async def get_loan_history(self, member_external_id: str) -> None:
        return None

    async def renew_loan(self, loan_external_id: str | None, proposal: Renewal) -> Renewal:
        return proposal

    async def create_hold(self, member_external_id: str | None, record_id: str) -> HoldPlacement:
        return HoldPlacement()

    async def cancel_hold(self, hold_external_id: str | None) -> None:
        return None

    async def aclose(self) -> None:
        await self._client.aclose()
