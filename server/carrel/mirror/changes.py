"""Finds the Koha records that need to be mirrored again."""

from collections.abc import Awaitable, Callable, Collection, Mapping
from functools import partial

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.library_system.errors import LibrarySystemUnavailableError
from carrel.library_system.koha.api import Query
from carrel.library_system.koha.catalog import PAGE_SIZE, KohaCatalog, UnreadableRecordError
from carrel.mirror.mapping import parse_records
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.predicates import is_any_of


async def collect_pages(fetch_page: Callable[[int], Awaitable[Collection[int]]]) -> set[int]:
    """Call `fetch_page` with the last id seen until it returns no ids."""
    ids: set[int] = set()
    last_id = 0
    while page := await fetch_page(last_id):
        ids.update(page)
        last_id = max(page)
    return ids


async def list_edited_biblio_ids(catalog: KohaCatalog, since: Query) -> set[int]:
    async def fetch_page(after_id: int) -> Collection[int]:
        # Only the MARC row's timestamp moves with every edit, and only MARC replies can use it.
        query = {"metadata.timestamp": since, "me.biblio_id": {">": after_id}}
        try:
            return parse_records(await catalog.fetch_marcxml(query, PAGE_SIZE)).keys()
        except UnreadableRecordError:
            return await catalog.list_biblio_ids({"me.timestamp": since}, after_id, PAGE_SIZE)

    return await collect_pages(fetch_page)


async def list_biblio_ids_of_changed_items(catalog: KohaCatalog, since: Query) -> set[int]:
    biblio_ids: set[int] = set()
    last_item_id = 0
    try:
        while items := await catalog.list_changed_items(since, last_item_id):
            biblio_ids.update(item.biblio_id for item in items)
            last_item_id = items[-1].item_id
    except UnreadableRecordError:
        raise LibrarySystemUnavailableError(
            f"Koha answers 500 for a changed copy after item_id={last_item_id}. See Koha's log"
        ) from None
    return biblio_ids


async def list_deleted_biblio_ids(catalog: KohaCatalog, since: Query) -> set[int]:
    return await collect_pages(partial(catalog.list_deleted_biblio_ids, since))


async def filter_mirrored_ids(session: AsyncSession, biblio_ids: Collection[int]) -> set[int]:
    record_ids = await session.exec(
        select(CatalogItem.record_id).where(
            is_any_of(col(CatalogItem.record_id), map(str, biblio_ids)),
            ~col(CatalogItem.is_withdrawn),
        )
    )
    return {int(record_id) for record_id in record_ids}


async def find_hold_shelf_changes(session: AsyncSession, held_items: Mapping[int, int]) -> set[int]:
    """Return the records of copies that a hold took or released, which leaves no timestamp."""
    is_held = is_any_of(col(Copy.external_id), map(str, held_items))
    is_taken = is_held & col(Copy.status).in_([CopyStatus.AVAILABLE, CopyStatus.UNAVAILABLE])
    is_released = ~is_held & (col(Copy.status) == CopyStatus.ON_HOLD)
    record_ids = await session.exec(
        select(CatalogItem.record_id)
        .join(Copy)
        .where(col(Copy.external_id).is_not(None), ~col(Copy.is_withdrawn), is_taken | is_released)
    )
    return {int(record_id) for record_id in record_ids}


async def filter_ids_with_unavailable_copy(
    session: AsyncSession, biblio_ids: Collection[int]
) -> set[int]:
    record_ids = await session.exec(
        select(CatalogItem.record_id)
        .join(Copy)
        .where(is_any_of(col(CatalogItem.record_id), map(str, biblio_ids)))
        .where(Copy.status == CopyStatus.UNAVAILABLE, ~col(Copy.is_withdrawn))
    )
    return {int(record_id) for record_id in record_ids}
