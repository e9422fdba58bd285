"""Reads Koha's records and copies for the catalog mirror."""

import json
from collections.abc import Collection
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import httpx

from carrel.library_system.errors import LibrarySystemUnavailableError, translate_failures
from carrel.library_system.koha.api import ALL_ROWS, KohaApi, Query
from carrel.library_system.koha.replies import BiblioKey, Hold, Item

REQUEST_TIMEOUT_SECONDS = 120.0
PAGE_SIZE = 500
MARCXML_TYPE = "application/marcxml+xml"
# Koha prefixes this key itself, so `me.biblio_id` would become `me.me.biblio_id`.
BIBLIO_ORDER = "biblio_id"
COPY_BOUND_HOLD_STATUSES = ["W", "T", "P"]
QUERY_FAILURE_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.INTERNAL_SERVER_ERROR)


class UnreadableRecordError(Exception):
    """Koha answered 500, which one corrupt record or copy causes for its whole page."""


def format_lower_bound(since: datetime, now: datetime, time_zone: ZoneInfo) -> dict[str, str]:
    """Build `>= since` in Koha's local time, which is how it compares prefixed keys."""
    # After clocks go back, local times repeat. The smaller offset covers both passes.
    offsets = [instant.astimezone(time_zone).utcoffset() or timedelta() for instant in (since, now)]
    local_since = since.astimezone(time_zone).replace(tzinfo=None) - offsets[0] + min(offsets)
    return {">=": local_since.isoformat(" ", "seconds")}


class KohaCatalog:
    def __init__(self, api: KohaApi) -> None:
        self._api = api

    async def list_biblio_ids(self, query: Query, after_id: int, limit: int) -> list[int]:
        """Return one page. These routes send no row count, so callers page by key."""
        async with translate_failures(REQUEST_TIMEOUT_SECONDS):
            return await self._list_biblio_ids("/biblios", query, after_id, limit)

    async def list_deleted_biblio_ids(self, since: Query, after_id: int) -> list[int]:
        path = "/deleted/biblios"
        async with translate_failures(REQUEST_TIMEOUT_SECONDS):
            try:
                return await self._list_biblio_ids(
                    path, {"me.deleted_on": since}, after_id, PAGE_SIZE
                )
            except httpx.HTTPStatusError as error:
                if error.response.status_code not in QUERY_FAILURE_STATUSES:
                    raise
            # Koha 24.05.01 maps `deleted_on` backwards and cannot filter by it.
            return await self._list_biblio_ids(path, {}, after_id, PAGE_SIZE)

    async def fetch_marcxml(self, query: Query, limit: int = ALL_ROWS) -> bytes:
        async with translate_failures(REQUEST_TIMEOUT_SECONDS):
            response = await self._api.send_request(
                "GET",
                "/biblios",
                params={"q": json.dumps(query), "_order_by": BIBLIO_ORDER, "_per_page": limit},
                headers={"Accept": MARCXML_TYPE},
            )
            if response.status_code == httpx.codes.INTERNAL_SERVER_ERROR:
                raise UnreadableRecordError
            # A proxy's HTML page would read as "all these records are deleted".
            if b"<collection" not in response.raise_for_status().content:
                raise LibrarySystemUnavailableError("GET /biblios did not answer with MARCXML")
            return response.content

    async def list_changed_items(self, since: Query, after_id: int) -> list[Item]:
        return await self._list_items(
            "/items",
            {"me.timestamp": since, "me.item_id": {">": after_id}},
            params={"_order_by": "me.item_id", "_per_page": PAGE_SIZE},
        )

    async def list_public_items(self, biblio_ids: Collection[int]) -> list[Item]:
        """Return the copies that Koha's public catalog shows, without prices or staff notes."""
        return await self._list_items("/public/items", match_biblios(biblio_ids), embed="+strings")

    async def list_all_items(self, biblio_ids: Collection[int]) -> list[Item]:
        return await self._list_items("/items", match_biblios(biblio_ids))

    async def list_transferred_item_ids(self, biblio_id: int) -> set[int]:
        """Only this route, one record at a time, tells whether a copy is in transit."""
        items = await self._list_items(f"/biblios/{biblio_id}/items", {}, embed="transfer")
        return {item.item_id for item in items if item.transfer}

    async def list_held_items(self) -> dict[int, int]:
        """Map each copy that is set aside for a hold to its biblio id. Its fields look free."""
        query = {"me.status": {"-in": COPY_BOUND_HOLD_STATUSES}}
        async with translate_failures(REQUEST_TIMEOUT_SECONDS):
            holds = await self._api.list_rows("/holds", Hold, query)
        return {hold.item_id: hold.biblio_id for hold in holds if hold.item_id}

    async def _list_biblio_ids(
        self, path: str, query: Query, after_id: int, limit: int
    ) -> list[int]:
        rows = await self._api.list_rows(
            path,
            BiblioKey,
            {**query, "me.biblio_id": {">": after_id}},
            params={"_order_by": BIBLIO_ORDER, "_per_page": limit},
        )
        return [row.biblio_id for row in rows]

    async def _list_items(
        self,
        path: str,
        query: Query,
        *,
        embed: str | None = None,
        params: dict[str, str | int] | None = None,
    ) -> list[Item]:
        async with translate_failures(REQUEST_TIMEOUT_SECONDS):
            try:
                return await self._api.list_rows(path, Item, query, embed=embed, params=params)
            except httpx.HTTPStatusError as error:
                if error.response.status_code == httpx.codes.INTERNAL_SERVER_ERROR:
                    raise UnreadableRecordError from None
                raise


def match_biblios(biblio_ids: Collection[int]) -> Query:
    return {"me.biblio_id": {"-in": sorted(biblio_ids)}}
