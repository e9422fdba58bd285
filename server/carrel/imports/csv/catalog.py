"""The catalog as CSV: one row per copy. A record's first row describes it."""

from contextlib import closing
from dataclasses import replace
from functools import partial
from typing import Annotated, ClassVar

from pydantic import Field
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from carrel.catalog.records import (
    RECORD_FIELDS,
    CatalogRecord,
    CopyRecord,
    format_generated_barcode,
)
from carrel.catalog.text import fold_text
from carrel.imports.catalog_batch import CatalogBatch, process_batches, write_batch
from carrel.imports.csv.cells import Identifier, Integer, Isbns, Name, Values
from carrel.imports.csv.rows import Row, read_rows
from carrel.imports.job import ImportJob
from carrel.imports.key_store import KeyStore
from carrel.models.catalog import CatalogItem
from carrel.models.predicates import is_any_of


class CatalogRow(Row):
    record_id: Identifier
    title: str
    authors: Values = Field(default_factory=list)
    year: Annotated[Integer, Field(ge=1000, le=2099)] | None = None
    isbn: Isbns = Field(default_factory=list)
    call_number: Name = ""
    subjects: Values = Field(default_factory=list)
    barcode: Identifier | None = None
    location: Name = ""

    examples: ClassVar = [
        [
            "b1001", "Purely Functional Data Structures", "Chris Okasaki", "1998", "0-521-63124-6",
            "QA76.9 .O35", "Data structures|Functional programming", "C0001", "Science stacks",
        ],
    ]  # fmt: skip


async def import_catalog(job: ImportJob) -> None:
    async def write_and_report(batch: CatalogBatch) -> None:
        if not job.result.error_count:
            records = await merge_stored_records(job.session, batch.records)
            job.result.get_counts("records").unchanged += len(batch.records) - len(records)
            await write_batch(job, replace(batch, records=records))
        await job.report_progress()

    with closing(KeyStore()) as keys:
        await process_batches(
            read_rows(job, CatalogRow), partial(add_row, job, keys), write_and_report
        )


def add_row(
    job: ImportJob, keys: KeyStore, batch: CatalogBatch, entry: tuple[int, CatalogRow]
) -> None:
    row_number, row = entry
    title = fold_text(row.title)
    first_title = keys.add("record", row.record_id, title)
    if first_title is None:
        batch.records.append(build_record(row))
    elif first_title != title:
        message = f'An earlier row gives the record "{row.record_id}" another title'
        job.result.add_error(message, row_number, "title")

    if row.barcode is None and not row.location:
        return
    barcode = row.barcode or generate_barcode(keys, row.record_id)
    description = repr((row.record_id, row.location))
    first_description = keys.add("barcode", barcode, description)
    if first_description is None:
        batch.copies.append(CopyRecord(row.record_id, barcode, location=row.location))
    elif first_description != description:
        message = f'An earlier row has another copy with the barcode "{barcode}"'
        job.result.add_error(message, row_number, "barcode")


def generate_barcode(keys: KeyStore, record_id: str) -> str:
    number = 1
    while keys.add("generated", format_generated_barcode(record_id, number), "") is not None:
        number += 1
    return format_generated_barcode(record_id, number)


def build_record(row: CatalogRow) -> CatalogRecord:
    return CatalogRecord(
        record_id=row.record_id,
        title=row.title,
        authors=row.authors,
        year=row.year,
        isbns=row.isbn,
        call_number=row.call_number,
        subjects=row.subjects,
    )


async def merge_stored_records(
    session: AsyncSession, records: list[CatalogRecord]
) -> list[CatalogRecord]:
    """Fill blank fields from the stored records, and return the records that need a write.

    A row that only adds a copy thus leaves a fuller record, such as one from MARC, untouched.
    """
    items = await session.exec(
        select(CatalogItem).where(
            is_any_of(col(CatalogItem.record_id), [record.record_id for record in records]),
            ~col(CatalogItem.is_withdrawn),
        )
    )
    items_by_record_id = {item.record_id: item for item in items}
    changed_records = []
    for record in records:
        item = items_by_record_id.get(record.record_id)
        if item is None:
            changed_records.append(record)
            continue
        stored_record = CatalogRecord(**item.model_dump(include=set(RECORD_FIELDS)))
        merged_record = replace(
            stored_record,
            title=record.title,
            authors=record.authors or item.authors,
            year=record.year or item.year,
            isbns=record.isbns or item.isbns,
            call_number=record.call_number or item.call_number,
            subjects=record.subjects or item.subjects,
        )
        if merged_record != stored_record:
            changed_records.append(merged_record)
    return changed_records
