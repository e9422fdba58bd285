"""Maps a MARC 21 bibliographic record to a `CatalogRecord`."""

import re
from collections.abc import Iterable

from pymarc import Record

from carrel.catalog.lexemes import SUBTITLE_SEPARATOR
from carrel.catalog.records import SUBDIVISION_SEPARATOR, CatalogRecord
from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.fields import (
    Field,
    FieldsByTag,
    format_first,
    format_parts,
    format_subfields,
    get_control_value,
    group_fields,
    join_subfields,
    list_fields,
)

AUTHOR_TAGS = ("100", "110", "111", "700", "710", "711")
SUBJECT_TAGS = ("600", "610", "611", "630", "648", "650", "651", "653")
OTHER_TITLE_TAGS = ("130", "240", "246", "490", "740")
CALL_NUMBER_TAGS = ("090", "099", "050", "092", "082", "086")
ORIGINAL_SCRIPT_TAG = "880"
UNLINKED = ""
# Every tag that this module reads. The reader skips the others.
MAPPED_TAGS = (
    *("008", "020", "245", "250", "260", "264", ORIGINAL_SCRIPT_TAG),
    *AUTHOR_TAGS,
    *SUBJECT_TAGS,
    *OTHER_TITLE_TAGS,
    *CALL_NUMBER_TAGS,
)

TITLE_SEPARATORS = (
    {"a": "; ", "b": SUBTITLE_SEPARATOR} | dict.fromkeys("np", ". ") | dict.fromkeys("fgks", ", ")
)
SUBJECT_SEPARATORS = (
    dict.fromkeys("abcdt", ", ")
    | dict.fromkeys("np", ". ")
    | dict.fromkeys("vxyz", SUBDIVISION_SEPARATOR)
)
ISBN_PATTERN = re.compile(r"(?<![0-9])(?:97[89][0-9]{10}|[0-9]{9}[0-9X])(?![0-9])")
YEAR_PATTERN = re.compile(r"(?<![0-9])(?:1[0-9]|20)[0-9]{2}(?![0-9])")


def map_record(record: Record, record_id: str) -> CatalogRecord:
    """Raise `InvalidRecordError` if `record` has no title."""
    return map_fields(group_fields(record), record_id)


def map_fields(fields: FieldsByTag, record_id: str) -> CatalogRecord:
    # A second indicator of 1 marks the publication, as opposed to the copyright or printing.
    imprints = [field for field in fields.get("264", ()) if field.data[1:] == "1"]
    imprints += list_fields(fields, "260", "264")
    record = CatalogRecord(
        record_id=record_id,
        title=format_title(fields),
        authors=list_authors(fields),
        year=find_year(fields, imprints),
        isbns=list_isbns(fields),
        call_number=format_first(list_fields(fields, *CALL_NUMBER_TAGS), "ab"),
        subjects=list_subjects(fields),
        edition=format_first(fields.get("250", ()), "a") or None,
        publisher=format_first(imprints, "b") or None,
        other_titles=list_other_titles(list_fields(fields, *OTHER_TITLE_TAGS)),
    )
    if ORIGINAL_SCRIPT_TAG in fields:
        add_original_script(record, group_original_fields(fields))
    if not record.title:
        raise InvalidRecordError("The record has no title (field 245)")
    return record


def add_original_script(record: CatalogRecord, originals: FieldsByTag) -> None:
    title = format_title(originals)
    record.title = record.title or title
    record.original_title = title if title not in ("", record.title) else None
    record.original_authors = list_authors(originals)
    record.other_subjects = list_subjects(originals)
    other_titles = list_other_titles(list_fields(originals, *OTHER_TITLE_TAGS, UNLINKED))
    record.other_titles = [*record.other_titles, *other_titles]


def group_original_fields(fields: FieldsByTag) -> FieldsByTag:
    """Group the original-script fields by the tag that their subfield 6 links to."""
    originals: dict[str, list[Field]] = {}
    for field in fields[ORIGINAL_SCRIPT_TAG]:
        originals.setdefault(field.get_value("6")[:3], []).append(field)
    return originals


def format_title(fields: FieldsByTag) -> str:
    return format_parts(fields["245"][0], TITLE_SEPARATORS) if "245" in fields else ""


def list_other_titles(fields: list[Field]) -> list[str]:
    return [format_subfields(field, "abnp") for field in fields]


def list_authors(fields: FieldsByTag) -> list[str]:
    return list_unique(format_subfields(field, "ab") for field in list_fields(fields, *AUTHOR_TAGS))


def list_subjects(fields: FieldsByTag) -> list[str]:
    return list_unique(
        format_parts(field, SUBJECT_SEPARATORS) for field in list_fields(fields, *SUBJECT_TAGS)
    )


def list_isbns(fields: FieldsByTag) -> list[str]:
    """Check digits are not verified: a misprinted ISBN is still the one on the book."""
    values = [join_subfields(field, "a") for field in fields.get("020", ())]
    return list_unique(ISBN_PATTERN.findall(" ".join(values).replace("-", "").upper()))


def find_year(fields: FieldsByTag, imprints: list[Field]) -> int | None:
    coded_year = get_control_value(fields, "008")[7:11]
    match = YEAR_PATTERN.match(coded_year) or YEAR_PATTERN.search(format_first(imprints, "c"))
    return int(match[0]) if match else None


def list_unique(values: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, values)))
