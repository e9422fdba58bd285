"""Authenticated requests to Koha's REST API."""

import json
from collections.abc import Mapping
from typing import TypeVar

import httpx
from pydantic import BaseModel, TypeAdapter

from carrel.core.settings import Settings
from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.koha.replies import Token, parse_error

JSON_TYPE = "application/json"
ALL_ROWS = -1

ReplyT = TypeVar("ReplyT", bound=BaseModel)
# Koha's `q` parameter. Its plain filters are never used, because they match substrings.
Query = Mapping[str, object]


class KohaApi:
    """Sets no timeout: callers limit the total time with `translate_failures`."""

    def __init__(
        self, settings: Settings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._access_token: str | None = None
        self._client = httpx.AsyncClient(
            base_url=f"{str(settings.library_system_url).rstrip('/')}/api/v1",
            # Some routes refuse httpx's default, */*.
            headers={"Accept": JSON_TYPE},
            timeout=None,
            transport=transport,
        )

    async def send_request(
        self,
        method: str,
        path: str,
        *,
        params: Mapping[str, str | int] | None = None,
        headers: Mapping[str, str] | None = None,
        body: object = None,
    ) -> httpx.Response:
        """Return Koha's response, unless it says that the service account lacks a permission."""
        request = self._client.build_request(
            method, path, params=params, headers=headers, json=body
        )
        response = await self._send_with_token(request, self._access_token)
        # Koha rejects an expired token before it acts, so one retry is safe for a write too.
        if response.status_code == httpx.codes.UNAUTHORIZED:
            response = await self._send_with_token(request, None)
        if response.status_code == httpx.codes.FORBIDDEN:
            permissions = parse_error(response).required_permissions
            if permissions is not None:
                raise LibrarySystemUnavailableError(
                    f"{method} {path} needs the permission {json.dumps(permissions)}"
                )
        return response

    async def get_row(self, path: str, reply_class: type[ReplyT]) -> ReplyT:
        response = await self.send_request("GET", path)
        return reply_class.model_validate_json(response.raise_for_status().content)

    async def list_rows(
        self,
        path: str,
        reply_class: type[ReplyT],
        query: Query,
        *,
        embed: str | None = None,
        params: Mapping[str, str | int] | None = None,
    ) -> list[ReplyT]:
        """Return every matching row, unless `params` sets `_per_page`."""
        params = {"q": json.dumps(query), "_per_page": ALL_ROWS, **(params or {})}
        headers = {"x-koha-embed": embed} if embed else {}
        response = await self.send_request("GET", path, params=params, headers=headers)
        # The allowed embeds differ between releases.
        if embed and response.status_code == httpx.codes.BAD_REQUEST:
            response = await self.send_request("GET", path, params=params)
        rows = TypeAdapter(list[object]).validate_json(response.raise_for_status().content)
        return [reply_class.model_validate(row) for row in rows]

    async def aclose(self) -> None:
        await self._client.aclose()

    async def _send_with_token(self, request: httpx.Request, token: str | None) -> httpx.Response:
        request.headers["Authorization"] = f"Bearer {token or await self.fetch_access_token()}"
        return await self._client.send(request)

    async def fetch_access_token(self) -> str:
        secret = self._settings.koha_client_secret
        response = await self._client.post(
            "/oauth/token",
            data={
                "grant_type": "client_credentials",
                "client_id": self._settings.koha_client_id,
                "client_secret": secret.get_secret_value() if secret else None,
            },
        )
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise LibrarySystemUnavailableError(
                "the Koha preference RESTOAuth2ClientCredentials is off"
            )
        if response.status_code == httpx.codes.FORBIDDEN:
            raise LibrarySystemUnavailableError(
                "Koha rejected KOHA_CLIENT_ID or KOHA_CLIENT_SECRET"
            )
        token = Token.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        return token.access_token
