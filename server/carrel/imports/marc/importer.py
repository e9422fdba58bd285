"""Imports a MARC file. Each batch is committed, so an interrupted import can simply be repeated."""

from collections import Counter
from collections.abc import Iterator
from contextlib import closing
from hashlib import sha256

from carrel.catalog.records import CatalogRecord, CopyRecord
from carrel.catalog.text import fold_text
from carrel.imports.catalog_batch import CatalogBatch, process_batches, write_batch
from carrel.imports.errors import InvalidFileError, InvalidRecordError
from carrel.imports.job import ImportJob
from carrel.imports.key_store import KeyStore
from carrel.imports.marc.fields import MarcRecord, group_fields
from carrel.imports.marc.holdings import (
    HOLDINGS_TAGS,
    STANDARD_COPY_FIELD,
    detect_copy_field,
    find_call_number,
    find_record_id,
    list_copies,
)
from carrel.imports.marc.mapping import MAPPED_TAGS, map_fields
from carrel.imports.marc.reader import read_marc21, read_marcxml
from carrel.imports.source import FileFormat
from carrel.imports.text import MAX_KEY_LENGTH

# Leader/06: holdings, authority, classification and community information records.
NON_BIBLIOGRAPHIC_TYPES = "uvxyzwq"
# Leader/05.
DELETED_STATUS = "d"

SKIPPED_NOTE = "Holdings or authority records skipped"
DELETED_NOTE = "Records marked as deleted, and so left out of the catalog"
NO_COPIES_NOTE = "Records without copies (set the copy field if it is not 852 or 952)"

ReadResult = MarcRecord | InvalidRecordError


async def import_marc(job: ImportJob) -> None:
    job.result.position_label = "record"

    async def write_and_report(batch: CatalogBatch) -> None:
        await write_batch(job, batch)
        await job.end_transaction()
        await job.report_progress()

    with closing(KeyStore()) as keys:
        builder = MarcBatchBuilder(job, keys)
        await process_batches(read_entries(job), builder.add_entry, write_and_report)
    if builder.position == 0:
        raise InvalidFileError("The file has no MARC records")
    for note, count in builder.note_counts.items():
        job.result.add_warning(f"{note}: {count:,}")


def read_entries(job: ImportJob) -> Iterator[ReadResult]:
    if job.source.format is FileFormat.MARCXML:
        return (
            entry
            if isinstance(entry, InvalidRecordError)
            else MarcRecord(str(entry.leader), group_fields(entry))
            for entry in read_marcxml(job.source.stream)
        )
    copy_field = job.options.copy_field or STANDARD_COPY_FIELD
    return read_marc21(job.source.stream, {*MAPPED_TAGS, *HOLDINGS_TAGS, copy_field.tag})


def hash_values(*values: object) -> str:
    return sha256(repr(values).encode()).hexdigest()[:16]


class MarcBatchBuilder:
    """Fills batches so that no record id or barcode of the file occurs twice."""

    def __init__(self, job: ImportJob, keys: KeyStore) -> None:
        self.job = job
        self.keys = keys
        self.position = 0
        self.note_counts: Counter[str] = Counter()

    def add_entry(self, batch: CatalogBatch, entry: ReadResult) -> None:
        self.position += 1
        try:
            if isinstance(entry, InvalidRecordError):
                raise entry
            self.add_record(batch, entry)
        except InvalidRecordError as error:
            self.job.result.add_error(str(error), self.position)

    def add_record(self, batch: CatalogBatch, marc_record: MarcRecord) -> None:
        if marc_record.leader[6] in NON_BIBLIOGRAPHIC_TYPES:
            self.note_counts[SKIPPED_NOTE] += 1
            return
        fields = marc_record.fields
        record_id = find_record_id(fields)
        if marc_record.leader[5] == DELETED_STATUS:
            self.note_counts[DELETED_NOTE] += 1
            batch.deleted_record_ids.append(record_id)
            return
        if len(record_id) > MAX_KEY_LENGTH:
            raise InvalidRecordError(f"The record id is longer than {MAX_KEY_LENGTH} characters")

        record = map_fields(fields, record_id)
        copy_field = self.job.options.copy_field or detect_copy_field(fields)
        record.call_number = find_call_number(fields, copy_field) or record.call_number
        if self.assign_record_id(record):
            batch.records.append(record)
        copies = list_copies(fields, copy_field, record.record_id)
        if not copies:
            self.note_counts[NO_COPIES_NOTE] += 1
        batch.copies += filter(self.claim_barcode, copies)

    def assign_record_id(self, record: CatalogRecord) -> bool:
        """Give `record` an id that no other title has. Return False if it repeats a record."""
        if not record.record_id:
            record.record_id = hash_values(
                record.title, record.authors, record.year, record.isbns, record.edition
            )
        title = fold_text(record.title)
        first_title = self.keys.add("record", record.record_id, title)
        if first_title in (None, title):
            return first_title is None

        shared_id = record.record_id
        record.record_id = f"{shared_id}~{hash_values(title)}"
        self.job.result.add_warning(
            f'"{record.title}" has the same id as an earlier title ({shared_id}), '
            f"and is imported as {record.record_id}",
            self.position,
        )
        return self.keys.add("record", record.record_id, title) is None

    def claim_barcode(self, copy: CopyRecord) -> bool:
        """Return whether `copy` is the file's first with its barcode."""
        barcode = copy.barcode or ""
        if len(barcode) > MAX_KEY_LENGTH:
            message = f"A copy is skipped: its barcode is longer than {MAX_KEY_LENGTH} characters"
            self.job.result.add_warning(message, self.position)
            return False
        first_record_id = self.keys.add("barcode", barcode, copy.record_id)
        if first_record_id not in (None, copy.record_id):
            message = f"A copy is skipped: barcode {barcode} belongs to record {first_record_id}"
            self.job.result.add_warning(message, self.position)
        return first_record_id is None
