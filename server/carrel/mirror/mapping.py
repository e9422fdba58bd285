"""Converts Koha's MARCXML and copies to catalog records."""

from io import BytesIO

from pymarc import Record

from carrel.catalog.records import CopyRecord
from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.fields import group_fields
from carrel.imports.marc.holdings import find_koha_id
from carrel.imports.marc.reader import read_marcxml
from carrel.library_system.koha.catalog import UnreadableRecordError
from carrel.library_system.koha.replies import Item
from carrel.models.catalog import CopyStatus


def parse_records(marcxml: bytes) -> dict[int, Record]:
    """Return the records by biblio id, which is in 999 $c and not in 001."""
    records = {}
    for record in read_marcxml(BytesIO(marcxml)):
        if isinstance(record, InvalidRecordError):
            raise UnreadableRecordError from record
        biblio_id = find_koha_id(group_fields(record))
        if not biblio_id or not biblio_id.isdecimal():
            raise UnreadableRecordError
        records[int(biblio_id)] = record
    return records


def is_suppressed(record: Record) -> bool:
    """Return whether 942 $n hides the record from Koha's public catalog."""
    return any("1" in field.get_subfields("n") for field in record.get_fields("942"))


def determine_copy_status(item: Item, *, is_held: bool) -> CopyStatus:
    """Koha's status fields are integers, and any value other than 0 means set."""
    if item.lost_status:
        return CopyStatus.MISSING
    if item.due_date:
        return CopyStatus.ON_LOAN
    if is_held:
        return CopyStatus.ON_HOLD
    is_not_for_loan = item.not_for_loan_status or item.effective_not_for_loan_status
    if is_not_for_loan or item.damaged_status or item.restricted_status:
        return CopyStatus.UNAVAILABLE
    return CopyStatus.AVAILABLE


def map_item(item: Item, status: CopyStatus) -> CopyRecord:
    location_parts = (
        item.library_name or item.holding_library_id,
        item.location_name or item.location,
    )
    return CopyRecord(
        record_id=str(item.biblio_id),
        external_id=str(item.item_id),
        barcode=item.barcode or None,
        location=", ".join(filter(None, location_parts)),
        status=status,
        due_date=item.due_date if status == CopyStatus.ON_LOAN else None,
    )
