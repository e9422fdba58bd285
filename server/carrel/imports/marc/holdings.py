"""Finds a record's id and copies, which each exporting system keeps in its own fields."""

import re
from dataclasses import dataclass

from carrel.catalog.records import CopyRecord, format_generated_barcode
from carrel.imports.marc.fields import Field, FieldsByTag, get_control_value, join_subfields
from carrel.imports.text import clean_text
from carrel.models.catalog import CopyStatus

COPY_FIELD_PATTERN = re.compile(r"(\d{3}):([a-z\d]?):([a-z\d]*):([a-z\d]*)", re.ASCII)


@dataclass(frozen=True)
class CopyField:
    """The tag of an item field and the codes of its subfields."""

    tag: str
    barcode: str
    location: str
    call_number: str


STANDARD_COPY_FIELD = CopyField("852", barcode="p", location="bc", call_number="khim")
KOHA_COPY_FIELD = CopyField("952", barcode="p", location="bc", call_number="o")
HOLDINGS_TAGS = ("001", "999", STANDARD_COPY_FIELD.tag, KOHA_COPY_FIELD.tag)


def parse_copy_field(text: str) -> CopyField:
    match = COPY_FIELD_PATTERN.fullmatch(text.strip().lower())
    if match is None:
        raise ValueError("Write the copy field as TAG:BARCODE:LOCATION:CALL_NUMBER, like 999:i:l:a")
    return CopyField(*match.groups())


def find_koha_id(fields: FieldsByTag) -> str | None:
    """Koha's 999 has only the subfields c and d. Other systems use 999 for copies."""
    for field in fields.get("999", ()):
        if all(code in "cd" for code, _ in field.subfields):
            return join_subfields(field, "c") or None
    return None


def find_record_id(fields: FieldsByTag) -> str:
    return find_koha_id(fields) or clean_text(get_control_value(fields, "001"))


def detect_copy_field(fields: FieldsByTag) -> CopyField:
    """Tag 952 is local, so it holds copies only if it has a barcode or the record is Koha's."""
    candidates = fields.get(KOHA_COPY_FIELD.tag)
    is_koha = candidates and (
        any(field.get_value(KOHA_COPY_FIELD.barcode) for field in candidates)
        or find_koha_id(fields)
    )
    return KOHA_COPY_FIELD if is_koha else STANDARD_COPY_FIELD


def find_call_number(fields: FieldsByTag, copy_field: CopyField) -> str:
    for field in fields.get(copy_field.tag, ()):
        if call_number := join_subfields(field, copy_field.call_number):
            return call_number
    return ""


def list_copies(fields: FieldsByTag, copy_field: CopyField, record_id: str) -> list[CopyRecord]:
    copies = []
    for number, field in enumerate(fields.get(copy_field.tag, ()), start=1):
        barcode = clean_text(field.get_value(copy_field.barcode))
        location = join_subfields(field, copy_field.location, ", ")
        status = get_koha_status(field) if copy_field is KOHA_COPY_FIELD else CopyStatus.AVAILABLE
        if status and (barcode or location):
            barcode = barcode or format_generated_barcode(record_id, number)
            copies.append(CopyRecord(record_id, barcode, location=location, status=status))
    return copies


def get_koha_status(field: Field) -> CopyStatus | None:
    """Return None for a withdrawn copy."""
    flags = {code for code, value in field.subfields if value.strip() not in ("", "0")}
    if "0" in flags:
        return None
    if "1" in flags:
        return CopyStatus.MISSING
    # Damaged, or not for loan.
    if flags & {"4", "7"}:
        return CopyStatus.UNAVAILABLE
    return CopyStatus.AVAILABLE
