"""Reads a batch of Koha records with all their copies, and stores it."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.records import CatalogRecord, CopyRecord
from carrel.catalog.upsert import upsert_copies, upsert_records
from carrel.catalog.withdrawal import withdraw_copies, withdraw_records
from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.mapping import map_record
from carrel.library_system.koha.catalog import KohaCatalog, UnreadableRecordError, match_biblios
from carrel.library_system.koha.replies import Item
from carrel.mirror.mapping import determine_copy_status, is_suppressed, map_item, parse_records
from carrel.models.catalog import CatalogItem, Copy, CopyStatus
from carrel.models.mirror import UnreadableRecord
from carrel.models.predicates import is_any_of


@dataclass
class RecordBatch:
    """An id that is neither in `records` nor unreadable is deleted or hidden in Koha."""

    biblio_ids: set[int]
    records: list[CatalogRecord] = field(default_factory=list)
    copies: list[CopyRecord] = field(default_factory=list)
    unreadable_ids: set[int] = field(default_factory=set)


@dataclass(frozen=True)
class BatchReader:
    catalog: KohaCatalog
    held_item_ids: Collection[int]
    # A transfer costs one request per record to look up. Besides the copies away from their home
    # library, it is looked up only for these records.
    transit_candidate_ids: Collection[int]

    async def read_batch(self, biblio_ids: set[int]) -> RecordBatch:
        """Read `biblio_ids`. One corrupt record fails its whole page, so retry them singly."""
        try:
            return await self._read_page(biblio_ids)
        except UnreadableRecordError:
            # This raises if Koha answers 500 to everything, which is no fault of the records.
            await self.catalog.list_biblio_ids({}, after_id=0, limit=1)

        batch = RecordBatch(biblio_ids)
        for biblio_id in biblio_ids:
            try:
                page = await self._read_page({biblio_id})
            except UnreadableRecordError:
                batch.unreadable_ids.add(biblio_id)
            else:
                batch.records += page.records
                batch.copies += page.copies
        return batch

    async def _read_page(self, biblio_ids: set[int]) -> RecordBatch:
        marc_records = parse_records(await self.catalog.fetch_marcxml(match_biblios(biblio_ids)))
        visible_ids = {key for key, record in marc_records.items() if not is_suppressed(record)}
        items = await self.catalog.list_public_items(visible_ids) if visible_ids else []
        # Like Koha's public catalog, hide a record that has copies and shows none of them.
        if ids_without_items := visible_ids - {item.biblio_id for item in items}:
            hidden_items = await self.catalog.list_all_items(ids_without_items)
            visible_ids -= {item.biblio_id for item in hidden_items}
        items = [item for item in items if not item.withdrawn]

        call_numbers = {item.biblio_id: item.callnumber for item in items if item.callnumber}
        batch = RecordBatch(biblio_ids, copies=await self._map_items(items))
        for biblio_id in sorted(visible_ids):
            try:
                record = map_record(marc_records[biblio_id], str(biblio_id))
            except InvalidRecordError as error:
                raise UnreadableRecordError from error
            record.call_number = call_numbers.get(biblio_id, record.call_number)
            batch.records.append(record)
        return batch

    async def _map_items(self, items: list[Item]) -> list[CopyRecord]:
        statuses = {
            item.item_id: determine_copy_status(item, is_held=item.item_id in self.held_item_ids)
            for item in items
        }
        lookup_ids = {
            item.biblio_id
            for item in items
            if statuses[item.item_id] == CopyStatus.AVAILABLE
            and (
                item.holding_library_id != item.home_library_id
                or item.biblio_id in self.transit_candidate_ids
            )
        }
        for biblio_id in lookup_ids:
            for item_id in await self.catalog.list_transferred_item_ids(biblio_id):
                if statuses.get(item_id) == CopyStatus.AVAILABLE:
                    statuses[item_id] = CopyStatus.UNAVAILABLE
        return [map_item(item, statuses[item.item_id]) for item in items]


async def store_batch(session: AsyncSession, batch: RecordBatch) -> None:
    """Replace the batch's records and their copy lists. Unreadable ones stay as they were."""
    record_ids = {record.record_id for record in batch.records}
    read_ids = {str(biblio_id) for biblio_id in batch.biblio_ids - batch.unreadable_ids}
    await withdraw_records(session, read_ids - record_ids)
    await upsert_records(session, batch.records)
    await upsert_copies(session, batch.copies, overwrite_status=True)

    item_ids = select(CatalogItem.id).where(is_any_of(col(CatalogItem.record_id), record_ids))
    is_listed = is_any_of(col(Copy.external_id), (copy.external_id for copy in batch.copies))
    await withdraw_copies(session, col(Copy.item_id).in_(item_ids), is_listed.is_not(True))

    await session.exec(
        delete(UnreadableRecord).where(is_any_of(col(UnreadableRecord.biblio_id), batch.biblio_ids))
    )
    session.add_all(UnreadableRecord(biblio_id=biblio_id) for biblio_id in batch.unreadable_ids)
    await session.flush()
