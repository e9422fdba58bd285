"""Writes catalog imports in batches, for both MARC and CSV."""

import asyncio
from collections.abc import Callable, Coroutine, Iterator
from dataclasses import dataclass, field
from itertools import chain, islice
from typing import TypeVar

from sqlalchemy import exists, or_
from sqlmodel import col, select

from carrel.catalog.records import CatalogRecord, CopyRecord
from carrel.catalog.upsert import upsert_copies, upsert_records
from carrel.catalog.withdrawal import withdraw_records
from carrel.holds.queue import reconcile_items
from carrel.imports.job import ImportJob
from carrel.models.catalog import CatalogItem
from carrel.models.hold import Hold, is_hold_active
from carrel.models.loan import Loan, is_loan_open
from carrel.models.predicates import is_any_of

BATCH_SIZE = 1000
# Entries read between two turns of the event loop, in which the write sends its next statement.
YIELD_INTERVAL = 10

EntryT = TypeVar("EntryT")


@dataclass
class CatalogBatch:
    records: list[CatalogRecord] = field(default_factory=list)
    copies: list[CopyRecord] = field(default_factory=list)
    deleted_record_ids: list[str] = field(default_factory=list)


async def process_batches(
    entries: Iterator[EntryT],
    add_entry: Callable[[CatalogBatch, EntryT], None],
    write: Callable[[CatalogBatch], Coroutine[None, None, None]],
) -> None:
    """Fill the next batch while PostgreSQL writes the current one."""
    write_task = None
    try:
        for first_entry in entries:
            batch = CatalogBatch()
            for index, entry in enumerate(chain([first_entry], islice(entries, BATCH_SIZE - 1))):
                add_entry(batch, entry)
                if index % YIELD_INTERVAL == 0:
                    await asyncio.sleep(0)
            if write_task:
                await write_task
            write_task = asyncio.create_task(write(batch))
    finally:
        if write_task:
            await write_task


async def write_batch(job: ImportJob, batch: CatalogBatch) -> None:
    records = await upsert_records(job.session, batch.records)
    copies = await upsert_copies(job.session, batch.copies)
    changed_item_ids = copies.changed_item_ids
    if batch.deleted_record_ids:
        changed_item_ids |= await withdraw_records(job.session, batch.deleted_record_ids)
    await reconcile_circulating_items(job, changed_item_ids)

    job.result.get_counts("records").add(
        total=len(batch.records), created=records.created_count, updated=records.updated_count
    )
    job.result.get_counts("copies").add(
        total=len(batch.copies), created=copies.created_count, updated=copies.updated_count
    )


async def reconcile_circulating_items(job: ImportJob, item_ids: set[int]) -> None:
    """A new copy readies a waiting hold. Items without loans or holds need no work."""
    circulating_ids = await job.session.exec(
        select(CatalogItem.id).where(
            is_any_of(col(CatalogItem.id), item_ids),
            or_(
                exists().where(col(Hold.item_id) == CatalogItem.id, is_hold_active()),
                exists().where(col(Loan.item_id) == CatalogItem.id, is_loan_open()),
            ),
        )
    )
    await reconcile_items(job.session, circulating_ids.all(), job.today)
